import { Touchable } from "../../../../components/button/touchable";
import { useChipStyles } from "../../../../components/chip/chipStyles";
import { switchedOn } from "../../../../components/chip/switchedOn";
import { Icon, type IconName } from "../../../../components/icon/icon";
import { Text } from "../../../../components/text/text";
import { useTheme } from "../../../../themes/useTheme";
import { useConcernStyles } from "./concernStyles";

interface ConcernTileProps {
  icon: IconName;
  label: string;
  /** The check-in says this. */
  isOn: boolean;
  /** Given for a tile that unfolds a field, and left out for one that is the answer itself. */
  isUnfolded?: boolean;
  /** It takes half of a row, and not a quarter. */
  isHalf: boolean;
  onPress: () => void;
}

export const ConcernTile = ({
  icon,
  label,
  isOn,
  isUnfolded,
  isHalf,
  onPress,
}: ConcernTileProps) => {
  const styles = useConcernStyles();
  const chipStyles = useChipStyles();
  const theme = useTheme();
  const canWrap = label.includes(" ");
  return (
    <Touchable
      {...(isUnfolded === undefined ? switchedOn(isOn) : { "aria-expanded": isUnfolded })}
      onPress={onPress}
      style={[
        styles.tile,
        canWrap && styles.shrinks,
        isHalf && styles.halfTile,
        isOn && chipStyles.selected,
      ]}
    >
      <Icon name={isOn ? "checkmark" : icon} size={19} color={isOn ? theme.onAccent : undefined} />
      <Text style={[styles.tileLabel, isOn && chipStyles.selectedLabel]}>{label}</Text>
    </Touchable>
  );
};
