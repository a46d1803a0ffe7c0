import moment from "moment-timezone";
import { HOUR_MS, MINUTE_MS, addDays, utcDate, type CalendarDate } from "./calendar";

export const timeZoneNames = (): string[] => moment.tz.names();

/** The zone's proper spelling, or undefined when there is no such zone. */
export const findTimeZone = (name: string): string | undefined => {
  const wanted = name.trim().toLowerCase();
  return timeZoneNames().find((zone) => zone.toLowerCase() === wanted);
};

// These two ask the zone's own table, since making a moment takes many times as long. As in moment,
// a zone that is newer than the tables counts as UTC.

/** The date that an instant (epoch milliseconds) has in a zone. */
export const dateIn = (timeZone: string, instant: number): CalendarDate =>
  utcDate(instant - (moment.tz.zone(timeZone)?.utcOffset(instant) ?? 0) * MINUTE_MS);

/** The instant of a wall-clock hour. An hour that daylight saving skips gives the next one. */
export const hourIn = (timeZone: string, date: CalendarDate, hour: number): number => {
  const wallClock = Date.parse(date) + Math.round(hour * HOUR_MS);
  return wallClock + (moment.tz.zone(timeZone)?.parse(wallClock) ?? 0) * MINUTE_MS;
};

/** The instant of a wall-clock time that is given as `HH:mm`. */
export const timeIn = (timeZone: string, date: CalendarDate, time: string): number =>
  hourIn(timeZone, date, Number(time.slice(0, 2)) + Number(time.slice(3)) / 60);

/** The first instant of the day after `date`: when its edit window closes. */
export const endOfDay = (timeZone: string, date: CalendarDate): number =>
  hourIn(timeZone, addDays(date, 1), 0);

/** Whether two zones' clocks read the same at an instant, as Lisbon's and London's do. */
export const isSameWallClock = (zone: string, otherZone: string, instant: number): boolean =>
  moment.tz(instant, zone).utcOffset() === moment.tz(instant, otherZone).utcOffset();

/** What a zone's clocks read at an instant, as `HH:mm`. */
export const timeOfDayIn = (timeZone: string, instant: number): string =>
  moment.tz(instant, timeZone).format("HH:mm");
