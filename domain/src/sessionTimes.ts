import { HOUR_MS, MINUTE_MS, daysBetween, type CalendarDate } from "./calendar";
import { endOfDay, hourIn, timeIn } from "./teamDay";

const UNTIMED_PROMPT_HOUR = 20;
/** How long a prompt for a session that ends late is still worth showing. */
const LEAST_PROMPT_MS = 2 * HOUR_MS;
const FAR_DAYS = 60;

export interface Planned {
  date: CalendarDate;
  startTime: string | null;
  plannedMinutes: number;
}

/** From when the app asks for a rating: the planned end or, with no start time, the day itself. */
export const ratingDueAt = (
  teamZone: string,
  { date, startTime, plannedMinutes }: Planned,
): number =>
  startTime === null
    ? hourIn(teamZone, date, 0)
    : timeIn(teamZone, date, startTime) + plannedMinutes * MINUTE_MS;

/**
 * When a notification asks for it. A session with no start time that was saved on an earlier day is
 * taken to be over by the evening.
 */
export const ratingPromptWindow = (teamZone: string, session: Planned, savedAt: number) => {
  const { date, startTime } = session;
  const askedFrom = ratingDueAt(teamZone, session);
  const isUntimedPlan = startTime === null && savedAt < askedFrom;
  return {
    dueAt: isUntimedPlan
      ? hourIn(teamZone, date, UNTIMED_PROMPT_HOUR)
      : Math.max(askedFrom, savedAt),
    expiresAt: Math.max(endOfDay(teamZone, date), askedFrom + LEAST_PROMPT_MS),
  };
};

/** A date this far from today is likelier a slip in the year or month, which would distort the ratio. */
export const isFarDate = (today: CalendarDate, date: CalendarDate): boolean =>
  Math.abs(daysBetween(today, date)) > FAR_DAYS;

type Timed = Pick<Planned, "date" | "startTime">;

const startOf = ({ date, startTime }: Timed) => `${date} ${startTime ?? ""}`;

/** A session with no start time counts as the first of its day. */
export const earliestFirst = (a: Timed, b: Timed): number =>
  Number(startOf(a) > startOf(b)) - Number(startOf(a) < startOf(b));
