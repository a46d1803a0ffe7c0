import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "../../themes/useTheme";
import { Icon, type IconName } from "../icon/icon";
import { Text } from "../text/text";
import { useButtonStyles } from "./buttonStyles";
import { Touchable } from "./touchable";

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one filled button. */
  kind?: "filled" | "outlined" | "plain";
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = (props: ButtonProps) => {
  const { label, onPress, kind = "filled", icon, isBusy = false, disabled, style } = props;
  const styles = useButtonStyles();
  const theme = useTheme();
  const color = kind === "filled" ? theme.onAccent : theme.highlight;
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled}
      // Not disabled while busy, which would take the keyboard's focus away.
      onPress={() => !isBusy && onPress()}
      style={[styles.button, styles[kind], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text kind="strong" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
};
