import type { Team } from "@athlete-monitor/domain/api/teams";
import type { WeeksRow, weeksQuery } from "@athlete-monitor/domain/api/weeks";
import { firstExpectedDay } from "@athlete-monitor/domain/attendance";
import { byDisplayName } from "@athlete-monitor/domain/names";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { figuresOfWeek, sundayOf, weeksEnding } from "@athlete-monitor/domain/weeks";
import type * as z from "zod";
import type { Db } from "../db/tables";
import { athletesOfGroup, readGroup } from "../teams/groups";
import { IS_ACTIVE_ATHLETE } from "../teams/memberships";
import { readNames } from "../teams/roster";
import { readStatuses } from "../teams/statuses";
import { figuresByDate, figuresIn } from "./figuresByDate";

export const readWeeks = async (
  db: Db,
  team: Team,
  now: number,
  { to, count, group }: z.infer<typeof weeksQuery>,
) => {
  const today = dateIn(team.timezone, now);
  const last = to && to < today ? to : today;
  const weeks = weeksEnding(last, count, today);
  const span = { from: weeks[0]?.from ?? last, to: sundayOf(last) };

  if (group) await readGroup(db, team.id, group);
  const nameOf = await readNames(db, team.id);
  const statusesOf = await readStatuses(db, { teamId: team.id }, span.from);
  const athletes = await db
    .selectFrom("memberships")
    .select(["userId", "roleSince", "dataDeletedAt"])
    .select(figuresByDate("wellnessEntries", "total", team.id, span).as("totals"))
    .select(figuresByDate("dailyMetrics", "dailyLoad", team.id, span).as("loads"))
    .where("teamId", "=", team.id)
    .where(IS_ACTIVE_ATHLETE)
    .$call((query) => (group ? query.where("userId", "in", athletesOfGroup(db, group)) : query))
    .execute();

  const rows = athletes.map(({ userId: athleteId, roleSince, dataDeletedAt, ...row }): WeeksRow => {
    const daily = { totals: figuresIn(row.totals), loads: figuresIn(row.loads) };
    const attendee = {
      team,
      statuses: statusesOf(athleteId),
      checkedIn: [...daily.totals.keys()],
      since: firstExpectedDay(team, roleSince, dataDeletedAt),
    };
    return {
      athleteId,
      displayName: nameOf(athleteId),
      weeks: weeks.map((week) => figuresOfWeek(week, attendee, daily, today)),
    };
  });
  return { today, rows: rows.sort(byDisplayName) };
};
