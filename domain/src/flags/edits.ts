// What a day's saves said before the last one. Stamps put them in order, never their arrival.
import { isLessAbleToTrain, strictestCanTrain } from "../concerns";
import { painKey, painParts } from "../pain";
import { OWN_WORDS } from "../painChanges";
import type { Finding, FlagSave, Said } from "./finding";

/** Far more than a day has. It only keeps a row from growing without end. */
const MOST_SAVES_KEPT = 20;

/** Newest first. */
export const withSave = (saves: readonly FlagSave[], save: FlagSave): FlagSave[] =>
  [save, ...saves].sort((a, b) => b.savedAt - a.savedAt).slice(0, MOST_SAVES_KEPT);

/** What is said of how each part of a pain has changed, by the part's `painKey`. */
export const changesByPart = ({ painChanges = {}, painWords }: Finding["particulars"]) =>
  Object.entries(painChanges).map(([key, change]) => ({
    part: painKey(key === OWN_WORDS ? (painWords ?? "") : key),
    change,
  }));

/** The `painKey` of each part that any of `said` calls worse. */
export const partsCalledWorse = (said: readonly Finding["particulars"][]): string[] =>
  said.flatMap(changesByPart).flatMap(({ part, change }) => (change === "worse" ? part : []));

/** What `earlier` says and `told` does not, or undefined if that is nothing. */
export const saidOnlyIn = (
  earlier: readonly Partial<Said>[],
  told: readonly Partial<Said>[],
): Said | undefined => {
  const toldParts = told
    .flatMap(({ painAreas = [], painWords = null }) => painParts({ painAreas, painWords }))
    .map(painKey);
  const isTold = (part: string) => toldParts.includes(painKey(part));
  // Words that an edit only added to are still there.
  const areWordsTold = (words: string) =>
    isTold(words) || told.some(({ painWords }) => painWords?.includes(words));
  const toldAnswers = told.flatMap(({ lowAnswers = [] }) => lowAnswers);
  const lowestFirst = earlier
    .flatMap(({ lowAnswers = [] }) => lowAnswers)
    .sort((a, b) => a.score - b.score);
  const canTrain = strictestCanTrain(earlier);

  const said = {
    painAreas: [...new Set(earlier.flatMap(({ painAreas = [] }) => painAreas))].filter(
      (area) => !isTold(area),
    ),
    painWords:
      earlier.find(({ painWords }) => painWords && !areWordsTold(painWords))?.painWords ?? null,
    canTrain: isLessAbleToTrain(canTrain, strictestCanTrain(told)) ? canTrain : null,
    lowAnswers: lowestFirst.filter(
      (answer) =>
        answer === lowestFirst.find(({ item }) => item === answer.item) &&
        !toldAnswers.some(({ item, score }) => item === answer.item && score <= answer.score),
    ),
  };
  return painParts(said).length + said.lowAnswers.length > 0 || said.canTrain ? said : undefined;
};

/**
 * Whether a save gave a worse "Can you train?" than the save before it. `stamps` are of all the
 * day's saves, newest first, and `saves` are those that raised the flag.
 */
export const hasWorsened = (saves: readonly FlagSave[], stamps: readonly number[]): boolean => {
  const answers = stamps.map((stamp) => saves.find(({ savedAt }) => savedAt === stamp)?.canTrain);
  return answers.slice(1).some((before, index) => isLessAbleToTrain(answers[index], before));
};
