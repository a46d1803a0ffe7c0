import { useRef, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/**
 * A marked card loses lines, which would pull the next athlete up under the thumb. So it keeps the
 * height that it had at `pinHeight` for as long as it `isPinned`.
 */
export const usePinnedHeight = (isPinned: boolean) => {
  const measured = useRef(0);
  const [height, setHeight] = useState(0);
  return {
    onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      void (measured.current = nativeEvent.layout.height),
    pinHeight: () => setHeight(measured.current),
    pinnedStyle: isPinned && { minHeight: height },
  };
};
