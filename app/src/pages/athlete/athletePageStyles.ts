import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";

/** A phone's column has room for one chart in a row, and a laptop's for two. */
const CHART_WIDTH = 270;

export const useAthleteStyles = themedStyles((theme) => ({
  view: { gap: SIZES.gap },
  hidden: { display: "none" },
  sideBySide: { flexDirection: "row", alignItems: "flex-start", gap: SIZES.gap },
  wordsColumn: { flex: 1 },
  chartsColumn: { flex: 2 },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SIZES.gap },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: CHART_WIDTH, gap: 4 },
  wideFooter: { alignSelf: "flex-end", minWidth: CHART_WIDTH },
  tight: { gap: 4 },
  headingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SIZES.gap,
  },
  totalRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  beforeTotal: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  heading: { flexShrink: 1 },
  // Narrower than other chips, so that the three fit one row of a small phone in Portuguese.
  rangeChip: { minWidth: SIZES.touchTarget },
  rangeLine: { flexDirection: "row", alignItems: "center", gap: SIZES.gap },
  rangeDates: { flex: 1 },
  spellName: { flexDirection: "row", alignItems: "center", gap: 6 },
  listRow: { gap: 4, paddingTop: SIZES.gap, borderTopWidth: 1, borderColor: theme.line },
  byline: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: -10,
    marginBottom: -10,
    marginRight: -10,
  },
  author: { flex: 1 },
}));
