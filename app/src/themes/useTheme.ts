import { atom } from "jotai";
import { createContext, useContext } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { textScale } from "../device/host";
import { preferences } from "../state/preferences";
import { dark } from "./dark";
import { light } from "./light";
import { SIZES, type Theme } from "./theme";

const themes = { dark, light };
export const themeAtom = atom((get) => themes[get(preferences.atom).theme]);

/** Nearly every component reads the theme, and one that reads an atom is drawn twice as it mounts. */
export const ThemeContext = createContext<Theme>(dark);

export const useTheme = (): Theme => useContext(ThemeContext);

/** Turns styles written as a function of the theme into a hook. Each theme's sheet is built once. */
export const themedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) => {
  const sheets: Partial<Record<Theme["name"], Styles>> = {};
  return function useStyles(): Styles {
    const theme = useTheme();
    return (sheets[theme.name] ??= StyleSheet.create(build(theme)));
  };
};

/** How much larger than usual the reader has set text. */
export const useFontScale = (): number => useWindowDimensions().fontScale * textScale;

/** Rows of text side by side become columns from here on. */
export const useHasLargeText = (): boolean => useFontScale() > 1.3;

/** There is room for a laptop's layout. Larger text needs more. */
export const useIsWide = (): boolean =>
  useWindowDimensions().width / useFontScale() >= SIZES.wideFrom;
