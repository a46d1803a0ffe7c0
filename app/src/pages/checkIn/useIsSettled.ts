import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 400;

/** False just after each new `cue`, while a tap may still be meant for what was there before. */
export const useIsSettled = (cue: number | undefined): boolean => {
  const [settledCue, setSettledCue] = useState<number>();
  useEffect(() => {
    if (cue === undefined) return;
    const timer = setTimeout(() => setSettledCue(cue), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [cue]);
  return cue === undefined || cue === settledCue;
};
