import { hash } from "node:crypto";
import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { partBefore, type StatusPeriod } from "@athlete-monitor/domain/statuses";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { inBatches } from "../db/batches";
import { groupByAthlete } from "../db/groupByAthlete";
import { prepared } from "../db/prepared";
import type { AthleteKey, Db } from "../db/tables";
import type { Scope } from "./memberships";

const selectPeriods = prepared((db, { scope, from }: { scope: Scope; from: CalendarDate }) =>
  db
    .selectFrom("statuses")
    .select(["athleteId", "status", "date as from", "until", "note"])
    .where((eb) => eb.and(scope))
    .where((eb) => eb("until", "is", null).or("until", ">=", from))
    .orderBy("date")
    .orderBy("status", "desc"),
);

/** Gives what finds an athlete's periods that reach `from` or later, oldest first. */
export const readStatuses = async (db: Db, scope: Scope, from: CalendarDate) => {
  const byAthlete = groupByAthlete(await selectPeriods(db, { scope, from }));
  return (athleteId: string): StatusPeriod[] =>
    (byAthlete.get(athleteId) ?? []).map(({ athleteId: _, ...period }) => period);
};

/** Changes when the periods that reach a date or later do. */
export const versionOfStatuses = (periods: readonly StatusPeriod[], date: CalendarDate): string => {
  const current = periods.filter(({ until }) => (until ?? date) >= date);
  return current.length > 0 ? hash("sha256", JSON.stringify(current), "base64url") : "";
};

/** Stores what `change` makes of all of an athlete's periods. Needs the athlete's lock. */
export const changeStatuses = async (
  trx: Db,
  athlete: AthleteKey,
  change: (periods: StatusPeriod[]) => StatusPeriod[],
): Promise<void> => {
  const periods = change((await readStatuses(trx, athlete, ""))(athlete.athleteId));
  await trx
    .deleteFrom("statuses")
    .where((eb) => eb.and(athlete))
    .execute();
  const rows = periods.map(({ from: date, ...period }) => ({ ...athlete, date, ...period }));
  for (const batch of inBatches(rows)) await trx.insertInto("statuses").values(batch).execute();
};

/** For someone who is no longer an athlete of the team. The day on which they left is the last. */
export const endStatuses = (trx: Db, athlete: AthleteKey, teamZone: string, leftAt: number) =>
  changeStatuses(trx, athlete, (periods) =>
    periods.flatMap((period) => partBefore(period, addDays(dateIn(teamZone, leftAt), 1))),
  );
