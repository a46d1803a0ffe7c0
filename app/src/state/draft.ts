import { answersSchema, type Answers } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { SLEEP_HOURS, parseSleepHours } from "@athlete-monitor/domain/sleepHours";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import * as z from "zod";

/** The check-in form exactly as the athlete left it, mistakes included. */
export const draftSchema = z.object({
  date: z.string(),
  scores: z.partialRecord(z.enum(WELLNESS_ITEMS), z.number()),
  /** Text while it is as typed. Null until touched, which stands for the athlete's last value. */
  sleepHours: z.union([z.number(), z.string()]).nullable(),
  painArea: z.string(),
  comment: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;

export const blankDraft = (date: CalendarDate): Draft => ({
  date,
  scores: {},
  sleepHours: null,
  painArea: "",
  comment: "",
});

export const draftOf = (date: CalendarDate, answers: Answers): Draft => ({
  date,
  scores: Object.fromEntries(WELLNESS_ITEMS.map((item) => [item, answers[item]])),
  sleepHours: answers.sleepHours,
  painArea: answers.painArea ?? "",
  comment: answers.comment ?? "",
});

export const sleepHoursOf = (draft: Draft, lastSleepHours: number | null): number | string =>
  draft.sleepHours ?? lastSleepHours ?? SLEEP_HOURS.initial;

/** Checks the form with the schema that the server uses. */
export const readDraft = (draft: Draft, lastSleepHours: number | null) => {
  const hours = sleepHoursOf(draft, lastSleepHours);
  const sleepHours = typeof hours === "string" ? parseSleepHours(hours) : hours;
  return answersSchema.safeParse({ ...draft, ...draft.scores, sleepHours });
};
