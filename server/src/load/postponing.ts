import type { Session, sessionBody } from "@athlete-monitor/domain/api/sessions";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type * as z from "zod";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";

/**
 * Whether a plan postpones a session, as any move to a coming day does. It refuses one that would
 * clear a rating of which the caller has not been told.
 */
export const isPostponement = (
  before: Session,
  { date, athleteIds, clearsAnswersOf }: z.infer<typeof sessionBody>,
  today: CalendarDate,
): boolean => {
  const staying = before.loads.filter(({ athleteId }) => athleteIds.includes(athleteId));
  if (clearsAnswersOf) {
    const answered = staying.filter(({ status }) => status !== "pending");
    if (answered.every(({ athleteId }) => clearsAnswersOf.includes(athleteId))) return true;
    const message = "clearsAnswersOf: someone else has answered. Read the session again";
    throw new Refusal("session_answered", message, "clearsAnswersOf");
  }
  if (date <= today) return false;
  if (staying.some(({ status }) => status === "rated")) {
    const message = "date: to postpone a rated session, give clearsAnswersOf";
    throw new Refusal("session_in_future", message, "date");
  }
  return date > before.date;
};

/** Asks everyone again. The new stamp outdates an earlier answer that is still on its way. */
export const postpone = async (trx: Db, before: Session, now: number): Promise<void> => {
  await trx
    .updateTable("sessions")
    .set({ postponedFrom: before.date })
    .where("id", "=", before.id)
    .where((eb) => eb("postponedFrom", "is", null).or("postponedFrom", "<", before.date))
    .execute();
  await trx
    .updateTable("sessionLoads")
    .set({ status: "pending", rpe: null, load: 0, overruled: null, isDisputed: 0, updatedAt: now })
    .where("sessionId", "=", before.id)
    .where("status", "<>", "pending")
    .execute();
};
