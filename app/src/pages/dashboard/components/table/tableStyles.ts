import { SIZES } from "../../../../themes/theme";
import { themedStyles } from "../../../../themes/useTheme";

export const useTableStyles = themedStyles((theme) => ({
  frame: { flex: 1, gap: 4, paddingHorizontal: SIZES.pageMargin, paddingTop: 2 },
  rows: { flexGrow: 0, gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
  table: { flexGrow: 0, borderRadius: SIZES.radius, backgroundColor: theme.card },
  row: {
    justifyContent: "space-between",
    paddingHorizontal: SIZES.gap,
    borderTopWidth: 1,
    borderColor: theme.raised,
  },
  header: { paddingVertical: 2, borderTopWidth: 0, backgroundColor: theme.raised },
  dense: { paddingVertical: 2 },
  roomy: { paddingVertical: 4 },
  cells: { flexDirection: "row", alignItems: "center" },
  tall: { flexGrow: 1 },
  rest: { flex: 1 },
  pressed: { flexDirection: "row", alignItems: "center", gap: 2 },
  inset: { paddingLeft: 6 },
  columnName: { flexShrink: 1, fontWeight: "700" },
  sorted: { color: theme.highlight },
  name: { flexShrink: 1, marginRight: 4, color: theme.text, fontWeight: "700" },
  flags: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 4,
    paddingRight: SIZES.buttonGap,
  },
}));
