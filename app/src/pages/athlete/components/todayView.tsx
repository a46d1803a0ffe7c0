import type { Metrics } from "@athlete-monitor/domain/api/monitoring";
import { TOTAL_RANGE } from "@athlete-monitor/domain/wellness";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AnswerList } from "../../../components/answers/answerList";
import { Card } from "../../../components/card/card";
import { FlagLines } from "../../../components/flagLines/flagLines";
import { Heading, Text } from "../../../components/text/text";
import { useAthleteStyles } from "../athletePageStyles";
import { LatestInsight } from "./latestInsight";
import { WorkloadCard } from "./workloadCard";

interface TodayViewProps {
  athleteId: string;
  metrics: Metrics;
}

export const TodayView = ({ athleteId, metrics: { days, flags, unrated } }: TodayViewProps) => {
  const { t } = useTranslation();
  const styles = useAthleteStyles();
  const day = days.at(-1);
  const entry = day?.entry;
  return (
    <>
      <Card style={styles.tight}>
        <View style={styles.headingRow}>
          <Heading style={styles.heading}>{t("athlete.checkIn")}</Heading>
          {entry && (
            <Text kind="quiet">
              <Text kind="large">{entry.total}</Text>
              {` / ${TOTAL_RANGE.max}`}
            </Text>
          )}
        </View>
        {entry ? (
          <AnswerList answers={entry} />
        ) : (
          <Text kind="quiet">{t("athlete.noCheckIn")}</Text>
        )}
      </Card>
      {day && <WorkloadCard day={day} unrated={unrated} />}
      <LatestInsight athleteId={athleteId} />
      <Card style={styles.tight}>
        <Heading>{t("athlete.flags")}</Heading>
        {flags.length === 0 && <Text kind="quiet">{t("athlete.noFlags")}</Text>}
        {day && <FlagLines flags={flags} today={day.date} />}
      </Card>
    </>
  );
};
