import * as z from "zod";
import { SLEEP_HOURS, roundSleepHours } from "../sleepHours";
import { SCORE_RANGE } from "../wellness";
import { TEXT_LIMITS, dateField, optionalText, queuedWriteFields, wholeNumber } from "./fields";

const score = wholeNumber(SCORE_RANGE);
const scores = { sleep: score, fatigue: score, soreness: score, stress: score, mood: score };

export const answersSchema = z.object({
  ...scores,
  sleepHours: z.number().min(SLEEP_HOURS.min).max(SLEEP_HOURS.max).overwrite(roundSleepHours),
  painArea: optionalText(TEXT_LIMITS.painArea),
  comment: optionalText(TEXT_LIMITS.comment),
});
export type Answers = z.infer<typeof answersSchema>;

export const wellnessParams = z.object({ date: dateField });
export const wellnessBody = answersSchema.extend(queuedWriteFields);

export const entrySchema = z.object({
  date: z.string(),
  ...scores,
  sleepHours: z.number(),
  painArea: z.string().nullable(),
  comment: z.string().nullable(),
  total: z.number(),
  updatedAt: z.string(),
  /** It reached the server after its own day had ended. */
  syncedLate: z.boolean(),
});
export type Entry = z.infer<typeof entrySchema>;

/** `entry` is always the row as it now stands, whether or not this write made it. */
export const wellnessAnswer = z.object({ applied: z.boolean(), entry: entrySchema });
