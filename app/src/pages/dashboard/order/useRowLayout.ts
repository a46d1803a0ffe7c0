import { useCallback, useRef } from "react";

interface Rows {
  /** The height of a row that has not been drawn yet. */
  estimate: number;
  gap?: number;
  columns?: number;
}

/**
 * Tells a list where its rows are, from their measured heights. Left to itself it finds holes
 * between them, after a reorder or in a gap, and then draws the whole squad.
 */
export const useRowLayout = (
  cards: readonly { athleteId: string | null }[],
  { estimate, gap = 0, columns = 1 }: Rows,
) => {
  const heights = useRef(new Map<string, number>());
  const onMeasure = useCallback((athleteId: string, height: number) => {
    // A screen that is not in front measures nothing.
    if (height > 0) heights.current.set(athleteId, height);
  }, []);

  const lengthOf = (row: number) =>
    gap + (heights.current.get(cards[row * columns]?.athleteId ?? "") ?? estimate);
  const getItemLayout = (_: unknown, index: number) => {
    let offset = 0;
    for (let row = 0; row < index; row += 1) offset += lengthOf(row);
    return { index, offset, length: lengthOf(index) };
  };
  return { onMeasure, getItemLayout };
};
