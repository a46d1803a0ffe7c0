let position = 0;
let lastUnnamed = 0;
const lastNamed = new Map<string, number>();

/** What has changed on the server. A copy that remembers its position can fetch only the rest. */
export const changeLog = {
  position: (): number => position,

  /** Without `athleteIds`, anything may have changed. */
  note: (athleteIds?: readonly string[]): void => {
    position += 1;
    if (!athleteIds) {
      lastUnnamed = position;
      lastNamed.clear();
    }
    for (const athleteId of athleteIds ?? []) lastNamed.set(athleteId, position);
  },

  /** Whose records have changed after `since`, or null if more than that may have. */
  athletesAfter: (since: number): string[] | null =>
    lastUnnamed > since ? null : [...lastNamed].flatMap(([id, at]) => (at > since ? id : [])),
};
