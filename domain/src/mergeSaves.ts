import {
  NO_CONCERNS,
  concernsOf,
  strictestCanTrain,
  type Answers,
  type Concerns,
} from "./concerns";
import { worstChanges } from "./painChanges";

/** Far more than a day has. It only keeps a row from growing without end. */
const MOST_REMEMBERED = 100;

export interface Save {
  answers: Answers;
  savedAt: number;
  /** The `updatedAt` of each version that its form showed. Without it, it replaces the entry whole. */
  shownVersions?: number[];
}

/** What one day's saves leave behind, so that they add up the same in any order. */
export interface SaveLog {
  /** The stamps that have arrived, newest first. */
  arrived: number[];
  /** Stamps whose answers a later form has shown. Some may be still to arrive. */
  shown: number[];
  /** The last save that replaced the entry whole. */
  wholeAt: number;
  /** What was said by saves that no later one has replaced, newest first. */
  standing: (Concerns & { savedAt: number })[];
}

export interface MergedEntry {
  answers: Answers;
  updatedAt: number;
  log: SaveLog;
}

const newestFirst = (stamps: number[]) =>
  [...new Set(stamps)].sort((a, b) => b - a).slice(0, MOST_REMEMBERED);

const saysAnything = (concerns: Concerns) =>
  JSON.stringify(concernsOf(concerns)) !== JSON.stringify(NO_CONCERNS);

/**
 * Picked areas add up, and the strictest "Can you train?" and the worst change of a pain count.
 * Of typed text, the newest does.
 */
const combined = (said: readonly Concerns[]): Concerns => {
  const pain = {
    painAreas: [...new Set(said.flatMap(({ painAreas }) => painAreas))],
    painWords: said.find(({ painWords }) => painWords !== null)?.painWords ?? null,
  };
  return {
    ...pain,
    painChanges: worstChanges(
      pain,
      said.map(({ painChanges }) => painChanges),
    ),
    ill: said.some(({ ill }) => ill),
    wantsToTalk: said.some(({ wantsToTalk }) => wantsToTalk),
    canTrain: strictestCanTrain(said),
    comment: said.find(({ comment }) => comment !== null)?.comment ?? null,
  };
};

/** The log of an entry that one save made whole. */
export const logOfOne = (answers: Answers, savedAt: number): SaveLog => ({
  arrived: [savedAt],
  shown: [],
  wholeAt: savedAt,
  standing: saysAnything(answers) ? [{ ...concernsOf(answers), savedAt }] : [],
});

/** The stamps of the saves whose concerns an entry holds, if that is more than its newest save's. */
export const mergedFrom = ({ arrived, standing }: SaveLog): number[] | undefined =>
  standing.some(({ savedAt }) => savedAt !== arrived[0])
    ? standing.map(({ savedAt }) => savedAt)
    : undefined;

/** How many saves ask to talk that did not have each other's request on their form. */
export const countRequestsToTalk = ({ standing }: SaveLog): number =>
  standing.filter(({ wantsToTalk }) => wantsToTalk).length;

/**
 * A day's entry once a save has arrived, or null when its stamp has been received before. The newest
 * stamp gives the scores. Concerns stay until a later save blanks them from a form that showed them.
 */
export const mergeSave = (
  stored: MergedEntry | undefined,
  { answers, savedAt, shownVersions }: Save,
): (MergedEntry & { isNewest: boolean }) | null => {
  const before = stored?.log ?? { arrived: [], shown: [], wholeAt: 0, standing: [] };
  if (before.arrived.includes(savedAt)) return null;

  const showedAll = stored && shownVersions?.includes(stored.updatedAt);
  const onForm = [
    ...(shownVersions ?? []),
    ...(showedAll ? before.standing.map((said) => said.savedAt) : []),
  ];
  const shown = newestFirst([...before.shown, ...onForm.filter((stamp) => stamp < savedAt)]);
  const wholeAt = shownVersions ? before.wholeAt : Math.max(before.wholeAt, savedAt);
  const standing = [...before.standing, ...logOfOne(answers, savedAt).standing]
    .filter((said) => said.savedAt >= wholeAt && !shown.includes(said.savedAt))
    .sort((a, b) => b.savedAt - a.savedAt)
    .slice(0, MOST_REMEMBERED);
  const arrived = newestFirst([...before.arrived, savedAt]);
  const [newest = savedAt] = arrived;
  const isNewest = newest === savedAt;

  // An entry that holds more than its newest save is a version of its own, a few milliseconds
  // later. Otherwise a form that showed only that save would pass for one that showed it all.
  const log = { arrived, shown, wholeAt, standing };
  return {
    answers: { ...(isNewest || !stored ? answers : stored.answers), ...combined(standing) },
    updatedAt: newest + (mergedFrom(log) ? arrived.length - 1 : 0),
    log,
    isNewest,
  };
};
