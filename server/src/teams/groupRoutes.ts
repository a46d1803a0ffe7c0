import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import { DONE } from "../http/route";
import { readGroup, readGroups } from "./groups";
import { changeGroup, createGroup } from "./groupWrites";

export const groupRoutes = ({ db, live }: RouteContext) =>
  ({
    groups: async ({ member }) => ({ groups: await readGroups(db, member.team.id) }),

    createGroup: async ({ transact, member: { team }, body }) => {
      const group = await transact(
        (trx) => createGroup(trx, team.id, body.name),
        ({ id }) => id,
      );
      live.publish({ kind: "changed", teamId: team.id });
      return group;
    },

    changeGroup: async ({ transact, member: { team }, params, body }) => {
      const group = await transact((trx) => changeGroup(trx, team.id, params.id, body));
      live.publish({ kind: "changed", teamId: team.id });
      return group;
    },

    deleteGroup: async ({ transact, member: { team }, params: { id } }) => {
      await transact(async (trx) => {
        await readGroup(trx, team.id, id);
        await trx.deleteFrom("groups").where("id", "=", id).execute();
      });
      live.publish({ kind: "changed", teamId: team.id });
      return DONE;
    },
  }) satisfies Routes;
