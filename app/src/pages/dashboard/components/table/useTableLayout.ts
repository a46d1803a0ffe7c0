import { useMemo } from "react";
import type { ViewStyle } from "react-native";
import { usePageWidth } from "../../../../components/page/pageRoom";
import { hasFinePointer } from "../../../../device/pointer";
import { SIZES } from "../../../../themes/theme";
import { useFontScale } from "../../../../themes/useTheme";
import type { Column } from "../../order/sort";

export type AnyColumn = Column | "week" | "time" | "actions" | "mark";
type FigureColumn = Exclude<AnyColumn, "flags" | "actions" | "mark">;

export interface TableLayout {
  /** A mouse needs less room than a thumb. */
  isDense: boolean;
  /** As room runs out, a row's flags go under its figures, and then its buttons do too. */
  shape: "oneLine" | "flagsUnder" | "twoLines";
  target: { minHeight: number };
  cell: (column: AnyColumn) => ViewStyle;
}

const FIGURE_WIDTHS: Record<FigureColumn, number> = {
  name: 116,
  total: 66,
  fromUsual: 60,
  week: 58,
  time: 42,
  sleep: 50,
  fatigue: 56,
  soreness: 66,
  stress: 62,
  mood: 50,
  sleepHours: 60,
  yesterdayLoad: 58,
  acwr: 134,
};
const ALL_FIGURES = Object.values(FIGURE_WIDTHS).reduce((sum, width) => sum + width);
/** How readily a column gives way in a narrow window. The ratio's words can wrap, so it gives most. */
const SHRINKS: Partial<Record<FigureColumn, number>> = {
  week: 0,
  time: 0,
  sleepHours: 0,
  fromUsual: 0.6,
  soreness: 0.6,
  stress: 0.6,
  acwr: 2.5,
};
const NARROWEST_FLAGS = 200;
/** Room for who marked a row, beside Undo. */
const MARK_WIDTHS = { dense: 132, roomy: 200 };
const MARGINS = 2 * (SIZES.pageMargin + SIZES.gap);

const shapeFor = (roomForFlags: number): TableLayout["shape"] => {
  if (roomForFlags >= NARROWEST_FLAGS) return "oneLine";
  return roomForFlags >= 0 ? "flagsUnder" : "twoLines";
};

export const useTableLayout = (): TableLayout => {
  const scale = useFontScale();
  const isDense = hasFinePointer();
  const target = isDense ? SIZES.pointerTarget : SIZES.touchTarget;
  const actionsWidth = 2 * (target + SIZES.buttonGap) * Math.max(1, scale);
  const markWidth = MARK_WIDTHS[isDense ? "dense" : "roomy"] * scale;
  const room = Math.min(usePageWidth(), SIZES.fullColumn) - MARGINS - actionsWidth - markWidth;
  const shape = shapeFor(room / scale - ALL_FIGURES);
  return useMemo(
    () => ({
      isDense,
      shape,
      target: { minHeight: target },
      cell: (column) => {
        if (column === "flags") return shape === "flagsUnder" ? {} : { flex: 1 };
        if (column === "actions") return { width: actionsWidth };
        if (column === "mark") return { width: markWidth };
        const width = FIGURE_WIDTHS[column] * scale;
        if (shape === "oneLine") return { width };
        return { flexBasis: width, flexGrow: width, flexShrink: SHRINKS[column] ?? 1 };
      },
    }),
    [scale, shape, isDense, target, actionsWidth, markWidth],
  );
};
