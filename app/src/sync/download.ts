import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { BASELINE_DAYS } from "@athlete-monitor/domain/wellness";
import type { Client } from "../api/client";
import type { Records } from "../storage/formats/records";
import type { Stored } from "../storage/stored";

/** Replaces the phone's copy with the server's, so that deletions reach the phone too. */
export const downloadRecords = async (
  client: Client,
  records: Stored<Records>,
  athleteId: string,
  today: () => CalendarDate,
): Promise<void> => {
  const { revision } = await records.load();
  const date = today();
  const query = { from: addDays(date, -BASELINE_DAYS), to: date };
  const [{ days }, { loads }] = await Promise.all([
    client.call("metrics", { params: { id: athleteId }, query }),
    client.call("ownLoads"),
  ]);
  const entries = days.flatMap(({ entry }) => entry ?? []);
  // A write delivered meanwhile, or a corrected clock, leaves this download out of date.
  const isCurrent = (current: Records) => current.revision === revision && today() === date;
  const stored = await records.update((current) =>
    isCurrent(current) ? { ...current, entries, loads, isDownloaded: true } : current,
  );
  if (!isCurrent(stored)) await downloadRecords(client, records, athleteId, today);
};
