import { addDays, type CalendarDate } from "./calendar";

export const WELLNESS_ITEMS = ["sleep", "fatigue", "soreness", "stress", "mood"] as const;
export type WellnessItem = (typeof WELLNESS_ITEMS)[number];
/** 5 is the best state of every item. */
export type WellnessScores = Record<WellnessItem, number>;

export const SCORE_RANGE = { min: 1, max: 5 } as const;
export const TOTAL_RANGE = { min: 5, max: 25 } as const;
export const SPARKLINE_DAYS = 7;
export const BASELINE_DAYS = 28;
export const BASELINE_MIN_ENTRIES = 7;

/** Unanswered items add nothing, so this is also the form's running total. */
export const wellnessTotal = (scores: Partial<WellnessScores>): number =>
  WELLNESS_ITEMS.reduce((sum, item) => sum + (scores[item] ?? 0), 0);

export interface DatedTotal {
  date: CalendarDate;
  total: number;
}

/** Kept as two integers so that thresholds compare exactly. */
export interface Baseline {
  sum: number;
  count: number;
}

/** The numbers of a check-in. */
export type ScoredDay = DatedTotal &
  WellnessScores & { sleepHours: number | null; isImported?: boolean };

/**
 * The athlete's totals, or another figure, over the 28 days before `date`. It is null if fewer than
 * 7 of those days have the figure.
 */
export const baselineBefore = <Day extends DatedTotal>(
  date: CalendarDate,
  entries: readonly Day[],
  figure: (entry: Day) => number | null = ({ total }) => total,
): Baseline | null => {
  const baseline = { sum: 0, count: 0 };
  const first = addDays(date, -BASELINE_DAYS);
  for (const entry of entries) {
    if (entry.date < first || entry.date >= date) continue;
    const value = figure(entry);
    if (value === null) continue;
    baseline.sum += value;
    baseline.count += 1;
  }
  return baseline.count >= BASELINE_MIN_ENTRIES ? baseline : null;
};

/** The whole number that people are told as "usually 18". */
export const usualTotal = ({ sum, count }: Baseline): number => Math.round(sum / count);

const FALL_IN_POINTS = 2;
const SHORT_SLEEP_HOURS = 5;

export interface LowAnswer {
  /** One of the five items, or `sleepHours`. */
  item: string;
  score: number;
  usual: number | null;
}

/** Each item that is 1, or 2 or more below its own mean, and a night of 5 hours or fewer. */
export const lowAnswersOf = (day: ScoredDay, entries: readonly ScoredDay[]): LowAnswer[] =>
  [...WELLNESS_ITEMS, "sleepHours" as const].flatMap((item) => {
    const score = day[item];
    if (score === null) return [];
    // No mean is more than the top of the scale, so most answers need none worked out.
    if (score > (item === "sleepHours" ? SHORT_SLEEP_HOURS : SCORE_RANGE.max - FALL_IN_POINTS))
      return [];
    const mean = baselineBefore(day.date, entries, (entry) => entry[item]);
    const hasFallen = mean !== null && (score + FALL_IN_POINTS) * mean.count <= mean.sum;
    const isLow = item === "sleepHours" || score === SCORE_RANGE.min || hasFallen;
    return isLow ? { item, score, usual: mean && usualTotal(mean) } : [];
  });
