import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";

export const useDayChartStyles = themedStyles((theme) => ({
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
  keys: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", columnGap: 16 },
  spellKey: { flexDirection: "row", flexWrap: "wrap", columnGap: 12 },
  trainingDays: { flexDirection: "row", alignItems: "flex-end" },
  trainingDay: { flex: 1, alignItems: "center" },
  bar: { width: 20, borderRadius: 2, backgroundColor: theme.outline },
}));
