import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { FLAG_KINDS, isMissedCheckIn } from "@athlete-monitor/domain/flags/kinds";
import type { Db } from "../db/tables";
import { athletesIn, type Scope } from "../teams/memberships";

/** Withdraws the missing flags of days on which, it turns out, no check-in was expected. */
export const excuseDays = async (
  trx: Db,
  scope: Scope,
  from: CalendarDate,
  to: CalendarDate,
): Promise<void> => {
  await trx
    .deleteFrom("flags")
    .where("teamId", "=", scope.teamId)
    .where("athleteId", "in", athletesIn(trx, scope))
    .where((eb) => eb.between("date", from, to))
    .where("kind", "in", FLAG_KINDS.filter(isMissedCheckIn))
    .execute();
};
