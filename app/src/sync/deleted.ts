import type { Outbox, PendingWrite, Setback } from "../storage/formats/outbox";
import type { Records } from "../storage/formats/records";

/** Whether a deletion that the outbox knows of reaches as far as `instant`. */
export const isDeletedUpTo = ({ dataDeletedAt }: Outbox, instant: string): boolean =>
  dataDeletedAt !== null && instant <= dataDeletedAt;

/** The outbox once its user is known to have asked for deletion at `deletedAt`, on any device. */
export const outboxAfterDeletion = (outbox: Outbox, deletedAt: string): Outbox => {
  if (isDeletedUpTo(outbox, deletedAt)) return outbox;
  const isLater = ({ updatedAt }: PendingWrite) => updatedAt > deletedAt;
  // A stamp may run a little ahead, so when it was delivered counts as well.
  const delivered = outbox.delivered.filter(({ write, at }) => isLater(write) && at > deletedAt);
  const stays = (setback: Setback) =>
    setback.kind === "refused"
      ? isLater(setback.write)
      : setback.kind === "dropped" || delivered.some(({ write }) => write.id === setback.id);
  const neverSent = outbox.pending.filter((write) => !isLater(write) && !write.isResend);
  return {
    pending: outbox.pending.filter(isLater),
    setbacks: [
      ...outbox.setbacks.filter(stays),
      ...neverSent.map(({ id, date }): Setback => ({ kind: "dropped", id, date })),
    ],
    delivered,
    putBack: [],
    dataDeletedAt: deletedAt,
  };
};

const isFromBefore = (deletedAt: string, { updatedAt }: { updatedAt: string | null }) =>
  updatedAt !== null && updatedAt <= deletedAt;

export const holdsDeleted = ({ entries, loads }: Records, deletedAt: string | null): boolean =>
  deletedAt !== null && [...entries, ...loads].some((row) => isFromBefore(deletedAt, row));

/** A new revision, so that a download from before the deletion cannot bring anything back. */
export const recordsAfterDeletion = (records: Records, deletedAt: string): Records => ({
  ...records,
  revision: records.revision + 1,
  entries: records.entries.filter((entry) => !isFromBefore(deletedAt, entry)),
  loads: records.loads.filter((load) => !isFromBefore(deletedAt, load)),
  statuses: [],
});
