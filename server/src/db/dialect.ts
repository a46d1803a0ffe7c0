import { SqliteAdapter, type SelectQueryBuilder } from "kysely";
import type { Db, Tables } from "./tables";

export const isSqlite = (db: Db): boolean => db.getExecutor().adapter instanceof SqliteAdapter;

/** Runs reads that all find the database as it was at one moment. */
export const inSnapshot = <T>(db: Db, read: (snapshot: Db) => Promise<T>): Promise<T> => {
  if (db.isTransaction) return read(db);
  // SQLite has one connection, so no write can come between the reads of whoever holds it.
  if (isSqlite(db)) return db.connection().execute(read);
  return db.transaction().setIsolationLevel("repeatable read").execute(read);
};

type Clause = <From extends keyof Tables, Row>(
  rows: SelectQueryBuilder<Tables, From, Row>,
) => typeof rows;

// For a query's `$call`. SQLite runs one write at a time, and has no such clauses.

/** Locks the rows until the transaction ends, waiting for any that another holds. */
export const locking =
  (trx: Db): Clause =>
  (rows) =>
    isSqlite(trx) ? rows : rows.forNoKeyUpdate();

/** Locks the rows, and leaves out those that another transaction holds. */
export const lockingIfFree =
  (trx: Db): Clause =>
  (rows) =>
    isSqlite(trx) ? rows : rows.forUpdate().skipLocked();
