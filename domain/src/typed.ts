// What people really type, read like the clean form.

const isDigit = (codePoint: number) => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Unicode keeps each script's digits together, from 0 to 9. */
const latinDigit = (digit: string) => {
  const codePoint = digit.codePointAt(0) ?? 0;
  let first = codePoint;
  while (isDigit(first - 1)) first -= 1;
  return String((codePoint - first) % 10);
};

/** Any script's digits, and full-width or Arabic marks, as they are on a Latin keyboard. */
const inLatinDigits = (typed: string): string =>
  typed
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\p{Nd}/gu, latinDigit)
    .replaceAll("\u066B", ".")
    .replace(/[\u066C\u060C]/g, ",");

/** Lower case, with no space at the ends or beside a mark or letter. */
export const tidyFigure = (typed: string): string =>
  inLatinDigits(typed)
    .trim()
    .toLowerCase()
    .replace(/\s*([^\d\s])\s*/g, "$1");

/** Reads `90`, `90 min` and `90,0` alike, and `1,000` as a thousand; NaN for what is no number. */
export const parseMinutes = (typed: string): number => {
  const text = tidyFigure(typed).replace(/(?:m|mins?|minutes?|minutos?)$/, "");
  if (/^[1-9]\d{0,2}(?:[., ]\d{3})+$/.test(text)) return Number(text.replace(/\D/g, ""));
  return /^-?\d+(?:[.,]\d*)?$/.test(text) ? Number(text.replace(",", ".")) : NaN;
};

const TIME_OF_DAY = /^(\d{1,2}?)(?:[:.,h]?([0-5]\d))?h?(?:([ap])\.?m\.?)?$/;

/** Reads `7:30`, `7.30`, `7h30`, `0730` and `7:30 am` as "07:30"; null for anything else. */
export const parseTimeOfDay = (typed: string): string | null => {
  const [, hour, minutes = "00", half] = TIME_OF_DAY.exec(tidyFigure(typed)) ?? [];
  if (hour === undefined || Number(hour) > (half ? 12 : 23)) return null;
  const hours = half ? (Number(hour) % 12) + (half === "p" ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, "0")}:${minutes}`;
};

/** For telling whether two typings are the same words: keyboards curl quotes and lengthen dashes. */
export const comparableText = (typed: string): string =>
  typed
    .replace(/[‘’‚‛ʼ`´′]/g, "'")
    .replace(/[“”„‟″]/g, '"')
    .replace(/[‐-―−]/g, "-")
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .trim()
    .replace(/\s+/g, " ")
    .toLowerCase();

/** For each character of a code, the Cyrillic and Greek capitals that are drawn like it. */
const LOOK_ALIKES = Object.entries({
  3: "\u0417",
  A: "\u0410\u0391",
  C: "\u0421\u03F9",
  E: "\u0415\u0395",
  F: "\u03DC",
  H: "\u041D\u0397",
  J: "\u0408\u037F",
  K: "\u041A\u039A",
  M: "\u041C\u039C",
  N: "\u039D",
  P: "\u0420\u03A1",
  T: "\u0422\u03A4",
  W: "\u051C",
  X: "\u0425\u03A7",
  Y: "\u0423\u04AE\u03A5",
});

const latinLookAlike = (letter: string) =>
  LOOK_ALIKES.find(([, others]) => others.includes(letter))?.[0] ?? letter;

/** A code as it was made, from any case, width or script, and with any spaces or dashes. */
export const plainCode = (typed: string): string =>
  inLatinDigits(typed.toUpperCase().replace(/[^ -~]/g, latinLookAlike))
    .replace(/[\s\-‐-―−ー]/g, "")
    .toUpperCase();

/** False for text made only of spaces, controls, lone marks, and the letters that are drawn blank. */
export const isVisible = (text: string): boolean =>
  /[^\s\p{Cc}\p{M}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u.test(text);

/** Letters that Unicode does not take apart, as they are typed on a keyboard that lacks them. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: "ae",
  đ: "d",
  ð: "d",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
  ς: "σ",
};

/** For finding a name however it is typed: "João" and "JOAO" fold alike. */
export const foldedText = (typed: string): string =>
  comparableText(typed)
    .normalize("NFD")
    .replace(/[\u0300-\u036F]/g, "")
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);

/** Whether a name holds every word of a search, in any order. An empty search finds everyone. */
export const matchesSearch = (name: string, search: string): boolean => {
  if (search === "") return true;
  const folded = foldedText(name);
  return foldedText(search)
    .split(" ")
    .every((word) => folded.includes(word));
};
