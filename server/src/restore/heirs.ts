import type { Db } from "../db/tables";
import { passTeam } from "../teams/ownership";
import { roleStamps } from "../teams/roleStamps";
import type { LaterAccess, Standing } from "./laterDatabase";
import { idIfRestored } from "./reapplyAccounts";

const isOwner = ({ role, status }: Standing) => role === "owner" && status === "active";

const livingTeams = (trx: Db) =>
  trx
    .selectFrom("teams")
    .select(["id", "ownerId"])
    .where(
      "id",
      "not in",
      trx.selectFrom("deletionRequests").select("teamId").where("teamId", "is not", null),
    );

/**
 * An heir is the person who owns a team in the later database. One who signed up after the backup
 * needs their account copied. Returns false if its address is taken.
 */
const bringAccount = async (trx: Db, heir: LaterAccess["users"][number]) => {
  await trx
    .insertInto("users")
    .values({ ...heir, lastCodeMadeBy: idIfRestored(trx, heir.lastCodeMadeBy) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return Boolean(
    await trx.selectFrom("users").select("id").where("id", "=", heir.id).executeTakeFirst(),
  );
};

/** False if the heir's account cannot be had. */
const passToHeir = async (trx: Db, { teamId, userId, roleSince }: Standing, later: LaterAccess) => {
  const heir = later.users.find(({ id }) => id === userId);
  if (!heir || !(await bringAccount(trx, heir))) return false;
  // A user has one team, and the heir has since left any other.
  await trx
    .updateTable("memberships")
    .set({ status: "removed", ...roleStamps(roleSince) })
    .where((eb) => eb.and({ userId, status: "active" }))
    .where("teamId", "!=", teamId)
    .execute();
  await passTeam(trx, teamId, userId, roleSince);
  return true;
};

/** Passes each team of a restored database to its later owner. `before` is the backup's roster. */
export const reapplyHandOvers = async (trx: Db, before: Standing[], later: LaterAccess) => {
  const laterOwners = new Map(later.memberships.filter(isOwner).map((row) => [row.teamId, row]));
  const ownerOrders = new Map(before.filter(isOwner).map((row) => [row.teamId, row.roleOrder]));
  for (const { id: teamId, ownerId } of await livingTeams(trx).execute()) {
    const owner = laterOwners.get(teamId);
    if (!owner || owner.roleOrder < (ownerOrders.get(teamId) ?? 0)) continue;
    const { userId, roleOrder } = owner;
    if (userId !== ownerId && !(await passToHeir(trx, owner, later))) continue;
    // The team may have been through other hands, which another database must not give it back to.
    await trx
      .updateTable("memberships")
      .set({ roleOrder })
      .where((eb) => eb.and({ teamId, userId }))
      .execute();
  }
};

/** The teams whose owner has gone, and whose heir was not found. */
export const countOwnerless = async (trx: Db): Promise<number> => {
  const owned = trx
    .selectFrom("memberships")
    .select("teamId")
    .where((eb) => eb.and({ role: "owner", status: "active" }));
  return (await livingTeams(trx).where("id", "not in", owned).execute()).length;
};
