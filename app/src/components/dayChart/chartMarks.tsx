import { Circle, Path, Rect } from "react-native-svg";

export const KEY_SIZE = { width: 16, height: 12 };

export interface Series {
  /** Needed where a chart has more than one. */
  name?: string;
  /** One a day; null is a gap, never a zero. */
  values: (number | null)[];
  /** One a day. A free day with no value is no gap: the line runs on over it. */
  isFree?: boolean[];
  /** The fewest that a value is read out with. */
  decimals?: number;
  color: string;
  /** `dots` is a line with a dot on each day; a plain line has one only where a day stands alone. */
  shape: "dots" | "line" | "dashed" | "bars";
}

interface ChartMarksProps extends Series {
  x: (index: number) => number;
  y: (value: number) => number;
  dayWidth: number;
  baseline: number;
}

export const ChartMarks = (props: ChartMarksProps) => {
  const { values, isFree, color, shape, x, y, dayWidth, baseline } = props;
  const hasValue = (index: number) => typeof values[index] === "number";
  const isReached = (index: number): boolean =>
    hasValue(index - 1) || (isFree?.[index - 1] === true && isReached(index - 1));
  const points = values.flatMap((value, index) =>
    value === null ? [] : { index, left: x(index), top: y(value) },
  );

  if (shape === "bars") {
    const width = dayWidth * 0.7;
    return points.map(({ index, left, top }) => (
      <Rect
        key={index}
        x={left - width / 2}
        y={top}
        width={width}
        height={baseline - top}
        fill={color}
      />
    ));
  }

  const path = points.map(
    ({ index, left, top }) => `${isReached(index) ? "L" : "M"}${left} ${top}`,
  );
  const radius = Math.min(4.5, Math.max(2.5, dayWidth / 4));
  return (
    <>
      <Path
        d={path.join("")}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeDasharray={shape === "dashed" ? "5 4" : undefined}
      />
      {points
        .filter(({ index }) => shape === "dots" || !(hasValue(index - 1) || hasValue(index + 1)))
        .map(({ index, left, top }) => (
          <Circle key={index} cx={left} cy={top} r={radius} fill={color} />
        ))}
    </>
  );
};
