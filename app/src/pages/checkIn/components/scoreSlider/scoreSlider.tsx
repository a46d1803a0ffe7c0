import { SCORE_RANGE, type WellnessItem } from "@athlete-monitor/domain/wellness";
import { memo, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View, useWindowDimensions } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";
import { scoreWord } from "../../../../components/answers/scoreWord";
import { useBroughtIntoSight } from "../../../../components/page/reveal";
import { Text } from "../../../../components/text/text";
import { focusView, sliderKeys } from "../../../../device/focus";
import { useFontScale } from "../../../../themes/useTheme";
import { scoreAfter, scoreAt, type SliderAction } from "./scoreSteps";
import { TRACK_INSET, useScoreSliderStyles } from "./scoreSliderStyles";
import { Track } from "./track";

/** How far a finger travels before it counts as a drag, or as a scroll of the page. */
const SLOP = 10;
/** The least room, at the usual text size, for the longest question beside the longest word. */
const SIDE_BY_SIDE_WIDTH = 320;
const SLOW_TAP_MS = 5_000;
const SCREEN_READER_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface ScoreSliderProps {
  item: WellnessItem;
  score: number | undefined;
  /** Submit was tapped with this one unanswered. */
  isMissed: boolean;
  /** Each new number brings the slider into sight and gives it the focus. */
  pointedAt: number | undefined;
  onChange: (item: WellnessItem, score: number) => void;
}

export const ScoreSlider = memo(
  ({ item, score, isMissed, pointedAt, onChange }: ScoreSliderProps) => {
    const { t } = useTranslation();
    const styles = useScoreSliderStyles();
    const slider = useBroughtIntoSight(pointedAt);
    const width = useRef(0);
    const isStacked = useWindowDimensions().width / useFontScale() < SIDE_BY_SIDE_WIDTH;

    useEffect(() => {
      if (pointedAt !== undefined && slider.current) focusView(slider.current);
    }, [pointedAt, slider]);

    const touch = ({ x }: { x: number }) =>
      onChange(item, scoreAt((x - TRACK_INSET) / (width.current - 2 * TRACK_INSET)));
    const act = (action: SliderAction) => onChange(item, scoreAfter(score, action));
    const gesture = useCompetingGestures(
      usePanGesture({
        activeOffsetX: [-SLOP, SLOP],
        failOffsetY: [-SLOP, SLOP],
        onActivate: touch,
        onUpdate: touch,
      }),
      useTapGesture({
        maxDistance: SLOP * Math.SQRT2,
        maxDuration: SLOW_TAP_MS,
        onActivate: touch,
      }),
    );

    const name = t(`items.${item}.name`);
    const word = score === undefined ? undefined : scoreWord(t, item, score);
    const spoken = word
      ? t("checkIn.spoken", { name, score, word: word.toLowerCase() })
      : t("checkIn.spokenEmpty", { name });

    return (
      <View
        ref={slider}
        accessible
        role="slider"
        accessibilityRole="adjustable"
        aria-label={t(`items.${item}.question`)}
        aria-valuetext={spoken}
        aria-invalid={isMissed}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName as SliderAction)}
        {...sliderKeys(score, act)}
        style={[styles.slider, isMissed && styles.missed]}
      >
        <View style={isStacked ? styles.stackedWords : styles.words}>
          <Text kind="strong" style={!isStacked && styles.question}>
            {t(`items.${item}.question`)}
          </Text>
          <Text kind={word ? "value" : "strong"}>
            {word ?? (isMissed ? t("checkIn.answerThis") : "\u00A0")}
          </Text>
        </View>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            collapsable={false}
            testID={`${item}-track`}
            style={styles.touchArea}
            onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
          >
            <Track score={score} />
            <View style={styles.ends}>
              <Text kind="caption" style={styles.lowEnd}>
                {scoreWord(t, item, SCORE_RANGE.min)}
              </Text>
              <Text kind="caption" style={styles.highEnd}>
                {scoreWord(t, item, SCORE_RANGE.max)}
              </Text>
            </View>
          </View>
        </GestureDetector>
      </View>
    );
  },
);
