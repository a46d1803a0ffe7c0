import {
  AccessibilityInfo,
  type GestureResponderEvent,
  type View,
  type ViewProps,
} from "react-native";

/** Moves the screen reader, and in a browser the keyboard, to a view. */
export const focusView = (view: View): void =>
  AccessibilityInfo.sendAccessibilityEvent(view, "focus");

/**
 * What a slider needs in order to be used from a keyboard. A phone needs nothing: its screen
 * readers use accessibility actions, and would read a numeric value out as a percentage.
 */
export const sliderKeys: (
  value: number | undefined,
  act: (action: "increment" | "decrement" | number) => void,
  /** The default is the range of a score. */
  range?: { min: number; max: number },
) => ViewProps = () => ({});

/** Makes Space press a radio, a checkbox or a tab. On a phone the system does that. */
export const spacePresses: (
  onPress: (event: GestureResponderEvent) => void,
) => ViewProps = () => ({});
