import { addDays } from "@athlete-monitor/domain/calendar";
import { nextFlagChange } from "@athlete-monitor/domain/flags/deadlines";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { latestWeek, withWeek } from "@athlete-monitor/domain/teamWeek";
import { lockTeam } from "../access/locks";
import type { Db } from "../db/tables";
import { describeTeam } from "../db/teamRows";
import { planRemindersAgain } from "../push/reminders";
import { forgetLaterSaves, moveEntriesBack } from "./rewindEntries";
import { rewindFlags } from "./rewindFlags";
import { rewindSessions } from "./rewindSessions";
import { horizonOf, rewindTeamStamps, type StepBack } from "./stamps";

/** Takes back what a clock that was ahead did to one team. A second time, that is nothing. */
export const rewindTeam = async (trx: Db, teamId: string, step: StepBack): Promise<void> => {
  const { team: row } = await lockTeam(trx, teamId);
  if (!row) return;
  const { now } = step;
  const today = dateIn(row.timezone, now);
  const stored = describeTeam(row);
  const weeks = stored.weeks.some(({ from }) => from > addDays(today, 1))
    ? withWeek(stored.weeks, latestWeek(stored), today)
    : stored.weeks;
  const team = { ...stored, weeks };
  const caughtUpAt = Math.min(now, row.caughtUpAt);
  await trx
    .updateTable("teams")
    .set({
      calendar: JSON.stringify({ weeks, breaks: team.breaks }),
      caughtUpAt,
      catchUpDueAt: nextFlagChange(team, caughtUpAt),
    })
    .where("id", "=", teamId)
    .execute();

  await rewindFlags(trx, team, step);
  await rewindSessions(trx, team, step);
  await forgetLaterSaves(trx, teamId, step);
  await rewindTeamStamps(trx, teamId, step);
  await moveEntriesBack(trx, team, now);
  await planRemindersAgain(trx, team, now);
  // These told of days that never were.
  await trx
    .deleteFrom("insights")
    .where("teamId", "=", teamId)
    .where("createdAt", ">", horizonOf(step))
    .execute();
  await trx
    .updateTable("memberships")
    .set((eb) => ({ cardRevision: eb("cardRevision", "+", 1) }))
    .where("teamId", "=", teamId)
    .execute();
};
