import { textScale } from "../../device/host";
import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";
import { font } from "../text/textStyles";

export const useTextFieldStyles = themedStyles((theme) => ({
  field: { gap: 4 },
  labelRow: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  label: { flexShrink: 1 },
  box: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: SIZES.radius,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.card,
  },
  // No line height, which iOS draws off centre in an input.
  input: { fontSize: 16 * textScale, color: theme.text },
  date: { paddingVertical: 0, justifyContent: "center" },
  multiline: { minHeight: 88, textAlignVertical: "top" },
  invalid: { borderWidth: 2, borderColor: theme.text },
  besideAccessory: { paddingRight: SIZES.touchTarget + 6 },
  accessory: { position: "absolute", top: 0, bottom: 0, right: 3, justifyContent: "center" },
  errorRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  error: { ...font(14, theme.text, "700"), flex: 1 },
}));
