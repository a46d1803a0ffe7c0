import type { CalendarDate } from "../calendar";
import { painParts } from "../pain";
import type { Finding, Tracking } from "./finding";
import type { FlagKind } from "./kinds";

/** One athlete's flag, as the rules see it. They have at most one of each kind a day. */
export interface FlagState extends Finding {
  date: CalendarDate;
  kind: FlagKind;
  tracking: Tracking;
  raisedAt: number;
  acknowledgedAt: number | null;
  acknowledgedBy: string | null;
  resolvedAt: number | null;
  /** Until when today's card reads it, or null if the card has no need of it. See `onCard.ts`. */
  shownUntil: number | null;
}

export const UNMARKED = { acknowledgedAt: null, acknowledgedBy: null };

export const newFlag = (
  date: CalendarDate,
  kind: FlagKind,
  finding: Finding,
  now: number,
): FlagState => ({
  date,
  kind,
  ...finding,
  tracking: { runs: [] },
  raisedAt: now,
  ...UNMARKED,
  resolvedAt: null,
  shownUntil: null,
});

export const withTracking = (flag: FlagState, change: Partial<Tracking>): FlagState => ({
  ...flag,
  tracking: { ...flag.tracking, ...change },
});

export const oldestFirst = (a: { date: CalendarDate }, b: { date: CalendarDate }): number =>
  Number(a.date > b.date) - Number(a.date < b.date);

export const asksForMark = ({
  tracking,
  acknowledgedAt,
}: Pick<FlagState, "tracking" | "acknowledgedAt">): boolean =>
  tracking.isNews === true && acknowledgedAt === null && !tracking.isTalkedAbout;

/** The things that a flag names, each of which has its own run of days. */
export const partsOf = ({
  particulars: { painAreas = [], painWords = null, lowAnswers = [] },
}: Finding): string[] => {
  const parts = [...painParts({ painAreas, painWords }), ...lowAnswers.map(({ item }) => item)];
  return parts.length > 0 ? parts : [""];
};

/** Whether a change on `from` can alter what resolves a flag. */
export const isUnsettled = ({ resolvedAt, tracking }: FlagState, from: CalendarDate): boolean =>
  resolvedAt === null || (tracking.resolvedOn ?? "") >= from;

/** The flag as resolved by `day`, or as unresolved if there is no such day. */
export const resolvedBy = (
  flag: FlagState,
  day: CalendarDate | undefined,
  now: number,
): FlagState =>
  day === flag.tracking.resolvedOn
    ? flag
    : { ...withTracking(flag, { resolvedOn: day }), resolvedAt: day ? now : null };
