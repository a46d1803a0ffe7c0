// How weeks compare with each other. A week that is not over is compared with nothing.
import type { WeekFigures } from "./api/weeks";
import type { CalendarDate } from "./calendar";
import { sundayOf } from "./weeks";

/** How far a week must lie from the usual one to stand out: a share of load, points of wellness. */
export const STANDS_OUT = { load: 0.3, wellness: 2 } as const;
/** With fewer whole weeks than this, none of them can be called the usual one. */
const LEAST_WEEKS = 3;

export type Standing = "above" | "below" | null;

/** One measure through the weeks, oldest first. */
export interface Series {
  weeks: { figure: number | null; standing: Standing }[];
  /**
   * From the second last whole week to the last: a share for load, which is Infinity after a week
   * of none, and points for wellness.
   */
  change: number | null;
  /** That of the last whole week. */
  standing: Standing;
}

export interface ComparedWeeks {
  load: Series;
  wellness: Series;
  /** These four are sums over all the weeks. */
  checkIns: number;
  expected: number;
  daysOut: number;
  daysModified: number;
}

export const isWeekOver = (from: CalendarDate, today: CalendarDate): boolean =>
  sundayOf(from) < today;

const sumOf = (weeks: readonly WeekFigures[], figureOf: (week: WeekFigures) => number) =>
  weeks.reduce((sum, week) => sum + figureOf(week), 0);

const countsOf = (weeks: readonly WeekFigures[]) => ({
  checkIns: sumOf(weeks, (week) => week.checkIns),
  expected: sumOf(weeks, (week) => week.expected),
  daysOut: sumOf(weeks, (week) => week.daysOut),
  daysModified: sumOf(weeks, (week) => week.daysModified),
});

/** A week before joining, or wholly away, is no week of zero load. */
const tookPart = ({ load, expected, daysOut, daysModified }: WeekFigures) =>
  load + expected + daysOut + daysModified > 0;

const medianOf = (figures: readonly number[]) => {
  const sorted = [...figures].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
};

type Difference = (figure: number, from: number) => number;
const asShare: Difference = (figure, from) => (figure === from ? 0 : (figure - from) / from);
/** To one decimal, as means are shown, so that the figures on the screen bear it out. */
const asPoints: Difference = (figure, from) =>
  (Math.round(figure * 10) - Math.round(from * 10)) / 10;

const seriesOf = (
  figures: (number | null)[],
  wholeCount: number,
  difference: Difference,
  margin: number,
): Series => {
  const whole = figures.slice(0, wholeCount);
  const known = whole.filter((figure) => figure !== null);
  // The median, since one spike would lift a mean and make every other week look light.
  const usual = known.length >= LEAST_WEEKS ? medianOf(known) : null;
  const standings = whole.map((figure): Standing => {
    const distance = figure === null || usual === null ? 0 : difference(figure, usual);
    return distance >= margin ? "above" : distance <= -margin ? "below" : null;
  });
  const [before, last] = [whole.at(-2) ?? null, whole.at(-1) ?? null];
  return {
    weeks: figures.map((figure, index) => ({ figure, standing: standings[index] ?? null })),
    change: before === null || last === null ? null : difference(last, before),
    standing: standings.at(-1) ?? null,
  };
};

/** An athlete's or a group's weeks, each held against their own usual week. */
export const compareWeeks = (weeks: readonly WeekFigures[], today: CalendarDate): ComparedWeeks => {
  const wholeCount = weeks.filter(({ from }) => isWeekOver(from, today)).length;
  const loads = weeks.map((week) => (tookPart(week) ? week.load : null));
  const means = weeks.map((week) => week.wellnessMean);
  return {
    load: seriesOf(loads, wholeCount, asShare, STANDS_OUT.load),
    wellness: seriesOf(means, wholeCount, asPoints, STANDS_OUT.wellness),
    ...countsOf(weeks),
  };
};

/** A group's weeks: the mean load of those who took part, the mean of all totals, and the sums. */
export const weeksOfGroup = (rows: readonly { weeks: readonly WeekFigures[] }[]): WeekFigures[] =>
  (rows[0]?.weeks ?? []).map(({ from }, index) => {
    const weeks = rows.flatMap((row) => row.weeks[index] ?? []).filter(tookPart);
    const counts = countsOf(weeks);
    const totals = sumOf(weeks, (week) => (week.wellnessMean ?? 0) * week.checkIns);
    return {
      from,
      load: weeks.length > 0 ? sumOf(weeks, (week) => week.load) / weeks.length : 0,
      wellnessMean: counts.checkIns > 0 ? totals / counts.checkIns : null,
      ...counts,
    };
  });
