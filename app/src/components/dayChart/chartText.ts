import { Platform } from "react-native";
import { useFontScale, useTheme } from "../../themes/useTheme";

const FONT_FAMILY = Platform.select({
  web: "-apple-system, Segoe UI, Roboto, Helvetica, Arial, sans-serif",
});

/** The props of any label inside a drawing. */
export const useChartText = () => ({
  // Capped so that labels do not collide. The values are in words too, at any size.
  fontSize: 12 * Math.min(useFontScale(), 1.25),
  fontFamily: FONT_FAMILY,
  fill: useTheme().quiet,
});

/** A drawing cannot measure its text, so this errs on the wide side. */
export const labelWidth = (label: string, fontSize: number): number =>
  label.length * fontSize * 0.6;

/** "9 de mar." is "9 mar" under an axis. */
export const shortened = (dayName: string): string => dayName.replace(/\.| de\b/g, "");

/** Stands for the value of a day that has none. */
export const GAP_SIGN = "–";
