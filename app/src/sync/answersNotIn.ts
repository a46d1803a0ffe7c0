import { addedConcerns, type Answers, type Concerns } from "@athlete-monitor/domain/concerns";
import { painKey, painParts } from "@athlete-monitor/domain/pain";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";

/** What `said` says that `other` does not, as answers to list. Undefined when there is nothing. */
export const answersNotIn = (
  other: Answers,
  said: Partial<Answers> & Concerns,
): Partial<Answers> | undefined => {
  const missing: Partial<Answers> = {};
  for (const field of [...WELLNESS_ITEMS, "sleepHours" as const]) {
    if (said[field] !== undefined && said[field] !== other[field]) missing[field] = said[field];
  }
  const added = addedConcerns(other, said);
  if (added.includes("pain")) {
    const known = painParts(other).map(painKey);
    const isMissing = (part: string) => !known.includes(painKey(part));
    missing.painAreas = said.painAreas.filter(isMissing);
    if (said.painWords !== null && isMissing(said.painWords)) missing.painWords = said.painWords;
  }
  if (added.includes("ill")) missing.ill = true;
  if (added.includes("wantsToTalk")) missing.wantsToTalk = true;
  if (added.includes("comment")) missing.comment = said.comment;
  if (said.canTrain !== null && said.canTrain !== other.canTrain) missing.canTrain = said.canTrain;
  return Object.keys(missing).length > 0 ? missing : undefined;
};
