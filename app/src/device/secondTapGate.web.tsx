import { useEffect } from "react";
import { isSecondTap, noteRelease, noteTouch, type Contact } from "../helpers/secondTap";
import type * as Native from "./secondTapGate";

const contactOf = ({ clientX, clientY, timeStamp, pointerType }: PointerEvent): Contact => ({
  x: clientX,
  y: clientY,
  at: timeStamp,
  by: pointerType === "mouse" ? "mouse" : "thumb",
});

/** On the window, because dialogs are drawn outside the app's root. */
const listen = () => {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  let firstTarget: EventTarget | null = null;

  const onPointerDown = (event: PointerEvent) => {
    noteTouch(contactOf(event));
    if (!isSecondTap()) firstTarget = event.target;
  };
  // This moves the focus and selects a word, which is right only in the text that was tapped first.
  const onMouseDown = (event: MouseEvent) => {
    const { target } = event;
    const isSameText =
      target === firstTarget && target instanceof Element && !target.closest("button");
    if (isSecondTap() && !isSameText) event.preventDefault();
  };
  // A keyboard's or a screen reader's click has no count.
  const onClick = (event: MouseEvent) => {
    if (!isSecondTap() || event.detail === 0) return;
    event.preventDefault();
    event.stopPropagation();
  };

  addEventListener("pointerdown", onPointerDown, options);
  addEventListener("pointerup", (event) => noteRelease(contactOf(event)), options);
  addEventListener("mousedown", onMouseDown, options);
  addEventListener("click", onClick, options);
  return () => listening.abort();
};

export const SecondTapGate: typeof Native.SecondTapGate = ({ children }) => {
  useEffect(listen, []);
  return children;
};
