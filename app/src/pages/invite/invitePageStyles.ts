import { themedStyles } from "../../themes/useTheme";

export const useInviteStyles = themedStyles(() => ({
  centred: { textAlign: "center" },
  code: { textAlign: "center", letterSpacing: 2 },
}));
