import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";

export const useSessionsStyles = themedStyles(() => ({
  /** The last row can scroll clear of the round button. */
  list: { paddingBottom: 100 },
  day: { paddingTop: 4, paddingBottom: 6 },
  joined: { gap: 1 },
  beside: { gap: SIZES.gap, paddingVertical: 5 },
  first: {
    borderTopLeftRadius: SIZES.radius,
    borderTopRightRadius: SIZES.radius,
    overflow: "hidden",
  },
  last: {
    borderBottomLeftRadius: SIZES.radius,
    borderBottomRightRadius: SIZES.radius,
    overflow: "hidden",
  },
}));
