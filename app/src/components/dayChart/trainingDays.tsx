import type { OwnLoad } from "@athlete-monitor/domain/api/sessions";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormats } from "../../locales/useFormats";
import { Text } from "../text/text";
import { KEY_SIZE } from "./chartMarks";
import { useDayChartStyles } from "./dayChartStyles";

const TALLEST = 26;
const SHORTEST = 3;

/** A session that the athlete took part in. One that is not rated yet has no load. */
export type Training = Pick<OwnLoad, "date" | "load" | "status">;

interface TrainingDaysProps {
  dates: CalendarDate[];
  /** The hardest of all its days fills the height, so an easy week looks easy. */
  training: Training[];
}

/** A bar for each day's load, in line with the days of the sparkline above. */
export const TrainingDays = ({ dates, training }: TrainingDaysProps) => {
  const { t } = useTranslation();
  const styles = useDayChartStyles();
  const formats = useFormats();
  const loads = new Map<CalendarDate, number>();
  for (const { date, load, status } of training) {
    if (status !== "pending") loads.set(date, (loads.get(date) ?? 0) + load);
  }
  const hardest = Math.max(1, ...loads.values());
  const isTrainingDay = (date: CalendarDate) => training.some((session) => session.date === date);
  const spoken = dates.filter(isTrainingDay).map((date) => {
    return `${formats.weekday(date)} ${loads.get(date) ?? t("result.notRated")}`;
  });

  return (
    <View
      accessible
      role="img"
      aria-label={`${t("result.training")}: ${spoken.join(", ")}`}
      style={[styles.trainingDays, { minHeight: TALLEST }]}
    >
      {dates.map((date) => {
        const load = loads.get(date);
        return (
          <View key={date} style={styles.trainingDay}>
            {load === undefined ? (
              isTrainingDay(date) && <Text kind="caption">?</Text>
            ) : (
              <View
                style={[styles.bar, { height: Math.max(SHORTEST, (TALLEST * load) / hardest) }]}
              />
            )}
          </View>
        );
      })}
    </View>
  );
};

export const TrainingKey = () => {
  const { t } = useTranslation();
  const styles = useDayChartStyles();
  return (
    <View style={styles.keyed}>
      <View style={[styles.bar, KEY_SIZE]} />
      <Text kind="quiet">{t("result.training")}</Text>
    </View>
  );
};
