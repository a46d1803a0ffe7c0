import { existsSync, mkdtempSync, readdirSync, renameSync, rmSync, statSync } from "node:fs";
import { dirname, join, sep } from "node:path";
import { flush, privateFile, sqliteFile, tryLock } from "../db/dataDir";
import { requireMigrated } from "../db/migrate";
import type { Db } from "../db/tables";
import type { Settings } from "../settings/settings";
import {
  SIZES_LEFT_FREE,
  lastGoodBackupIn,
  makeRoom,
  requireRoom,
  sizeOfDatabase,
} from "./backupRoom";
import { copyFromPostgres } from "./copyRows";
import { checkDatabase, usingSqlite } from "./databaseFiles";
import { backupName, expiredCopies } from "./datedCopies";
import { hasTable, usingClub } from "./usingClub";

const holdScratch = (scratch: string) => tryLock(scratch, "backup.lock", "alone");

/** Removes the copies that killed backups left, which would outlive a deletion. */
const clearAbandoned = (folder: string) => {
  for (const entry of readdirSync(folder, { withFileTypes: true })) {
    if (!entry.isDirectory() || !/\.partial-[A-Za-z\d]{6}$/.test(entry.name)) continue;
    const scratch = join(folder, entry.name);
    // A shared folder such as /tmp may hold other people's.
    const isOurs =
      statSync(scratch).uid === (process.getuid?.() ?? 0) &&
      readdirSync(scratch).every((name) => /^backup(\.lock|-wal|-shm|-journal)?$/.test(name));
    const release = isOurs && holdScratch(scratch);
    if (!release) continue;
    release();
    rmSync(scratch, { recursive: true, force: true });
  }
};

/** The file gets its name only when it is whole, checked and on the disk. */
const writeBackup = async ({ DATABASE_URL, DATA_DIR }: Settings, file: string) => {
  const scratch = mkdtempSync(`${file}.partial-`);
  const release = holdScratch(scratch);
  try {
    const draft = privateFile(join(scratch, "backup"));
    if (DATABASE_URL) await copyFromPostgres(DATABASE_URL, draft);
    else {
      // One read transaction, which does not block writers, and copies no freed pages.
      await usingSqlite(sqliteFile(DATA_DIR), (sqlite) =>
        sqlite.prepare("vacuum into ?").run(draft),
      );
    }
    await checkDatabase(draft, "The database");
    flush(draft);
    renameSync(draft, file);
    flush(dirname(file));
  } finally {
    release?.();
    rmSync(scratch, { recursive: true, force: true });
  }
};

// An earlier release may still be serving the database, so it is not migrated and may lack this table.
const recordsBackups = (db: Db) => hasTable(db, "lastBackup");

/** Holds one time, or none if no backup is on record. */
const lastBackupTimes = async (db: Db) => {
  if (!(await recordsBackups(db))) return [];
  const rows = await db.selectFrom("lastBackup").select("madeAt").execute();
  return rows.map(({ madeAt }) => Number(madeAt));
};

/** Tells the servers of a backup, so that they do not warn that one is overdue. */
const recordBackup = async (db: Db, madeAt: number) => {
  if (!(await recordsBackups(db))) return;
  await db
    .insertInto("lastBackup")
    .values({ id: 1, madeAt })
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ madeAt }))
    .execute();
};

/** A backup is one SQLite file, whichever database it came from. `target` is a new file or a folder. */
export const backup = async (settings: Settings, target: string): Promise<void> => {
  const madeAt = Date.now();
  const isFolder = target.endsWith(sep) || (existsSync(target) && statSync(target).isDirectory());
  const file = isFolder ? join(target, backupName(madeAt)) : target;
  const folder = dirname(file);
  if (existsSync(file)) throw new Error(`${file} exists already. Name a new file, or a folder`);
  if (!existsSync(folder)) throw new Error(`There is no folder ${folder}`);
  clearAbandoned(folder);
  await usingClub(settings, async (db) => {
    // A backup of PostgreSQL is copied into this release's tables, so the two must match.
    if (settings.DATABASE_URL) await requireMigrated(db);
    const size = await sizeOfDatabase(db);
    const backupTimes = [madeAt, ...(await lastBackupTimes(db))];
    const tidy = (sizesFree: number, lastGood: string | undefined) => {
      const expired = expiredCopies(folder, settings.DATA_DIR, backupTimes);
      makeRoom(folder, { bytes: sizesFree * size, expired, lastGood });
    };

    // A backup to a named file deletes nothing.
    const lastGood = isFolder ? await lastGoodBackupIn(folder) : undefined;
    if (isFolder) tidy(SIZES_LEFT_FREE + 1, lastGood);
    requireRoom(folder, size, lastGood);
    await writeBackup(settings, file);
    const advice = isFolder ? "" : " It holds health data: delete it within 30 days.";
    console.log(`Backed up to ${file}.${advice}`);
    if (isFolder) tidy(SIZES_LEFT_FREE, file);
    await recordBackup(db, madeAt);
  });
};
