import { setTimeout as sleep } from "node:timers/promises";
import type { Context } from "../context/context";
import { inBatches } from "../db/batches";
import { lockTeam } from "../access/locks";
import type { Tables } from "../db/tables";
import { scrubDeletedRows } from "./scrub";

/** A scrub holds up other requests, so a run of deletions may take a tenth of the time at most. */
const REST_PER_SCRUB = 9;
const LONGEST_REST_MS = 30_000;
const SESSIONS_AT_ONCE = 20;

interface Worker {
  lastRun: Promise<void>;
  /** On the `performance` clock. */
  restsUntil: number;
}

const workers = new WeakMap<Context, Worker>();

/** In short transactions, so that other teams' writes get their turn. */
const eraseTeam = async ({ db, transact }: Context, teamId: string, signal?: AbortSignal) => {
  // Ratings go with their sessions, by date: one athlete's are spread over every index page.
  const oldest = db
    .selectFrom("sessions")
    .select("id")
    .where("teamId", "=", teamId)
    .orderBy("date")
    .limit(SESSIONS_AT_ONCE);
  while (await oldest.executeTakeFirst()) {
    signal?.throwIfAborted();
    await transact((trx) => trx.deleteFrom("sessions").where("id", "in", oldest).execute());
  }
  const members = await db
    .selectFrom("memberships")
    .select("userId")
    .where("teamId", "=", teamId)
    .execute();
  for (const { userId } of members) {
    signal?.throwIfAborted();
    await transact((trx) =>
      trx
        .deleteFrom("memberships")
        .where((eb) => eb.and({ teamId, userId }))
        .execute(),
    );
  }
  await transact(async (trx) => {
    await lockTeam(trx, teamId);
    await trx.deleteFrom("teams").where("id", "=", teamId).execute();
  });
};

const carryOut = async (
  context: Context,
  { teamId, userId, closeAccount }: Tables["deletionRequests"],
  signal?: AbortSignal,
) => {
  const { db, transact } = context;
  if (teamId) await eraseTeam(context, teamId, signal);
  if (!closeAccount || !userId) return;
  // A team can be made by a request that was already under way when the account closed.
  const owned = db.selectFrom("teams").select("id").where("ownerId", "=", userId);
  // One with other members is from a restore that found no heir. It lives on, and needs the row,
  // which names nobody.
  const hasOthers = await db
    .selectFrom("memberships")
    .select("userId")
    .where("teamId", "in", owned)
    .where("status", "=", "active")
    .where("userId", "!=", userId)
    .executeTakeFirst();
  if (hasOthers) return;
  for (const { id } of await owned.execute()) await eraseTeam(context, id, signal);
  await transact((trx) => trx.deleteFrom("users").where("id", "=", userId).execute());
};

const markDone = async ({ transact, live }: Context, ids: string[]) => {
  const inTheirTeams = await transact(async (trx) => {
    await trx
      .updateTable("deletionRequests")
      .set({ status: "done" })
      .where("id", "in", ids)
      .execute();
    return trx
      .selectFrom("deletionRequests")
      .innerJoin("memberships", "memberships.userId", "deletionRequests.userId")
      .select(["memberships.teamId", "memberships.userId as athleteId"])
      .where("id", "in", ids)
      .where("memberships.status", "=", "active")
      .execute();
  });
  for (const member of inTheirTeams) live.publish({ kind: "changed", ...member });
};

const markAllDone = async (context: Context, requests: { id: string }[]) => {
  for (const ids of inBatches(requests.map(({ id }) => id))) await markDone(context, ids);
};

const finishRequests = async (context: Context, worker: Worker, signal?: AbortSignal) => {
  const waiting = context.db
    .selectFrom("deletionRequests")
    .selectAll()
    .where("status", "=", "received")
    .orderBy("createdAt");
  // One that removed nothing is done when those before it are, and needs no rewrite of its own.
  const queue = await waiting.execute();
  if (!queue.some(({ hasErased }) => hasErased)) return markAllDone(context, queue);
  await sleep(Math.max(0, worker.restsUntil - performance.now()), undefined, { signal });

  const requests = await waiting.execute();
  for (const request of requests) await carryOut(context, request, signal);
  signal?.throwIfAborted();
  const startedAt = performance.now();
  const isScrubbed = await scrubDeletedRows(context.untimedDb).finally(() => {
    const rest = Math.min(LONGEST_REST_MS, REST_PER_SCRUB * (performance.now() - startedAt));
    worker.restsUntil = performance.now() + rest;
  });
  if (isScrubbed) await markAllDone(context, requests);
};

/**
 * Finishes the requests that are still `received`. Every step can be run again, so any server may
 * call this at any time, and what `signal` or a crash cuts short is finished by the next call.
 */
export const processDeletions = (context: Context, signal?: AbortSignal): Promise<void> => {
  const worker = workers.get(context) ?? { lastRun: Promise.resolve(), restsUntil: 0 };
  workers.set(context, worker);
  const run = () =>
    finishRequests(context, worker, signal).catch((error: unknown) => {
      if (!signal?.aborted) throw error;
    });
  // The last run's failure went to its own caller.
  worker.lastRun = worker.lastRun.then(run, run);
  return worker.lastRun;
};
