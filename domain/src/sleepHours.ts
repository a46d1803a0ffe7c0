import { tidyFigure } from "./typed";

export const SLEEP_HOURS = { min: 0, max: 14, step: 0.5 } as const;
/** The whole hours that one tap gives. */
export const COMMON_SLEEP_HOURS = [5, 6, 7, 8, 9, 10] as const;

export const roundSleepHours = (hours: number): number => Math.round(hours * 100) / 100;

const DECIMAL = /^(\d+(?:[.,]\d*)?|[.,]\d+)(?:h|hrs?|hours?|horas?)?$/;
const HOURS_AND_MINUTES = /^(\d+)[:h]([0-5]\d)(?:m|min)?$/;
/** Round minutes after a point, as on a clock. `.25` and `.50` are a quarter and a half. */
const AS_ON_A_CLOCK = /^(\d+)[.,](?!25|50)([0-5][05])(?:h|hrs?|hours?|horas?)?$/;

/** Reads `7.5`, `7,5`, `7:30`, `7.30` and `7h30` alike; null for anything else. The range is not checked. */
export const parseSleepHours = (typed: string): number | null => {
  const text = tidyFigure(typed);
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(text) ?? AS_ON_A_CLOCK.exec(text) ?? [];
  if (hours) return roundSleepHours(Number(hours) + Number(minutes) / 60);
  const [, decimal] = DECIMAL.exec(text) ?? [];
  return decimal ? roundSleepHours(Number(decimal.replace(",", "."))) : null;
};

export const inHoursAndMinutes = (decimalHours: number): { hours: number; minutes: string } => {
  const minutes = Math.round(decimalHours * 60);
  return { hours: Math.floor(minutes / 60), minutes: String(minutes % 60).padStart(2, "0") };
};

/** Text that reads back as the same hours, so 7.15 hours are written `7:09`. */
export const writeSleepHours = (decimalHours: number, decimalMark: string): string => {
  const decimal = String(decimalHours).replace(".", decimalMark);
  if (!AS_ON_A_CLOCK.test(decimal)) return decimal;
  const { hours, minutes } = inHoursAndMinutes(decimalHours);
  return `${hours}:${minutes}`;
};
