import { SIZES } from "../../../themes/theme";
import { themedStyles } from "../../../themes/useTheme";

export const useMarkCardStyles = themedStyles((theme) => ({
  block: { maxWidth: "100%", gap: 4 },
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  marked: { paddingLeft: 6 },
  wide: { flex: 1 },
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 8,
  },
  outlined: { borderRadius: SIZES.radius, borderWidth: 2, borderColor: theme.accent },
  dense: { minHeight: SIZES.pointerTarget, paddingHorizontal: 4, borderRadius: 6 },
  thin: { borderWidth: 1 },
  waiting: { opacity: 0.55 },
  label: { flexShrink: 1, textAlign: "center", color: theme.highlight, fontWeight: "700" },
}));
