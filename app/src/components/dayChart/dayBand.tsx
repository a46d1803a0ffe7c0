import { WEEK_DAYS, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { Fragment } from "react";
import Svg, { Circle, Line, Text as SvgText } from "react-native-svg";
import { useFormats, type Formats } from "../../locales/useFormats";
import { useTheme } from "../../themes/useTheme";
import { ChartMarks, type Series } from "./chartMarks";
import { shortened, useChartText } from "./chartText";
import { UsualLine } from "./usual";

/** The room that a date under the axis needs, in font sizes. */
const DATE_WIDTH = 5.5;
export const TICK_GAP = 6;
/** The radius of the dot on the day that is read out. The days end this far from the right edge. */
export const CHOSEN_DOT = 4;

/** Series that share a scale. */
export interface Band {
  series: Series[];
  /** Rising values that get a grid line. The first and last are the ends of the scale. */
  ticks: number[];
  height: number;
  /** It leaves the dates to a band below it. */
  isUndated?: boolean;
}

/** A value beyond the scale is drawn at its end, whose label then says so. */
export const tickLabels = ({ series, ticks }: Band, formats: Formats): string[] => {
  const values = series.flatMap((one) => one.values).filter((value) => value !== null);
  return ticks.map((tick, index) => {
    const label = formats.number(tick);
    if (index === 0 && values.some((value) => value < tick)) return `≤${label}`;
    return index === ticks.length - 1 && values.some((value) => value > tick) ? `≥${label}` : label;
  });
};

interface DayBandProps extends Band {
  dates: CalendarDate[];
  usual: number | null;
  /** The index of the day that is read out. */
  chosen: number;
  width: number;
  /** Where the days start, to the right of the scale's labels. */
  left: number;
}

/** The drawing of one band: its scale, its series and the dates. */
export const DayBand = (props: DayBandProps) => {
  const { series, ticks, height, isUndated, dates, usual, chosen, width, left } = props;
  const theme = useTheme();
  const formats = useFormats();
  const text = useChartText();
  const { fontSize } = text;

  const [min = 0, max = 1] = [ticks[0], ticks.at(-1)];
  const top = fontSize / 2 + 2;
  const baseline = isUndated ? height - top : height - fontSize - 10;
  const dayWidth = (width - CHOSEN_DOT - left) / dates.length;
  const x = (index: number) => left + (index + 0.5) * dayWidth;
  const y = (value: number) =>
    baseline - Math.min(1, Math.max(0, (value - min) / (max - min))) * (baseline - top);
  const last = dates.length - 1;
  const labelEvery = WEEK_DAYS * Math.ceil((fontSize * DATE_WIDTH) / (dayWidth * WEEK_DAYS));
  const labels = tickLabels(props, formats);

  return (
    <Svg width={width} height={height}>
      <Line x1={x(chosen)} x2={x(chosen)} y1={0} y2={baseline + 5} stroke={theme.outline} />
      {ticks.map((tick, index) => (
        <Fragment key={tick}>
          <Line x1={left} x2={width} y1={y(tick)} y2={y(tick)} stroke={theme.line} />
          <SvgText {...text} x={left - TICK_GAP} y={y(tick) + fontSize / 3} textAnchor="end">
            {labels[index]}
          </SvgText>
        </Fragment>
      ))}
      {usual !== null && <UsualLine from={left} to={width} y={y(usual)} />}
      {series.map((one, index) => {
        const value = one.values[chosen] ?? null;
        return (
          <Fragment key={index}>
            <ChartMarks {...one} {...{ x, y, dayWidth, baseline }} />
            {value !== null && one.shape !== "bars" && (
              <Circle cx={x(chosen)} cy={y(value)} r={CHOSEN_DOT} fill={one.color} />
            )}
          </Fragment>
        );
      })}
      {dates.map(
        (date, index) =>
          !isUndated &&
          (last - index) % labelEvery === 0 && (
            <SvgText
              key={date}
              {...text}
              x={index === last ? width : x(index)}
              y={height - 4}
              fontWeight={index === last ? "bold" : "normal"}
              textAnchor={index === last ? "end" : "middle"}
            >
              {shortened(formats.tick(date))}
            </SvgText>
          ),
      )}
    </Svg>
  );
};
