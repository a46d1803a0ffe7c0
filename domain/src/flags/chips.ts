import { NO_PARTICULARS, type Flag, type KnownChip } from "../api/flags";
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

const flagStatus = ({ resolvedAt, acknowledgedAt }: FlagState): Flag["status"] => {
  if (resolvedAt !== null) return "resolved";
  return acknowledgedAt === null ? "open" : "acknowledged";
};

export const describeFlag = (record: FlagRecord): Flag & { kind: FlagKind } => {
  const { id, date, kind, value, course, entry, acknowledgedAt } = record;
  const particulars = { ...NO_PARTICULARS, ...record.particulars };
  const isEdited = course.isTakenBack || (particulars.total && particulars.total !== entry?.total);
  return {
    id,
    date,
    kind,
    value,
    status: flagStatus(record),
    acknowledgedAt: acknowledgedAt === null ? null : new Date(acknowledgedAt).toISOString(),
    ...particulars,
    painArea: painText(particulars, "en"),
    editedTo: isEdited && entry ? entry.total : null,
    syncedLate: (isFromEntry(kind) || isAbsence(kind)) && entry?.syncedLate === true,
    checkedInLate: isAbsence(kind) && entry !== null,
  };
};

const isNew = ({ course, acknowledgedAt }: FlagState) =>
  course.isNews === true && acknowledgedAt === null;

/** Tells of a flag only the parts that `runs` are about. */
const chipOf = (record: FlagRecord, runs: readonly Run[], hasNews: boolean): KnownChip => {
  const named = runs.map(({ part }) => part);
  const { painAreas, painWords, lowAnswers } = { ...NO_PARTICULARS, ...record.particulars };
  const particulars = {
    ...record.particulars,
    painAreas: painAreas.filter((area) => named.includes(area)),
    painWords: painWords !== null && named.includes(painWords) ? painWords : null,
    lowAnswers: lowAnswers.filter(({ item }) => named.includes(item)),
  };
  const acknowledgedAt = hasNews ? null : record.acknowledgedAt;
  return Object.assign(describeFlag({ ...record, particulars, acknowledgedAt }), {
    days: Math.max(1, ...runs.map(({ days }) => days)),
    parts: runs.flatMap(({ part, days }) => (part ? { name: part, days } : [])),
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

/**
 * A card's chips, from the athlete's flags that are unresolved, or that resolved unmarked in the
 * last `LINGER_DAYS`. A run is shown while it goes on, and after that only while it has news.
 */
export const chipsOf = (records: readonly FlagRecord[]): KnownChip[] => {
  const newestFirst = [...records].sort(
    (a, b) => Number(a.date < b.date) - Number(a.date > b.date),
  );
  const keyOf = ({ kind }: FlagState, { part, since }: Run) =>
    `${kind} ${since} ${part && painKey(part)}`;
  const withNews = new Set(
    records.filter(isNew).flatMap((flag) => flag.course.runs.map((run) => keyOf(flag, run))),
  );

  const told = new Set<string>();
  const kindsTold = new Set<FlagKind>();
  const chips = newestFirst.flatMap((record) => {
    const isLatest = !kindsTold.has(record.kind) || FLAG_RULES[record.kind].resolvedBy === "mark";
    kindsTold.add(record.kind);
    const stands = isLatest && record.resolvedAt === null;
    const hasNews = (run: Run) => withNews.has(keyOf(record, run));
    const untold = record.course.runs.filter((run) => !told.has(keyOf(record, run)));
    for (const run of untold) told.add(keyOf(record, run));
    const runs = stands ? untold : untold.filter(hasNews);
    if (!stands && runs.length === 0) return [];
    const chip = chipOf(record, runs, runs.some(hasNews));
    return stands ? chip : { ...chip, status: "resolved" };
  });
  return inChipOrder(chips);
};

/** For an earlier date: a chip for each of its flags, marked or not. */
export const chipsOfDate = (records: readonly FlagRecord[]): KnownChip[] =>
  inChipOrder(records.map((record) => chipOf(record, record.course.runs, isNew(record))));
