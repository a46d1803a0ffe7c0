import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { SPARKLINE_DAYS } from "@athlete-monitor/domain/wellness";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import Svg, { Line, Text as SvgText } from "react-native-svg";
import { useFormats } from "../../locales/useFormats";
import { useFontScale, useTheme } from "../../themes/useTheme";
import { ChartMarks, type Series } from "./chartMarks";

interface DayChartProps {
  /** Starts the text alternative, which goes on to read out the first series day by day. */
  label: string;
  dates: CalendarDate[];
  series: Series[];
  /** Rising values that get a grid line. The first and last are the ends of the scale. */
  ticks: number[];
  height?: number;
}

const FONT_FAMILY = Platform.select({
  web: "-apple-system, Segoe UI, Roboto, Helvetica, Arial, sans-serif",
});
const WEEK = 7;

/** Values over days. A week has weekday labels and its values written out, in place of a scale. */
export const DayChart = ({ label, dates, series, ticks, height = 130 }: DayChartProps) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const formats = useFormats();
  const [width, setWidth] = useState(0);
  // Capped so that labels do not collide. The text alternative says the same at any size.
  const fontSize = 12 * Math.min(useFontScale(), 1.25);

  const isWeek = dates.length <= SPARKLINE_DAYS;
  const mainValues = series[0]?.values ?? [];
  const [min = 0, max = 1] = [ticks[0], ticks.at(-1)];
  const longestTick = Math.max(...ticks.map((tick) => formats.number(tick).length));
  const left = isWeek ? 0 : longestTick * fontSize * 0.6 + 6;
  const top = isWeek ? fontSize + 10 : fontSize / 2 + 2;
  const baseline = height - fontSize - 10;
  const dayWidth = (width - left) / dates.length;
  const x = (index: number) => left + (index + 0.5) * dayWidth;
  const y = (value: number) => baseline - ((value - min) / (max - min)) * (baseline - top);
  const text = { fontSize, fontFamily: FONT_FAMILY, fill: theme.quiet };
  const last = dates.length - 1;

  const dayName = isWeek ? formats.weekday : formats.dayAndMonth;
  const spoken = dates.map((date, index) => {
    const value = mainValues[index] ?? null;
    return `${dayName(date)} ${value === null ? t("chart.noValue") : formats.number(value)}`;
  });
  const labelEvery = isWeek ? 1 : dayWidth * WEEK < fontSize * 5.5 ? 2 * WEEK : WEEK;

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${spoken.join(", ")}`}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {(isWeek ? [min] : ticks).map((tick) => (
            <Fragment key={tick}>
              <Line x1={left} x2={width} y1={y(tick)} y2={y(tick)} stroke={theme.line} />
              {!isWeek && (
                <SvgText {...text} x={left - 6} y={y(tick) + fontSize / 3} textAnchor="end">
                  {formats.number(tick)}
                </SvgText>
              )}
            </Fragment>
          ))}
          {series.map((one, index) => (
            <ChartMarks key={index} {...one} {...{ x, y, dayWidth, baseline }} />
          ))}
          {dates.map((date, index) => {
            const value = mainValues[index] ?? null;
            const isAtEdge = index === last && !isWeek;
            const fontWeight = index === last ? "bold" : "normal";
            return (
              (last - index) % labelEvery === 0 && (
                <Fragment key={date}>
                  <SvgText
                    {...text}
                    x={isAtEdge ? width : x(index)}
                    y={height - 4}
                    fontWeight={fontWeight}
                    textAnchor={isAtEdge ? "end" : "middle"}
                  >
                    {dayName(date).replace(/\.| de\b/g, "")}
                  </SvgText>
                  {isWeek && (
                    <SvgText
                      {...text}
                      x={x(index)}
                      y={y(value ?? min) - 9}
                      fontWeight={fontWeight}
                      textAnchor="middle"
                    >
                      {value === null ? "–" : formats.number(value)}
                    </SvgText>
                  )}
                </Fragment>
              )
            );
          })}
        </Svg>
      )}
    </View>
  );
};
