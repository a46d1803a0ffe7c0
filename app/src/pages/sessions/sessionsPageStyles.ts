import { themedStyles } from "../../themes/useTheme";

export const useSessionsStyles = themedStyles(() => ({
  /** The last row can scroll clear of the round button. */
  list: { paddingBottom: 100 },
  day: { paddingTop: 4, paddingBottom: 6 },
}));
