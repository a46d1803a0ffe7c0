import type { DayOutcome } from "@athlete-monitor/domain/attendance";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "../../../components/text/text";
import { useFormats } from "../../../locales/useFormats";
import { useHistoryStyles } from "../historyPageStyles";

export const whyNoEntry = (t: TFunction, outcome: DayOutcome | null): string =>
  outcome === null || outcome === "missed" || outcome === "checkedIn"
    ? t("history.noEntry")
    : t(`notices.freeDays.${outcome}`);

interface EmptyDayProps {
  date: CalendarDate;
  outcome: DayOutcome;
}

/** A missed or a free day, which has nothing to open. */
export const EmptyDay = ({ date, outcome }: EmptyDayProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useHistoryStyles();
  return (
    <View accessible style={styles.emptyDay}>
      <Text kind="quiet">{formats.day(date)}</Text>
      <Text kind="quiet">{whyNoEntry(t, outcome)}</Text>
    </View>
  );
};
