import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";
import { font } from "../text/textStyles";

export const useFlagChipStyles = themedStyles((theme) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: theme.raised,
  },
  stacked: { flexDirection: "column", alignItems: "stretch", gap: 2 },
  unseen: { backgroundColor: theme.raised },
  words: { flexGrow: 1, flexShrink: 1 },
  reason: { color: theme.text },
  mark: { flexDirection: "row", alignItems: "center", gap: 4 },
  action: font(14, theme.highlight, "700"),
}));
