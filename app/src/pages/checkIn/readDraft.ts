import { answersSchema } from "@athlete-monitor/domain/api/wellness";
import { asksCanTrain, type Answers } from "@athlete-monitor/domain/concerns";
import { painParts, type Pain } from "@athlete-monitor/domain/pain";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import { answersIn } from "../../state/athlete/draft";
import type { Draft } from "../../storage/formats/draft";

/** What can stop Submit, from the top of the form. */
const QUESTIONS = [
  ...WELLNESS_ITEMS,
  "sleepHours",
  "earlierPain",
  "painWords",
  "canTrain",
  "comment",
] as const;
export type QuestionName = (typeof QUESTIONS)[number];

// What is only ever picked needs no check, and may be a newer server's value that goes back as it came.
const checkedSchema = answersSchema.omit({ painAreas: true, painChanges: true, canTrain: true });

const isAnswered = (draft: Draft, earlier: Pain) =>
  painParts(earlier).every((part) => Object.hasOwn(draft.earlierPain, part));

type Reading =
  { answers: Answers; blocker?: undefined } | { answers?: undefined; blocker?: QuestionName };

/** The answers, checked with the schema that the server uses, or the first question that stops them. */
export const readDraft = (draft: Draft, earlier: Pain | undefined): Reading => {
  const said = answersIn(draft);
  const { data, error } = checkedSchema.safeParse(said);
  const open = new Set(error?.issues.map(({ path }) => path[0]));
  if (earlier && !isAnswered(draft, earlier)) open.add("earlierPain");
  if (asksCanTrain(said) && said.canTrain === null) open.add("canTrain");

  const blocker = QUESTIONS.find((question) => open.has(question));
  if (blocker || !data) return { blocker };
  return { answers: { ...said, ...data } };
};
