import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";

export const useDayChartStyles = themedStyles(() => ({
  stack: { gap: 4 },
  readout: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SIZES.gap,
  },
  day: { flexDirection: "row", alignItems: "baseline", gap: 4, flexGrow: 1, flexShrink: 1 },
  dayName: { flexShrink: 1 },
  keyed: { flexDirection: "row", alignItems: "center", gap: 6 },
  seriesName: { flex: 1 },
  seriesValue: { textAlign: "right" },
  atEnd: { alignSelf: "flex-end" },
}));
