import moment from "moment-timezone";
import { addDays, type CalendarDate } from "./calendar";

export const CHECK_IN_DEADLINE_HOUR = 12;

export const timeZoneNames = (): string[] => moment.tz.names();

/** The zone's proper spelling, or undefined when there is no such zone. */
export const findTimeZone = (name: string): string | undefined => {
  const wanted = name.trim().toLowerCase();
  return timeZoneNames().find((zone) => zone.toLowerCase() === wanted);
};

/** The date that an instant (epoch milliseconds) has in a zone. */
export const dateIn = (timeZone: string, instant: number): CalendarDate =>
  // Not `format`, which follows moment's global locale.
  moment.tz(instant, timeZone).toISOString(true).slice(0, 10);

/** The instant of a wall-clock hour. An hour that daylight saving skips gives the next one. */
export const hourIn = (timeZone: string, date: CalendarDate, hour: number): number =>
  moment.tz(`${date}T${String(hour).padStart(2, "0")}:00`, timeZone).valueOf();

/** The first instant of the day after `date`: when its edit window closes. */
export const endOfDay = (timeZone: string, date: CalendarDate): number =>
  hourIn(timeZone, addDays(date, 1), 0);

/** From this instant, a day with no check-in counts as missing. */
export const checkInDeadline = (timeZone: string, date: CalendarDate): number =>
  hourIn(timeZone, date, CHECK_IN_DEADLINE_HOUR);

/** Whether two zones' clocks read the same at an instant, as Lisbon's and London's do. */
export const isSameWallClock = (zone: string, otherZone: string, instant: number): boolean =>
  moment.tz(instant, zone).utcOffset() === moment.tz(instant, otherZone).utcOffset();
