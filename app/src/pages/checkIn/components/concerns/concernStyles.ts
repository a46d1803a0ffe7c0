import { font } from "../../../../components/text/textStyles";
import { SIZES } from "../../../../themes/theme";
import { themedStyles } from "../../../../themes/useTheme";

export const useConcernStyles = themedStyles((theme) => ({
  tiles: { flexDirection: "row", gap: 5 },
  twoByTwo: { flexWrap: "wrap" },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 4,
    paddingVertical: 4,
    borderRadius: SIZES.radius,
    backgroundColor: theme.raised,
  },
  halfTile: { flexBasis: "40%" },
  tileLabel: { ...font(13, theme.text), textAlign: "center" },
  picker: { paddingVertical: 10 },
  group: { gap: 4, marginBottom: 4 },
  pairs: { flexDirection: "row", flexWrap: "wrap", rowGap: 8, marginHorizontal: -4 },
  pair: { gap: 1, paddingHorizontal: 4 },
  pairName: { ...font(14, theme.text), textAlign: "center" },
  sides: { flexDirection: "row", gap: 2 },
  side: { flexBasis: 0, minWidth: SIZES.touchTarget, paddingHorizontal: 0 },
  left: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  right: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  earlierPain: { paddingTop: 2, paddingBottom: 6 },
  part: { gap: 2 },
  partName: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SIZES.gap,
  },
  shrinks: { flexShrink: 1 },
  oneOfFour: { minWidth: "20%", paddingHorizontal: 3 },
  canTrainRow: { flexDirection: "row", alignItems: "center" },
  besideAnswers: { flex: 1 },
  snugAnswer: { minWidth: SIZES.touchTarget, paddingHorizontal: 8 },
  notAsked: { color: theme.quiet, fontWeight: "400" },
}));
