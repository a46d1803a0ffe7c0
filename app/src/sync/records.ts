import type { OwnLoad } from "@athlete-monitor/domain/api/sessions";
import type { Entry } from "@athlete-monitor/domain/api/wellness";
import { isFromEntry } from "@athlete-monitor/domain/flags/kinds";
import { sessionLoad } from "@athlete-monitor/domain/load";
import { supersedes } from "@athlete-monitor/domain/stamps";
import { wellnessTotal } from "@athlete-monitor/domain/wellness";
import type { PendingWrite } from "../storage/formats/outbox";
import type { Records } from "../storage/formats/records";

export const NO_RECORDS: Records = {
  revision: 0,
  entries: [],
  flags: [],
  loads: [],
  lastSleepHours: null,
  isDownloaded: false,
};

export const withEntries = (records: Records, entries: Entry[]): Records => ({
  ...records,
  entries,
  lastSleepHours: entries.at(-1)?.sleepHours ?? records.lastSleepHours,
});

export const withEntry = (records: Records, entry: Entry): Records => {
  const others = records.entries.filter(({ date }) => date !== entry.date);
  return withEntries(
    records,
    [...others, entry].sort((a, b) => (a.date < b.date ? -1 : 1)),
  );
};

export const withLoad = (records: Records, id: string, change: Partial<OwnLoad>): Records => ({
  ...records,
  loads: records.loads.map((load) => (load.id === id ? { ...load, ...change } : load)),
});

const withPendingWrite = (records: Records, write: PendingWrite): Records => {
  const { date, updatedAt } = write;
  const row =
    write.table === "wellness"
      ? records.entries.find((entry) => entry.date === date)
      : records.loads.find((load) => load.id === write.loadId);
  if (row?.updatedAt && !supersedes(Date.parse(updatedAt), Date.parse(row.updatedAt))) {
    return records;
  }
  if (write.table === "wellness") {
    const total = wellnessTotal(write.payload);
    return withEntry(records, { ...write.payload, date, total, updatedAt, syncedLate: false });
  }
  const rating = write.payload;
  return withLoad(
    records,
    write.loadId,
    "skipped" in rating
      ? { status: "skipped", rpe: null, load: 0, updatedAt }
      : { status: "rated", ...rating, load: sessionLoad(rating.rpe, rating.minutes), updatedAt },
  );
};

/** The records as they will be once the queue has been sent. This is what the screens show. */
export const withPending = (records: Records, pending: PendingWrite[], teamId: string | null) =>
  pending.filter((write) => write.teamId === teamId).reduce(withPendingWrite, records);

/** Staff have acknowledged a flag that this day's answers raised, since they were last edited. */
export const isSeenByStaff = ({ entries, flags }: Records, date: string): boolean => {
  const entry = entries.find((other) => other.date === date);
  return flags.some(
    ({ date: flagDate, kind, acknowledgedAt }) =>
      flagDate === date &&
      isFromEntry(kind) &&
      entry &&
      acknowledgedAt &&
      acknowledgedAt >= entry.updatedAt,
  );
};
