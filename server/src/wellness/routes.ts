import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import { saveCheckIn } from "./saveCheckIn";

export const wellnessRoutes = ({ asServer, now, live }: RouteContext) =>
  ({
    saveCheckIn: async ({ member, params, body }) => {
      // `beginQueuedWrite` checks the athlete again.
      const answer = await asServer.transact((trx) =>
        saveCheckIn(trx, member, params.date, body, now),
      );
      live.publish({ kind: "changed", teamId: member.team.id, athleteId: member.userId });
      return answer;
    },
  }) satisfies Routes;
