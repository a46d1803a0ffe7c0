import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";

/** How long after the last touch a coach counts as only watching. */
const HOLD_MS = 3_000;

const NOBODY: string[] = [];

/** Whether a hand is on the list, and whose cards it has marked since it came. */
export const useHold = () => {
  const [pinned, setPinned] = useState<string[] | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const release = useCallback(() => {
    clearTimeout(timer.current);
    setPinned(null);
  }, []);
  useFocusEffect(useCallback(() => release, [release]));

  const hold = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(release, HOLD_MS);
    setPinned((ids) => ids ?? NOBODY);
  }, [release]);

  const pin = useCallback(
    (athleteId: string) => {
      hold();
      setPinned((ids) => [...(ids ?? NOBODY), athleteId]);
    },
    [hold],
  );
  return { isHeld: pinned !== null, pinned: pinned ?? NOBODY, hold, pin };
};
