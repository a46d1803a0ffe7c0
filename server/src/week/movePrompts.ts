import type { Team } from "@athlete-monitor/domain/api/teams";
import { ratingPromptWindow } from "@athlete-monitor/domain/sessionTimes";
import type { Db } from "../db/tables";

/** A session's times are on the team's clock, so the prompts that have not gone follow a new zone. */
export const movePromptsToZone = async (trx: Db, { id: teamId, timezone }: Team): Promise<void> => {
  const sessions = await trx
    .selectFrom("ratingPrompts")
    .innerJoin("sessionLoads", "sessionLoads.id", "loadId")
    .innerJoin("sessions", "sessions.id", "sessionId")
    .select(["sessions.id", "sessions.date", "startTime", "plannedMinutes", "createdAt"])
    .distinct()
    .where("sessions.teamId", "=", teamId)
    .where("dueAt", "is not", null)
    .execute();
  for (const session of sessions) {
    const loadIds = trx.selectFrom("sessionLoads").select("id").where("sessionId", "=", session.id);
    await trx
      .updateTable("ratingPrompts")
      .set(ratingPromptWindow(timezone, session, session.createdAt))
      .where("loadId", "in", loadIds)
      .where("dueAt", "is not", null)
      .execute();
  }
};
