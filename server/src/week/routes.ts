import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import { Refusal } from "../http/refusal";
import { readCard } from "../monitoring/dashboard";
import { changeTeam } from "./changeTeam";
import { remindMissing } from "./remind";
import { removeAbsence, setStatus } from "./setStatus";

export const weekRoutes = (context: RouteContext) => {
  const { db, now, live } = context;
  return {
    changeTeam: async ({ transact, member, params: { id }, body }) => {
      if (id !== member.team.id) throw new Refusal("forbidden");
      const team = await transact((trx) => changeTeam(trx, id, body, now));
      live.publish({ kind: "team", teamId: id });
      return team;
    },

    setStatus: async ({ transact, member: { team }, params: { id }, body }) => {
      await transact((trx) => setStatus(trx, team, id, body, now));
      live.publish({ kind: "changed", teamId: team.id, athleteId: id });
      return readCard(db, team, id, now());
    },

    removeAbsence: async ({ transact, member: { team }, params, body }) => {
      await transact((trx) => removeAbsence(trx, team, { ...params, ...body }, now));
      live.publish({ kind: "changed", teamId: team.id, athleteId: params.id });
      return readCard(db, team, params.id, now());
    },

    remind: ({ transact, member, query }) =>
      remindMissing({ ...context, transact }, member.team, query.group),
  } satisfies Routes;
};
