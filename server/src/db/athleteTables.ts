import type { AthleteKey, Tables } from "./tables";

type AthleteTable = {
  [Name in keyof Tables]: Tables[Name] extends AthleteKey ? Name : never;
}[keyof Tables];

// A table of one athlete's records that is not named here is a compile error.
const ERASED: Record<AthleteTable, true> = {
  wellnessEntries: true,
  receivedWrites: true,
  sessionLoads: true,
  ownSessions: true,
  removedSessions: true,
  dailyMetrics: true,
  flags: true,
  notes: true,
  statuses: true,
  notices: true,
};

export const ATHLETE_TABLES = Object.keys(ERASED) as AthleteTable[];
