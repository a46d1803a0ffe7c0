import { useLayoutEffect, useRef } from "react";
import type { UseFormReturn } from "react-hook-form";
import { PLAN_FACTS, without, type TypedPlan } from "./plan";

/**
 * Brings a colleague's changes into the fields that this user has not touched. What differs from
 * `stored` is then always the user's own doing.
 */
export const useFollowedPlan = (
  { getValues, setValue }: Pick<UseFormReturn<TypedPlan>, "getValues" | "setValue">,
  stored: TypedPlan,
): void => {
  const followed = useRef(stored);
  useLayoutEffect(() => {
    const before = followed.current;
    if (before === stored) return;
    followed.current = stored;
    for (const fact of PLAN_FACTS) {
      if (getValues(fact) === before[fact]) setValue(fact, stored[fact]);
    }
    const ticked = getValues("athleteIds");
    const added = without(stored.athleteIds, [...before.athleteIds, ...ticked]);
    const removed = without(before.athleteIds, stored.athleteIds);
    setValue("athleteIds", [...without(ticked, removed), ...added]);
  }, [getValues, setValue, stored]);
};
