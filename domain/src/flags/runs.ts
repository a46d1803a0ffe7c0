import { addDays, type CalendarDate } from "../calendar";
import { painKey } from "../pain";
import type { Run } from "./finding";
import { FLAG_RULES, isMissedCheckIn, type FlagKind } from "./kinds";
import { isUnsettled, oldestFirst, partsOf, withTracking, type FlagState } from "./state";

export const isSamePart = (a: string, b: string): boolean => a === b || painKey(a) === painKey(b);

/** Each day of one run has the same key. */
export const runKey = (kind: FlagKind, { part, since }: Run): string =>
  `${kind} ${since} ${part && painKey(part)}`;

/** A day without a check-in does not break a run of answers. An entry without the thing does. */
const leadsInto = (earlier: FlagState, flag: FlagState) => {
  const { resolvedBy } = FLAG_RULES[flag.kind];
  if (resolvedBy === "calmDay") return addDays(earlier.date, 1) === flag.date;
  return resolvedBy !== "mark" && !earlier.tracking.isTakenBack && isUnsettled(earlier, flag.date);
};

/** Works out, for each flag from a date on, how long it has lasted and whether it is news. */
export const withRuns = (flags: readonly FlagState[], from: CalendarDate): FlagState[] => {
  const runOfKind = new Map<string, FlagState[]>();
  return [...flags].sort(oldestFirst).map((stored) => {
    if (isMissedCheckIn(stored.kind)) return stored;
    const before = runOfKind.get(stored.kind) ?? [];
    const earlier = before[0] && leadsInto(before[0], stored) ? before : [];
    let flag = stored;
    if (flag.date >= from) {
      const runs = partsOf(flag).map((part) => {
        const run = earlier[0]?.tracking.runs.find((other) => isSamePart(other.part, part));
        return { part, since: run?.since ?? flag.date, days: (run?.days ?? 0) + 1 };
      });
      // Runs may have changed with the save, so one that has ended gets its time on the card anew.
      flag = withTracking(flag, { runs, runEndedAt: undefined });
      const isNews = flag.tracking.isReopened ?? FLAG_RULES[flag.kind].isNews(flag, earlier);
      flag = withTracking(flag, { isNews });
    }
    earlier.unshift(flag);
    runOfKind.set(flag.kind, earlier);
    return flag;
  });
};
