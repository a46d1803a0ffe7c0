import type { Db, Tables } from "../db/tables";
import { stopBeingAthlete } from "../teams/stopBeingAthlete";
import type { LaterAccess, Standing } from "./laterDatabase";

const keyOf = ({ teamId, userId }: Standing) => `${teamId} ${userId}`;

/** Reapplies removals, leavings and changes of role, and counts them. `before` is the backup's roster. */
export const reapplyStandings = async (trx: Db, before: Standing[], later: LaterAccess) => {
  const earlier = new Map(before.map((standing) => [keyOf(standing), standing]));
  let count = 0;
  for (const standing of later.memberships) {
    const { teamId, userId, role, status, roleSince, roleOrder } = standing;
    const was = earlier.get(keyOf(standing));
    if (was && roleOrder <= was.roleOrder) continue;
    // A later joining is lost. A removal is kept even then, because it bars older invite codes.
    if (status === "active" && was?.status !== "active") continue;
    // Changes of owner have been made already, by `reapplyHandOvers`.
    if (role === "owner") continue;
    const team = await trx
      .selectFrom("teams")
      .innerJoin("users", (join) => join.on("users.id", "=", userId))
      .select(["timezone", "ownerId"])
      .where("teams.id", "=", teamId)
      .executeTakeFirst();
    if (!team || team.ownerId === userId) continue;
    await trx
      .insertInto("memberships")
      .values({ ...standing, cardRevision: 0 })
      .onConflict((conflict) =>
        conflict
          .columns(["teamId", "userId"])
          .doUpdateSet({ role, roleSince, roleOrder, ...(status === "removed" && { status }) }),
      )
      .execute();
    if (status === "removed" || role !== "athlete") {
      await stopBeingAthlete(trx, { teamId, athleteId: userId }, team.timezone, roleSince);
    }
    count += 1;
  }
  return count;
};

const newestGenerations = (tokens: Tables["tokens"][]) => {
  const newest = new Map<string, number>();
  for (const { signInId, generation } of tokens) {
    newest.set(signInId, Math.max(generation, newest.get(signInId) ?? 0));
  }
  return (signInId: string) => newest.get(signInId) ?? -1;
};

/** A sign-in that has ended stays so. One that goes on gets its later tokens in place of spent ones. */
export const reapplySignOuts = async (trx: Db, later: LaterAccess): Promise<void> => {
  const laterEnds = new Map(later.signIns.map(({ id, expiresAt }) => [id, expiresAt]));
  const laterGeneration = newestGenerations(later.tokens);
  const ownGeneration = newestGenerations(await trx.selectFrom("tokens").selectAll().execute());
  const renewed = new Set<string>();
  for (const { id, expiresAt: end } of await trx.selectFrom("signIns").selectAll().execute()) {
    const laterEnd = laterEnds.get(id);
    const refreshes = laterGeneration(id) - ownGeneration(id);
    if (laterEnd === undefined) await trx.deleteFrom("signIns").where("id", "=", id).execute();
    else if (refreshes >= 0) {
      const expiresAt = Math.max(end, laterEnd);
      await trx.updateTable("signIns").set({ expiresAt }).where("id", "=", id).execute();
      // Within one generation no pair is spent, and the device may hold any of them.
      if (refreshes > 0) await trx.deleteFrom("tokens").where("signInId", "=", id).execute();
      renewed.add(id);
    }
  }
  for (const pair of later.tokens.filter(({ signInId }) => renewed.has(signInId))) {
    await trx
      .insertInto("tokens")
      .values(pair)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
};

/**
 * An invite code keeps only the uses that it had left later, and has none if it was deleted. It takes
 * the earlier of its times in the two databases, since a removal bars only the codes that are older.
 */
export const reapplyCancelledCodes = async (trx: Db, later: LaterAccess): Promise<void> => {
  const laterInvites = new Map(later.invites.map((invite) => [invite.code, invite]));
  for (const invite of await trx.selectFrom("invites").selectAll().execute()) {
    const other = laterInvites.get(invite.code) ?? { ...invite, usesLeft: 0 };
    await trx
      .updateTable("invites")
      .set({
        usesLeft: Math.min(invite.usesLeft, other.usesLeft),
        createdAt: Math.min(invite.createdAt, other.createdAt),
        expiresAt: Math.min(invite.expiresAt, other.expiresAt),
      })
      .where("code", "=", invite.code)
      .execute();
  }
};
