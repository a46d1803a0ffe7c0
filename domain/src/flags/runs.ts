import { addDays, type CalendarDate } from "../calendar";
import { painKey } from "../pain";
import { FLAG_RULES, isAbsence } from "./kinds";
import { isUnsettled, partsOf, withCourse, type FlagState } from "./state";

export const isSamePart = (a: string, b: string): boolean => a === b || painKey(a) === painKey(b);

/** A day without a check-in does not break a run of answers. An entry without the thing does. */
const leadsInto = (earlier: FlagState, flag: FlagState) => {
  const { resolvedBy } = FLAG_RULES[flag.kind];
  if (resolvedBy === "calmDay") return addDays(earlier.date, 1) === flag.date;
  return resolvedBy !== "mark" && !earlier.course.isTakenBack && isUnsettled(earlier, flag.date);
};

/** Works out, for each flag from a date on, how long it has lasted and whether it is news. */
export const withRuns = (flags: readonly FlagState[], from: CalendarDate): FlagState[] => {
  const runOfKind = new Map<string, FlagState[]>();
  return [...flags]
    .sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date))
    .map((stored) => {
      if (isAbsence(stored.kind)) return stored;
      const before = runOfKind.get(stored.kind) ?? [];
      const earlier = before[0] && leadsInto(before[0], stored) ? before : [];
      let flag = stored;
      if (flag.date >= from) {
        const runs = partsOf(flag).map((part) => {
          const run = earlier[0]?.course.runs.find((other) => isSamePart(other.part, part));
          return { part, since: run?.since ?? flag.date, days: (run?.days ?? 0) + 1 };
        });
        flag = withCourse(flag, { runs });
        const isNews = flag.course.isReopened ?? FLAG_RULES[flag.kind].isNews(flag, earlier);
        flag = withCourse(flag, { isNews });
      }
      runOfKind.set(flag.kind, [flag, ...earlier]);
      return flag;
    });
};
