import { DAY_MS } from "@athlete-monitor/domain/calendar";
import { LATE_SYNC_DAYS, trustedStamp } from "@athlete-monitor/domain/stamps";
import type { Delivered, Outbox, PendingWrite } from "../storage/formats/outbox";

/** As long as the server would take a write, which counts whole dates. It remembers ids for longer. */
const KEPT_MS = (LATE_SYNC_DAYS + 1) * DAY_MS;

export const isTooOldToSend = (savedAt: string, now: number): boolean =>
  now - Date.parse(savedAt) > KEPT_MS;

const isPending = ({ pending }: Outbox, id: string) => pending.some((write) => write.id === id);

/** A rating's last version says it all. Each check-in also says what it took back, so all are kept. */
const outdates = (write: PendingWrite, other: PendingWrite) =>
  write.id === other.id ||
  (write.table === "rating" &&
    other.table === "rating" &&
    write.loadId === other.loadId &&
    write.updatedAt >= other.updatedAt);

/** Keeps a write that the server has just taken, unless it was replaced or discarded on its way. */
export const withDelivered = (outbox: Outbox, sent: PendingWrite, now: number): Outbox => {
  if (!isPending(outbox, sent.id)) return outbox;
  // The stamp as the server believed it. From a clock that ran ahead, it would count as new again.
  const write = { ...sent, updatedAt: new Date(trustedStamp(sent.updatedAt, now)).toISOString() };
  const others = outbox.delivered.filter((kept) => !outdates(write, kept.write));
  return { ...outbox, delivered: [...others, { write, at: new Date(now).toISOString() }] };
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
