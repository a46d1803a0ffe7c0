import { circle } from "../../../../components/button/buttonStyles";
import { SIZES } from "../../../../themes/theme";
import { themedStyles } from "../../../../themes/useTheme";

const THUMB = 34;
const PADDING = 12;
const STOP = 18;
/** From the edge of the touch area to the centre of the first stop. */
export const TRACK_INSET = PADDING + THUMB / 2;

export const useScoreSliderStyles = themedStyles((theme) => ({
  slider: {
    borderRadius: SIZES.radius,
    borderWidth: 2,
    borderColor: "transparent",
  },
  missed: { borderColor: theme.text },
  // The word always has its place, so that choosing one never moves the sliders below.
  words: { flexDirection: "row", alignItems: "flex-end", gap: 8, paddingHorizontal: PADDING },
  question: { flex: 1 },
  stackedWords: { paddingHorizontal: PADDING },
  touchArea: { paddingHorizontal: PADDING },
  track: {
    height: THUMB,
    flexDirection: "row",
    justifyContent: "space-between",
    alignItems: "center",
    paddingHorizontal: (THUMB - STOP) / 2,
  },
  rail: {
    position: "absolute",
    left: THUMB / 2,
    right: THUMB / 2,
    height: 4,
    backgroundColor: theme.line,
  },
  fill: { height: 4, backgroundColor: theme.accent },
  stop: {
    ...circle(STOP),
    borderWidth: 2,
    borderColor: theme.outline,
    backgroundColor: theme.card,
  },
  passedStop: { ...circle(STOP), backgroundColor: theme.accent },
  thumbRange: { position: "absolute", top: 0, left: 0, right: THUMB, height: THUMB },
  thumb: { ...circle(THUMB), position: "absolute", backgroundColor: theme.accent },
  noThumb: { opacity: 0 },
  thumbNumber: { fontSize: 18, fontWeight: "700", color: theme.onAccent },
  ends: { flexDirection: "row", justifyContent: "space-between", gap: 8 },
  lowEnd: { flexShrink: 1 },
  highEnd: { flexShrink: 1, textAlign: "right" },
}));
