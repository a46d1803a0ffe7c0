import type { Context } from "../context/context";
import { catchUpTeam } from "../flags/catchUp";

/** These share a commit on SQLite, and leave most of the pool to requests on PostgreSQL. */
const TEAMS_AT_ONCE = 4;

/** Raises the flags of the cut-off and midnight. A team that fails does not hold up the others. */
export const catchUpTeams = async (context: Context, signal: AbortSignal): Promise<void> => {
  const due = await context.db
    .selectFrom("teams")
    .select("id")
    .where("catchUpDueAt", "<=", context.now())
    .execute();
  const queue = due.values();
  const failures: unknown[] = [];
  const work = async () => {
    for (const { id } of queue) {
      if (signal.aborted) return;
      await catchUpTeam(context, id, signal).catch((error: unknown) => failures.push(error));
    }
  };
  await Promise.all(Array.from({ length: TEAMS_AT_ONCE }, work));
  if (failures.length > 0) throw failures[0];
};
