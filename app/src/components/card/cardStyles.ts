import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";

export const useCardStyles = themedStyles((theme) => ({
  card: { backgroundColor: theme.card, borderRadius: SIZES.radius, padding: 16, gap: SIZES.gap },
  factRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    alignItems: "baseline",
    columnGap: SIZES.gap,
  },
  factPart: { flexShrink: 1 },
}));
