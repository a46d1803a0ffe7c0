import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "kysely";
import type { Db } from "../db/tables";
import { ATHLETE_TABLES } from "../db/athleteTables";

/** `pg_statistic` can hold samples that were taken before the typed columns were left out of it. */
const REWRITTEN = [
  ...ATHLETE_TABLES,
  "insights",
  "users",
  "memberships",
  "teams",
  "devices",
  "pg_statistic",
];
const PATIENCE_MS = 3000;
const POLL_MS = 50;
/** Requests queue behind a rewrite that waits for its table, so it soon gives way. */
const LOCK_WAIT_MS = 2000;
const LOCK_NOT_AVAILABLE = "55P03";

/** A rewrite keeps the deleted rows that an older transaction, such as a backup, can still see. */
const outlastReaders = async (db: Db) => {
  const { rows } = await sql<{ id: string }>`select pg_current_xact_id()::xid as id`.execute(db);
  const older = sql`select from pg_stat_activity
    where coalesce(datname = current_database(), true)
      and age(backend_xmin) >= age(${rows[0]?.id}::xid)`;
  const deadline = performance.now() + PATIENCE_MS;
  while ((await older.execute(db)).rows.length > 0) {
    if (performance.now() > deadline) return false;
    await sleep(POLL_MS);
  }
  return true;
};

const rewriteTables = async (session: Db) => {
  await sql`set lock_timeout = ${sql.lit(LOCK_WAIT_MS)}`.execute(session);
  try {
    for (const table of REWRITTEN) await sql`vacuum full ${sql.table(table)}`.execute(session);
    return true;
  } catch (error) {
    if (error instanceof Error && "code" in error && error.code === LOCK_NOT_AVAILABLE)
      return false;
    throw error;
  } finally {
    await sql`reset lock_timeout`.execute(session);
  }
};

/** A plain VACUUM frees dead rows and leaves their bytes. One server rewrites at a time. */
export const scrubPostgres = (db: Db): Promise<boolean> =>
  db.connection().execute(async (session) => {
    const turn = await sql`select where pg_try_advisory_lock(3, 0)`.execute(session);
    if (turn.rows.length === 0) return false;
    try {
      return (await outlastReaders(session)) && (await rewriteTables(session));
    } finally {
      await sql`select pg_advisory_unlock(3, 0)`.execute(session);
    }
  });
