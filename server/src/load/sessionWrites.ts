import { randomUUID } from "node:crypto";
import type { Session, sessionBody } from "@athlete-monitor/domain/api/sessions";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import type * as z from "zod";
import type { TeamCaller } from "../access/caller";
import { inBatches } from "../db/batches";
import { lockTeam } from "../access/locks";
import type { Db, Tables } from "../db/tables";
import { Refusal } from "../http/refusal";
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
  const roster = new Set(
    members
      .filter(({ role, status }) => role === "athlete" && status === "active")
      .map(({ userId }) => userId),
  );
  if (!athleteIds.every((id) => roster.has(id))) throw new Refusal("forbidden");
  const pending = {
    ...session,
    date,
    minutes: plannedMinutes,
    load: 0,
    status: "pending",
  } as const;
  for (const batch of inBatches([...new Set(athleteIds)])) {
    const rows = batch.map((athleteId) => ({ id: randomUUID(), athleteId, ...pending }));
    await trx.insertInto("sessionLoads").values(rows).execute();
  }
};

const ratedIn = ({ loads }: Session) =>
  loads.filter(({ status }) => status === "rated").map(({ athleteId }) => athleteId);

/** An id that the team has used before gives that session back, unchanged. */
export const createSession = async (
  trx: Db,
  { team, userId }: Author,
  { id = randomUUID(), ...plan }: Plan & { id?: string },
  clock: () => number,
) => {
  const { members } = await lockTeam(trx, team.id);
  if (members.length === 0) throw new Refusal("forbidden");
  const { date, type, plannedMinutes } = plan;
  const isNew = await trx
    .insertInto("sessions")
    .values({
      id,
      teamId: team.id,
      date,
      type,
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

/** Ratings move with the session. Those of athletes who are taken out of it are removed. */
export const correctSession = async (
  trx: Db,
  { team }: Author,
  id: string,
  plan: Plan,
  clock: () => number,
) => {
  const { members } = await lockTeam(trx, team.id);
  const now = clock();
  const before = await readSession(trx, team.id, id);
  const { date, type, plannedMinutes } = plan;
  const staying = new Set(plan.athleteIds);
  if (date > dateIn(team.timezone, now) && ratedIn(before).some((rated) => staying.has(rated))) {
    throw new Refusal(
      "session_in_future",
      "date: a rated session cannot move to a coming day",
      "date",
    );
  }

  await trx
    .updateTable("sessions")
    .set({ date, type, plannedMinutes })
    .where("id", "=", id)
    .execute();
  await trx
    .deleteFrom("sessionLoads")
    .where("sessionId", "=", id)
    .where("athleteId", "not in", plan.athleteIds)
    .execute();
  const loads = trx.updateTable("sessionLoads").where("sessionId", "=", id);
  await loads.set({ date }).execute();
  await loads.set({ minutes: plannedMinutes }).where("status", "<>", "rated").execute();
  const present = new Set(before.loads.map(({ athleteId }) => athleteId));
  const athleteIds = plan.athleteIds.filter((athleteId) => !present.has(athleteId));
  await addAthletes(trx, { teamId: team.id, sessionId: id }, { ...plan, athleteIds }, members);

  for (const athleteId of ratedIn(before)) {
    if (date === before.date && staying.has(athleteId)) continue;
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
