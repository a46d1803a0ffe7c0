import type { CalendarDate } from "../calendar";
import { painParts } from "../pain";
import type { Finding, FlagKind } from "./kinds";

/** An unbroken run of one thing, up to a flag's own day. */
export interface Run {
  /** A pain area, the athlete's words for their pain or a low item. Empty for other kinds. */
  part: string;
  since: CalendarDate;
  days: number;
}

/** What the rules remember of a flag besides what it shows. */
export interface Course {
  runs: Run[];
  /** It asks for a mark, or did until it got one. */
  isNews?: boolean;
  /** Its mark was taken away, so it asks for one whatever its kind's rule says. */
  isReopened?: boolean;
  /** The stamp of the save whose answers it tells. */
  savedAt?: number;
  /** What that save said by itself, while the flag also shows what other saves added. */
  ownFinding?: Finding;
  /** The day's entry has been edited, and no longer raises it. */
  isTakenBack?: boolean;
  /** The day that resolved it, where a change to that day can open it again. */
  resolvedOn?: CalendarDate;
  /** Its value when it was marked. */
  markedValue?: number;
}

/** One athlete's flag, as the rules see it. They have at most one of each kind a day. */
export interface FlagState extends Finding {
  date: CalendarDate;
  kind: FlagKind;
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
  course: { runs: [] },
  raisedAt: now,
  ...UNMARKED,
  resolvedAt: null,
});

export const withCourse = (flag: FlagState, change: Partial<Course>): FlagState => ({
  ...flag,
  course: { ...flag.course, ...change },
});

/** The things that a flag names, each of which has its own run of days. */
export const partsOf = ({
  particulars: { painAreas = [], painWords = null, lowAnswers = [] },
}: Finding): string[] => {
  const parts = [...painParts({ painAreas, painWords }), ...lowAnswers.map(({ item }) => item)];
  return parts.length > 0 ? parts : [""];
};

/** Whether a change on `from` can alter what resolves a flag. */
export const isUnsettled = ({ resolvedAt, course }: FlagState, from: CalendarDate): boolean =>
  resolvedAt === null || (course.resolvedOn ?? "") >= from;

/** Resolved by a day or, without one, open. */
export const resolvedBy = (
  flag: FlagState,
  day: CalendarDate | undefined,
  now: number,
): FlagState =>
  day === flag.course.resolvedOn
    ? flag
    : { ...withCourse(flag, { resolvedOn: day }), resolvedAt: day ? now : null };
