import { SCORE_RANGE, type WellnessItem } from "@athlete-monitor/domain/wellness";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Text as PlainText, View } from "react-native";
import { scoreWord } from "../../../../components/answers/scoreWord";
import { Text } from "../../../../components/text/text";
import { useScoreSliderStyles } from "./scoreSliderStyles";
import { STOPS } from "./scoreSteps";

const { min, max } = SCORE_RANGE;

interface EndsProps {
  item: WellnessItem;
}

const Ends = memo(({ item }: EndsProps) => {
  const { t } = useTranslation();
  const styles = useScoreSliderStyles();
  return (
    <View style={styles.ends}>
      <Text kind="caption" style={styles.lowEnd}>
        {scoreWord(t, item, min)}
      </Text>
      <Text kind="caption" style={styles.highEnd}>
        {scoreWord(t, item, max)}
      </Text>
    </View>
  );
});

interface TrackProps extends EndsProps {
  score: number | undefined;
}

/** Five stops on a line, over the words for its ends. There is no thumb until there is an answer. */
export const Track = ({ item, score }: TrackProps) => {
  const styles = useScoreSliderStyles();
  const reached = `${(100 * ((score ?? min) - min)) / (max - min)}%` as const;
  return (
    <>
      <View style={styles.track}>
        <View style={styles.rail}>
          <View style={[styles.fill, { width: reached }]} />
        </View>
        {STOPS.map((stop) => (
          <View key={stop} style={stop < (score ?? min) ? styles.passedStop : styles.stop} />
        ))}
        <View style={styles.thumbRange}>
          <View style={[styles.thumb, score === undefined && styles.noThumb, { left: reached }]}>
            <PlainText maxFontSizeMultiplier={1.3} style={styles.thumbNumber}>
              {score}
            </PlainText>
          </View>
        </View>
      </View>
      <Ends item={item} />
    </>
  );
};
