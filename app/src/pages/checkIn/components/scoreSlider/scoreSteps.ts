import { SCORE_RANGE } from "@athlete-monitor/domain/wellness";

const { min, max } = SCORE_RANGE;
const clamp = (score: number) => Math.min(max, Math.max(min, score));

export const STOPS = Array.from({ length: max - min + 1 }, (_, index) => min + index);

/** A step from a key or a screen reader, or a score typed outright. */
export type SliderAction = "increment" | "decrement" | number;

/** The stop at a place on the track, from 0 at its left end to 1 at its right. */
export const scoreAt = (fraction: number): number =>
  clamp(min + Math.floor(fraction * STOPS.length));

/** The first step on an unanswered slider lands in the middle, which leans neither way. */
export const scoreAfter = (score: number | undefined, action: SliderAction): number => {
  if (typeof action === "number") return clamp(action);
  if (score === undefined) return scoreAt(0.5);
  return clamp(score + (action === "increment" ? 1 : -1));
};
