import type { AthleteCard, Dashboard } from "@athlete-monitor/domain/api/monitoring";
import type { Team } from "@athlete-monitor/domain/api/teams";
import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { chipsOf, inReadingOrder } from "@athlete-monitor/domain/flagDisplay";
import { NO_LOAD } from "@athlete-monitor/domain/load";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { sql } from "kysely";
import type { Db } from "../db/tables";
import { chipsOfDate, currentChips } from "../flags/chips";
import { groupByAthlete } from "../groupByAthlete";
import { countUnrated } from "../load/ratings";

const readRoster = (db: Db, teamId: string, date: CalendarDate) =>
  db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "userId")
    .leftJoin("wellnessEntries as entry", (join) =>
      join
        .on("entry.teamId", "=", teamId)
        .onRef("entry.athleteId", "=", "userId")
        .on("entry.date", "=", date),
    )
    .leftJoin("dailyMetrics as day", (join) =>
      join
        .on("day.teamId", "=", teamId)
        .onRef("day.athleteId", "=", "userId")
        .on("day.date", "=", date),
    )
    .leftJoin("dailyMetrics as eve", (join) =>
      join
        .on("eve.teamId", "=", teamId)
        .onRef("eve.athleteId", "=", "userId")
        .on("eve.date", "=", addDays(date, -1)),
    )
    .select([
      "userId",
      "displayName",
      "total",
      "comment",
      "day.acwr",
      "day.riskBand",
      "eve.dailyLoad",
    ])
    .where("memberships.teamId", "=", teamId)
    .where("role", "=", "athlete")
    .where("status", "=", sql.lit("active"))
    .execute();

/** Today's cards carry every flag that still stands; an earlier date's carry that date's flags. */
export const readDashboard = async (
  db: Db,
  team: Team,
  now: number,
  askedDate?: CalendarDate,
): Promise<Dashboard> => {
  const today = dateIn(team.timezone, now);
  const date = askedDate ?? today;
  const isPast = date < today;
  const [roster, unrated, chips] = await Promise.all([
    readRoster(db, team.id, date),
    countUnrated(db, team.id, isPast ? date : today),
    isPast ? chipsOfDate(db, team.id, date) : currentChips(db, team.id, now),
  ]);
  const chipsByAthlete = groupByAthlete(chips);

  const cards = roster.map(({ userId, ...row }): AthleteCard => ({
    athleteId: userId,
    displayName: row.displayName,
    wellnessTotal: row.total,
    hasComment: row.comment !== null,
    yesterdayLoad: row.dailyLoad ?? NO_LOAD.dailyLoad,
    acwr: row.acwr,
    riskBand: row.riskBand ?? NO_LOAD.riskBand,
    unrated: unrated.get(userId) ?? 0,
    flags: chipsOf(chipsByAthlete.get(userId) ?? []),
  }));
  return {
    date,
    checkedIn: cards.filter((card) => card.wellnessTotal !== null).length,
    rosterSize: cards.length,
    cards: inReadingOrder(cards),
  };
};
