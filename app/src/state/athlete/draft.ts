import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import {
  answersOf,
  asksCanTrain,
  isSameAnswers,
  type Answers,
} from "@athlete-monitor/domain/concerns";
import { asPicked } from "@athlete-monitor/domain/pain";
import { parseSleepHours } from "@athlete-monitor/domain/sleepHours";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import type { ShownVersions } from "../../storage/formats/answers";
import type { Draft, Fields } from "../../storage/formats/draft";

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

export const fieldsOf = (answers: Answers): Fields => {
  const { painAreas, painWords } = asPicked(answers);
  return {
    scores: Object.fromEntries(WELLNESS_ITEMS.map((item) => [item, answers[item]])),
    sleepHours: answers.sleepHours,
    painAreas,
    painWords: painWords ?? "",
    ill: answers.ill,
    wantsToTalk: answers.wantsToTalk,
    canTrain: answers.canTrain,
    comment: answers.comment ?? "",
  };
};

/** The form that edits an entry. */
export const draftOf = (entry: Entry, shown: ShownVersions): Draft => ({
  ...fieldsOf(entry),
  date: entry.date,
  earlierPain: {},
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

const wordsOf = (text: string) => ` ${text.replace(/[\s.,;:!?]+/g, " ").trim()} `;

/** Both texts, unless one already holds the other as whole words: "warm-up" does not hold "arm". */
export const joinWords = (first: string, second: string): string => {
  if (second.trim() === "") return first;
  if (first.trim() === "" || wordsOf(second).includes(wordsOf(first))) return second;
  return wordsOf(first).includes(wordsOf(second)) ? first : `${first.trim()}; ${second}`;
};

/** The form's fields, with the earlier pain that has not gone put before what was added today. */
export const withLastingPain = ({ earlierPain, ...draft }: Draft): Fields => {
  const lasting = Object.entries(earlierPain).filter(([, { answer }]) => answer !== "gone");
  const words = lasting.filter(([, { isWords }]) => isWords).map(([part]) => part);
  // An area that had no side is the same pain once it is given one.
  const isPicked = (part: string) =>
    draft.painAreas.some((area) => area === part || area.startsWith(`${part}_`));
  const areas = lasting.filter(([part, { isWords }]) => !isWords && !isPicked(part));
  return {
    ...draft,
    painAreas: [...areas.map(([part]) => part), ...draft.painAreas],
    painWords: [...words, draft.painWords].reduce(joinWords),
  };
};

/** What a form says so far, unchecked. */
export const answersIn = (form: Draft | Fields) => {
  const fields = "earlierPain" in form ? withLastingPain(form) : form;
  const { scores, painAreas, ill, wantsToTalk } = fields;
  const pain = { painAreas, painWords: fields.painWords.trim() || null };
  return {
    ...scores,
    sleepHours: readSleepHours(fields.sleepHours) ?? undefined,
    ...pain,
    ill,
    wantsToTalk,
    // The form holds on to the answer, in case the pain or illness is put back.
    canTrain: asksCanTrain({ ...pain, ill }) ? fields.canTrain : null,
    comment: fields.comment.trim() || null,
  };
};
