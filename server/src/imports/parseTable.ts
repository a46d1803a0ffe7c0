import { IMPORT_LIMITS } from "@athlete-monitor/domain/api/imports";
import { fileProblem, type Problem } from "@athlete-monitor/domain/import/problem";
import {
  HEADER_WITHIN_ROWS,
  findHeader,
  isFilled,
  secondHeaderIn,
  tableOf,
  type Row,
  type Table,
} from "@athlete-monitor/domain/import/table";
import { analyse } from "chardet";
import iconv from "iconv-lite";
import Papa from "papaparse";

/** How Excel's, Numbers' and LibreOffice's own files begin, in hexadecimal. */
const WORKBOOK = /^(?:504b0304|d0cf11e0)/;
const MOST_COLUMNS = 1000;
/** Empty rows do not count towards the limit, but a file of little else is not read to its end. */
const MOST_LINES = 2 * IMPORT_LIMITS.rows + 100;

const SAMPLE_BYTES = 32 * 1024;

/**
 * What is not Unicode is in the code page of Windows in English and Portuguese, since a few names
 * among numbers are too little for the detector to tell one code page from another.
 */
const decode = (bytes: Buffer) => {
  // The detector takes seconds over a whole file, and learns nothing before the first accent.
  const start = bytes.findIndex((byte) => byte === 0 || byte > 127);
  const from = start < 2 ? 0 : start;
  const unicode = analyse(bytes.subarray(from, from + SAMPLE_BYTES)).find(({ name }) =>
    name.startsWith("UTF-"),
  );
  return iconv.decode(bytes, unicode?.name ?? "windows-1252");
};

/** Only the header is shown to the parser's guess, which titles and decimal commas mislead. */
const delimiterOf = (text: string) => {
  const lines = text
    .slice(0, SAMPLE_BYTES)
    .split("\n")
    .filter((line) => /\p{L}/u.test(line))
    .slice(0, HEADER_WITHIN_ROWS);
  const header = lines[findHeader(lines.map((line) => line.split(/[,;\t|]/, MOST_COLUMNS)))] ?? "";
  return Papa.parse(header, { preview: 1 }).meta.delimiter;
};

/** Two stray quotes make one valid cell of all the rows between them. */
const holdsRows = ({ cells }: Row, delimiter: string, width: number) =>
  cells.some(
    (cell) =>
      cell.includes("\n") && /\d/.test(cell) && cell.split(delimiter, width).length >= width,
  );

/** A file's header and rows as text, or why it has none. */
export const parseTable = (bytes: Buffer): Table | Problem => {
  if (bytes.length > IMPORT_LIMITS.bytes) return fileProblem("tooLarge");
  if (WORKBOOK.test(bytes.toString("hex", 0, 4))) return fileProblem("workbook");
  const text = decode(bytes);
  if (text.includes("\0") || /^\s*(?:%PDF|<[?!a-z]|\{|\[\s*\{)/i.test(text)) {
    return fileProblem("notText");
  }

  const { data, errors, meta } = Papa.parse<string[]>(text.replace(/\r\r\n|\r\n?/g, "\n"), {
    delimiter: delimiterOf,
    newline: "\n",
    preview: MOST_LINES,
  });
  if (data.length >= MOST_LINES) return fileProblem("tooManyRows");
  const badQuote = errors.find(({ type }) => type === "Quotes");
  if (badQuote) return fileProblem("unreadable", { row: (badQuote.row ?? 0) + 1 });

  const filled = data
    .map((cells, index) => ({ number: index + 1, cells }))
    .filter(({ cells }) => cells.some(isFilled));
  const tooWide = filled.find(({ cells }) => cells.length > MOST_COLUMNS);
  if (tooWide) return fileProblem("unreadable", { row: tooWide.number });

  const table = tableOf(filled);
  if (table.rows.length > IMPORT_LIMITS.rows) return fileProblem("tooManyRows");
  const swallowing = table.rows.find((row) => holdsRows(row, meta.delimiter, table.width));
  if (swallowing) return fileProblem("unreadable", { row: swallowing.number });
  const secondHeader = secondHeaderIn(table);
  return secondHeader ? fileProblem("twoTables", { row: secondHeader.number }) : table;
};
