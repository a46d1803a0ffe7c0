import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { describeError } from "../../../helpers/describeError";
import { useTheme } from "../../../themes/useTheme";
import { Touchable } from "../../button/touchable";
import { Text } from "../../text/text";
import { FieldError } from "../../textField/fieldError";
import { useMarkCardStyles } from "./markCardStyles";
import { Settling } from "./settling";
import { useMark } from "./useMark";
import { useSettledPress } from "./useSettledPress";

interface MarkCardProps {
  card: AthleteCard;
  /** For a table's row under a mouse, whose column says "Seen by". */
  isDense?: boolean;
  /** Told of each mark and Undo, before the card changes. */
  onAct?: () => void;
}

type MarkButtonProps = MarkCardProps & Pick<ReturnType<typeof useMark>, "toggle" | "isPending">;

/** One button for both actions, so that the keyboard's focus stays on it. */
const MarkButton = ({ card, isDense, onAct, toggle, isPending }: MarkButtonProps) => {
  const { mark } = card;
  const { t } = useTranslation();
  const styles = useMarkCardStyles();
  const theme = useTheme();
  const { settledRef, ...press } = useSettledPress(() => {
    if (isPending) return;
    onAct?.();
    toggle();
  });

  const author = mark?.byName ? t("flags.seenBy", { name: mark.byName }) : t("flags.states.seen");
  return (
    <Settling
      card={card}
      settledRef={settledRef}
      style={[styles.row, mark && !isDense && styles.marked]}
    >
      {mark && (
        <Text
          kind={isDense ? "caption" : "quiet"}
          numberOfLines={isDense ? 1 : 2}
          style={styles.author}
        >
          {(isDense && mark.byName) || author}
        </Text>
      )}
      <Touchable
        aria-busy={isPending}
        style={[
          styles.button,
          !mark && styles.outlined,
          isDense && [styles.dense, !mark && styles.thin],
        ]}
        {...press}
      >
        {isPending && !isDense && <ActivityIndicator aria-hidden color={theme.highlight} />}
        <Text kind={isDense ? "caption" : "strong"} style={styles.label}>
          {t(mark ? "flags.undo" : "flags.acknowledge")}
        </Text>
      </Touchable>
    </Settling>
  );
};

/** "Mark seen" on a new card; who marked it, and Undo, on a marked one; nothing on any other. */
export const MarkCard = (props: MarkCardProps) => {
  const { card } = props;
  const { t } = useTranslation();
  const styles = useMarkCardStyles();
  const { error, ...action } = useMark(card);
  const hasButton = card.isNew || card.mark !== null;
  if (!hasButton && !error) return null;
  return (
    <View style={styles.block}>
      {hasButton && <MarkButton {...props} {...action} />}
      <FieldError message={error ? describeError(t, error) : undefined} />
    </View>
  );
};
