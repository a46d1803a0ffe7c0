import { HOUR_MS, addDays, datesBetween, type CalendarDate } from "./calendar";
import type { StatusPeriod } from "./statuses";
import { dateIn, timeIn } from "./teamDay";
import { freeDayOn, weekOn, type TeamCalendar } from "./teamWeek";

/** How long after its time a reminder that was held up is still worth showing. */
export const REMINDER_LIFE_MS = 4 * HOUR_MS;

type Weeks = Pick<TeamCalendar, "weeks">;

/** The team sets the time of day, and each device keeps it on its own clock. */
const reminderOn = (team: Weeks, deviceZone: string, date: CalendarDate) =>
  timeIn(deviceZone, date, weekOn(team, date).reminderTime);

const remindersAfter = (team: Weeks, deviceZone: string, after: number, days: number) => {
  const today = dateIn(deviceZone, after);
  return datesBetween(today, addDays(today, days))
    .map((date) => reminderOn(team, deviceZone, date))
    .filter((time) => time > after);
};

export interface Reminded {
  team: TeamCalendar;
  statuses: readonly StatusPeriod[];
  /** Team dates that already have a check-in. */
  checkedIn: readonly CalendarDate[];
}

/** Whether a check-in is expected, and not yet there, on the team's day at an instant. */
export const isAwaited = ({ team, statuses, checkedIn }: Reminded, instant: number): boolean => {
  const date = dateIn(team.timezone, instant);
  return !checkedIn.includes(date) && freeDayOn(team, date, statuses) === null;
};

/** What a phone that reminds by itself schedules. */
export const reminderTimes = (
  athlete: Reminded,
  deviceZone: string,
  now: number,
  days: number,
): number[] =>
  remindersAfter(athlete.team, deviceZone, now, days).filter((time) => isAwaited(athlete, time));

/** Whether today's reminder has passed on the phone's clock, and is still wanted. */
export const isReminderDue = (athlete: Reminded, deviceZone: string, now: number): boolean =>
  now >= reminderOn(athlete.team, deviceZone, dateIn(deviceZone, now)) && isAwaited(athlete, now);

/** When the server next looks at a device. Whether it sends anything is decided then. */
export const nextReminder = (team: Weeks, deviceZone: string, after: number): number =>
  Math.min(...remindersAfter(team, deviceZone, after, 2));

/** After a change of zone. A flight west brings the same hour twice, and the second is passed over. */
export const movedReminder = (
  team: Weeks,
  deviceZone: string,
  planned: number,
  now: number,
): number => nextReminder(team, deviceZone, Math.max(now, planned - 12 * HOUR_MS));
