import { useRef, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { AthleteProps } from "../components/listProps";

/**
 * A marked card loses lines, which would pull the next athlete up under the thumb. So it keeps the
 * height that it had at the tap for as long as it `isPinned`.
 */
export const usePinnedHeight = ({ card, isPinned, onMark, onMeasure }: AthleteProps) => {
  const measured = useRef(0);
  const [height, setHeight] = useState(0);
  return {
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      measured.current = nativeEvent.layout.height;
      onMeasure(card.athleteId, measured.current);
    },
    pin: () => {
      setHeight(measured.current);
      onMark(card.athleteId);
    },
    pinnedStyle: isPinned && { minHeight: height },
  };
};
