import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";

export const useDashboardStyles = themedStyles((theme) => ({
  top: { gap: SIZES.gap },
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-between",
    columnGap: SIZES.pageMargin,
    rowGap: 4,
  },
  count: { flexGrow: 100, flexShrink: 1 },
  filters: { flexGrow: 1, flexShrink: 1, flexBasis: 350, flexDirection: "row", gap: SIZES.gap },
  stacked: { flexDirection: "column" },
  band: { flexGrow: 1, flexBasis: 0 },
  missing: { flexDirection: "row", alignSelf: "flex-end", minWidth: 124, minHeight: 50 },
  columns: { gap: SIZES.gap },
  card: { flexGrow: 1, flexShrink: 1, borderRadius: SIZES.radius, backgroundColor: theme.card },
  opener: { paddingHorizontal: 14, paddingVertical: 10, gap: 2 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SIZES.gap,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: 8 },
  wrapped: { flexWrap: "wrap", rowGap: 0 },
  name: { flex: 1 },
  ownLine: { width: "100%" },
  shrinking: { flexShrink: 1 },
  score: { color: theme.highlight },
  load: { color: theme.highlight, fontWeight: "700" },
  chips: { gap: 4, paddingHorizontal: 6, paddingBottom: 6 },
}));
