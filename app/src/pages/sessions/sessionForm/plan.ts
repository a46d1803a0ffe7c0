import { SESSION_TYPES, type Session } from "@athlete-monitor/domain/api/sessions";
import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";

/** What staff decide about a session. The server has the minutes as a number, and a form as text. */
export interface Plan<Minutes = number, Time = string | null> {
  date: string;
  type: string;
  startTime: Time;
  plannedMinutes: Minutes;
  athleteIds: string[];
}
export type TypedPlan = Plan<string, string>;

export const PLAN_FACTS = ["date", "type", "startTime", "plannedMinutes"] as const;

export const planOf = ({ date, type, startTime, plannedMinutes, loads }: Session): Plan => ({
  date,
  type,
  startTime,
  plannedMinutes,
  athleteIds: loads.map(({ athleteId }) => athleteId),
});

export const usualPlan = (today: CalendarDate, athleteId: string | undefined): Plan => ({
  date: today,
  type: "training",
  startTime: null,
  plannedMinutes: 60,
  athleteIds: athleteId ? [athleteId] : [],
});

/** The same session today, or on the day after if it is not an earlier one. */
export const copiedPlan = (session: Session, today: CalendarDate): Plan => ({
  ...planOf(session),
  date: session.date < today ? today : addDays(session.date, 1),
  type: SESSION_TYPES.find((type) => type === session.type) ?? "other",
});

export const asTyped = (plan: Plan): TypedPlan => ({
  ...plan,
  startTime: plan.startTime ?? "",
  plannedMinutes: String(plan.plannedMinutes),
});

export const without = (ids: string[], others: string[]): string[] =>
  ids.filter((id) => !others.includes(id));

/** Only what differs, in the shape of the `changeSession` call; null when nothing does. */
export const changeBetween = <Minutes, Time>(
  before: Plan<Minutes, Time>,
  after: Plan<Minutes, Time>,
) => {
  const facts = PLAN_FACTS.filter((fact) => before[fact] !== after[fact]);
  const addAthleteIds = without(after.athleteIds, before.athleteIds);
  const removeAthleteIds = without(before.athleteIds, after.athleteIds);
  if (facts.length + addAthleteIds.length + removeAthleteIds.length === 0) return null;
  const changed = Object.fromEntries(facts.map((fact) => [fact, after[fact]]));
  return { ...changed, addAthleteIds, removeAthleteIds };
};
