import { CARD_FREE_DAYS, type AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { byDisplayName } from "@athlete-monitor/domain/names";
import {
  STATUSES,
  absenceOn,
  fitnessOn,
  type StatusPeriod,
} from "@athlete-monitor/domain/statuses";
import type { TFunction } from "i18next";
import type { Formats } from "../../../locales/useFormats";
import { wordFor } from "../../../locales/wordFor";

interface Wording {
  t: TFunction;
  formats: Formats;
}

export const freeDayWord = (t: TFunction, freeDay: string): string =>
  wordFor(CARD_FREE_DAYS, freeDay, (known) => t(`availability.freeDays.${known}`));

const statusWord = (t: TFunction, status: string) =>
  wordFor(STATUSES, status, (known) => t(`availability.statuses.${known}`));

/** "Out until Fri 13 Mar", or for a period after `date`, "Away from Mon 16 Mar until Tue 17 Mar". */
export const describePeriod = (
  { t, formats }: Wording,
  { status, from, until }: Omit<StatusPeriod, "note">,
  date: CalendarDate,
): string =>
  [
    statusWord(t, status),
    from > date && t("availability.from", { day: formats.day(from) }),
    until && t("availability.until", { day: formats.day(until) }),
  ]
    .filter(Boolean)
    .join(" ");

/** Nobody is listed as available whose last word was that they are ill or cannot train. */
export const needsAssessing = (card: AthleteCard, date: CalendarDate): boolean =>
  card.awaitsAssessment && (fitnessOn(card.statuses, date)?.status ?? "available") === "available";

/** For the head coach: the counts, and then those who are not available. No note or answer is in it. */
export const availabilityText = (wording: Wording, date: CalendarDate, cards: AthleteCard[]) => {
  const { t, formats } = wording;
  const toAssess = t("availability.toBeAssessed");
  const groupOf = (card: AthleteCard) =>
    card.status === "available" && needsAssessing(card, date)
      ? toAssess
      : statusWord(t, card.status);
  const describe = (card: AthleteCard) => {
    const periods = [absenceOn(card.statuses, date), fitnessOn(card.statuses, date)].flatMap(
      (period) =>
        period && period.status !== "available" ? describePeriod(wording, period, date) : [],
    );
    return `${card.displayName}: ${[...periods, ...(needsAssessing(card, date) ? [toAssess] : [])].join(", ")}`;
  };

  const [available = "", ...others] = STATUSES.map((status) => statusWord(t, status));
  const groups = [...new Set([available, toAssess, ...others, ...cards.map(groupOf)])]
    .map((name) => ({ name, members: cards.filter((card) => groupOf(card) === name) }))
    .filter(({ name, members }) => name === available || members.length > 0);
  return [
    t("availability.heading", { day: formats.day(date) }),
    groups.map(({ name, members }) => `${name} ${members.length}`).join(" · "),
    ...groups.slice(1).flatMap(({ members }) => members.sort(byDisplayName).map(describe)),
  ].join("\n");
};
