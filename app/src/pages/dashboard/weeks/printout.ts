import type { TFunction } from "i18next";
import type { PrintedCell, Printout } from "../../../device/printing";
import { ARROWS, MEASURES, findingsOf, startsMeasure, type Column, type Line } from "./columns";

const SHADES = { above: "dark", below: "light" } as const;

/** Every line and every column, whatever the screen has room for. */
export const printedTable = (
  t: TFunction,
  columns: Column[],
  lines: Line[],
): Pick<Printout, "head" | "rows"> => {
  const inColumns = (cellOf: (column: Column) => PrintedCell) =>
    columns.map((column, index) => ({
      ...cellOf(column),
      startsSet: startsMeasure(columns, index),
    }));
  const measures = MEASURES.map((measure) => ({
    text: t(`weeks.headings.${measure}`),
    span: columns.filter((column) => column.measure === measure).length,
    startsSet: true,
  }));
  const titles = inColumns(({ title, note }) => ({ text: note ? `${title}\n${note}` : title }));

  const rowOf = (line: Line): PrintedCell[] => {
    const findings = findingsOf(t, line, MEASURES).map(({ words }) => words);
    const figures = inColumns(({ textOf, standingOf }) => {
      const standing = standingOf?.(line);
      if (!standing) return { text: textOf(line) };
      return { text: `${ARROWS[standing]} ${textOf(line)}`, shade: SHADES[standing] };
    });
    return [{ text: line.displayName }, { text: findings.join(", ") }, ...figures];
  };
  return {
    head: [
      [{ text: "", span: 2 }, ...measures],
      [{ text: t("dashboard.columns.name") }, { text: t("weeks.lastWhole") }, ...titles],
    ],
    rows: lines.map(rowOf),
  };
};
