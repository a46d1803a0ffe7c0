import { loadChangePercent } from "@athlete-monitor/domain/load";
import type { TFunction } from "i18next";

/** The ratio is a change in load, not a chance of injury, and is worded as one. */
export const describeLoadChange = (t: TFunction, acwr: number): string => {
  const change = loadChangePercent(acwr);
  if (change === 0) return t("workload.level");
  return t(change > 0 ? "workload.above" : "workload.below", { percent: Math.abs(change) });
};
