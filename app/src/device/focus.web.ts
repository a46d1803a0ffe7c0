import { SCORE_RANGE } from "@athlete-monitor/domain/wellness";
import type { KeyboardEvent } from "react";
import type { GestureResponderEvent, ViewProps } from "react-native";
import type * as Native from "./focus";

const STEPS: Record<string, "increment" | "decrement" | undefined> = {
  ArrowRight: "increment",
  ArrowUp: "increment",
  ArrowLeft: "decrement",
  ArrowDown: "decrement",
};

export const focusView: typeof Native.focusView = (view) => view.focus();

export const sliderKeys: typeof Native.sliderKeys = (value, act, { min, max } = SCORE_RANGE) =>
  ({
    tabIndex: 0,
    // ARIA has no unanswered slider, so it stands one below the scale and its text says why.
    "aria-valuemin": value === undefined ? min - 1 : min,
    "aria-valuenow": value ?? min - 1,
    "aria-valuemax": max,
    onKeyDown: (event: KeyboardEvent) => {
      const digit = Number(event.key);
      // A value can be typed only on a scale that one digit covers.
      const isTyped = max < 10 && digit >= min && digit <= max;
      const action = isTyped ? digit : { ...STEPS, Home: min, End: max }[event.key];
      if (action === undefined || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      act(action);
    },
  }) as unknown as ViewProps;

// react-native-web does this for buttons only.
export const spacePresses: typeof Native.spacePresses = (onPress) =>
  ({
    onKeyDown: (event: KeyboardEvent & GestureResponderEvent) => {
      if (event.key !== " " || event.currentTarget.matches("button, [aria-disabled=true]")) return;
      event.preventDefault();
      onPress(event);
    },
  }) as unknown as ViewProps;
