import { doneAnswer } from "@athlete-monitor/domain/api/fields";
import { memberBody, memberParams, membersAnswer } from "@athlete-monitor/domain/api/teams";
import { byDisplayName } from "@athlete-monitor/domain/flagDisplay";
import { ROLES } from "@athlete-monitor/domain/roles";
import { memberOf } from "../auth/access";
import { lockAthlete } from "../db/locks";
import { Refusal } from "../http/refusal";
import { DONE, answers, type Routes } from "../http/route";

type Change = { role: "staff" | "athlete" } | { status: "removed" };

export const memberRoutes: Routes = (app, { db, transact, now, live }) => {
  const config = { access: "staff" } as const;
  const response = answers(doneAnswer);

  const changeMember = async (teamId: string, userId: string, change: Change) => {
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

  app.get(
    "/members",
    {
      config,
      schema: { summary: "The active members, by role and name", response: answers(membersAnswer) },
    },
    async (request) => {
      const members = await db
        .selectFrom("memberships")
        .innerJoin("users", "users.id", "memberships.userId")
        .select(["userId", "displayName", "role"])
        .where("teamId", "=", memberOf(request).team.id)
        .where("status", "=", "active")
        .execute();
      members.sort((a, b) => ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || byDisplayName(a, b));
      return { members };
    },
  );

  app.patch(
    "/members/:userId",
    {
      config,
      schema: {
        summary: "Change a member's role",
        params: memberParams,
        body: memberBody,
        response,
      },
    },
    (request) => changeMember(memberOf(request).team.id, request.params.userId, request.body),
  );

  app.delete(
    "/members/:userId",
    {
      config,
      schema: { summary: "Remove a member, keeping their records", params: memberParams, response },
    },
    (request) =>
      changeMember(memberOf(request).team.id, request.params.userId, { status: "removed" }),
  );
};
