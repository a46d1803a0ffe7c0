import { PAIN_AREAS, asPicked } from "@athlete-monitor/domain/pain";
import * as z from "zod";
import type { Format } from "../format";
import { storedAnswerFields, shownFromVersion2, shownVersionsSchema } from "./answers";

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

const painAnswerSchema = z.object({
  /** "gone", one of `PAIN_CHANGES`, or a newer server's value that an edit sends back as it came. */
  answer: z.string(),
  /** The part is the athlete's own words, and not an area. */
  isWords: z.boolean(),
});
type PainAnswer = z.infer<typeof painAnswerSchema>;

const formSchema = fieldsSchema.extend({
  date: z.string(),
  /** What was said of each part of the last entry's pain. The fields hold only what is added today. */
  earlierPain: z.record(z.string(), painAnswerSchema),
  /** What the form showed when it opened. Version 1 did not record which entry an edit was of. */
  openedOn: z.union([
    z.enum(["blank", "unknown"]),
    z.object({ answers: z.object(storedAnswerFields), shown: shownVersionsSchema }),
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

const version2Form = z.looseObject({
  painAreas: z.array(z.string()),
  painWords: z.string(),
  earlierPain: z.record(z.string(), z.enum(["still", "gone"])),
  openedOn: shownFromVersion2.or(z.string()),
});

/**
 * Version 2 copied a pain that was still there into the fields, so that copy is taken out again.
 * Where the athlete has since rewritten it, their text stays and the question is asked again.
 */
const formFromVersion2 = (form: z.infer<typeof version2Form>) => {
  let { painAreas, painWords } = form;
  const earlierPain: Record<string, PainAnswer> = {};
  for (const [part, said] of Object.entries(form.earlierPain)) {
    if (painAreas.some((area) => area === part || area.startsWith(`${part}_`))) {
      earlierPain[part] = { answer: "same", isWords: false };
      painAreas = painAreas.filter((area) => area !== part);
    } else if (said === "gone") {
      earlierPain[part] = { answer: "gone", isWords: !PAIN_AREAS.some((area) => area === part) };
    } else if (painWords === part || painWords.startsWith(`${part}; `)) {
      earlierPain[part] = { answer: "same", isWords: true };
      painWords = painWords.slice(`${part}; `.length);
    }
  }
  return { ...form, painAreas, painWords, earlierPain };
};

export const draftFormat: Format<Draft | null> = {
  version: 3,
  migrations: {
    1: version1Form
      .extend({ leftOver: version1Form.transform(formFromVersion1).optional() })
      .transform(formFromVersion1)
      .nullable(),
    2: version2Form
      .extend({ leftOver: version2Form.transform(formFromVersion2).optional() })
      .transform(formFromVersion2)
      .nullable(),
  },
  schema: draftSchema.nullable(),
  isRefetchable: false,
};
