import { rmSync, statfsSync, statSync } from "node:fs";
import { sql } from "kysely";
import { isSqlite } from "../db/dialect";
import type { Db } from "../db/tables";
import { messageOf } from "../settings/settings";
import { checkDatabase } from "./databaseFiles";
import { backupsIn, newestFirstIn } from "./datedCopies";

/**
 * How many times its own size a database needs free, because a deletion rewrites it through its
 * log. Backups leave that much on any disk, since nothing tells surely whether two folders share one.
 */
export const SIZES_LEFT_FREE = 2;

/** In bytes. A backup is no larger, as it leaves out the free pages. */
export const sizeOfDatabase = async (db: Db): Promise<number> => {
  const size = isSqlite(db)
    ? sql`page_count * page_size from pragma_page_count, pragma_page_size`
    : sql`pg_database_size(current_database())`;
  const { rows } = await sql<{ bytes: number | string }>`select (select ${size}) as bytes`.execute(
    db,
  );
  return Number(rows[0]?.bytes);
};

const freeBytesIn = (folder: string) => {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize;
};

export const lastGoodBackupIn = async (folder: string): Promise<string | undefined> => {
  for (const { path } of newestFirstIn(folder)) {
    try {
      await checkDatabase(path, path);
      return path;
    } catch (error) {
      console.warn(messageOf(error));
    }
  }
  return undefined;
};

interface Room {
  /** How much should be free afterwards. */
  bytes: number;
  expired: { path: string }[];
  /** The backup that stays, whatever its age and however full the disk is. */
  lastGood: string | undefined;
}

/** Deletes the copies that have expired, and then the oldest backups until there is enough room. */
export const makeRoom = (folder: string, { bytes, expired, lastGood }: Room): void => {
  const remove = (path: string, reason: string) => {
    if (path === lastGood) return;
    rmSync(path, { recursive: true, force: true });
    console.log(`Deleted ${path}, ${reason}.`);
  };
  for (const { path } of expired) remove(path, "which is four weeks old");
  for (const { path } of backupsIn(folder)) {
    if (freeBytesIn(folder) < bytes) remove(path, "to make room on the disk");
  }
};

const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(1)} MB`;

/**
 * Throws unless a backup fits and leaves the database its room. `replaceable` is an earlier backup
 * that can go once the new one is whole, so its space counts towards that room.
 */
export const requireRoom = (folder: string, databaseBytes: number, replaceable?: string): void => {
  const regained = replaceable ? statSync(replaceable).size : 0;
  const needed = databaseBytes + Math.max(0, SIZES_LEFT_FREE * databaseBytes - regained);
  const free = freeBytesIn(folder);
  if (free >= needed) return;
  throw new Error(
    `No backup was made: ${folder} has ${megabytes(free)} free, and needs ${megabytes(needed)} ` +
      "to take one and leave the database room to work. Free some space, or name another disk",
  );
};
