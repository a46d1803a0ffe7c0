import { View } from "react-native";
import { Text } from "../text/text";
import { useCardStyles } from "./cardStyles";

interface FactProps {
  label: string;
  value: string;
}

/** A quiet label and its bold teal value, on one row where they fit. */
export const Fact = ({ label, value }: FactProps) => {
  const styles = useCardStyles();
  return (
    <View accessible style={styles.factRow}>
      <Text kind="quiet">{label}</Text>
      <Text kind="value" style={styles.factValue}>
        {value}
      </Text>
    </View>
  );
};
