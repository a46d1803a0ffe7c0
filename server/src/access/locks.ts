import { Refusal } from "../http/refusal";
import { prepared } from "../db/prepared";
import type { AthleteKey, Db } from "../db/tables";

// SQLite has no FOR UPDATE, so a lock is an update that changes nothing. A transaction locks either
// one athlete, or the team and then any of its athletes; that order cannot deadlock.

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
