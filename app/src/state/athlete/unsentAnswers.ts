import { answeredOn } from "@athlete-monitor/domain/answered";
import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { StoredAnswers } from "@athlete-monitor/domain/concerns";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import { BLANK_FIELDS, fieldsOf, readSleepHours, answersIn } from "./draft";
import { withLastingPain, type Said } from "./earlierPain";
import { joinWords } from "./joinWords";
import type { Draft, Fields } from "../../storage/formats/draft";

const saysTheSame = (a: Said, b: Said) => {
  const plain = (fields: Said) => {
    const scores = WELLNESS_ITEMS.map((item) => fields.scores[item]);
    const said = answersIn({ ...fields, scores: {}, painAreas: [...fields.painAreas].sort() });
    return JSON.stringify([scores, said]);
  };
  return plain(a) === plain(b);
};

const fieldsAtOpening = ({ openedOn }: Draft): Said =>
  typeof openedOn === "string" ? BLANK_FIELDS : fieldsOf(openedOn.answers);

/** Applies to `current` only what the athlete changed in a stale form, and keeps the texts of both. */
export const withChangesOf = (form: Draft, current: Said): Said => {
  const stale = withLastingPain(form);
  const before = fieldsAtOpening(form);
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
  const changedAnswers = Object.entries(stale.painChanges ?? {}).filter(
    ([part, change]) => change !== before.painChanges?.[part],
  );
  const wasShown = (area: string) => before.painAreas.includes(area);
  const isAnsweredAnew = (area: string) => changedAnswers.some(([part]) => part === area);
  return {
    scores: {
      ...current.scores,
      ...Object.fromEntries(moved.map((item) => [item, stale.scores[item]])),
    },
    sleepHours: hours === null || hours === before.sleepHours ? current.sleepHours : hours,
    painAreas: [
      ...new Set([
        ...current.painAreas.filter((area) => !wasShown(area) || stale.painAreas.includes(area)),
        ...stale.painAreas.filter((area) => !wasShown(area) || isAnsweredAnew(area)),
      ]),
    ],
    painWords: text("painWords"),
    painChanges: { ...current.painChanges, ...Object.fromEntries(changedAnswers) },
    ill: choice("ill"),
    wantsToTalk: choice("wantsToTalk"),
    canTrain: choice("canTrain"),
    comment: text("comment"),
  };
};

/** Whether a form holds anything that its own day's entry does not. */
export const hasUnsentAnswers = (draft: Draft, entry: StoredAnswers | undefined): boolean => {
  const saved = entry ? fieldsOf(entry) : BLANK_FIELDS;
  return !saysTheSame(entry ? withChangesOf(draft, saved) : withLastingPain(draft), saved);
};

/** A blank form that has only those answers of an earlier day's form which were never saved. */
export const unsentPartOf = (form: Draft, entry: StoredAnswers | undefined): Draft => {
  if (!entry && typeof form.openedOn === "string") return form;
  const said = withLastingPain(form);
  const saved = [fieldsAtOpening(form), entry ? fieldsOf(entry) : BLANK_FIELDS];
  const isUnsent = (read: (fields: Fields) => unknown) =>
    saved.every((fields) => read(fields) !== read(said));
  const choice = <Field extends "ill" | "wantsToTalk" | "canTrain">(field: Field) =>
    isUnsent((fields) => fields[field]) ? said[field] : BLANK_FIELDS[field];
  const text = (field: "painWords" | "comment") =>
    isUnsent((fields) => fields[field].trim()) ? said[field] : "";
  const moved = WELLNESS_ITEMS.filter(
    (item) => item in said.scores && isUnsent(({ scores }) => scores[item]),
  );
  return {
    scores: Object.fromEntries(moved.map((item) => [item, said.scores[item]])),
    sleepHours: isUnsent(({ sleepHours }) => readSleepHours(sleepHours)) ? said.sleepHours : null,
    painAreas: said.painAreas.filter((area) =>
      isUnsent(({ painAreas }) => painAreas.includes(area)),
    ),
    painWords: text("painWords"),
    ill: choice("ill"),
    wantsToTalk: choice("wantsToTalk"),
    canTrain: choice("canTrain"),
    comment: text("comment"),
    date: form.date,
    earlierPain: {},
    openedOn: "blank",
  };
};

/** Today's form with an earlier day's unsent answers laid over it. */
export const withUnsentPart = (today: Draft, unsent: Draft): Draft => ({
  ...today,
  ...withChangesOf({ ...unsent, earlierPain: {} }, today),
  earlierPain: { ...today.earlierPain, ...unsent.earlierPain },
  leftOver: undefined,
});

/** Whether the stored form, or the one on offer beside it, holds anything unsent. */
export const isWorthKeeping = (stored: Draft | null, entries: Entry[]): boolean =>
  [stored, stored?.leftOver].some((form) => {
    const entry = answeredOn(entries, form?.date);
    return form && hasUnsentAnswers(form, entry);
  });
