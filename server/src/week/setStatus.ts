import type { statusBody } from "@athlete-monitor/domain/api/statuses";
import type { Team } from "@athlete-monitor/domain/api/teams";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import {
  absenceOn,
  covers,
  isAbsence,
  withPeriod,
  withReturn,
  type StatusPeriod,
} from "@athlete-monitor/domain/statuses";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import type * as z from "zod";
import { lockActiveAthlete } from "../access/locks";
import type { Db } from "../db/tables";
import { excuseDays } from "../flags/excuse";
import { Refusal, invalidField } from "../http/refusal";
import { changeStatuses, readStatuses, versionOfStatuses } from "../teams/statuses";

/** Locks the athlete, and stops if their statuses are no longer those that the form showed. */
const begin = async (
  trx: Db,
  team: Team,
  athleteId: string,
  basedOn: string | undefined,
  clock: () => number,
) => {
  const athlete = { teamId: team.id, athleteId };
  await lockActiveAthlete(trx, athlete);
  const now = clock();
  const today = dateIn(team.timezone, now);
  const current = (await readStatuses(trx, athlete, today))(athleteId);
  if (basedOn !== undefined && basedOn !== versionOfStatuses(current, today)) {
    throw new Refusal("card_changed", "The status has changed since this version. Read it again");
  }
  return { athlete, now, today, current };
};

const withoutAbsence = (periods: StatusPeriod[], from: CalendarDate | undefined) =>
  periods.filter((period) => !(isAbsence(period) && period.from === from));

export const setStatus = async (
  trx: Db,
  team: Team,
  athleteId: string,
  body: z.infer<typeof statusBody>,
  clock: () => number,
): Promise<void> => {
  const { athlete, now, today, current } = await begin(trx, team, athleteId, body.basedOn, clock);
  const { status, until = null, note } = body;
  // An absence that replaces today's keeps the days that the athlete has already been away.
  const from =
    body.from ?? (isAbsence(body) ? absenceOn(current, today)?.from : undefined) ?? today;
  if (until !== null && until < from) throw invalidField("until", `must not be before ${from}`);
  const added = { status, from, until, note };

  if (isAbsence(added)) {
    await changeStatuses(trx, athlete, (periods) =>
      withPeriod(withoutAbsence(periods, body.corrects), added, today),
    );
    return excuseDays(trx, athlete, from, until ?? today);
  }

  const isBack = status === "available" && covers(added, today) && !body.keepsAbsence;
  await changeStatuses(trx, athlete, (periods) =>
    withPeriod(isBack ? withReturn(periods, today) : periods, added, today),
  );
  if (!covers(added, today)) return;
  await trx
    .updateTable("memberships")
    .set({ fitnessSetAt: now })
    .where((eb) => eb.and({ teamId: team.id, userId: athleteId }))
    .execute();
};

/** Removing one that is not there does nothing, so two coaches who both remove it both succeed. */
export const removeAbsence = async (
  trx: Db,
  team: Team,
  { id, from, basedOn }: { id: string; from: CalendarDate; basedOn?: string },
  clock: () => number,
): Promise<void> => {
  const { athlete } = await begin(trx, team, id, basedOn, clock);
  await changeStatuses(trx, athlete, (periods) => withoutAbsence(periods, from));
};
