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

/** The athlete's totals over the 28 days before `date`; null with fewer than 7 of them. */
export const baselineBefore = (
  date: CalendarDate,
  entries: readonly DatedTotal[],
): Baseline | null => {
  const baseline = { sum: 0, count: 0 };
  const first = addDays(date, -BASELINE_DAYS);
  for (const entry of entries) {
    if (entry.date < first || entry.date >= date) continue;
    baseline.sum += entry.total;
    baseline.count += 1;
  }
  return baseline.count >= BASELINE_MIN_ENTRIES ? baseline : null;
};

/** The whole number that people are told as "usually 18". */
export const usualTotal = ({ sum, count }: Baseline): number => Math.round(sum / count);
