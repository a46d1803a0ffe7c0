// Metro and Vite both put this table in place of moment-timezone's, which spans seven centuries.
import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import moment from "moment-timezone/moment-timezone-utils.js";

/** No record is older than the first release, whenever the app is built. */
const FIRST_YEAR = 2025;
const YEARS_AHEAD = 10;

/** The import, inside moment-timezone, that the bundlers redirect. */
export const ALL_ZONES = "./data/packed/latest.json";

export const recentZones = (buildYear) => {
  const { tz } = moment;
  // The table's own year, as in "2026a", stands in for a build machine's clock that is behind.
  const lastYear = Math.max(buildYear, parseInt(tz.dataVersion)) + YEARS_AHEAD;
  // Every name as a zone of its own: moment cannot follow a link to what has itself become a link.
  const zones = tz.names().map((name) => tz.zone(name));
  // A year more, for the days ahead that the app works out on its last one.
  const table = tz.filterLinkPack({ zones, links: [] }, FIRST_YEAR, lastYear + 1);
  // src/device/timeZone.ts reads the year back.
  return { ...table, version: `${tz.dataVersion} until ${lastYear}` };
};

/** Writes the table for a build made today, and gives its path. */
export const writeRecentZones = () => {
  const path = join(import.meta.dirname, "../node_modules/.cache/athlete-monitor/recentZones.json");
  mkdirSync(dirname(path), { recursive: true });
  // Moved into place, so that another build never reads half of it.
  const draft = `${path}.${process.pid}`;
  writeFileSync(draft, JSON.stringify(recentZones(new Date().getUTCFullYear())));
  renameSync(draft, path);
  return path;
};
