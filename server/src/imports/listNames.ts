import type { Inspection } from "@athlete-monitor/domain/api/imports";
import type { Roster } from "@athlete-monitor/domain/import/athletes";
import type { Plan } from "@athlete-monitor/domain/import/plan";
import { foldedText } from "@athlete-monitor/domain/typed";
import Fuse from "fuse.js";

/** More different names than this come from a column that holds something else. */
const MOST_NAMES = 1000;
const MOST_SEARCHES = 200;
const LONGEST_SEARCH = 32;

/** So that "Silva, Ana" is near to "Ana Silva". */
const sortedWords = (name: string) =>
  (foldedText(name).match(/[\p{L}\d]+/gu) ?? []).sort().join(" ");

/** The athlete whose name is nearest, unless none is near or two are as near. */
const nearMatcher = (roster: Roster) => {
  const names = roster.map(({ displayName }) => sortedWords(displayName));
  const index = new Fuse(names, {
    includeScore: true,
    ignoreLocation: true,
    ignoreFieldNorm: true,
    threshold: 0.4,
  });
  return (name: string) => {
    const words = sortedWords(name).slice(0, LONGEST_SEARCH);
    const [best, next] = words ? index.search(words, { limit: 2 }) : [];
    return best && best.score !== next?.score ? (roster[best.refIndex]?.athleteId ?? null) : null;
  };
};

/** A file's different names in their order, each with its athlete or else a near match. */
export const listNames = ({ table, athleteOf }: Plan, roster: Roster): Inspection["names"] => {
  const names = new Map<string, Inspection["names"][number]>();
  for (const row of table.rows) {
    const { name, athleteId } = athleteOf(row);
    const known = names.get(name);
    if (known) known.rows += 1;
    else if (name && names.size < MOST_NAMES) {
      names.set(name, { name, rows: 1, athleteId, suggestedId: null });
    }
  }
  const nearest = nearMatcher(roster);
  const unmatched = [...names.values()].filter(({ athleteId }) => !athleteId);
  for (const entry of unmatched.slice(0, MOST_SEARCHES)) entry.suggestedId = nearest(entry.name);
  return [...names.values()];
};
