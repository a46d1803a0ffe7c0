import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import { Refusal } from "../http/refusal";
import { DONE } from "../http/route";

export const inviteRoutes = ({ db, now, live }: RouteContext) =>
  ({
    invites: async ({ member }) => {
      const rows = await db
        .selectFrom("invites")
        .innerJoin("users", "users.id", "createdBy")
        .leftJoin("groups", "groups.id", "invites.groupId")
        .select(["code", "role", "usesLeft", "expiresAt", "displayName as authorName"])
        .select("groups.name as groupName")
        .where("invites.teamId", "=", member.team.id)
        .where("usesLeft", ">", 0)
        .where("expiresAt", ">", now())
        .orderBy("invites.createdAt", "desc")
        .orderBy("code")
        .execute();
      return {
        invites: rows.map((row) => ({ ...row, expiresAt: new Date(row.expiresAt).toISOString() })),
      };
    },

    cancelInvite: async ({ transact, member, params: { code } }) => {
      const teamId = member.team.id;
      // The row stays until it expires, so that two coaches who both cancel it both succeed.
      await transact((trx) =>
        trx
          .updateTable("invites")
          .set({ usesLeft: 0 })
          .where((eb) => eb.and({ teamId, code }))
          .returning("code")
          .executeTakeFirstOrThrow(() => new Refusal("forbidden")),
      );
      live.publish({ kind: "changed", teamId });
      return DONE;
    },
  }) satisfies Routes;
