import moment from "moment-timezone";
import type { DateOrder } from "../api/imports";
import { utcDate, type CalendarDate } from "../calendar";
import { dateIn } from "../teamDay";
import { foldedText } from "../typed";
import { remembered } from "./remembered";

const TIME =
  /(?:^|[\sT,_])(\d{1,2})[:h](\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s?(?:([ap])\.?\s?m\b\.?)?\s?(z|[a-z]{2,5})?\s?(?:[+-]\d{1,2}(?::?\d\d)?)?$/i;
const IN_UTC = /(?:\dz|utc|\+00:?00)$/i;

/** A timestamp's day as it is written, and its seconds since midnight. */
export const splitTime = (cell: string): { day: string; seconds: number } => {
  const time = TIME.exec(cell);
  if (!time) return { day: cell, seconds: 0 };
  const [, hour, minute, second = 0, half] = time;
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const seconds = hours * 3600 + Number(minute) * 60 + Number(second);
  return { day: cell.slice(0, time.index), seconds };
};

// prettier-ignore
const MONTHS = [
  "january janeiro", "february fevereiro", "march marco", "april abril", "may maio", "june junho",
  "july julho", "august agosto", "september setembro", "october outubro", "november novembro",
  "december dezembro",
].map((names) => names.split(" "));

const FILLER =
  /^(?:st|nd|rd|th|o|of|de|at|as|feira|(?:mon|tue|wed|thu|fri|sat|sun|seg|ter|qua|qui|sex|sab|dom)[a-z]*)$/;

const inEnglish = (word: string) =>
  MONTHS.find((names) => word.length > 2 && names.some((name) => name.startsWith(word)))?.[0] ??
  word;

/** "Sáb., 1º de mar. de 2025" is "1 march 2025". */
export const partsOf = (day: string): string[] =>
  (foldedText(day).match(/\d+|\p{L}+/gu) ?? []).filter((part) => !FILLER.test(part)).map(inEnglish);

const withEitherYear = (format: string) => [`${format} YYYY`, `${format} YY`];
const PLAIN_FORMATS = [
  ...["YYYY MM DD", "YYYYMMDD", "YYYY MMMM DD"],
  ...["DD MMMM", "MMMM DD"].flatMap(withEitherYear),
];
const FORMATS: Record<DateOrder, string[]> = {
  dmy: [...PLAIN_FORMATS, ...withEitherYear("DD MM")],
  mdy: [...PLAIN_FORMATS, ...withEitherYear("MM DD")],
};

/** An earlier year is a typo, a date of birth or a spreadsheet's zero. */
const FIRST_YEAR = 2000;

const parseDay = (day: string, order: DateOrder): CalendarDate | null => {
  const parts = partsOf(day);
  if (parts.length !== 3 && !/^\d{8}$/.test(day)) return null;
  const text = parts.map((part) => part.padStart(2, "0")).join(" ");
  // Only formats of the text's shape are tried, since each try is slow.
  const shape = text.replace(/\p{L}+/gu, "a").replace(/\d/g, "0");
  const formats = FORMATS[order].filter(
    (format) => format.replace("MMMM", "a").replace(/[DMY]/g, "0") === shape,
  );
  if (formats.length === 0) return null;
  const date = moment.utc(text, formats, "en", true);
  return date.isValid() && date.year() >= FIRST_YEAR ? utcDate(date.valueOf()) : null;
};

/** Reads days without their time, and gives null for what is no date in this order. */
export const dayReader = (order: DateOrder) => remembered((day) => parseDay(day, order));

/** A timestamp's day is the one that is written, unless it is in UTC: then it is the team's. */
export const timestampReader = (order: DateOrder, timezone: string) => {
  const readDay = dayReader(order);
  return (cell: string): { date: CalendarDate; instant: number } | null => {
    const { day, seconds } = splitTime(cell);
    const date = readDay(day);
    if (!date) return null;
    const instant = Date.parse(date) + seconds * 1000;
    // Programs write a plain date as midnight in UTC.
    return { date: seconds > 0 && IN_UTC.test(cell) ? dateIn(timezone, instant) : date, instant };
  };
};
