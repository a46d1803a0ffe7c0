import type { WellnessItem } from "@athlete-monitor/domain/wellness";
import type { TFunction } from "i18next";

/** "Fresh" for a fatigue of 4. */
export const scoreWord = (t: TFunction, item: WellnessItem, score: number): string =>
  t(`items.${item}.steps.${score as 1 | 2 | 3 | 4 | 5}`);
