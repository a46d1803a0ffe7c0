import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { deviceTimeZone } from "../device/locale";
import { clock } from "../state/network/connection";
import { SignedInContext } from "../state/account/useSignedIn";

const LOCALES: Record<string, string> = { en: "en-GB", pt: "pt-BR" };

const yearOf = (date: CalendarDate) => date.slice(0, 4);

const createFormats = (locale: string, thisYear: string) => {
  // Each formatter is slow to build, so only on first use.
  const dateFormat = (options: Intl.DateTimeFormatOptions) => {
    let format: Intl.DateTimeFormat | undefined;
    // A calendar date parses as midnight UTC; in the phone's zone it could show as the day before.
    return (date: CalendarDate) =>
      (format ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" })).format(
        Date.parse(date),
      );
  };
  const namingOtherYears = (options: Intl.DateTimeFormatOptions) => {
    const [plain, withYear] = [dateFormat(options), dateFormat({ ...options, year: "numeric" })];
    return (date: CalendarDate) => (yearOf(date) === thisYear ? plain : withYear)(date);
  };
  const numberFormats = new Map<number, Intl.NumberFormat>();

  return {
    locale,
    /** "Monday" */
    longWeekday: dateFormat({ weekday: "long" }),
    /** "Mon" */
    weekday: dateFormat({ weekday: "short" }),
    /** "9 Mar" */
    dayAndMonth: namingOtherYears({ day: "numeric", month: "short" }),
    /** "9 Mar" in any year, for an axis of recent days that has no room for more. */
    tick: dateFormat({ day: "numeric", month: "short" }),
    /** "Mon 9 Mar" */
    day: namingOtherYears({ weekday: "short", day: "numeric", month: "short" }),
    /** "Mon 9 Mar, 07:30", on the phone's clock. */
    moment: (instant: number | string) => {
      const [at, timeZone] = [new Date(instant), deviceTimeZone()];
      return at.toLocaleString(locale, {
        weekday: "short",
        day: "numeric",
        month: "short",
        year: yearOf(dateIn(timeZone, at.getTime())) === thisYear ? undefined : "numeric",
        hour: "2-digit",
        minute: "2-digit",
        timeZone,
      });
    },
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

const formatsMade: Record<string, Formats> = {};

/** Dates and numbers in the app's language. A date in another year than the team's today has its year. */
export const useFormats = (): Formats => {
  const { language } = useTranslation().i18n;
  const teamZone = useContext(SignedInContext)?.me.team?.timezone ?? "UTC";
  // Read, not followed: a subscription for each date on a dashboard would slow it for one night a year.
  const year = yearOf(dateIn(teamZone, clock.now()));
  return (formatsMade[`${language} ${year}`] ??= createFormats(
    LOCALES[language] ?? language,
    year,
  ));
};
