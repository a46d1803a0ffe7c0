import type { ImportChoices } from "../api/imports";
import { withoutTag } from "../names";
import { comparableText, foldedText } from "../typed";
import type { Columns } from "./columns";
import { remembered } from "./remembered";
import { cellOf, type Row } from "./table";

/** With the names that staff are shown. */
export type Roster = readonly { athleteId: string; displayName: string }[];

export interface Named {
  /** As the coach is shown it, and as `athletes` in the choices has it. Empty with no name. */
  name: string;
  athleteId: string | null;
  isLeftOut: boolean;
}

const looseName = (name: string) => foldedText(name).replaceAll(" ", "");

/** Finds the one athlete with a name or id. A name that fits several finds nobody. */
export const rosterFinder = (roster: Roster) => {
  const indexBy = (keyOf: (name: string) => string) => {
    const index = new Map<string, string | null>();
    for (const { athleteId, displayName } of roster) {
      const names = [athleteId, displayName, withoutTag(athleteId, displayName)];
      for (const key of new Set(names.map(keyOf)))
        index.set(key, index.has(key) ? null : athleteId);
    }
    return index;
  };
  const [exact, loose] = [indexBy(comparableText), indexBy(looseName)];
  return remembered(
    (name) => exact.get(comparableText(name)) ?? loose.get(looseName(name)) ?? null,
  );
};

/** Says whose a row is: by the coach's choice, or else by its id, or else by its name. */
export const athleteReader = (
  rows: readonly Row[],
  columns: Columns,
  roster: Roster,
  chosen: ImportChoices["athletes"] = {},
): ((row: Row) => Named) => {
  const find = rosterFinder(roster);
  const onRoster = new Set(roster.map(({ athleteId }) => athleteId));
  const choices = new Map(Object.entries(chosen));

  // One name with several ids is several people, who must not be merged.
  const firstIds = new Map<string, string>();
  const shared = new Set<string>();
  for (const row of columns.athlete && columns.athleteId ? rows : []) {
    const [name, id] = [cellOf(row, columns.athlete), cellOf(row, columns.athleteId)];
    if (!id) continue;
    if (!firstIds.has(name)) firstIds.set(name, id);
    else if (firstIds.get(name) !== id) shared.add(name);
  }

  return (row) => {
    const [written, id] = [cellOf(row, columns.athlete), cellOf(row, columns.athleteId)];
    const name = written && id && shared.has(written) ? `${written} (${id})` : written || id;
    const choice = choices.get(name);
    const athleteId = choice === undefined ? (onRoster.has(id) ? id : find(name)) : choice;
    return {
      name,
      athleteId: athleteId !== null && onRoster.has(athleteId) ? athleteId : null,
      isLeftOut: choice === null,
    };
  };
};
