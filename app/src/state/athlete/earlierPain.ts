import { lastAnsweredBefore } from "@athlete-monitor/domain/answered";
import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { asPicked, hasPain, type Pain } from "@athlete-monitor/domain/pain";
import { OWN_WORDS, type PainChanges } from "@athlete-monitor/domain/painChanges";
import type { Draft, Fields } from "../../storage/formats/draft";
import { holdsWords, joinWords } from "./joinWords";

export interface EarlierPain extends Pain {
  date: CalendarDate;
}

/** A form as it is sent: the earlier pain that has not gone is in its fields, with how it has changed. */
export interface Said extends Fields {
  painChanges?: PainChanges;
}

/** The pain of the last answered entry before a date, however long ago that was. */
export const painBefore = (entries: Entry[], date: CalendarDate): EarlierPain | undefined => {
  const last = lastAnsweredBefore(entries, date);
  return last && hasPain(last) ? { ...asPicked(last), date: last.date } : undefined;
};

/** An area that had no side is the same pain once it is given one. */
const isSameArea = (earlier: string) => (area: string) =>
  area === earlier || area.startsWith(`${earlier}_`);

/** The parts of an earlier pain that a later check-in no longer has. */
export const painGone = (earlier: Pain, later: Pain): Pain => {
  const { painAreas, painWords } = asPicked(later);
  const areWordsThere = earlier.painWords && holdsWords(painWords ?? "", earlier.painWords);
  return {
    painAreas: earlier.painAreas.filter((area) => !painAreas.some(isSameArea(area))),
    painWords: areWordsThere ? null : earlier.painWords,
  };
};

/** The form's fields, with the earlier pain that has not gone put before what was added today. */
export const withLastingPain = ({ earlierPain, ...fields }: Draft): Said => {
  const painChanges: PainChanges = {};
  const [areas, words]: [string[], string[]] = [[], []];
  for (const [part, { answer, isWords }] of Object.entries(earlierPain)) {
    if (answer === "gone") continue;
    const picked = fields.painAreas.filter(isSameArea(part));
    if (isWords) words.push(part);
    else if (picked.length === 0) areas.push(part);
    for (const key of isWords ? [OWN_WORDS] : [part, ...picked]) painChanges[key] = answer;
  }
  return {
    ...fields,
    painAreas: [...areas, ...fields.painAreas],
    painWords: [...words, fields.painWords].reduce(joinWords),
    painChanges,
  };
};

/** Tells the earlier words from that day's own. Where they cannot be told apart, all are earlier. */
const splitWords = (words: string, earlier: string | null | undefined) => {
  const guesses = earlier ? ["", words.slice(`${earlier}; `.length), words] : [];
  const added = guesses.find((guess) => joinWords(earlier ?? "", guess) === words);
  return earlier && added !== undefined ? { part: earlier, added } : { part: words, added: "" };
};

/** Undoes `withLastingPain`, so that a form reopens with the answers that were given. */
export const withPainAsAnswered = (
  { painChanges = {}, ...fields }: Said,
  earlier: Pain | undefined,
): Fields & Pick<Draft, "earlierPain"> => {
  const earlierPain: Draft["earlierPain"] = {};
  for (const area of fields.painAreas) {
    const answer = painChanges[area];
    if (answer) earlierPain[area] = { answer, isWords: false };
  }
  const painAreas = fields.painAreas.filter((area) => !painChanges[area]);

  const wordsAnswer = fields.painWords && painChanges[OWN_WORDS];
  const words = wordsAnswer ? splitWords(fields.painWords, earlier?.painWords) : undefined;
  if (words && wordsAnswer) earlierPain[words.part] = { answer: wordsAnswer, isWords: true };

  const gone = earlier && painGone(earlier, fields);
  for (const area of gone?.painAreas ?? []) earlierPain[area] = { answer: "gone", isWords: false };
  if (gone?.painWords) earlierPain[gone.painWords] = { answer: "gone", isWords: true };
  return { ...fields, painAreas, painWords: words?.added ?? fields.painWords, earlierPain };
};
