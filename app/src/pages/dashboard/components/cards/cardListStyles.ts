import { SIZES } from "../../../../themes/theme";
import { themedStyles } from "../../../../themes/useTheme";

export const useCardListStyles = themedStyles((theme) => ({
  columns: { gap: SIZES.gap },
  card: { flexGrow: 1, flexShrink: 1, borderRadius: SIZES.radius, backgroundColor: theme.card },
  opener: { paddingHorizontal: 14, paddingTop: 10, paddingBottom: 4, gap: 4 },
  heading: { flexDirection: "row", alignItems: "center", gap: 8 },
  wrapped: { flexWrap: "wrap", rowGap: 0 },
  name: { flex: 1 },
  ownLine: { width: "100%" },
  shrinking: { flexShrink: 1 },
  answers: { flexDirection: "row", flexWrap: "wrap", columnGap: 3 },
  answer: { flexGrow: 1 },
  largeAnswer: { flexGrow: 1, minWidth: "30%" },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SIZES.gap,
  },
  load: { color: theme.highlight, fontWeight: "700" },
  flags: { flexGrow: 1, paddingHorizontal: 6 },
  padded: { gap: 6, paddingBottom: 6 },
  lines: { flexGrow: 1, gap: 4 },
}));
