import { SIZES } from "../../../themes/theme";
import { themedStyles } from "../../../themes/useTheme";

export const useCardActionsStyles = themedStyles((theme) => ({
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  buttons: { flexDirection: "row" },
  apart: { gap: SIZES.buttonGap },
  mark: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  line: { paddingHorizontal: 8 },
  denseLine: { maxWidth: "100%", paddingHorizontal: 6 },
  lead: { color: theme.text, fontWeight: "700" },
  block: { gap: 4 },
  context: { gap: 4, marginHorizontal: -8 },
  choice: { minWidth: "45%" },
  recent: { justifyContent: "center", padding: 8, borderRadius: 8, backgroundColor: theme.raised },
  planned: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  grown: { flexGrow: 1, flexBasis: 160 },
}));
