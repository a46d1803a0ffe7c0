import { useRef, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import {
  GestureDetector,
  GestureHandlerRootView,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";
import { allowNextTap, isSecondTap } from "../helpers/secondTap";

const SLOW_TAP_MS = 5_000;

/** Wraps the app, for this track and for the swipe back. */
export const GestureRoot: (props: { style: ViewStyle; children: ReactNode }) => ReactNode =
  GestureHandlerRootView;

export interface TouchTrackProps {
  /** A tap, or a step of a sideways drag, at `x` in a track that is `width` wide. */
  onTouch: (x: number, width: number) => void;
  /** How far a finger travels before it counts as a drag, or as a scroll of the page. */
  slop: number;
  testID: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Takes taps and sideways drags, and leaves an upward or downward one to the page. */
export const TouchTrack = ({ onTouch, slop, ...view }: TouchTrackProps): ReactNode => {
  const width = useRef(0);
  const touch = ({ x }: { x: number }) => onTouch(x, width.current);
  // A track takes no press, so the gate cannot stop its taps.
  const tap = (event: { x: number }) => {
    if (isSecondTap()) return;
    allowNextTap();
    touch(event);
  };
  const gesture = useCompetingGestures(
    usePanGesture({
      activeOffsetX: [-slop, slop],
      failOffsetY: [-slop, slop],
      onActivate: touch,
      onUpdate: touch,
    }),
    useTapGesture({ maxDistance: slop * Math.SQRT2, maxDuration: SLOW_TAP_MS, onActivate: tap }),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
        {...view}
      />
    </GestureDetector>
  );
};
