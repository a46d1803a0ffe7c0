import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { BASELINE_DAYS } from "@athlete-monitor/domain/wellness";
import type { Client } from "../api/client";
import type { Records } from "../storage/formats/records";
import type { Stored } from "../storage/stored";
import { withOldRepliesRead } from "./replies";

/** How far back the last entry is looked for. */
const LONGEST_BREAK_DAYS = 365;

/** The last 28 days' entries. After a longer break, the last one: the form asks about its pain. */
const downloadDays = async (
  client: Client,
  athleteId: string,
  today: CalendarDate,
  lastKnown: CalendarDate | undefined,
) => {
  const daysFrom = async (from: CalendarDate) => {
    const query = { from, to: today };
    const { days, statuses, since } = await client.call("metrics", {
      params: { id: athleteId },
      query,
    });
    return { entries: days.flatMap(({ entry }) => entry ?? []), statuses, since };
  };
  const first = addDays(today, -BASELINE_DAYS);
  const recent = await daysFrom(first);
  if (recent.entries.length > 0) return recent;
  const earliest = addDays(today, -LONGEST_BREAK_DAYS);
  const isInReach = lastKnown !== undefined && lastKnown > earliest && lastKnown < first;
  const { entries } = await daysFrom(isInReach ? lastKnown : earliest);
  return { ...recent, entries: entries.slice(-1) };
};

interface DownloadOptions {
  client: Client;
  records: Stored<Records>;
  athleteId: string;
  today: () => CalendarDate;
  /** Queues again what the server has lost. */
  requeueLost: () => Promise<void>;
}

/** Replaces the phone's copy with the server's, so that deletions reach the phone too. */
export const downloadRecords = async (options: DownloadOptions): Promise<void> => {
  const { client, records, athleteId, today, requeueLost } = options;
  const { revision, entries: known } = await records.load();
  const date = today();
  const [days, { loads }] = await Promise.all([
    downloadDays(client, athleteId, date, known.at(-1)?.date),
    client.call("ownLoads"),
  ]);
  // After the fetch and before it is shown, so that the screen never loses what these records lack.
  await requeueLost();
  // A write delivered meanwhile, a deletion, or a corrected clock, leaves this download out of date.
  const isCurrent = (current: Records) => current.revision === revision && today() === date;
  const stored = await records.update((current) => {
    if (!isCurrent(current)) return current;
    const downloaded = { ...current, ...days, loads, isDownloaded: true };
    return current.isDownloaded ? downloaded : withOldRepliesRead(downloaded, date);
  });
  if (!isCurrent(stored)) await downloadRecords(options);
};
