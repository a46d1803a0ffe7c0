import { SCORE_RANGE, type WellnessItem } from "@athlete-monitor/domain/wellness";
import { useTranslation } from "react-i18next";
import { Text as PlainText, View } from "react-native";
import { scoreWord } from "../../../../components/answers/scoreWord";
import { Text, Words } from "../../../../components/text/text";
import { useScoreSliderStyles } from "./scoreSliderStyles";
import { STOPS } from "./scoreSteps";

const { min, max } = SCORE_RANGE;

interface TrackProps {
  item: WellnessItem;
  score: number | undefined;
  /** The end words are too large for the track, so they stand under it. */
  hasWordsBelow: boolean;
}

/** Five stops in one bar, with the words for its ends inside it. There is no thumb until there is an answer. */
export const Track = ({ item, score, hasWordsBelow }: TrackProps) => {
  const { t } = useTranslation();
  const styles = useScoreSliderStyles();

  const markOf = (stop: number) => {
    if (stop === score) {
      return (
        <View style={styles.thumb}>
          <PlainText maxFontSizeMultiplier={1.3} style={styles.thumbNumber}>
            {score}
          </PlainText>
        </View>
      );
    }
    if (hasWordsBelow || (stop !== min && stop !== max)) return <View style={styles.dot} />;
    const word = scoreWord(t, item, stop);
    return <Words style={[styles.endWord, word.includes(" ") && styles.wraps]}>{word}</Words>;
  };

  return (
    <>
      <View style={styles.track}>
        {STOPS.map((stop) => (
          <View key={stop} style={styles.stop}>
            {markOf(stop)}
          </View>
        ))}
      </View>
      {hasWordsBelow && (
        <View style={styles.ends}>
          <Text kind="caption" style={styles.lowEnd}>
            {scoreWord(t, item, min)}
          </Text>
          <Text kind="caption" style={styles.highEnd}>
            {scoreWord(t, item, max)}
          </Text>
        </View>
      )}
    </>
  );
};
