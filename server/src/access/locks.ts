import { isActiveAthlete } from "@athlete-monitor/domain/roles";
import { sql } from "kysely";
import { Refusal } from "../http/refusal";
import { isSqlite, locking } from "../db/dialect";
import { prepared } from "../db/prepared";
import type { AthleteKey, Db } from "../db/tables";

// A transaction locks either one athlete, or the team and then any of its athletes; that order
// cannot deadlock.

/**
 * Makes one user's writes take turns, and one team's, so that a role or a sign-in that is read next
 * stays as it is until the commit. Writes that change nobody else's role may share the team's turn.
 * Call it before any other lock: then nobody waits for a turn while holding a row.
 */
export const takeTurn = async (
  trx: Db,
  userId: string,
  teamId?: string,
  teamTurn: "alone" | "shared" = "alone",
): Promise<void> => {
  // SQLite runs one write at a time.
  if (isSqlite(trx)) return;
  await sql`select pg_advisory_xact_lock(1, hashtext(${userId}))`.execute(trx);
  const lock =
    teamTurn === "alone" ? sql`pg_advisory_xact_lock` : sql`pg_advisory_xact_lock_shared`;
  if (teamId) await sql`select ${lock}(2, hashtext(${teamId}))`.execute(trx);
};

const lockMemberships = (trx: Db, teamId: string) =>
  trx.selectFrom("memberships").where("teamId", "=", teamId).$call(locking(trx));

const lockMembership = prepared((trx, { teamId, athleteId }: AthleteKey) =>
  lockMemberships(trx, teamId)
    .where("userId", "=", athleteId)
    .select(["role", "status", "dataDeletedAt", "cardRevision"]),
);

/** Makes the writes to one athlete's records take turns. */
export const lockAthlete = async (trx: Db, athlete: AthleteKey) => {
  const [membership] = await lockMembership(trx, athlete);
  if (!membership) throw new Refusal("forbidden");
  return membership;
};

/** The same, for a write that only someone who is an athlete of the team now can be given. */
export const lockActiveAthlete = async (trx: Db, athlete: AthleteKey) => {
  const membership = await lockAthlete(trx, athlete);
  if (!isActiveAthlete(membership)) throw new Refusal("forbidden");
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
