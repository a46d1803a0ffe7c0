import { useMemo } from "react";
import type { ViewStyle } from "react-native";
import { usePageWidth } from "../../../components/page/pageRoom";
import { hasFinePointer } from "../../../device/pointer";
import { SIZES } from "../../../themes/theme";
import { useFontScale, useIsWide } from "../../../themes/useTheme";

/** The widths from which all measures fit, a name fits beside its figures, and six figures fit. */
const ALL_MEASURES_FROM = 1140;
const ONE_LINE_FROM = 640;
const SIX_ACROSS_FROM = 300;
const DENSE_ROW = 30;
const STACKED_ROW = 56;

export interface WeeksLayout {
  hasAllMeasures: boolean;
  isOneLine: boolean;
  isDense: boolean;
  rowHeight: number;
  target: ViewStyle;
  cell: ViewStyle;
}

export const useWeeksLayout = (): WeeksLayout => {
  const room = usePageWidth() / useFontScale();
  const hasAllMeasures = room >= ALL_MEASURES_FROM;
  const isOneLine = room >= ONE_LINE_FROM;
  const wraps = room < SIX_ACROSS_FROM;
  const isDense = useIsWide() && hasFinePointer();
  return useMemo(() => {
    const target = isDense ? SIZES.pointerTarget : SIZES.touchTarget;
    return {
      hasAllMeasures,
      isOneLine,
      isDense,
      rowHeight: isDense ? DENSE_ROW : isOneLine ? target : STACKED_ROW,
      target: { minHeight: target },
      cell: wraps ? { width: "33%" } : { flex: 1 },
    };
  }, [hasAllMeasures, isOneLine, isDense, wraps]);
};
