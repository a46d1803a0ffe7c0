import { datesBetween, type CalendarDate } from "../calendar";
import { checkInDeadline, dateIn, endOfDay } from "../teamDay";
import { isAbsence } from "./kinds";
import { newFlag, type FlagState } from "./state";

export interface Deadline {
  date: CalendarDate;
  at: number;
}

/** The check-in deadlines that fall after `since`, up to and including `now`. */
export const deadlinesBetween = (timeZone: string, since: number, now: number): Deadline[] =>
  datesBetween(dateIn(timeZone, since), dateIn(timeZone, now))
    .map((date) => ({ date, at: checkInDeadline(timeZone, date) }))
    .filter(({ at }) => at > since && at <= now);

/** The next noon or midnight: the only instants at which time alone changes a flag. */
export const nextFlagChange = (timeZone: string, now: number): number => {
  const today = dateIn(timeZone, now);
  const deadline = checkInDeadline(timeZone, today);
  return now < deadline ? deadline : endOfDay(timeZone, today);
};

export interface Attendance {
  /** When the person became an athlete of this team. */
  roleSince: number;
  dataDeletedAt: number | null;
  entries: readonly { date: CalendarDate; firstSavedAt: number }[];
}

/** A flag for each deadline that an athlete was there for and did not meet. Entries are oldest first. */
export const missedCheckIns = (
  timeZone: string,
  deadlines: readonly Deadline[],
  { roleSince, dataDeletedAt, entries }: Attendance,
  now: number,
): FlagState[] => {
  const lastEntryDate = entries.at(-1)?.date ?? "";
  const deletedOn = dataDeletedAt === null ? "" : dateIn(timeZone, dataDeletedAt);
  return deadlines
    .filter(({ date, at }) => roleSince < at && date > deletedOn)
    .filter(({ date, at }) => !entries.some((e) => e.date === date && e.firstSavedAt < at))
    .map(({ date }) => ({
      ...newFlag(date, "missing_checkin", { value: 0, particulars: {} }, now),
      resolvedAt: date < lastEntryDate ? now : null,
    }));
};

/** A check-in that was saved in time and arrived late shows that its day was never missed. */
export const withoutFalseAbsence = (
  flags: readonly FlagState[],
  timeZone: string,
  { date, firstSavedAt }: Attendance["entries"][number],
): FlagState[] =>
  flags.filter(
    (flag) =>
      !(
        isAbsence(flag.kind) &&
        flag.date === date &&
        firstSavedAt < checkInDeadline(timeZone, date)
      ),
  );
