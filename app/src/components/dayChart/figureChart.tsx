import { datesEnding, type CalendarDate } from "@athlete-monitor/domain/calendar";
import type { Spell } from "@athlete-monitor/domain/spells";
import type { FreeDay } from "@athlete-monitor/domain/teamWeek";
import {
  SPARKLINE_DAYS,
  baselineBefore,
  usualTotal,
  type DatedTotal,
} from "@athlete-monitor/domain/wellness";
import { useTheme } from "../../themes/useTheme";
import type { Series } from "./chartMarks";
import { DayChart } from "./dayChart";
import { Sparkline } from "./sparkline";
import type { Training } from "./trainingDays";

export interface FigureChartProps<Day> {
  label: string;
  /** The usual needs those of the 28 days before `today`, however few days are drawn. */
  entries: Day[];
  figure: (entry: Day) => number | null;
  /** A scale that does not shrink to its values, so that a change of one point looks as small as it is. */
  range: { min: number; max: number };
  today: CalendarDate;
  days: number;
  height?: number;
  /** Only a week shows it. */
  training?: Training[];
  freeDayOn?: (date: CalendarDate) => FreeDay | null;
  /** A week does not show them. */
  spells?: readonly Spell[];
}

export const valuesByDay = <Day extends DatedTotal>(
  dates: CalendarDate[],
  entries: Day[],
  figure: (entry: Day) => number | null,
  freeDayOn: FigureChartProps<Day>["freeDayOn"],
): Pick<Series, "values" | "isFree"> => {
  const figureOn = new Map(entries.map((entry) => [entry.date, figure(entry)]));
  return {
    values: dates.map((date) => figureOn.get(date) ?? null),
    isFree: dates.map((date) => Boolean(freeDayOn?.(date))),
  };
};

/** One figure of the check-in by day, against the same usual that today's flags speak of. */
export const FigureChart = <Day extends DatedTotal>(props: FigureChartProps<Day>) => {
  const { label, entries, figure, range, today, days, height = 130, freeDayOn, training } = props;
  const theme = useTheme();
  const dates = datesEnding(today, days);
  const series: Series = {
    ...valuesByDay(dates, entries, figure, freeDayOn),
    color: theme.highlight,
    shape: "dots",
  };
  const baseline = baselineBefore(today, entries, figure);
  const usual = baseline && usualTotal(baseline);

  if (days <= SPARKLINE_DAYS)
    return <Sparkline {...{ label, dates, series, range, usual, height, training }} />;
  const ticks = [range.min, (range.min + range.max) / 2, range.max];
  return (
    <DayChart
      {...{ label, dates, usual, entries }}
      spells={props.spells}
      bands={[{ series: [series], ticks, height }]}
    />
  );
};
