import { DAY_MS, addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import {
  deadlinesBetween,
  missedCheckIns,
  nextFlagChange,
} from "@athlete-monitor/domain/flags/deadlines";
import { isExcusedByZone } from "@athlete-monitor/domain/formerZones";
import { isActiveAthlete } from "@athlete-monitor/domain/roles";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import type { Context } from "../context/context";
import { lockTeam } from "../access/locks";
import type { Db, Tables } from "../db/tables";
import { groupByAthlete } from "../db/groupByAthlete";
import { forgetOldWrites } from "../access/queuedWrites";
import { describeTeam, formerZonesIn } from "../db/teamRows";
import { everyoneIn } from "../teams/memberships";
import { readStatuses } from "../teams/statuses";
import { rowOf } from "./rows";
import { reviseLoadFlags, storeFlags } from "./store";

/** The most flags that one transaction may raise, since on SQLite it holds up every other request. */
const SLICE_FLAGS = 1000;

const flagMissedDeadlines = async (
  trx: Db,
  row: Tables["teams"],
  members: Tables["memberships"][],
  until: number,
  now: number,
) => {
  const team = describeTeam(row);
  const teamId = team.id;
  const deadlines = deadlinesBetween(team, row.caughtUpAt, until).filter(
    ({ date }) => !isExcusedByZone(team.timezone, formerZonesIn(row.formerZones), date),
  );
  if (!deadlines[0]) return;
  const statusesOf = await readStatuses(trx, { teamId }, deadlines[0].date);
  const entriesByAthlete = groupByAthlete(
    await trx
      .selectFrom("wellnessEntries")
      .select(["athleteId", "date", "firstSavedAt"])
      .where("teamId", "=", teamId)
      .where("athleteId", "in", everyoneIn(trx, teamId))
      .where("date", ">=", deadlines[0].date)
      .where("importId", "is", null)
      .orderBy("date")
      .execute(),
  );
  const rows = members
    .filter(isActiveAthlete)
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

/** Gives whether the team is still behind, or undefined if it was not. */
const catchUpSlice = async (trx: Db, teamId: string, clock: () => number) => {
  const { team, members } = await lockTeam(trx, teamId);
  const now = clock();
  if (!team || team.catchUpDueAt > now) return undefined;
  const days = Math.ceil(SLICE_FLAGS / Math.max(1, members.length));
  const until = Math.min(now, team.caughtUpAt + days * DAY_MS);

  await flagMissedDeadlines(trx, team, members, until, now);
  const firstNewDay = addDays(dateIn(team.timezone, team.caughtUpAt), 1);
  const lastNewDay = dateIn(team.timezone, until);
  if (firstNewDay <= lastNewDay) {
    await flagNewDays(trx, teamId, firstNewDay, lastNewDay, now);
    await forgetOldWrites(trx, teamId, until);
  }
  const catchUpDueAt = nextFlagChange(describeTeam(team), until);
  await trx
    .updateTable("teams")
    .set({ caughtUpAt: until, catchUpDueAt })
    .where("id", "=", teamId)
    .execute();
  return { isBehind: catchUpDueAt <= now };
};

/** The slice under way for each team. Callers share it, or their slices would join in one long commit. */
const slicesInHand = new WeakMap<Context, Map<string, ReturnType<typeof catchUpSlice>>>();

const nextSlice = (context: Context, teamId: string) => {
  const inHand = slicesInHand.get(context) ?? new Map<string, ReturnType<typeof catchUpSlice>>();
  const slice =
    inHand.get(teamId) ??
    context
      .transact((trx) => catchUpSlice(trx, teamId, context.now))
      .then((done) => {
        if (done && !done.isBehind) context.live.publish({ kind: "changed", teamId });
        return done;
      })
      .finally(() => inHand.delete(teamId));
  slicesInHand.set(context, inHand.set(teamId, slice));
  return slice;
};

/**
 * Raises and resolves the flags of every cut-off and midnight that a team has passed since it was last
 * caught up. Call it when `teams.catchUpDueAt` has come; any number of callers may do so at once.
 */
export const catchUpTeam = async (context: Context, teamId: string, signal?: AbortSignal) => {
  let isBehind = true;
  while (isBehind && !signal?.aborted) {
    isBehind = (await nextSlice(context, teamId))?.isBehind ?? false;
  }
};
