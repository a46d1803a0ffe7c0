import { chmodSync, existsSync, mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";

export const sqliteFile = (dataDir: string): string => join(dataDir, "athlete-monitor.sqlite");

/** Makes a file, empty if it is new, that only this user can read. SQLite's journals follow it. */
export const privateFile = (file: string): string => {
  // Never opens one that exists: closing it would drop this process's SQLite locks on it.
  if (existsSync(file)) chmodSync(file, 0o600);
  else writeFileSync(file, "", { mode: 0o600 });
  return file;
};

/**
 * Holds the data folder, shared by those who use the database or alone to replace it, and returns
 * what lets go. The lock is SQLite's on an empty file of its own, so it ends with its process and
 * works while the database is damaged.
 */
export const holdDataDir = (dataDir: string, mode: "shared" | "alone"): (() => void) => {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(privateFile(join(dataDir, "lock")), { timeout: 0 });
  try {
    lock.exec(mode === "alone" ? "begin exclusive" : "begin; select * from sqlite_master");
  } catch (error) {
    lock.close();
    if (!(error instanceof Sqlite.SqliteError && error.code === "SQLITE_BUSY")) throw error;
    throw new Error(
      mode === "alone"
        ? `A server or another command is using ${dataDir}. Stop it first`
        : `${dataDir} is being restored or moved. Wait for that to end`,
      { cause: error },
    );
  }
  return () => lock.close();
};
