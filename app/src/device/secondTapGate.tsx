import type { ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { isSecondTap, noteRelease, noteTouch, type Contact } from "../helpers/secondTap";

const contactOf = ({ nativeEvent }: GestureResponderEvent): Contact => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
  at: nativeEvent.timestamp,
  by: "thumb",
});

/**
 * Wraps the app, and takes the second tap of a double tap before any control, dialog or library
 * can. Keyboards and screen readers do not touch, and so pass.
 */
export const SecondTapGate = ({ children }: { children: ReactNode }): ReactNode => (
  <View
    style={{ flex: 1 }}
    onStartShouldSetResponderCapture={(event) => {
      noteTouch(contactOf(event));
      return isSecondTap();
    }}
    onTouchEndCapture={(event) => noteRelease(contactOf(event))}
  >
    {children}
  </View>
);
