import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from "react-native";
import { describeError } from "../../../helpers/describeError";
import { useTheme } from "../../../themes/useTheme";
import { Touchable } from "../../button/touchable";
import { Text } from "../../text/text";
import { FieldError } from "../../textField/fieldError";
import { useMarkCardStyles } from "./markCardStyles";
import { Settling } from "./settling";
import { useCardTap, type CardTap } from "./useCardTap";
import { useSettledPress } from "./useSettledPress";

export interface TapProps {
  card: AthleteCard;
  /** For a table's row under a mouse. */
  isDense?: boolean;
  /** Told of each tap and Undo, before the card changes. */
  onAct?: () => void;
}

interface TapButtonProps extends TapProps {
  tap: CardTap;
  /** What the button says until it becomes Undo. */
  label: string;
  /** Tells its Undo from another on the same card, for a screen reader. */
  undoLabel?: string;
  /** The button takes only the room that its words need. */
  isSmall?: boolean;
  style?: StyleProp<ViewStyle>;
  /** What stands before the button. */
  children?: ReactNode;
}

type Action = Pick<ReturnType<typeof useCardTap>, "toggle" | "isPending">;

/** One button for both actions, so that the keyboard's focus stays on it. */
const SettledButton = (props: TapButtonProps & Action) => {
  const { card, tap, isDense, isSmall, onAct, toggle, isPending } = props;
  const { t } = useTranslation();
  const styles = useMarkCardStyles();
  const theme = useTheme();
  const isDone = tap.doneAt(card) !== undefined;
  const { settledRef, ...press } = useSettledPress(() => {
    if (isPending) return;
    onAct?.();
    toggle();
  });

  return (
    <View style={[styles.row, props.style]}>
      {props.children}
      <Settling card={card} settledRef={settledRef} style={!isDone && !isSmall && styles.wide}>
        <Touchable
          aria-label={isDone ? props.undoLabel : undefined}
          aria-busy={isPending}
          style={[
            styles.button,
            !isDone && styles.outlined,
            !isDone && (isDense || isSmall) && styles.thin,
            isDense && styles.dense,
            isPending && isSmall && styles.waiting,
          ]}
          {...press}
        >
          {isPending && !isDense && !isSmall && (
            <ActivityIndicator aria-hidden color={theme.highlight} />
          )}
          <Text kind={isDense ? "caption" : isSmall ? "quiet" : "strong"} style={styles.label}>
            {isDone ? t("flags.undo") : props.label}
          </Text>
        </Touchable>
      </Settling>
    </View>
  );
};

/** The button of a tap that is due, or its Undo, with the error of either. */
export const TapButton = (props: TapButtonProps) => {
  const { t } = useTranslation();
  const styles = useMarkCardStyles();
  const { error, hasButton, ...action } = useCardTap(props.card, props.tap);
  if (!hasButton && !error) return null;
  return (
    <View style={styles.block}>
      {hasButton && <SettledButton {...props} {...action} />}
      <FieldError message={error ? describeError(t, error) : undefined} />
    </View>
  );
};
