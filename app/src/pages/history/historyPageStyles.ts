import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";

export const useHistoryStyles = themedStyles(() => ({
  day: { padding: 0, gap: 0, overflow: "hidden" },
  dayRow: {
    justifyContent: "center",
    minHeight: SIZES.row,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  dayHead: { flexDirection: "row", alignItems: "center", gap: SIZES.gap },
  dayName: { flex: 1 },
  emptyDay: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SIZES.gap,
    paddingHorizontal: 16,
    paddingVertical: 4,
  },
  reply: { paddingHorizontal: 16, paddingBottom: 12 },
  details: { gap: 4, paddingHorizontal: 16, paddingBottom: 14 },
}));
