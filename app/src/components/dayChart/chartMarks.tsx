import { Path } from "react-native-svg";

export const KEY_SIZE = { width: 16, height: 12 };

/** Days that are narrower than these have no room for a dot each, or for a thick line. */
const ROOM_FOR_DOTS = 6;
const ROOM_FOR_THICK_LINE = 2;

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
  /** `dots` is a line with a dot on each day that has room; a plain line has one only where a day stands alone. */
  shape: "dots" | "line" | "dashed" | "bars";
}

interface ChartMarksProps extends Series {
  x: (index: number) => number;
  y: (value: number) => number;
  dayWidth: number;
  baseline: number;
}

/** A series as one or two paths, however many days it has. */
export const ChartMarks = (props: ChartMarksProps) => {
  const { values, isFree, color, shape, x, y, dayWidth, baseline } = props;
  const hasValue = (index: number) => typeof values[index] === "number";
  const isReached = (index: number): boolean =>
    hasValue(index - 1) || (isFree?.[index - 1] === true && isReached(index - 1));
  const points = values.flatMap((value, index) =>
    value === null ? [] : { index, left: x(index), top: y(value) },
  );

  const isCrowded = dayWidth < ROOM_FOR_THICK_LINE;

  if (shape === "bars") {
    const bars = points.map(({ left, top }) => `M${left} ${baseline}V${top}`);
    return <Path d={bars.join("")} stroke={color} strokeWidth={dayWidth * (isCrowded ? 1 : 0.7)} />;
  }

  const line = points.map(
    ({ index, left, top }) => `${isReached(index) ? "L" : "M"}${left} ${top}`,
  );
  const hasRoom = dayWidth >= ROOM_FOR_DOTS;
  // A dot is the round end of a line of almost no length.
  const dots = points
    .filter(
      ({ index }) => (shape === "dots" && hasRoom) || !(hasValue(index - 1) || hasValue(index + 1)),
    )
    .map(({ left, top }) => `M${left} ${top}h0.01`);
  const dotWidth = hasRoom ? Math.min(9, Math.max(5, dayWidth / 2)) : 2.5;
  return (
    <>
      <Path
        d={line.join("")}
        fill="none"
        stroke={color}
        strokeWidth={isCrowded ? 1 : 2}
        strokeLinejoin="round"
        strokeDasharray={shape === "dashed" ? "5 4" : undefined}
      />
      {dots.length > 0 && (
        <Path d={dots.join("")} stroke={color} strokeWidth={dotWidth} strokeLinecap="round" />
      )}
    </>
  );
};
