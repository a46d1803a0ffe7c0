import { randomUUID } from "node:crypto";
import {
  SESSION_MAX_ATHLETES,
  type Session,
  type SessionType,
  type newSessionBody,
  type sessionBody,
  type sessionChangeBody,
} from "@athlete-monitor/domain/api/sessions";
import { isActiveAthlete } from "@athlete-monitor/domain/roles";
import { loadIdIn } from "@athlete-monitor/domain/sessionAnswers";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import type * as z from "zod";
import type { TeamCaller } from "../access/caller";
import { beginQueuedWrite } from "../access/queuedWrites";
import { inBatches } from "../db/batches";
import { lockTeam } from "../access/locks";
import type { Db, Tables } from "../db/tables";
import { Refusal, invalidField } from "../http/refusal";
import { isPostponement, postpone } from "./postponing";
import { recomputeLoad } from "./recompute";
import { readSession } from "./sessionQueries";

type Plan = z.infer<typeof sessionBody>;
type Author = Pick<TeamCaller, "team" | "userId">;

/** Each write returns the session as it was and as it is, so that everyone in either can be told. */
export interface SessionChange {
  before?: Session;
  after?: Session;
}

const addAthletes = async (
  trx: Db,
  session: { teamId: string; sessionId: string },
  { date, plannedMinutes, athleteIds }: Plan,
  members: Tables["memberships"][],
) => {
  const roster = new Set(members.filter(isActiveAthlete).map(({ userId }) => userId));
  if (!athleteIds.every((id) => roster.has(id))) throw new Refusal("forbidden");
  const pending = {
    ...session,
    date,
    minutes: plannedMinutes,
    load: 0,
    status: "pending",
    isDisputed: 0,
  } as const;
  for (const batch of inBatches([...new Set(athleteIds)])) {
    const rows = batch.map((athleteId) => ({
      id: loadIdIn(session.sessionId, athleteId),
      athleteId,
      ...pending,
    }));
    await trx.insertInto("sessionLoads").values(rows).execute();
  }
};

const ratedIn = ({ loads }: Session) =>
  loads.filter(({ status }) => status === "rated").map(({ athleteId }) => athleteId);

/**
 * An id that the team has used before gives that session back, unchanged. A queued write passes over
 * athletes who have left or deleted their records since it was saved, so that the others can be rated.
 */
export const createSession = async (
  trx: Db,
  { team, userId }: Author,
  { id = randomUUID(), writeId, teamId, updatedAt, ...plan }: z.infer<typeof newSessionBody>,
  clock: () => number,
) => {
  const { members } = await lockTeam(trx, team.id);
  if (members.length === 0) throw new Refusal("forbidden");
  if (writeId) {
    const author = { teamId: team.id, athleteId: userId };
    const write = { writeId, teamId, updatedAt };
    const { savedAt, isRepeat } = await beginQueuedWrite(trx, author, write, clock);
    if (isRepeat) return { after: await readSession(trx, team.id, id) };
    const present = members.filter(
      (one) => isActiveAthlete(one) && (one.dataDeletedAt ?? 0) < savedAt,
    );
    plan.athleteIds = plan.athleteIds.filter((athleteId) =>
      present.some((one) => one.userId === athleteId),
    );
  }
  const { date, type, startTime, plannedMinutes } = plan;
  const isNew = await trx
    .insertInto("sessions")
    .values({
      id,
      teamId: team.id,
      date,
      type,
      startTime,
      plannedMinutes,
      createdBy: userId,
      createdAt: clock(),
    })
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returning("id")
    .executeTakeFirst();
  if (isNew) await addAthletes(trx, { teamId: team.id, sessionId: id }, plan, members);
  return { after: await readSession(trx, team.id, id) };
};

/** The plan that a change makes of a session as it now stands. */
export const planAfter = (
  { addAthleteIds = [], removeAthleteIds = [], ...change }: z.infer<typeof sessionChangeBody>,
  { date, type, plannedMinutes, loads }: Session,
): Plan => {
  const athleteIds = [
    ...new Set([...loads.map(({ athleteId }) => athleteId), ...addAthleteIds]),
  ].filter((id) => !removeAthleteIds.includes(id));
  if (
    athleteIds.length > SESSION_MAX_ATHLETES ||
    (athleteIds.length === 0 && removeAthleteIds.length > 0)
  ) {
    throw invalidField("athleteIds", `a session has 1 to ${SESSION_MAX_ATHLETES} athletes`);
  }
  return { date, type: type as SessionType, plannedMinutes, ...change, athleteIds };
};

/** Answers move with the session, unless it is postponed. Those of athletes who are taken out are removed. */
export const correctSession = async (
  trx: Db,
  { team }: Author,
  id: string,
  planFor: (before: Session) => Plan,
  clock: () => number,
) => {
  const { members } = await lockTeam(trx, team.id);
  const now = clock();
  const before = await readSession(trx, team.id, id);
  const plan = planFor(before);
  const { date, type, startTime = before.startTime, plannedMinutes } = plan;
  const staying = new Set(plan.athleteIds);
  const isPostponed = isPostponement(before, plan, dateIn(team.timezone, now));

  await trx
    .updateTable("sessions")
    .set({ date, type, startTime, plannedMinutes })
    .where("id", "=", id)
    .execute();
  const leaving = before.loads.filter(({ athleteId }) => !staying.has(athleteId));
  for (const ids of inBatches(leaving.map((load) => load.id))) {
    await trx.deleteFrom("sessionLoads").where("id", "in", ids).execute();
  }
  const loads = trx.updateTable("sessionLoads").where("sessionId", "=", id);
  await loads.set({ date }).execute();
  if (isPostponed) await postpone(trx, before, now);
  await loads.set({ minutes: plannedMinutes }).where("status", "<>", "rated").execute();
  const present = new Set(before.loads.map(({ athleteId }) => athleteId));
  const athleteIds = plan.athleteIds.filter((athleteId) => !present.has(athleteId));
  await addAthletes(trx, { teamId: team.id, sessionId: id }, { ...plan, athleteIds }, members);

  for (const athleteId of ratedIn(before)) {
    if (date === before.date && !isPostponed && staying.has(athleteId)) continue;
    await recomputeLoad(trx, team, athleteId, [before.date, date], now);
  }
  return { before, after: await readSession(trx, team.id, id) };
};

export const deleteSession = async (trx: Db, { team }: Author, id: string, clock: () => number) => {
  await lockTeam(trx, team.id);
  const now = clock();
  const before = await readSession(trx, team.id, id);
  await trx.deleteFrom("sessions").where("id", "=", id).execute();
  for (const athleteId of ratedIn(before)) {
    await recomputeLoad(trx, team, athleteId, [before.date], now);
  }
  return { before };
};
