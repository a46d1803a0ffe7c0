import type { Db, Tables } from "../db/tables";
import { passTeam } from "../teams/ownership";

/** Each team's owner in a later database, by the team's id. */
export type LaterOwners = ReadonlyMap<string, Tables["users"]>;

const deletedTeams = (trx: Db) =>
  trx.selectFrom("deletionRequests").select("teamId").where("teamId", "is not", null);

/** An heir who signed up after the backup needs their account. False if its address is taken. */
const bringAccount = async (trx: Db, heir: Tables["users"]) => {
  await trx
    .insertInto("users")
    .values(heir)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return Boolean(
    await trx.selectFrom("users").select("id").where("id", "=", heir.id).executeTakeFirst(),
  );
};

/** Returns how many teams it leaves without an owner. */
const passToHeir = async (
  trx: Db,
  team: { id: string; ownerId: string },
  owners: LaterOwners,
  now: number,
): Promise<number> => {
  const heir = owners.get(team.id);
  if (!heir || heir.id === team.ownerId || !(await bringAccount(trx, heir))) return 1;
  // A user has one team, and the heir has since left any other.
  const left = await trx
    .updateTable("memberships")
    .set({ status: "removed", roleSince: now })
    .where((eb) => eb.and({ userId: heir.id, status: "active" }))
    .where("teamId", "!=", team.id)
    .returning(["teamId", "role"])
    .executeTakeFirst();
  await passTeam(trx, team.id, heir.id, now);
  if (left?.role !== "owner") return 0;
  return passToHeir(trx, { id: left.teamId, ownerId: heir.id }, owners, now);
};

/**
 * An owner who closed their account, and did not delete their team, had handed it over. This repeats
 * that in a restored database, and returns the number of teams whose heir it could not find.
 */
export const repeatHandOvers = async (trx: Db, owners: LaterOwners): Promise<number> => {
  const orphans = await trx
    .selectFrom("teams")
    .innerJoin("deletionRequests as closure", "closure.userId", "ownerId")
    .select(["teams.id", "ownerId", "closure.createdAt as closedAt"])
    .where("closeAccount", "=", 1)
    .where("teams.id", "not in", deletedTeams(trx))
    .execute();
  let ownerless = 0;
  for (const { closedAt, ...team } of orphans) {
    ownerless += await passToHeir(trx, team, owners, closedAt);
  }
  return ownerless;
};
