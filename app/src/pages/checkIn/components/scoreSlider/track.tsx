import { SCORE_RANGE } from "@athlete-monitor/domain/wellness";
import { Text, View } from "react-native";
import { useScoreSliderStyles } from "./scoreSliderStyles";
import { STOPS } from "./scoreSteps";

interface TrackProps {
  score: number | undefined;
}

/** Five stops on a line. There is no thumb until the athlete has answered. */
export const Track = ({ score }: TrackProps) => {
  const styles = useScoreSliderStyles();
  const { min, max } = SCORE_RANGE;
  const filled = ((score ?? min) - min) / (max - min);
  return (
    <View style={styles.track}>
      <View style={styles.rail}>
        <View style={[styles.fill, { width: `${filled * 100}%` }]} />
      </View>
      {STOPS.map((stop) => (
        <View key={stop} style={[styles.stop, stop === score && styles.thumb]}>
          {stop === score ? (
            <Text maxFontSizeMultiplier={1.3} style={styles.thumbNumber}>
              {stop}
            </Text>
          ) : (
            <View style={[styles.dot, stop < (score ?? min) && styles.passedDot]} />
          )}
        </View>
      ))}
    </View>
  );
};
