import { sql } from "kysely";
import { Refusal } from "../http/refusal";
import { isSqlite, locking } from "../db/dialect";
import { prepared } from "../db/prepared";
import type { AthleteKey, Db } from "../db/tables";

// A transaction locks either one athlete, or the team and then any of its athletes; that order
// cannot deadlock.

/**
 * Makes one user's writes take turns, and one team's, so that a role or a sign-in that is read next
 * stays as it is until the commit. Call it before any other lock: then nobody waits for a turn
 * while holding a row, and it cannot deadlock.
 */
export const takeTurn = async (trx: Db, userId: string, teamId?: string): Promise<void> => {
  // SQLite runs one write at a time.
  if (isSqlite(trx)) return;
  await sql`select pg_advisory_xact_lock(1, hashtext(${userId}))`.execute(trx);
  if (teamId) await sql`select pg_advisory_xact_lock(2, hashtext(${teamId}))`.execute(trx);
};

const lockMemberships = (trx: Db, teamId: string) =>
  trx.selectFrom("memberships").where("teamId", "=", teamId).$call(locking(trx));

const lockOther = prepared((trx, { teamId, athleteId }: AthleteKey) =>
  lockMemberships(trx, teamId)
    .where("userId", "=", athleteId)
    .select(["role", "status", "dataDeletedAt", "cardRevision"]),
);

/** Makes the writes to one athlete's records take turns. */
export const lockAthlete = async (trx: Db, athlete: AthleteKey) => {
  const [membership] = await lockOther(trx, athlete);
  if (!membership) throw new Refusal("forbidden");
  return membership;
};

const lockSelf = prepared(
  (trx, { teamId, athleteId, signInId }: AthleteKey & { signInId: string }) =>
    lockMemberships(trx, teamId)
      .where("userId", "=", athleteId)
      .select(["role", "status", "dataDeletedAt"])
      .select((eb) =>
        eb.selectFrom("signIns").select("id").where("id", "=", signInId).as("signIn"),
      ),
);

/** `lockAthlete` for an athlete's own write, with the checks of `transactAs` in the same statement. */
export const lockOwnRecords = async (trx: Db, athlete: AthleteKey, signInId: string) => {
  const [membership] = await lockSelf(trx, { signInId, ...athlete });
  if (membership?.role !== "athlete" || membership.status !== "active")
    throw new Refusal("forbidden");
  if (!membership.signIn) throw new Refusal("unauthorized");
  return membership;
};

/** Locks a team and everyone who is or was in it, and returns them. */
export const lockTeam = async (trx: Db, teamId: string) => {
  const team = await trx
    .selectFrom("teams")
    .where("id", "=", teamId)
    .$call(locking(trx))
    .selectAll()
    .executeTakeFirst();
  return { team, members: await lockMemberships(trx, teamId).selectAll().execute() };
};

/** Makes the changes to one user's account and choice of team take turns. */
export const lockUser = (trx: Db, userId: string) =>
  trx
    .selectFrom("users")
    .where("id", "=", userId)
    .$call(locking(trx))
    .selectAll()
    .executeTakeFirstOrThrow(() => new Refusal("unauthorized"));
