let position = 0;
let lastChangeOfAnything = 0;
const lastChangeByAthlete = new Map<string, number>();

/** What has changed on the server. A copy that remembers its position can fetch only the rest. */
export const changeLog = {
  position: (): number => position,

  /** Without `athleteIds`, anything may have changed. */
  note: (athleteIds?: readonly string[]): void => {
    position += 1;
    if (!athleteIds) {
      lastChangeOfAnything = position;
      lastChangeByAthlete.clear();
    }
    for (const athleteId of athleteIds ?? []) lastChangeByAthlete.set(athleteId, position);
  },

  /** The athletes whose records changed after `since`, or null if anything may have changed. */
  athletesAfter: (since: number): string[] | null =>
    lastChangeOfAnything > since
      ? null
      : [...lastChangeByAthlete].flatMap(([id, at]) => (at > since ? id : [])),
};
