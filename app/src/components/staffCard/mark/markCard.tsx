import { useTranslation } from "react-i18next";
import { Text } from "../../text/text";
import { useMarkCardStyles } from "./markCardStyles";
import { TapButton, type TapProps } from "./tapButton";
import type { CardTap } from "./useCardTap";

const MARK: CardTap = {
  isDue: ({ isNew }) => isNew,
  doneAt: ({ mark }) => mark?.at,
  send: (client, { athleteId: id, version }) =>
    client.call("markCard", { params: { id }, body: { version } }),
  undo: (client, { athleteId: id }, markedAt) =>
    client.call("undoMark", { params: { id }, body: { markedAt } }),
};

/** "Mark seen" on a new card; who marked it, and Undo, on a marked one; nothing on any other. */
export const MarkCard = (props: TapProps) => {
  const { isDense } = props;
  const { mark } = props.card;
  const { t } = useTranslation();
  const styles = useMarkCardStyles();
  const author = mark?.byName ? t("flags.seenBy", { name: mark.byName }) : t("flags.states.seen");
  return (
    <TapButton
      {...props}
      tap={MARK}
      label={t("flags.acknowledge")}
      style={mark && !isDense && styles.marked}
    >
      {mark && (
        <Text kind={isDense ? "caption" : "quiet"} numberOfLines={2} style={styles.wide}>
          {/* A table's column already says "Seen by". */}
          {(isDense && mark.byName) || author}
        </Text>
      )}
    </TapButton>
  );
};
