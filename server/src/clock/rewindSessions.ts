import type { Team } from "@athlete-monitor/domain/api/teams";
import { addDays, daysBetween } from "@athlete-monitor/domain/calendar";
import { ratingPromptWindow } from "@athlete-monitor/domain/sessionTimes";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import type { Db } from "../db/tables";
import { recomputeLoad } from "../load/recompute";
import { readSession } from "../load/sessionQueries";
import { planRatingPrompts } from "../push/ratingPrompts";
import { horizonOf, trueTimeOf, type StepBack } from "./stamps";

const UNRATED = {
  status: "pending",
  rpe: null,
  load: 0,
  enteredBy: null,
  overruled: null,
  isDisputed: 0,
  updatedAt: null,
} as const;

/**
 * A session that was logged by the wrong calendar moves back with its ratings. One that is yet to
 * take place loses any rating, and gets its prompt back. Call it before the stamps are rewound.
 */
export const rewindSessions = async (trx: Db, team: Team, step: StepBack): Promise<void> => {
  const { now } = step;
  const today = dateIn(team.timezone, now);
  const wrongDays = daysBetween(today, dateIn(team.timezone, now + step.by));
  const coming = await trx
    .selectFrom("sessions")
    .select(["id", "date", "createdAt"])
    .where("teamId", "=", team.id)
    .where("date", ">=", today)
    .execute();

  for (const { id, date: was, createdAt } of coming) {
    const isMisdated = createdAt > horizonOf(step) && daysBetween(today, was) > wrongDays / 2;
    const date = isMisdated ? addDays(was, -wrongDays) : was;
    const loads = trx.updateTable("sessionLoads").where("sessionId", "=", id);
    const { loads: before } = await readSession(trx, team.id, id);
    if (isMisdated) {
      await trx.updateTable("sessions").set({ date }).where("id", "=", id).execute();
      await loads.set({ date }).execute();
    }
    if (date > today) await loads.set(UNRATED).execute();
    for (const { athleteId, status } of was > today ? before : []) {
      if (status === "rated") await recomputeLoad(trx, team, athleteId, [was, date], now);
    }

    const session = await readSession(trx, team.id, id);
    const plannedAt = trueTimeOf(createdAt, step);
    if (!isMisdated && ratingPromptWindow(team.timezone, session, plannedAt).dueAt <= now) continue;
    const loadIds = trx.selectFrom("sessionLoads").select("id").where("sessionId", "=", id);
    await trx.deleteFrom("ratingPrompts").where("loadId", "in", loadIds).execute();
    await planRatingPrompts(trx, team.timezone, session, plannedAt);
  }
};
