import { isBlank } from "./cells";
import { isKnownHeader } from "./headerWords";
import { remembered } from "./remembered";

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: readonly string[];
}

export interface Column {
  index: number;
  /** As in the file. */
  title: string;
  /** Unique: an empty or repeated title gets the column's number. */
  header: string;
  examples: string[];
}

export interface Table {
  columns: Column[];
  /** The number of cells in the header's row. */
  width: number;
  /** Those below the header that are not empty. */
  rows: Row[];
}

const LONGEST_CELL = 300;
export const HEADER_WITHIN_ROWS = 20;
const EXAMPLES = 3;
const EXAMPLES_WITHIN_ROWS = 500;

/** Exports put an apostrophe before text that a spreadsheet would run as a formula. */
const GUARD = /^'(?=\s*[=+\-@＝＋－＠])/;

const tidy = (cell = "") => cell.trim().slice(0, LONGEST_CELL).replace(GUARD, "").trim();

/** Empty where there is no such column. */
export const cellOf = ({ cells }: Row, column: Column | undefined): string =>
  column ? tidy(cells[column.index]) : "";

export const isFilled = (cell: string): boolean => cell.trim() !== "";

const wordsIn = (cells: readonly string[]) => cells.map(tidy).filter((cell) => /\p{L}/u.test(cell));

/** A date, a name and one figure. */
const FEWEST_KNOWN = 3;

/** Which of a file's first rows is its header, below any titles. */
export const findHeader = (firstRows: readonly (readonly string[])[]): number => {
  const words = firstRows.map(wordsIn);
  const known = words.map((cells) => cells.filter(isKnownHeader).length);
  const clear = known.findIndex(
    (count, at) => count >= FEWEST_KNOWN && count > (known[at + 1] ?? 0),
  );
  if (clear >= 0) return clear;
  // With unknown headers, a title has fewer cells with words, and a row of data has no more.
  const counts = words.map((cells) => cells.length);
  return counts.indexOf(Math.max(...counts));
};

/** A row that heads another table, whose columns would be read as the first one's. */
export const secondHeaderIn = ({ rows, columns }: Table): Row | undefined => {
  const isKnown = remembered(isKnownHeader);
  return rows.find(
    (row) =>
      !row.cells.some((cell) => /^\s*\d/.test(cell)) &&
      wordsIn(row.cells).filter(isKnown).length >= FEWEST_KNOWN &&
      columns.some((column) => cellOf(row, column) !== column.title),
  );
};

const examplesIn = (rows: readonly Row[], index: number) => {
  const cells = rows.map(({ cells }) => tidy(cells[index])).filter((cell) => !isBlank(cell));
  return [...new Set(cells)].slice(0, EXAMPLES);
};

/** Finds the header among a file's rows, of which none is empty. */
export const tableOf = (filled: readonly Row[]): Table => {
  const headerAt = findHeader(filled.slice(0, HEADER_WITHIN_ROWS).map(({ cells }) => cells));
  const titles = filled[headerAt]?.cells.map(tidy) ?? [];
  const rows = filled.slice(headerAt + 1);
  const firstRows = rows.slice(0, EXAMPLES_WITHIN_ROWS);
  const columns = titles.map((title, index) => ({
    index,
    title,
    header: title && titles.indexOf(title) === index ? title : `${title} #${index + 1}`.trim(),
    examples: examplesIn(firstRows, index),
  }));
  return {
    columns: columns.filter(({ title, examples }) => title || examples.length > 0),
    width: titles.length,
    rows,
  };
};
