import { isAhead } from "@athlete-monitor/domain/stamps";
import type { Draft } from "../storage/formats/draft";
import type { Outbox, PendingWrite, SaveNotice } from "../storage/formats/outbox";
import type { Records } from "../storage/formats/records";
import { stampsIn } from "./shownVersions";
import type { SyncContext } from "./syncContext";

/** Whether a deletion that the outbox knows of reaches as far as `instant`. */
export const isDeletedUpTo = ({ dataDeletedAt }: Outbox, instant: string): boolean =>
  dataDeletedAt !== null && instant <= dataDeletedAt;

/** The outbox once its user is known to have asked for deletion at `deletedAt`, on any device. */
const outboxAfterDeletion = (outbox: Outbox, deletedAt: string): Outbox => {
  if (isDeletedUpTo(outbox, deletedAt)) return outbox;
  const isLater = ({ updatedAt }: PendingWrite) => updatedAt > deletedAt;
  // A stamp may run a little ahead, so when it was delivered counts as well.
  const delivered = outbox.delivered.filter(({ write, at }) => isLater(write) && at > deletedAt);
  const stays = (notice: SaveNotice) =>
    notice.kind === "refused"
      ? isLater(notice.write)
      : notice.kind === "dropped" || delivered.some(({ write }) => write.id === notice.id);
  const neverSent = outbox.pending.filter((write) => !isLater(write) && !write.isResend);
  return {
    ...outbox,
    pending: outbox.pending.filter(isLater),
    notices: [
      ...outbox.notices.filter(stays),
      ...neverSent.map(({ id, date }): SaveNotice => ({ kind: "dropped", id, date })),
    ],
    delivered,
    resentDates: [],
    dataDeletedAt: deletedAt,
  };
};

const isFromBefore = (deletedAt: string, { updatedAt }: { updatedAt: string | null }) =>
  updatedAt !== null && updatedAt <= deletedAt;

export const holdsDeleted = (
  { entries, loads, ownSessions }: Records,
  deletedAt: string | null,
): boolean =>
  deletedAt !== null &&
  [...entries, ...loads, ...ownSessions].some((row) => isFromBefore(deletedAt, row));

/** The revision goes up, so that a download from before the deletion cannot bring anything back. */
const recordsAfterDeletion = (records: Records, deletedAt: string): Records => ({
  ...records,
  revision: records.revision + 1,
  entries: records.entries.filter((entry) => !isFromBefore(deletedAt, entry)),
  loads: records.loads.filter((load) => !isFromBefore(deletedAt, load)),
  ownSessions: records.ownSessions.filter((session) => !isFromBefore(deletedAt, session)),
  statuses: [],
});

const showsDeleted = ({ openedOn }: Draft, deletedAt: string) =>
  typeof openedOn !== "string" && stampsIn(openedOn.shown).some((stamp) => stamp <= deletedAt);

/** An edit holds its entry's answers, so it goes when the entry is deleted on another device. */
const draftAfterDeletion = (stored: Draft | null, deletedAt: string): Draft | null => {
  if (!stored || showsDeleted(stored, deletedAt)) return null;
  const { leftOver, ...form } = stored;
  return leftOver && showsDeleted(leftOver, deletedAt) ? form : stored;
};

/** Drops all that was saved up to the user's last deletion request, and remembers its time. */
export const forgetDeleted = async (
  { outbox, records, draft, now }: SyncContext,
  deletedAt: string | null,
): Promise<void> => {
  const isInFuture = (instant: string | null) =>
    instant !== null && isAhead(Date.parse(instant), now());
  // A future time comes from a server whose clock was wrong, and would drop every real save.
  if (!deletedAt || isInFuture(deletedAt)) return;
  if (isInFuture(outbox.get().dataDeletedAt)) {
    await outbox.update((current) => ({ ...current, dataDeletedAt: null }));
  }
  if (isDeletedUpTo(outbox.get(), deletedAt)) return;
  await draft.update((current) => draftAfterDeletion(current, deletedAt));
  await records.update((current) => recordsAfterDeletion(current, deletedAt));
  // The outbox comes last, because it records that this deletion has been dealt with.
  await outbox.update((current) => outboxAfterDeletion(current, deletedAt));
};
