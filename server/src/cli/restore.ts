import * as fs from "node:fs";
import { join } from "node:path";
import {
  RESTORE_SCRATCH,
  finishRestore,
  flush,
  holdDataDir,
  privateFile,
  restoredFile,
  sqliteFile,
} from "../db/dataDir";
import { openSqlite } from "../db/sqlite";
import { readLater, type Later } from "../restore/laterDatabase";
import { reapplyRevocations } from "../restore/reapply";
import { blame, messageOf, type Settings } from "../settings/settings";
import { copyToPostgres } from "./copyRows";
import { checkDatabase } from "./databaseFiles";
import { backupsAfter, newestFirstIn } from "./datedCopies";

const MAY_BE_BACK = `is back: deleted data, removed people, and old roles, passwords, codes and sign-ins.
Restore again with --deletions-from and a later backup, or have people make those changes again.`;

const chooseFile = (source: string) => {
  if (!fs.existsSync(source)) throw new Error(`There is no file ${source}`);
  const file = fs.statSync(source).isDirectory() ? newestFirstIn(source)[0]?.path : source;
  if (!file) throw new Error(`${source} holds no backup that was named by backup. Name a file`);
  if (fs.existsSync(`${file}-wal`)) {
    throw new Error(`${file} is a database in use, not a backup. Run backup on its folder first`);
  }
  return file;
};

/** The later databases that can be read, and a warning if the replaced one is not among them. */
const findLater = async (settings: Settings, file: string, userIds: string[], given?: string) => {
  const later: Later[] = [];
  if (given) {
    await checkDatabase(given, given);
    later.push(await blame(given, async () => readLater(given, userIds)));
  }
  const problems: string[] = [];
  const tryToRead = (candidate: string) => {
    try {
      later.push(readLater(candidate, userIds));
      return true;
    } catch (error) {
      // Damage is the usual reason for a restore, so it must not stop one.
      problems.push(`${candidate} cannot be read (${messageOf(error)}).`);
      return false;
    }
  };
  const replaced = sqliteFile(settings.DATA_DIR);
  if (settings.DATABASE_URL || !fs.existsSync(replaced)) problems.push("No database was here.");
  else if (tryToRead(replaced)) return { later };
  if (given) return { later };
  const { dated, misdated } = backupsAfter(file);
  const lastKnown = dated.find(tryToRead) ?? file;
  misdated.forEach(tryToRead);
  return {
    later,
    warning: `${problems.join("\n")}\nWhat was taken away after ${lastKnown} ${MAY_BE_BACK}`,
  };
};

/** Migrates the copy, and takes away in it what was taken away since. */
const bringUpToDate = async (draft: string, settings: Settings, file: string, given?: string) => {
  const { db, transact } = await openSqlite(draft);
  try {
    const userIds = (await db.selectFrom("users").select("id").execute()).map(({ id }) => id);
    const { later, warning } = await findLater(settings, file, userIds, given);
    const counts = await transact((trx) => reapplyRevocations(trx, later));
    return { ...counts, isInformed: later.length > 0, warning };
  } finally {
    await db.destroy();
  }
};

const putInPlace = (draft: string, dataDir: string) => {
  flush(draft);
  fs.renameSync(draft, restoredFile(dataDir));
  flush(dataDir);
  const folder = finishRestore(dataDir);
  if (folder) console.log(`The database that was here is kept in ${folder}.`);
};

/** Works on a copy, so that a backup that is refused changes nothing. `source` is a file or a folder. */
export const restore = async (settings: Settings, source: string, laterBackup?: string) => {
  const { DATABASE_URL, DATA_DIR } = settings;
  const file = chooseFile(source);
  const release = holdDataDir(DATA_DIR, "alone");
  const scratch = fs.mkdtempSync(join(DATA_DIR, RESTORE_SCRATCH));
  const draft = join(scratch, "backup");
  try {
    fs.copyFileSync(file, draft);
    await checkDatabase(privateFile(draft), file);
    const result = await bringUpToDate(draft, settings, file, laterBackup);
    if (DATABASE_URL) await copyToPostgres(draft, DATABASE_URL);
    else putInPlace(draft, DATA_DIR);

    const { requests, standings, passwords, ownerless, warning } = result;
    console.log(`Restored ${file}.`);
    if (result.isInformed) {
      console.log(`Deletion requests made since the backup, and reapplied: ${requests}.`);
      console.log(`Removals and changes of role: ${standings}. Changes of password: ${passwords}.`);
    }
    if (warning) console.warn(warning);
    if (ownerless > 0) {
      console.warn(`Teams left with no owner, as theirs has closed their account: ${ownerless}.`);
    }
  } finally {
    fs.rmSync(scratch, { recursive: true });
    release();
  }
};
