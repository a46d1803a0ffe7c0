import { answersSchema, type Answers, type Entry } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { SLEEP_HOURS, parseSleepHours } from "@athlete-monitor/domain/sleepHours";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import { hasValues } from "../helpers/hasValues";
import type { Draft } from "../storage/formats/draft";

/** The form for a date: the stored one, or else a blank one that offers the stored one. */
export const draftFor = (date: CalendarDate, stored: Draft | null): Draft => {
  if (stored?.date === date) return stored;
  const leftOver = stored ? { ...stored, leftOver: undefined } : undefined;
  return { date, scores: {}, sleepHours: null, painArea: "", comment: "", leftOver };
};

export const draftOf = (date: CalendarDate, answers: Answers): Draft => ({
  date,
  scores: Object.fromEntries(WELLNESS_ITEMS.map((item) => [item, answers[item]])),
  sleepHours: answers.sleepHours,
  painArea: answers.painArea ?? "",
  comment: answers.comment ?? "",
});

export const shownSleepHours = (typed: Draft["sleepHours"], lastSleepHours: number | null) =>
  typed ?? lastSleepHours ?? SLEEP_HOURS.initial;

/** What the hours field means, or null when it means nothing. */
export const readSleepHours = (shown: number | string): number | null =>
  typeof shown === "string" ? parseSleepHours(shown) : shown;

/** Checks the form with the schema that the server uses. */
export const readDraft = (draft: Draft, lastSleepHours: number | null) => {
  const sleepHours = readSleepHours(shownSleepHours(draft.sleepHours, lastSleepHours));
  return answersSchema.safeParse({ ...draft, ...draft.scores, sleepHours });
};

/** Whether a form holds anything that its own day's entry does not. */
export const hasUnsentAnswers = (draft: Draft, entries: Entry[]): boolean => {
  const saved = entries.find(({ date }) => date === draft.date);
  const answers = readDraft(draft, saved?.sleepHours ?? null).data;
  if (saved && answers) return !hasValues(saved, answers);
  return Object.keys(draft.scores).length > 0 || draft.painArea !== "" || draft.comment !== "";
};
