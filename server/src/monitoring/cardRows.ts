import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { sql } from "kysely";
import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import { ratedLoads } from "../load/ratedLoads";
import type { Scope } from "../teams/memberships";
import { nameInTeam } from "../teams/names";
import { SHOWN_COLUMNS } from "../wellness/entries";
import { readLastAnswered, withLastEntry } from "./lastEntry";
import { recentTotals, type RecentDays } from "./recentTotals";

interface RosterDay extends RecentDays {
  scope: Scope;
  eve: CalendarDate;
}

const readRoster = prepared((db, { scope, eve, ...days }: RosterDay) => {
  const { teamId } = scope;
  const { date } = days;
  return withLastEntry(db, { scope, date }, "any")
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
    .select(["userId", "day.acwr", "day.riskBand", "eve.dailyLoad", "cardRevision", "markedAt"])
    .select(["eve.acwr as eveAcwr", "eve.riskBand as eveRiskBand", "fitnessSetAt"])
    .select(
      ratedLoads(db)
        .select("loads.load")
        .where("loads.teamId", "=", teamId)
        .where("loads.athleteId", "=", sql.ref<string>("memberships.userId"))
        .where("loads.date", "=", date)
        .limit(sql.lit(1))
        .as("someLoadToday"),
    )
    .select((eb) =>
      eb
        .selectFrom("groupMembers")
        .select(sql<string | null>`string_agg("groupId", ',')`.as("ids"))
        .where("groupMembers.teamId", "=", teamId)
        .whereRef("groupMembers.userId", "=", "memberships.userId")
        .as("groupIds"),
    )
    .select([
      nameInTeam(teamId, "memberships.userId").$notNull().as("displayName"),
      nameInTeam(teamId, "memberships.markedBy").as("markerName"),
      nameInTeam(teamId, "entry.repliedBy").as("replierName"),
      nameInTeam(teamId, "entry.talkedBy").as("talkerName"),
    ])
    .select(SHOWN_COLUMNS.map((column) => `entry.${column}` as const))
    .select(["entry.firstSavedAt", "entry.sameAnswers", ...recentTotals(teamId, days)]);
});

/** An athlete's last entry is their last word, unless it was imported. Only then is more read. */
export const readCardRows = async (db: Db, day: RosterDay) => {
  const roster = await readRoster(db, day);
  const isAnyImported = roster.some(({ importId }) => importId !== null);
  const answered = isAnyImported ? await readLastAnswered(db, day.scope, day.date) : undefined;
  return roster.map((row) => ({ row, said: answered?.get(row.userId) ?? row }));
};
