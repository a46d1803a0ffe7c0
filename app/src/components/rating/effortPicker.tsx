import { useTranslation } from "react-i18next";
import { View, useWindowDimensions } from "react-native";
import { allowNextTap } from "../../helpers/secondTap";
import { useFontScale } from "../../themes/useTheme";
import { Touchable } from "../button/touchable";
import { Text } from "../text/text";
import { useRatingStyles } from "./ratingStyles";

const CHOICES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, "skipped"] as const;
/** On a narrower screen, two columns would break the longest words. */
const WIDTH_FOR_COLUMNS = 360;

interface EffortPickerProps {
  value: number | "skipped" | null;
  /** Without one, "did not take part" is not offered. */
  skipLabel?: string;
  onChange: (value: number | "skipped") => void;
}

export const EffortPicker = ({ value, skipLabel, onChange }: EffortPickerProps) => {
  const { t } = useTranslation();
  const styles = useRatingStyles();
  const isNarrow = useWindowDimensions().width / useFontScale() < WIDTH_FOR_COLUMNS;
  return (
    <View role="radiogroup" aria-label={t("rating.effort")} style={styles.grid}>
      {CHOICES.filter((choice) => choice !== "skipped" || skipLabel).map((choice) => {
        const isChosen = choice === value;
        const ink = isChosen && styles.onChosen;
        return (
          <Touchable
            key={choice}
            role="radio"
            aria-checked={isChosen}
            onPress={() => {
              allowNextTap();
              onChange(choice);
            }}
            style={[styles.option, isNarrow && styles.fullWidth, isChosen && styles.chosen]}
          >
            {choice !== "skipped" && (
              <Text kind="value" style={[styles.number, ink]}>
                {choice}
              </Text>
            )}
            <Text style={[styles.word, ink]}>
              {choice === "skipped" ? skipLabel : t(`rating.efforts.${choice}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};
