import type { FlagKind } from "./api/flags";
import { addDays, datesBetween, type CalendarDate } from "./calendar";
import type { Workload } from "./load";
import { checkInDeadline, dateIn, endOfDay } from "./teamDay";
import { baselineBefore, usualTotal, type Baseline, type DatedTotal } from "./wellness";

const LOW_TOTAL = 12;
const DROP_PERCENT = 20;

/** The kinds that an entry raises, and that a later entry without their condition resolves. */
export const ENTRY_FLAG_KINDS = ["low_wellness", "wellness_drop", "pain_reported"] as const;

/** A condition that holds on a date, with the figures that explain it. */
export interface Finding {
  date: CalendarDate;
  kind: FlagKind;
  value: number;
  total?: number;
  usual?: number;
  painArea?: string;
}

export interface EntryFacts extends DatedTotal {
  painArea: string | null;
}

// In integers, because 1 − 16/20 ≥ 0.2 is false in floating point.
const isDrop = (total: number, { sum, count }: Baseline) =>
  100 * total * count <= (100 - DROP_PERCENT) * sum;

const findingsOf = ({ date, total, painArea }: EntryFacts, baseline: Baseline | null) => {
  const findings: Finding[] = [];
  const totals = { total, usual: baseline ? usualTotal(baseline) : undefined };
  if (total <= LOW_TOTAL) findings.push({ date, kind: "low_wellness", value: total, ...totals });
  if (baseline && isDrop(total, baseline)) {
    const percentBelow = (100 * (baseline.sum - total * baseline.count)) / baseline.sum;
    findings.push({ date, kind: "wellness_drop", value: percentBelow, ...totals });
  }
  if (painArea) findings.push({ date, kind: "pain_reported", value: 1, painArea });
  return findings;
};

export interface EntryReview {
  raised: Finding[];
  /** For each kind, the last date that is clear of it. Earlier flags of that kind resolve. */
  clearOn: Map<FlagKind, CalendarDate>;
}

/**
 * What saving an entry does to the flags. `others` are the athlete's other entries from 28 days
 * before it onwards, oldest first: a late entry moves the mean of the days after it.
 */
export const reviewEntry = (saved: EntryFacts, others: readonly EntryFacts[]): EntryReview => {
  const entries = [saved, ...others];
  const review: EntryReview = { raised: [], clearOn: new Map() };
  for (const entry of entries.filter(({ date }) => date >= saved.date)) {
    const findings = findingsOf(entry, baselineBefore(entry.date, entries));
    review.raised.push(
      ...findings.filter(({ kind }) => entry === saved || kind === "wellness_drop"),
    );
    for (const kind of ENTRY_FLAG_KINDS) {
      if (!findings.some((found) => found.kind === kind)) review.clearOn.set(kind, entry.date);
    }
    review.clearOn.set("missing_checkin", entry.date);
  }
  return review;
};

export const highRatioFindings = (
  days: readonly (Pick<Workload, "acwr" | "riskBand"> & { date: CalendarDate })[],
): Finding[] =>
  days.flatMap(({ date, acwr, riskBand }) =>
    riskBand === "high" && acwr !== null ? [{ date, kind: "high_acwr", value: acwr }] : [],
  );

/** The last date from `from` to `today` whose ratio is not high. Earlier high_acwr flags resolve. */
export const lastCalmDate = (
  highDates: readonly CalendarDate[],
  from: CalendarDate,
  today: CalendarDate,
): CalendarDate | undefined => {
  let date = today;
  while (highDates.includes(date)) date = addDays(date, -1);
  return date >= from ? date : undefined;
};

export interface Deadline {
  date: CalendarDate;
  at: number;
}

/** The check-in deadlines that fall after `since`, up to and including `now`. */
export const deadlinesBetween = (timeZone: string, since: number, now: number): Deadline[] =>
  datesBetween(dateIn(timeZone, since), dateIn(timeZone, now))
    .map((date) => ({ date, at: checkInDeadline(timeZone, date) }))
    .filter(({ at }) => at > since && at <= now);

/** The next noon or midnight: the only instants at which time alone changes a flag. */
export const nextFlagChange = (timeZone: string, now: number): number => {
  const today = dateIn(timeZone, now);
  const deadline = checkInDeadline(timeZone, today);
  return now < deadline ? deadline : endOfDay(timeZone, today);
};

export interface Attendance {
  /** When the person became an athlete of this team. */
  roleSince: number;
  dataDeletedAt: number | null;
  entries: readonly { date: CalendarDate; firstSavedAt: number }[];
}

/** The deadlines that an athlete was there for and did not meet. */
export const missedCheckIns = (
  timeZone: string,
  deadlines: readonly Deadline[],
  { roleSince, dataDeletedAt, entries }: Attendance,
): Finding[] => {
  const deletedOn = dataDeletedAt === null ? "" : dateIn(timeZone, dataDeletedAt);
  return deadlines
    .filter(({ date, at }) => roleSince < at && date > deletedOn)
    .filter(({ date, at }) => !entries.some((e) => e.date === date && e.firstSavedAt < at))
    .map(({ date }) => ({ date, kind: "missing_checkin", value: 0 }));
};
