import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { isMissedCheckIn } from "@athlete-monitor/domain/flags/kinds";
import { lowsOf } from "@athlete-monitor/domain/flags/lows";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AnswerList } from "../../../components/answers/answerList";
import { Card } from "../../../components/card/card";
import { CardFooter } from "../../../components/staffCard/actions/cardButtons";
import type { CardTask } from "../../../components/staffCard/actions/cardDialog";
import { StaffLines } from "../../../components/staffCard/actions/staffLines";
import { freeDayWord } from "../../../components/staffCard/actions/statusWords";
import { FlagLines } from "../../../components/staffCard/flagLines/flagLines";
import { MarkCard } from "../../../components/staffCard/mark/markCard";
import { Total } from "../../../components/staffCard/risk/total";
import { TalkLine, besideTalk } from "../../../components/staffCard/talk/talkLine";
import { CheckInFacts } from "../../../components/staffCard/trend/checkInFacts";
import { WeekLine } from "../../../components/staffCard/trend/weekLine";
import { Heading, Text } from "../../../components/text/text";
import { useAthleteStyles } from "../athletePageStyles";
import { answersBesideFlags } from "../saidOnce";

const WEEK_HEIGHT = 32;

interface TodayCardProps {
  /** Null for someone who is no longer an athlete of the team. */
  card: AthleteCard | null;
  entries: Entry[];
  today: CalendarDate;
  onStart: (task: CardTask) => void;
}

/** The dashboard's card as it stands now, however old its flags are, with the answers in words. */
export const TodayCard = ({ card, entries, today, onStart }: TodayCardProps) => {
  const { t } = useTranslation();
  const styles = useAthleteStyles();
  // The card's own entry, so that a mark covers the very answers that are shown.
  const entry = card ? card.entry : entries.find(({ date }) => date === today);
  if (!card && !entry) return null;
  const flags = card?.flags ?? [];
  const isFlaggedMissing = flags.some(({ kind, date }) => isMissedCheckIn(kind) && date === today);
  const lows = lowsOf({ entry: entry ?? null, flags });
  return (
    <Card role="region" aria-label={t("athlete.checkIn")}>
      <View>
        <View style={styles.totalRow}>
          <Heading style={styles.beforeTotal}>{t("athlete.checkIn")}</Heading>
          {card && (
            <WeekLine week={card.week} usual={card.usual} date={today} height={WEEK_HEIGHT} />
          )}
          {entry && (
            <Text kind="quiet">
              <Total total={entry.total} lows={lows} kind="large" />
            </Text>
          )}
        </View>
        {card && <CheckInFacts card={card} />}
      </View>
      {!entry && card?.freeDay && (
        <Text kind="quiet">{t("athlete.freeDay", { reason: freeDayWord(t, card.freeDay) })}</Text>
      )}
      {!entry && !isFlaggedMissing && !card?.freeDay && (
        <Text kind="quiet">{t("athlete.noCheckIn")}</Text>
      )}
      {card && <TalkLine card={card} today={today} />}
      {card && <FlagLines flags={besideTalk(card)} today={today} beside={entry} />}
      {card && <StaffLines card={card} date={today} />}
      {card && (
        <CardFooter card={card} onStart={onStart}>
          <MarkCard card={card} />
        </CardFooter>
      )}
      {entry && <AnswerList answers={answersBesideFlags(entry, flags)} poor={lows.answers} />}
    </Card>
  );
};
