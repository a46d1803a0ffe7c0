import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { answersOf, isSameAnswers } from "@athlete-monitor/domain/concerns";
import {
  countRequestsToTalk,
  logOfOne,
  mergeSave,
  type MergedEntry,
  type Save,
  type SaveLog,
} from "@athlete-monitor/domain/mergeSaves";
import { wellnessTotal } from "@athlete-monitor/domain/wellness";
import { asInserted } from "../db/asInserted";
import { prepared } from "../db/prepared";
import type { AthleteKey, Db, Tables } from "../db/tables";
import { flagsOfDate } from "../flags/queries";
import {
  answerColumns,
  describeEntry,
  wholeEntriesOf,
  withSlide,
  type ShownEntry,
} from "./entries";
import { recountSameAnswers } from "./sameAnswers";

type Day = AthleteKey & { date: CalendarDate };

const selectEntry = prepared((trx, day: Day) =>
  wholeEntriesOf(trx, day).where("date", "=", day.date),
);

const upsertEntry = prepared((trx, entry: Tables["wellnessEntries"]) => {
  const { teamId, athleteId, date, ...values } = entry;
  return trx
    .insertInto("wellnessEntries")
    .values(entry)
    .onConflict((conflict) =>
      conflict
        .columns(["teamId", "athleteId", "date"])
        .doUpdateSet(asInserted(Object.keys(values))),
    );
});

/** An imported day was never saved, so a check-in takes its place whole, as the day's first save. */
const isSaved = <Row extends ShownEntry>(row: Row): row is Row & { sleepHours: number } =>
  row.importId === null;

const mergedOf = (row: ShownEntry & { saves: string | null; sleepHours: number }): MergedEntry => {
  const answers = answersOf({ ...describeEntry(row), sleepHours: row.sleepHours });
  const log = row.saves ? (JSON.parse(row.saves) as SaveLog) : logOfOne(answers, row.updatedAt);
  return { answers, updatedAt: row.updatedAt, log };
};

/**
 * Whether a save asks to talk anew. An edit that leaves the request ticked does not, and nor does
 * another device's request from before the talk.
 */
const asksAfterTalk = (before: MergedEntry, after: MergedEntry, save: Save, talkedAt: number) =>
  countRequestsToTalk(after.log) > countRequestsToTalk(before.log) &&
  (!before.answers.wantsToTalk || save.savedAt > talkedAt);

export const readEntry = async (db: Db, { date, ...athlete }: Day) => {
  const [stored] = await selectEntry(db, { date, ...athlete });
  return stored && withSlide(describeEntry(stored), await flagsOfDate(db, athlete, date));
};

/**
 * Merges a save into the entry of its day, and does nothing else: it raises no flag and notifies
 * nobody. Gives null for a save whose stamp was received before. Needs the athlete's lock.
 */
export const storeCheckIn = async (
  trx: Db,
  day: Day,
  save: Save,
  { isLate }: { isLate: boolean },
) => {
  const stored = (await selectEntry(trx, day)).find(isSaved);
  const before = stored && mergedOf(stored);
  const after = mergeSave(before, save);
  if (!after) return null;

  const hasNewAnswers = !before || !isSameAnswers(before.answers, after.answers);
  // Even a save that loses to a later edit shows that the athlete met the deadline.
  const firstSavedAt = Math.min(save.savedAt, stored?.firstSavedAt ?? save.savedAt);
  const asksAgain = Boolean(
    before && stored.talkedAt && asksAfterTalk(before, after, save, stored.talkedAt),
  );
  const talk = asksAgain ? undefined : stored;
  const row: Tables["wellnessEntries"] = {
    total: wellnessTotal(after.answers),
    sameAnswers: await recountSameAnswers(trx, day, after.answers),
    firstSavedAt,
    updatedAt: after.updatedAt,
    syncedLate: stored && !hasNewAnswers ? stored.syncedLate : isLate ? 1 : 0,
    saves: JSON.stringify(after.log),
    seenAt: stored && !hasNewAnswers ? stored.seenAt : null,
    reply: stored?.reply ?? null,
    repliedAt: stored?.repliedAt ?? null,
    repliedBy: stored?.repliedBy ?? null,
    talkedAt: talk?.talkedAt ?? null,
    talkedBy: talk?.talkedBy ?? null,
    importId: null,
    ...day,
    ...answerColumns(after.answers),
  };
  await upsertEntry(trx, row);
  return {
    entry: describeEntry({
      replierName: stored?.replierName ?? null,
      talkerName: talk?.talkerName ?? null,
      ...row,
    }),
    isNewest: after.isNewest,
    change: {
      save,
      before: before?.answers,
      after: after.answers,
      hasNewAnswers,
      asksAgain,
      firstSavedAt,
      stamps: after.log.arrived,
    },
  };
};
