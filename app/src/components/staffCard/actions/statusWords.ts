import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { byDisplayName } from "@athlete-monitor/domain/names";
import { STATUSES, periodOn, type StatusPeriod } from "@athlete-monitor/domain/statuses";
import { FREE_DAYS } from "@athlete-monitor/domain/teamWeek";
import type { TFunction } from "i18next";
import type { Formats } from "../../../locales/useFormats";
import { wordFor } from "../../../locales/wordFor";

interface Wording {
  t: TFunction;
  formats: Formats;
}

export const freeDayWord = (t: TFunction, freeDay: string): string =>
  wordFor(FREE_DAYS, freeDay, (known) => t(`availability.freeDays.${known}`));

/** "Out until Fri 13 Mar", or for a period after `date`, "Away from Mon 16 Mar until Tue 17 Mar". */
export const describePeriod = (
  { t, formats }: Wording,
  { status, from, until }: Omit<StatusPeriod, "note">,
  date: CalendarDate,
): string =>
  [
    wordFor(STATUSES, status, (known) => t(`availability.statuses.${known}`)),
    from > date && t("availability.from", { day: formats.day(from) }),
    until && t("availability.until", { day: formats.day(until) }),
  ]
    .filter(Boolean)
    .join(" ");

/** For the head coach: names, statuses and last days. No note and no answer is in it. */
export const availabilityText = (wording: Wording, date: CalendarDate, cards: AthleteCard[]) => {
  const rank = ({ status }: AthleteCard) => STATUSES.findIndex((known) => known === status);
  const lines = [...cards]
    .sort((a, b) => rank(a) - rank(b) || byDisplayName(a, b))
    .map(({ displayName, status, statuses }) => {
      const until = periodOn(statuses, date)?.until ?? null;
      return `${displayName}: ${describePeriod(wording, { status, from: date, until }, date)}`;
    });
  const heading = wording.t("availability.heading", { day: wording.formats.day(date) });
  return [heading, ...lines].join("\n");
};
