import { textScale } from "../../device/host";
import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";

export const useStepperStyles = themedStyles((theme) => ({
  stepper: { gap: 4 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    rowGap: 4,
  },
  label: { flexGrow: 1 },
  controls: { flexDirection: "row", alignItems: "center" },
  value: {
    minHeight: SIZES.touchTarget,
    padding: 0,
    textAlign: "center",
    fontSize: 24 * textScale,
    fontWeight: "700",
    color: theme.highlight,
  },
}));
