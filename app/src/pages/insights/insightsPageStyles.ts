import { themedStyles } from "../../themes/useTheme";

export const useInsightsStyles = themedStyles(() => ({
  link: { flexDirection: "row", alignItems: "center", marginVertical: -9 },
  name: { flex: 1 },
}));
