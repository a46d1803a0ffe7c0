import { DAY_MS } from "@athlete-monitor/domain/calendar";
import { settledBy } from "../access/settledTime";
import type { Tables } from "../db/tables";
import { TOLERANCE_MS } from "./stamps";

// A clock that goes back was either ahead, or is now behind. Only the first may be healed, since
// healing the second would move real check-ins. Every stop and suspension looks like a leap forward,
// so it is not enough that there was one: the way back must fit it.

/** How long after a leap the clock can still take it back. */
const LEEWAY_LASTS_MS = 30 * DAY_MS;
/** The share of a leap that may have been real time, in which the server was stopped. */
const DOWNTIME_SHARE = 0.1;

export type ClockRecord = Tables["clock"];

export const startingAt = (now: number): ClockRecord => ({
  id: 1,
  seenAt: now,
  leaptFrom: now,
  leaptAt: 0,
  leeway: 0,
  leewayEndsAt: 0,
});

const leewayOf = ({ leeway, leewayEndsAt }: ClockRecord, at: number) =>
  at < leewayEndsAt ? leeway : 0;

/** Most stops are real, so one is believed once the server has run for as long again. */
const doubtAboutStop = (length: number) => Math.min(length, LEEWAY_LASTS_MS);

/** `wasWatched` says that this process saw the time before, so that a leap was no stop. */
export const advanced = (record: ClockRecord, seenAt: number, wasWatched: boolean): ClockRecord => {
  const leap = seenAt - record.seenAt;
  if (leap <= TOLERANCE_MS) return { ...record, seenAt: Math.max(seenAt, record.seenAt) };
  const lasts = wasWatched ? LEEWAY_LASTS_MS : doubtAboutStop(leap);
  return {
    ...record,
    seenAt,
    leaptFrom: settledBy(record, seenAt),
    leaptAt: seenAt,
    ...(leap > leewayOf(record, seenAt) && { leeway: leap, leewayEndsAt: seenAt + lasts }),
  };
};

/** Whether a clock that has gone back to `now` has come back from a leap. */
export const wasAhead = (record: ClockRecord, now: number): boolean => {
  const { seenAt, leaptFrom, leaptAt } = record;
  const by = seenAt - now;
  const isAllOf = (leap: number) =>
    by >= leap * (1 - DOWNTIME_SHARE) - TOLERANCE_MS && by <= leap + TOLERANCE_MS;
  // As NTP corrects a clock after a start, however long the stop was.
  const isPrompt = now >= settledBy(record, seenAt) - TOLERANCE_MS;
  // A longer leap may hold the leeway, so the last one is tried too, on the terms of a stop.
  const lastLeap = leaptAt - leaptFrom;
  const isLastInDoubt = seenAt < leaptAt + doubtAboutStop(lastLeap);
  return isPrompt || isAllOf(leewayOf(record, seenAt)) || (isLastInDoubt && isAllOf(lastLeap));
};
