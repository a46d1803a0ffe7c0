import {
  IMPORT_FIELDS,
  type DateOrder,
  type ImportChoices,
  type ImportField,
  type Inspection,
} from "@athlete-monitor/domain/api/imports";
import { WELLNESS_ITEMS, type WellnessItem } from "@athlete-monitor/domain/wellness";

export type Columns = NonNullable<ImportChoices["columns"]>;
export type End = "best" | "worst";

/** What the coach has said about a file. */
export interface Choices {
  /** Every field, once one has been changed. Until then they are as matched. */
  columns?: Columns;
  athletes: ReadonlyMap<string, string | null>;
  dateOrder?: DateOrder;
  /** What 5 means in each answer. */
  fives: Partial<Record<WellnessItem, End>>;
}

export const NO_CHOICES: Choices = { athletes: new Map(), fives: {} };

/** Takes the header from any other field, and drops what was said about a column that has changed. */
export const withColumn = (
  choices: Choices,
  before: Columns,
  chosen: { field: ImportField; header: string | null },
): Choices => {
  const headerOf = (field: ImportField) => {
    if (field === chosen.field) return chosen.header;
    return before[field] === chosen.header ? null : (before[field] ?? null);
  };
  const isKept = (field: ImportField) => headerOf(field) === (before[field] ?? null);
  return {
    columns: Object.fromEntries(IMPORT_FIELDS.map((field) => [field, headerOf(field)])),
    athletes: isKept("athlete") && isKept("athleteId") ? choices.athletes : new Map(),
    dateOrder: isKept("date") ? choices.dateOrder : undefined,
    fives: Object.fromEntries(
      WELLNESS_ITEMS.filter(isKept).map((item) => [item, choices.fives[item]]),
    ),
  };
};

/** The answers of which the coach must say what 5 means. */
export const itemsToAsk = ({ isOwnExport, columns }: Inspection): WellnessItem[] =>
  isOwnExport ? [] : WELLNESS_ITEMS.filter((item) => columns[item] !== undefined);

export const countOpenQuestions = (inspection: Inspection, { fives, dateOrder }: Choices) =>
  itemsToAsk(inspection).filter((item) => !fives[item]).length +
  (inspection.ambiguousDate !== null && !dateOrder ? 1 : 0);

/** An ambiguous date is a question on the page, and no fault of the file. */
export const faultOf = ({ problem, ambiguousDate }: Inspection) =>
  problem?.kind === "dateOrder" && ambiguousDate !== null ? null : problem;

export const toRequest = ({ columns, athletes, dateOrder, fives }: Choices): ImportChoices => ({
  columns,
  athletes: Object.fromEntries(athletes),
  dateOrder,
  reversed: WELLNESS_ITEMS.filter((item) => fives[item] === "worst"),
});
