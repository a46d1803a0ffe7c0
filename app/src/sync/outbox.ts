import type { Outbox, PendingWrite, Setback } from "../storage/formats/outbox";

export const EMPTY_OUTBOX: Outbox = {
  pending: [],
  setbacks: [],
  delivered: [],
  putBack: [],
  dataDeletedAt: null,
};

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

const withSetback = (outbox: Outbox, setback: Setback): Outbox => ({
  ...outbox,
  setbacks: [...withoutSetback(outbox, setback.id).setbacks, setback],
});

/** That a later save stands over an earlier one is no news the second time. A refusal is. */
const withResendAnswer = (outbox: Outbox, write: PendingWrite, setback: Setback | null): Outbox => {
  const { id, date } = write;
  if (!setback || setback.kind === "superseded" || setback.kind === "merged") {
    return { ...outbox, putBack: [...new Set([...outbox.putBack, date])] };
  }
  return setback.kind === "dropped" && write.table === "rating"
    ? withSetback(outbox, { kind: "lost", id, date, rating: write.payload })
    : withSetback(outbox, setback);
};

/** The server has answered. A write that was replaced meanwhile needs no report. */
export const withAnswer = (outbox: Outbox, id: string, setback: Setback | null): Outbox => {
  const write = outbox.pending.find((waiting) => waiting.id === id);
  if (!write) return outbox;
  const rest = { ...outbox, pending: outbox.pending.filter((other) => other !== write) };
  if (write.isResend) return withResendAnswer(rest, write, setback);
  return setback ? withSetback(rest, setback) : rest;
};

/** How many saves the server has not taken: those that wait, and those that it refused. */
export const countUnsent = ({ pending, setbacks }: Outbox): number =>
  pending.length + setbacks.filter(({ kind }) => kind === "refused").length;

export const withoutSetback = (outbox: Outbox, id: string): Outbox => ({
  ...outbox,
  setbacks: outbox.setbacks.filter((setback) => setback.id !== id),
});
