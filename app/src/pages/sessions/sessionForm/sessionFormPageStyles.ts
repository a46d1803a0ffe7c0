import { themedStyles } from "../../../themes/useTheme";

export const useSessionFormStyles = themedStyles(() => ({
  date: { paddingVertical: 0, justifyContent: "center" },
}));
