import { addDays, type CalendarDate } from "./calendar";

/** How many days back an athlete can add, correct or remove a session of their own. */
export const OWN_SESSION_DAYS = 7;

export const earliestOwnDate = (today: CalendarDate): CalendarDate =>
  addDays(today, -OWN_SESSION_DAYS);
