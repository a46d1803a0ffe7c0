import type { Client } from "../api/client";
import { hasValues } from "../helpers/hasValues";
import type { PendingWrite } from "../storage/formats/outbox";
import type { Records } from "../storage/formats/records";
import { withEntry, withLoad } from "./records";

interface Delivery {
  /** Judged by the row, not by `applied`, which is also false for a write that arrived twice. */
  isKept: boolean;
  remember: (records: Records) => Records;
}

export const deliverWrite = async (client: Client, write: PendingWrite): Promise<Delivery> => {
  const queued = { writeId: write.id, teamId: write.teamId, updatedAt: write.updatedAt };

  if (write.table === "wellness") {
    const { entry } = await client.call("saveCheckIn", {
      params: { date: write.date },
      body: { ...write.payload, ...queued },
    });
    return {
      isKept: hasValues(entry, write.payload),
      remember: (records) => withEntry(records, entry),
    };
  }

  const { sessionLoad } = await client.call("saveRating", {
    params: { id: write.loadId },
    body: { ...write.payload, ...queued },
  });
  return {
    isKept: hasValues(
      sessionLoad,
      "skipped" in write.payload ? { status: "skipped" } : write.payload,
    ),
    remember: (records) => withLoad(records, sessionLoad.id, sessionLoad),
  };
};
