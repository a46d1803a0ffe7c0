import { addDays, datesBetween, daysBetween, type CalendarDate } from "./calendar";

export const RPE_RANGE = { min: 0, max: 10 } as const;
export const MINUTES_RANGE = { min: 1, max: 600 } as const;
const ACUTE_DAYS = 7;
export const CHRONIC_DAYS = 28;
/** Days from the first rated load until a ratio exists. */
export const RATIO_HISTORY_DAYS = 21;

export const RISK_BANDS = ["insufficient", "low", "optimal", "caution", "high"] as const;
export type RiskBand = (typeof RISK_BANDS)[number];

/** The band edges in hundredths, so that they compare as integers. */
export const BAND_EDGES = { optimalFrom: 80, optimalTo: 130, cautionTo: 150 } as const;

const WEEKS = CHRONIC_DAYS / ACUTE_DAYS;

export const sessionLoad = (rpe: number, minutes: number): number => rpe * minutes;

export interface Workload {
  acute7: number;
  chronic28Avg: number;
  acwr: number | null;
  riskBand: RiskBand;
}

const bandOf = (acuteSum: number, chronicSum: number): RiskBand => {
  const scaled = 100 * WEEKS * acuteSum;
  if (scaled < BAND_EDGES.optimalFrom * chronicSum) return "low";
  if (scaled <= BAND_EDGES.optimalTo * chronicSum) return "optimal";
  return scaled <= BAND_EDGES.cautionTo * chronicSum ? "caution" : "high";
};

/** From the 7- and 28-day sums that end on one date. `daysSinceFirstLoad` is null with no rating. */
export const workloadOf = (
  acuteSum: number,
  chronicSum: number,
  daysSinceFirstLoad: number | null,
): Workload => {
  const hasRatio = chronicSum > 0 && (daysSinceFirstLoad ?? 0) >= RATIO_HISTORY_DAYS;
  return {
    acute7: acuteSum,
    chronic28Avg: chronicSum / WEEKS,
    acwr: hasRatio ? (WEEKS * acuteSum) / chronicSum : null,
    riskBand: hasRatio ? bandOf(acuteSum, chronicSum) : "insufficient",
  };
};

/**
 * Today's ratio is too low until today's training is in it. So until a load is rated, last night's
 * stands in for it, unless today's is already higher.
 */
export const usesLastNightsRatio = (
  today: number | null,
  lastNight: number | null,
  hasRatedLoadToday: boolean,
): boolean => !hasRatedLoadToday && lastNight !== null && lastNight >= (today ?? 0);

/** The ratio to two decimals, never rounded across a band edge: 1.503 is high, so it shows as 1.51. */
export const displayRatio = (acwr: number): number => {
  const hundredths = Math.round(acwr * 100);
  if (hundredths === BAND_EDGES.optimalFrom && acwr < hundredths / 100)
    return (hundredths - 1) / 100;
  const isUpperEdge = hundredths === BAND_EDGES.optimalTo || hundredths === BAND_EDGES.cautionTo;
  return (isUpperEdge && acwr > hundredths / 100 ? hundredths + 1 : hundredths) / 100;
};

/** How far the week is above (or, when negative, below) the 4-week average, in percent. */
export const loadChangePercent = (acwr: number): number =>
  Math.round(displayRatio(acwr) * 100) - 100;

export interface LoadDay extends Workload {
  date: CalendarDate;
  dailyLoad: number;
}

/** The figures of a day with no load in the 28 days that end on it. */
export const NO_LOAD = { dailyLoad: 0, ...workloadOf(0, 0, null) };

/** The first of the 28 days that make a date's chronic load. */
export const chronicWindowStart = (date: CalendarDate): CalendarDate =>
  addDays(date, 1 - CHRONIC_DAYS);

/** The last day whose chronic load includes a date. */
export const lastDayAffectedBy = (date: CalendarDate): CalendarDate =>
  addDays(date, CHRONIC_DAYS - 1);

/** Each day's figures from `from` to `to`. `loads` are the rated loads that reach those days. */
export const loadDays = (
  loads: readonly { date: CalendarDate; load: number }[],
  firstLoadDate: CalendarDate | null,
  from: CalendarDate,
  to: CalendarDate,
): LoadDay[] => {
  const first = chronicWindowStart(from);
  // By day from `first`: at first that day's load, and then the sum of all days up to it.
  const sums = Array<number>(Math.max(0, daysBetween(first, to) + 1)).fill(0);
  for (const { date, load } of loads) {
    const day = daysBetween(first, date);
    if (day >= 0 && day < sums.length) sums[day] = (sums[day] ?? 0) + load;
  }
  sums.forEach((load, day) => (sums[day] = load + (sums[day - 1] ?? 0)));
  const sumEnding = (day: number, days: number) => {
    const last = day + CHRONIC_DAYS - 1;
    return (sums[last] ?? 0) - (sums[last - days] ?? 0);
  };
  return datesBetween(from, to).map((date, day) => ({
    date,
    dailyLoad: sumEnding(day, 1),
    ...workloadOf(
      sumEnding(day, ACUTE_DAYS),
      sumEnding(day, CHRONIC_DAYS),
      firstLoadDate === null ? null : daysBetween(firstLoadDate, date),
    ),
  }));
};
