import { isSecondTap } from "../helpers/secondTap";
import type * as Native from "./quickTap";

// A browser makes up a round of mouse events before a touch becomes a click.
export const quickTap: typeof Native.quickTap = (onTap) => ({
  onPress: onTap,
  // A finger that slides away gets pointercancel instead.
  onPointerUp: ({ nativeEvent }) => {
    if (nativeEvent.pointerType === "touch" && !isSecondTap()) onTap();
  },
  onTouchEnd: (event) => event.cancelable && event.preventDefault(),
});
