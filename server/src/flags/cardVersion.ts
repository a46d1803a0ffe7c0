import type { CalendarDate } from "@athlete-monitor/domain/calendar";

/** What a card showed: an earlier date's shows that date's flags, and today's all that stand. */
export interface CardVersion {
  date: CalendarDate;
  isPast: boolean;
  revision: number;
}

export const writeVersion = ({ date, isPast, revision }: CardVersion): string =>
  `${date}${isPast ? "p" : "t"}${revision}`;

export const readVersion = (text: string): CardVersion | undefined => {
  const [, date, view, revision] = /^(\d{4}-\d\d-\d\d)([pt])(\d+)$/.exec(text) ?? [];
  if (!date || Number.isNaN(Date.parse(date))) return undefined;
  return { date, isPast: view === "p", revision: Number(revision) };
};
