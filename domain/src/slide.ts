// A slide is a bad month rather than a bad morning. The usual of 28 days sinks with it, so a week
// is held against the eight weeks before it.
import { addDays } from "./calendar";
import { usualTotal, type DatedTotal } from "./wellness";

export const SLIDE_WEEK_DAYS = 7;
/** How far before a day its slide looks. */
export const SLIDE_REACH_DAYS = 62;
const LEAST_ENTRIES = 14;
const LEAST_LOW_DAYS = 4;
const LOW_PERCENT = 10;

export interface Slide {
  /** How many of the last 7 days were low. */
  lowDays: number;
  /** The mean total of the eight weeks before those days. */
  usual: number;
}

/** The slide that stands on a day, if one does. Any entry of that same day in `entries` is ignored. */
export const slideOn = (day: DatedTotal, entries: readonly DatedTotal[]): Slide | null => {
  const first = addDays(day.date, -SLIDE_REACH_DAYS);
  const beforeWeek = addDays(day.date, -SLIDE_WEEK_DAYS);
  const mean = { sum: 0, count: 0 };
  const week = [day.total];
  for (const { date, total } of entries) {
    if (date < first || date >= day.date) continue;
    if (date > beforeWeek) {
      week.push(total);
    } else {
      mean.sum += total;
      mean.count += 1;
    }
  }
  const isLow = (total: number) => 100 * total * mean.count <= (100 - LOW_PERCENT) * mean.sum;
  const lowDays = week.filter(isLow).length;
  return mean.count >= LEAST_ENTRIES && lowDays >= LEAST_LOW_DAYS
    ? { lowDays, usual: usualTotal(mean) }
    : null;
};
