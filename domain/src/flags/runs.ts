import { addDays, daysBetween, type CalendarDate } from "../calendar";
import { painKey } from "../pain";
import type { Run } from "./finding";
import { FLAG_RULES, isMessage, isMissedCheckIn, type FlagKind } from "./kinds";
import { courseOf, type PainDay } from "./painCourse";
import { isUnsettled, oldestFirst, partsOf, withTracking, type FlagState } from "./state";

export const isSamePart = (a: string, b: string): boolean => a === b || painKey(a) === painKey(b);

/** Each day of one run has the same key. */
export const runKey = (kind: FlagKind, { part, since }: Run): string =>
  `${kind} ${since} ${part && painKey(part)}`;

/** A day without a check-in does not break a run of answers. An entry without the thing does. */
const leadsInto = (earlier: FlagState, flag: FlagState) => {
  const { resolvedBy } = FLAG_RULES[flag.kind];
  if (resolvedBy === "calmDay") return addDays(earlier.date, 1) === flag.date;
  return !isMessage(flag.kind) && !earlier.tracking.isTakenBack && isUnsettled(earlier, flag.date);
};

const isMarkedNews = ({ tracking, acknowledgedAt }: FlagState) =>
  tracking.isNews === true && acknowledgedAt !== null;

/**
 * Whether its kind was news too recently for a flag to be. A late entry can raise one on a day
 * before another that staff have marked, and they are then not asked again.
 */
const isInNewsGap = (
  flag: FlagState,
  lastNewsOn: string | undefined,
  all: readonly FlagState[],
) => {
  const { newsGapDays } = FLAG_RULES[flag.kind];
  if (newsGapDays === undefined || isMarkedNews(flag)) return false;
  const isNear = (date: CalendarDate) => Math.abs(daysBetween(date, flag.date)) <= newsGapDays;
  return (
    (lastNewsOn !== undefined && isNear(lastNewsOn)) ||
    all.some((other) => other.kind === flag.kind && isMarkedNews(other) && isNear(other.date))
  );
};

/**
 * Works out, for each flag from a date on, how long it has lasted and whether it is news. A pain
 * needs the athlete's entries, oldest first, to tell whether it has come back.
 */
export const withRuns = (
  flags: readonly FlagState[],
  from: CalendarDate,
  entries: readonly PainDay[] = [],
): FlagState[] => {
  const runOfKind = new Map<string, FlagState[]>();
  const lastNewsOn = new Map<string, CalendarDate>();
  return [...flags].sort(oldestFirst).map((stored) => {
    if (isMissedCheckIn(stored.kind)) return stored;
    const before = runOfKind.get(stored.kind) ?? [];
    const earlier = before[0] && leadsInto(before[0], stored) ? before : [];
    let flag = stored;
    if (flag.date >= from) {
      const runs = partsOf(flag).map((part) => {
        const run = earlier[0]?.tracking.runs.find((other) => isSamePart(other.part, part));
        const course = flag.kind === "pain_reported" && courseOf(flag, part, run, entries);
        return { part, since: run?.since ?? flag.date, days: (run?.days ?? 0) + 1, ...course };
      });
      // Runs may have changed with the save, so one that has ended gets its time on the card anew.
      flag = withTracking(flag, { runs, runEndedAt: undefined });
      const isNews =
        flag.tracking.isReopened ??
        (FLAG_RULES[flag.kind].isNews(flag, earlier) &&
          !isInNewsGap(flag, lastNewsOn.get(flag.kind), flags));
      flag = withTracking(flag, { isNews });
    }
    if (flag.tracking.isNews) lastNewsOn.set(flag.kind, flag.date);
    earlier.unshift(flag);
    runOfKind.set(flag.kind, earlier);
    return flag;
  });
};
