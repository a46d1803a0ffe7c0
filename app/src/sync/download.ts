import { lastAnsweredBefore } from "@athlete-monitor/domain/answered";
import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { BASELINE_DAYS } from "@athlete-monitor/domain/wellness";
import type { Client } from "../api/client";
import type { Records } from "../storage/formats/records";
import { withOldRepliesRead } from "./replies";
import { resendLost } from "./resend";
import type { Sender } from "./sender";
import type { SyncContext } from "./syncContext";

/** How far back the last entry is looked for. */
const LONGEST_BREAK_DAYS = 365;

/**
 * Fetches 28 days. After a longer break it adds the last answered entry before today, since
 * today's form asks about its pain, and so does an edit.
 */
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
  if (lastAnsweredBefore(recent.entries, today)) return recent;
  const earliest = addDays(today, -LONGEST_BREAK_DAYS);
  const isInReach = lastKnown !== undefined && lastKnown > earliest && lastKnown < first;
  const { entries } = await daysFrom(isInReach ? lastKnown : earliest);
  const beforeBreak = lastAnsweredBefore(entries, first);
  return beforeBreak ? { ...recent, entries: [beforeBreak, ...recent.entries] } : recent;
};

/** Replaces the phone's copy with the server's, so that deletions reach the phone too. */
export const downloadRecords = async (
  context: SyncContext,
  sender: Sender,
  zone: () => string,
): Promise<void> => {
  const { client, records, owner, now } = context;
  const today = () => dateIn(zone(), now());
  const { revision, entries: known } = await records.load();
  const date = today();
  const lastKnown = lastAnsweredBefore(known, date)?.date;
  const [days, { loads, ownSessions }] = await Promise.all([
    downloadDays(client, owner.userId, date, lastKnown),
    client.call("ownLoads"),
  ]);
  // Lost writes are queued before these records are shown, so that they never leave the screen.
  await resendLost(context, sender);
  // A write delivered meanwhile, a deletion, a corrected clock or a new zone leaves this download out of date.
  const isCurrent = (current: Records) => current.revision === revision && today() === date;
  const stored = await records.update((current) => {
    if (!isCurrent(current)) return current;
    const downloaded = { ...current, ...days, loads, ownSessions, isDownloaded: true };
    return current.isDownloaded ? downloaded : withOldRepliesRead(downloaded, date);
  });
  if (!isCurrent(stored)) await downloadRecords(context, sender, zone);
};
