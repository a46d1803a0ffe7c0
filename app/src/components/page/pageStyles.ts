import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";

const column = (maxWidth: number) => ({ width: "100%", maxWidth, alignSelf: "center" }) as const;

export const usePageStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page },
  body: { flex: 1 },
  column: column(SIZES.column),
  wideColumn: column(SIZES.wideColumn),
  fullColumn: column(SIZES.fullColumn),
  scrolled: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SIZES.gap,
    paddingHorizontal: SIZES.pageMargin,
    paddingVertical: SIZES.gap,
  },
  dock: { justifyContent: "flex-end" },
  hidden: { display: "none" },
  untouchable: { pointerEvents: "none" },
  notices: { flexGrow: 0, marginVertical: 4 },
  noticeStack: { gap: 6, paddingHorizontal: SIZES.pageMargin },
  footer: { gap: 6, paddingHorizontal: SIZES.pageMargin, paddingTop: 6, paddingBottom: SIZES.gap },
  header: { backgroundColor: theme.card },
  headerRow: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 52,
    paddingHorizontal: SIZES.pageMargin,
  },
  back: { marginLeft: -10, marginRight: 6 },
  action: { marginRight: -10 },
  titles: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SIZES.gap,
    paddingVertical: 4,
  },
  title: { flexShrink: 1 },
}));
