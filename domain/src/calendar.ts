/** A calendar date as YYYY-MM-DD. It has no zone, and sorts as text. */
export type CalendarDate = string;

/** After every date that can be stored, for a range with no end. */
export const LAST_DATE = "9999-12-31";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_DAYS = 7;

const twoDigits = (part: number) => (part < 10 ? `0${part}` : part);

/** The date of an instant in UTC. `toISOString` takes several times as long. */
export const utcDate = (instant: number): CalendarDate => {
  const day = new Date(instant);
  const year = String(day.getUTCFullYear()).padStart(4, "0");
  return `${year}-${twoDigits(day.getUTCMonth() + 1)}-${twoDigits(day.getUTCDate())}`;
};

// UTC has no daylight saving, so whole UTC days are exact calendar arithmetic.
export const addDays = (date: CalendarDate, days: number): CalendarDate =>
  utcDate(Date.parse(date) + days * DAY_MS);

/** Positive when `to` is after `from`. */
export const daysBetween = (from: CalendarDate, to: CalendarDate): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Every date from `from` to `to`, both included. */
export const datesBetween = (from: CalendarDate, to: CalendarDate): CalendarDate[] =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, index) =>
    addDays(from, index),
  );

/** The `count` dates that end on `last`, oldest first. */
export const datesEnding = (last: CalendarDate, count: number): CalendarDate[] =>
  datesBetween(addDays(last, 1 - count), last);

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (date: CalendarDate): number => new Date(date).getUTCDay() || 7;
