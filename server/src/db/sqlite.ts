import { closeSync, mkdirSync, openSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { Kysely, SqliteAdapter, SqliteDialect } from "kysely";
import { LRUCache } from "lru-cache";
import type { Database } from "./database";
import { groupCommit } from "./groupCommit";
import type { Tables } from "./tables";

const CACHED_STATEMENTS = 300;

export const sqliteFile = (dataDir: string): string => join(dataDir, "athlete-monitor.sqlite");

/** SQLite can roll a failed migration back, but Kysely asks it to only when the adapter says so. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class AtomicMigrationDialect extends SqliteDialect {
  override createAdapter() {
    return new AtomicMigrationAdapter();
  }
}

export const openSqlite = (dataDir: string): Database => {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // Made here so that it is private; SQLite gives its journal the same permissions.
  closeSync(openSync(sqliteFile(dataDir), "a", 0o600));
  const sqlite = new Sqlite(sqliteFile(dataDir));
  sqlite.pragma("journal_mode = WAL");
  sqlite.pragma("synchronous = FULL");
  sqlite.pragma("secure_delete = ON");
  sqlite.pragma("foreign_keys = ON");

  const statements = new LRUCache<string, Sqlite.Statement>({
    max: CACHED_STATEMENTS,
    memoMethod: (text) => sqlite.prepare(text),
  });
  const prepare = (text: string) => statements.memo(text);
  const dialect = new AtomicMigrationDialect({
    database: { prepare, close: () => sqlite.close() },
  });
  const db = new Kysely<Tables>({ dialect });
  const transact = groupCommit(db, {
    run: (text) => prepare(text).run(),
    isInTransaction: () => sqlite.inTransaction,
  });
  return { db, transact };
};
