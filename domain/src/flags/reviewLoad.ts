import { addDays, type CalendarDate } from "../calendar";
import type { LoadDay } from "../load";
import { hasRisenSince } from "./kinds";
import { reopened } from "./marks";
import { withRuns } from "./runs";
import { isUnsettled, newFlag, resolvedBy, withTracking, type FlagState } from "./state";

const KIND = "high_acwr";

export interface LoadChange {
  /** None of these is before `from`. A day that is left out keeps its flag, or its lack of one. */
  days: readonly Pick<LoadDay, "date" | "acwr" | "riskBand">[];
  from: CalendarDate;
  today: CalendarDate;
  /** Without one, today's ratio is too low to resolve anything. */
  hasRatedLoadToday?: boolean;
  /**
   * What the end of a day or today's training resolves stays resolved, even if more training lifts
   * the ratio again. What an earlier day's rating resolves may only be waiting for the next one.
   */
  cause: "midnight" | "rating";
}

/** An athlete's flags once some days' ratios are known. One on a day that is not high is withdrawn. */
export const reviewLoad = (
  stored: readonly FlagState[],
  { days, from, today, hasRatedLoadToday, cause }: LoadChange,
  now: number,
): FlagState[] => {
  const high = new Map(stored.filter(({ kind }) => kind === KIND).map((flag) => [flag.date, flag]));
  for (const { date, acwr, riskBand } of days.filter((day) => day.date <= today)) {
    if (riskBand !== "high" || acwr === null) {
      high.delete(date);
      continue;
    }
    const finding = { value: acwr, particulars: {} };
    const flag = { ...(high.get(date) ?? newFlag(date, KIND, finding, now)), ...finding };
    high.set(date, hasRisenSince(flag.tracking.markedValue, acwr) ? reopened(flag, now) : flag);
  }

  const settled = [...high.values()].map((flag) => {
    if (!isUnsettled(flag, from)) return flag;
    let calm = flag.date;
    while (high.has(calm)) calm = addDays(calm, 1);
    const isJudged = calm < today || (calm === today && hasRatedLoadToday);
    const resolved = resolvedBy(flag, isJudged ? calm : undefined, now);
    const isForGood = cause === "midnight" || calm === today;
    return isForGood ? withTracking(resolved, { resolvedOn: undefined }) : resolved;
  });
  return [...stored.filter(({ kind }) => kind !== KIND), ...withRuns(settled, from)];
};
