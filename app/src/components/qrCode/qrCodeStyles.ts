import { themedStyles } from "../../themes/useTheme";

export const useQrCodeStyles = themedStyles(() => ({
  frame: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 260,
    aspectRatio: 1,
    borderRadius: 10,
    overflow: "hidden",
  },
}));
