import type { MetricsDay } from "@athlete-monitor/domain/api/monitoring";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { SLEEP_HOURS } from "@athlete-monitor/domain/sleepHours";
import { SCORE_RANGE, WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../components/card/card";
import { DayChart } from "../../../components/dayChart/dayChart";
import { TotalsChart } from "../../../components/dayChart/totalsChart";
import { Heading, Text } from "../../../components/text/text";
import { useFormats } from "../../../locales/useFormats";
import { useTheme } from "../../../themes/useTheme";

interface WellnessViewProps {
  days: MetricsDay[];
  today: CalendarDate;
}

export const WellnessView = ({ days, today }: WellnessViewProps) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const formats = useFormats();
  const dates = days.map(({ date }) => date);
  const entries = days.flatMap(({ entry }) => entry ?? []);
  const commented = entries.filter(({ comment }) => comment).reverse();
  const charts = [
    ...WELLNESS_ITEMS.map((field) => ({ field, label: t(`items.${field}.name`), ...SCORE_RANGE })),
    { field: "sleepHours", label: t("checkIn.sleepHours"), ...SLEEP_HOURS } as const,
  ];
  return (
    <>
      <Card>
        <Heading>{t("athlete.total")}</Heading>
        <TotalsChart
          label={t("athlete.total")}
          entries={entries}
          today={today}
          days={days.length}
        />
        <Text kind="quiet">{t("athlete.higherIsBetter")}</Text>
      </Card>
      {charts.map(({ field, label, min, max }) => (
        <Card key={field}>
          <Heading>{label}</Heading>
          <DayChart
            label={label}
            dates={dates}
            height={90}
            ticks={[min, (min + max) / 2, max]}
            series={[
              {
                values: days.map(({ entry }) => entry?.[field] ?? null),
                color: theme.highlight,
                shape: "dots",
              },
            ]}
          />
        </Card>
      ))}
      {commented.length > 0 && (
        <Card>
          <Heading>{t("athlete.comments")}</Heading>
          {commented.map(({ date, comment }) => (
            <View key={date} accessible>
              <Text kind="quiet">{formats.day(date)}</Text>
              <Text>{comment}</Text>
            </View>
          ))}
        </Card>
      )}
    </>
  );
};
