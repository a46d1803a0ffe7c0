import { MINUTE_MS } from "@athlete-monitor/domain/calendar";
import type { FastifyBaseLogger } from "fastify";
import type { Context } from "../context/context";
import type { Db } from "../db/tables";
import { advanced, startingAt, wasAhead, type ClockRecord } from "./leaps";
import { rewindTeam } from "./rewindTeam";
import { TOLERANCE_MS, rewindServerStamps, type StepBack } from "./stamps";

const RECORD_EVERY_MS = MINUTE_MS;

const upsert = (trx: Db, record: ClockRecord, unlessAfter = Number.MAX_SAFE_INTEGER) =>
  trx
    .insertInto("clock")
    .values(record)
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet(record).where("clock.seenAt", "<=", unlessAfter),
    )
    .execute();

/** The record comes last, so that the next look finishes what a crash cuts short. */
const heal = async ({ db, transact, live }: Context, step: StepBack) => {
  // Not the clock, which may leap again meanwhile.
  const startedAt = performance.now();
  const now = () => step.now + Math.round(performance.now() - startedAt);
  for (const { id } of await db.selectFrom("teams").select("id").execute()) {
    await transact((trx) => rewindTeam(trx, id, { ...step, now: now() }));
    live.publish({ kind: "team", teamId: id });
  }
  await transact(async (trx) => {
    await rewindServerStamps(trx, { ...step, now: now() });
    await upsert(trx, startingAt(now()));
  });
};

const describe = (instant: number) => new Date(instant).toISOString();

/** Returns what looks at the clock once. */
export const clockWatcher = (context: Context, log: FastifyBaseLogger) => {
  const { db, transact } = context;
  /** When the record was last brought up to date, on the `performance` clock. */
  let watchedAt = -Infinity;
  /** The last reading, while the clock is behind. */
  let behindAt: number | undefined;

  return async (): Promise<void> => {
    const stored = await db.selectFrom("clock").selectAll().executeTakeFirst();
    const { caughtUpAt } = await db
      .selectFrom("teams")
      .select((eb) => eb.fn.max<number | null>("caughtUpAt").as("caughtUpAt"))
      .executeTakeFirstOrThrow();
    // A database that nobody has used stays empty, so that a restore or a move may fill it.
    if (caughtUpAt === null) return;
    const now = context.now();
    const before = stored ?? startingAt(now);
    // The clock may have been ahead and come back since the last look, or in a server that died.
    const latest = Math.max(now, context.takeLatestReading(), caughtUpAt);
    const record = advanced(before, latest, performance.now() - watchedAt <= TOLERANCE_MS);
    if (!stored || record.seenAt - stored.seenAt >= RECORD_EVERY_MS) {
      await transact((trx) => upsert(trx, record, before.seenAt));
    }
    watchedAt = performance.now();

    const by = record.seenAt - now;
    const times = { from: describe(record.seenAt), to: describe(now) };
    // As a clock that is behind runs on, the gap shrinks, and would at some time fit any leap.
    const isStillBehind = behindAt !== undefined && Math.abs(now - behindAt) <= TOLERANCE_MS;
    if (by <= TOLERANCE_MS) {
      behindAt = undefined;
    } else if (!isStillBehind && wasAhead(record, now)) {
      await heal(context, { now, by });
      log.warn(times, "the clock was ahead: its flags are withdrawn and its stamps rewound");
      behindAt = undefined;
    } else {
      if (behindAt === undefined) {
        log.error(times, "the clock is behind what this server has lived through. Set it right");
      }
      behindAt = now;
    }
  };
};
