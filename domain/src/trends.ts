import { WEEK_DAYS, addDays, type CalendarDate } from "./calendar";
import {
  WELLNESS_ITEMS,
  baselineBefore,
  usualTotal,
  type ScoredDay,
  type WellnessItem,
} from "./wellness";

const LEAST_NIGHTS = 3;
const LEAST_SLEEP_CHANGE_HOURS = 0.5;

export interface MovedAnswer {
  item: WellnessItem;
  score: number;
  usual: number;
}

/** The answer furthest from its own mean, if that is a point or more. Of two as far, the fall. */
export const movedAnswerOf = (
  day: ScoredDay,
  entries: readonly ScoredDay[],
): MovedAnswer | null => {
  const [furthest] = WELLNESS_ITEMS.flatMap((item) => {
    const mean = baselineBefore(day.date, entries, (entry) => entry[item]);
    if (!mean) return [];
    // In points times the count, which all items share, so that they compare exactly.
    const shift = day[item] * mean.count - mean.sum;
    const moved = { item, score: day[item], usual: usualTotal(mean) };
    return Math.abs(shift) >= mean.count ? { shift, moved } : [];
  }).sort((a, b) => Math.abs(b.shift) - Math.abs(a.shift) || a.shift - b.shift);
  return furthest?.moved ?? null;
};

/** Mean hours a night, to a tenth. */
export interface SleepChange {
  thisWeek: number;
  lastWeek: number;
}

/** The 7 days to `date` against the 7 before, if each has 3 nights and they differ by half an hour. */
export const sleepChangeOf = (
  date: CalendarDate,
  entries: readonly ScoredDay[],
): SleepChange | null => {
  const tenthsInWeekTo = (last: CalendarDate) => {
    const before = addDays(last, -WEEK_DAYS);
    const nights = entries
      .filter((entry) => entry.date > before && entry.date <= last)
      .flatMap(({ sleepHours }) => sleepHours ?? []);
    const hours = nights.reduce((sum, night) => sum + night, 0);
    return nights.length >= LEAST_NIGHTS ? Math.round((10 * hours) / nights.length) : null;
  };
  const [thisWeek, lastWeek] = [tenthsInWeekTo(date), tenthsInWeekTo(addDays(date, -WEEK_DAYS))];
  if (thisWeek === null || lastWeek === null) return null;
  return Math.abs(thisWeek - lastWeek) >= 10 * LEAST_SLEEP_CHANGE_HOURS
    ? { thisWeek: thisWeek / 10, lastWeek: lastWeek / 10 }
    : null;
};
