import { HOUR_MS } from "./calendar";
import { reminderTimes } from "./reminders";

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
