// Sessions that an athlete did apart from the team. Each is kept under its athlete, so an id from
// anyone else's call can only ever name a session of their own.
import type {
  OwnSession,
  ownSessionBody,
  ownSessionChangeBody,
  removeOwnSessionBody,
} from "@athlete-monitor/domain/api/ownSessions";
import type { Team } from "@athlete-monitor/domain/api/teams";
import { daysBetween, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { sessionLoad } from "@athlete-monitor/domain/load";
import { OWN_SESSION_DAYS, earliestOwnDate } from "@athlete-monitor/domain/ownSessions";
import { LATE_SYNC_DAYS, supersedes } from "@athlete-monitor/domain/stamps";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import type * as z from "zod";
import { lockAthlete } from "../access/locks";
import { beginQueuedWrite } from "../access/queuedWrites";
import type { AthleteKey, Db, Tables } from "../db/tables";
import { Refusal } from "../http/refusal";
import { recomputeLoad } from "./recompute";

type Row = Tables["ownSessions"];
export type OwnSessionKey = AthleteKey & { id: string };

const describe = ({ id, date, type, rpe, minutes, load, ...row }: Row): OwnSession => ({
  ...{ id, date, type, rpe, minutes, load },
  updatedAt: new Date(row.updatedAt).toISOString(),
  isByStaff: row.isByStaff === 1,
  ...(row.importId !== null && { isImported: true }),
});

const find = (db: Db, key: OwnSessionKey) =>
  db
    .selectFrom("ownSessions")
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();

export const readOwnSession = async (db: Db, key: OwnSessionKey): Promise<OwnSession | null> => {
  const row = await find(db, key);
  return row ? describe(row) : null;
};

/** Newest date first. */
export const listOwnSessions = async (
  db: Db,
  { teamId, athleteId }: AthleteKey,
  { from, to }: { from: CalendarDate; to: CalendarDate },
): Promise<OwnSession[]> => {
  const rows = await db
    .selectFrom("ownSessions")
    .selectAll()
    .where((eb) => eb.and({ teamId, athleteId }))
    .where((eb) => eb.between("date", from, to))
    .orderBy("date", "desc")
    .orderBy("id")
    .execute();
  return rows.map(describe);
};

const store = async (
  trx: Db,
  team: Team,
  given: Omit<Row, "load" | "importId">,
  now: number,
  before?: Row,
) => {
  if (given.date > dateIn(team.timezone, now)) {
    throw new Refusal("session_in_future", "date: must not be a coming day", "date");
  }
  const row = { ...given, load: sessionLoad(given.rpe, given.minutes), importId: null };
  await trx
    .insertInto("ownSessions")
    .values(row)
    .onConflict((conflict) => conflict.columns(["teamId", "athleteId", "id"]).doUpdateSet(row))
    .execute();
  await recomputeLoad(trx, team, row.athleteId, [row.date, before?.date ?? row.date], now);
  return describe(row);
};

/** The id is remembered, so that a save which was still on its way cannot bring the session back. */
const remove = async (trx: Db, team: Team, key: OwnSessionKey, now: number) => {
  await trx
    .insertInto("removedSessions")
    .values(key)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const removed = await trx
    .deleteFrom("ownSessions")
    .where((eb) => eb.and(key))
    .returning("date")
    .executeTakeFirst();
  if (removed) await recomputeLoad(trx, team, key.athleteId, [removed.date], now);
};

/** Like a check-in, a change is judged by when the athlete saved it, and not by when it arrived. */
const refuseIfClosed = (team: Team, date: CalendarDate, savedAt: number, now: number) => {
  const savedOn = dateIn(team.timezone, savedAt);
  const hasWaitedTooLong = daysBetween(savedOn, dateIn(team.timezone, now)) > LATE_SYNC_DAYS;
  if (date >= earliestOwnDate(savedOn) && !hasWaitedTooLong) return;
  throw new Refusal(
    "edit_window_closed",
    `date: an own session must be saved within ${OWN_SESSION_DAYS} days, and arrive within ${LATE_SYNC_DAYS}`,
    "date",
  );
};

export const saveOwnSession = async (
  trx: Db,
  team: Team,
  key: OwnSessionKey,
  { date, type, rpe, minutes, basedOn, ...write }: z.infer<typeof ownSessionBody>,
  clock: () => number,
) => {
  const athlete = { teamId: key.teamId, athleteId: key.athleteId };
  const { now, savedAt, isRepeat } = await beginQueuedWrite(trx, athlete, write, clock);
  const stored = await find(trx, key);
  const isRemoved = await trx
    .selectFrom("removedSessions")
    .select("id")
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  const missedCorrection =
    basedOn !== undefined &&
    stored?.isByStaff === 1 &&
    (basedOn === null || Date.parse(basedOn) !== stored.updatedAt);
  if (isRepeat || isRemoved || missedCorrection || !supersedes(savedAt, stored?.updatedAt)) {
    return { applied: false, session: stored ? describe(stored) : null };
  }
  refuseIfClosed(team, stored && stored.date < date ? stored.date : date, savedAt, now);
  const row = { ...key, date, type, rpe, minutes, isByStaff: 0, updatedAt: savedAt } as const;
  return { applied: true, session: await store(trx, team, row, now, stored) };
};

export const removeOwnSession = async (
  trx: Db,
  team: Team,
  key: OwnSessionKey,
  write: z.infer<typeof removeOwnSessionBody>,
  clock: () => number,
): Promise<void> => {
  const athlete = { teamId: key.teamId, athleteId: key.athleteId };
  const { now, savedAt } = await beginQueuedWrite(trx, athlete, write ?? {}, clock);
  const stored = await find(trx, key);
  if (stored) refuseIfClosed(team, stored.date, savedAt, now);
  await remove(trx, team, key, now);
};

/** For staff, who can correct one of any age. */
export const correctOwnSession = async (
  trx: Db,
  team: Team,
  key: OwnSessionKey,
  change: z.infer<typeof ownSessionChangeBody>,
  clock: () => number,
): Promise<OwnSession> => {
  await lockAthlete(trx, { teamId: key.teamId, athleteId: key.athleteId });
  const now = clock();
  const stored = await find(trx, key);
  if (!stored) throw new Refusal("forbidden");
  const updatedAt = Math.max(now, stored.updatedAt + 1);
  return store(trx, team, { ...stored, ...change, isByStaff: 1, updatedAt }, now, stored);
};

/** For staff. One that is already gone counts as removed. */
export const deleteOwnSession = async (
  trx: Db,
  team: Team,
  key: OwnSessionKey,
  clock: () => number,
): Promise<void> => {
  await lockAthlete(trx, { teamId: key.teamId, athleteId: key.athleteId });
  if (await find(trx, key)) await remove(trx, team, key, clock());
};
