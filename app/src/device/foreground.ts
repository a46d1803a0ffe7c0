import { AppState } from "react-native";

/** Whether the app is behind another, or its browser tab is hidden. */
export const isInBackground = (): boolean => AppState.currentState === "background";

export const onBackground = (listener: () => void): (() => void) => {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "background") listener();
  });
  return () => subscription.remove();
};
