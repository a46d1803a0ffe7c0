import type { KnownChip } from "@athlete-monitor/domain/api/flags";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type { OldestShown } from "@athlete-monitor/domain/flags/onCard";

/** What a card showed: an earlier date's shows that date's flags, and today's all that stand. */
export interface CardVersion {
  date: CalendarDate;
  isPast: boolean;
  revision: number;
  /** With this, a mark that is repeated leaves alone the older messages that the first brought up. */
  oldestShown: OldestShown;
}

/** Such as "2026-03-09t4", or with older comments waiting "2026-03-09t4,comment_left:2026-02-23". */
export const writeVersion = (
  { date, isPast, revision }: Omit<CardVersion, "oldestShown">,
  chips: readonly KnownChip[],
): string =>
  chips.reduce(
    (text, chip) => (chip.earlierCount ? `${text},${chip.kind}:${chip.date}` : text),
    `${date}${isPast ? "p" : "t"}${revision}`,
  );

const VERSION = /^(\d{4}-\d\d-\d\d)([pt])(\d+)((?:,\w+:\d{4}-\d\d-\d\d)*)$/;

export const readVersion = (text: string): CardVersion | undefined => {
  const [, date, view, revision, limits = ""] = VERSION.exec(text) ?? [];
  if (!date || Number.isNaN(Date.parse(date))) return undefined;
  const pairs = limits
    .split(",")
    .slice(1)
    .map((limit) => limit.split(":"));
  const oldestShown = Object.fromEntries(pairs) as OldestShown;
  return { date, isPast: view === "p", revision: Number(revision), oldestShown };
};
