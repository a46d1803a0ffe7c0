import type { statusBody } from "@athlete-monitor/domain/api/statuses";
import type { Team } from "@athlete-monitor/domain/api/teams";
import { withPeriod } from "@athlete-monitor/domain/statuses";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import type * as z from "zod";
import { lockActiveAthlete } from "../access/locks";
import { inBatches } from "../db/batches";
import type { Db } from "../db/tables";
import { excuseDays } from "../flags/excuse";
import { Refusal, invalidField } from "../http/refusal";
import { readStatuses, versionOfStatuses } from "../teams/statuses";

export const setStatus = async (
  trx: Db,
  team: Team,
  athleteId: string,
  body: z.infer<typeof statusBody>,
  clock: () => number,
): Promise<void> => {
  const athlete = { teamId: team.id, athleteId };
  await lockActiveAthlete(trx, athlete);
  const today = dateIn(team.timezone, clock());
  const { status, from = today, until = null, note, basedOn } = body;
  if (until !== null && until < from) throw invalidField("until", `must not be before ${from}`);
  const before = (await readStatuses(trx, athlete, ""))(athleteId);
  if (basedOn !== undefined && basedOn !== versionOfStatuses(before, today)) {
    throw new Refusal("card_changed", "The status has changed since this version. Read it again");
  }

  await trx
    .deleteFrom("statuses")
    .where((eb) => eb.and(athlete))
    .execute();
  const rows = withPeriod(before, { status, from, until, note }, today).map(
    ({ from: date, ...period }) => ({ ...athlete, date, ...period }),
  );
  for (const batch of inBatches(rows)) await trx.insertInto("statuses").values(batch).execute();
  if (status === "away") await excuseDays(trx, athlete, from, until ?? today);
};
