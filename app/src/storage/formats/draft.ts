import * as z from "zod";
import type { Format } from "../format";

/** The check-in form exactly as the athlete left it, mistakes included. */
const formSchema = z.object({
  date: z.string(),
  scores: z.partialRecord(z.enum(["sleep", "fatigue", "soreness", "stress", "mood"]), z.number()),
  /** Text while it is as typed. Null until touched, which stands for the athlete's last value. */
  sleepHours: z.union([z.number(), z.string()]).nullable(),
  painArea: z.string(),
  comment: z.string(),
});

const draftSchema = formSchema.extend({
  /** An earlier day's unsent form, on offer until it is used, discarded or today is submitted. */
  leftOver: formSchema.optional(),
});
export type Draft = z.infer<typeof draftSchema>;

export const draftFormat: Format<Draft | null> = {
  version: 1,
  migrations: {},
  schema: draftSchema.nullable(),
  isRefetchable: false,
};
