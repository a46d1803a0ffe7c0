import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import {
  answersOf,
  asksCanTrain,
  isSameAnswers,
  type StoredAnswers,
} from "@athlete-monitor/domain/concerns";
import { asPicked } from "@athlete-monitor/domain/pain";
import { OWN_WORDS, worstChanges } from "@athlete-monitor/domain/painChanges";
import { parseSleepHours } from "@athlete-monitor/domain/sleepHours";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import type { ShownVersions } from "../../storage/formats/answers";
import type { Draft, Fields } from "../../storage/formats/draft";
import { painBefore, withLastingPain, withPainAsAnswered, type Said } from "./earlierPain";

export const BLANK_FIELDS: Fields = {
  scores: {},
  sleepHours: null,
  painAreas: [],
  painWords: "",
  ill: false,
  wantsToTalk: false,
  canTrain: null,
  comment: "",
};

/** The form for a date: the stored one, or else a blank one that offers the stored one. */
export const draftFor = (date: CalendarDate, stored: Draft | null): Draft => {
  if (stored?.date === date) return stored;
  const leftOver = stored ? { ...stored, leftOver: undefined } : undefined;
  return { ...BLANK_FIELDS, date, earlierPain: {}, openedOn: "blank", leftOver };
};

export const fieldsOf = (answers: StoredAnswers): Said => {
  const { painAreas, painWords } = asPicked(answers);
  // Words that have become an area take their answer with them.
  const named = painAreas.find((area) => !answers.painAreas.includes(area));
  const ofWords = answers.painChanges?.[OWN_WORDS];
  return {
    scores: Object.fromEntries(WELLNESS_ITEMS.map((item) => [item, answers[item]])),
    sleepHours: answers.sleepHours,
    painAreas,
    painWords: painWords ?? "",
    painChanges: { ...answers.painChanges, ...(named && ofWords && { [named]: ofWords }) },
    ill: answers.ill,
    wantsToTalk: answers.wantsToTalk,
    canTrain: answers.canTrain,
    comment: answers.comment ?? "",
  };
};

/** The form that edits an entry. */
export const draftOf = (entry: Entry, shown: ShownVersions, entries: Entry[]): Draft => ({
  ...withPainAsAnswered(fieldsOf(entry), painBefore(entries, entry.date)),
  date: entry.date,
  openedOn: { answers: answersOf(entry), shown },
});

/** False for a stale form: one that was begun before the entry came to say what it says now. */
export const isEditOf = (entry: Entry, draft: Draft | null): boolean => {
  if (draft?.date !== entry.date || draft.openedOn === "blank") return false;
  return draft.openedOn === "unknown" || isSameAnswers(draft.openedOn.answers, entry);
};

/** What the hours field means, or null when it means nothing. */
export const readSleepHours = (typed: Fields["sleepHours"]): number | null =>
  typeof typed === "string" ? parseSleepHours(typed) : typed;

/** What a form says so far, unchecked. */
export const answersIn = (form: Draft | Said) => {
  const fields = "earlierPain" in form ? withLastingPain(form) : form;
  const { scores, painAreas, ill, wantsToTalk } = fields;
  const pain = { painAreas, painWords: fields.painWords.trim() || null };
  const painChanges = worstChanges(pain, [fields.painChanges]);
  return {
    ...scores,
    sleepHours: readSleepHours(fields.sleepHours) ?? undefined,
    ...pain,
    ...(painChanges && { painChanges }),
    ill,
    wantsToTalk,
    // The form holds on to the answer, in case the pain or illness is put back.
    canTrain: asksCanTrain({ ...pain, ill }) ? fields.canTrain : null,
    comment: fields.comment.trim() || null,
  };
};
