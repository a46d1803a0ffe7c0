import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Goes with `aria-live`, which iOS ignores. VoiceOver says each new message after what it is saying. */
export const useSpokenOnIos = (message: string | undefined): void => {
  const screen = useContext(NavigationContext);
  useEffect(() => {
    // A tab that is out of sight stays mounted, and has the same banners.
    if (!message || Platform.OS !== "ios" || screen?.isFocused() === false) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message, screen]);
};
