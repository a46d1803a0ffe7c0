import { sql } from "kysely";
import { isSqlite } from "../db/dialect";
import type { Db } from "../db/tables";
import { scrubPostgres } from "./scrubPostgres";

/** False when a reader, such as a backup, still needs the log. */
const checkpoint = async (db: Db, mode: "passive" | "truncate") => {
  const { rows } = await sql<{ busy: number; log: number; checkpointed: number }>`
    pragma wal_checkpoint(${sql.raw(mode)})`.execute(db);
  return rows.every(({ busy, log, checkpointed }) => busy === 0 && log === checkpointed);
};

// secure_delete blanks a deleted row, but not the copies that rebalancing left in other pages'
// free space. Only a rewrite of the file removes those. The first checkpoint never waits.
const scrubSqlite = async (db: Db) => {
  if (!(await checkpoint(db, "passive"))) return false;
  await sql`vacuum`.execute(db);
  return checkpoint(db, "truncate");
};

/** Clears deleted rows out of the database's files. False when it must be tried again later. */
export const scrubDeletedRows = (db: Db): Promise<boolean> =>
  isSqlite(db) ? scrubSqlite(db) : scrubPostgres(db);
