import { asPicked } from "@athlete-monitor/domain/pain";
import * as z from "zod";
import type { Format } from "../format";
import { answerFields, shownFromVersion2, shownVersionsSchema } from "./answers";

const ITEMS = ["sleep", "fatigue", "soreness", "stress", "mood"] as const;

/** The fields exactly as the athlete left them, mistakes included. */
const fieldsSchema = z.object({
  scores: z.partialRecord(z.enum(ITEMS), z.number()),
  /** Text while it is as typed, and null until it is answered. */
  sleepHours: z.union([z.number(), z.string()]).nullable(),
  painAreas: z.array(z.string()),
  painWords: z.string(),
  ill: z.boolean(),
  wantsToTalk: z.boolean(),
  canTrain: z.string().nullable(),
  comment: z.string(),
});
export type Fields = z.infer<typeof fieldsSchema>;

const formSchema = fieldsSchema.extend({
  date: z.string(),
  /** What was said of each part of the last entry's pain. */
  earlierPain: z.record(z.string(), z.enum(["still", "gone"])),
  /** What the form showed when it opened. Version 1 did not record which entry an edit was of. */
  openedOn: z.union([
    z.enum(["blank", "unknown"]),
    z.object({ answers: z.object(answerFields), shown: shownVersionsSchema }),
  ]),
});

const draftSchema = formSchema.extend({
  /**
   * An unsent form that this one replaced, because the day ended or the entry changed elsewhere.
   * It is offered until it is used or discarded, or until this one is submitted.
   */
  leftOver: formSchema.optional(),
});
export type Draft = z.infer<typeof draftSchema>;

const version1Form = z.looseObject({
  scores: z.looseObject({}),
  sleepHours: z.unknown(),
  painArea: z.string(),
});

const formFromVersion1 = (form: z.infer<typeof version1Form>) => {
  const { painAreas, painWords } = asPicked({ painAreas: [], painWords: form.painArea });
  // An edit began with every answer given.
  const mayBeAnEdit = form.sleepHours !== null && ITEMS.every((item) => item in form.scores);
  return {
    ...form,
    painAreas,
    painWords: painWords ?? "",
    ill: false,
    wantsToTalk: false,
    canTrain: null,
    earlierPain: {},
    openedOn: mayBeAnEdit ? "unknown" : "blank",
  };
};

const formFromVersion2 = z.looseObject({ openedOn: shownFromVersion2.or(z.string()) });

export const draftFormat: Format<Draft | null> = {
  version: 3,
  migrations: {
    1: version1Form
      .extend({ leftOver: version1Form.transform(formFromVersion1).optional() })
      .transform(formFromVersion1)
      .nullable(),
    2: formFromVersion2.extend({ leftOver: formFromVersion2.optional() }).nullable(),
  },
  schema: draftSchema.nullable(),
  isRefetchable: false,
};
