import { openDatabase, type Database } from "../db/database";
import { LiveEvents } from "./liveEvents";
import type { Settings } from "../settings/settings";

/** What every route and job works with. */
export interface Context extends Database {
  settings: Settings;
  /** The only clock, in epoch milliseconds. */
  now: () => number;
  /** The latest time that `now` has given since this was last called. */
  takeLatestReading: () => number;
  live: LiveEvents;
}

/** What routes work with. Their `transact` comes with each request, and checks its caller again. */
export interface RouteContext extends Omit<Context, "transact" | "takeLatestReading"> {
  /** For writes that must not depend on the caller: a count of guesses, or work in the background. */
  asServer: Context;
}

/** Opens and migrates the database. The caller closes it with `context.db.destroy()`. */
export const openContext = async (
  settings: Settings,
  clock: () => number = () => Date.now(),
): Promise<Context> => {
  const database = await openDatabase(settings);
  let latest = 0;
  const now = () => {
    const reading = clock();
    latest = Math.max(latest, reading);
    return reading;
  };
  const takeLatestReading = () => {
    const taken = latest;
    latest = 0;
    return taken;
  };
  return { ...database, settings, now, takeLatestReading, live: new LiveEvents(database.peers) };
};
