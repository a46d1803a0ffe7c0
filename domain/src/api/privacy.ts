import * as z from "zod";
import { LANGUAGES } from "../languages";
import { TEXT_LIMITS, requiredText } from "./fields";

const scope = z.enum(["my_data", "team"]);

export const deletionBody = z.object({
  scope,
  closeAccount: z.boolean().optional(),
  /** Required with the scope `team`. */
  confirmName: requiredText(TEXT_LIMITS.teamName).optional(),
});

export const deletionSchema = z.object({
  id: z.string(),
  scope,
  status: z.enum(["received", "done"]),
  createdAt: z.string(),
});
/** The caller's own, newest first. */
export const deletionsAnswer = z.object({ requests: z.array(deletionSchema) });

export const exportQuery = z.object({
  kind: z.enum(["days", "sessions"]).default("days"),
  language: z.enum(LANGUAGES).default("en"),
});
