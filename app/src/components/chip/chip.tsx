import { Platform } from "react-native";
import { Touchable } from "../button/touchable";
import { Text } from "../text/text";
import { useChipStyles } from "./chipStyles";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A word that is switched on or off with a tap. */
export const Chip = ({ label, isSelected, onPress }: ChipProps) => {
  const styles = useChipStyles();
  return (
    <Touchable
      {...(Platform.OS === "web"
        ? { "aria-pressed": isSelected }
        : { "aria-selected": isSelected })}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
    </Touchable>
  );
};
