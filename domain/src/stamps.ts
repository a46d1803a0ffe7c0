import { MINUTE_MS, daysBetween, type CalendarDate } from "./calendar";
import { dateIn } from "./teamDay";

/** How long a write may wait on a phone, and so how long the server remembers its id. */
export const LATE_SYNC_DAYS = 28;
const TOLERATED_LEAD_MS = 5 * MINUTE_MS;

/** The stamp for a new save: now, but always after the version that it edits. */
export const nextStamp = (now: number, editedStamp: string | null | undefined): string =>
  new Date(editedStamp ? Math.max(now, Date.parse(editedStamp) + 1) : now).toISOString();

/** Later than any clock that is right could have stamped. */
export const isAhead = (stamp: number, now: number): boolean => stamp > now + TOLERATED_LEAD_MS;

/** The instant the server believes. A stamp from a clock that runs ahead would outrank real edits. */
export const trustedStamp = (stamp: string | undefined, now: number): number => {
  const claimed = stamp === undefined ? now : Date.parse(stamp);
  return isAhead(claimed, now) ? now : claimed;
};

/** The newest stamp wins, and a tie keeps what is stored. */
export const supersedes = (incoming: number, stored: number | null | undefined): boolean =>
  stored === null || stored === undefined || incoming > stored;

/** A check-in is judged by when the athlete saved it, not by when it arrived. */
export const isInEditWindow = (
  timeZone: string,
  date: CalendarDate,
  savedAt: number,
  now: number,
): boolean =>
  dateIn(timeZone, savedAt) === date && daysBetween(date, dateIn(timeZone, now)) <= LATE_SYNC_DAYS;

/** More than an ordinary correction of a server's clock, or the difference between two servers'. */
export const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;
