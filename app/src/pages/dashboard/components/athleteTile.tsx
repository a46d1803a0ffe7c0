import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { TOTAL_RANGE } from "@athlete-monitor/domain/wellness";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "../../../components/button/touchable";
import { FlagLines } from "../../../components/flagLines/flagLines";
import { MarkCard } from "../../../components/markCard/markCard";
import { Icon } from "../../../components/icon/icon";
import { Ratio } from "../../../components/risk/ratio";
import { Text } from "../../../components/text/text";
import { useFormats } from "../../../locales/useFormats";
import { useHasLargeText } from "../../../themes/useTheme";
import { useDashboardStyles } from "../dashboardPageStyles";

interface AthleteTileProps {
  card: AthleteCard;
  /** The day that the card describes. Offline, it can be before today. */
  date: CalendarDate;
  today: CalendarDate;
  /** Set where cards stand side by side. */
  width: number | undefined;
  onOpen: (athleteId: string) => void;
}

export const AthleteTile = memo((props: AthleteTileProps) => {
  const { card, date, today, width, onOpen } = props;
  const { t } = useTranslation();
  const styles = useDashboardStyles();
  const formats = useFormats();
  const hasLargeText = useHasLargeText();
  const isToday = date === today;
  const loadLabel = isToday
    ? t("dashboard.yesterdayLoad")
    : t("dashboard.loadOn", { day: formats.dayAndMonth(addDays(date, -1)) });

  return (
    <View
      role="group"
      aria-label={card.displayName}
      style={[styles.card, { width, maxWidth: width }]}
    >
      <Touchable onPress={() => onOpen(card.athleteId)} style={styles.opener}>
        <View style={[styles.heading, hasLargeText && styles.wrapped]}>
          <Text kind="title" style={hasLargeText ? styles.ownLine : styles.name}>
            {card.displayName}
          </Text>
          {card.hasComment && (
            <View role="img" accessible aria-label={t("dashboard.hasComment")}>
              <Icon name="chatbubble-outline" size={18} />
            </View>
          )}
          <Text kind="quiet" style={styles.shrinking}>
            {!isToday && `${formats.dayAndMonth(date)}: `}
            {card.wellnessTotal === null ? (
              t("dashboard.missing")
            ) : (
              <>
                <Text kind="title" style={styles.score}>
                  {card.wellnessTotal}
                </Text>
                {` / ${TOTAL_RANGE.max}`}
              </>
            )}
          </Text>
        </View>
        <View style={styles.line}>
          <Ratio acwr={card.acwr} riskBand={card.riskBand} unrated={card.unrated} />
          <Text kind="quiet" style={styles.shrinking}>
            {`${loadLabel} `}
            <Text kind="quiet" style={styles.load}>
              {formats.number(card.yesterdayLoad)}
            </Text>
          </Text>
        </View>
      </Touchable>
      <View style={styles.chips}>
        <FlagLines flags={card.flags} today={today} />
        <MarkCard card={card} />
      </View>
    </View>
  );
});
