import * as z from "zod";
import { STATUSES } from "../statuses";
import { TEXT_LIMITS, dateField, openEnum, optionalText } from "./fields";

export const statusBody = z.object({
  status: z.enum(STATUSES),
  /** The default is today. */
  from: dateField.optional(),
  /** Its last day. */
  until: dateField.nullish(),
  note: optionalText(TEXT_LIMITS.statusNote),
  /** The card's `statusVersion` that the form showed. If it has changed since, the answer is 409. */
  basedOn: z.string().max(60).optional(),
});

/** A whole period, as a form holds it. */
export const statusForm = statusBody
  .omit({ basedOn: true })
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
