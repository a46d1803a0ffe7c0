import { existsSync, readdirSync } from "node:fs";
import { dirname, join, resolve } from "node:path";
import { DAY_MS } from "@athlete-monitor/domain/calendar";
import { SET_ASIDE, stampOf } from "../db/dataDir";

/** With a backup every night a copy goes on its 28th or 29th day, inside the 30 that people are promised. */
const KEPT_MS = 27 * DAY_MS;
const BACKUP = "athlete-monitor-";
const STAMP = String.raw`(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d\.\d{3}Z)`;

export const backupName = (instant: number): string => `${BACKUP}${stampOf(instant)}.sqlite`;

/** Only names that this program gave, oldest first. */
const datedIn = (folder: string, pattern: string) =>
  (existsSync(folder) ? readdirSync(folder).sort() : []).flatMap((name) => {
    const parts = new RegExp(`^${pattern}$`).exec(name)?.slice(1);
    return parts ? [{ path: join(folder, name), madeAt: Date.parse(parts.join(":")) }] : [];
  });

export const backupsIn = (folder: string) => datedIn(folder, `${BACKUP}${STAMP}\\.sqlite`);

/** Such a backup was made under a wrong clock, so its name does not tell its place among the others. */
const isDatedAhead = ({ madeAt }: { madeAt: number }) => madeAt > Date.now();

/** Those that are dated ahead come last. */
export const newestFirstIn = (folder: string) => {
  const backups = backupsIn(folder).reverse();
  return [...backups.filter((backup) => !isDatedAhead(backup)), ...backups.filter(isDatedAhead)];
};

/** The backups that the same folder may have got after this one. `dated` has the newest first. */
export const backupsAfter = (file: string) => {
  const backups = backupsIn(dirname(resolve(file))).reverse();
  const own = backups.find(({ path }) => path === resolve(file));
  const others = own
    ? backups.filter((other) => other !== own && (isDatedAhead(own) || other.madeAt > own.madeAt))
    : [];
  return {
    dated: others.filter((other) => !isDatedAhead(other)).map(({ path }) => path),
    misdated: others.filter(isDatedAhead).map(({ path }) => path),
  };
};

/**
 * The backups, and the databases set aside, that are far from each of `backupTimes`. Given the last
 * two, one run under a wrong clock costs no backup, and its own backup does not stay for ever.
 */
export const expiredCopies = (folder: string, dataDir: string, backupTimes: number[]) =>
  [...backupsIn(folder), ...datedIn(dataDir, SET_ASIDE + STAMP)].filter(({ madeAt }) =>
    backupTimes.every((time) => Math.abs(time - madeAt) > KEPT_MS),
  );
