import { datesEnding, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { SPARKLINE_DAYS, TOTAL_RANGE } from "@athlete-monitor/domain/wellness";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useFormats } from "../../../locales/useFormats";
import { themedStyles, useTheme } from "../../../themes/useTheme";

const DAY_WIDTH = 7.5;
const WIDTH = SPARKLINE_DAYS * DAY_WIDTH;
const DOT = 3.5;

const useWeekLineStyles = themedStyles((theme) => ({
  // The box is the whole scale, so a good week lies high in it.
  scale: { width: WIDTH, borderRadius: 4, backgroundColor: theme.raised },
}));

interface WeekLineProps {
  /** The totals of the days that end on `date`, with null for a day that has none. */
  week: readonly (number | null)[];
  usual: number | null;
  date: CalendarDate;
  height: number;
}

/**
 * The sparkline of a card or a row. A squad has hundreds, so it is three paths of a fixed size,
 * with no text and nothing to measure.
 */
export const WeekLine = ({ week, usual, date, height }: WeekLineProps) => {
  const { t } = useTranslation();
  const styles = useWeekLineStyles();
  const theme = useTheme();
  const formats = useFormats();
  if (week.every((total) => total === null)) return null;

  const { min, max } = TOTAL_RANGE;
  const y = (total: number) =>
    (DOT / 2 + ((max - total) / (max - min)) * (height - DOT)).toFixed(1);
  let [line, dots] = ["", ""];
  for (const [index, total] of week.entries()) {
    if (total === null) continue;
    const point = `${(index + 0.5) * DAY_WIDTH} ${y(total)}`;
    line += `${typeof week[index - 1] === "number" ? "L" : "M"}${point}`;
    // A very short stroke with round ends is a dot.
    dots += `M${point}h.01`;
  }
  const spoken = datesEnding(date, week.length).map(
    (day, index) => `${formats.weekday(day)} ${week[index] ?? t("chart.noValue")}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t("trend.week", { days: spoken.join(", ") })}
      style={styles.scale}
    >
      <Svg width={WIDTH} height={height}>
        {usual !== null && (
          <Path d={`M0 ${y(usual)}H${WIDTH}`} stroke={theme.outline} strokeDasharray="2 2" />
        )}
        <Path d={line} fill="none" stroke={theme.highlight} strokeWidth={1.25} />
        <Path d={dots} stroke={theme.highlight} strokeWidth={DOT} strokeLinecap="round" />
      </Svg>
    </View>
  );
};
