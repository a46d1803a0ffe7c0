import { allowNextTap } from "../../helpers/secondTap";
import { useTheme } from "../../themes/useTheme";
import { Icon, type IconName } from "../icon/icon";
import { useButtonStyles } from "./buttonStyles";
import { Touchable } from "./touchable";

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `ring` is a stepper's circle, on which every tap counts; `floating` is a list's "new". */
  kind?: "bare" | "ring" | "floating";
  disabled?: boolean;
}

export const IconButton = ({ icon, label, onPress, kind = "bare", disabled }: IconButtonProps) => {
  const styles = useButtonStyles();
  const theme = useTheme();
  const press = () => {
    if (kind === "ring") allowNextTap();
    onPress();
  };
  return (
    <Touchable aria-label={label} onPress={press} disabled={disabled} style={styles[kind]}>
      <Icon name={icon} size={24} color={kind === "floating" ? theme.onAccent : theme.text} />
    </Touchable>
  );
};
