import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";

export const useInsightStyles = themedStyles(() => ({
  line: { flexDirection: "row", alignItems: "center", gap: SIZES.gap },
  words: { flex: 1 },
}));
