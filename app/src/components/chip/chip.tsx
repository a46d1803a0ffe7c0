import type { StyleProp, ViewStyle } from "react-native";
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
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** A word that is switched on or off with a tap. */
export const Chip = ({ label, spokenLabel, isSelected, disabled, style, onPress }: ChipProps) => {
  const styles = useChipStyles();
  return (
    <Touchable
      {...switchedOn(isSelected)}
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, style, isSelected && styles.selected]}
    >
      <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
    </Touchable>
  );
};
