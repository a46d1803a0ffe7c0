import { Appearance, Platform, StatusBar } from "react-native";

interface Look {
  isDark: boolean;
  language: string;
  pageColor: string;
  barColor: string;
}

/** Makes what the system draws (status bar, keyboard, dialogs) match the app's own settings. */
export const applyAppearance = ({ isDark }: Look): void => {
  Appearance.setColorScheme(isDark ? "dark" : "light");
  // iOS takes the style from the scheme above. This call is a deprecated one there.
  if (Platform.OS === "android") StatusBar.setBarStyle(isDark ? "light-content" : "dark-content");
};
