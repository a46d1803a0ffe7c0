import { dirname, resolve } from "node:path";
import Sqlite from "better-sqlite3";
import { Kysely, SqliteAdapter, SqliteDialect, type SqliteStatement } from "kysely";
import { LRUCache } from "lru-cache";
import type { Database } from "./database";
import { holdDataDir, privateFile, sqliteFile } from "./dataDir";
import { groupCommit } from "./groupCommit";
import { migrate } from "./migrate";
import type { Tables } from "./tables";

const CACHED_STATEMENTS = 300;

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

/** The driver names every cell afresh, so it is quicker to take rows as arrays and name them here. */
const withQuickRows = (statement: Sqlite.Statement<unknown[]>): SqliteStatement => {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries<unknown>(names.map((name) => [name, null]));
  const toRow = (cells: unknown) => {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = (cells as unknown[])[index]));
    return row;
  };
  return {
    reader: true,
    all: (values) => statement.raw(true).all(values).map(toRow),
    run: (values) => statement.run(values),
    iterate: (values) => statement.raw(false).iterate(values),
  };
};

/** Opens and migrates a file that exists. An empty one becomes a new database. */
export const openSqlite = async (file: string, onClose?: () => void): Promise<Database> => {
  const sqlite = new Sqlite(file, { fileMustExist: true });
  sqlite.pragma("synchronous = FULL");
  sqlite.pragma("secure_delete = ON");
  sqlite.pragma("foreign_keys = ON");
  // A VACUUM's copy holds health data, and the system's temporary folder is shared and often small.
  sqlite.pragma(`temp_store_directory = '${dirname(resolve(file)).replaceAll("'", "''")}'`);

  const statements = new LRUCache<string, SqliteStatement>({
    max: CACHED_STATEMENTS,
    memoMethod: (text) => withQuickRows(sqlite.prepare(text)),
  });
  const prepare = (text: string) => statements.memo(text);
  const close = () => {
    sqlite.close();
    onClose?.();
  };
  const dialect = new AtomicMigrationDialect({ database: { prepare, close } });
  const db = new Kysely<Tables>({ dialect });
  const transact = groupCommit(db, {
    run: (text) => prepare(text).run([]),
    isInTransaction: () => sqlite.inTransaction,
  });
  await migrate(db);
  // A statement keeps the column names that it had when it was prepared.
  statements.clear();
  // Only now, because it writes to the file, and a database that is refused stays untouched.
  sqlite.pragma("journal_mode = WAL");
  return { db, untimedDb: db, transact, close: () => db.destroy() };
};

export const openDataDir = (dataDir: string): Promise<Database> => {
  const release = holdDataDir(dataDir, "shared");
  return openSqlite(privateFile(sqliteFile(dataDir)), release);
};
