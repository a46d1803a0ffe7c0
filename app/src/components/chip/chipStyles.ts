import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";

export const useChipStyles = themedStyles((theme) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "30%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: SIZES.radius,
    backgroundColor: theme.raised,
  },
  label: { textAlign: "center" },
  selected: { backgroundColor: theme.accent },
  selectedLabel: { color: theme.onAccent },
}));
