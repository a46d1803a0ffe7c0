import { WELLNESS_ITEMS, type WellnessScores } from "./wellness";

/** From this many check-ins running with the same five answers, staff are told the count. */
export const SAME_ANSWERS_SHOWN_FROM = 10;

/** How many check-ins running, up to this one, have had its five answers. */
export const countSameAnswers = (
  scores: WellnessScores,
  previous: (WellnessScores & { sameAnswers: number }) | undefined,
): number =>
  previous && WELLNESS_ITEMS.every((item) => previous[item] === scores[item])
    ? previous.sameAnswers + 1
    : 1;
