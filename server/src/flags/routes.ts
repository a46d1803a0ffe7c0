import { DAY_MS, addDays } from "@athlete-monitor/domain/calendar";
import { UNSEEN_FLAG_MS, acknowledge, describeFlag } from "@athlete-monitor/domain/flags/cards";
import { lockAthlete } from "../access/locks";
import type { Routes } from "../access/serveCalls";
import type { Context } from "../context/context";
import { findFlag } from "./queries";
import { reviseFlags } from "./store";

export const flagRoutes = ({ transact, now, live }: Context) =>
  ({
    acknowledgeFlag: async ({ member: { team, userId }, params: { id }, body }) => {
      const flag = await transact(async (trx) => {
        const { athleteId, date, kind } = await findFlag(trx, team.id, id);
        const athlete = { teamId: team.id, athleteId };
        const meant = { date, kind, withEarlier: body?.withEarlier ?? false };
        await lockAthlete(trx, athlete);
        await reviseFlags(trx, athlete, addDays(date, -UNSEEN_FLAG_MS / DAY_MS), (flags) =>
          acknowledge(flags, meant, userId, now()),
        );
        return findFlag(trx, team.id, id);
      });
      live.publish({ kind: "changed", teamId: team.id, athleteId: flag.athleteId });
      return describeFlag(flag);
    },
  }) satisfies Routes;
