import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { sleepAxis } from "@athlete-monitor/domain/sleepAxis";
import { SCORE_RANGE, WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/card/card";
import type { Band } from "../../../components/dayChart/dayBand";
import { DayChart } from "../../../components/dayChart/dayChart";
import { valuesByDay } from "../../../components/dayChart/figureChart";
import { Heading, Text } from "../../../components/text/text";
import { useFreeDay } from "../../../state/athlete/useFreeDay";
import { useRecords } from "../../../state/athlete/useRecords";
import { useTheme } from "../../../themes/useTheme";

const ITEM_HEIGHT = 44;
const HOURS_HEIGHT = 100;

interface ItemChartsProps {
  dates: CalendarDate[];
}

/** A small line for each answer, all read out for one day. */
export const ItemCharts = ({ dates }: ItemChartsProps) => {
  const { t } = useTranslation();
  const { highlight: color } = useTheme();
  const { entries } = useRecords();
  const freeDayOn = useFreeDay();

  const bands = [...WELLNESS_ITEMS, "sleepHours" as const].map((field): Band => {
    const isHours = field === "sleepHours";
    const name = isHours ? t("checkIn.sleepHours") : t(`items.${field}.name`);
    const values = valuesByDay(dates, entries, (entry) => entry[field], freeDayOn);
    const { min, max } = isHours ? sleepAxis(values.values) : SCORE_RANGE;
    return {
      series: [{ ...values, name, color, shape: "line" }],
      ticks: isHours ? [min, (min + max) / 2, max] : [min, max],
      height: isHours ? HOURS_HEIGHT : ITEM_HEIGHT,
      isUndated: !isHours,
    };
  });

  return (
    <Card>
      <Heading>{t("history.items")}</Heading>
      <DayChart label={t("history.items")} {...{ dates, bands, entries }} />
      <Text kind="quiet">{t("history.scale")}</Text>
    </Card>
  );
};
