import moment from "moment-timezone";

/** What a zone's clocks read at an instant, as `HH:mm`. */
export const timeOfDayIn = (timeZone: string, instant: number): string =>
  moment.tz(instant, timeZone).format("HH:mm");
