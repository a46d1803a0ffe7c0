import { addDays, datesBetween, type CalendarDate } from "./calendar";
import { dateIn, hourIn } from "./teamDay";

const REMINDER_HOUR = 8;

export interface ReminderPlan {
  now: number;
  deviceZone: string;
  teamZone: string;
  /** Team dates that already have a check-in. */
  checkedIn: readonly CalendarDate[];
  days: number;
}

/** Each coming 08:00 on the phone's clock, except where that team day is already answered. */
export const reminderTimes = ({ now, deviceZone, teamZone, checkedIn, days }: ReminderPlan) => {
  const today = dateIn(deviceZone, now);
  return datesBetween(today, addDays(today, days))
    .map((date) => hourIn(deviceZone, date, REMINDER_HOUR))
    .filter((time) => time > now && !checkedIn.includes(dateIn(teamZone, time)));
};

/** Whether today's 08:00 has passed on the phone's clock. */
export const isReminderDue = (deviceZone: string, now: number): boolean =>
  now >= hourIn(deviceZone, dateIn(deviceZone, now), REMINDER_HOUR);
