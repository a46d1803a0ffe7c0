import { FLAG_KINDS } from "@athlete-monitor/domain/api/flags";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { UNSEEN_FLAG_MS } from "@athlete-monitor/domain/flagDisplay";
import { sql, type ExpressionBuilder } from "kysely";
import type { Db, Tables } from "../db/tables";

const MISSING = sql.lit("missing_checkin" as const);
const OTHER_KINDS = FLAG_KINDS.filter((kind) => kind !== "missing_checkin").map((kind) =>
  sql.lit(kind),
);

/** A team's flags, as `describeFlag` takes them. */
export const flagRecords = (db: Db, teamId: string) =>
  db
    .selectFrom("flags")
    .leftJoin("wellnessEntries as entry", (join) =>
      join
        .onRef("entry.teamId", "=", "flags.teamId")
        .onRef("entry.athleteId", "=", "flags.athleteId")
        .onRef("entry.date", "=", "flags.date"),
    )
    .select(["id", "flags.athleteId", "flags.date", "kind", "value", "flags.total", "usual"])
    .select(["flags.painArea", "acknowledgedAt", "resolvedAt", "entry.total as entryTotal"])
    .select(["entry.painArea as entryPainArea", "entry.syncedLate as entrySyncedLate"])
    .where("flags.teamId", "=", teamId);

/** Resolved before anyone saw it, and so still on the card for a while. */
export const isLingering = (eb: ExpressionBuilder<Tables, "flags">, now: number) =>
  eb.and([
    eb("raisedAt", ">", now - UNSEEN_FLAG_MS),
    eb("resolvedAt", "is not", null),
    eb("acknowledgedAt", "is", null),
    eb("kind", "<>", MISSING),
  ]);

/** The flags on a team's cards now, but for missing check-ins. Each half is one short index range. */
export const flagsOnCards = (db: Db, teamId: string, now: number) =>
  flagRecords(db, teamId)
    .where("resolvedAt", "is", null)
    .where("kind", "in", OTHER_KINDS)
    .unionAll(flagRecords(db, teamId).where((eb) => isLingering(eb, now)))
    .execute();

/** Each active athlete's newest unresolved missing check-in, and the date of their oldest. */
export const silencesOnCards = (db: Db, teamId: string) => {
  const unresolved = (athleteId: "memberships.userId" | "flags.athleteId", order: "asc" | "desc") =>
    db
      .selectFrom("flags as missed")
      .where("missed.teamId", "=", teamId)
      .where("missed.kind", "=", MISSING)
      .where("missed.athleteId", "=", sql.ref<string>(athleteId))
      .where("missed.resolvedAt", "is", null)
      .orderBy("missed.date", order)
      .limit(sql.lit(1));
  const newestOfEach = db
    .selectFrom("memberships")
    .select(unresolved("memberships.userId", "desc").select("missed.id").as("id"))
    .where("memberships.teamId", "=", teamId);
  return flagRecords(db, teamId)
    .clearWhere()
    .select(unresolved("flags.athleteId", "asc").select("missed.date").as("silentSince"))
    .where("flags.id", "in", newestOfEach)
    .execute();
};

/** The flags that were raised for one date. */
export const flagsOfDate = (db: Db, teamId: string, date: CalendarDate) =>
  flagRecords(db, teamId)
    .where(
      "flags.athleteId",
      "in",
      db.selectFrom("memberships").select("userId").where("teamId", "=", teamId),
    )
    .where("flags.date", "=", date)
    .execute();
