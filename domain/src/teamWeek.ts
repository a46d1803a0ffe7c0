import { addDays, daysBetween, weekdayOf, type CalendarDate } from "./calendar";
import { absenceOn, type StatusPeriod } from "./statuses";
import { timeIn } from "./teamDay";

/** Times are `HH:mm`. Of the days off, 1 is Monday and 7 is Sunday. */
export interface Week {
  reminderTime: string;
  cutOffTime: string;
  daysOff: number[];
}

export const USUAL_WEEK: Week = { reminderTime: "08:00", cutOffTime: "12:00", daysOff: [] };

export interface Break {
  from: CalendarDate;
  to: CalendarDate;
}

/** A longer break is likelier a slip in the year or month, and would remove missing flags for good. */
const LONGEST_LIKELY_BREAK_DAYS = 60;

export const daysIn = ({ from, to }: Break): number => daysBetween(from, to) + 1;

export const isLongBreak = (dates: Break): boolean => daysIn(dates) > LONGEST_LIKELY_BREAK_DAYS;

export interface TeamCalendar {
  timezone: string;
  /** Each change of the week with its first day, oldest first. Before them is the usual week. */
  weeks: (Week & { from: CalendarDate })[];
  breaks: Break[];
}

export const weekOn = ({ weeks }: Pick<TeamCalendar, "weeks">, date: CalendarDate): Week =>
  weeks.findLast(({ from }) => from <= date) ?? USUAL_WEEK;

/** The week as staff last set it, which may only start tomorrow. */
export const latestWeek = ({ weeks }: Pick<TeamCalendar, "weeks">): Week => {
  const { reminderTime, cutOffTime, daysOff } = weeks.at(-1) ?? USUAL_WEEK;
  return { reminderTime, cutOffTime, daysOff };
};

/** A change starts tomorrow, so that no day is judged twice. */
export const withWeek = (
  weeks: TeamCalendar["weeks"],
  week: Week,
  today: CalendarDate,
): TeamCalendar["weeks"] => {
  const inForce = weeks.filter(({ from }) => from <= today);
  const isSame = JSON.stringify(latestWeek({ weeks: inForce })) === JSON.stringify(week);
  return isSame ? inForce : [...inForce, { from: addDays(today, 1), ...week }];
};

export const FREE_DAYS = ["away", "break", "dayOff"] as const;
export type FreeDay = (typeof FREE_DAYS)[number];

/**
 * Why nobody is reminded or missing on a date, or null on a day when a check-in is expected. Anyone
 * may still check in. Reminders, flags, counts and History all ask this.
 */
export const freeDayOn = (
  team: TeamCalendar,
  date: CalendarDate,
  statuses: readonly StatusPeriod[] = [],
): FreeDay | null => {
  if (absenceOn(statuses, date)) return "away";
  if (team.breaks.some(({ from, to }) => from <= date && date <= to)) return "break";
  return weekOn(team, date).daysOff.includes(weekdayOf(date)) ? "dayOff" : null;
};

/** From this instant, an expected athlete with no check-in counts as missing. */
export const cutOffOn = (team: TeamCalendar, date: CalendarDate): number =>
  timeIn(team.timezone, date, weekOn(team, date).cutOffTime);
