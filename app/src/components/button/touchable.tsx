import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { spacePresses } from "../../device/focus";
import { useButtonStyles } from "./buttonStyles";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export const Touchable = ({ style, disabled, ...props }: TouchableProps) => {
  const styles = useButtonStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...(props.role && props.onPress && spacePresses(props.onPress))}
      {...props}
    />
  );
};
