import type { Dashboard, KnownCard } from "@athlete-monitor/domain/api/monitoring";
import type { Team } from "@athlete-monitor/domain/api/teams";
import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { chipsOf, inReadingOrder } from "@athlete-monitor/domain/flags/cards";
import { NO_LOAD } from "@athlete-monitor/domain/load";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { sql } from "kysely";
import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import { flagsOfDate, flagsOnCards } from "../flags/queries";
import { groupByAthlete } from "../db/groupByAthlete";
import { countUnrated } from "../load/ratings";

interface RosterDay {
  teamId: string;
  date: CalendarDate;
  eve: CalendarDate;
}

const readRoster = prepared((db, { teamId, date, eve }: RosterDay) =>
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
        .on("eve.date", "=", eve),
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
    .where("status", "=", sql.lit("active")),
);

/** Today's cards carry every flag that still stands; an earlier date's carry that date's flags. */
export const readDashboard = async (
  db: Db,
  team: Team,
  now: number,
  askedDate?: CalendarDate,
): Promise<Omit<Dashboard, "cards"> & { cards: KnownCard[] }> => {
  const today = dateIn(team.timezone, now);
  const date = askedDate ?? today;
  const isPast = date < today;
  const [roster, unrated, flags] = await Promise.all([
    readRoster(db, { teamId: team.id, date, eve: addDays(date, -1) }),
    countUnrated(db, team.id, isPast ? date : today),
    isPast ? flagsOfDate(db, team.id, date) : flagsOnCards(db, team.id, now),
  ]);
  const flagsByAthlete = groupByAthlete(flags);

  const cards = roster.map((row): KnownCard => ({
    athleteId: row.userId,
    displayName: row.displayName,
    wellnessTotal: row.total,
    hasComment: row.comment !== null,
    yesterdayLoad: row.dailyLoad ?? NO_LOAD.dailyLoad,
    acwr: row.acwr,
    riskBand: row.riskBand ?? NO_LOAD.riskBand,
    unrated: unrated.get(row.userId) ?? 0,
    flags: chipsOf(flagsByAthlete.get(row.userId) ?? []),
  }));
  return {
    date,
    checkedIn: cards.filter((card) => card.wellnessTotal !== null).length,
    rosterSize: cards.length,
    cards: inReadingOrder(cards),
  };
};
