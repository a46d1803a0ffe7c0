import { FLAG_KINDS, type Flag, type FlagChip, type FlagKind } from "./api/flags";
import type { AthleteCard } from "./api/monitoring";
import { HOUR_MS, daysBetween, type CalendarDate } from "./calendar";

/** How long after it was raised a resolved flag that nobody acknowledged stays on the card. */
export const UNSEEN_FLAG_MS = 48 * HOUR_MS;

/** A stored flag, beside the entry of its date as that now stands. */
export interface FlagRecord {
  id: string;
  date: CalendarDate;
  kind: FlagKind;
  value: number;
  total: number | null;
  usual: number | null;
  painArea: string | null;
  acknowledgedAt: number | null;
  resolvedAt: number | null;
  entryTotal: number | null;
  entryPainArea: string | null;
  entrySyncedLate: number | null;
}

const flagStatus = ({ resolvedAt, acknowledgedAt }: FlagRecord): Flag["status"] => {
  if (resolvedAt !== null) return "resolved";
  return acknowledgedAt === null ? "open" : "acknowledged";
};

const wasEdited = ({ kind, total, entryTotal, entryPainArea }: FlagRecord) =>
  kind === "pain_reported" ? entryPainArea === null : total !== null && total !== entryTotal;

export const describeFlag = (record: FlagRecord): Flag => ({
  id: record.id,
  date: record.date,
  kind: record.kind,
  value: record.value,
  status: flagStatus(record),
  acknowledgedAt:
    record.acknowledgedAt === null ? null : new Date(record.acknowledgedAt).toISOString(),
  total: record.total,
  usual: record.usual,
  painArea: record.painArea,
  editedTo: wasEdited(record) ? record.entryTotal : null,
  syncedLate: record.kind !== "high_acwr" && record.entrySyncedLate === 1,
  checkedInLate: record.kind === "missing_checkin" && record.entryTotal !== null,
});

/**
 * One chip a kind from the flags on an athlete's card, most pressing first. A silence can last for
 * years, so its days are counted from `silentSince` and only its newest flags need be given.
 */
export const chipsOf = (
  records: readonly FlagRecord[],
  silentSince: CalendarDate | null,
): FlagChip[] =>
  FLAG_KINDS.flatMap((kind) => {
    const ofKind = records.filter((record) => record.kind === kind);
    if (ofKind.length === 0) return [];
    const newest = ofKind.reduce((a, b) => (a.date > b.date ? a : b));
    if (kind === "missing_checkin") {
      const days = daysBetween(silentSince ?? newest.date, newest.date) + 1;
      return { ...describeFlag(newest), days };
    }
    // An earlier day that synced after the acknowledgement has still not been seen.
    const isSeen = ofKind.every((record) => record.acknowledgedAt !== null);
    const shown = isSeen ? newest : { ...newest, acknowledgedAt: null };
    return { ...describeFlag(shown), days: ofKind.length };
  });

/** Lower is more pressing: unseen flags by kind, then seen ones, then late check-ins, then none. */
const urgencyOf = ({ flags }: AthleteCard): number => {
  const kinds = FLAG_KINDS.length;
  const rank = ({ kind, acknowledgedAt, checkedInLate }: FlagChip) =>
    checkedInLate ? 2 * kinds : FLAG_KINDS.indexOf(kind) + (acknowledgedAt === null ? 0 : kinds);
  return Math.min(2 * kinds + 1, ...flags.map(rank));
};

const names = new Intl.Collator("en", { numeric: true });

export const byDisplayName = (a: { displayName: string }, b: { displayName: string }): number =>
  names.compare(a.displayName, b.displayName);

export const inReadingOrder = (cards: readonly AthleteCard[]): AthleteCard[] =>
  cards
    .map((card) => ({ card, urgency: urgencyOf(card) }))
    .sort((a, b) => a.urgency - b.urgency || byDisplayName(a.card, b.card))
    .map(({ card }) => card);
