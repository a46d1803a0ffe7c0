import { useWindowDimensions } from "react-native";
import { useFontScale } from "../../../../themes/useTheme";

/** The least room, at the usual text size, for four things in a row in either language. */
const ROOMY_WIDTH = 375;

export const useIsRoomy = (): boolean =>
  useWindowDimensions().width / useFontScale() >= ROOMY_WIDTH;
