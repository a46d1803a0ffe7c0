import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";
import { font } from "../text/textStyles";

export const useRatingStyles = themedStyles((theme) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
  option: {
    flexGrow: 1,
    flexBasis: "45%",
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: SIZES.radius,
    backgroundColor: theme.raised,
  },
  fullWidth: { flexBasis: "100%" },
  chosen: { backgroundColor: theme.accent },
  number: { minWidth: 18, textAlign: "center" },
  word: { ...font(14, theme.text), flex: 1 },
  outcome: { gap: SIZES.gap },
  onChosen: { color: theme.onAccent },
}));
