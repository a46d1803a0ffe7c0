import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { UNSEEN_FLAG_MS, isOnCard, type FlagRecord } from "@athlete-monitor/domain/flags/cards";
import { FLAG_KINDS, isAbsence } from "@athlete-monitor/domain/flags/kinds";
import { sql, type InferResult } from "kysely";
import { prepared } from "../db/prepared";
import type { AthleteKey, Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import { everyoneIn } from "../teams/memberships";
import { STATE_COLUMNS, stateOf } from "./rows";

const records = (db: Db, teamId: string) =>
  db
    .selectFrom("flags")
    .leftJoin("wellnessEntries as entry", (join) =>
      join
        .onRef("entry.teamId", "=", "flags.teamId")
        .onRef("entry.athleteId", "=", "flags.athleteId")
        .onRef("entry.date", "=", "flags.date"),
    )
    .select(["id", "flags.athleteId", ...STATE_COLUMNS, "total", "syncedLate"])
    .where("flags.teamId", "=", teamId);

type Row = InferResult<ReturnType<typeof records>>[number];

const recordOf = (row: Row): FlagRecord & { athleteId: string } =>
  Object.assign(stateOf(row), {
    id: row.id,
    athleteId: row.athleteId,
    entry: row.total === null ? null : { total: row.total, syncedLate: row.syncedLate === 1 },
  });

const ABSENCES = FLAG_KINDS.filter(isAbsence).map((kind) => sql.lit(kind));
const OTHER_KINDS = FLAG_KINDS.filter((kind) => !isAbsence(kind)).map((kind) => sql.lit(kind));

const selectRecent = prepared((db, { teamId, since }: { teamId: string; since: number }) =>
  records(db, teamId)
    .where("kind", "in", OTHER_KINDS)
    .where("resolvedAt", "is", null)
    .unionAll(
      records(db, teamId)
        .where("flags.athleteId", "in", everyoneIn(db, teamId))
        .where("resolvedAt", ">", since)
        .where("acknowledgedAt", "is", null)
        .where("kind", "in", OTHER_KINDS),
    ),
);

/** A silence can last for years, so the database counts its days and gives only the newest. */
const selectSilences = prepared((db, teamId: string) => {
  const silences = db
    .selectFrom("flags")
    .select((eb) => [
      "kind as silenceKind",
      "athleteId as silent",
      eb.fn.max("date").as("newest"),
      eb.fn.countAll<number>().as("days"),
    ])
    .where("teamId", "=", teamId)
    .where("kind", "in", ABSENCES)
    .where("resolvedAt", "is", null)
    .groupBy(["kind", "athleteId"]);
  return records(db, teamId)
    .innerJoin(silences.as("silences"), (join) =>
      join
        .onRef("silent", "=", "flags.athleteId")
        .onRef("newest", "=", "flags.date")
        .onRef("silenceKind", "=", "kind"),
    )
    .select("days");
});

/** The flags on a team's cards at this moment. */
export const flagsOnCards = async (db: Db, teamId: string, now: number) => {
  const [recent, silences] = await Promise.all([
    selectRecent(db, { teamId, since: now - UNSEEN_FLAG_MS }),
    selectSilences(db, teamId),
  ]);
  return [
    ...recent.map(recordOf).filter((flag) => isOnCard(flag, now)),
    ...silences.map((row) => ({ ...recordOf(row), days: row.days })),
  ];
};

export const flagsOfDate = async (db: Db, teamId: string, date: CalendarDate) => {
  const rows = await records(db, teamId)
    .where("flags.athleteId", "in", everyoneIn(db, teamId))
    .where("flags.date", "=", date)
    .execute();
  return rows.map(recordOf);
};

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
