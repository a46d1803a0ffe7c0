import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../../../components/icon/icon";

interface CommentSignProps {
  card: AthleteCard;
}

/** Stands for the day's comment once its text has left the card. */
export const CommentSign = ({ card: { entry, flags } }: CommentSignProps) => {
  const { t } = useTranslation();
  if (!entry?.comment || flags.some(({ comment }) => comment === entry.comment)) return null;
  return (
    <View role="img" accessible aria-label={t("dashboard.hasComment")}>
      <Icon name="chatbubble-outline" size={16} />
    </View>
  );
};
