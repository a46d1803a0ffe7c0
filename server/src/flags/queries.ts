import { UNSEEN_FLAG_MS } from "@athlete-monitor/domain/flagDisplay";
import { sql, type ExpressionBuilder } from "kysely";
import type { Db, Tables } from "../db/tables";

/** Every team's flags, as `describeFlag` takes them. */
export const unscopedFlagRecords = (db: Db) =>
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
    .select(["entry.painArea as entryPainArea", "entry.syncedLate as entrySyncedLate"]);

export const flagRecords = (db: Db, teamId: string) =>
  unscopedFlagRecords(db).where("flags.teamId", "=", teamId);

/** A flag raised after this instant can still be on a card once it is resolved. */
export const lingeringSince = (now: number): number => now - UNSEEN_FLAG_MS;

/** Resolved before anyone saw it, and so still on the card for a while. */
export const isLingering = (eb: ExpressionBuilder<Tables, "flags">, since: number) =>
  eb.and([
    eb("raisedAt", ">", since),
    eb("resolvedAt", "is not", null),
    eb("acknowledgedAt", "is", null),
    eb("kind", "<>", sql.lit("missing_checkin")),
  ]);

/** Everyone who is or was in a team. Naming them lets an index skip their older records. */
export const everyoneIn = (db: Db, teamId: string) =>
  db.selectFrom("memberships").select("userId").where("teamId", "=", teamId);
