import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { Answers } from "@athlete-monitor/domain/concerns";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import { BLANK_FIELDS, fieldsOf, readSleepHours, answersIn } from "./draft";
import type { Draft, Fields } from "../../storage/formats/draft";

/** Both texts, unless one already holds the other. */
export const joinWords = (first: string, second: string): string => {
  if (second.includes(first.trim())) return second;
  return first.includes(second.trim()) ? first : `${first.trim()}; ${second}`;
};

const saysTheSame = (a: Fields, b: Fields) => {
  const plain = (fields: Fields) => {
    const scores = WELLNESS_ITEMS.map((item) => fields.scores[item]);
    const said = answersIn({ ...fields, scores: {}, painAreas: [...fields.painAreas].sort() });
    return JSON.stringify([scores, said]);
  };
  return plain(a) === plain(b);
};

/** Applies to `current` only what the athlete changed in a stale form, and keeps the texts of both. */
export const withChangesOf = (stale: Draft, current: Fields): Fields => {
  const before =
    typeof stale.openedOn === "string" ? BLANK_FIELDS : fieldsOf(stale.openedOn.answers);
  const choice = <Field extends "ill" | "wantsToTalk" | "canTrain">(field: Field) =>
    stale[field] === before[field] ? current[field] : stale[field];
  const text = (field: "painWords" | "comment") => {
    if (stale[field] === before[field]) return current[field];
    return current[field] === before[field]
      ? stale[field]
      : joinWords(current[field], stale[field]);
  };
  const moved = WELLNESS_ITEMS.filter((item) => stale.scores[item] !== before.scores[item]);
  const hours = readSleepHours(stale.sleepHours);
  const wasShown = (area: string) => before.painAreas.includes(area);
  return {
    scores: {
      ...current.scores,
      ...Object.fromEntries(moved.map((item) => [item, stale.scores[item]])),
    },
    sleepHours: hours === null || hours === before.sleepHours ? current.sleepHours : hours,
    painAreas: [
      ...new Set([
        ...current.painAreas.filter((area) => !wasShown(area) || stale.painAreas.includes(area)),
        ...stale.painAreas.filter((area) => !wasShown(area)),
      ]),
    ],
    painWords: text("painWords"),
    ill: choice("ill"),
    wantsToTalk: choice("wantsToTalk"),
    canTrain: choice("canTrain"),
    comment: text("comment"),
  };
};

/** Whether a form holds anything that its own day's entry does not. */
export const hasUnsentAnswers = (draft: Draft, entry: Answers | undefined): boolean => {
  const saved = entry ? fieldsOf(entry) : BLANK_FIELDS;
  return !saysTheSame(entry ? withChangesOf(draft, saved) : draft, saved);
};

/** Whether the stored form, or the one on offer beside it, holds anything unsent. */
export const isWorthKeeping = (stored: Draft | null, entries: Entry[]): boolean =>
  [stored, stored?.leftOver].some((form) => {
    const entry = entries.find(({ date }) => date === form?.date);
    return form && hasUnsentAnswers(form, entry);
  });
