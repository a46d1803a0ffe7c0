import { Platform } from "react-native";

/** How each platform's screen readers are told that a button is on. */
export const switchedOn = (isOn: boolean) =>
  Platform.OS === "web" ? { "aria-pressed": isOn } : { "aria-selected": isOn };
