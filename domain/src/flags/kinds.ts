import { isLessAbleToTrain, type Concerns } from "../concerns";
import { hasPain } from "../pain";
import { slideOn } from "../slide";
import { baselineBefore, lowAnswersOf, usualTotal, type ScoredDay } from "../wellness";
import { partsCalledWorse, saidOnlyIn } from "./edits";
import type { Finding, Tracking } from "./finding";

const LOW_TOTAL = 12;
const DROP_PERCENT = 20;
const RATIO_RISE = 0.25;
export const SLIDE_NEWS_GAP_DAYS = 14;

export type EntryFacts = ScoredDay & Concerns;

type FlagDay = Finding & { tracking: Tracking };

/** `entries` hold at least the athlete's 62 days before this one. */
type EntryTest = (entry: EntryFacts, entries: readonly ScoredDay[]) => Finding | null;

export interface FlagRule {
  /** Lower is more pressing. Kinds of one rank are one line on a card. */
  rank: number;
  /** What an insight says to do while the flag stands. */
  severity: "act" | "watch";
  /** It is no sign of risk in itself, and so has no colour. */
  isQuiet?: true;
  /** Staff are notified of it. */
  cannotWait?: true;
  /** A test of the day's entry, a day whose ratio is high, or a cut-off with no check-in. */
  raisedBy: EntryTest | "ratio" | "cutOff";
  /** Its test reads the days before, so an entry that comes late can raise it on later days. */
  readsUsual?: true;
  /** Its value counts days, so an entry that comes late can change the value of later days. */
  countsDays?: true;
  /** After a same-day edit it tells what was last said, unless this says otherwise. */
  afterEdit?: "keepsFirst" | "withdrawnIfGone";
  /**
   * A later day's entry that does not raise it, or that names none of its parts; a later day whose
   * ratio is not high; being marked; or staff saying that they have talked with the athlete.
   */
  resolvedBy: "laterEntry" | "laterEntryWithoutItsParts" | "calmDay" | "mark" | "talk";
  /** Whether it asks for a mark. `earlier` are the days of its run, newest first. */
  isNews: (flag: FlagDay, earlier: readonly FlagDay[]) => boolean;
  /** After one was news, no other is for this many days, whatever `isNews` says. */
  newsGapDays?: number;
}

/** Where "cannot train" or a new head or chest pain puts a flag, whatever its kind. */
export const URGENT_RANK = 2;

const everyDay = () => true;
const said = (particulars: Finding["particulars"] = {}): Finding => ({ value: 1, particulars });

/** In millionths, because 1.77 − 1.52 ≥ 0.25 must not hang on floating point. */
export const hasRisenSince = (marked: number | undefined, ratio: number): boolean =>
  marked !== undefined && Math.round((ratio - marked - RATIO_RISE) * 1e6) >= 0;

const RULES = {
  wants_to_talk: {
    rank: 1,
    cannotWait: true,
    severity: "act",
    raisedBy: ({ wantsToTalk }) => (wantsToTalk ? said() : null),
    resolvedBy: "talk",
    isNews: everyDay,
  },
  illness_reported: {
    rank: 3,
    cannotWait: true,
    severity: "act",
    raisedBy: ({ ill, canTrain }) => (ill ? said({ canTrain }) : null),
    resolvedBy: "laterEntry",
    isNews: everyDay,
  },
  pain_reported: {
    rank: 4,
    severity: "act",
    raisedBy: ({ painAreas, painWords, canTrain, painChanges }) =>
      hasPain({ painAreas, painWords })
        ? said({ painAreas, painWords, canTrain, ...(painChanges && { painChanges }) })
        : null,
    resolvedBy: "laterEntryWithoutItsParts",
    isNews: (
      { tracking: { runs, saves = [], hasWorsened, beforeEdit = {} }, particulars },
      [previous],
    ) =>
      runs.some(({ days }) => days === 1) ||
      hasWorsened === true ||
      partsCalledWorse([particulars, ...saves]).length > 0 ||
      isLessAbleToTrain(particulars.canTrain, previous?.particulars.canTrain) ||
      saidOnlyIn([beforeEdit], [previous?.particulars ?? {}]) !== undefined,
  },
  low_wellness: {
    rank: 5,
    severity: "act",
    raisedBy: ({ date, total }, entries) => {
      if (total > LOW_TOTAL) return null;
      const mean = baselineBefore(date, entries);
      return { value: total, particulars: { total, usual: mean && usualTotal(mean) } };
    },
    afterEdit: "keepsFirst",
    resolvedBy: "laterEntry",
    isNews: everyDay,
  },
  wellness_drop: {
    rank: 5,
    severity: "watch",
    raisedBy: ({ date, total }, entries) => {
      const mean = baselineBefore(date, entries);
      // In integers, because 1 − 16/20 ≥ 0.2 is false in floating point.
      if (!mean || 100 * total * mean.count > (100 - DROP_PERCENT) * mean.sum) return null;
      const percentBelow = (100 * (mean.sum - total * mean.count)) / mean.sum;
      return { value: percentBelow, particulars: { total, usual: usualTotal(mean) } };
    },
    readsUsual: true,
    afterEdit: "keepsFirst",
    resolvedBy: "laterEntry",
    isNews: everyDay,
  },
  low_answer: {
    rank: 5,
    severity: "watch",
    raisedBy: (entry, entries) => {
      const lowAnswers = lowAnswersOf(entry, entries);
      return lowAnswers.length > 0
        ? { value: lowAnswers.length, particulars: { lowAnswers } }
        : null;
    },
    readsUsual: true,
    resolvedBy: "laterEntry",
    isNews: everyDay,
  },
  wellness_slide: {
    rank: 5,
    severity: "watch",
    raisedBy: (entry, entries) => {
      const slide = slideOn(entry, entries);
      return slide && { value: slide.lowDays, particulars: { usual: slide.usual } };
    },
    readsUsual: true,
    countsDays: true,
    resolvedBy: "laterEntry",
    isNews: everyDay,
    newsGapDays: SLIDE_NEWS_GAP_DAYS,
  },
  comment_left: {
    rank: 6,
    severity: "watch",
    isQuiet: true,
    raisedBy: ({ comment }) => (comment === null ? null : said({ comment })),
    afterEdit: "withdrawnIfGone",
    resolvedBy: "mark",
    isNews: everyDay,
  },
  high_acwr: {
    rank: 7,
    severity: "act",
    raisedBy: "ratio",
    resolvedBy: "calmDay",
    isNews: (flag, earlier) => {
      const marked = [flag, ...earlier].find(({ tracking }) => tracking.markedValue !== undefined);
      return earlier.length === 0 || hasRisenSince(marked?.tracking.markedValue, flag.value);
    },
  },
  missing_checkin: {
    rank: 8,
    severity: "watch",
    isQuiet: true,
    raisedBy: "cutOff",
    resolvedBy: "laterEntry",
    isNews: () => false,
  },
} satisfies Record<string, FlagRule>;

export type FlagKind = keyof typeof RULES;

/** Every kind of flag. A new one is an entry here, and the words that the compiler then asks for. */
export const FLAG_RULES: Record<FlagKind, FlagRule> = RULES;

/** Most pressing first. */
export const FLAG_KINDS = (Object.keys(RULES) as FlagKind[]).sort(
  (a, b) => FLAG_RULES[a].rank - FLAG_RULES[b].rank,
);

/** This and the tests below take any text, because an app may be sent a newer server's kinds. */
export const ruleOf = (kind: string): FlagRule | undefined =>
  Object.hasOwn(FLAG_RULES, kind) ? FLAG_RULES[kind as FlagKind] : undefined;

export const isFromEntry = (kind: string): boolean => typeof ruleOf(kind)?.raisedBy === "function";

export const isResolvedByMark = (kind: string): boolean => ruleOf(kind)?.resolvedBy === "mark";

export const isRequestToTalk = (kind: string): boolean => ruleOf(kind)?.resolvedBy === "talk";

/** A message from the athlete: a comment or a request to talk. Each day's stands by itself. */
export const isMessage = (kind: string): boolean => isResolvedByMark(kind) || isRequestToTalk(kind);

export const isMissedCheckIn = (kind: string): boolean => ruleOf(kind)?.raisedBy === "cutOff";
