import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type { FlagRecord } from "@athlete-monitor/domain/flags/chips";
import { FLAG_KINDS, isMissedCheckIn } from "@athlete-monitor/domain/flags/kinds";
import { sql, type InferResult } from "kysely";
import { prepared } from "../db/prepared";
import type { AthleteKey, Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import { athletesIn, type Scope } from "../teams/memberships";
import { nameInTeam } from "../teams/names";
import { parseTracking } from "./rows";

// prettier-ignore
const RECORD_COLUMNS = [
  "id", "flags.athleteId", "flags.date", "kind", "value", "particulars", "tracking",
  "acknowledgedAt", "resolvedAt", "entry.total", "entry.syncedLate",
] as const;

/** An imported day is not joined, or it would pass for a check-in that came after its cut-off. */
const records = (db: Db, teamId: string) =>
  db
    .selectFrom("flags")
    .leftJoin("wellnessEntries as entry", (join) =>
      join
        .onRef("entry.teamId", "=", "flags.teamId")
        .onRef("entry.athleteId", "=", "flags.athleteId")
        .onRef("entry.date", "=", "flags.date")
        .on("entry.importId", "is", null),
    )
    .select(RECORD_COLUMNS)
    .select(nameInTeam(teamId, "entry.talkedBy").as("talkerName"))
    .where("flags.teamId", "=", teamId);

type Row = InferResult<ReturnType<typeof records>>[number];

export interface StoredFlag extends FlagRecord {
  athleteId: string;
  /** Who talked with the athlete about the flag's day. */
  talkerName: string | null;
}

const recordOf = (row: Row): StoredFlag => ({
  id: row.id,
  athleteId: row.athleteId,
  talkerName: row.talkerName,
  date: row.date,
  kind: row.kind,
  value: row.value,
  particulars: JSON.parse(row.particulars) as FlagRecord["particulars"],
  tracking: parseTracking(row.tracking),
  acknowledgedAt: row.acknowledgedAt,
  resolvedAt: row.resolvedAt,
  entry: row.total === null ? null : { total: row.total, syncedLate: row.syncedLate === 1 },
});

const MISSED_KINDS = FLAG_KINDS.filter(isMissedCheckIn).map((kind) => sql.lit(kind));

const selectShown = prepared((db, { scope, now }: { scope: Scope; now: number }) =>
  records(db, scope.teamId)
    .where("flags.athleteId", "in", athletesIn(db, scope))
    .where("shownUntil", ">", now),
);

/** A silence can last for years, so the database counts its days and gives only the newest. */
const selectSilences = prepared((db, scope: Scope) => {
  const silences = db
    .selectFrom("flags")
    .select((eb) => [
      "kind as silenceKind",
      "athleteId as silent",
      eb.fn.min("date").as("oldest"),
      eb.fn.max("date").as("newest"),
      eb.fn.countAll<number>().as("days"),
    ])
    .where((eb) => eb.and(scope))
    .where("kind", "in", MISSED_KINDS)
    .where("resolvedAt", "is", null)
    .groupBy(["kind", "athleteId"]);
  return (
    db
      .selectFrom(silences.as("silences"))
      // SQLite keeps a cross join's order. Left to choose, it reads every flag that the team has had.
      .crossJoin("flags")
      .leftJoin("wellnessEntries as entry", (join) =>
        join
          .on("entry.teamId", "=", scope.teamId)
          .onRef("entry.athleteId", "=", "silent")
          .onRef("entry.date", "=", "newest")
          .on("entry.importId", "is", null),
      )
      // An entry resolves the days before it, so only the oldest can have had a late check-in.
      .leftJoin("wellnessEntries as late", (join) =>
        join
          .on("late.teamId", "=", scope.teamId)
          .onRef("late.athleteId", "=", "silent")
          .onRef("late.date", "=", "oldest")
          .on("late.importId", "is", null),
      )
      .select([...RECORD_COLUMNS, "oldest", "days", "late.date as lateOn"])
      .select(sql.lit(null).as("talkerName"))
      .where("flags.teamId", "=", scope.teamId)
      .whereRef("flags.athleteId", "=", "silent")
      .whereRef("flags.date", "=", "newest")
      .whereRef("kind", "=", "silenceKind")
  );
});

/** What `chipsOf` needs for the cards of this moment. */
export const flagsOnCards = async (db: Db, scope: Scope, now: number) => {
  const recent = await selectShown(db, { scope, now });
  const silences = await selectSilences(db, scope);
  return [
    ...recent.map(recordOf),
    ...silences.map((row) => {
      const run = { part: "", since: row.oldest, days: row.days - (row.lateOn ? 1 : 0) };
      return Object.assign(recordOf(row), { tracking: { runs: [run] } });
    }),
  ];
};

const selectOfDate = prepared((db, { scope, date }: { scope: Scope; date: CalendarDate }) =>
  records(db, scope.teamId)
    .where("flags.athleteId", "in", athletesIn(db, scope))
    .where("flags.date", "=", date),
);

export const flagsOfDate = async (db: Db, scope: Scope, date: CalendarDate) =>
  (await selectOfDate(db, { scope, date })).map(recordOf);

/** Newest first. */
export const flagsBetween = async (
  db: Db,
  { teamId, athleteId }: AthleteKey,
  from: CalendarDate,
  to: CalendarDate,
) => {
  const rows = await records(db, teamId)
    .where("flags.athleteId", "=", athleteId)
    .where((eb) => eb.between("flags.date", from, to))
    .orderBy("flags.date", "desc")
    .orderBy("kind", "desc")
    .execute();
  return rows.map(recordOf);
};

export const findFlag = async (db: Db, teamId: string, id: string) =>
  recordOf(
    await records(db, teamId)
      .where("id", "=", id)
      .executeTakeFirstOrThrow(() => new Refusal("forbidden")),
  );
