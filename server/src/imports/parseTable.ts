import { IMPORT_LIMITS } from "@athlete-monitor/domain/api/imports";
import { fileProblem, type Problem } from "@athlete-monitor/domain/import/problem";
import { isFilled, tableOf, type Row, type Table } from "@athlete-monitor/domain/import/table";
import { analyse } from "chardet";
import iconv from "iconv-lite";
import Papa from "papaparse";

/** How Excel's, Numbers' and LibreOffice's own files begin, in hexadecimal. */
const WORKBOOK = /^(?:504b0304|d0cf11e0)/;
const MOST_COLUMNS = 1000;
/** Empty rows do not count towards the limit, but a file of little else is not read to its end. */
const MOST_LINES = 2 * IMPORT_LIMITS.rows + 100;

const SAMPLE_BYTES = 32 * 1024;

/** A few names among numbers are too little to tell one old code page from another. */
const decode = (bytes: Buffer) => {
  // The detector takes seconds over a whole file, and learns nothing before the first accent.
  const start = bytes.findIndex((byte) => byte === 0 || byte > 127);
  const from = start < 2 ? 0 : start;
  const unicode = analyse(bytes.subarray(from, from + SAMPLE_BYTES)).find(({ name }) =>
    name.startsWith("UTF-"),
  );
  return iconv.decode(bytes, unicode?.name ?? "windows-1252");
};

/** Two stray quotes make one valid cell of all the rows between them. */
const holdsRows = ({ cells }: Row, delimiter: string, width: number) =>
  cells.some((cell) => cell.includes("\n") && cell.split(delimiter, width).length >= width);

/** A file's header and rows as text, or why it has none. */
export const parseTable = (bytes: Buffer): Table | Problem => {
  if (bytes.length > IMPORT_LIMITS.bytes) return fileProblem("tooLarge");
  if (WORKBOOK.test(bytes.toString("hex", 0, 4))) return fileProblem("workbook");
  const text = decode(bytes);
  if (text.includes("\0") || /^\s*(?:%PDF|<[?!a-z]|\{|\[\s*\{)/i.test(text)) {
    return fileProblem("notText");
  }

  const { data, errors, meta } = Papa.parse<string[]>(text.replace(/\r\r?\n?/g, "\n"), {
    // The comma comes last, since it also marks decimals.
    delimitersToGuess: ["\t", ";", "|", ","],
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
  return swallowing ? fileProblem("unreadable", { row: swallowing.number }) : table;
};
