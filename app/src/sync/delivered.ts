import { DAY_MS } from "@athlete-monitor/domain/calendar";
import { LATE_SYNC_DAYS, trustedStamp } from "@athlete-monitor/domain/stamps";
import type { Delivered, Outbox, PendingWrite } from "../storage/formats/outbox";
import { replaces } from "./writeKinds/writeKinds";

/** A delivered write is kept as long as the server would accept it. The server counts whole days. */
const KEPT_MS = (LATE_SYNC_DAYS + 1) * DAY_MS;
/** Each save rewrites the outbox, so a device that rates a large squad keeps only the latest. */
const MOST_KEPT = 2_000;

export const isTooOldToSend = (savedAt: string, now: number): boolean =>
  now - Date.parse(savedAt) > KEPT_MS;

const isPending = ({ pending }: Outbox, id: string) => pending.some((write) => write.id === id);

const outdates = (write: PendingWrite, other: PendingWrite) =>
  write.id === other.id || replaces("replacesDelivered", write, other);

/** Keeps a write that the server has just received, unless it was replaced or discarded on its way. */
export const withDelivered = (outbox: Outbox, sent: PendingWrite, now: number): Outbox => {
  if (!isPending(outbox, sent.id)) return outbox;
  // The server caps a stamp that is ahead. Uncapped, a resend of it would count as a newer save.
  const write = { ...sent, updatedAt: new Date(trustedStamp(sent.updatedAt, now)).toISOString() };
  const others = outbox.delivered.filter((kept) => !outdates(write, kept.write));
  return {
    ...outbox,
    delivered: [...others, { write, at: new Date(now).toISOString() }].slice(-MOST_KEPT),
  };
};

const without = (outbox: Outbox, isGone: (kept: Delivered) => boolean): Outbox =>
  outbox.delivered.some(isGone)
    ? { ...outbox, delivered: outbox.delivered.filter((kept) => !isGone(kept)) }
    : outbox;

export const withoutExpired = (outbox: Outbox, now: number): Outbox =>
  without(outbox, ({ write }) => isTooOldToSend(write.updatedAt, now));

/** Puts delivered writes back at the head of the queue, with the ids and stamps that they had. */
export const withLostRequeued = (outbox: Outbox, lostIds: string[]): Outbox => {
  const isLost = ({ write }: Delivered) =>
    lostIds.includes(write.id) && !isPending(outbox, write.id);
  const lost = outbox.delivered
    .filter(isLost)
    .map(({ write }) => ({ ...write, attempts: 0, isResend: true }))
    .sort((a, b) => (a.updatedAt < b.updatedAt ? -1 : 1));
  if (lost.length === 0) return outbox;
  return { ...without(outbox, isLost), pending: [...lost, ...outbox.pending] };
};
