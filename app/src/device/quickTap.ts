import type { PressableProps } from "react-native";

type TapProps = Pick<PressableProps, "onPress" | "onPointerUp" | "onTouchEnd">;

/** Props for a button that acts as soon as a finger lifts, as on a phone every button does. */
export const quickTap = (onTap: () => void): TapProps => ({ onPress: onTap });
