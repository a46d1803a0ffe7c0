import { View } from "react-native";
import { Button } from "../../../../components/button/button";
import { Total } from "../total";
import { useFormStyles } from "./formStyles";

interface SubmitRowProps {
  total: number;
  label: string;
  onSubmit: () => void;
}

export const SubmitRow = ({ total, label, onSubmit }: SubmitRowProps) => {
  const styles = useFormStyles();
  return (
    <View style={styles.submitRow}>
      <View style={styles.runningTotal}>
        <Total kind="large" total={total} />
      </View>
      <Button label={label} onPress={onSubmit} style={styles.submit} />
    </View>
  );
};
