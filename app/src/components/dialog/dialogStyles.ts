import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";

export const useDialogStyles = themedStyles((theme) => ({
  scrim: { flex: 1, backgroundColor: theme.scrim },
  safeArea: { flex: 1 },
  centre: { flexGrow: 1, justifyContent: "center", padding: SIZES.pageMargin },
  dialog: { width: "100%", maxWidth: 420, alignSelf: "center", padding: 20, gap: 12 },
}));
