import { allParticulars, type Flag, type KnownChip, type Particulars } from "../api/flags";
import { painKey, painText } from "../pain";
import { FLAG_KINDS, FLAG_RULES, isAbsence, isFromEntry, type FlagKind } from "./kinds";
import type { FlagState, Run } from "./state";

/** How long news that nobody marked stays on the card once it has resolved. */
export const LINGER_DAYS = 14;

/** A stored flag, beside the entry of its date as that now stands. */
export interface FlagRecord extends FlagState {
  id: string;
  entry: { total: number; syncedLate: boolean } | null;
}

/** A chip tells only some of a flag's particulars, and has no mark while its run has news. */
const describe = (
  { id, date, kind, value, course, entry, resolvedAt }: FlagRecord,
  told: Particulars,
  acknowledgedAt: number | null,
): Flag & { kind: FlagKind } => {
  const { total, usual, lowAnswers, painAreas, painWords, canTrain, comment } = told;
  const isEdited = course.isTakenBack || (total && total !== entry?.total);
  const isMarked = acknowledgedAt !== null;
  // prettier-ignore
  return {
    id, date, kind, value,
    status: resolvedAt !== null ? "resolved" : isMarked ? "acknowledged" : "open",
    acknowledgedAt: isMarked ? new Date(acknowledgedAt).toISOString() : null,
    total, usual, lowAnswers, painAreas, painWords, canTrain, comment,
    painArea: painText(told, "en"),
    editedTo: isEdited && entry ? entry.total : null,
    syncedLate: entry?.syncedLate === true && (isFromEntry(kind) || isAbsence(kind)),
    checkedInLate: isAbsence(kind) && entry !== null,
  };
};

export const describeFlag = (record: FlagRecord) =>
  describe(record, allParticulars(record.particulars), record.acknowledgedAt);

const isNew = ({ course, acknowledgedAt }: FlagState) =>
  course.isNews === true && acknowledgedAt === null;

/** Tells of a flag only the parts that `runs` are about. */
const chipOf = (record: FlagRecord, runs: readonly Run[], hasNews: boolean): KnownChip => {
  const parts = runs.filter(({ part }) => part).map(({ part, days }) => ({ name: part, days }));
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
    const byDate = Number(a.date < b.date) - Number(a.date > b.date);
    const byKind = FLAG_KINDS.indexOf(a.kind) - FLAG_KINDS.indexOf(b.kind);
    return Number(isAOver) - Number(isBOver) || (isAOver ? byDate || byKind : byKind || byDate);
  });

/** Each day of one run has the same key. */
const keyed = (kind: FlagKind, { part, since, days }: Run) => {
  return { part, since, days, key: `${kind} ${since} ${part && painKey(part)}` };
};

/**
 * A card's chips, from the athlete's flags that are unresolved, or that resolved unmarked in the
 * last `LINGER_DAYS`. A run is shown while it goes on, and after that only while it has news.
 */
export const chipsOf = (records: readonly FlagRecord[]): KnownChip[] => {
  if (records.length === 0) return [];
  const newestFirst = records
    .map((record) => ({ record, runs: record.course.runs.map((run) => keyed(record.kind, run)) }))
    .sort(({ record: a }, { record: b }) => Number(a.date < b.date) - Number(a.date > b.date));
  const withNews = new Set<string>();
  for (const { record, runs } of newestFirst) {
    if (isNew(record)) for (const { key } of runs) withNews.add(key);
  }

  const told = new Set<string>();
  const kindsTold = new Set<FlagKind>();
  const chips: KnownChip[] = [];
  for (const { record, runs } of newestFirst) {
    const isLatest = !kindsTold.has(record.kind) || FLAG_RULES[record.kind].resolvedBy === "mark";
    kindsTold.add(record.kind);
    const stands = isLatest && record.resolvedAt === null;
    const untold = runs.filter(({ key }) => !told.has(key));
    for (const { key } of untold) told.add(key);
    const news = untold.filter(({ key }) => withNews.has(key));
    if (!stands && news.length === 0) continue;
    const chip = chipOf(record, stands ? untold : news, news.length > 0);
    if (!stands) chip.status = "resolved";
    chips.push(chip);
  }
  return inChipOrder(chips);
};

/** For an earlier date: a chip for each of its flags, marked or not. */
export const chipsOfDate = (records: readonly FlagRecord[]): KnownChip[] =>
  inChipOrder(records.map((record) => chipOf(record, record.course.runs, isNew(record))));
