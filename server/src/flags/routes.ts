import { describeFlag } from "@athlete-monitor/domain/flagDisplay";
import type { TeamCaller } from "../access/caller";
import { lockAthlete } from "../access/locks";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import type { Routes } from "../access/serveCalls";
import type { Context } from "../context/context";
import { flagRecords, isLingering, lingeringSince } from "./queries";

const acknowledge = async (
  trx: Db,
  { team, userId }: TeamCaller,
  id: string,
  withEarlier: boolean,
  now: number,
) => {
  const find = () =>
    flagRecords(trx, team.id)
      .where("id", "=", id)
      .executeTakeFirstOrThrow(() => new Refusal("forbidden"));
  const { athleteId, kind, date } = await find();
  await lockAthlete(trx, { teamId: team.id, athleteId });
  await trx
    .updateTable("flags")
    .set({ acknowledgedAt: now, acknowledgedBy: userId })
    .where((eb) => eb.and({ teamId: team.id, athleteId, kind }))
    .where("acknowledgedAt", "is", null)
    .where("date", withEarlier ? "<=" : "=", date)
    .where((eb) =>
      eb.or([
        eb("id", "=", id),
        eb("resolvedAt", "is", null),
        isLingering(eb, lingeringSince(now)),
      ]),
    )
    .execute();
  return find();
};

export const flagRoutes = ({ transact, now, live }: Context) =>
  ({
    acknowledgeFlag: async ({ member, params, body }) => {
      const withEarlier = body?.withEarlier ?? false;
      const flag = await transact((trx) => acknowledge(trx, member, params.id, withEarlier, now()));
      live.publish({ kind: "changed", teamId: member.team.id, athleteId: flag.athleteId });
      return describeFlag(flag);
    },
  }) satisfies Routes;
