import { SIZES } from "../../../themes/theme";
import { themedStyles } from "../../../themes/useTheme";

export const useTalkStyles = themedStyles((theme) => ({
  line: { borderRadius: SIZES.radius },
  newLine: { backgroundColor: theme.raised },
  before: { flex: 1 },
  beforeInRow: { flexShrink: 1 },
  words: { paddingHorizontal: 8 },
  wordsInRow: { paddingLeft: 6 },
  lead: { color: theme.text, fontWeight: "700" },
}));
