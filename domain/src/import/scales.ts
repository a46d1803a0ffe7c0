import type { ImportField } from "../api/imports";
import { RPE_RANGE } from "../load";
import { SCORE_RANGE, WELLNESS_ITEMS } from "../wellness";
import { isBlank, isPlainNumber, readScore } from "./cells";
import type { Columns } from "./columns";
import { fileProblem, type Problem } from "./problem";
import { remembered } from "./remembered";
import { cellOf, type Row } from "./table";

// One number off the scale is a typo. More are another scale, once they pass a share of the rows.
// The share is small for answers, since a team on a scale of 1 to 7 may seldom go past 5.
const SCALES = [
  { fields: WELLNESS_ITEMS, range: SCORE_RANGE, typosPerRow: 0.005 },
  { fields: ["rpe"], range: RPE_RANGE, typosPerRow: 0.05 },
] as const;

const STATED_SCALE = /\b([016]) ?(?:-|–|to|a) ?(\d{1,3})\b/;

const otherScale = (rows: readonly Row[], columns: Columns, scale: (typeof SCALES)[number]) => {
  const { min, max } = scale.range;
  const fields = scale.fields.filter((field) => columns[field]);
  for (const field of fields) {
    const [value, , top] = STATED_SCALE.exec(columns[field]?.title ?? "") ?? [];
    const isOther = Number(top) !== max || (min > 0 && value?.startsWith("0"));
    if (value && isOther) return fileProblem("otherScale", { fields: [field], value });
  }

  const scoreIn = remembered(readScore);
  const strays: { field: ImportField; row: Row }[] = [];
  let answered = 0;
  for (const row of rows) {
    const scores = fields.map((field) => scoreIn(cellOf(row, columns[field])));
    // Some sheets fill a day with no answers with zeros.
    if (!scores.some(Boolean)) continue;
    answered += 1;
    fields.forEach((field, index) => {
      const score = scores[index] ?? min;
      if (score < min || score > max) strays.push({ field, row });
    });
  }
  const [first] = strays;
  if (!first || strays.length <= Math.max(1, answered * scale.typosPerRow)) return null;
  return fileProblem("otherScale", {
    fields: [...new Set(strays.map(({ field }) => field))],
    row: first.row.number,
    value: cellOf(first.row, columns[first.field]),
  });
};

/** How many small numbers it takes to doubt a column. A few short nights in a row do happen. */
const DOUBTED_FROM = { sleepHours: 7, minutes: 2 } as const;

/** With nothing above 5, hours of sleep are really a score, and minutes are really hours. */
const otherUnit = (rows: readonly Row[], columns: Columns, field: keyof typeof DOUBTED_FROM) => {
  let first: Row | undefined;
  let count = 0;
  for (const row of rows) {
    const cell = cellOf(row, columns[field]);
    if (isBlank(cell) || !/[1-9]/.test(cell)) continue;
    if (!isPlainNumber(cell) || Number(readScore(cell)) > SCORE_RANGE.max) return null;
    first ??= row;
    count += 1;
  }
  if (!first || count < DOUBTED_FROM[field]) return null;
  const value = cellOf(first, columns[field]);
  return fileProblem("otherUnit", { fields: [field], row: first.number, value });
};

/** Numbers that would be read without an error, but mean something else. */
export const scaleProblem = (rows: readonly Row[], columns: Columns): Problem | null =>
  otherScale(rows, columns, SCALES[0]) ??
  otherScale(rows, columns, SCALES[1]) ??
  otherUnit(rows, columns, "sleepHours") ??
  otherUnit(rows, columns, "minutes");
