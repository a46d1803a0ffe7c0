import { isAnswered } from "../answered";
import { NO_CONCERNS } from "../concerns";
import type { CalendarDate } from "../calendar";
import type { ScoredDay } from "../wellness";
import { hasWorsened, partsCalledWorse, saidOnlyIn, withSave } from "./edits";
import type { Finding, FlagSave } from "./finding";
import {
  FLAG_KINDS,
  FLAG_RULES,
  isFromEntry,
  isRequestToTalk,
  type EntryFacts,
  type FlagKind,
} from "./kinds";
import { reopened, untalked } from "./marks";
import type { PainDay } from "./painCourse";
import { isSamePart, withRuns } from "./runs";
import {
  isUnsettled,
  newFlag,
  oldestFirst,
  partsOf,
  resolvedBy,
  withTracking,
  type FlagState,
} from "./state";

export interface Arrival {
  /** The save that has arrived. One that lost to a later edit was still true when it was made. */
  save: EntryFacts & { savedAt: number };
  /** The day's entry as it now stands. */
  entry: EntryFacts;
  /** The stamps of all the day's saves so far, newest first. */
  stamps: readonly number[];
  /** The entry now has a further concern or a lower answer than it had. */
  isWorse: boolean;
  /** The save asks to talk again, after staff have talked with the athlete about this day. */
  asksAgain?: boolean;
  /** The athlete's other entries from 62 days before it onwards, oldest first, imported ones too. */
  others: readonly ScoredDay[];
  /** The pain of those that were answered, which tells whether one has come back. */
  otherPains?: readonly PainDay[];
}

const find = (kind: FlagKind, entry: EntryFacts, entries: readonly ScoredDay[]) => {
  const { raisedBy } = FLAG_RULES[kind];
  return typeof raisedBy === "function" ? raisedBy(entry, entries) : null;
};

const addsTo = (known: readonly FlagSave[], said: Finding["particulars"]) =>
  saidOnlyIn([said], known) !== undefined ||
  partsCalledWorse([said]).some((part) => !partsCalledWorse(known).includes(part));

/** One kind's flag on the day of the save. Stamps decide what it tells, never the order of arrival. */
const reviewDay = (
  kind: FlagKind,
  stored: FlagState | undefined,
  { save, entry, stamps, isWorse, asksAgain, others }: Arrival,
  now: number,
): FlagState | undefined => {
  const { afterEdit } = FLAG_RULES[kind];
  const [inSave, inEntry] = [find(kind, save, others), find(kind, entry, others)];
  const first = inSave ?? inEntry;
  let flag = stored ?? (first ? newFlag(entry.date, kind, first, now) : undefined);
  if (!flag || (afterEdit === "withdrawnIfGone" && !inEntry)) return undefined;

  const keepsFirst = afterEdit === "keepsFirst";
  const { savedAt = 0, ownFinding = { value: flag.value, particulars: flag.particulars } } =
    flag.tracking;
  const isTold =
    inSave && (!stored || (keepsFirst ? save.savedAt < savedAt : save.savedAt > savedAt));
  const own = isTold ? inSave : ownFinding;
  const shown = keepsFirst ? own : (inEntry ?? own);
  flag = withTracking(
    { ...flag, ...shown },
    {
      savedAt: isTold ? save.savedAt : savedAt,
      ownFinding: JSON.stringify(shown) === JSON.stringify(own) ? undefined : own,
      isTakenBack: !inEntry,
      entryTotal: entry.total,
    },
  );
  if (afterEdit) return isWorse ? reopened(flag, now) : flag;

  const known = stored ? (stored.tracking.saves ?? [{ ...ownFinding.particulars, savedAt }]) : [];
  const saves = inSave ? withSave(known, { ...inSave.particulars, savedAt: save.savedAt }) : known;
  flag = withTracking(flag, {
    saves: saves.length > 1 ? saves : undefined,
    beforeEdit: saidOnlyIn(saves, [shown.particulars]),
    hasWorsened: hasWorsened(saves, stamps) || undefined,
  });
  // A save that lost to a later edit leaves the entry as it was, and can still add to the card.
  const addsToCard = inSave && !isTold && addsTo(known, inSave.particulars);
  if (asksAgain && isRequestToTalk(kind)) return reopened(untalked(flag), now);
  return isWorse || addsToCard ? reopened(flag, now) : flag;
};

/** A late entry moves the mean of a later day. That can raise or add to a flag, but takes none back. */
const recheck = (
  kind: FlagKind,
  stored: FlagState | undefined,
  day: ScoredDay,
  entries: readonly ScoredDay[],
  now: number,
) => {
  const found = find(kind, { ...NO_CONCERNS, ...day }, entries);
  if (!found) return stored;
  if (!stored) return newFlag(day.date, kind, found, now);
  const flag = withTracking(stored, { isTakenBack: false });
  if (FLAG_RULES[kind].countsDays) return { ...flag, ...found };
  const addsAPart = partsOf(found).some((part) => !partsOf(flag).includes(part));
  return addsAPart ? reopened({ ...flag, ...found }, now) : flag;
};

/** Whether the entry of a later day, which has the flag `later` or none, ends `flag`. */
const isEndedBy = (flag: FlagState, later: FlagState | undefined) => {
  if (!later || later.tracking.isTakenBack || !isFromEntry(flag.kind)) return true;
  return (
    FLAG_RULES[flag.kind].resolvedBy === "laterEntryWithoutItsParts" &&
    !partsOf(flag).some((part) => partsOf(later).some((other) => isSamePart(part, other)))
  );
};

/** An athlete's flags once a save has arrived. */
export const reviewEntry = (
  stored: readonly FlagState[],
  arrival: Arrival,
  now: number,
): FlagState[] => {
  const { entry, others, otherPains = [] } = arrival;
  const laterDays = others.filter((day) => day.date > entry.date && isAnswered(day));
  const flags = new Map(stored.map((flag) => [flag.date + flag.kind, flag]));
  const revise = (
    date: CalendarDate,
    kind: FlagKind,
    rule: (flag?: FlagState) => FlagState | undefined,
  ) => {
    const flag = rule(flags.get(date + kind));
    if (flag) flags.set(date + kind, flag);
    else flags.delete(date + kind);
  };

  for (const kind of FLAG_KINDS.filter(isFromEntry)) {
    revise(entry.date, kind, (flag) => reviewDay(kind, flag, arrival, now));
    for (const day of FLAG_RULES[kind].readsUsual ? laterDays : []) {
      revise(day.date, kind, (flag) => recheck(kind, flag, day, [entry, ...others], now));
    }
  }

  const settled = [...flags.values()].map((flag) => {
    const isByEntry = FLAG_RULES[flag.kind].resolvedBy.startsWith("laterEntry");
    if (!isByEntry || !isUnsettled(flag, entry.date)) return flag;
    const clearDay = [entry, ...laterDays].find(
      ({ date }) => date > flag.date && isEndedBy(flag, flags.get(date + flag.kind)),
    );
    return resolvedBy(flag, clearDay?.date, now);
  });
  const fromEntries = settled.filter(({ kind }) => isFromEntry(kind));
  return [
    ...withRuns(fromEntries, entry.date, [...otherPains, entry].sort(oldestFirst)),
    ...settled.filter(({ kind }) => !isFromEntry(kind)),
  ];
};
