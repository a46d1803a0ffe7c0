import { NO_PARTICULARS, type Flag, type FlagChip, type KnownChip } from "../api/flags";
import type { AthleteCard } from "../api/monitoring";
import { HOUR_MS } from "../calendar";
import { byDisplayName } from "../names";
import { FLAG_KINDS, isAbsence, isFromEntry, type FlagKind } from "./kinds";
import type { FlagState } from "./state";

/** How long after it was raised a resolved flag that nobody acknowledged stays on the card. */
export const UNSEEN_FLAG_MS = 48 * HOUR_MS;

/** A stored flag, beside the entry of its date as that now stands. */
export interface FlagRecord extends FlagState {
  id: string;
  entry: { total: number; syncedLate: boolean } | null;
  /** Set on the newest flag of a silence, which is read alone and stands for them all. */
  days?: number;
}

const flagStatus = ({ resolvedAt, acknowledgedAt }: FlagState): Flag["status"] => {
  if (resolvedAt !== null) return "resolved";
  return acknowledgedAt === null ? "open" : "acknowledged";
};

export const describeFlag = (record: FlagRecord): Flag & { kind: FlagKind } => {
  const { id, date, kind, value, particulars, course, entry, acknowledgedAt } = record;
  const isEdited = course.isTakenBack || (particulars.total && particulars.total !== entry?.total);
  return {
    id,
    date,
    kind,
    value,
    status: flagStatus(record),
    acknowledgedAt: acknowledgedAt === null ? null : new Date(acknowledgedAt).toISOString(),
    ...NO_PARTICULARS,
    ...particulars,
    editedTo: isEdited && entry ? entry.total : null,
    syncedLate: (isFromEntry(kind) || isAbsence(kind)) && entry?.syncedLate === true,
    checkedInLate: isAbsence(kind) && entry !== null,
  };
};

/** It stands, or it resolved before anyone saw it and stays for a while. */
export const isOnCard = (flag: FlagState, now: number): boolean =>
  flag.resolvedAt === null ||
  (flag.acknowledgedAt === null && !isAbsence(flag.kind) && flag.raisedAt > now - UNSEEN_FLAG_MS);

/** An athlete's newest flag of each kind, most pressing first. It is seen once all its days are. */
export const chipsOf = (records: readonly FlagRecord[]): KnownChip[] =>
  FLAG_KINDS.flatMap((kind) => {
    const run = records.filter((record) => record.kind === kind);
    if (run.length === 0) return [];
    const newest = run.reduce((a, b) => (a.date > b.date ? a : b));
    const isUnseen = run.some(({ acknowledgedAt }) => acknowledgedAt === null);
    const shown = describeFlag(isUnseen ? { ...newest, acknowledgedAt: null } : newest);
    return { ...shown, days: newest.days ?? run.length };
  });

/** Marks one flag as seen and, `withEarlier`, the earlier days that its chip stands for. */
export const acknowledge = (
  flags: readonly FlagState[],
  { date, kind, withEarlier }: Pick<FlagState, "date" | "kind"> & { withEarlier: boolean },
  userId: string,
  now: number,
): FlagState[] =>
  flags.map((flag) => {
    const isMeant = flag.date === date || (withEarlier && flag.date < date && isOnCard(flag, now));
    return flag.kind === kind && isMeant && flag.acknowledgedAt === null
      ? { ...flag, acknowledgedAt: now, acknowledgedBy: userId }
      : flag;
  });

/** Lower is more pressing: unseen flags by kind, then seen ones, then late check-ins, then none. */
const urgencyOf = ({ flags }: AthleteCard): number => {
  const kinds = FLAG_KINDS.length;
  const rank = ({ kind, acknowledgedAt, checkedInLate }: FlagChip) =>
    checkedInLate
      ? 2 * kinds
      : FLAG_KINDS.findIndex((known) => known === kind) + (acknowledgedAt === null ? 0 : kinds);
  return Math.min(2 * kinds + 1, ...flags.map(rank));
};

export const inReadingOrder = <Card extends AthleteCard>(cards: readonly Card[]): Card[] =>
  cards
    .map((card) => ({ card, urgency: urgencyOf(card) }))
    .sort((a, b) => a.urgency - b.urgency || byDisplayName(a.card, b.card))
    .map(({ card }) => card);
