import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import {
  deadlinesBetween,
  missedCheckIns,
  nextFlagChange,
} from "@athlete-monitor/domain/flags/deadlines";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import type { Context } from "../context/context";
import { lockTeam } from "../access/locks";
import type { Db, Tables } from "../db/tables";
import { groupByAthlete } from "../db/groupByAthlete";
import { forgetOldWrites } from "../access/queuedWrites";
import { describeTeam } from "../db/teamRows";
import { everyoneIn } from "../teams/memberships";
import { readStatuses } from "../teams/statuses";
import { rowOf } from "./rows";
import { reviseLoadFlags, storeFlags } from "./store";

const flagMissedDeadlines = async (
  trx: Db,
  row: Tables["teams"],
  members: Tables["memberships"][],
  now: number,
) => {
  const team = describeTeam(row);
  const teamId = team.id;
  const deadlines = deadlinesBetween(team, row.caughtUpAt, now);
  if (!deadlines[0]) return;
  const statusesOf = await readStatuses(trx, { teamId }, deadlines[0].date);
  const entriesByAthlete = groupByAthlete(
    await trx
      .selectFrom("wellnessEntries")
      .select(["athleteId", "date", "firstSavedAt"])
      .where("teamId", "=", teamId)
      .where("athleteId", "in", everyoneIn(trx, teamId))
      .where("date", ">=", deadlines[0].date)
      .orderBy("date")
      .execute(),
  );
  const rows = members
    .filter(({ role, status }) => role === "athlete" && status === "active")
    .flatMap(({ userId: athleteId, roleSince, dataDeletedAt }) => {
      const entries = entriesByAthlete.get(athleteId) ?? [];
      const attendance = { roleSince, dataDeletedAt, statuses: statusesOf(athleteId), entries };
      return missedCheckIns(team, deadlines, attendance, now).map((flag) =>
        rowOf({ teamId, athleteId }, flag),
      );
    });
  await storeFlags(trx, rows);
};

/** Brings the flags of high ratios up to the days from `from` to `today`, which have just begun. */
export const flagNewDays = async (
  trx: Db,
  teamId: string,
  from: CalendarDate,
  today: CalendarDate,
  now: number,
) => {
  const highDays = groupByAthlete(
    await trx
      .selectFrom("dailyMetrics")
      .select(["athleteId", "date", "acwr", "riskBand"])
      .where("teamId", "=", teamId)
      .where("athleteId", "in", everyoneIn(trx, teamId))
      .where((eb) => eb.between("date", from, today))
      .where("riskBand", "=", "high")
      .execute(),
  );
  const flagged = await trx
    .selectFrom("flags")
    .select("athleteId")
    .distinct()
    .where((eb) => eb.and({ teamId, kind: "high_acwr" }))
    .where("resolvedAt", "is", null)
    .execute();
  for (const athleteId of new Set([...highDays.keys(), ...flagged.map((row) => row.athleteId)])) {
    const days = highDays.get(athleteId) ?? [];
    await reviseLoadFlags(
      trx,
      { teamId, athleteId },
      { days, from, today, cause: "midnight" },
      now,
    );
  }
};

/**
 * Raises and resolves the flags of every cut-off and midnight that a team has passed since it was last
 * caught up. Call it when `teams.catchUpDueAt` has come; any number of callers may do so at once.
 */
export const catchUpTeam = async ({ transact, now: clock, live }: Context, teamId: string) => {
  const wasDue = await transact(async (trx) => {
    const { team, members } = await lockTeam(trx, teamId);
    const now = clock();
    if (!team || team.catchUpDueAt > now) return false;

    await flagMissedDeadlines(trx, team, members, now);
    const firstNewDay = addDays(dateIn(team.timezone, team.caughtUpAt), 1);
    const today = dateIn(team.timezone, now);
    if (firstNewDay <= today) {
      await flagNewDays(trx, teamId, firstNewDay, today, now);
      await forgetOldWrites(trx, teamId, now);
    }
    await trx
      .updateTable("teams")
      .set({ caughtUpAt: now, catchUpDueAt: nextFlagChange(describeTeam(team), now) })
      .where("id", "=", teamId)
      .execute();
    return true;
  });
  if (wasDue) live.publish({ kind: "changed", teamId });
};
