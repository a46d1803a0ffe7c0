import { SESSION_TYPES, type SessionType } from "../api/sessions";
import { EXPORT_WORDS } from "../exportWords";
import { parseSleepHours, roundSleepHours } from "../sleepHours";
import { foldedText, parseMinutes, tidyFigure } from "../typed";

// Each reader of a number gives null for an empty cell, and NaN for one that it cannot read.

const NO_VALUE =
  /^(?:|[-–—.?]+|#?n\/?[ad]|n\.a\.|nan|null|none|rest(?: day)?|(?:day )?off|folga|descanso)$/i;

export const isBlank = (cell: string): boolean => NO_VALUE.test(cell);

const toNumber = (digits: string | undefined) => Number(digits?.replace(",", "."));

// A label has no digits, so "3-4" and "4/10" are not read as their first number.
const NUMBER_THEN_LABEL = /^\+?(-?\d+(?:[.,]\d+)?)(?:[-–—=:.,()]*\p{L}\D*)?$/u;
const LABEL_THEN_NUMBER = /^\p{L}[^\d(]*\((\d+)\)$/u;

/** An answer or an effort: `4`, `4,0`, `4 - Good` and `Good (4)` are alike. */
export const readScore = (cell: string): number | null => {
  if (isBlank(cell)) return null;
  const text = tidyFigure(cell);
  return toNumber((NUMBER_THEN_LABEL.exec(text) ?? LABEL_THEN_NUMBER.exec(text))?.[1]);
};

/** Excel shows a length of time as it does a time of day, so 7:30 can come as `7:30:00 AM`. */
const CLOCK = /^(\d{1,2})[:h]([0-5]\d)(?::([0-5]\d))?(am|m|min)?$/;

const minutesOnClock = (text: string) => {
  const [, hours, minutes, seconds = 0, mark] = CLOCK.exec(text) ?? [];
  if (!hours) return null;
  const wholeHours = mark === "am" ? Number(hours) % 12 : Number(hours);
  return wholeHours * 60 + Number(minutes) + Number(seconds) / 60;
};

const PLAIN_NUMBER = /^\d+(?:[.,]\d+)?$/;
export const isPlainNumber = (cell: string): boolean => PLAIN_NUMBER.test(cell);

/** Such as 7.83, which no clock shows and nobody types, so its column's 7.45 is no 7:45 either. */
export const isComputedHours = (cell: string): boolean => /^\d+[.,](?!75)[6-9]\d+$/.test(cell);

export const readHours = (cell: string, areDecimal: boolean): number | null => {
  if (isBlank(cell)) return null;
  const minutes = minutesOnClock(tidyFigure(cell));
  if (minutes !== null) return roundSleepHours(minutes / 60);
  const hours = areDecimal && isPlainNumber(cell) ? toNumber(cell) : (parseSleepHours(cell) ?? NaN);
  // Excel keeps a time as a part of a day, so 0.3125 may well be 7:30.
  return hours > 0 && hours < 1 && hours !== 0.5 ? NaN : roundSleepHours(hours);
};

const IN_HOURS = /^(\d+(?:[.,]\d)?)(?:h|hrs?|hours?|horas?)$/;

/** `90`, `90 min`, `90'`, `1:30`, `1h30` and `1.5 h` are alike. */
export const readMinutes = (cell: string): number | null => {
  if (isBlank(cell)) return null;
  const text = tidyFigure(cell).replace(/['’]$/, "");
  const [, hours] = IN_HOURS.exec(text) ?? [];
  return hours ? toNumber(hours) * 60 : (minutesOnClock(text) ?? parseMinutes(text));
};

const TYPE_WORDS: Partial<Record<SessionType, RegExp>> = {
  match: /\b(?:match|game|competition|race|friendly|jogo|partida|competicao|amistoso)\b/,
  gym: /\b(?:gym|strength|weights|lifting|academia|musculacao|forca)\b/,
  rehab: /\b(?:rehab|rehabilitation|physio|reabilitacao|fisioterapia)\b/,
  training:
    /\b(?:training|practice|skills|speed|conditioning|field|pitch|treino|treinamento|campo)\b/,
};

/** The type is only a label, so an unknown one loses no load. */
export const readType = (cell: string): SessionType => {
  if (isBlank(cell)) return "training";
  const text = foldedText(cell);
  const isExported = (type: SessionType) =>
    Object.values(EXPORT_WORDS).some(({ types }) => foldedText(types[type]) === text);
  const types = SESSION_TYPES.filter((type) => isExported(type) || TYPE_WORDS[type]?.test(text));
  return types.find((type) => type !== "training") ?? types[0] ?? "other";
};
