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
  /**
   * What midnight resolves stays resolved, even if that day's training lifts the ratio again. What
   * a rating resolves may only be waiting for the next back-filled day.
   */
  cause: "midnight" | "rating";
}

/** An athlete's flags once some days' ratios are known. One on a day that is not high is withdrawn. */
export const reviewLoad = (
  stored: readonly FlagState[],
  { days, from, today, cause }: LoadChange,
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
    let calm = flag.date < from ? from : flag.date;
    while (high.has(calm)) calm = addDays(calm, 1);
    const resolved = resolvedBy(flag, calm <= today ? calm : undefined, now);
    return cause === "midnight" ? withTracking(resolved, { resolvedOn: undefined }) : resolved;
  });
  return [...stored.filter(({ kind }) => kind !== KIND), ...withRuns(settled, from)];
};
