import type { CalendarDate } from "./calendar";

interface Day {
  date: CalendarDate;
  isImported?: boolean;
}

/**
 * Whether the athlete gave a check-in in the app. An imported day has only figures: it says nothing
 * of pain, illness or being able to train, and so can neither raise a flag nor end one.
 */
export const isAnswered = ({ isImported }: Day): boolean => !isImported;

/** The check-in of a date, if it was answered in the app, and so has its hours. */
export const answeredOn = <Entry extends Day>(
  entries: readonly Entry[],
  date: CalendarDate | undefined,
) =>
  entries.find(
    (entry): entry is Entry & { sleepHours: number } => entry.date === date && isAnswered(entry),
  );

/** Entries are oldest first. */
export const lastAnsweredBefore = <Entry extends Day>(
  entries: readonly Entry[],
  date: CalendarDate,
): Entry | undefined => entries.filter((entry) => entry.date < date && isAnswered(entry)).at(-1);
