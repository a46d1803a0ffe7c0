import * as z from "zod";
import { WELLNESS_ITEMS } from "../wellness";
import { exactText, idField, openEnum } from "./fields";
import { SESSION_TYPES } from "./sessions";

export const IMPORT_LIMITS = { bytes: 10 * 1024 * 1024, rows: 200_000 } as const;
/** The largest file as base64, and room for the choices. */
export const IMPORT_BODY_LIMIT_BYTES = 4 * Math.ceil(IMPORT_LIMITS.bytes / 3) + 1024 * 1024;
/** How long a request may take to arrive. It is enough for the largest file at 1 Mbit/s. */
export const UPLOAD_LIMIT_MS = 150_000;

// prettier-ignore
export const IMPORT_FIELDS = [
  "date", "athlete", "athleteId", ...WELLNESS_ITEMS, "sleepHours", "rpe", "minutes", "type",
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const DATE_ORDERS = ["dmy", "mdy"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const LONGEST_HEADER = 1000;

const choices = {
  /** The file's bytes, as base64. */
  file: z.base64(),
  /** The file's header for a field, or null for none. A field that is left out is matched by its header. */
  columns: z.partialRecord(z.enum(IMPORT_FIELDS), exactText(LONGEST_HEADER).nullable()).optional(),
  /** The athlete for a name in the file, or null to leave it out. Other names are matched to the roster. */
  athletes: z.record(z.string(), idField.nullable()).optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
};

export const inspectImportBody = z.object(choices);

export const importBody = z.object({
  ...choices,
  /** The answers in which 1 is best. */
  reversed: z.array(z.enum(WELLNESS_ITEMS)).max(WELLNESS_ITEMS.length).optional(),
  /** Answers as an import would, and stores nothing. */
  dryRun: z.boolean().optional(),
});
export type ImportChoices = Omit<z.infer<typeof importBody>, "file" | "dryRun">;

/** Why a file cannot be imported as it is, or with these choices. */
export const FILE_PROBLEMS = [
  "workbook",
  "notText",
  "unreadable",
  "empty",
  "tooLarge",
  "tooManyRows",
  "columnPerAthlete",
  "twoTables",
  "unknownHeader",
  "missingColumn",
  "otherScale",
  "otherUnit",
  "sameColumn",
  "unclearDates",
  "dateOrder",
] as const;
export type FileProblemKind = (typeof FILE_PROBLEMS)[number];

export const fileProblemSchema = z.object({
  kind: openEnum(FILE_PROBLEMS),
  /** The fields that it is about, and the row and cell that show it. */
  fields: z.array(z.string()).default([]),
  row: z.number().nullable().default(null),
  value: z.string().nullable().default(null),
});
export type FileProblem = z.infer<typeof fileProblemSchema>;

/** What the file seems to hold, for a person to settle. */
export const inspectionAnswer = z.object({
  /** Each with its first few different values. */
  headers: z.array(z.object({ header: z.string(), examples: z.array(z.string()) })),
  /** As given, or else as matched. */
  columns: z.partialRecord(z.enum(IMPORT_FIELDS), z.string()),
  rows: z.number(),
  /** One of this product's exports, in which 5 is always best. */
  isOwnExport: z.boolean(),
  /** Each different name, up to 1,000. `suggestedId` is a near match, which is never assumed. */
  names: z.array(
    z.object({
      name: z.string(),
      rows: z.number(),
      athleteId: z.string().nullable(),
      suggestedId: z.string().nullable(),
    }),
  ),
  /** A date that shows it, if day and month cannot be told apart over the whole file. */
  ambiguousDate: z.string().nullable(),
  /** What stops an import with these choices. */
  problem: fileProblemSchema.nullable(),
});
export type Inspection = z.infer<typeof inspectionAnswer>;

export const SKIP_REASONS = [
  "extraCells",
  "noName",
  "unknownAthlete",
  "leftOut",
  "badDate",
  "notBeforeToday",
  "beforeDeletion",
  "missingAnswer",
  "badValue",
  "laterRow",
  "noEffort",
  "noMinutes",
  "nothing",
] as const;

const skippedSchema = z.object({
  /** As a spreadsheet numbers it. A row that holds a check-in and a load can be listed for each. */
  row: z.number(),
  reason: openEnum(SKIP_REASONS),
  field: z.string().optional(),
  value: z.string().optional(),
});
export type Skipped = z.infer<typeof skippedSchema>;

const readCheckInSchema = z.object({
  row: z.number(),
  athleteId: z.string(),
  date: z.string(),
  ...{ sleep: z.number(), fatigue: z.number(), soreness: z.number() },
  ...{ stress: z.number(), mood: z.number(), sleepHours: z.number().nullable() },
});
/** With 5 as the best of every answer. */
export type ReadCheckIn = z.infer<typeof readCheckInSchema>;

const readLoadSchema = z.object({
  row: z.number(),
  athleteId: z.string(),
  date: z.string(),
  type: z.enum(SESSION_TYPES),
  rpe: z.number(),
  minutes: z.number(),
});
export type ReadLoad = z.infer<typeof readLoadSchema>;

const counts = { checkIns: z.number(), ratings: z.number(), alreadyThere: z.number() };
/** The first and last day of what is added, or null with nothing. */
const dates = { from: z.string().nullable(), to: z.string().nullable() };

export const importAnswer = z.object({
  /** Null for a dry run. */
  id: z.string().nullable(),
  ...counts,
  ...dates,
  skipped: z.array(skippedSchema),
  /** The file's first check-ins and loads, as they were read. */
  first: z.object({ checkIns: z.array(readCheckInSchema), loads: z.array(readLoadSchema) }),
});
export type ImportAnswer = z.infer<typeof importAnswer>;

const pastImportSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  /** Null once the author has closed their account. */
  authorName: z.string().nullable(),
  checkIns: z.number(),
  ratings: z.number(),
  ...dates,
  isUndone: z.boolean(),
});
export type PastImport = z.infer<typeof pastImportSchema>;

/** Those that added something, newest first. */
export const importsAnswer = z.object({ imports: z.array(pastImportSchema) });
