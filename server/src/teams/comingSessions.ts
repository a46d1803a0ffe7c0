import { dateIn, timeIn } from "@athlete-monitor/domain/teamDay";
import { inBatches } from "../db/batches";
import type { AthleteKey, Db } from "../db/tables";

/** Takes an athlete out of the sessions that have not begun. One with no start time begins with its day. */
export const leaveComingSessions = async (
  trx: Db,
  { teamId, athleteId }: AthleteKey,
  teamZone: string,
  now: number,
) => {
  const pending = await trx
    .selectFrom("sessionLoads as loads")
    .innerJoin("sessions", "sessions.id", "loads.sessionId")
    .select(["loads.id", "loads.date", "startTime"])
    .where("loads.teamId", "=", teamId)
    .where((eb) => eb.and({ athleteId, status: "pending" }))
    .where("loads.date", ">=", dateIn(teamZone, now))
    .execute();
  const coming = pending.filter(
    ({ date, startTime }) => timeIn(teamZone, date, startTime ?? "00:00") > now,
  );
  for (const ids of inBatches(coming.map(({ id }) => id))) {
    await trx.deleteFrom("sessionLoads").where("id", "in", ids).execute();
  }
};
