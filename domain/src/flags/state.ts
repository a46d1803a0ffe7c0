import type { Particulars } from "../api/flags";
import type { CalendarDate } from "../calendar";
import type { Finding, FlagKind } from "./kinds";

/** What the rules remember of a flag besides what it shows. */
export interface Course {
  /** The day's entry has been edited, and no longer raises it. */
  isTakenBack?: boolean;
}

/** One athlete's flag, as the rules see it. They have at most one of each kind a day. */
export interface FlagState {
  date: CalendarDate;
  kind: FlagKind;
  value: number;
  particulars: Particulars;
  course: Course;
  raisedAt: number;
  acknowledgedAt: number | null;
  acknowledgedBy: string | null;
  resolvedAt: number | null;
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
  course: {},
  raisedAt: now,
  ...UNMARKED,
  resolvedAt: null,
});

/** Resolves the flags of a kind that are older than a date on which it was clear. */
export const resolveBefore = (
  flags: readonly FlagState[],
  kind: FlagKind,
  clearOn: CalendarDate,
  now: number,
): FlagState[] =>
  flags.map((flag) =>
    flag.kind === kind && flag.date < clearOn && flag.resolvedAt === null
      ? { ...flag, resolvedAt: now }
      : flag,
  );
