import { themedStyles } from "../../themes/useTheme";

export const useEmptyStateStyles = themedStyles(() => ({
  centre: {
    flexGrow: 1,
    justifyContent: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: 360,
    gap: 12,
    paddingVertical: 24,
  },
  words: { textAlign: "center" },
}));
