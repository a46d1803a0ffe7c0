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
  day: MetricsDay;
  unrated: number;
}

export const WorkloadCard = ({ day, unrated }: WorkloadCardProps) => {
  const { t } = useTranslation();
  const styles = useAthleteStyles();
  const formats = useFormats();
  return (
    <Card style={styles.tight}>
      <View style={styles.headingRow}>
        <Heading style={styles.heading}>{t("athlete.workload")}</Heading>
        <Ratio acwr={day.acwr} riskBand={day.riskBand} unrated={unrated} />
      </View>
      {day.acwr === null ? (
        <Text kind="quiet">{t("athlete.noRatio", { days: RATIO_HISTORY_DAYS })}</Text>
      ) : (
        <Text>{describeLoadChange(t, day.acwr)}</Text>
      )}
      <Fact label={t("athlete.todayLoad")} value={formats.number(day.dailyLoad)} />
      <Fact label={t("athlete.acute")} value={formats.number(day.acute7)} />
      <Fact label={t("athlete.chronic")} value={formats.number(Math.round(day.chronic28Avg))} />
    </Card>
  );
};
