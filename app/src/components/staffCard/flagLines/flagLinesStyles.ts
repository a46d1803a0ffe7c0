import { themedStyles } from "../../../themes/useTheme";

export const useFlagLinesStyles = themedStyles((theme) => ({
  lines: { gap: 4 },
  line: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 8,
  },
  besideButton: { paddingRight: 0 },
  stacked: { flexDirection: "column", alignItems: "stretch", gap: 0 },
  denseLines: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 4,
    rowGap: 1,
    paddingTop: 1,
    paddingBottom: 2,
  },
  denseLine: { maxWidth: "100%", paddingHorizontal: 6, borderRadius: 4 },
  words: { flexShrink: 1 },
  newLine: { backgroundColor: theme.raised },
  newReason: { color: theme.text },
  newWord: { color: theme.highlight, fontWeight: "700" },
}));
