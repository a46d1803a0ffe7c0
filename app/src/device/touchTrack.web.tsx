import { useRef, type PointerEvent } from "react";
import { View } from "react-native";
import { allowNextTap, isSecondTap } from "../helpers/secondTap";
import type * as Native from "./touchTrack";

export const GestureRoot: typeof Native.GestureRoot = (props) => <View {...props} />;

/**
 * The browser tells a scroll from a drag by itself, and cancels the pointer for a scroll.
 * gesture-handler's web build would cost a slow phone most of a frame at every tap.
 */
export const TouchTrack: typeof Native.TouchTrack = ({ onTouch, slop, ...view }) => {
  const press = useRef<{ startX: number; isDrag: boolean }>(null);
  const touch = ({ clientX, currentTarget }: PointerEvent) => {
    const { left, width } = currentTarget.getBoundingClientRect();
    onTouch(clientX - left, width);
  };
  return (
    <div
      style={{ touchAction: "pan-y pinch-zoom", userSelect: "none", cursor: "pointer" }}
      onPointerDown={(event) => {
        if (event.button !== 0) return;
        event.currentTarget.setPointerCapture(event.pointerId);
        press.current = { startX: event.clientX, isDrag: false };
      }}
      onPointerMove={(event) => {
        if (!press.current) return;
        // Twice the slop, since the browser takes more than one to recognise a slanted scroll.
        press.current.isDrag ||= Math.abs(event.clientX - press.current.startX) > 2 * slop;
        if (press.current.isDrag) touch(event);
      }}
      onPointerUp={(event) => {
        if (!press.current || (isSecondTap() && !press.current.isDrag)) return;
        allowNextTap();
        touch(event);
      }}
      // Spares the page the mouse events that a browser makes up after a touch.
      onTouchEnd={(event) => event.cancelable && event.preventDefault()}
      onLostPointerCapture={() => (press.current = null)}
    >
      <View {...view} />
    </div>
  );
};
