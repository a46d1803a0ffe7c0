import type { FastifyBaseLogger } from "fastify";
import type { Context } from "../context/context";
import { followClock } from "../week/followClock";

/** These share a commit on SQLite, and leave most of the pool to requests on PostgreSQL. */
const TEAMS_AT_ONCE = 4;

/** Raises the flags of the cut-off and midnight. A team that fails does not hold up the others. */
export const catchUpTeams = async (
  context: Context,
  log: FastifyBaseLogger,
  signal: AbortSignal,
): Promise<void> => {
  const now = context.now();
  const due = await context.db
    .selectFrom("teams")
    .select(["id", "caughtUpAt", "catchUpDueAt"])
    .where((eb) => eb("catchUpDueAt", "<=", now).or("caughtUpAt", ">", now))
    .execute();
  const queue = due.values();
  const failures: unknown[] = [];
  const work = async () => {
    for (const team of queue) {
      if (signal.aborted) return;
      await followClock(context, log, team, signal).catch((error: unknown) => failures.push(error));
    }
  };
  await Promise.all(Array.from({ length: TEAMS_AT_ONCE }, work));
  if (failures.length > 0) throw failures[0];
};
