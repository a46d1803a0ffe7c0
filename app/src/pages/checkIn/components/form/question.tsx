import { useEffect, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Card } from "../../../../components/card/card";
import { useScrolledIntoView } from "../../../../components/page/reveal";
import { focusView } from "../../../../device/focus";
import { useFormStyles } from "./formStyles";

interface QuestionProps {
  label: string;
  /** Submit has been tapped and this is still open, so it stands out. */
  isMissed?: boolean;
  /** Each new number brings the card into view and gives it the focus. */
  pointedAt: number | undefined;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card of the form that can be pointed to. */
export const Question = ({ label, isMissed, pointedAt, style, children }: QuestionProps) => {
  const styles = useFormStyles();
  const view = useScrolledIntoView(pointedAt);

  useEffect(() => {
    if (pointedAt !== undefined && view.current) focusView(view.current);
  }, [pointedAt, view]);

  return (
    <View ref={view} role="group" aria-label={label} tabIndex={-1} collapsable={false}>
      <Card style={[styles.question, style, isMissed && styles.missed]}>{children}</Card>
    </View>
  );
};
