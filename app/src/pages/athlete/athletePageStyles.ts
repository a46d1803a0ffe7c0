import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";

export const useAthleteStyles = themedStyles((theme) => ({
  view: { gap: SIZES.gap },
  hidden: { display: "none" },
  tight: { gap: 4 },
  headingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SIZES.gap,
  },
  heading: { flexShrink: 1 },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 14 },
  legendItem: { flexDirection: "row", alignItems: "center", gap: 6, flexShrink: 1 },
  barsKey: { width: 8, height: 12, backgroundColor: theme.outline },
  lineKey: { width: 16, height: 2, backgroundColor: theme.highlight },
  dashedKey: {
    width: 16,
    height: 2,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderColor: theme.text,
  },
  byline: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: -10,
    marginBottom: -10,
    marginRight: -10,
  },
  author: { flex: 1 },
}));
