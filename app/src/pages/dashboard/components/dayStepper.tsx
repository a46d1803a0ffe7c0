import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSpokenOnIos } from "../../../components/banner/useSpokenOnIos";
import { IconButton } from "../../../components/button/iconButton";
import { Text } from "../../../components/text/text";
import { useFormats } from "../../../locales/useFormats";
import { useDashboardStyles } from "../dashboardPageStyles";

interface DayStepperProps {
  today: CalendarDate;
  /** Null is today, which turns at midnight. */
  earlierDay: CalendarDate | null;
  onChange: (earlierDay: CalendarDate | null) => void;
}

export const DayStepper = ({ today, earlierDay, onChange }: DayStepperProps) => {
  const { t } = useTranslation();
  const styles = useDashboardStyles();
  const formats = useFormats();
  useSpokenOnIos(earlierDay ? formats.day(earlierDay) : undefined);
  const step = (days: number) => {
    const date = addDays(earlierDay ?? today, days);
    onChange(date < today ? date : null);
  };
  return (
    <View style={styles.stepper}>
      <IconButton
        kind="ring"
        icon="chevron-back"
        label={t("dashboard.dayBefore")}
        onPress={() => step(-1)}
      />
      <Text kind="strong" aria-live="polite" style={styles.day}>
        {earlierDay ? formats.day(earlierDay) : t("dashboard.today")}
      </Text>
      <IconButton
        kind="ring"
        icon="chevron-forward"
        label={t("dashboard.dayAfter")}
        disabled={!earlierDay}
        onPress={() => step(1)}
      />
    </View>
  );
};
