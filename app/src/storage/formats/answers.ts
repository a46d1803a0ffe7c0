import type { Answers } from "@athlete-monitor/domain/concerns";
import * as z from "zod";
import type { FieldsOf } from "../format";

/**
 * A check-in as the queue, the draft and the records hold it, so a change here raises all three
 * versions. No limits: whether answers are acceptable is for the server to say.
 */
export const answerFields = {
  sleep: z.number(),
  fatigue: z.number(),
  soreness: z.number(),
  stress: z.number(),
  mood: z.number(),
  sleepHours: z.number(),
  painAreas: z.array(z.string()),
  painWords: z.string().nullable(),
  painChanges: z.record(z.string(), z.string()).optional(),
  ill: z.boolean(),
  wantsToTalk: z.boolean(),
  canTrain: z.string().nullable(),
  comment: z.string().nullable(),
} satisfies FieldsOf<Answers>;

/** An entry's answers, which lack the hours if it was imported without them. */
export const storedAnswerFields = { ...answerFields, sleepHours: z.number().nullable() };

/** The versions of a day's entry that a form showed, as the API takes them. */
export const shownVersionsSchema = z.object({
  basedOn: z.string().nullable(),
  replaces: z.array(z.string()),
});
export type ShownVersions = z.infer<typeof shownVersionsSchema>;

/** Version 2 stored the versions that a form showed under another name. */
export const shownFromVersion2 = z
  .looseObject({ sight: z.looseObject({}) })
  .transform(({ sight: shown, ...rest }) => ({ ...rest, shown }));

/** Version 1 had pain as one text, which becomes the athlete's own words. */
export const answersFromVersion1 = z
  .looseObject({ painArea: z.string().nullable() })
  .transform((answers) => ({
    ...answers,
    painAreas: [],
    painWords: answers.painArea,
    ill: false,
    wantsToTalk: false,
    canTrain: null,
  }));
