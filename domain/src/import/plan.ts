import type { ImportChoices } from "../api/imports";
import { athleteReader, rosterFinder, type Roster } from "./athletes";
import { chooseColumns, isGrid, missingColumns } from "./columns";
import { settleDateOrder } from "./dateOrder";
import { fileProblem } from "./problem";
import { scaleProblem } from "./scales";
import { cellOf, type Table } from "./table";

const STARTS_LIKE_A_DATE = /^\d{1,4}[-/.]\w{1,3}\b/;

/** How a table is to be read with the coach's choices, and the first thing that prevents it. */
export const planReading = (table: Table, choices: ImportChoices, roster: Roster) => {
  const { rows } = table;
  const { columns, problem: wrongChoice } = chooseColumns(table, choices.columns);
  const dates = settleDateOrder(rows, columns.date, choices.dateOrder);
  const find = rosterFinder(roster);
  const isNameOrDate = (header: string) => find(header) !== null || STARTS_LIKE_A_DATE.test(header);
  // A row of totals is on no scale.
  const dated = columns.date ? rows.filter((row) => /\d/.test(cellOf(row, columns.date))) : rows;
  const problem =
    (rows.length === 0 ? fileProblem("empty") : null) ??
    wrongChoice ??
    (isGrid(table, columns, isNameOrDate) ? fileProblem("columnPerAthlete") : null) ??
    // Before missing columns, since choosing them would not help a file on another scale.
    scaleProblem(dated, columns) ??
    missingColumns(columns) ??
    dates.problem;
  return {
    table,
    columns,
    dateOrder: dates.order,
    ambiguousDate: dates.ambiguousDate,
    reversed: choices.reversed,
    athleteOf: athleteReader(rows, columns, roster, choices.athletes),
    problem,
  };
};

export type Plan = ReturnType<typeof planReading>;
