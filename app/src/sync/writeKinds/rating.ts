import type { SessionLoad } from "@athlete-monitor/domain/api/sessions";
import { sessionLoad } from "@athlete-monitor/domain/load";
import { supersedes } from "@athlete-monitor/domain/stamps";
import type { PendingRating, SaveNotice } from "../../storage/formats/outbox";
import type { Records } from "../../storage/formats/records";
import { holdsRating } from "../holdsRating";
import { withLoad } from "../records";
import { queueFields, type WriteKind } from "./writeKind";

const stampOfLoad = ({ loads }: Records, { loadId }: { loadId: string }) =>
  loads.find(({ id }) => id === loadId)?.updatedAt;

const withQueuedRating = (records: Records, write: PendingRating): Records => {
  const { loadId, updatedAt, payload: rating } = write;
  const stored = stampOfLoad(records, write);
  if (stored && !supersedes(Date.parse(updatedAt), Date.parse(stored))) return records;
  const own = { updatedAt, isByStaff: false, isDisputed: false, overruled: null };
  return withLoad(
    records,
    loadId,
    "skipped" in rating
      ? { ...own, status: "skipped", rpe: null, load: 0 }
      : { ...own, status: "rated", ...rating, load: sessionLoad(rating.rpe, rating.minutes) },
  );
};

const noticeFor = ({ id, date, payload }: PendingRating, load: SessionLoad): SaveNotice | null => {
  // A rating that staff overruled is not lost. The load holds both, and has a notice of its own.
  if (holdsRating(load, payload) || load.isByStaff) return null;
  if (load.status === "pending") return { kind: "postponed", id, date };
  return { kind: "superseded", id, date, rating: payload };
};

export const ratingKind: WriteKind<PendingRating> = {
  editedStamp: stampOfLoad,
  replacesPending: (write, earlier) => write.loadId === earlier.loadId,
  replacesDelivered: (write, other) =>
    write.loadId === other.loadId && write.updatedAt >= other.updatedAt,
  applyPending: (records, writes) => writes.reduce(withQueuedRating, records),

  send: async (client, write) => {
    const { sessionLoad: load } = await client.call("saveRating", {
      params: { id: write.loadId },
      body: { ...write.payload, sessionDate: write.date, ...queueFields(write) },
    });
    return {
      notice: noticeFor(write, load),
      remember: (records) => withLoad(records, load.id, load),
    };
  },

  // The restore has lost the session as well, so the athlete is shown the rating to pass on.
  forbiddenResendNotice: ({ id, date, payload }) => ({ kind: "lost", id, date, rating: payload }),
  listed: ({ payload }) => ({ rating: payload }),
};
