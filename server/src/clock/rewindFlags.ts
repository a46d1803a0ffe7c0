import type { Team } from "@athlete-monitor/domain/api/teams";
import { FLAG_RULES } from "@athlete-monitor/domain/flags/kinds";
import { withCourse } from "@athlete-monitor/domain/flags/state";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { cutOffOn } from "@athlete-monitor/domain/teamWeek";
import type { Db } from "../db/tables";
import { flagNewDays } from "../flags/catchUp";
import { excuseDays } from "../flags/excuse";
import { STATE_COLUMNS, rowOf, stateOf } from "../flags/rows";
import { storeFlags } from "../flags/store";
import { horizonOf, type StepBack } from "./stamps";

/** Withdraws the flags of days that have not come, and opens again those that such days resolved. */
export const rewindFlags = async (trx: Db, team: Team, step: StepBack): Promise<void> => {
  const teamId = team.id;
  const today = dateIn(team.timezone, step.now);
  await trx.deleteFrom("flags").where("teamId", "=", teamId).where("date", ">", today).execute();
  if (step.now < cutOffOn(team, today)) await excuseDays(trx, { teamId }, today, today);

  const resolved = await trx
    .selectFrom("flags")
    .select(["athleteId", ...STATE_COLUMNS])
    .where("teamId", "=", teamId)
    .where("resolvedAt", ">", horizonOf(step))
    .execute();
  const reopened = resolved.flatMap((row) => {
    const flag = stateOf(row);
    const { resolvedOn } = flag.course;
    const stands = resolvedOn ? resolvedOn <= today : FLAG_RULES[flag.kind].resolvedBy === "mark";
    const open = { ...withCourse(flag, { resolvedOn: undefined }), resolvedAt: null };
    return stands ? [] : rowOf({ teamId, athleteId: row.athleteId }, open);
  });
  await storeFlags(trx, reopened);
  await flagNewDays(trx, teamId, today, today, step.now);
};
