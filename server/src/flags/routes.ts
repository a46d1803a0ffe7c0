import { idParams } from "@athlete-monitor/domain/api/fields";
import { acknowledgeBody, flagSchema } from "@athlete-monitor/domain/api/flags";
import { describeFlag } from "@athlete-monitor/domain/flagDisplay";
import { memberOf } from "../auth/access";
import type { Member } from "../auth/caller";
import { lockAthlete } from "../db/locks";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import { answers, type Routes } from "../http/route";
import { flagRecords, isLingering, lingeringSince } from "./queries";

const acknowledge = async (
  trx: Db,
  { team, userId }: Member,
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

export const flagRoutes: Routes = (app, { transact, now, live }) => {
  app.post(
    "/flags/:id/acknowledge",
    {
      config: { access: "staff" },
      schema: {
        summary: "Mark a flag as seen by staff",
        params: idParams,
        body: acknowledgeBody,
        response: answers(flagSchema),
      },
    },
    async (request) => {
      const member = memberOf(request);
      const withEarlier = request.body?.withEarlier ?? false;
      const flag = await transact((trx) =>
        acknowledge(trx, member, request.params.id, withEarlier, now()),
      );
      live.publish({ kind: "changed", teamId: member.team.id, athleteId: flag.athleteId });
      return describeFlag(flag);
    },
  );
};
