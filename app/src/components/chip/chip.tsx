import { useId } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { chooseOnce } from "../../helpers/secondTap";
import { Touchable } from "../button/touchable";
import { Text } from "../text/text";
import { useChipStyles } from "./chipStyles";
import { switchedOn } from "./switchedOn";

interface ChipProps {
  label: string;
  /** For a screen reader, where the label leans on what stands beside it. */
  spokenLabel?: string;
  isSelected: boolean;
  disabled?: boolean;
  /** Its tap moves nothing and brings nothing new near it, so a quick correction is let through. */
  staysPut?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** A word that is switched on or off with a tap. */
export const Chip = (props: ChipProps) => {
  const { label, spokenLabel, isSelected, disabled, staysPut, style, onPress } = props;
  const styles = useChipStyles();
  const id = useId();
  return (
    <Touchable
      {...switchedOn(isSelected)}
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={staysPut ? () => chooseOnce(id, onPress) : onPress}
      style={[styles.chip, style, isSelected && styles.selected]}
    >
      <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
    </Touchable>
  );
};
