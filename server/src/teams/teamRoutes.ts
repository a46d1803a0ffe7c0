import { randomUUID } from "node:crypto";
import { nextFlagChange } from "@athlete-monitor/domain/flags/deadlines";
import { limitGuesses } from "../access/attempts";
import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import { calendarIn, describeTeam } from "../db/teamRows";
import { Refusal } from "../http/refusal";
import { findLiveInvite } from "./invitePreview";
import { createInvite, redeemInvite } from "./invites";
import { admit, requireNoTeam } from "./memberships";

export const teamRoutes = (context: RouteContext) => {
  const { now, live, settings } = context;
  return {
    createTeam: ({ transact, caller, body }) =>
      transact(
        async (trx) => {
          if (settings.NEW_TEAMS === "off") throw new Refusal("new_teams_off");
          const ownerId = caller.user.id;
          await requireNoTeam(trx, ownerId);
          const row = {
            id: randomUUID(),
            ...body,
            calendar: JSON.stringify(calendarIn(null)),
            contact: null,
          };
          const team = describeTeam(row);
          const createdAt = now();
          const catchUpDueAt = nextFlagChange(team, createdAt);
          await trx
            .insertInto("teams")
            .values({
              ...row,
              formerZones: "[]",
              ownerId,
              createdAt,
              caughtUpAt: createdAt,
              catchUpDueAt,
            })
            .execute();
          await admit(trx, team.id, ownerId, "owner", createdAt);
          return team;
        },
        ({ id }) => id,
      ),

    createInvite: async ({ transact, member, body }) => {
      const invite = await transact(
        (trx) => createInvite(trx, member, body, now()),
        ({ code }) => code,
      );
      live.publish({ kind: "changed", teamId: member.team.id });
      return invite;
    },

    joinTeam: async ({ transact, caller, body }) => {
      const userId = caller.user.id;
      const wrong = new Refusal("invalid_code", undefined, "code");
      const joined = await limitGuesses(context.asServer, `code ${userId}`, wrong, () =>
        transact(
          async (trx) => {
            const membership = await redeemInvite(trx, userId, body.code, now());
            if (membership) return membership;
            const isLive = await findLiveInvite(trx, body.code, now());
            throw isLive ? new Refusal("invite_too_old", undefined, "code") : wrong;
          },
          ({ team }) => team.id,
        ),
      );
      live.publish({ kind: "changed", teamId: joined.team.id });
      return joined;
    },
  } satisfies Routes;
};
