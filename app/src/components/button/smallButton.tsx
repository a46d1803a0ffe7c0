import { useState } from "react";
import { useSpokenOnIos } from "../banner/useSpokenOnIos";
import { Icon, type IconName } from "../icon/icon";
import { Text } from "../text/text";
import { useButtonStyles } from "./buttonStyles";
import { Touchable } from "./touchable";

interface SmallButtonProps {
  label: string;
  /** Stands in for the label, where a table has no room for it. */
  icon?: IconName;
  /** For a mouse, which needs less room than a thumb. */
  isDense?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

/** A lesser action, in a line of text or a table's row. */
export const SmallButton = ({ label, icon, isDense, isBusy, onPress }: SmallButtonProps) => {
  const styles = useButtonStyles();
  const [firstLabel] = useState(label);
  useSpokenOnIos(icon || label === firstLabel ? undefined : label);
  return (
    <Touchable
      aria-label={icon && label}
      aria-busy={isBusy}
      onPress={() => !isBusy && onPress()}
      style={[
        styles.small,
        !icon && styles.plain,
        isDense && styles.dense,
        isBusy && styles.dimmed,
      ]}
    >
      {icon ? (
        <Icon name={icon} size={isDense ? 16 : 22} />
      ) : (
        <Text kind="quiet" aria-live="polite" style={styles.smallLabel}>
          {label}
        </Text>
      )}
    </Touchable>
  );
};
