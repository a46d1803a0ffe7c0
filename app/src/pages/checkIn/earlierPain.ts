import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { asPicked, hasPain, painParts, type Pain } from "@athlete-monitor/domain/pain";
import type { Draft } from "../../storage/formats/draft";
import { joinWords } from "../../state/athlete/unsentAnswers";

export interface EarlierPain extends Pain {
  date: CalendarDate;
}
type Outcome = Draft["earlierPain"][string];

/** The last entry's pain, however long ago that was. Today's own entry has already answered for it. */
export const earlierPainOf = (entries: Entry[], today: CalendarDate): EarlierPain | undefined => {
  const last = entries.filter(({ date }) => date <= today).at(-1);
  if (!last || last.date === today || !hasPain(last)) return undefined;
  return { ...asPicked(last), date: last.date };
};

/** An area that had no side is still the same pain once it is given one. */
const isOrIsSideOf = (area: string, earlier: string) =>
  area === earlier || area.startsWith(`${earlier}_`);

/** "Still" holds only while the form has that pain, however it got there. */
export const outcomeOf = (draft: Draft, earlier: Pain, part: string): Outcome | undefined => {
  const said = draft.earlierPain[part];
  const isStill =
    part === earlier.painWords
      ? draft.painWords.includes(part) || (said === "still" && draft.painWords.trim() !== "")
      : draft.painAreas.some((area) => isOrIsSideOf(area, part));
  if (isStill) return "still";
  return said === "gone" ? said : undefined;
};

export const isAnswered = (draft: Draft, earlier: Pain): boolean =>
  painParts(earlier).every((part) => outcomeOf(draft, earlier, part) !== undefined);

/** Adds or takes out that one part, and leaves whatever else was picked or typed. */
export const withOutcome = (draft: Draft, earlier: Pain, part: string, outcome: Outcome): Draft => {
  const answered = { ...draft, earlierPain: { ...draft.earlierPain, [part]: outcome } };
  if (outcomeOf(draft, earlier, part) === outcome) return answered;
  if (part === earlier.painWords) {
    const painWords =
      outcome === "still"
        ? joinWords(part, draft.painWords)
        : draft.painWords.replace(part, "").replace(/^[\s;]+|[\s;]+$/g, "");
    return { ...answered, painWords };
  }
  const others = draft.painAreas.filter((area) => !isOrIsSideOf(area, part));
  return { ...answered, painAreas: outcome === "still" ? [...others, part] : others };
};
