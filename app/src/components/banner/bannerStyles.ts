import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";
import { font } from "../text/textStyles";

export const useBannerStyles = themedStyles((theme) => ({
  banner: { backgroundColor: theme.raised, borderRadius: SIZES.radius, paddingHorizontal: 12 },
  row: { flexDirection: "row", alignItems: "center", gap: SIZES.gap },
  words: { flex: 1, paddingVertical: 8 },
  title: font(15, theme.text, "700"),
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", columnGap: 8 },
  dock: { paddingHorizontal: SIZES.pageMargin, paddingVertical: 4 },
}));
