import { Appearance, StatusBar } from "react-native";

interface Look {
  isDark: boolean;
  language: string;
  pageColor: string;
  barColor: string;
}

/** Makes what the system draws (status bar, keyboard, dialogs) match the app's own settings. */
export const applyAppearance = ({ isDark }: Look): void => {
  Appearance.setColorScheme(isDark ? "dark" : "light");
  StatusBar.setBarStyle(isDark ? "light-content" : "dark-content");
};
