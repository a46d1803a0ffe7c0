import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { useTranslation } from "react-i18next";
import { deviceTimeZone } from "../device/locale";

const LOCALES: Record<string, string> = { en: "en-GB", pt: "pt-BR" };

const createFormats = (locale: string) => {
  // Each formatter is slow to build, so only on first use.
  const dateFormat = (options: Intl.DateTimeFormatOptions) => {
    let format: Intl.DateTimeFormat | undefined;
    // A calendar date parses as midnight UTC; in the phone's zone it could show as the day before.
    return (date: CalendarDate) =>
      (format ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" })).format(
        Date.parse(date),
      );
  };
  const numberFormats = new Map<number, Intl.NumberFormat>();

  return {
    locale,
    /** "Monday" */
    longWeekday: dateFormat({ weekday: "long" }),
    /** "Mon" */
    weekday: dateFormat({ weekday: "short" }),
    /** "9 Mar" */
    dayAndMonth: dateFormat({ day: "numeric", month: "short" }),
    /** "Mon 9 Mar" */
    day: dateFormat({ weekday: "short", day: "numeric", month: "short" }),
    /** "Mon 9 Mar, 07:30", on the phone's clock. */
    moment: (instant: number | string) =>
      new Date(instant).toLocaleString(locale, {
        weekday: "short",
        day: "numeric",
        month: "short",
        hour: "2-digit",
        minute: "2-digit",
        timeZone: deviceTimeZone(),
      }),
    /** "07:30", on the phone's clock. */
    time: (instant: number | string) =>
      new Date(instant).toLocaleTimeString(locale, {
        hour: "2-digit",
        minute: "2-digit",
        timeZone: deviceTimeZone(),
      }),
    /** Up to two decimals, and at least `decimals`. */
    number: (value: number, decimals = 0) => {
      const format =
        numberFormats.get(decimals) ??
        new Intl.NumberFormat(locale, {
          minimumFractionDigits: decimals,
          maximumFractionDigits: 2,
        });
      numberFormats.set(decimals, format);
      return format.format(value);
    },
  };
};

export type Formats = ReturnType<typeof createFormats>;

const formatsByLanguage: Record<string, Formats> = {};

/** Dates and numbers in the app's language. */
export const useFormats = (): Formats => {
  const { language } = useTranslation().i18n;
  return (formatsByLanguage[language] ??= createFormats(LOCALES[language] ?? language));
};
