import { font } from "../../../../components/text/textStyles";
import { SIZES } from "../../../../themes/theme";
import { themedStyles } from "../../../../themes/useTheme";

export const useConcernStyles = themedStyles((theme) => ({
  stack: { gap: SIZES.gap },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  tile: {
    flexGrow: 1,
    minWidth: 60,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    paddingVertical: 5,
    borderRadius: SIZES.radius,
    backgroundColor: theme.raised,
  },
  halfTile: { flexBasis: "40%" },
  tileLabel: { ...font(13, theme.text), textAlign: "center" },
  picker: { paddingVertical: 12 },
  // A name and its two answers. With large text the answers drop below the name.
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  rowName: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
  stackedName: { width: "100%" },
  rowAnswer: { flexGrow: 0, minWidth: "26%" },
  oneOfThree: { minWidth: "22%" },
  canTrainRow: { flexDirection: "row", alignItems: "center" },
  besideAnswers: { flex: 1 },
  snugAnswer: { minWidth: SIZES.touchTarget, paddingHorizontal: 8 },
  notAsked: { color: theme.quiet, fontWeight: "400" },
}));
