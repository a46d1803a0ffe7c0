import { datesBetween, type CalendarDate } from "../calendar";
import type { StatusPeriod } from "../statuses";
import { dateIn, endOfDay } from "../teamDay";
import { cutOffOn, freeDayOn, type TeamCalendar } from "../teamWeek";
import { isMissedCheckIn } from "./kinds";
import { newFlag, type FlagState } from "./state";

export interface Deadline {
  date: CalendarDate;
  at: number;
}

/** The check-in deadlines that fall after `since`, up to and including `now`. */
export const deadlinesBetween = (team: TeamCalendar, since: number, now: number): Deadline[] =>
  datesBetween(dateIn(team.timezone, since), dateIn(team.timezone, now))
    .map((date) => ({ date, at: cutOffOn(team, date) }))
    .filter(({ at }) => at > since && at <= now);

/** The next cut-off or midnight: the only instants at which time alone changes a flag. */
export const nextFlagChange = (team: TeamCalendar, now: number): number => {
  const today = dateIn(team.timezone, now);
  const deadline = cutOffOn(team, today);
  return now < deadline ? deadline : endOfDay(team.timezone, today);
};

export interface Attendance {
  /** When the person became an athlete of this team. */
  roleSince: number;
  dataDeletedAt: number | null;
  statuses: readonly StatusPeriod[];
  entries: readonly { date: CalendarDate; firstSavedAt: number }[];
}

/** A flag for each deadline at which an athlete was expected, and which they did not meet. Entries are oldest first. */
export const missedCheckIns = (
  team: TeamCalendar,
  deadlines: readonly Deadline[],
  { roleSince, dataDeletedAt, statuses, entries }: Attendance,
  now: number,
): FlagState[] => {
  const lastEntryDate = entries.at(-1)?.date ?? "";
  const deletedOn = dataDeletedAt === null ? "" : dateIn(team.timezone, dataDeletedAt);
  return deadlines
    .filter(
      ({ date, at }) => roleSince < at && date > deletedOn && !freeDayOn(team, date, statuses),
    )
    .filter(({ date, at }) => !entries.some((e) => e.date === date && e.firstSavedAt < at))
    .map(({ date }) => ({
      ...newFlag(date, "missing_checkin", { value: 0, particulars: {} }, now),
      resolvedAt: date < lastEntryDate ? now : null,
    }));
};

/** A check-in that was saved in time and arrived late shows that its day was never missed. */
export const withoutFalseMiss = (
  flags: readonly FlagState[],
  team: TeamCalendar,
  { date, firstSavedAt }: Attendance["entries"][number],
): FlagState[] =>
  flags.filter(
    (flag) =>
      !(isMissedCheckIn(flag.kind) && flag.date === date && firstSavedAt < cutOffOn(team, date)),
  );
