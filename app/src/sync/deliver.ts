import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { Client } from "../api/client";
import { hasValues } from "../helpers/hasValues";
import type { PendingCheckIn, PendingWrite, Setback } from "../storage/formats/outbox";
import type { Records } from "../storage/formats/records";
import { answersNotIn } from "./answersNotIn";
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

  const rating = write.payload;
  const { sessionLoad } = await client.call("saveRating", {
    params: { id: write.loadId },
    body: { ...rating, ...queued },
  });
  const isKept = hasValues(sessionLoad, "skipped" in rating ? { status: "skipped" } : rating);
  return {
    setback: isKept ? null : { kind: "superseded", id, date, rating },
    remember: (records) => withLoad(records, sessionLoad.id, sessionLoad),
  };
};
