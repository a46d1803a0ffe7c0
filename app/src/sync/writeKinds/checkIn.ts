import { answeredOn } from "@athlete-monitor/domain/answered";
import type { Entry } from "@athlete-monitor/domain/api/wellness";
import { answersOf, isLessAbleToTrain, type Answers } from "@athlete-monitor/domain/concerns";
import { logOfOne, mergeSave, type MergedEntry } from "@athlete-monitor/domain/mergeSaves";
import { painText } from "@athlete-monitor/domain/pain";
import { worstChanges } from "@athlete-monitor/domain/painChanges";
import { wellnessTotal } from "@athlete-monitor/domain/wellness";
import type { ShownVersions } from "../../storage/formats/answers";
import type { PendingCheckIn, SaveNotice } from "../../storage/formats/outbox";
import type { Records } from "../../storage/formats/records";
import { answersNotIn } from "../answersNotIn";
import { entryOn, withEntry } from "../records";
import { stampsIn } from "../shownVersions";
import { queueFields, type WriteKind } from "./writeKind";

/** `wholeAt` is 0 so that an older save that still waits adds to the entry and is not ignored. */
const mergedOf = (entry: Entry & Answers): MergedEntry => {
  const [answers, updatedAt] = [answersOf(entry), Date.parse(entry.updatedAt)];
  return { answers, updatedAt, log: { ...logOfOne(answers, updatedAt), wholeAt: 0 } };
};

/** The phone holds a merged entry only as a whole, so a form showed it if it showed all its saves. */
const versionsIn = (shown: ShownVersions, stored: Entry | undefined) => {
  const stamps = stampsIn(shown);
  return stored?.mergedFrom?.every((stamp) => stamps.includes(stamp))
    ? [...stamps, stored.updatedAt]
    : stamps;
};

/**
 * Merges one day's queued saves as the server will, which puts them in place of an imported day.
 * Staff cannot have marked the result seen.
 */
const withQueuedDay = (records: Records, date: string, saves: PendingCheckIn[]): Records => {
  const stored = answeredOn(records.entries, date);
  let merged = stored && mergedOf(stored);
  for (const { payload, updatedAt, shown } of saves) {
    const shownVersions = shown && versionsIn(shown, stored).map(Date.parse);
    merged =
      mergeSave(merged, { answers: payload, savedAt: Date.parse(updatedAt), shownVersions }) ??
      merged;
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
    talked: stored?.talked,
  });
};

/** A slow reply must not bring back a version that a download has since replaced. */
const withAnsweredEntry = (records: Records, entry: Entry): Records => {
  const known = answeredOn(records.entries, entry.date);
  return known && known.updatedAt > entry.updatedAt ? records : withEntry(records, entry);
};

const noticeFor = ({ id, date, payload }: PendingCheckIn, entry: Entry): SaveNotice | null => {
  // A stricter "Can you train?" or a worse pain that stays is told as kept, and not as a lost answer.
  const notKept = answersNotIn(entry, {
    ...payload,
    canTrain: isLessAbleToTrain(entry.canTrain, payload.canTrain) ? null : payload.canTrain,
    painChanges: worstChanges(payload, [payload.painChanges, entry.painChanges]),
  });
  if (notKept) return { kind: "superseded", id, date, answers: notKept };
  const alsoKept = answersNotIn(payload, entry);
  return alsoKept ? { kind: "merged", id, date, answers: alsoKept } : null;
};

export const checkInKind: WriteKind<PendingCheckIn> = {
  editedStamp: (records, { date }) => answeredOn(records.entries, date)?.updatedAt,

  // It replaces only the saves that its form showed, because another tab's save may say more.
  replacesPending: ({ teamId, date, shown }, earlier) =>
    earlier.teamId === teamId &&
    earlier.date === date &&
    (shown?.replaces ?? []).includes(earlier.updatedAt),

  // Each save also says which answers it took back, so a resend needs all of them.
  replacesDelivered: () => false,

  applyPending: (records, writes) =>
    [...new Set(writes.map(({ date }) => date))].reduce(
      (result, date) =>
        withQueuedDay(
          result,
          date,
          writes.filter((write) => write.date === date),
        ),
      records,
    ),

  // "Seen by staff" beside an edit that never reached them would be read as being about the edit.
  applyRefused: (records, { date, updatedAt }) => {
    const entry = entryOn(records, date);
    return entry?.seen && updatedAt > entry.updatedAt
      ? withEntry(records, { ...entry, seen: false })
      : records;
  },

  send: async (client, write) => {
    const { entry } = await client.call("saveCheckIn", {
      params: { date: write.date },
      body: { ...write.payload, ...write.shown, ...queueFields(write) },
    });
    return {
      notice: noticeFor(write, entry),
      remember: (records) => withAnsweredEntry(records, entry),
    };
  },

  listed: ({ payload }) => ({ answers: payload }),
};
