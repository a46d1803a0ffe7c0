import * as z from "zod";
import { CAN_TRAIN, answersOf, type Answers } from "../concerns";
import { PAIN_AREAS, painText } from "../pain";
import { PAIN_CHANGES } from "../painChanges";
import { SLEEP_HOURS, roundSleepHours } from "../sleepHours";
import { SCORE_RANGE } from "../wellness";
import {
  TEXT_LIMITS,
  dateField,
  instantField,
  openEnum,
  optionalText,
  queuedWriteFields,
  wholeNumber,
} from "./fields";

export const MOST_REPLACED_SAVES = 50;

const score = wholeNumber(SCORE_RANGE);
const scores = { sleep: score, fatigue: score, soreness: score, stress: score, mood: score };

/** Checked against the list but typed as text, so that an app can send back what it was sent. */
const oneOf = (values: readonly string[]): z.ZodType<string, string> => z.enum(values);
const tick = z.boolean().nullish().transform(Boolean);

export const answersSchema = z.object({
  ...scores,
  sleepHours: z.number().min(SLEEP_HOURS.min).max(SLEEP_HOURS.max).overwrite(roundSleepHours),
  painAreas: z
    .array(oneOf(PAIN_AREAS))
    .max(PAIN_AREAS.length)
    .nullish()
    .transform((areas) => [...new Set(areas)]),
  painWords: optionalText(TEXT_LIMITS.painArea),
  /** By area, or under `words` for the athlete's own. A key whose pain is not given is ignored. */
  painChanges: z
    .record(z.string().max(40), oneOf(PAIN_CHANGES))
    .nullish()
    .transform((changes) => changes ?? undefined)
    .optional(),
  ill: tick,
  wantsToTalk: tick,
  canTrain: oneOf(CAN_TRAIN)
    .nullish()
    .transform((answer) => answer ?? null),
  comment: optionalText(TEXT_LIMITS.comment),
});

export const wellnessParams = z.object({ date: dateField });
export const wellnessBody = answersSchema.extend({
  /** Pain as text, which counts as the athlete's own words. */
  painArea: optionalText(TEXT_LIMITS.painArea),
  /** The `updatedAt` of the entry that the form showed, or null for a blank form. */
  basedOn: instantField.nullish(),
  /** The stamps of this device's earlier saves that the form showed, which may never have arrived. */
  replaces: z.array(instantField).max(MOST_REPLACED_SAVES).optional(),
  ...queuedWriteFields,
});
export type WellnessBody = z.infer<typeof wellnessBody>;

/** An entry that is sent back as it was read has its pain twice, and that adds no words. */
export const answersIn = ({ painArea, ...body }: WellnessBody): Answers =>
  answersOf(
    painArea === null || painArea === painText(body, "en")
      ? body
      : { ...body, painWords: painArea },
  );

export const replySchema = z.object({
  text: z.string(),
  /** Null once the author has closed their account. */
  authorName: z.string().nullable(),
  at: z.string(),
});
export type Reply = z.infer<typeof replySchema>;

/** `byName` is null once that member of staff has closed their account. */
export const talkedSchema = z.object({ at: z.string(), byName: z.string().nullable() });

export const entrySchema = z.object({
  date: z.string(),
  ...scores,
  /** Only an imported day can lack them. */
  sleepHours: z.number().nullable().default(null),
  /** `painAreas` in English, then `painWords`. */
  painArea: z.string().nullable().default(null),
  painAreas: z.array(openEnum(PAIN_AREAS)).default([]),
  painWords: z.string().nullable().default(null),
  painChanges: z.record(z.string(), openEnum(PAIN_CHANGES)).optional(),
  ill: z.boolean().default(false),
  wantsToTalk: z.boolean().default(false),
  canTrain: openEnum(CAN_TRAIN).nullable().default(null),
  comment: z.string().nullable().default(null),
  total: z.number(),
  updatedAt: z.string(),
  /**
   * Only if it holds concerns from more than its newest save: those saves' stamps. In `replaces`
   * they say what a form showed even after a restore, when `updatedAt` may stand for other saves.
   */
  mergedFrom: z.array(z.string()).optional(),
  /** It reached the server after its own day had ended. */
  syncedLate: z.boolean().default(false),
  /** Staff have marked these very answers. */
  seen: z.boolean().default(false),
  reply: replySchema.nullable().default(null),
  /** Only once staff have said that they talked with the athlete, as this check-in asked. */
  talked: talkedSchema.optional(),
  /** Only if a slide stands on this day, and not on a card, whose chips tell it. */
  slide: z.object({ lowDays: z.number(), usual: z.number() }).optional(),
  /** Only if it came from a file. It then says nothing of pain, illness or being able to train. */
  isImported: z.boolean().optional(),
});
export type Entry = z.infer<typeof entrySchema>;

/** `entry` is always the row as it now stands, whether or not this write made it. */
export const wellnessAnswer = z.object({ applied: z.boolean(), entry: entrySchema });
