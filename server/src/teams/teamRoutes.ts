import { randomUUID } from "node:crypto";
import {
  inviteAnswer,
  inviteBody,
  joinAnswer,
  joinBody,
  teamBody,
  teamSchema,
} from "@athlete-monitor/domain/api/teams";
import { nextFlagChange } from "@athlete-monitor/domain/flags";
import { callerOf, memberOf } from "../auth/access";
import { limitGuesses } from "../auth/attempts";
import { Refusal } from "../http/refusal";
import { answers, type Routes } from "../http/route";
import { createInvite, redeemInvite } from "./invites";
import { admit, requireNoTeam } from "./memberships";

export const teamRoutes: Routes = (app, context) => {
  const { transact, now, live } = context;

  app.post(
    "/teams",
    {
      config: { access: "signedIn" },
      schema: {
        summary: "Create a team and own it",
        body: teamBody,
        response: answers(teamSchema),
      },
    },
    (request) =>
      transact(async (trx) => {
        const ownerId = callerOf(request).user.id;
        await requireNoTeam(trx, ownerId);
        const team = { id: randomUUID(), ...request.body };
        const createdAt = now();
        const catchUpDueAt = nextFlagChange(team.timezone, createdAt);
        await trx
          .insertInto("teams")
          .values({ ...team, ownerId, createdAt, caughtUpAt: createdAt, catchUpDueAt })
          .execute();
        await admit(trx, team.id, ownerId, "owner", createdAt);
        return team;
      }),
  );

  app.post(
    "/invites",
    {
      config: { access: "staff" },
      schema: { summary: "Make an invite code", body: inviteBody, response: answers(inviteAnswer) },
    },
    (request) => transact((trx) => createInvite(trx, memberOf(request), request.body, now())),
  );

  app.post(
    "/join",
    {
      config: { access: "signedIn" },
      schema: { summary: "Join a team by its code", body: joinBody, response: answers(joinAnswer) },
    },
    async (request) => {
      const userId = callerOf(request).user.id;
      const wrong = new Refusal("invalid_code", undefined, "code");
      const joined = await limitGuesses(context, `code ${userId}`, wrong, () =>
        transact((trx) => redeemInvite(trx, userId, request.body.code, now())),
      );
      live.publish({ kind: "changed", teamId: joined.team.id });
      return joined;
    },
  );
};
