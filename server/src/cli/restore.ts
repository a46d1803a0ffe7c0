import { copyFileSync, existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from "node:fs";
import { basename, join } from "node:path";
import { holdDataDir, privateFile, sqliteFile } from "../db/dataDir";
import { messageOf, type Settings } from "../settings/settings";
import { carryDeletions, readDeletions, type Deletions } from "./carryDeletions";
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

const NO_DELETIONS: Deletions = { requests: [], owners: new Map() };

const RESTORES_DELETED = `Whatever was deleted since the backup is back, and devices may send more of it.
Restore again with --deletions-from and a later backup, or have those people ask again.`;

/** The deletion requests of the database that is being replaced, or why they are not known. */
const findDeletions = async ({ DATABASE_URL, DATA_DIR }: Settings, laterBackup?: string) => {
  if (laterBackup) {
    await checkDatabase(laterBackup, laterBackup);
    return { deletions: readDeletions(laterBackup) };
  }
  const replaced = sqliteFile(DATA_DIR);
  if (DATABASE_URL || !existsSync(replaced)) return { problem: "no database was here" };
  try {
    return { deletions: readDeletions(replaced) };
  } catch (error) {
    // Damage is the usual reason for a restore, so it must not stop one.
    return { problem: `the database that was here cannot be read (${messageOf(error)})` };
  }
};

/** Checks and migrates a copy, so that a backup that is refused changes nothing. */
export const restore = async (settings: Settings, file: string, laterBackup?: string) => {
  const { DATABASE_URL, DATA_DIR } = settings;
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
    const { deletions = NO_DELETIONS, problem } = await findDeletions(settings, laterBackup);
    const { repeated, nameless, ownerless } = await carryDeletions(draft, deletions);
    if (DATABASE_URL) await copyToPostgres(draft, DATABASE_URL);
    else {
      flush(draft);
      setAside(DATA_DIR);
      renameSync(draft, sqliteFile(DATA_DIR));
      flush(DATA_DIR);
    }
    console.log(`Restored ${file}.`);
    if (problem) console.warn(`No deletion request was repeated: ${problem}.\n${RESTORES_DELETED}`);
    else console.log(`Deletion requests made since the backup, and repeated: ${repeated}.`);
    if (nameless > 0) {
      console.warn(`Accounts that release 0.1.0 closed, which may be back: ${nameless}.`);
    }
    if (ownerless > 0) {
      console.warn(`Teams left with no owner, as theirs has closed their account: ${ownerless}.`);
    }
  } finally {
    rmSync(scratch, { recursive: true });
    release();
  }
};
