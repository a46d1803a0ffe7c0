import { useDeferredValue } from "react";

/** False in a component's first frame, so that a slow phone can draw what matters most first. */
export const useIsDrawn = (): boolean => useDeferredValue(true, false);
