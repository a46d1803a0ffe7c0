import { themedStyles } from "../../../themes/useTheme";

export const useRosterStyles = themedStyles((theme) => ({
  code: { textAlign: "center", color: theme.highlight },
}));
