import { allParticulars, type Flag, type KnownChip } from "../api/flags";
import { painText } from "../pain";
import type { Particulars, Run } from "./finding";
import { FLAG_KINDS, isMissedCheckIn, isFromEntry, isMessage, type FlagKind } from "./kinds";
import { runKey } from "./runs";
import { asksForMark, oldestFirst, type FlagState } from "./state";
import { worseDaysOf } from "./worseDays";

/** A stored flag, beside the entry of its date as that now stands. */
export interface FlagRecord extends Omit<FlagState, "raisedAt" | "acknowledgedBy" | "shownUntil"> {
  id: string;
  entry: { total: number; syncedLate: boolean } | null;
}

/** A chip tells only some of a flag's particulars, and has no mark while its run has news. */
const describe = (
  { id, date, kind, value, tracking, entry, resolvedAt }: FlagRecord,
  told: Particulars,
  acknowledgedAt: number | null,
): Flag & { kind: FlagKind } => {
  const { total, usual, lowAnswers, painAreas, painWords, canTrain, comment } = told;
  const isEdited = tracking.isTakenBack || (total && total !== entry?.total);
  const isMarked = acknowledgedAt !== null;
  // prettier-ignore
  return {
    id, date, kind, value,
    status: resolvedAt !== null ? "resolved" : isMarked ? "acknowledged" : "open",
    acknowledgedAt: isMarked ? new Date(acknowledgedAt).toISOString() : null,
    total, usual, lowAnswers, painAreas, painWords, canTrain, comment,
    painArea: painText(told, "en"),
    beforeEdit: tracking.beforeEdit,
    editedTo: isEdited && entry ? entry.total : null,
    syncedLate: entry?.syncedLate === true && (isFromEntry(kind) || isMissedCheckIn(kind)),
    checkedInLate: isMissedCheckIn(kind) && entry !== null,
  };
};

export const describeFlag = (record: FlagRecord) =>
  describe(record, allParticulars(record.particulars), record.acknowledgedAt);

/** A chip that tells only those parts of a flag that `runs` are about. */
const chipOf = (record: FlagRecord, runs: readonly Run[], hasNews: boolean): KnownChip => {
  const parts = runs
    .filter(({ part }) => part)
    .map(({ part, days, changes, backAfterDays }) => ({
      name: part,
      days,
      changes,
      backAfterDays,
    }));
  const isNamed = (part: string | null) => parts.some(({ name }) => name === part);
  const told = allParticulars(record.particulars);
  told.painAreas = told.painAreas.filter(isNamed);
  told.lowAnswers = told.lowAnswers.filter(({ item }) => isNamed(item));
  if (!isNamed(told.painWords)) told.painWords = null;
  return Object.assign(describe(record, told, hasNews ? null : record.acknowledgedAt), {
    days: runs.reduce((longest, { days }) => Math.max(longest, days), 1),
    parts,
    isNew: hasNews,
  });
};

/** What stands comes first, most pressing first. What has resolved follows, newest first. */
const inChipOrder = (chips: KnownChip[]) =>
  chips.sort((a, b) => {
    const [isAOver, isBOver] = [a.status === "resolved", b.status === "resolved"];
    const byDate = oldestFirst(b, a);
    const byKind = FLAG_KINDS.indexOf(a.kind) - FLAG_KINDS.indexOf(b.kind);
    return Number(isAOver) - Number(isBOver) || (isAOver ? byDate || byKind : byKind || byDate);
  });

/**
 * A card's chips, from the flags that `placeOnCard` has put on it. A run is shown while it goes on,
 * and after that only while it has news.
 */
export const chipsOf = (records: readonly FlagRecord[]): KnownChip[] => {
  if (records.length === 0) return [];
  const withNews = new Set<string>();
  for (const record of records) {
    for (const run of record.tracking.runs) {
      if (run.hasEarlierNews ?? asksForMark(record)) withNews.add(runKey(record.kind, run));
    }
  }

  const toldRuns = new Set<string>();
  const toldKinds = new Set<FlagKind>();
  const chips: KnownChip[] = [];
  for (const record of [...records].sort((a, b) => oldestFirst(b, a))) {
    const { kind, tracking } = record;
    const stands = record.resolvedAt === null && (!toldKinds.has(kind) || isMessage(kind));
    toldKinds.add(kind);
    const untold = tracking.runs.filter((run) => !toldRuns.has(runKey(kind, run)));
    for (const run of untold) toldRuns.add(runKey(kind, run));
    const news = untold.filter((run) => withNews.has(runKey(kind, run)));
    if (!stands && news.length === 0) continue;
    const chip = chipOf(record, stands ? untold : news, news.length > 0);
    if (!stands) chip.status = "resolved";
    const worseDays = worseDaysOf(record, news);
    if (worseDays.length > 0) chip.worseDays = worseDays;
    if (tracking.earlierCount) chip.earlierCount = tracking.earlierCount;
    chips.push(chip);
  }
  return inChipOrder(chips);
};

/** For an earlier date: a chip for each of its flags, marked or not. */
export const chipsOfDate = (records: readonly FlagRecord[]): KnownChip[] =>
  inChipOrder(records.map((record) => chipOf(record, record.tracking.runs, asksForMark(record))));
