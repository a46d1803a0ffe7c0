import * as z from "zod";
import { LANGUAGES } from "../languages";
import { TEXT_LIMITS, openEnum, requiredText } from "./fields";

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

export const exportQuery = z.object({
  kind: z.enum(["days", "sessions"]).default("days"),
  language: z.enum(LANGUAGES).default("en"),
});
