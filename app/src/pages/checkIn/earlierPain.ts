import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { asPicked, hasPain, painParts, type Pain } from "@athlete-monitor/domain/pain";
import type { Draft } from "../../storage/formats/draft";

export interface EarlierPain extends Pain {
  date: CalendarDate;
}

/** The last entry's pain, however long ago that was. Today's own entry has already answered for it. */
export const earlierPainOf = (entries: Entry[], today: CalendarDate): EarlierPain | undefined => {
  const last = entries.filter(({ date }) => date <= today).at(-1);
  if (!last || last.date === today || !hasPain(last)) return undefined;
  return { ...asPicked(last), date: last.date };
};

export const isAnswered = (draft: Draft, earlier: Pain): boolean =>
  painParts(earlier).every((part) => Object.hasOwn(draft.earlierPain, part));
