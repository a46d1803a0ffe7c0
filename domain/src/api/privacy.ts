import * as z from "zod";
import { LANGUAGES } from "../languages";
import { TEXT_LIMITS, dateField, idField, openEnum, requiredText } from "./fields";

export const DELETION_SCOPES = ["my_data", "team"] as const;
export const DELETION_STATUSES = ["received", "done"] as const;

export const deletionBody = z.object({
  scope: z.enum(DELETION_SCOPES),
  closeAccount: z.boolean().optional(),
  /** Required with the scope `team`. */
  confirmName: requiredText(TEXT_LIMITS.teamName).optional(),
});

export const deletionSchema = z.object({
  id: z.string(),
  scope: openEnum(DELETION_SCOPES),
  status: openEnum(DELETION_STATUSES),
  createdAt: z.string(),
});
/** The caller's own, newest first. */
export const deletionsAnswer = z.object({ requests: z.array(deletionSchema) });

export const EXPORT_KINDS = ["days", "sessions", "notes"] as const;

export const exportQuery = z
  .object({
    kind: z.enum(EXPORT_KINDS).default("days"),
    language: z.enum(LANGUAGES).default("en"),
    athlete: idField.optional(),
    group: idField.optional(),
    from: dateField.optional(),
    to: dateField.optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ["to"],
    message: "must not be before from",
    params: { problem: "endsEarly" },
  })
  .refine(({ athlete, group }) => !(athlete && group), {
    path: ["group"],
    message: "cannot be given together with athlete",
  })
  .refine(({ kind, athlete }) => kind !== "notes" || athlete !== undefined, {
    path: ["athlete"],
    message: "is required with kind=notes",
  });
export type ExportQuery = z.output<typeof exportQuery>;
