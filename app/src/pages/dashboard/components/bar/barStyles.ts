import { font } from "../../../../components/text/textStyles";
import { SIZES } from "../../../../themes/theme";
import { themedStyles } from "../../../../themes/useTheme";

/** Under a mouse the bar is lower, which over a squad is most of a row. */
const DENSE_HEIGHT = 28;

export const useBarStyles = themedStyles((theme) => ({
  bar: { gap: 4, paddingTop: 4, paddingHorizontal: SIZES.pageMargin },
  line: { flexDirection: "row", alignItems: "center", columnGap: SIZES.gap, rowGap: 4 },
  wrapped: { flexWrap: "wrap" },
  tabs: { flexDirection: "row" },
  tab: {
    justifyContent: "center",
    paddingHorizontal: 6,
    borderBottomWidth: 3,
    borderColor: theme.raised,
  },
  activeTab: { borderColor: theme.accent },
  control: { minHeight: SIZES.touchTarget, paddingHorizontal: 8, paddingVertical: 0 },
  dense: { minHeight: DENSE_HEIGHT },
  picker: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 2, maxWidth: 280 },
  groupName: { ...font(14, theme.text), flexShrink: 1 },
  chosen: { color: theme.highlight, fontWeight: "700" },
  searchBeside: { flexShrink: 1, width: 240, minWidth: 0 },
  searchButton: { marginLeft: "auto", marginRight: -SIZES.gap },
  tight: { columnGap: 6 },
}));
