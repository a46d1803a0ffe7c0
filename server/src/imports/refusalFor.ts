import { IMPORT_LIMITS } from "@athlete-monitor/domain/api/imports";
import type { Problem } from "@athlete-monitor/domain/import/problem";
import { Refusal } from "../http/refusal";

type Explanation = [field: "file" | "columns" | "dateOrder", message: string];

const explain = ({ kind, fields, row, value }: Problem): Explanation => {
  const named = fields.join(", ");
  const shown = row === null ? `"${value}"` : `row ${row} has "${value}"`;
  switch (kind) {
    case "workbook":
      return ["file", "This is a workbook or an archive. Save the sheet as CSV, and send that"];
    case "notText":
      return ["file", "This is not a CSV file. Save the sheet as CSV, and send that"];
    case "unreadable":
      return [
        "file",
        `Row ${row} has a stray quotation mark or too many cells. Correct it, or save the file again from a spreadsheet`,
      ];
    case "empty":
      return ["file", "The file has no rows. It needs a header, and a row for each day or session"];
    case "tooLarge":
      return [
        "file",
        `The file is larger than ${IMPORT_LIMITS.bytes / 2 ** 20} MB. Split it into several`,
      ];
    case "tooManyRows":
      return [
        "file",
        `The file has more than ${IMPORT_LIMITS.rows.toLocaleString("en")} rows. Split it into several`,
      ];
    case "columnPerAthlete":
      return [
        "file",
        "The file has a column for each athlete or day. It needs a row for each athlete's day or session, with the name and the date in columns of their own",
      ];
    case "twoTables":
      return [
        "file",
        `Row ${row} begins a second table with other columns. Save each as its own file`,
      ];
    case "unknownHeader":
      return ["columns", `The file has no header "${value}". Give one of its headers for ${named}`];
    case "sameColumn":
      return ["columns", `The column "${value}" is given twice (${named}). Give each its own`];
    case "missingColumn":
      return [
        "columns",
        `No single column was found for ${named}. Give the headers in columns. A check-in needs all five answers and a load needs rpe and minutes; to leave out either kind, give null for its columns`,
      ];
    case "otherScale":
      return [
        "file",
        `Another scale is used for ${named} (${shown}). Answers must be 1 to 5 and efforts 0 to 10, and other scales are not converted. Correct any typos, or leave these columns out`,
      ];
    case "otherUnit":
      return [
        "columns",
        `No number for ${named} is above 5 (${shown}), so it seems to be in another unit. Convert the column, or give another`,
      ];
    case "unclearDates":
      return [
        "file",
        `The dates cannot all be read in one way (${shown}). Write them as 2025-03-31`,
      ];
    case "dateOrder":
      return [
        "dateOrder",
        `It is not clear whether the day or the month comes first (${shown}). Give the dateOrder that fits the file, dmy or mdy`,
      ];
  }
};

export const refusalFor = (problem: Problem): Refusal => {
  const [field, message] = explain(problem);
  const isPastLimit = problem.kind === "tooLarge" || problem.kind === "tooManyRows";
  return new Refusal(isPastLimit ? "too_large" : "import_unclear", message, field);
};
