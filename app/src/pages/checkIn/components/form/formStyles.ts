import { font } from "../../../../components/text/textStyles";
import { SIZES } from "../../../../themes/theme";
import { themedStyles } from "../../../../themes/useTheme";

export const useFormStyles = themedStyles((theme) => ({
  // Closer than a page's cards, so that a small phone shows the whole form above a banner.
  form: { gap: 6, marginVertical: -6 },
  sliderCard: { paddingHorizontal: 2, paddingTop: 6, paddingBottom: 2 },
  // The border is always there, so that pointing to a question moves nothing.
  question: {
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderWidth: 2,
    borderColor: theme.card,
  },
  missed: { borderColor: theme.text },
  sleepCard: { gap: 0, paddingTop: 1, paddingBottom: 0 },
  // Out to the card's edges, which six thumb-sized targets need on the narrowest phone.
  hours: { flexDirection: "row", marginHorizontal: -8 },
  insetHours: { flexDirection: "row", marginHorizontal: -3 },
  hour: { flex: 1, paddingHorizontal: 3, paddingVertical: 3 },
  hourFace: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: SIZES.radius,
    backgroundColor: theme.raised,
  },
  noticeLine: { flexDirection: "row", alignItems: "stretch", gap: 2 },
  lock: { justifyContent: "center" },
  notice: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SIZES.gap,
    paddingHorizontal: 12,
  },
  raised: { backgroundColor: theme.raised, borderRadius: SIZES.radius },
  noticeWords: { flex: 1 },
  noticeTitle: font(15, theme.text, "700"),
  submitRow: { flexDirection: "row", alignItems: "center", gap: SIZES.gap },
  // Wide enough for two digits, so that Submit stays put as the total grows.
  runningTotal: { minWidth: 72 },
  submit: { flex: 1 },
}));
