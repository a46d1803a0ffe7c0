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
 * Wraps the app, and keeps the second tap of a double tap from every control, dialog and
 * library. Keyboards and screen readers do not touch, and so pass.
 */
export const SecondTapGate = ({ children }: { children: ReactNode }): ReactNode => (
  <View
    style={{ flex: 1 }}
    onStartShouldSetResponderCapture={(event) => {
      noteTouch(contactOf(event));
      // Nobody else is asked, and the gate declines too: iOS does not scroll inside a responder.
      if (isSecondTap()) event.stopPropagation();
      return false;
    }}
    onTouchEndCapture={(event) => noteRelease(contactOf(event))}
  >
    {children}
  </View>
);
