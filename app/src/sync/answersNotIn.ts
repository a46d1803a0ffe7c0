import {
  addedConcerns,
  type Answers,
  type Concerns,
  type StoredAnswers,
} from "@athlete-monitor/domain/concerns";
import { hasPain, painKey, painParts } from "@athlete-monitor/domain/pain";
import { OWN_WORDS, worstChanges } from "@athlete-monitor/domain/painChanges";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";

/** What `said` says that `other` does not, as answers to list. Undefined when there is nothing. */
export const answersNotIn = (
  other: StoredAnswers,
  said: Partial<StoredAnswers> & Concerns,
): Partial<Answers> | undefined => {
  const missing: Partial<Answers> = {};
  for (const field of [...WELLNESS_ITEMS, "sleepHours" as const]) {
    const figure = said[field];
    if (typeof figure === "number" && figure !== other[field]) missing[field] = figure;
  }
  const added = addedConcerns(other, said);
  const known = painParts(other).map(painKey);
  const isMissing = (part: string, key = part) => {
    const change = said.painChanges?.[key];
    return !known.includes(painKey(part)) || (change && change !== other.painChanges?.[key]);
  };
  const pain = {
    painAreas: said.painAreas.filter((area) => isMissing(area)),
    painWords:
      said.painWords !== null && isMissing(said.painWords, OWN_WORDS) ? said.painWords : null,
  };
  const painChanges = worstChanges(pain, [said.painChanges]);
  if (hasPain(pain)) missing.painAreas = pain.painAreas;
  if (pain.painWords !== null) missing.painWords = pain.painWords;
  if (painChanges) missing.painChanges = painChanges;
  if (added.includes("ill")) missing.ill = true;
  if (added.includes("wantsToTalk")) missing.wantsToTalk = true;
  if (added.includes("comment")) missing.comment = said.comment;
  if (said.canTrain !== null && said.canTrain !== other.canTrain) missing.canTrain = said.canTrain;
  return Object.keys(missing).length > 0 ? missing : undefined;
};
