import { existsSync } from "node:fs";
import Sqlite from "better-sqlite3";
import { refuseIfMoved, restoredFile, sqliteFile } from "../db/dataDir";
import { messageOf } from "../settings/settings";

/** A command run in the wrong folder must not make an empty database there. */
export const requireSqliteFile = (dataDir: string): void => {
  if (existsSync(sqliteFile(dataDir)) || existsSync(restoredFile(dataDir))) return;
  refuseIfMoved(dataDir);
  throw new Error(`DATA_DIR: there is no database in ${dataDir}`);
};

export const usingSqlite = async <T>(
  file: string,
  work: (sqlite: Sqlite.Database) => T | Promise<T>,
): Promise<T> => {
  const sqlite = new Sqlite(file, { fileMustExist: true });
  try {
    return await work(sqlite);
  } finally {
    sqlite.close();
  }
};

/** Throws unless `file` is a whole database of this product. `name` is what the operator calls it. */
export const checkDatabase = (file: string, name: string): Promise<void> =>
  usingSqlite(file, (sqlite) => {
    const verdict = sqlite.pragma("integrity_check(1)", { simple: true });
    if (verdict !== "ok") throw new Error(String(verdict));
    sqlite.prepare("select 1 from kysely_migration, wellnessEntries");
  }).catch((error: unknown) => {
    const problem = `${name} is damaged, or is not Athlete Monitor's (${messageOf(error)})`;
    throw new Error(problem, { cause: error });
  });
