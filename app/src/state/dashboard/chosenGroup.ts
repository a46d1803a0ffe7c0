import type { NamedGroup } from "@athlete-monitor/domain/api/groups";
import { atom, useAtomValue } from "jotai";
import { changePreferences, preferences } from "../preferences";
import { freshStartsAtom } from "./freshStart";

/** How many fresh starts there had been when the group was chosen. */
const chosenAtAtom = atom(0);

/**
 * The group that this device follows. A fresh start sets it aside until the next choice or launch,
 * so that it hides nobody who needs staff, and is still remembered tomorrow.
 */
export const chosenGroupIdAtom = atom(
  (get) => (get(chosenAtAtom) === get(freshStartsAtom) ? get(preferences.atom).groupId : null),
  (get, set, groupId: string | null) => {
    set(chosenAtAtom, get(freshStartsAtom));
    changePreferences({ groupId });
  },
);

/** Undefined for the whole team, as when the group was deleted or is another team's. */
export const useChosenGroup = (groups: readonly NamedGroup[]): NamedGroup | undefined => {
  const groupId = useAtomValue(chosenGroupIdAtom);
  return groups.find(({ id }) => id === groupId);
};
