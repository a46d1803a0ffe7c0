import { HOUR_MS } from "@athlete-monitor/domain/calendar";
import type { Db, Tables } from "../db/tables";

/** How long the clock must keep to a time that it has leapt to, before anything is ended for good. */
const SETTLING_MS = HOUR_MS;

export const settledBy = ({ seenAt, leaptFrom, leaptAt }: Tables["clock"], now: number): number =>
  Math.min(now, seenAt < leaptAt + SETTLING_MS ? leaptFrom : seenAt);

/** The latest instant that has surely passed. What cannot be undone goes by it, and not by `now`. */
export const settledTime = async (db: Db, now: number): Promise<number> => {
  const record = await db.selectFrom("clock").selectAll().executeTakeFirst();
  return record ? settledBy(record, now) : now;
};
