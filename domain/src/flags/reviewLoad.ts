import { addDays, type CalendarDate } from "../calendar";
import type { LoadDay } from "../load";
import { newFlag, resolveBefore, type FlagState } from "./state";

const KIND = "high_acwr";

export type RatioDay = Pick<LoadDay, "date" | "acwr" | "riskBand">;

/**
 * An athlete's flags once the ratios of `days` are known, after a rating or a midnight. None of the
 * days is before `from`. A flag on a day that turns out not to be high is withdrawn.
 */
export const reviewLoad = (
  stored: readonly FlagState[],
  days: readonly RatioDay[],
  { from, today, now }: { from: CalendarDate; today: CalendarDate; now: number },
): FlagState[] => {
  const high = new Map(stored.filter(({ kind }) => kind === KIND).map((flag) => [flag.date, flag]));
  for (const { date, acwr, riskBand } of days.filter((day) => day.date <= today)) {
    if (riskBand !== "high" || acwr === null) high.delete(date);
    else {
      const finding = { value: acwr, particulars: {} };
      high.set(date, { ...(high.get(date) ?? newFlag(date, KIND, finding, now)), value: acwr });
    }
  }
  let calm = today;
  while (high.has(calm)) calm = addDays(calm, -1);
  const flags = [...stored.filter(({ kind }) => kind !== KIND), ...high.values()];
  return calm >= from ? resolveBefore(flags, KIND, calm, now) : flags;
};
