import { wellnessTotal } from "@athlete-monitor/domain/wellness";
import { View } from "react-native";
import { Button } from "../../../../components/button/button";
import type { Draft } from "../../../../storage/formats/draft";
import { useDraft } from "../../useDraft";
import { Total } from "../total";
import { useFormStyles } from "./formStyles";

const totalOf = (draft: Draft) => wellnessTotal(draft.scores) || undefined;

const RunningTotal = () => <Total kind="large" total={useDraft(totalOf)} />;

interface SubmitRowProps {
  label: string;
  onSubmit: () => void;
}

export const SubmitRow = ({ label, onSubmit }: SubmitRowProps) => {
  const styles = useFormStyles();
  return (
    <View style={styles.submitRow}>
      <View style={styles.runningTotal}>
        <RunningTotal />
      </View>
      <View style={styles.submit}>
        <Button label={label} onPress={onSubmit} />
      </View>
    </View>
  );
};
