import type { Team } from "@athlete-monitor/domain/api/teams";
import { byDisplayName } from "@athlete-monitor/domain/names";
import { ROLES } from "@athlete-monitor/domain/roles";
import { lockAthlete } from "../access/locks";
import type { Routes } from "../access/serveCalls";
import type { Context, RouteContext } from "../context/context";
import { Refusal } from "../http/refusal";
import { DONE } from "../http/route";
import { leaveComingSessions } from "./comingSessions";

type Change = { role: "staff" | "athlete" } | { status: "removed" };

export const memberRoutes = ({ db, now, live }: RouteContext) => {
  const changeMember = async (
    transact: Context["transact"],
    { id: teamId, timezone }: Team,
    userId: string,
    change: Change,
  ) => {
    await transact(async (trx) => {
      await lockAthlete(trx, { teamId, athleteId: userId });
      const { role, status } = await trx
        .selectFrom("memberships")
        .select(["role", "status"])
        .where((eb) => eb.and({ teamId, userId }))
        .executeTakeFirstOrThrow();
      if (role === "owner" || status !== "active") throw new Refusal("forbidden");
      if ("role" in change && change.role === role) return;
      await trx
        .updateTable("memberships")
        .set({ ...change, roleSince: now() })
        .where((eb) => eb.and({ teamId, userId }))
        .execute();
      // They are no longer an athlete here, so nothing still to come waits for their rating.
      await leaveComingSessions(trx, { teamId, athleteId: userId }, timezone, now());
      // Or someone who has lost their rights could let another account of theirs back in.
      await trx
        .deleteFrom("invites")
        .where((eb) => eb.and({ teamId, createdBy: userId }))
        .execute();
    });
    live.publish({ kind: "access", userId });
    live.publish({ kind: "changed", teamId });
    return DONE;
  };

  return {
    members: async ({ member }) => {
      const members = await db
        .selectFrom("memberships")
        .innerJoin("users", "users.id", "memberships.userId")
        .select(["userId", "displayName", "role"])
        .where("teamId", "=", member.team.id)
        .where("status", "=", "active")
        .execute();
      members.sort((a, b) => ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || byDisplayName(a, b));
      return { members };
    },

    changeRole: ({ transact, member, params, body }) =>
      changeMember(transact, member.team, params.userId, body),

    removeMember: ({ transact, member, params }) =>
      changeMember(transact, member.team, params.userId, { status: "removed" }),
  } satisfies Routes;
};
