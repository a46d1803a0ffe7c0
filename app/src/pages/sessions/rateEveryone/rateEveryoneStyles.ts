import { SIZES } from "../../../themes/theme";
import { themedStyles } from "../../../themes/useTheme";

export const useRateEveryoneStyles = themedStyles((theme) => ({
  who: { flexGrow: 1, justifyContent: "center", gap: 4 },
  centred: { textAlign: "center" },
  pad: { gap: 6 },
  keys: { flexDirection: "row", gap: 6 },
  key: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: SIZES.radius,
    borderWidth: 2,
    borderColor: "transparent",
    backgroundColor: theme.raised,
  },
  effort: { minHeight: 52 },
  roomyEffort: { minHeight: 80 },
  outlined: { backgroundColor: "transparent", borderColor: theme.accent },
  wide: { flexGrow: 1.8 },
  plain: { backgroundColor: "transparent" },
  filled: { backgroundColor: theme.accent },
  label: { textAlign: "center", color: theme.highlight, fontWeight: "700" },
  onFilled: { color: theme.onAccent },
}));
