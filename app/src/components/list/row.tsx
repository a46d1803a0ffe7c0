import { ActivityIndicator, View, type PressableProps } from "react-native";
import { useTheme } from "../../themes/useTheme";
import { Touchable } from "../button/touchable";
import { Icon, type IconName } from "../icon/icon";
import { Text } from "../text/text";
import { useListStyles } from "./listStyles";

interface RowProps extends Pick<PressableProps, "role" | "aria-checked"> {
  title: string;
  detail?: string;
  value?: string;
  /** At the right of a row that can be pressed. Null for none. */
  icon?: IconName | null;
  /** A card of its own, not part of a `Section`. */
  isAlone?: boolean;
  isBusy?: boolean;
  onPress?: () => void;
}

export const Row = (props: RowProps) => {
  const {
    title,
    detail,
    value,
    icon = "chevron-forward",
    isAlone,
    isBusy,
    onPress,
    ...aria
  } = props;
  const styles = useListStyles();
  const theme = useTheme();
  const style = [styles.row, isAlone && styles.alone];
  const words = (
    <View style={styles.words}>
      <View style={styles.shrinking}>
        <Text kind="strong">{title}</Text>
        {detail && <Text kind="quiet">{detail}</Text>}
      </View>
      {value && (
        <Text kind="value" style={styles.shrinking}>
          {value}
        </Text>
      )}
    </View>
  );
  if (!onPress) {
    return (
      <View accessible style={style}>
        {words}
      </View>
    );
  }
  return (
    <Touchable {...aria} aria-busy={isBusy} onPress={() => !isBusy && onPress()} style={style}>
      {words}
      {isBusy && <ActivityIndicator aria-hidden color={theme.highlight} />}
      {icon && !isBusy && <Icon name={icon} />}
    </Touchable>
  );
};
