import { hasPain, painKey, painParts, type Pain } from "./pain";
import { addsWorse, worstChanges, type PainChanges } from "./painChanges";
import { SCORE_RANGE, WELLNESS_ITEMS, type WellnessScores } from "./wellness";

/** Best first. */
export const CAN_TRAIN = ["yes", "limited", "no"] as const;

/** What an athlete can say besides their scores. */
export interface Concerns extends Pain {
  /** How each pain of the last check-in has changed. Left out when nothing is said of that. */
  painChanges?: PainChanges;
  ill: boolean;
  wantsToTalk: boolean;
  /** One of `CAN_TRAIN`, or a newer server's value. */
  canTrain: string | null;
  comment: string | null;
}

export interface Answers extends WellnessScores, Concerns {
  sleepHours: number;
}

/** What an entry holds, which lacks the hours if it was imported without them. */
export interface StoredAnswers extends WellnessScores, Concerns {
  sleepHours: number | null;
}

export const NO_CONCERNS: Concerns = {
  painAreas: [],
  painWords: null,
  ill: false,
  wantsToTalk: false,
  canTrain: null,
  comment: null,
};

export const concernsOf = (given: Concerns): Concerns => {
  const { painAreas, painWords, ill, wantsToTalk, canTrain, comment } = given;
  const painChanges = given.painChanges && worstChanges(given, [given.painChanges]);
  return {
    painAreas,
    painWords,
    ill,
    wantsToTalk,
    canTrain,
    comment,
    ...(painChanges && { painChanges }),
  };
};

/** Just the answers of something that holds more. */
export const answersOf = <Hours extends number | null>(
  given: StoredAnswers & { sleepHours: Hours },
): StoredAnswers & { sleepHours: Hours } => {
  const { sleep, fatigue, soreness, stress, mood, sleepHours } = given;
  return { sleep, fatigue, soreness, stress, mood, sleepHours, ...concernsOf(given) };
};

export const isSameAnswers = (a: StoredAnswers, b: StoredAnswers): boolean =>
  JSON.stringify(answersOf(a)) === JSON.stringify(answersOf(b));

export const asksCanTrain = (concerns: Pain & { ill: boolean }): boolean =>
  concerns.ill || hasPain(concerns);

/** No answer counts as "yes". */
export const isLessAbleToTrain = (now?: string | null, before?: string | null): boolean => {
  const level = (answer?: string | null) =>
    CAN_TRAIN.findIndex((known) => known === (answer ?? "yes"));
  return level(now) > level(before);
};

/** The least able of the answers that were given, or null if none was. */
export const strictestCanTrain = (said: readonly Partial<Concerns>[]): string | null =>
  said.reduce<string | null>(
    (strictest, { canTrain = null }) =>
      strictest === null || (canTrain !== null && isLessAbleToTrain(canTrain, strictest))
        ? canTrain
        : strictest,
    null,
  );

/** What `after` says that `before` does not. */
export const addedConcerns = (before: Concerns, after: Concerns) => {
  const known = painParts(before).map(painKey);
  const added = {
    pain: painParts(after).some((part) => !known.includes(painKey(part))),
    ill: after.ill && !before.ill,
    wantsToTalk: after.wantsToTalk && !before.wantsToTalk,
    comment: after.comment !== null && after.comment !== before.comment,
  };
  return (Object.keys(added) as (keyof typeof added)[]).filter((concern) => added[concern]);
};

export const addsOrWorsens = (before: Answers, after: Answers): boolean =>
  [...WELLNESS_ITEMS, "sleepHours" as const].some((field) => after[field] < before[field]) ||
  isLessAbleToTrain(after.canTrain, before.canTrain) ||
  addsWorse(before.painChanges, after.painChanges) ||
  addedConcerns(before, after).length > 0;

/** After these, the result says whom to contact. */
export const needsSomeoneToTalkTo = ({ wantsToTalk, mood, stress }: StoredAnswers): boolean =>
  wantsToTalk || Math.min(mood, stress) === SCORE_RANGE.min;
