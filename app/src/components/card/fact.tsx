import { View } from "react-native";
import { useRiskStyles, type Tone } from "../staffCard/risk/riskStyles";
import { Text } from "../text/text";
import { useCardStyles } from "./cardStyles";

interface FactProps {
  label: string;
  value: string;
  /** Only for a value whose words say the risk. */
  tone?: Tone;
}

/** A quiet label and its bold teal value, on one row where they fit. */
export const Fact = ({ label, value, tone }: FactProps) => {
  const styles = useCardStyles();
  const riskStyles = useRiskStyles();
  return (
    <View accessible style={styles.factRow}>
      <Text kind="quiet" style={styles.factPart}>
        {label}
      </Text>
      <Text kind="value" style={[styles.factPart, tone && riskStyles[tone]]}>
        {value}
      </Text>
    </View>
  );
};
