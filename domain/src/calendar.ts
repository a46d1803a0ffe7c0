/** A calendar date as YYYY-MM-DD. It has no zone, and sorts as text. */
export type CalendarDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// UTC has no daylight saving, so whole UTC days are exact calendar arithmetic.
export const addDays = (date: CalendarDate, days: number): CalendarDate =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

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
