import type { Database } from "../db/database";
import { openDatabase } from "../db/openDatabase";
import { LiveEvents } from "./liveEvents";
import type { Settings } from "../settings/settings";

/** What every route and job works with. */
export interface Context extends Database {
  settings: Settings;
  /** The only clock, in epoch milliseconds. */
  now: () => number;
  live: LiveEvents;
}

/** What routes work with. Their `transact` comes with each request, and checks its caller again. */
export interface RouteContext extends Pick<Context, "db" | "settings" | "now" | "live"> {
  /** For writes that must not depend on the caller: a count of guesses, or work in the background. */
  asServer: Context;
}

/** Opens and migrates the database. The caller closes it with `context.close()`. */
export const openContext = async (
  settings: Settings,
  now: () => number = () => Date.now(),
): Promise<Context> => {
  const database = await openDatabase(settings);
  return { ...database, settings, now, live: new LiveEvents(database.peers) };
};
