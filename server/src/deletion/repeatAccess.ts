import type { Db } from "../db/tables";
import { leaveComingSessions } from "../teams/comingSessions";
import type { LaterAccess, Standing } from "./repeat";

const keyOf = ({ teamId, userId }: Standing) => `${teamId} ${userId}`;

/** Repeats removals, leavings and changes of role, and counts them. `before` is the backup's roster. */
export const repeatStandings = async (trx: Db, before: Standing[], later: LaterAccess) => {
  const earlier = new Map(before.map((standing) => [keyOf(standing), standing]));
  let count = 0;
  for (const standing of later.memberships) {
    const { teamId, userId, role, status, roleSince } = standing;
    const was = earlier.get(keyOf(standing));
    if (was && roleSince <= was.roleSince) continue;
    // Joining is lost like anything else. The row of a removal stays, as it bars older codes.
    if (status === "active" && was?.status !== "active") continue;
    // An owner comes by a hand-over, and goes by one or with the team.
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
          .doUpdateSet({ role, roleSince, ...(status === "removed" && { status }) }),
      )
      .execute();
    if (status === "removed" || role !== "athlete") {
      await leaveComingSessions(trx, { teamId, athleteId: userId }, team.timezone, roleSince);
    }
    count += 1;
  }
  return count;
};

/** Returns how many passwords it changed. */
export const repeatPasswords = async (trx: Db, later: LaterAccess): Promise<number> => {
  const users = await trx.selectFrom("users").selectAll().execute();
  const restored = new Map(users.map((user) => [user.id, user]));
  let count = 0;
  for (const { id, passwordHash, passwordChanges, emailVerifiedAt } of later.users) {
    const user = restored.get(id);
    // A closed account has its id for an address.
    if (!user || user.email === id || passwordChanges < user.passwordChanges) continue;
    await trx
      .updateTable("users")
      .set({
        passwordHash,
        passwordChanges,
        emailVerifiedAt: user.emailVerifiedAt ?? emailVerifiedAt,
      })
      .where("id", "=", id)
      .execute();
    if (passwordHash !== user.passwordHash) count += 1;
  }
  return count;
};

/** A sign-in that has ended stays so. One that goes on gets its later tokens in place of spent ones. */
export const repeatSignOuts = async (trx: Db, later: LaterAccess): Promise<void> => {
  const laterEnds = new Map(later.signIns.map(({ id, expiresAt }) => [id, expiresAt]));
  const renewed = new Set<string>();
  for (const { id, expiresAt: end } of await trx.selectFrom("signIns").selectAll().execute()) {
    const expiresAt = laterEnds.get(id);
    if (expiresAt === undefined) await trx.deleteFrom("signIns").where("id", "=", id).execute();
    else if (expiresAt > end) {
      await trx.updateTable("signIns").set({ expiresAt }).where("id", "=", id).execute();
      await trx.deleteFrom("tokens").where("signInId", "=", id).execute();
      renewed.add(id);
    }
  }
  for (const pair of later.tokens.filter(({ signInId }) => renewed.has(signInId))) {
    await trx.insertInto("tokens").values(pair).execute();
  }
};

/** A code keeps only the uses that it had left later. One that went with its maker has none. */
export const repeatCancelledCodes = async (trx: Db, later: LaterAccess): Promise<void> => {
  const laterUses = new Map(later.invites.map(({ code, usesLeft }) => [code, usesLeft]));
  for (const invite of await trx.selectFrom("invites").selectAll().execute()) {
    const usesLeft = Math.min(invite.usesLeft, laterUses.get(invite.code) ?? 0);
    await trx.updateTable("invites").set({ usesLeft }).where("code", "=", invite.code).execute();
  }
};
