import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, G, Line, Rect, Text as SvgText } from "react-native-svg";
import { useFormats } from "../../locales/useFormats";
import { useTheme } from "../../themes/useTheme";
import type { Series } from "./chartMarks";
import { GAP_SIGN, shortened, useChartText } from "./chartText";
import { useDayChartStyles } from "./dayChartStyles";
import { TrainingDays, TrainingKey, type Training } from "./trainingDays";
import { UsualKey, UsualLine } from "./usual";

const LABEL_LIFT = 9;
const DOT = 4.5;
/** The share of a day's width that is kept clear behind its value. */
const LABEL_SHARE = 0.6;

interface SparklineProps {
  /** Starts the text alternative, which goes on to read out each day. */
  label: string;
  dates: CalendarDate[];
  series: Series;
  range: { min: number; max: number };
  usual: number | null;
  height: number;
  /** Drawn under the days, if any of them had a session. */
  training?: Training[];
}

/**
 * A week, with every value written out in place of a scale, so that it needs no tap. Its places
 * are shares of its width, so it is drawn at once and does not wait to be measured.
 */
export const Sparkline = (props: SparklineProps) => {
  const { label, dates, series, range, usual, height, training = [] } = props;
  const { t } = useTranslation();
  const styles = useDayChartStyles();
  const theme = useTheme();
  const formats = useFormats();
  const text = useChartText();
  const { fontSize } = text;
  const { min, max } = range;
  const { values, isFree, color } = series;

  const top = fontSize + 10;
  const baseline = height - fontSize - 10;
  const across = (days: number) => `${(100 * days) / dates.length}%`;
  const y = (value: number) => baseline - ((value - min) / (max - min)) * (baseline - top);
  // Building the first number formatter is slow, and a total needs none.
  const write = (value: number) =>
    Number.isInteger(value) ? String(value) : formats.number(value);
  const days = dates.map((date, index) => {
    const value = values[index] ?? null;
    const blank = isFree?.[index] ? t("notices.freeSign") : null;
    const written = value === null ? blank : write(value);
    return { name: formats.weekday(date), written, labelY: y(value ?? min) - LABEL_LIFT };
  });
  const spoken = days.map(({ name, written }) => `${name} ${written ?? t("chart.noValue")}`);
  const points = values.flatMap((value, index) =>
    value === null ? [] : { index, x: across(index + 0.5), y: y(value) },
  );
  // The line runs on over free days, and breaks at a missed one.
  const isJoined = (from: number, to: number) =>
    to === from + 1 || isFree?.slice(from + 1, to).every(Boolean);
  const hasTraining = training.some(({ date }) => dates.includes(date));

  return (
    <View style={styles.stack}>
      <View accessible role="img" aria-label={`${label}: ${spoken.join(", ")}`}>
        <Svg width="100%" height={height}>
          <Line x1={0} x2="100%" y1={baseline} y2={baseline} stroke={theme.line} />
          {usual !== null && <UsualLine from={0} to="100%" y={y(usual)} />}
          <G {...text} textAnchor="middle">
            {days.map(({ name, written, labelY }, index) => {
              const x = across(index + 0.5);
              const fontWeight = index === days.length - 1 ? "bold" : undefined;
              const isStruck =
                usual !== null && Math.abs(labelY - fontSize / 2 - y(usual)) < fontSize;
              return (
                <Fragment key={name}>
                  {/* Keeps the usual's line from striking a value through. */}
                  {isStruck && (
                    <Rect
                      x={across(index + (1 - LABEL_SHARE) / 2)}
                      y={labelY - fontSize + 1}
                      width={across(LABEL_SHARE)}
                      height={fontSize + 1}
                      fill={theme.card}
                    />
                  )}
                  <SvgText x={x} y={labelY} fontWeight={fontWeight}>
                    {written ?? GAP_SIGN}
                  </SvgText>
                  <SvgText x={x} y={height - 4} fontWeight={fontWeight}>
                    {shortened(name)}
                  </SvgText>
                </Fragment>
              );
            })}
          </G>
          {points.map((to, order) => {
            const from = points[order - 1];
            return (
              <Fragment key={to.index}>
                {from && isJoined(from.index, to.index) && (
                  <Line
                    x1={from.x}
                    y1={from.y}
                    x2={to.x}
                    y2={to.y}
                    stroke={color}
                    strokeWidth={2}
                  />
                )}
                <Circle cx={to.x} cy={to.y} r={DOT} fill={color} />
              </Fragment>
            );
          })}
        </Svg>
      </View>
      {hasTraining && <TrainingDays dates={dates} training={training} />}
      {(hasTraining || usual !== null) && (
        <View style={styles.keys}>
          {hasTraining && <TrainingKey />}
          {usual !== null && <UsualKey usual={usual} />}
        </View>
      )}
    </View>
  );
};
