import { useTheme } from "../../themes/useTheme";
import { Icon, type IconName } from "../icon/icon";
import { useButtonStyles } from "./buttonStyles";
import { Touchable } from "./touchable";

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `ring` is a stepper's outlined circle; `floating` is the round "new" button of a list. */
  kind?: "bare" | "ring" | "floating";
  disabled?: boolean;
}

export const IconButton = ({ icon, label, onPress, kind = "bare", disabled }: IconButtonProps) => {
  const styles = useButtonStyles();
  const theme = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles[kind]}>
      <Icon name={icon} size={24} color={kind === "floating" ? theme.onAccent : theme.text} />
    </Touchable>
  );
};
