import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";

export const useDashboardStyles = themedStyles((theme) => ({
  squad: { flex: 1 },
  top: { gap: SIZES.gap },
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-between",
    columnGap: SIZES.pageMargin,
    rowGap: 0,
  },
  count: { flexGrow: 100, flexShrink: 1, flexBasis: 240 },
  withButtons: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", columnGap: 16 },
  beforeButtons: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  ownLine: { width: "100%" },
  buttons: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, marginHorizontal: -8 },
  missingCount: { color: theme.text, fontWeight: "700" },
  stepper: { flexDirection: "row", alignItems: "center", minHeight: 50 },
  day: { minWidth: 132, textAlign: "center" },
  filters: { flexGrow: 1, flexShrink: 1, flexBasis: 350, flexDirection: "row", gap: SIZES.gap },
  raised: { marginTop: -22 },
  stacked: { flexDirection: "column" },
  band: { flexGrow: 1, flexBasis: 0 },
  missing: { flexDirection: "row", alignSelf: "flex-end", minWidth: 124, minHeight: 50 },
  beside: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 3 },
  answer: { color: theme.text, fontWeight: "400" },
}));
