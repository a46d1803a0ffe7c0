import { copyFileSync, existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from "node:fs";
import { basename, join } from "node:path";
import { holdDataDir, privateFile, sqliteFile } from "../db/dataDir";
import { openSqlite } from "../db/sqlite";
import type { Settings } from "../settings/settings";
import { copyToPostgres } from "./copyRows";
import { checkDatabase, flush } from "./databaseFiles";

/** Moves the database out of the way with its journals, which may hold its last commits. */
const setAside = (dataDir: string) => {
  const files = ["-wal", "-shm", "-journal", ""]
    .map((ending) => sqliteFile(dataDir) + ending)
    .filter((file) => existsSync(file));
  if (files.length === 0) return;
  const folder = join(dataDir, `replaced-${new Date().toISOString().replaceAll(":", "")}`);
  mkdirSync(folder, { mode: 0o700 });
  for (const file of files) renameSync(file, join(folder, basename(file)));
  console.log(`The database that was here is kept in ${folder}. Delete it within 30 days.`);
};

/** Checks and migrates a copy, so that a backup that is refused changes nothing. */
export const restore = async ({ DATABASE_URL, DATA_DIR }: Settings, file: string) => {
  if (!existsSync(file)) throw new Error(`There is no file ${file}`);
  if (existsSync(`${file}-wal`)) {
    throw new Error(`${file} is a database in use, not a backup. Run backup on its folder first`);
  }
  const release = holdDataDir(DATA_DIR, "alone");
  const scratch = mkdtempSync(join(DATA_DIR, "restoring-"));
  const draft = join(scratch, "backup");
  try {
    copyFileSync(file, draft);
    await checkDatabase(privateFile(draft), file);
    if (DATABASE_URL) await copyToPostgres(draft, DATABASE_URL);
    else {
      await (await openSqlite(draft)).db.destroy();
      flush(draft);
      setAside(DATA_DIR);
      renameSync(draft, sqliteFile(DATA_DIR));
      flush(DATA_DIR);
    }
  } finally {
    rmSync(scratch, { recursive: true });
    release();
  }
  console.log(`Restored ${file}.`);
};
