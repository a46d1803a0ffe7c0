import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Line, Rect, Text as SvgText } from "react-native-svg";
import { useFormats } from "../../locales/useFormats";
import { useTheme } from "../../themes/useTheme";
import { ChartMarks, type Series } from "./chartMarks";
import { GAP_SIGN, shortened, useChartText } from "./chartText";
import { useDayChartStyles } from "./dayChartStyles";
import { UsualKey, UsualLine } from "./usual";

const LABEL_LIFT = 9;

interface SparklineProps {
  /** Starts the text alternative, which goes on to read out each day. */
  label: string;
  dates: CalendarDate[];
  series: Series;
  range: { min: number; max: number };
  usual: number | null;
  height: number;
}

/** A week, with every value written out in place of a scale, so that it needs no tap. */
export const Sparkline = ({ label, dates, series, range, usual, height }: SparklineProps) => {
  const { t } = useTranslation();
  const styles = useDayChartStyles();
  const theme = useTheme();
  const formats = useFormats();
  const text = useChartText();
  const [width, setWidth] = useState(0);
  const { fontSize } = text;
  const { min, max } = range;

  const top = fontSize + 10;
  const baseline = height - fontSize - 10;
  const dayWidth = width / dates.length;
  const x = (index: number) => (index + 0.5) * dayWidth;
  const y = (value: number) => baseline - ((value - min) / (max - min)) * (baseline - top);
  const days = dates.map((date, index) => {
    const value = series.values[index] ?? null;
    const blank = series.isFree?.[index] ? t("notices.freeSign") : null;
    const written = value === null ? blank : formats.number(value);
    return { name: formats.weekday(date), written, labelY: y(value ?? min) - LABEL_LIFT };
  });
  const spoken = days.map(({ name, written }) => `${name} ${written ?? t("chart.noValue")}`);

  return (
    <View style={styles.stack}>
      <View
        accessible
        role="img"
        aria-label={`${label}: ${spoken.join(", ")}`}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={height}>
            <Line x1={0} x2={width} y1={baseline} y2={baseline} stroke={theme.line} />
            {usual !== null && <UsualLine from={0} to={width} y={y(usual)} />}
            {days.map(({ name, written, labelY }, index) => {
              const fontWeight = index === days.length - 1 ? "bold" : "normal";
              const centred = { ...text, fontWeight, x: x(index), textAnchor: "middle" } as const;
              return (
                <Fragment key={name}>
                  {/* Keeps the usual's line from striking a value through. */}
                  <Rect
                    x={x(index) - fontSize}
                    y={labelY - fontSize + 1}
                    width={2 * fontSize}
                    height={fontSize + 1}
                    fill={theme.card}
                  />
                  <SvgText {...centred} y={labelY}>
                    {written ?? GAP_SIGN}
                  </SvgText>
                  <SvgText {...centred} y={height - 4}>
                    {shortened(name)}
                  </SvgText>
                </Fragment>
              );
            })}
            <ChartMarks {...series} {...{ x, y, dayWidth, baseline }} />
          </Svg>
        )}
      </View>
      {usual !== null && (
        <View style={styles.atEnd}>
          <UsualKey usual={usual} />
        </View>
      )}
    </View>
  );
};
