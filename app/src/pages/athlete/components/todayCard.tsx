import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { isAbsence } from "@athlete-monitor/domain/flags/kinds";
import { TOTAL_RANGE } from "@athlete-monitor/domain/wellness";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AnswerList } from "../../../components/answers/answerList";
import { Card } from "../../../components/card/card";
import { FlagLines } from "../../../components/flagLines/flagLines";
import { MarkCard } from "../../../components/markCard/markCard";
import { Heading, Text } from "../../../components/text/text";
import { useAthleteStyles } from "../athletePageStyles";
import { answersBesideFlags } from "../saidOnce";

interface TodayCardProps {
  /** Null for someone who is no longer an athlete of the team. */
  card: AthleteCard | null;
  entries: Entry[];
  today: CalendarDate;
}

/** The dashboard's card as it stands now, however old its flags are, with the answers in words. */
export const TodayCard = ({ card, entries, today }: TodayCardProps) => {
  const { t } = useTranslation();
  const styles = useAthleteStyles();
  // The card's own entry, so that a mark covers the very answers that are shown.
  const entry = card ? card.entry : entries.find(({ date }) => date === today);
  if (!card && !entry) return null;
  const flags = card?.flags ?? [];
  const isFlaggedMissing = flags.some(({ kind, date }) => isAbsence(kind) && date === today);
  return (
    <Card role="region" aria-label={t("athlete.checkIn")}>
      <View style={styles.headingRow}>
        <Heading style={styles.heading}>{t("athlete.checkIn")}</Heading>
        {entry && (
          <Text kind="quiet">
            <Text kind="large">{entry.total}</Text>
            {` / ${TOTAL_RANGE.max}`}
          </Text>
        )}
      </View>
      {!entry && !isFlaggedMissing && <Text kind="quiet">{t("athlete.noCheckIn")}</Text>}
      <FlagLines flags={flags} today={today} />
      {card && <MarkCard card={card} />}
      {entry && <AnswerList answers={answersBesideFlags(entry, flags)} />}
    </Card>
  );
};
