import { SIZES } from "../../../../themes/theme";
import { themedStyles } from "../../../../themes/useTheme";

/** Under a mouse the divider takes no height of its own, which over a squad is one more row. */
export const DENSE_GAP = -1;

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
  header: { borderTopWidth: 0, backgroundColor: theme.raised },
  dense: { marginTop: DENSE_GAP },
  roomy: { paddingVertical: 4 },
  oneLine: { flexDirection: "row" },
  cells: { flexDirection: "row", alignItems: "center" },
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
    paddingRight: 2,
  },
}));
