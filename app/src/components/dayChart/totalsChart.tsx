import { datesEnding, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { TOTAL_RANGE, type DatedTotal } from "@athlete-monitor/domain/wellness";
import { useTheme } from "../../themes/useTheme";
import { DayChart } from "./dayChart";

const { min, max } = TOTAL_RANGE;

interface TotalsChartProps {
  label: string;
  entries: DatedTotal[];
  today: CalendarDate;
  days: number;
  height?: number;
}

/** Wellness totals on their whole scale, so that a change of one point looks as small as it is. */
export const TotalsChart = ({ label, entries, today, days, height }: TotalsChartProps) => {
  const theme = useTheme();
  const dates = datesEnding(today, days);
  const values = dates.map((date) => entries.find((entry) => entry.date === date)?.total ?? null);
  return (
    <DayChart
      label={label}
      dates={dates}
      height={height}
      ticks={[min, (min + max) / 2, max]}
      series={[{ values, color: theme.highlight, shape: "dots" }]}
    />
  );
};
