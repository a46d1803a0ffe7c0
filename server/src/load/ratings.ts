import type { SessionLoad, ratingBody } from "@athlete-monitor/domain/api/sessions";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { chronicWindowStart, sessionLoad } from "@athlete-monitor/domain/load";
import { isStaff } from "@athlete-monitor/domain/roles";
import { supersedes } from "@athlete-monitor/domain/stamps";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { sql } from "kysely";
import type * as z from "zod";
import type { TeamCaller } from "../access/caller";
import { prepared } from "../db/prepared";
import type { Db, Tables } from "../db/tables";
import { Refusal } from "../http/refusal";
import { beginQueuedWrite } from "../access/queuedWrites";
import type { Scope } from "../teams/memberships";
import { recomputeLoad } from "./recompute";

export const describeLoad = (row: Tables["sessionLoads"]): SessionLoad => ({
  id: row.id,
  athleteId: row.athleteId,
  rpe: row.rpe,
  minutes: row.minutes,
  load: row.load,
  status: row.status,
  updatedAt: row.updatedAt === null ? null : new Date(row.updatedAt).toISOString(),
});

const selectPending = prepared(
  (db, { scope, from, to }: { scope: Scope; from: CalendarDate; to: CalendarDate }) =>
    db
      .selectFrom("sessionLoads")
      .select("athleteId")
      .where((eb) => eb.and(scope))
      .where("status", "=", sql.lit("pending"))
      .where((eb) => eb.between("date", from, to)),
);

/** How many sessions in the 28 days up to `date` each athlete has yet to rate. */
export const countUnrated = async (db: Db, scope: Scope, date: CalendarDate) => {
  const rows = await selectPending(db, { scope, from: chronicWindowStart(date), to: date });
  const counts = new Map<string, number>();
  for (const { athleteId } of rows) counts.set(athleteId, (counts.get(athleteId) ?? 0) + 1);
  return counts;
};

/** Rates or skips a session, as its athlete or as staff. The newest stamp wins. */
export const saveRating = async (
  trx: Db,
  { team, userId, role }: Pick<TeamCaller, "team" | "userId" | "role">,
  id: string,
  rating: z.infer<typeof ratingBody>,
  clock: () => number,
) => {
  const find = () =>
    trx
      .selectFrom("sessionLoads")
      .selectAll()
      .where((eb) => eb.and({ id, teamId: team.id }))
      .executeTakeFirstOrThrow(() => new Refusal("forbidden"));
  const { athleteId } = await find();
  if (!isStaff(role) && athleteId !== userId) throw new Refusal("forbidden");
  const athlete = { teamId: team.id, athleteId };
  const { now, savedAt, isResend } = await beginQueuedWrite(trx, athlete, rating, clock);

  // Again, now that no other write can come between.
  const stored = await find();
  if (isResend || !supersedes(savedAt, stored.updatedAt)) {
    return { applied: false, sessionLoad: describeLoad(stored) };
  }
  const { rpe = null, minutes = stored.minutes } = rating;
  if (stored.date > dateIn(team.timezone, now)) {
    throw new Refusal("session_in_future", "A session cannot be rated before its day");
  }
  const values = {
    rpe,
    minutes,
    load: sessionLoad(rpe ?? 0, minutes),
    status: rpe === null ? "skipped" : "rated",
    enteredBy: userId,
    updatedAt: savedAt,
  } as const;
  await trx.updateTable("sessionLoads").set(values).where("id", "=", id).execute();
  await recomputeLoad(trx, team, athleteId, [stored.date], now);
  return { applied: true, sessionLoad: describeLoad({ ...stored, ...values }) };
};
