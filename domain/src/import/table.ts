import { isBlank } from "./cells";
import { isKnownHeader } from "./headerWords";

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
const HEADER_WITHIN_ROWS = 20;
const EXAMPLES = 3;
const EXAMPLES_WITHIN_ROWS = 500;

/** Exports put an apostrophe before text that a spreadsheet would run as a formula. */
const GUARD = /^'(?=\s*[=+\-@＝＋－＠])/;

const tidy = (cell = "") => cell.trim().slice(0, LONGEST_CELL).replace(GUARD, "").trim();

/** Empty where there is no such column. */
export const cellOf = ({ cells }: Row, column: Column | undefined): string =>
  column ? tidy(cells[column.index]) : "";

export const isFilled = (cell: string): boolean => cell.trim() !== "";

/** A title has fewer cells with words than the header, and rows of data have fewer known ones. */
const headerScore = ({ cells }: Row) => {
  const words = cells.map(tidy).filter((cell) => /\p{L}/u.test(cell));
  const known = words.filter(isKnownHeader).length;
  return (known > 1 ? known * 1000 : 0) + words.length;
};

const examplesIn = (rows: readonly Row[], index: number) => {
  const cells = rows.map(({ cells }) => tidy(cells[index])).filter((cell) => !isBlank(cell));
  return [...new Set(cells)].slice(0, EXAMPLES);
};

/** Finds the header among a file's rows, of which none is empty. */
export const tableOf = (filled: readonly Row[]): Table => {
  const scores = filled.slice(0, HEADER_WITHIN_ROWS).map(headerScore);
  const headerAt = scores.indexOf(Math.max(...scores));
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
