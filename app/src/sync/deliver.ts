import type { SessionLoad } from "@athlete-monitor/domain/api/sessions";
import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { Client } from "../api/client";
import type {
  PendingCheckIn,
  PendingRating,
  PendingWrite,
  Setback,
} from "../storage/formats/outbox";
import type { Records } from "../storage/formats/records";
import { answersNotIn } from "./answersNotIn";
import { holdsRating } from "./holdsRating";
import { withAnsweredEntry, withLoad } from "./records";

interface Delivery {
  /** Judged by the row, not by `applied`, which is also false for a write that arrived twice. */
  setback: Setback | null;
  remember: (records: Records) => Records;
}

const checkInSetback = ({ id, date, payload }: PendingCheckIn, entry: Entry): Setback | null => {
  const notKept = answersNotIn(entry, payload);
  if (notKept) return { kind: "superseded", id, date, answers: notKept };
  const alsoKept = answersNotIn(payload, entry);
  return alsoKept ? { kind: "merged", id, date, answers: alsoKept } : null;
};

const ratingSetback = ({ id, date, payload }: PendingRating, load: SessionLoad): Setback | null => {
  // Under staff's entry it is not lost: the load holds both, and the athlete is told from there.
  if (holdsRating(load, payload) || load.isByStaff) return null;
  if (load.status === "pending") return { kind: "postponed", id, date };
  return { kind: "superseded", id, date, rating: payload };
};

export const deliverWrite = async (client: Client, write: PendingWrite): Promise<Delivery> => {
  const { id, date, teamId, updatedAt } = write;
  const queued = { writeId: id, teamId, updatedAt };

  if (write.table === "wellness") {
    const { entry } = await client.call("saveCheckIn", {
      params: { date },
      body: { ...write.payload, ...write.sight, ...queued },
    });
    return {
      setback: checkInSetback(write, entry),
      remember: (records) => withAnsweredEntry(records, entry),
    };
  }

  const { sessionLoad } = await client.call("saveRating", {
    params: { id: write.loadId },
    body: { ...write.payload, ...queued },
  });
  return {
    setback: ratingSetback(write, sessionLoad),
    remember: (records) => withLoad(records, sessionLoad.id, sessionLoad),
  };
};
