// How a pain has gone from day to day, which the last day of its run carries to the card.
import { addDays, daysBetween, type CalendarDate } from "../calendar";
import { painKey, painParts, type Pain } from "../pain";
import { SLIDE_REACH_DAYS } from "../slide";
import { changesByPart, partsCalledWorse } from "./edits";
import type { Run } from "./finding";
import type { FlagState } from "./state";

const MOST_CHANGES_TOLD = 5;
const BACK_WITHIN_DAYS = 28;

export type PainDay = Pain & { date: CalendarDate };

/** The day's answer for a part. A "worse" that an edit took back comes before it. */
const changesOn = ({ particulars, tracking: { saves = [] } }: FlagState, key: string) => {
  const last = changesByPart(particulars).find(({ part }) => part === key)?.change;
  const wasWorse = last !== "worse" && partsCalledWorse(saves).includes(key);
  return [...(wasWorse ? ["worse"] : []), ...(last ? [last] : [])];
};

/** A pain has gone on the day of the first check-in without it. */
const daysGoneOn = (date: CalendarDate, key: string, entries: readonly PainDay[]) => {
  // No check-in reads further back than this, and the order of arrival must not matter.
  const first = addDays(date, -SLIDE_REACH_DAYS);
  const before = entries.filter((entry) => entry.date >= first && entry.date < date);
  const lastWith = before
    .map((entry) => painParts(entry).map(painKey).includes(key))
    .lastIndexOf(true);
  const gone = lastWith === -1 ? undefined : before[lastWith + 1];
  const days = gone ? daysBetween(gone.date, date) : Infinity;
  return days <= BACK_WITHIN_DAYS ? days : undefined;
};

/** `before` is the part's run up to the previous check-in, if it has one. Entries are oldest first. */
export const courseOf = (
  flag: FlagState,
  part: string,
  before: Run | undefined,
  entries: readonly PainDay[],
): Pick<Run, "changes" | "backAfterDays"> => {
  const key = painKey(part);
  const changes = [...(before?.changes ?? []), ...changesOn(flag, key)].slice(-MOST_CHANGES_TOLD);
  const backAfterDays = before ? before.backAfterDays : daysGoneOn(flag.date, key, entries);
  return { ...(changes.length > 0 && { changes }), ...(backAfterDays && { backAfterDays }) };
};
