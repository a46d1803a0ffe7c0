import { FLAG_KINDS, type Flag, type FlagChip } from "./api/flags";
import type { AthleteCard } from "./api/monitoring";
import { HOUR_MS } from "./calendar";

/** How long after it was raised a resolved flag that nobody acknowledged stays on the card. */
export const UNSEEN_FLAG_MS = 48 * HOUR_MS;

/** What a flag says, as it is stored and as it is sent. */
export type FlagFacts = Pick<
  Flag,
  "id" | "date" | "kind" | "value" | "total" | "usual" | "painArea"
>;

/** A stored flag, beside the entry of its date as that now stands. */
export interface FlagRecord extends FlagFacts {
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

/** An athlete's newest flag of one kind, standing for all of that kind on the card. */
export interface ChipRecord extends FlagRecord {
  days: number;
  unseenDays: number;
}

/** Most pressing first. An earlier day that synced after the acknowledgement reopens its chip. */
export const chipsOf = (records: readonly ChipRecord[]): FlagChip[] =>
  records
    .map((record) => {
      const shown = record.unseenDays > 0 ? { ...record, acknowledgedAt: null } : record;
      return Object.assign(describeFlag(shown), { days: record.days });
    })
    .sort((a, b) => FLAG_KINDS.indexOf(a.kind) - FLAG_KINDS.indexOf(b.kind));

/** Lower is more pressing: unseen flags by kind, then seen ones, then late check-ins, then none. */
const urgencyOf = ({ flags }: AthleteCard): number => {
  const kinds = FLAG_KINDS.length;
  const rank = ({ kind, acknowledgedAt, checkedInLate }: FlagChip) =>
    checkedInLate ? 2 * kinds : FLAG_KINDS.indexOf(kind) + (acknowledgedAt === null ? 0 : kinds);
  return Math.min(2 * kinds + 1, ...flags.map(rank));
};

// Made on first use, because it would otherwise add to every launch of the app.
let names: Intl.Collator | undefined;

export const byDisplayName = (a: { displayName: string }, b: { displayName: string }): number =>
  (names ??= new Intl.Collator("en", { numeric: true })).compare(a.displayName, b.displayName);

export const inReadingOrder = <Card extends AthleteCard>(cards: readonly Card[]): Card[] =>
  cards
    .map((card) => ({ card, urgency: urgencyOf(card) }))
    .sort((a, b) => a.urgency - b.urgency || byDisplayName(a.card, b.card))
    .map(({ card }) => card);
