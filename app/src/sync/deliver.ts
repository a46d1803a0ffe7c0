import { ratingAnswer } from "@athlete-monitor/domain/api/sessions";
import { wellnessAnswer } from "@athlete-monitor/domain/api/wellness";
import type { Client } from "../api/client";
import { hasValues } from "../helpers/hasValues";
import type { PendingWrite } from "./outbox";
import { withEntry, withLoad, type Records } from "./records";

interface Delivery {
  /** Judged by the row, not by `applied`, which is also false for a write that arrived twice. */
  isKept: boolean;
  remember: (records: Records) => Records;
}

export const deliverWrite = async (client: Client, write: PendingWrite): Promise<Delivery> => {
  const { id: writeId, teamId, updatedAt } = write;
  const body = { ...write.payload, writeId, teamId, updatedAt };

  if (write.table === "wellness") {
    const path = `/wellness/${write.date}`;
    const { entry } = await client.call({ method: "PUT", path, body, answer: wellnessAnswer });
    return {
      isKept: hasValues(entry, write.payload),
      remember: (records) => withEntry(records, entry),
    };
  }

  const path = `/session-loads/${write.loadId}`;
  const { sessionLoad } = await client.call({ method: "PUT", path, body, answer: ratingAnswer });
  return {
    isKept: hasValues(
      sessionLoad,
      "skipped" in write.payload ? { status: "skipped" } : write.payload,
    ),
    remember: (records) => withLoad(records, sessionLoad.id, sessionLoad),
  };
};
