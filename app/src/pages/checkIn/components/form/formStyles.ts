import { SIZES } from "../../../../themes/theme";
import { themedStyles } from "../../../../themes/useTheme";

export const useFormStyles = themedStyles(() => ({
  sliderCard: { paddingHorizontal: 2, paddingVertical: 6, gap: 2 },
  sleepCard: { paddingVertical: 8 },
  folded: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
  audience: { textAlign: "center" },
  submitRow: { flexDirection: "row", alignItems: "center", gap: SIZES.gap },
  // Wide enough for two digits, so that Submit stays put as the total grows.
  runningTotal: { minWidth: 72 },
  submit: { flex: 1 },
}));
