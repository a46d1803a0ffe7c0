import { FLAG_KINDS } from "@athlete-monitor/domain/api/flags";
import { daysBetween, type CalendarDate } from "@athlete-monitor/domain/calendar";
import type { ChipRecord } from "@athlete-monitor/domain/flagDisplay";
import { sql } from "kysely";
import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import {
  everyoneIn,
  flagRecords,
  isLingering,
  lingeringSince,
  unscopedFlagRecords,
} from "./queries";

// The current chips find the team's few flags in a subquery. Naming the team again outside it would
// lead SQLite to scan all the flags that the team ever had.

type AthleteChip = ChipRecord & { athleteId: string };

const COUNTED_KINDS = FLAG_KINDS.filter((kind) => kind !== "missing_checkin").map((kind) =>
  sql.lit(kind),
);

/** Pain can be reported for months, so the database counts the days and returns only the newest. */
const countedChips = prepared((db, { teamId, since }: { teamId: string; since: number }) => {
  const flags = db
    .selectFrom("flags")
    .select(["teamId", "athleteId", "kind", "date", "acknowledgedAt"])
    .where("teamId", "=", teamId);
  const onCards = flags
    .where("resolvedAt", "is", null)
    .where("kind", "in", COUNTED_KINDS)
    .unionAll(flags.where((eb) => isLingering(eb, since)));
  const runs = db
    .selectFrom(onCards.as("onCards"))
    .select((eb) => [
      "teamId as runTeam",
      "athleteId as runOf",
      "kind as runKind",
      eb.fn.max("date").as("newest"),
      eb.fn.countAll<number>().as("days"),
      sql<number>`count(*) - count("acknowledgedAt")`.as("unseenDays"),
    ])
    .groupBy(["teamId", "athleteId", "kind"]);
  return unscopedFlagRecords(db)
    .innerJoin(runs.as("runs"), (join) =>
      join
        .onRef("runTeam", "=", "flags.teamId")
        .onRef("runOf", "=", "flags.athleteId")
        .onRef("newest", "=", "flags.date")
        .onRef("runKind", "=", "kind"),
    )
    .select(["days", "unseenDays"]);
});

/** A silence can last for years, so it is measured from its two ends and never counted. */
const selectSilences = prepared((db, teamId: string) => {
  const end = (athleteId: "memberships.userId" | "flags.athleteId", order: "asc" | "desc") =>
    db
      .selectFrom("flags as missed")
      .where("missed.teamId", "=", teamId)
      .where("missed.kind", "=", sql.lit("missing_checkin"))
      .where("missed.athleteId", "=", sql.ref<string>(athleteId))
      .where("missed.resolvedAt", "is", null)
      .orderBy("missed.date", order)
      .limit(sql.lit(1));
  const newestOfEach = db
    .selectFrom("memberships")
    .select(end("memberships.userId", "desc").select("missed.id").as("id"))
    .where("memberships.teamId", "=", teamId);
  return unscopedFlagRecords(db)
    .select(end("flags.athleteId", "asc").select("missed.date").as("since"))
    .where("flags.id", "in", newestOfEach);
});

/** The chips on a team's cards at this moment. */
export const currentChips = async (db: Db, teamId: string, now: number): Promise<AthleteChip[]> => {
  const [counted, silences] = await Promise.all([
    countedChips(db, { teamId, since: lingeringSince(now) }),
    selectSilences(db, teamId),
  ]);
  const silenceChips = silences.map((row) => ({
    ...row,
    days: daysBetween(row.since ?? row.date, row.date) + 1,
    unseenDays: 0,
  }));
  return [...counted, ...silenceChips];
};

/** A chip for each flag of one date. */
export const chipsOfDate = async (
  db: Db,
  teamId: string,
  date: CalendarDate,
): Promise<AthleteChip[]> => {
  const rows = await flagRecords(db, teamId)
    .where("flags.athleteId", "in", everyoneIn(db, teamId))
    .where("flags.date", "=", date)
    .execute();
  return rows.map((row) => ({ ...row, days: 1, unseenDays: 0 }));
};
