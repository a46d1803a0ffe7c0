import * as z from "zod";
import { STATUSES } from "../statuses";
import { TEXT_LIMITS, dateField, idParams, openEnum, optionalText } from "./fields";

/** The card's `statusVersion` that the form showed. If it has changed since, the answer is 409. */
const basedOn = z.string().max(60).optional();

export const statusBody = z.object({
  status: z.enum(STATUSES),
  /** The default is today, or the first day of an absence in force that this one replaces. */
  from: dateField.optional(),
  /** Its last day. */
  until: dateField.nullish(),
  note: optionalText(TEXT_LIMITS.statusNote),
  /** For an absence: the first day of the one that it corrects, whether or not the two overlap. */
  corrects: dateField.optional(),
  /** `available` ends today's absence too, unless this is true. */
  keepsAbsence: z.boolean().optional(),
  basedOn,
});

export const absenceParams = idParams.extend({ from: dateField });
export const removeAbsenceBody = z.object({ basedOn }).nullish();

/** A whole period, as a form holds it. */
export const statusForm = statusBody
  .omit({ basedOn: true, keepsAbsence: true })
  .extend({ from: dateField, until: dateField.nullable() })
  .refine(({ from, until }) => from <= (until ?? from), {
    path: ["until"],
    params: { problem: "endsEarly" },
  });

export const statusPeriodSchema = z.object({
  status: openEnum(STATUSES),
  from: z.string(),
  until: z.string().nullable(),
  note: z.string().nullable(),
});
