import { useRef } from "react";

/**
 * Lets a press through only if `Settling` found the same thing settled when the finger came down
 * and when it lifted.
 */
export const useSettledPress = (act: () => void) => {
  const settledRef = useRef<string | null>(null);
  // Undefined while no finger is down: a screen reader presses without one.
  const atTouch = useRef<string | null>(undefined);
  return {
    settledRef,
    onPressIn: () => void (atTouch.current = settledRef.current),
    onPress: () => {
      const isMeant = atTouch.current === undefined || atTouch.current === settledRef.current;
      atTouch.current = undefined;
      if (settledRef.current !== null && isMeant) act();
    },
  };
};
