import { SqliteAdapter, sql } from "kysely";
import { Refusal } from "../http/refusal";
import { prepared } from "../db/prepared";
import type { AthleteKey, Db } from "../db/tables";

// SQLite has no FOR UPDATE, so a lock is an update that changes nothing. A transaction locks either
// one athlete, or the team and then any of its athletes; that order cannot deadlock.

/**
 * Makes one user's writes take turns, and one team's, so that a role or a sign-in that is read next
 * stays as it is until the commit. Call it before any other lock: then nobody waits for a turn
 * while holding a row, and it cannot deadlock.
 */
export const takeTurn = async (trx: Db, userId: string, teamId?: string): Promise<void> => {
  // SQLite runs one write at a time.
  if (trx.getExecutor().adapter instanceof SqliteAdapter) return;
  await sql`select pg_advisory_xact_lock(1, hashtext(${userId}))`.execute(trx);
  if (teamId) await sql`select pg_advisory_xact_lock(2, hashtext(${teamId}))`.execute(trx);
};

const touchMemberships = (trx: Db, teamId: string) =>
  trx
    .updateTable("memberships")
    .set((eb) => ({ roleSince: eb.ref("roleSince") }))
    .where("teamId", "=", teamId);

const touchAthlete = prepared((trx, { teamId, athleteId }: AthleteKey) =>
  touchMemberships(trx, teamId)
    .where("userId", "=", athleteId)
    .returning(["role", "status", "dataDeletedAt", "cardRevision"]),
);

/** Makes the writes to one athlete's records take turns. */
export const lockAthlete = async (trx: Db, athlete: AthleteKey) => {
  const [membership] = await touchAthlete(trx, athlete);
  if (!membership) throw new Refusal("forbidden");
  return membership;
};

const touchSelf = prepared(
  (trx, { teamId, athleteId, signInId }: AthleteKey & { signInId: string }) =>
    touchMemberships(trx, teamId)
      .where("userId", "=", athleteId)
      .returning(["role", "status", "dataDeletedAt"])
      .returning((eb) =>
        eb.selectFrom("signIns").select("id").where("id", "=", signInId).as("signIn"),
      ),
);

/** `lockAthlete` for an athlete's own write, with the checks of `transactAs` in the same statement. */
export const lockOwnRecords = async (trx: Db, athlete: AthleteKey, signInId: string) => {
  const [membership] = await touchSelf(trx, { ...athlete, signInId });
  if (membership?.role !== "athlete" || membership.status !== "active")
    throw new Refusal("forbidden");
  if (!membership.signIn) throw new Refusal("unauthorized");
  return membership;
};

/** Locks a team and everyone who is or was in it, and returns them. */
export const lockTeam = async (trx: Db, teamId: string) => {
  const team = await trx
    .updateTable("teams")
    .set((eb) => ({ caughtUpAt: eb.ref("caughtUpAt") }))
    .where("id", "=", teamId)
    .returningAll()
    .executeTakeFirst();
  return { team, members: await touchMemberships(trx, teamId).returningAll().execute() };
};

/** Makes the changes to one user's account and choice of team take turns. */
export const lockUser = (trx: Db, userId: string) =>
  trx
    .updateTable("users")
    .set((eb) => ({ createdAt: eb.ref("createdAt") }))
    .where("id", "=", userId)
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal("unauthorized"));
