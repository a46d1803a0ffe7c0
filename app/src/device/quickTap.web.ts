import type * as Native from "./quickTap";

// A browser makes up a round of mouse events before a touch becomes a click.
export const quickTap: typeof Native.quickTap = (onTap) => ({
  // A finger that slides away gets pointercancel instead.
  onPointerUp: ({ nativeEvent }) => nativeEvent.pointerType === "touch" && onTap(),
  onTouchEnd: (event) => event.cancelable && event.preventDefault(),
});
