import { circle } from "../../../../components/button/buttonStyles";
import { font } from "../../../../components/text/textStyles";
import { SIZES } from "../../../../themes/theme";
import { themedStyles } from "../../../../themes/useTheme";

const TRACK = 32;
const PADDING = 8;
/** The touch area reaches this far above and below the track, which makes it a whole target. */
const REACH = (SIZES.touchTarget - TRACK) / 2;
const BORDER = 2;
/** From the edge of the touch area to the start of the track. */
export const TRACK_INSET = PADDING;

export const useScoreSliderStyles = themedStyles((theme) => ({
  // The border of a missed slider lies over the gaps, so it takes no room of its own.
  slider: {
    marginBottom: -BORDER,
    borderRadius: SIZES.radius,
    borderWidth: BORDER,
    borderColor: "transparent",
  },
  missed: { borderColor: theme.text },
  // The word always has its place, so that choosing one never moves the sliders below.
  words: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: 8,
    paddingHorizontal: PADDING + 2,
    marginTop: -BORDER,
    marginBottom: 1 - REACH,
  },
  question: { flex: 1 },
  stackedWords: { paddingHorizontal: PADDING + 2 },
  touchArea: { paddingHorizontal: PADDING, paddingVertical: REACH },
  track: {
    height: TRACK,
    flexDirection: "row",
    borderRadius: TRACK / 2,
    backgroundColor: theme.raised,
  },
  stop: { flex: 1, alignItems: "center", justifyContent: "center" },
  dot: { ...circle(8), backgroundColor: theme.quiet },
  // On the narrowest phone one long word may pass its stop's edges, while two words take two lines.
  endWord: {
    ...font(11, theme.quiet),
    textAlign: "center",
    marginHorizontal: -6,
    letterSpacing: -0.3,
  },
  wraps: { marginHorizontal: 5, letterSpacing: 0 },
  thumb: {
    alignSelf: "stretch",
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: TRACK / 2,
    backgroundColor: theme.accent,
  },
  thumbNumber: { fontSize: 18, fontWeight: "700", color: theme.onAccent },
  ends: { flexDirection: "row", justifyContent: "space-between", gap: 8, paddingBottom: 16 },
  lowEnd: { flexShrink: 1 },
  highEnd: { flexShrink: 1, textAlign: "right" },
}));
