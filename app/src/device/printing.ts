export interface PrintedCell {
  text: string;
  /** How many columns it covers. */
  span?: number;
  shade?: "dark" | "light";
  /** It is the first of a set of columns, and has a rule before it. */
  startsSet?: boolean;
}

/** A table for paper. The first cell of each row names it. */
export interface Printout {
  title: string;
  /** These stand under the title. The title, they and `head` are on every page. */
  lines: string[];
  head: PrintedCell[][];
  /** The first row sums up the others. */
  rows: PrintedCell[][];
}

/** Opens the print dialog. Null on a phone, where the app does not print. */
export const startPrinting: (() => void) | null = null;

/** While `build` is given, its table is what gets printed, however the printing is started. */
export const usePrintout: (build: (() => Printout) | null) => void = () => {};
