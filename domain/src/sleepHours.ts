import { tidyFigure } from "./typed";

export const SLEEP_HOURS = { min: 0, max: 14, step: 0.5 } as const;
/** The whole hours that one tap gives. */
export const COMMON_SLEEP_HOURS = [5, 6, 7, 8, 9, 10] as const;

export const roundSleepHours = (hours: number): number => Math.round(hours * 100) / 100;

const DECIMAL = /^(\d+(?:[.,]\d*)?|[.,]\d+)(?:h|hrs?|hours?|horas?)?$/;
const HOURS_AND_MINUTES = /^(\d+)[:h]([0-5]\d)(?:m|min)?$/;

/** Reads `7.5`, `7,5`, `7:30` and `7h30` alike; null for anything else. The range is not checked. */
export const parseSleepHours = (typed: string): number | null => {
  const text = tidyFigure(typed);
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(text) ?? [];
  if (hours) return roundSleepHours(Number(hours) + Number(minutes) / 60);
  const [, decimal] = DECIMAL.exec(text) ?? [];
  return decimal ? roundSleepHours(Number(decimal.replace(",", "."))) : null;
};
