import type { Flag } from "@athlete-monitor/domain/api/flags";
import type { AthleteCard, Metrics } from "@athlete-monitor/domain/api/monitoring";
import type { Person } from "./person";

/** A check-in whose five items add up to `total`. */
export const answers = (total: number, rest: object = {}) => {
  const [sleep, fatigue, soreness, stress, mood] = [0, 1, 2, 3, 4].map((item) =>
    Math.floor((total + item) / 5),
  );
  return { sleep, fatigue, soreness, stress, mood, sleepHours: 8, ...rest };
};

export const metricsOf = (
  reader: Person,
  athlete: Person,
  from = "2025-06-01",
  to = "2027-05-31",
): Promise<Metrics> => reader.ok("GET", `/athletes/${athlete.id}/metrics?from=${from}&to=${to}`);

/** An athlete's flags of one kind, oldest first. */
export const flagsOf = async (athlete: Person, kind: Flag["kind"]) =>
  (await metricsOf(athlete, athlete)).flags.filter((flag) => flag.kind === kind).reverse();

/** The same, each as "2026-03-09 open". */
export const statusesOf = async (athlete: Person, kind: Flag["kind"]) =>
  (await flagsOf(athlete, kind)).map(({ date, status }) => `${date} ${status}`);

export const cardOf = async (coach: Person, athlete: Person): Promise<AthleteCard> =>
  (await coach.ok("GET", "/dashboard")).cards.find(
    (card: AthleteCard) => card.athleteId === athlete.id,
  );

export const planSession = (coach: Person, date: string, athletes: Person[]) =>
  coach.ok("POST", "/sessions", {
    date,
    type: "training",
    plannedMinutes: 90,
    athleteIds: athletes.map(({ id }) => id),
  });

/** Logs a session for one athlete, rated so that its load is `load`: a multiple of 10. */
export const logLoad = async (coach: Person, athlete: Person, date: string, load: number) => {
  const session = await planSession(coach, date, [athlete]);
  const rating = load === 0 ? { rpe: 0, minutes: 30 } : { rpe: 10, minutes: load / 10 };
  await coach.ok("PUT", `/session-loads/${session.loads[0].id}`, rating);
  return { sessionId: session.id as string, loadId: session.loads[0].id as string };
};

/** Marks an athlete's card as it now stands, and gives it back. */
export const markCard = async (coach: Person, athlete: Person): Promise<AthleteCard> => {
  const { version } = await cardOf(coach, athlete);
  return (await coach.ok("POST", `/athletes/${athlete.id}/seen`, { version })).card;
};

/** Gives the new group's id. */
export const makeGroup = async (coach: Person, name: string, athletes: { id: string }[] = []) => {
  const { id } = await coach.ok("POST", "/groups", { name });
  await coach.ok("PATCH", `/groups/${id}`, { addAthleteIds: athletes.map((one) => one.id) });
  return id as string;
};
