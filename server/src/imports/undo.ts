import type { Team } from "@athlete-monitor/domain/api/teams";
import { lockTeam } from "../access/locks";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import { recomputeHistory } from "../load/recomputeHistory";
import { recountHistory } from "../wellness/recountHistory";

/**
 * Removes what is left of an import, and gives the athletes whom that changed. A row that was changed
 * in the app no longer names its import, and so stays.
 */
export const undoImport = async (trx: Db, team: Team, importId: string, clock: () => number) => {
  const { members } = await lockTeam(trx, team.id);
  const { firstDate } = await trx
    .updateTable("imports")
    .set({ isUndone: 1 })
    .where((eb) => eb.and({ id: importId, teamId: team.id }))
    .returning("firstDate")
    .executeTakeFirstOrThrow(() => new Refusal("forbidden"));
  if (firstDate === null) return [];

  const changedIds = [];
  for (const { userId: athleteId } of members) {
    const athlete = { teamId: team.id, athleteId };
    const removeFrom = async (table: "wellnessEntries" | "ownSessions") => {
      const { numDeletedRows } = await trx
        .deleteFrom(table)
        .where((eb) => eb.and({ ...athlete, importId }))
        .executeTakeFirstOrThrow();
      return numDeletedRows > 0;
    };
    const hadCheckIns = await removeFrom("wellnessEntries");
    if (hadCheckIns) await recountHistory(trx, athlete);
    const hadLoads = await removeFrom("ownSessions");
    if (hadLoads) await recomputeHistory(trx, team, athleteId, firstDate, clock());
    if (hadCheckIns || hadLoads) changedIds.push(athleteId);
  }
  return changedIds;
};
