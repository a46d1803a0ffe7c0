import { addDays, type CalendarDate } from "./calendar";

// Staff set two separate things: an athlete's fitness, and their absences. Both are periods with a
// status, and they may overlap, so an injured athlete who travels comes home injured.

export const FITNESS = ["available", "modified", "out"] as const;
export const STATUSES = [...FITNESS, "away"] as const;
export type Status = (typeof STATUSES)[number];

export interface StatusPeriod {
  /** One of `STATUSES`, or a newer server's value. */
  status: string;
  from: CalendarDate;
  /** Its last day, if it has one. */
  until: CalendarDate | null;
  note: string | null;
}

type Periods = readonly StatusPeriod[];

export const isAbsence = ({ status }: Pick<StatusPeriod, "status">): boolean => status === "away";

export const covers = ({ from, until }: StatusPeriod, date: CalendarDate): boolean =>
  from <= date && date <= (until ?? date);

const overlap = (a: StatusPeriod, b: StatusPeriod) => covers(a, b.from) || covers(b, a.from);

const latestOn = (periods: Periods, date: CalendarDate) =>
  periods
    .filter((period) => covers(period, date))
    .reduce<StatusPeriod | undefined>((a, b) => (a && a.from > b.from ? a : b), undefined);

/** With none, the athlete is available. */
export const fitnessOn = (periods: Periods, date: CalendarDate) =>
  latestOn(
    periods.filter((period) => !isAbsence(period)),
    date,
  );

export const absenceOn = (periods: Periods, date: CalendarDate) =>
  latestOn(periods.filter(isAbsence), date);

/** The period that gives a day its one status: the absence if there is one, or else the fitness. */
export const periodOn = (periods: Periods, date: CalendarDate) =>
  absenceOn(periods, date) ?? fitnessOn(periods, date);

/** The fitness and the absence of a date, and then the periods that are planned. */
export const periodsFrom = (periods: Periods, date: CalendarDate): StatusPeriod[] => [
  ...[fitnessOn(periods, date), absenceOn(periods, date)].filter((period) => period !== undefined),
  ...periods.filter(({ from }) => from > date),
];

/** Being available goes without saying, unless staff have added a note. */
export const isNotable = ({ status, note }: StatusPeriod): boolean =>
  status !== "available" || note !== null;

/** What is left of a period when it ends on the day before `date`. */
export const partBefore = (period: StatusPeriod, date: CalendarDate): StatusPeriod[] => {
  if (period.from >= date) return [];
  return covers(period, date) ? [{ ...period, until: addDays(date, -1) }] : [period];
};

/** Fitness that covers today ends the one in force. Past or planned fitness changes only its own days. */
const fitnessBeside = (fitness: Periods, added: StatusPeriod, today: CalendarDate) =>
  fitness.flatMap((period) => {
    if (covers(added, today)) return period.from > today ? period : partBefore(period, added.from);
    if (period.from < added.from || period.from > (added.until ?? added.from)) return period;
    const rest = added.until && addDays(added.until, 1);
    const isRestTaken = fitness.some(({ from }) => from === rest);
    return rest && covers(period, rest) && !isRestTaken ? { ...period, from: rest } : [];
  });

/** An athlete's periods once staff set one. An absence replaces every absence that it overlaps. */
export const withPeriod = (
  periods: Periods,
  added: StatusPeriod,
  today: CalendarDate,
): StatusPeriod[] => {
  const absences = periods.filter(isAbsence);
  const fitness = periods.filter((period) => !isAbsence(period));
  return isAbsence(added)
    ? [...fitness, ...absences.filter((absence) => !overlap(absence, added)), added]
    : [...fitnessBeside(fitness, added, today), ...absences, added];
};

/** The periods once the athlete is back: today's absence ended yesterday. */
export const withReturn = (periods: Periods, today: CalendarDate): StatusPeriod[] =>
  periods.flatMap((period) =>
    isAbsence(period) && covers(period, today) ? partBefore(period, today) : period,
  );

/** Whether an athlete last said that they are ill or cannot train, and staff have not set their fitness since. */
export const awaitsAssessment = (
  last: { ill: boolean; canTrain: string | null; savedAt: number },
  fitnessSetAt: number | null,
): boolean => (last.ill || last.canTrain === "no") && (fitnessSetAt ?? 0) < last.savedAt;
