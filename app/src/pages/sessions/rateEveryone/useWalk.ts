import { useState } from "react";
import type { ShownLoad } from "../../../sync/staff/shownSessions";

interface Walk {
  /** The athlete on the screen, as they stood when their name appeared. Undefined at the end. */
  current: ShownLoad | undefined;
  /** The way back. */
  trail: ShownLoad[];
  /** The loads that were answered or skipped here. */
  passedIds: string[];
}

/** The order of names in Rate everyone. Only the user's own moves change the name on the screen. */
export const useWalk = (loads: ShownLoad[]) => {
  const [{ current, trail, passedIds }, setWalk] = useState<Walk>({
    current: loads.find(({ status }) => status === "pending"),
    trail: [],
    passedIds: [],
  });
  const withCurrent = current ? [...trail, current] : trail;

  return {
    current,
    canGoBack: trail.length > 0,
    /** To the next name with no answer, and then round to those that a jump passed over. */
    next: () => {
      const passed = current ? [...passedIds, current.id] : passedIds;
      const place = loads.findIndex(({ id }) => id === current?.id) + 1;
      const following = [...loads.slice(place), ...loads.slice(0, place)].find(
        ({ id, status }) => status === "pending" && !passed.includes(id),
      );
      setWalk({ current: following, trail: withCurrent, passedIds: passed });
    },
    back: () => {
      const last = trail.at(-1);
      const asItStands = loads.find(({ id }) => id === last?.id) ?? last;
      setWalk({ current: asItStands, trail: trail.slice(0, -1), passedIds });
    },
    jumpTo: (load: ShownLoad) => setWalk({ current: load, trail: withCurrent, passedIds }),
  };
};
