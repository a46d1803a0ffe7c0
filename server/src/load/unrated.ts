import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { chronicWindowStart } from "@athlete-monitor/domain/load";
import { ratingPromptWindow } from "@athlete-monitor/domain/sessionTimes";
import { sql } from "kysely";
import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import type { Scope } from "../teams/memberships";

type Span = { from: CalendarDate; to: CalendarDate };

const selectPending = prepared((db, { scope, from, to }: Span & { scope: Scope }) =>
  db
    .selectFrom("sessionLoads")
    .select(["athleteId", "sessionId"])
    .where((eb) => eb.and(scope))
    .where("status", "=", sql.lit("pending"))
    .where((eb) => eb.between("date", from, to)),
);

const selectSessions = prepared((db, { teamId, from, to }: Span & { teamId: string }) =>
  db
    .selectFrom("sessions")
    .select(["id", "date", "startTime", "plannedMinutes", "createdAt"])
    .where("teamId", "=", teamId)
    .where((eb) => eb.between("date", from, to)),
);

/** How many sessions in the 28 days up to `date` are over, and wait for each athlete's rating. */
export const countUnrated = async (
  db: Db,
  scope: Scope,
  { date, timezone, now }: { date: CalendarDate; timezone: string; now: number },
) => {
  const counts = new Map<string, number>();
  const pending = await selectPending(db, { scope, from: chronicWindowStart(date), to: date });
  if (pending.length === 0) return counts;
  // A session that began late on the day before may still be going on.
  const latest = await selectSessions(db, {
    teamId: scope.teamId,
    from: addDays(date, -1),
    to: date,
  });
  const notOver = latest
    .filter((session) => ratingPromptWindow(timezone, session, session.createdAt).dueAt > now)
    .map(({ id }) => id);
  for (const { athleteId, sessionId } of pending) {
    if (!notOver.includes(sessionId)) counts.set(athleteId, (counts.get(athleteId) ?? 0) + 1);
  }
  return counts;
};
