import type { KnownChip } from "./api/flags";
import type { Insight, InsightSeverity } from "./api/insights";
import type { KnownCard } from "./api/monitoring";
import { daysBetween, type CalendarDate } from "./calendar";
import { inReadingOrder } from "./flags/cards";
import { FLAG_RULES } from "./flags/kinds";
import type { LoadDay, RiskBand } from "./load";
import {
  SPARKLINE_DAYS,
  WELLNESS_ITEMS,
  baselineBefore,
  usualTotal,
  type DatedTotal,
  type WellnessItem,
  type ScoredDay,
} from "./wellness";

type Severity = InsightSeverity;

export type FlagSummary = Pick<
  KnownChip,
  "kind" | "date" | "days" | "value" | "total" | "usual" | "editedTo" | "lowAnswers"
> & {
  isResolved: boolean;
  cannotTrain: boolean;
};

/** All that an insight may know of an athlete. No field can hold a name, an id or typed text. */
export interface AthleteFacts {
  label: string;
  /** False on a day off, in a break or away. It never says which. */
  isExpected: boolean;
  severity: Severity;
  /** The last check-in of the past week. */
  latest: DatedTotal | null;
  usual: number | null;
  /** The item of that check-in that is furthest below its mean, if one is a whole point below. */
  fallenItem: { item: WellnessItem; score: number; usual: number } | null;
  acwr: number | null;
  riskBand: RiskBand;
  /** Today's training is not in yet, so the ratio is last night's. */
  isRatioLastNights: boolean;
  unrated: number;
  flags: FlagSummary[];
}

export type InsightFacts = { date: CalendarDate } & (
  | { about: "team"; athletes: AthleteFacts[] }
  | { about: "athlete"; athlete: AthleteFacts; entries: ScoredDay[]; loads: LoadDay[] }
);

/** Most pressing first. */
const SEVERITIES = ["act", "watch", "info"] as const;

export const worstSeverity = (all: readonly { severity: Severity }[]): Severity =>
  SEVERITIES.find((level) => all.some(({ severity }) => severity === level)) ?? "info";

const severityOf = (flags: readonly FlagSummary[]): Severity =>
  worstSeverity(
    flags.map(({ kind, isResolved }) => (isResolved ? { severity: "watch" } : FLAG_RULES[kind])),
  );

const summaryOf = (chip: KnownChip): FlagSummary => {
  const { kind, date, days, value, total, usual, editedTo, lowAnswers, status, canTrain } = chip;
  const state = { isResolved: status === "resolved", cannotTrain: canTrain === "no" };
  return { kind, date, days, value, total, usual, editedTo, lowAnswers, ...state };
};

const fallenItemOf = (latest: ScoredDay, earlier: readonly ScoredDay[]) => {
  const [fallen] = WELLNESS_ITEMS.map((item) => ({
    item,
    score: latest[item],
    usual: earlier.reduce((sum, entry) => sum + entry[item], 0) / earlier.length,
  }))
    .filter(({ score, usual }) => usual - score >= 1)
    .sort((a, b) => a.score - a.usual - (b.score - b.usual));
  return fallen ? { ...fallen, usual: Math.round(fallen.usual) } : null;
};

/** `entries` are the athlete's check-ins from 28 days before `date`, oldest first. */
const factsOf = (card: KnownCard, entries: readonly ScoredDay[], date: CalendarDate) => {
  const last = entries.at(-1);
  const latest = last && daysBetween(last.date, date) < SPARKLINE_DAYS ? last : null;
  const baseline = baselineBefore(latest?.date ?? date, entries);
  // The first chip of each kind, which is the one that stands if any does.
  const flags = card.flags
    .filter(
      (flag) => !flag.checkedInLate && flag === card.flags.find(({ kind }) => kind === flag.kind),
    )
    .map(summaryOf);
  return {
    severity: severityOf(flags),
    isExpected: card.freeDay === null,
    latest: latest && { date: latest.date, total: latest.total },
    usual: baseline && usualTotal(baseline),
    fallenItem: latest && baseline && fallenItemOf(latest, entries.slice(0, -1)),
    acwr: card.acwr,
    riskBand: card.riskBand,
    isRatioLastNights: (card.ratioDate ?? date) < date,
    unrated: card.unrated,
    flags,
  };
};

export const isLoadUp = ({ riskBand }: Pick<AthleteFacts, "riskBand">): boolean =>
  riskBand === "caution" || riskBand === "high";

/** Whether a team's insight has anything to say of an athlete. */
export const isNotable = (athlete: Pick<AthleteFacts, "flags" | "riskBand">): boolean =>
  athlete.flags.length > 0 || isLoadUp(athlete);

/**
 * The athletes in the order of their cards. Labels (A1, A2 and so on) follow that order, for the
 * notable first. Ties between labels go by id, so that a label says nothing of a name.
 */
export const labelAthletes = (
  cards: readonly KnownCard[],
  entries: ReadonlyMap<string, readonly ScoredDay[]>,
  date: CalendarDate,
): { athleteId: string; facts: AthleteFacts }[] => {
  const known = cards.map((card) => ({
    ...card,
    facts: factsOf(card, entries.get(card.athleteId) ?? [], date),
  }));
  const byLabel = inReadingOrder(known, (a, b) => a.athleteId.localeCompare(b.athleteId)).sort(
    (a, b) => Number(isNotable(b.facts)) - Number(isNotable(a.facts)),
  );
  return inReadingOrder(known).map((card) => ({
    athleteId: card.athleteId,
    facts: { label: `A${byLabel.indexOf(card) + 1}`, ...card.facts },
  }));
};

const roundedMean = (values: readonly number[]) =>
  values.length > 0 ? Math.round(values.reduce((a, b) => a + b) / values.length) : null;

/** The squad's check-ins on `date`. Its usual is given only if all who checked in have one. */
export const squadWellness = (athletes: readonly AthleteFacts[], date: CalendarDate) => {
  const present = athletes.filter(({ latest }) => latest?.date === date);
  const usuals = present.flatMap(({ usual }) => usual ?? []);
  return {
    checkedIn: present.length,
    expected: athletes.filter((athlete) => athlete.isExpected || present.includes(athlete)).length,
    mean: roundedMean(present.flatMap(({ latest }) => latest?.total ?? [])),
    usual: usuals.length === present.length ? roundedMean(usuals) : null,
  };
};

const LABEL = /\bA\d+\b/g;

export const labelsIn = (text: string): string[] => text.match(LABEL) ?? [];

/** The text in pieces, with a name for each label. A name which looks like a label stays as it is. */
export const withNames = (
  text: string,
  athletes: ReadonlyMap<string, { athleteId: string; displayName: string }>,
): Insight["parts"] =>
  text
    .split(new RegExp(`(${LABEL.source})`))
    .filter(Boolean)
    .map((piece) => {
      const athlete = athletes.get(piece);
      return { text: athlete?.displayName ?? piece, athleteId: athlete?.athleteId ?? null };
    });
