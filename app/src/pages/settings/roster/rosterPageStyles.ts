import { SIZES } from "../../../themes/theme";
import { themedStyles } from "../../../themes/useTheme";

export const useRosterStyles = themedStyles((theme) => ({
  code: { textAlign: "center", color: theme.highlight },
  name: { minWidth: "45%", maxWidth: "50%", flexBasis: "45%" },
  groups: { gap: SIZES.gap },
}));
