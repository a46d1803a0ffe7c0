import type { WellnessItem } from "@athlete-monitor/domain/wellness";
import { memo, useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { scoreWord } from "../../../../components/answers/scoreWord";
import { useScrolledIntoView } from "../../../../components/page/reveal";
import { Text } from "../../../../components/text/text";
import { focusView, sliderKeys } from "../../../../device/focus";
import { TouchTrack } from "../../../../device/touchTrack";
import type { Draft } from "../../../../storage/formats/draft";
import { useFontScale } from "../../../../themes/useTheme";
import { useDraft, useDraftEditor } from "../../useDraft";
import { useRoom } from "../../useRoom";
import { TRACK_INSET, useScoreSliderStyles } from "./scoreSliderStyles";
import { scoreAfter, scoreAt, type SliderAction } from "./scoreSteps";
import { Track } from "./track";

const SLOP = 10;
/** The least room, at the usual text size, for the longest question beside the longest word. */
const SIDE_BY_SIDE_WIDTH = 320;
/** The track keeps its height, so it holds two lines of end words up to this text size. */
const LARGEST_TEXT_IN_TRACK = 1.15;
const SCREEN_READER_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
/** Unless its double tap is handled, VoiceOver touches the middle of the slider, which is a 3. */
const keepScore = () => undefined;

interface ScoreSliderProps {
  item: WellnessItem;
  /** Submit has been tapped, so an unanswered slider stands out. */
  showsGap: boolean;
  /** Each new number brings the slider into view and gives it the focus. */
  pointedAt: number | undefined;
}

export const ScoreSlider = memo(({ item, showsGap, pointedAt }: ScoreSliderProps) => {
  const { t } = useTranslation();
  const styles = useScoreSliderStyles();
  const slider = useScrolledIntoView(pointedAt);
  const isStacked = useRoom() < SIDE_BY_SIDE_WIDTH;
  const hasWordsBelow = useFontScale() > LARGEST_TEXT_IN_TRACK || isStacked;
  const score = useDraft(useCallback((draft: Draft) => draft.scores[item], [item]));
  const draft = useDraftEditor();

  useEffect(() => {
    if (pointedAt !== undefined && slider.current) focusView(slider.current);
  }, [pointedAt, slider]);

  const act = (action: SliderAction) => {
    const { scores } = draft.latest();
    const next = scoreAfter(scores[item], action);
    if (next !== scores[item]) draft.change({ scores: { ...scores, [item]: next } });
  };

  const isMissed = showsGap && score === undefined;
  const question = t(`items.${item}.question`);
  const name = t(`items.${item}.name`);
  const word = score === undefined ? undefined : scoreWord(t, item, score);
  const spoken = word
    ? t("checkIn.spoken", { name, score, word: word.toLowerCase() })
    : t("checkIn.spokenEmpty", { name });

  return (
    <View
      ref={slider}
      accessible
      // Not role="slider", which on iOS would replace this and cannot be adjusted.
      accessibilityRole="adjustable"
      aria-label={question}
      aria-valuetext={spoken}
      aria-invalid={isMissed}
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName as SliderAction)}
      onAccessibilityTap={keepScore}
      {...sliderKeys(score, act)}
      style={[styles.slider, isMissed && styles.missed]}
    >
      <View style={isStacked ? styles.stackedWords : styles.words}>
        {/* One line, whatever the font: a word that made it wrap would move the sliders below. */}
        <Text
          kind="strong"
          numberOfLines={isStacked ? undefined : 1}
          style={!isStacked && styles.question}
        >
          {question}
        </Text>
        <Text kind={word ? "value" : "strong"}>
          {word ?? (isMissed ? t("checkIn.answerThis") : "\u00A0")}
        </Text>
      </View>
      <TouchTrack
        testID={`${item}-track`}
        slop={SLOP}
        style={styles.touchArea}
        onTouch={(x, width) => act(scoreAt((x - TRACK_INSET) / (width - 2 * TRACK_INSET)))}
      >
        <Track item={item} score={score} hasWordsBelow={hasWordsBelow} />
      </TouchTrack>
    </View>
  );
});
