import type { OwnLoad } from "@athlete-monitor/domain/api/sessions";
import type { Entry } from "@athlete-monitor/domain/api/wellness";
import { answersOf } from "@athlete-monitor/domain/concerns";
import { sessionLoad } from "@athlete-monitor/domain/load";
import { logOfOne, mergeSave, type MergedEntry } from "@athlete-monitor/domain/mergeSaves";
import { painText } from "@athlete-monitor/domain/pain";
import { supersedes } from "@athlete-monitor/domain/stamps";
import { wellnessTotal } from "@athlete-monitor/domain/wellness";
import type { Sight } from "../storage/formats/answers";
import type { Outbox, PendingCheckIn, PendingWrite } from "../storage/formats/outbox";
import type { Records } from "../storage/formats/records";
import { stampsIn } from "./sight";

export const NO_RECORDS: Records = {
  revision: 0,
  entries: [],
  loads: [],
  statuses: [],
  since: null,
  readReplies: [],
  overruledRead: [],
  isDownloaded: false,
};

const entryOn = ({ entries }: Records, date: string) =>
  entries.find((entry) => entry.date === date);

const withEntry = (records: Records, entry: Entry): Records => ({
  ...records,
  entries: [...records.entries.filter(({ date }) => date !== entry.date), entry].sort((a, b) =>
    a.date < b.date ? -1 : 1,
  ),
});

/** A slow reply must not bring back a version that a download has since replaced. */
export const withAnsweredEntry = (records: Records, entry: Entry): Records => {
  const known = entryOn(records, entry.date);
  return known && known.updatedAt > entry.updatedAt ? records : withEntry(records, entry);
};

export const withLoad = (records: Records, id: string, change: Partial<OwnLoad>): Records => ({
  ...records,
  loads: records.loads.map((load) => (load.id === id ? { ...load, ...change } : load)),
});

/** An older save that still waits adds to it: the next form counts as having shown that save. */
const mergedOf = (entry: Entry): MergedEntry => {
  const [answers, updatedAt] = [answersOf(entry), Date.parse(entry.updatedAt)];
  return { answers, updatedAt, log: { ...logOfOne(answers, updatedAt), wholeAt: 0 } };
};

/** The phone holds a merged entry only as a whole, so a form showed it if it showed all its saves. */
const versionsIn = (sight: Sight, stored: Entry | undefined) => {
  const stamps = stampsIn(sight);
  return stored?.mergedFrom?.every((stamp) => stamps.includes(stamp))
    ? [...stamps, stored.updatedAt]
    : stamps;
};

/** One day's queued saves, merged as the server will merge them. Staff have seen none of that. */
const withQueuedDay = (records: Records, date: string, saves: PendingCheckIn[]): Records => {
  const stored = entryOn(records, date);
  let merged = stored && mergedOf(stored);
  for (const { payload, updatedAt, sight } of saves) {
    const saw = sight && versionsIn(sight, stored).map(Date.parse);
    merged = mergeSave(merged, { answers: payload, savedAt: Date.parse(updatedAt), saw }) ?? merged;
  }
  if (!merged) return records;
  return withEntry(records, {
    ...merged.answers,
    date,
    painArea: painText(merged.answers, "en"),
    total: wellnessTotal(merged.answers),
    updatedAt: new Date(merged.updatedAt).toISOString(),
    syncedLate: false,
    seen: false,
    reply: stored?.reply ?? null,
  });
};

const withQueuedRating = (records: Records, write: PendingWrite): Records => {
  if (write.table !== "rating") return records;
  const { loadId, updatedAt, payload: rating } = write;
  const stored = records.loads.find((load) => load.id === loadId)?.updatedAt;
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

/** "Seen by staff" beside an edit that never reached them would be read as being about the edit. */
const withRefusedEdit = (records: Records, { table, date, updatedAt }: PendingWrite): Records => {
  const entry = entryOn(records, date);
  return table === "wellness" && entry?.seen && updatedAt > entry.updatedAt
    ? withEntry(records, { ...entry, seen: false })
    : records;
};

/** The records as they will be once the queue has been sent. This is what the screens show. */
export const withPending = (records: Records, outbox: Outbox, teamId: string | null): Records => {
  const isOwn = (write: PendingWrite) => write.teamId === teamId;
  const pending = outbox.pending.filter(isOwn);
  const checkIns = pending.filter((write) => write.table === "wellness");
  let shown = pending.reduce(withQueuedRating, records);
  for (const date of new Set(checkIns.map((write) => write.date))) {
    shown = withQueuedDay(
      shown,
      date,
      checkIns.filter((write) => write.date === date),
    );
  }
  return outbox.setbacks
    .flatMap((setback) => (setback.kind === "refused" ? setback.write : []))
    .filter(isOwn)
    .reduce(withRefusedEdit, shown);
};
