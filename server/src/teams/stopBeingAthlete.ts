import type { AthleteKey, Db } from "../db/tables";
import { leaveComingSessions } from "./comingSessions";
import { leaveGroups } from "./groupWrites";
import { endStatuses } from "./statuses";

/** For someone who has left or become staff at `at`. Their records stay, and nothing waits for them. */
export const stopBeingAthlete = async (
  trx: Db,
  athlete: AthleteKey,
  teamZone: string,
  at: number,
): Promise<void> => {
  await leaveComingSessions(trx, athlete, teamZone, at);
  await endStatuses(trx, athlete, teamZone, at);
  await leaveGroups(trx, athlete);
};
