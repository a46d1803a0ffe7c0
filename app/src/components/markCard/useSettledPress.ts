import { useEffect, useRef, useState } from "react";

/** Longer than a double tap, and than a thumb that is on its way needs to stop. */
const SETTLING_MS = 700;

/**
 * Lets a press through only when it is meant for what is there now. `subject` stands for what the
 * button acts on and where it is, and must have been the same for a moment before the press began.
 */
export const useSettledPress = (subject: string, act: () => void) => {
  const [settled, setSettled] = useState<string | null>(null);
  // Undefined while no finger is down: a screen reader presses without one.
  const subjectAtTouch = useRef<string | null>(undefined);
  if (settled !== null && settled !== subject) setSettled(null);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(subject), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [subject]);

  const isSettled = settled === subject;
  return {
    isSettled,
    onPressIn: () => void (subjectAtTouch.current = settled),
    onPress: () => {
      const isMeant = subjectAtTouch.current === undefined || subjectAtTouch.current === subject;
      subjectAtTouch.current = undefined;
      if (isSettled && isMeant) act();
    },
  };
};
