import { sql } from "kysely";
import type { Db } from "../db/tables";

/** Everything that counts as load: rated team sessions, and athletes' own. Both databases filter each part by its index. */
export const ratedLoads = (db: Db) =>
  db.selectFrom(
    db
      .selectFrom("sessionLoads")
      .select(["teamId", "athleteId", "date", "load"])
      .where("status", "=", sql.lit("rated"))
      .unionAll(db.selectFrom("ownSessions").select(["teamId", "athleteId", "date", "load"]))
      .as("loads"),
  );
