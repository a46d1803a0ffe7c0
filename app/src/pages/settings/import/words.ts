import { isOneOf } from "@athlete-monitor/domain/api/fields";
import {
  FILE_PROBLEMS,
  IMPORT_FIELDS,
  IMPORT_LIMITS,
  SKIP_REASONS,
  type FileProblem,
  type PastImport,
} from "@athlete-monitor/domain/api/imports";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import type { TFunction } from "i18next";
import type { Formats } from "../../../locales/useFormats";
import { wordFor } from "../../../locales/wordFor";

const LIMITS = { megabytes: IMPORT_LIMITS.bytes / 2 ** 20, rows: IMPORT_LIMITS.rows };
const LONGEST_CELL = 60;

export const joinParts = (parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(" · ");

/** Text from the file, cut to a length that a screen can hold. */
export const shorten = (text: string) =>
  text.length > LONGEST_CELL ? `${[...text].slice(0, LONGEST_CELL).join("")}…` : text;

export const fieldWord = (t: TFunction, field: string) =>
  wordFor(IMPORT_FIELDS, field, (known) =>
    isOneOf(WELLNESS_ITEMS, known) ? t(`items.${known}.name`) : t(`imports.fields.${known}`),
  );

export const reasonWords = (t: TFunction, reason: string) =>
  wordFor(SKIP_REASONS, reason, (known) => t(`imports.reasons.${known}`));

/** "Row 12 · Mood · “7”" */
export const placeWords = (t: TFunction, { row, fields, value }: Omit<FileProblem, "kind">) =>
  joinParts([
    row !== null && t("imports.row", { row }),
    fields.map((field) => fieldWord(t, field)).join(", "),
    value && t("imports.quoted", { text: shorten(value) }),
  ]);

export const problemWords = (t: TFunction, problem: FileProblem) =>
  [
    placeWords(t, problem),
    wordFor(FILE_PROBLEMS, problem.kind, (known) => t(`imports.problems.${known}`, LIMITS)),
  ]
    .filter(Boolean)
    .join("\n");

type Added = Pick<PastImport, "checkIns" | "ratings" | "from" | "to">;

export const addedWords = (t: TFunction, { checkIns, ratings }: Added) =>
  joinParts([
    checkIns > 0 && t("imports.checkIns", { count: checkIns }),
    ratings > 0 && t("imports.loads", { count: ratings }),
  ]);

export const daysWords = (t: TFunction, { dayAndMonth }: Formats, { from, to }: Added) => {
  if (!from || !to) return undefined;
  if (from === to) return dayAndMonth(from);
  return t("imports.dates", { from: dayAndMonth(from), to: dayAndMonth(to) });
};
