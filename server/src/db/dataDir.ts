import * as fs from "node:fs";
import { basename, join } from "node:path";
import Sqlite from "better-sqlite3";

export const sqliteFile = (dataDir: string): string => join(dataDir, "athlete-monitor.sqlite");

/** A restore counts as done once its checked copy has this name, and the next holder finishes it. */
export const restoredFile = (dataDir: string): string => join(dataDir, "restored.sqlite");

export const movedMarker = (dataDir: string): string => join(dataDir, "moved-to-postgres");

export const RESTORE_SCRATCH = "restoring-";
export const SET_ASIDE = "replaced-";

/** An instant as part of a file's name, on any system. */
export const stampOf = (instant: number): string =>
  new Date(instant).toISOString().replaceAll(":", "");

/** Makes a file, empty if it is new, that only this user can read. SQLite's journals follow it. */
export const privateFile = (file: string): string => {
  // Never opens one that exists: closing it would drop this process's SQLite locks on it.
  if (fs.existsSync(file)) fs.chmodSync(file, 0o600);
  else fs.writeFileSync(file, "", { mode: 0o600 });
  return file;
};

/** Makes a file's content, or a folder's list of names, survive a power cut. */
export const flush = (path: string): void => {
  // Windows can flush neither a folder nor a file that is open only for reading.
  if (process.platform === "win32") return;
  const descriptor = fs.openSync(path, "r");
  fs.fsyncSync(descriptor);
  fs.closeSync(descriptor);
};

type Mode = "shared" | "alone";
type Release = () => void;

/**
 * Returns what lets go, or undefined when someone else is in the way. The lock is SQLite's on an
 * empty file of its own, so it ends with its process and works while the database is damaged.
 */
export const tryLock = (folder: string, name: string, mode: Mode): Release | undefined => {
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(privateFile(join(folder, name)), { timeout: 0 });
  try {
    lock.pragma("journal_mode = memory");
    lock.exec(mode === "alone" ? "begin exclusive" : "begin; select * from sqlite_master");
    return () => lock.close();
  } catch (error) {
    lock.close();
    if (error instanceof Sqlite.SqliteError && error.code === "SQLITE_BUSY") return undefined;
    throw error;
  }
};

/** Moves the database into a folder of its own with its journals, which may hold its last commits. */
export const setAside = (dataDir: string, instant: number): string | undefined => {
  const files = ["-wal", "-shm", "-journal", ""]
    .map((ending) => sqliteFile(dataDir) + ending)
    .filter((file) => fs.existsSync(file));
  if (files.length === 0) return undefined;
  const folder = join(dataDir, SET_ASIDE + stampOf(instant));
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  for (const file of files) fs.renameSync(file, join(folder, basename(file)));
  flush(folder);
  flush(dataDir);
  return folder;
};

/** Can be cut short and run again. Returns where the database that was here is kept. */
export const finishRestore = (dataDir: string): string | undefined => {
  // The file's own time, so that a second try goes on filling the same folder.
  const folder = setAside(dataDir, fs.statSync(restoredFile(dataDir)).mtimeMs);
  fs.rmSync(movedMarker(dataDir), { force: true });
  fs.renameSync(restoredFile(dataDir), sqliteFile(dataDir));
  flush(dataDir);
  return folder;
};

/** The copies that killed restores left. They would outlive a deletion. */
export const abandonedRestores = (dataDir: string): string[] =>
  (fs.existsSync(dataDir) ? fs.readdirSync(dataDir) : [])
    .filter((name) => name.startsWith(RESTORE_SCRATCH))
    .map((name) => join(dataDir, name));

export const refuseIfMoved = (dataDir: string): void => {
  if (!fs.existsSync(movedMarker(dataDir))) return;
  throw new Error(
    `The club in ${dataDir} has moved to PostgreSQL, so set DATABASE_URL. If move-to-postgres ` +
      "was cut short, run it again. To come back to SQLite, restore a backup",
  );
};

/**
 * Holds the data folder, shared by those who use the database or alone to replace it, and returns
 * what lets go. It first puts right what a killed restore left.
 */
export const holdDataDir = (dataDir: string, mode: Mode): Release => {
  const release = tryLock(dataDir, "lock", mode);
  if (!release) {
    throw new Error(
      mode === "alone"
        ? `A server or another command is using ${dataDir}. Stop it first`
        : `${dataDir} is being restored or moved. Wait for that to end`,
    );
  }
  if (mode === "shared" && fs.existsSync(restoredFile(dataDir))) {
    release();
    holdDataDir(dataDir, "alone")();
    return holdDataDir(dataDir, mode);
  }
  try {
    if (fs.existsSync(restoredFile(dataDir))) finishRestore(dataDir);
    for (const copy of abandonedRestores(dataDir))
      fs.rmSync(copy, { recursive: true, force: true });
    if (mode === "shared") refuseIfMoved(dataDir);
  } catch (error) {
    release();
    throw error;
  }
  return release;
};
