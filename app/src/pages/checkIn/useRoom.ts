import { useWindowDimensions } from "react-native";
import { useFontScale } from "../../themes/useTheme";

/** The window's width, as it would be if text had its usual size. */
export const useRoom = (): number => useWindowDimensions().width / useFontScale();
