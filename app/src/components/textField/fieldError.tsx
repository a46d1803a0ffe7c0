import { View } from "react-native";
import { useTheme } from "../../themes/useTheme";
import { useSpokenOnIos } from "../banner/useSpokenOnIos";
import { Icon } from "../icon/icon";
import { Text } from "../text/text";
import { useTextFieldStyles } from "./textFieldStyles";

interface FieldErrorProps {
  message: string | undefined;
}

/** Not red, which in this app means risk. */
export const FieldError = ({ message }: FieldErrorProps) => {
  const styles = useTextFieldStyles();
  const theme = useTheme();
  useSpokenOnIos(message);
  if (!message) return null;
  return (
    <View role="alert" aria-live="assertive" style={styles.errorRow}>
      <Icon name="alert-circle" size={18} color={theme.text} />
      <Text style={styles.error}>{message}</Text>
    </View>
  );
};
