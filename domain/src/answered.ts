/**
 * Whether the athlete gave a check-in in the app. An imported day has only figures: it says nothing
 * of pain, illness or being able to train, and so can neither raise a flag nor end one.
 */
export const isAnswered = ({ isImported }: { date: string; isImported?: boolean }): boolean =>
  !isImported;

/** A check-in that was answered in the app, and so has its hours. */
export const answeredOn = <
  Day extends { date: string; isImported?: boolean; sleepHours: number | null },
>(
  entries: readonly Day[],
  date: string | undefined,
) =>
  entries.find(
    (entry): entry is Day & { sleepHours: number } => entry.date === date && isAnswered(entry),
  );
