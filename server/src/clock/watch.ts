import { DAY_MS, MINUTE_MS } from "@athlete-monitor/domain/calendar";
import type { FastifyBaseLogger } from "fastify";
import { settledBy } from "../access/settledTime";
import type { Context } from "../context/context";
import type { Db, Tables } from "../db/tables";
import { rewindTeam } from "./rewindTeam";
import { TOLERANCE_MS, rewindServerStamps, type StepBack } from "./stamps";

// A clock that goes back was either ahead, or is now behind, and only the first may be healed. It
// was ahead if it goes back over time that it leapt, and which the server so never lived through.

const RECORD_EVERY_MS = MINUTE_MS;
/** How long after a leap the clock can still take it back. */
const LEEWAY_LASTS_MS = 30 * DAY_MS;

type ClockRecord = Tables["clock"];

const startingAt = (now: number): ClockRecord => ({
  id: 1,
  seenAt: now,
  leaptFrom: now,
  leaptAt: 0,
  leeway: 0,
  leewayEndsAt: 0,
});

const leewayOf = ({ leeway, leewayEndsAt }: ClockRecord, at: number) =>
  at < leewayEndsAt ? leeway : 0;

const advanced = (record: ClockRecord, seenAt: number): ClockRecord => {
  const leap = seenAt - record.seenAt;
  if (leap <= TOLERANCE_MS) return { ...record, seenAt: Math.max(seenAt, record.seenAt) };
  return {
    ...record,
    seenAt,
    leaptFrom: settledBy(record, seenAt),
    leaptAt: seenAt,
    ...(leap > leewayOf(record, seenAt) && {
      leeway: leap,
      leewayEndsAt: seenAt + LEEWAY_LASTS_MS,
    }),
  };
};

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

/** Returns what looks at the clock once. A stop counts as a leap, since nothing tells them apart. */
export const clockWatcher = (context: Context, log: FastifyBaseLogger) => {
  const { db, transact } = context;
  let wasBehind = false;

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
    const record = advanced(before, Math.max(now, context.takeLatestReading(), caughtUpAt));
    if (!stored || record.seenAt - stored.seenAt >= RECORD_EVERY_MS) {
      await transact((trx) => upsert(trx, record, before.seenAt));
    }

    const by = record.seenAt - now;
    const wasAhead = by > TOLERANCE_MS && by <= leewayOf(record, record.seenAt) + TOLERANCE_MS;
    const isBehind = by > TOLERANCE_MS && !wasAhead;
    const times = { from: describe(record.seenAt), to: describe(now) };
    if (wasAhead) {
      await heal(context, { now, by });
      log.warn(times, "the clock was ahead: its flags are withdrawn and its stamps rewound");
    } else if (isBehind && !wasBehind) {
      log.error(times, "the clock is behind what this server has lived through. Set it right");
    }
    wasBehind = isBehind;
  };
};
