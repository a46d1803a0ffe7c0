import { StatusBar } from "react-native";
import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";

export const useSelectStyles = themedStyles((theme) => ({
  anchor: { position: "absolute", inset: 0 },
  hiddenButton: { flex: 1 },
  list: {
    // The library adds Android's status bar to a position that, edge to edge, already includes it.
    top: -(StatusBar.currentHeight ?? 0),
    overflow: "hidden",
    borderRadius: SIZES.radius,
    borderColor: theme.outline,
    borderWidth: 1,
    backgroundColor: theme.card,
    shadowOpacity: 0,
    elevation: 0,
  },
  search: { margin: 8 },
  row: { flexDirection: "row", alignItems: "center", minHeight: 50, paddingHorizontal: 14, gap: 8 },
  rowLabel: { flex: 1 },
}));
