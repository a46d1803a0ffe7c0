import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { SLEEP_HOURS } from "@athlete-monitor/domain/sleepHours";
import type { FreeDay } from "@athlete-monitor/domain/teamWeek";
import { SCORE_RANGE, WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../components/card/card";
import { FigureChart } from "../../../components/dayChart/figureChart";
import { TotalsChart } from "../../../components/dayChart/totalsChart";
import { Heading, Text } from "../../../components/text/text";
import { useAthleteStyles } from "../athletePageStyles";

interface WellnessViewProps {
  entries: Entry[];
  today: CalendarDate;
  days: number;
  freeDayOn: (date: CalendarDate) => FreeDay | null;
}

export const WellnessView = (period: WellnessViewProps) => {
  const { t } = useTranslation();
  const styles = useAthleteStyles();
  const charts = [
    ...WELLNESS_ITEMS.map((field) => ({
      field,
      label: t(`items.${field}.name`),
      range: SCORE_RANGE,
    })),
    { field: "sleepHours", label: t("checkIn.sleepHours"), range: SLEEP_HOURS } as const,
  ];
  return (
    <>
      <Card style={styles.tight}>
        <Heading>{t("athlete.total")}</Heading>
        <TotalsChart label={t("athlete.total")} {...period} />
        <Text kind="quiet">{t("athlete.higherIsBetter")}</Text>
      </Card>
      <View style={styles.grid}>
        {charts.map(({ field, label, range }) => (
          <Card key={field} style={styles.cell}>
            <Heading>{label}</Heading>
            <FigureChart
              label={label}
              figure={(entry) => entry[field]}
              range={range}
              height={90}
              {...period}
            />
          </Card>
        ))}
      </View>
    </>
  );
};
