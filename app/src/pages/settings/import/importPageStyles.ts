import { SIZES } from "../../../themes/theme";
import { themedStyles } from "../../../themes/useTheme";

export const useImportStyles = themedStyles((theme) => ({
  step: { gap: 6, paddingTop: 6 },
  preview: { gap: SIZES.gap },
  question: { gap: 6 },
  grid: { flexDirection: "row", flexWrap: "wrap", columnGap: SIZES.gap, rowGap: 18 },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 230, gap: 2 },
  line: { flexDirection: "row", alignItems: "center", gap: SIZES.gap },
  words: { flex: 1 },
  options: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  option: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 44,
    paddingHorizontal: SIZES.gap,
    borderRadius: SIZES.radius,
    borderWidth: 1,
    borderColor: theme.outline,
  },
  chosenOption: { borderColor: theme.highlight },
  suggestion: { alignSelf: "flex-start", maxWidth: "100%" },
  centred: { textAlign: "center" },
}));
