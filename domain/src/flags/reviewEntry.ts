import { baselineBefore } from "../wellness";
import { FLAG_KINDS, FLAG_RULES, type EntryFacts, type Finding } from "./kinds";
import { UNMARKED, newFlag, resolveBefore, type FlagState } from "./state";

/**
 * A flag that is already there keeps the total that raised it, and takes the area last named. An
 * edit to another area or a lower total is news, so it is unseen again.
 */
const afterEdit = (flag: FlagState, found: Finding | null): FlagState => {
  const edited = { ...flag, course: { isTakenBack: !found } };
  if (!found) return edited;
  const [before, after] = [flag.particulars, found.particulars];
  if (after.painArea !== before.painArea) return { ...edited, ...found, ...UNMARKED };
  return (after.total ?? 0) < (before.total ?? 0) ? { ...edited, ...UNMARKED } : edited;
};

/**
 * An athlete's flags once an entry is saved. `others` are their other entries from 28 days before it
 * onwards, oldest first: a late entry moves the mean of the days after it.
 */
export const reviewEntry = (
  stored: readonly FlagState[],
  saved: EntryFacts,
  others: readonly EntryFacts[],
  now: number,
): FlagState[] => {
  const entries = [saved, ...others];
  let flags = [...stored];
  for (const entry of entries.filter(({ date }) => date >= saved.date)) {
    const usual = baselineBefore(entry.date, entries);
    for (const kind of FLAG_KINDS) {
      const { raisedBy, resolvedBy, readsUsual } = FLAG_RULES[kind];
      if (resolvedBy !== "laterEntry") continue;
      const found = typeof raisedBy === "function" ? raisedBy(entry, usual) : null;
      const index = flags.findIndex((flag) => flag.kind === kind && flag.date === entry.date);
      const flag = flags[index];
      if (flag && entry === saved && typeof raisedBy === "function") {
        flags[index] = afterEdit(flag, found);
      } else if (!flag && found && (entry === saved || readsUsual)) {
        flags.push(newFlag(entry.date, kind, found, now));
      }
      if (!found) flags = resolveBefore(flags, kind, entry.date, now);
    }
  }
  return flags;
};
