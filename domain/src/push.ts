import { HOUR_MS, type CalendarDate } from "./calendar";
import { reminderTimes } from "./reminders";
import { endOfDay, hourIn } from "./teamDay";

/** How long after 08:00 a reminder that was held up is still worth showing. */
export const REMINDER_LIFE_MS = 4 * HOUR_MS;

/** The first 08:00 on a device's clock after an instant. */
export const nextReminder = (deviceZone: string, after: number): number =>
  Math.min(
    ...reminderTimes({ now: after, deviceZone, teamZone: deviceZone, checkedIn: [], days: 2 }),
  );

/** After a change of zone. A flight west brings a second 08:00 that morning, which is passed over. */
export const movedReminder = (deviceZone: string, planned: number, now: number): number =>
  nextReminder(deviceZone, Math.max(now, planned - 12 * HOUR_MS));

const PLANNED_SESSION_PROMPT_HOUR = 20;

/**
 * When to ask for a session's rating, which is on its own day only. A session has no time of day,
 * so one that was saved on an earlier day is taken to be over by the evening.
 */
export const ratingPromptWindow = (teamZone: string, date: CalendarDate, savedAt: number) => ({
  dueAt:
    savedAt < hourIn(teamZone, date, 0)
      ? hourIn(teamZone, date, PLANNED_SESSION_PROMPT_HOUR)
      : savedAt,
  expiresAt: endOfDay(teamZone, date),
});
