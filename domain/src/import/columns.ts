import { IMPORT_FIELDS, type ImportChoices, type ImportField } from "../api/imports";
import { comparableText } from "../typed";
import { WELLNESS_ITEMS } from "../wellness";
import { isPlainNumber } from "./cells";
import { isTimeHeader, rankOf } from "./headerWords";
import { fileProblem, type Problem } from "./problem";
import type { Column, Table } from "./table";

export type Columns = Partial<Record<ImportField, Column>>;

const LOAD_FIELDS = ["rpe", "minutes"] as const;

/** Of two columns that fit equally well, neither is taken. */
const bestFor = (field: ImportField, candidates: readonly Column[]) => {
  const ranks = candidates.map(({ title, examples }) => rankOf(field, title, examples) ?? Infinity);
  const best = Math.min(...ranks);
  const fitting = candidates.filter((_, index) => ranks[index] === best && best < Infinity);
  return fitting.length === 1 ? fitting[0] : undefined;
};

/** The column for each field: as given, or else by its header. */
export const chooseColumns = (table: Table, given: ImportChoices["columns"] = {}) => {
  const columns: Columns = {};
  let problem: Problem | null = null;
  const holderOf = (column: Column) => IMPORT_FIELDS.find((field) => columns[field] === column);

  for (const field of IMPORT_FIELDS) {
    const value = given[field];
    if (typeof value !== "string") continue;
    const column =
      table.columns.find(({ header }) => header === value) ??
      table.columns.find(({ header }) => comparableText(header) === comparableText(value));
    const holder = column && holderOf(column);
    if (holder) problem ??= fileProblem("sameColumn", { fields: [holder, field], value });
    if (column) columns[field] = column;
    else problem ??= fileProblem("unknownHeader", { fields: [field], value });
  }
  for (const field of IMPORT_FIELDS) {
    if (given[field] !== undefined) continue;
    const free = table.columns.filter(
      (column) => !holderOf(column) && (columns.rpe || !isTimeHeader(column.title)),
    );
    const column = bestFor(field, free);
    if (column) columns[field] = column;
  }
  return { columns, problem };
};

/** A kind of record that has some of its columns needs the rest, or its rows would go unnoticed. */
export const missingColumns = (columns: Columns): Problem | null => {
  const kinds = [WELLNESS_ITEMS, LOAD_FIELDS];
  const begun = kinds.filter((fields) => fields.some((field) => columns[field]));
  const needed: ImportField[] = [
    "date",
    columns.athleteId ? "athleteId" : "athlete",
    ...(begun.length > 0 ? begun : kinds).flat(),
  ];
  const fields = needed.filter((field) => !columns[field]);
  return fields.length > 0 ? fileProblem("missingColumn", { fields }) : null;
};

/** Whether athletes or days run across the top, as in a sheet that is filled in by hand. */
export const isGrid = (
  table: Table,
  columns: Columns,
  isNameOrDate: (header: string) => boolean,
): boolean => {
  const hasAthlete = Boolean(columns.athlete ?? columns.athleteId);
  if (hasAthlete && columns.date) return false;
  if (table.columns.filter(({ title }) => isNameOrDate(title)).length > 1) return true;
  const others = table.columns.filter((column) => column !== columns.date);
  return (
    Object.keys(columns).join() === "date" &&
    others.length > 1 &&
    others.every(({ examples }) => examples.every(isPlainNumber))
  );
};
