import type { AthleteCard } from "../api/monitoring";
import { lowAnswersOf } from "../wellness";
import { FLAG_KINDS, FLAG_RULES, type FlagKind } from "./kinds";

/** What stands out in a card's entry as it now is, which an edit may have lifted above its flags. */
export interface Lows {
  /** The names of the low items, with `sleepHours` for a short night. */
  answers: string[];
  /** The most pressing kind that the total raises. */
  total: FlagKind | null;
}

export const lowsOf = ({ entry, flags }: Pick<AthleteCard, "entry" | "flags">): Lows => {
  if (!entry) return { answers: [], total: null };
  const figures: Record<string, unknown> = entry;
  // Only the flags know the athlete's usual. An answer that is low for anyone is found without them.
  const ofDay = flags.filter(({ date }) => date === entry.date);
  const belowUsual = ofDay
    .flatMap(({ lowAnswers }) => lowAnswers)
    .filter(({ item, score }) => Number(figures[item]) <= score);

  const isRaisedByTotal = (kind: FlagKind) => {
    const { raisedBy, readsUsual } = FLAG_RULES[kind];
    if (readsUsual)
      return ofDay.some((flag) => flag.kind === kind && entry.total <= (flag.total ?? 0));
    return typeof raisedBy === "function" && raisedBy(entry, [])?.particulars.total !== undefined;
  };
  return {
    answers: [...new Set([...lowAnswersOf(entry, []), ...belowUsual].map(({ item }) => item))],
    total: FLAG_KINDS.find(isRaisedByTotal) ?? null,
  };
};
