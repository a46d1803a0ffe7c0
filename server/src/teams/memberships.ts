import { isStaff, type Role } from "@athlete-monitor/domain/roles";
import { sql } from "kysely";
import type { TeamCaller } from "../access/caller";
import { lockUser } from "../access/locks";
import type { AthleteKey, Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import { roleStamps } from "./roleStamps";

/** Holds the user's lock to the end of the transaction, so that two teams cannot both take them. */
export const requireNoTeam = async (trx: Db, userId: string): Promise<void> => {
  await lockUser(trx, userId);
  const active = await trx
    .selectFrom("memberships")
    .select("teamId")
    .where("userId", "=", userId)
    .where("status", "=", "active")
    .executeTakeFirst();
  if (active) throw new Refusal("already_in_team");
};

export const rememberAsStaff = async (trx: Db, userId: string): Promise<void> => {
  await trx.updateTable("users").set({ hasBeenStaff: 1 }).where("id", "=", userId).execute();
};

/** Someone who comes back to a team finds their records there. */
export const admit = async (
  trx: Db,
  teamId: string,
  userId: string,
  role: Role,
  now: number,
  leastOrder = now,
) => {
  const standing = { role, status: "active", knownAs: null } as const;
  const stamps = { joinedAt: now, roleSince: now, roleOrder: leastOrder };
  // After a restore that lost the membership, a device may still hold what was deleted in it.
  const dataDeletedAt = trx
    .selectFrom("deletionRequests")
    .select((eb) => eb.fn.max("createdAt").as("last"))
    .where((eb) => eb.and({ userId, scope: "my_data" }));
  await trx
    .insertInto("memberships")
    .values({ teamId, userId, dataDeletedAt, cardRevision: 0, ...standing, ...stamps })
    .onConflict((conflict) =>
      conflict
        .columns(["teamId", "userId"])
        .doUpdateSet({ ...standing, ...roleStamps(now, leastOrder) }),
    )
    .execute();
  if (isStaff(role)) await rememberAsStaff(trx, userId);
};

/** Staff may read anyone who is or was in their team, and an athlete only themselves. */
export const findReadableAthlete = async (
  db: Db,
  reader: TeamCaller,
  athleteId: string,
): Promise<
  AthleteKey & { displayName: string; roleSince: number; dataDeletedAt: number | null }
> => {
  if (!isStaff(reader.role) && athleteId !== reader.userId) throw new Refusal("forbidden");
  return db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .select(["teamId", "userId as athleteId", "displayName", "roleSince", "dataDeletedAt"])
    .where("teamId", "=", reader.team.id)
    .where("userId", "=", athleteId)
    .executeTakeFirstOrThrow(() => new Refusal("forbidden"));
};

/** Everyone who is or was in a team. Naming them lets an index skip their older records. */
export const everyoneIn = (db: Db, teamId: string) =>
  db.selectFrom("memberships").select("userId").where("teamId", "=", teamId);

/** A whole team, or one of its athletes. */
export type Scope = { teamId: string } | AthleteKey;

export const athletesIn = (db: Db, scope: Scope) =>
  "athleteId" in scope ? [scope.athleteId] : everyoneIn(db, scope.teamId);

/** `isActiveAthlete`, as the condition of a query that reads `memberships`. */
export const IS_ACTIVE_ATHLETE = sql<boolean>`memberships.role = 'athlete' and memberships.status = 'active'`;
