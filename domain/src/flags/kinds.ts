import type { Particulars } from "../api/flags";
import { usualTotal, type Baseline, type DatedTotal } from "../wellness";

const LOW_TOTAL = 12;
const DROP_PERCENT = 20;

export interface EntryFacts extends DatedTotal {
  painArea: string | null;
}

/** A condition that holds, with what explains it. */
export interface Finding {
  value: number;
  particulars: Particulars;
}

export interface FlagRule {
  /** Lower is more pressing. */
  rank: number;
  /** What an insight says to do while the flag stands. */
  severity: "act" | "watch";
  /** A test of the day's entry, a day whose ratio is high, or a cut-off with no check-in. */
  raisedBy: ((entry: EntryFacts, usual: Baseline | null) => Finding | null) | "ratio" | "cutOff";
  /** A later day's entry that does not raise it, or a later day whose ratio is not high. */
  resolvedBy: "laterEntry" | "calmDay";
  /** Its test reads the days before, so an entry that comes late can raise it on later days. */
  readsUsual?: true;
}

const totals = (total: number, usual: Baseline | null): Particulars => ({
  total,
  usual: usual && usualTotal(usual),
});

const RULES = {
  pain_reported: {
    rank: 1,
    severity: "act",
    raisedBy: ({ painArea }) => (painArea ? { value: 1, particulars: { painArea } } : null),
    resolvedBy: "laterEntry",
  },
  high_acwr: { rank: 2, severity: "act", raisedBy: "ratio", resolvedBy: "calmDay" },
  low_wellness: {
    rank: 3,
    severity: "act",
    raisedBy: ({ total }, usual) =>
      total <= LOW_TOTAL ? { value: total, particulars: totals(total, usual) } : null,
    resolvedBy: "laterEntry",
  },
  wellness_drop: {
    rank: 4,
    severity: "watch",
    raisedBy: ({ total }, usual) => {
      // In integers, because 1 − 16/20 ≥ 0.2 is false in floating point.
      if (!usual || 100 * total * usual.count > (100 - DROP_PERCENT) * usual.sum) return null;
      const percentBelow = (100 * (usual.sum - total * usual.count)) / usual.sum;
      return { value: percentBelow, particulars: totals(total, usual) };
    },
    resolvedBy: "laterEntry",
    readsUsual: true,
  },
  missing_checkin: { rank: 5, severity: "watch", raisedBy: "cutOff", resolvedBy: "laterEntry" },
} satisfies Record<string, FlagRule>;

export type FlagKind = keyof typeof RULES;

/** Every kind of flag. A new one is an entry here, and the words that the compiler then asks for. */
export const FLAG_RULES: Record<FlagKind, FlagRule> = RULES;

/** Most pressing first. */
export const FLAG_KINDS = (Object.keys(RULES) as FlagKind[]).sort(
  (a, b) => FLAG_RULES[a].rank - FLAG_RULES[b].rank,
);

/** These take any text, as an app may be sent a newer server's kinds. */
export const ruleOf = (kind: string): FlagRule | undefined =>
  Object.hasOwn(FLAG_RULES, kind) ? FLAG_RULES[kind as FlagKind] : undefined;

export const isFromEntry = (kind: string): boolean => typeof ruleOf(kind)?.raisedBy === "function";

export const isAbsence = (kind: string): boolean => ruleOf(kind)?.raisedBy === "cutOff";
