import { View, type ViewProps } from "react-native";
import { useCardStyles } from "./cardStyles";

export const Card = ({ style, ...props }: ViewProps) => {
  const styles = useCardStyles();
  return <View style={[styles.card, style]} {...props} />;
};
