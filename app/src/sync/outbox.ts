import type { Outbox, PendingWrite, Setback } from "../storage/formats/outbox";

export const EMPTY_OUTBOX: Outbox = { pending: [], setbacks: [] };

/** A check-in stands in only for those that its form showed: another tab's may say more. */
const takesThePlaceOf = (write: PendingWrite, other: PendingWrite) =>
  write.table === "rating"
    ? other.table === "rating" && other.loadId === write.loadId
    : other.table === "wellness" &&
      other.teamId === write.teamId &&
      other.date === write.date &&
      write.sight?.replaces.includes(other.updatedAt);

/**
 * A newer edit takes the place of a waiting one. It has an id of its own, so a request that is
 * already in flight runs to its end and cannot take the newer edit out with it.
 */
export const withWrite = (outbox: Outbox, write: PendingWrite): Outbox => ({
  ...outbox,
  pending: [...outbox.pending.filter((other) => !takesThePlaceOf(write, other)), write],
});

export const withFailedAttempt = (outbox: Outbox, id: string): Outbox => ({
  ...outbox,
  pending: outbox.pending.map((write) =>
    write.id === id ? { ...write, attempts: write.attempts + 1 } : write,
  ),
});

/** The server has answered. A write that was replaced meanwhile needs no report. */
export const withAnswer = (outbox: Outbox, id: string, setback: Setback | null): Outbox => {
  if (!outbox.pending.some((write) => write.id === id)) return outbox;
  return {
    pending: outbox.pending.filter((write) => write.id !== id),
    setbacks: setback ? [...outbox.setbacks, setback] : outbox.setbacks,
  };
};

export const withoutSetback = (outbox: Outbox, id: string): Outbox => ({
  ...outbox,
  setbacks: outbox.setbacks.filter((setback) => setback.id !== id),
});
