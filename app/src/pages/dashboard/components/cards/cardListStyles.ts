import { font } from "../../../../components/text/textStyles";
import { SIZES } from "../../../../themes/theme";
import { themedStyles } from "../../../../themes/useTheme";

export const useCardListStyles = themedStyles((theme) => ({
  columns: { gap: SIZES.gap },
  card: { flexGrow: 1, flexShrink: 1, borderRadius: SIZES.radius, backgroundColor: theme.card },
  opener: { paddingHorizontal: 14, paddingTop: 8, gap: 2 },
  heading: { flexDirection: "row", alignItems: "center", gap: 6 },
  wrapped: { flexWrap: "wrap", rowGap: 0 },
  title: font(18, theme.text, "700"),
  total: { flexShrink: 1, minWidth: 76, textAlign: "right" },
  name: { flex: 1 },
  ownLine: { width: "100%" },
  shrinking: { flexShrink: 1 },
  answers: { flexDirection: "row", flexWrap: "wrap", columnGap: 3, marginTop: 1 },
  answer: { flexGrow: 1 },
  largeAnswer: { flexGrow: 1, minWidth: "30%" },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SIZES.gap,
  },
  load: { fontWeight: "700" },
  flags: { flexGrow: 1, paddingHorizontal: 6 },
  padded: { gap: 4, paddingTop: 3, paddingBottom: 6 },
  // The buttons are taller than their words, which is room enough above them.
  plain: { marginTop: -4 },
  lines: { flexGrow: 1, gap: 4 },
}));
