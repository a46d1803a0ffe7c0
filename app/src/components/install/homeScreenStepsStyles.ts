import { themedStyles } from "../../themes/useTheme";

export const useHomeScreenStepsStyles = themedStyles(() => ({
  steps: { gap: 14 },
  step: { flexDirection: "row", alignItems: "flex-start", gap: 12 },
  words: { flex: 1 },
}));
