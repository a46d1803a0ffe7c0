import { hash } from "node:crypto";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type { StatusPeriod } from "@athlete-monitor/domain/statuses";
import { groupByAthlete } from "../db/groupByAthlete";
import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import type { Scope } from "./memberships";

const selectPeriods = prepared((db, { scope, from }: { scope: Scope; from: CalendarDate }) =>
  db
    .selectFrom("statuses")
    .select(["athleteId", "status", "date as from", "until", "note"])
    .where((eb) => eb.and(scope))
    .where((eb) => eb("until", "is", null).or("until", ">=", from))
    .orderBy("date"),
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
