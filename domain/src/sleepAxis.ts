import { SLEEP_HOURS } from "./sleepHours";

const AXIS_HOURS = 6;
const TYPICAL_LONG_NIGHT = 9;
/** The share of nights that must fit under the top, so that one long lie-in does not move it. */
const MOST_NIGHTS = 0.9;

/**
 * The hours that a chart of these nights spans. They are always six, placed by the athlete's own
 * nights, so that a loss of two is a third of its height. A night beyond them is drawn at the edge.
 */
export const sleepAxis = (nights: readonly (number | null)[]): { min: number; max: number } => {
  const sorted = nights.filter((hours) => hours !== null).sort((a, b) => a - b);
  const long = sorted[Math.ceil(sorted.length * MOST_NIGHTS) - 1] ?? TYPICAL_LONG_NIGHT;
  const max = Math.min(SLEEP_HOURS.max, Math.max(AXIS_HOURS, Math.ceil(long) + 1));
  return { min: max - AXIS_HOURS, max };
};
