import moment from "moment-timezone";

/**
 * The device's IANA zone at this moment. A new Intl formatter reads the system's setting, whereas
 * an existing one, moment.tz.guess() and Hermes's Date all remember the first zone that they read.
 */
export const deviceTimeZone = (): string => {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  // A device may give a bare offset, or a zone newer than the app's data.
  return moment.tz.zone(timeZone) ? timeZone : (moment.tz.guess(true) ?? "UTC");
};

// The app is built with some years of each zone only, and recentZones.mjs names the last one here.
const lastYear = Number(/until (\d+)$/.exec(moment.tz.dataVersion)?.[1] ?? Infinity);

/** Whether the app's tables still say when clocks change. Past them, moment would guess in silence. */
export const areZonesKnownAt = (instant: number): boolean =>
  new Date(instant).getUTCFullYear() <= lastYear;
