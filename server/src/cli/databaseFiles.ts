import { closeSync, existsSync, fsyncSync, openSync } from "node:fs";
import Sqlite from "better-sqlite3";
import { sqliteFile } from "../db/dataDir";
import { messageOf } from "../settings/settings";

/** The club's SQLite file. A command run in the wrong folder must not make an empty one. */
export const existingSqliteFile = (dataDir: string): string => {
  const file = sqliteFile(dataDir);
  if (!existsSync(file)) throw new Error(`DATA_DIR: there is no database in ${dataDir}`);
  return file;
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

/** Makes a file's content, or a folder's list of names, survive a power cut. */
export const flush = (path: string): void => {
  // Windows can flush neither a folder nor a file that is open only for reading.
  if (process.platform === "win32") return;
  const descriptor = openSync(path, "r");
  fsyncSync(descriptor);
  closeSync(descriptor);
};
