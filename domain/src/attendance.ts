import type { CalendarDate } from "./calendar";
import type { Reminded } from "./reminders";
import { freeDayOn, type FreeDay } from "./teamWeek";

export type DayOutcome = "checkedIn" | "missed" | FreeDay;

export interface Attendee extends Reminded {
  /** The first day on which a check-in could be expected. */
  since: CalendarDate;
}

/** What History calls a day. Null before the athlete joined, and while today can still be answered. */
export const outcomeOn = (
  { team, statuses, checkedIn, since }: Attendee,
  date: CalendarDate,
  today: CalendarDate,
): DayOutcome | null => {
  if (checkedIn.includes(date)) return "checkedIn";
  if (date < since) return null;
  return freeDayOn(team, date, statuses) ?? (date < today ? "missed" : null);
};

/** "13 of 15". As in the dashboard's count, a free day counts only if it was answered. */
export const attendanceOf = (outcomes: readonly (DayOutcome | null)[]) => {
  const count = (wanted: DayOutcome) => outcomes.filter((outcome) => outcome === wanted).length;
  return { checkedIn: count("checkedIn"), expected: count("checkedIn") + count("missed") };
};
