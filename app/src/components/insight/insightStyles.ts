import { textScale } from "../../device/host";
import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";

export const useInsightStyles = themedStyles(() => ({
  line: { flexDirection: "row", alignItems: "center", gap: SIZES.gap },
  words: { flex: 1 },
  // Sets the names on neighbouring lines apart, for a thumb.
  roomy: { lineHeight: 26 * textScale },
  link: { textDecorationLine: "underline", paddingVertical: 4 },
}));
