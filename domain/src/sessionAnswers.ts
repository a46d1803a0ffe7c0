// An answer is an athlete's rating of a session, or "did not take part".
import { v5 as nameBasedUuid } from "uuid";
import type { CalendarDate } from "./calendar";

/**
 * The id of an athlete's place in a session that is made or joined now. A device can work it out, so
 * it can rate a session that the server has yet to hear of, or has lost in a restore.
 */
export const loadIdIn = (sessionId: string, athleteId: string): string =>
  nameBasedUuid(athleteId, sessionId);

/** Whether an answer was given for a day from which its session has since been postponed. */
export const isForEarlierDay = (
  shownDate: CalendarDate | undefined,
  { date, postponedFrom }: { date: CalendarDate; postponedFrom: CalendarDate | null },
): boolean =>
  shownDate !== undefined &&
  postponedFrom !== null &&
  shownDate !== date &&
  shownDate <= postponedFrom;

/** An answer as someone gave it. A null `rpe` is "did not take part". */
export interface Given {
  rpe: number | null;
  minutes: number;
}

/** Two who say "did not take part" agree, whatever the minutes. */
export const agree = (a: Given, b: Given | null | undefined): boolean =>
  a.rpe === b?.rpe && (a.rpe === null || a.minutes === b.minutes);
