import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SmallButton } from "../../button/smallButton";
import { useCardActionsStyles } from "./cardActionsStyles";
import type { CardTask } from "./cardDialog";

interface CardButtonsProps {
  card: AthleteCard;
  onStart: (task: CardTask) => void;
  /** For a table's row. */
  asIcons?: boolean;
  isDense?: boolean;
}

/** "Status", and "Reply" where there is a check-in to reply to. */
export const CardButtons = ({ card, onStart, asIcons, isDense }: CardButtonsProps) => {
  const { t } = useTranslation();
  const styles = useCardActionsStyles();
  return (
    <View style={[styles.buttons, asIcons && styles.apart]}>
      <SmallButton
        label={t("availability.action")}
        icon={asIcons ? "shirt-outline" : undefined}
        isDense={isDense}
        onPress={() => onStart({ kind: "status", card })}
      />
      {card.lastCheckIn && (
        <SmallButton
          label={t("replying.action")}
          icon={asIcons ? "arrow-undo-outline" : undefined}
          isDense={isDense}
          onPress={() => onStart({ kind: "reply", card })}
        />
      )}
    </View>
  );
};

/** A card's last row: those buttons, and the mark as its children. */
export const CardFooter = ({
  children,
  ...buttons
}: CardButtonsProps & { children: ReactNode }) => {
  const styles = useCardActionsStyles();
  return (
    <View style={styles.footer}>
      <CardButtons {...buttons} />
      <View style={styles.mark}>{children}</View>
    </View>
  );
};
