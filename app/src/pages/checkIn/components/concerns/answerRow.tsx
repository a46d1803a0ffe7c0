import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useHasLargeText } from "../../../../themes/useTheme";
import { useConcernStyles } from "./concernStyles";

interface AnswerRowProps {
  /** Draws the two chips, with the style that the row gives them. */
  answers: (style: StyleProp<ViewStyle>) => ReactNode;
  /** What the answers are about. */
  children: ReactNode;
}

export const AnswerRow = ({ answers, children }: AnswerRowProps) => {
  const styles = useConcernStyles();
  const isStacked = useHasLargeText();
  return (
    <View style={styles.row}>
      <View style={isStacked ? styles.stackedName : styles.rowName}>{children}</View>
      {answers(!isStacked && styles.rowAnswer)}
    </View>
  );
};
