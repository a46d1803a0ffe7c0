import { addDays, type CalendarDate } from "./calendar";
import type { Reminded } from "./reminders";
import { dateIn } from "./teamDay";
import { cutOffOn, freeDayOn, type FreeDay, type TeamCalendar } from "./teamWeek";

/** The day of joining counts if that was before its cut-off. The day of a deletion never does. */
export const firstExpectedDay = (
  team: TeamCalendar,
  roleSince: number,
  dataDeletedAt: number | null,
): CalendarDate => {
  const date = dateIn(team.timezone, Math.max(roleSince, dataDeletedAt ?? 0));
  const isDeletedThen = dataDeletedAt !== null && dateIn(team.timezone, dataDeletedAt) === date;
  return roleSince < cutOffOn(team, date) && !isDeletedThen ? date : addDays(date, 1);
};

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
