import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";

export const useListStyles = themedStyles((theme) => ({
  section: { gap: 6, paddingTop: 6 },
  group: { borderRadius: SIZES.radius, overflow: "hidden", gap: 1 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SIZES.gap,
    minHeight: SIZES.row,
    paddingHorizontal: 16,
    paddingVertical: 8,
    backgroundColor: theme.card,
  },
  alone: { borderRadius: SIZES.radius },
  words: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SIZES.gap,
  },
  shrinking: { flexShrink: 1 },
}));
