import type { MetricsDay } from "@athlete-monitor/domain/api/monitoring";
import { RATIO_HISTORY_DAYS } from "@athlete-monitor/domain/load";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../components/card/card";
import { Fact } from "../../../components/card/fact";
import { describeLoadChange } from "../../../components/staffCard/risk/describeLoadChange";
import { Ratio } from "../../../components/staffCard/risk/ratio";
import { Heading, Text } from "../../../components/text/text";
import { useFormats } from "../../../locales/useFormats";
import { useAthleteStyles } from "../athletePageStyles";

interface WorkloadCardProps {
  today: MetricsDay;
  /** The day whose ratio the card shows, which is yesterday until today's training is in. */
  ratioDay?: MetricsDay;
  unrated: number;
}

export const WorkloadCard = ({ today, ratioDay: day = today, unrated }: WorkloadCardProps) => {
  const { t } = useTranslation();
  const styles = useAthleteStyles();
  const formats = useFormats();
  return (
    <Card style={styles.tight}>
      <View style={styles.headingRow}>
        <Heading style={styles.heading}>{t("athlete.workload")}</Heading>
        <Ratio
          acwr={day.acwr}
          riskBand={day.riskBand}
          unrated={unrated}
          isLastNights={day.date < today.date}
        />
      </View>
      {day.acwr === null ? (
        <Text kind="quiet">{t("athlete.noRatio", { days: RATIO_HISTORY_DAYS })}</Text>
      ) : (
        <Text>{describeLoadChange(t, day.acwr)}</Text>
      )}
      <Fact label={t("athlete.todayLoad")} value={formats.number(today.dailyLoad)} />
      <Fact label={t("athlete.acute")} value={formats.number(day.acute7)} />
      <Fact label={t("athlete.chronic")} value={formats.number(Math.round(day.chronic28Avg))} />
    </Card>
  );
};
