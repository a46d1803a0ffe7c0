import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import { saveCheckIn } from "./saveCheckIn";

export const wellnessRoutes = ({ now, live }: RouteContext) =>
  ({
    saveCheckIn: async ({ transact, member, params, body }) => {
      const answer = await transact((trx) => saveCheckIn(trx, member, params.date, body, now));
      live.publish({ kind: "changed", teamId: member.team.id, athleteId: member.userId });
      return answer;
    },
  }) satisfies Routes;
