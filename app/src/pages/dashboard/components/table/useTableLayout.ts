import { useMemo } from "react";
import { useWindowDimensions, type ViewStyle } from "react-native";
import { hasFinePointer } from "../../../../device/pointer";
import { SIZES } from "../../../../themes/theme";
import { useFontScale } from "../../../../themes/useTheme";
import type { Column } from "../../order/sort";

/** Below this, a row's flags go under its figures. */
const ONE_LINE_FROM = 1340;

export type AnyColumn = Column | "week" | "time" | "actions" | "mark";

export interface TableLayout {
  /** A mouse needs less room than a thumb. */
  isDense: boolean;
  isOneLine: boolean;
  target: { minHeight: number };
  cell: (column: AnyColumn) => ViewStyle;
}

const ANSWER_WIDTH = 50;
/** Room for who marked a row beside a full-sized Undo. */
const ROOMY_MARK_WIDTH = 200;
const WIDTHS: Partial<Record<AnyColumn, number>> = {
  name: 116,
  total: 66,
  fromUsual: 60,
  week: 58,
  time: 42,
  soreness: 66,
  fatigue: 56,
  stress: 62,
  sleepHours: 60,
  yesterdayLoad: 58,
  acwr: 134,
  mark: 102,
};

export const useTableLayout = (): TableLayout => {
  const scale = useFontScale();
  const isOneLine = useWindowDimensions().width / scale >= ONE_LINE_FROM;
  const isDense = hasFinePointer();
  const target = isDense ? SIZES.pointerTarget : SIZES.touchTarget;
  return useMemo(
    () => ({
      isDense,
      isOneLine,
      target: { minHeight: target },
      cell: (column) => {
        if (column === "flags") return { flex: 1 };
        if (column === "actions") return { width: 2 * target + SIZES.gap };
        if (column === "mark" && !isDense) return { width: ROOMY_MARK_WIDTH * scale };
        const width = (WIDTHS[column] ?? ANSWER_WIDTH) * scale;
        if (column === "mark" || isOneLine) return { width };
        return { flexBasis: width, flexGrow: width, flexShrink: 1 };
      },
    }),
    [scale, isOneLine, isDense, target],
  );
};
