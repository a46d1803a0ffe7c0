import * as z from "zod";
import { daysBetween } from "../calendar";
import { MINUTES_RANGE, RPE_RANGE } from "../load";
import {
  dateField,
  idField,
  instantField,
  openEnum,
  queuedWriteFields,
  wholeNumber,
} from "./fields";
import { SESSION_TYPES, ownLoadSchema } from "./sessions";

const MOST_DAYS_LISTED = 731;

export const ownSessionFields = z.object({
  date: dateField,
  type: z.enum(SESSION_TYPES),
  rpe: wholeNumber(RPE_RANGE),
  minutes: wholeNumber(MINUTES_RANGE),
});

export const ownSessionBody = ownSessionFields.extend({
  ...queuedWriteFields,
  /** The `updatedAt` that the form showed, or null. A correction by staff that it did not show stays. */
  basedOn: instantField.nullish(),
});

export const removeOwnSessionBody = z.object(queuedWriteFields).nullish();

/** For staff: only what is to change. */
export const ownSessionChangeBody = ownSessionFields.partial();

export const athleteSessionParams = z.object({ id: idField, sessionId: idField });

export const ownSessionSchema = z.object({
  id: z.string(),
  date: z.string(),
  type: openEnum(SESSION_TYPES),
  rpe: z.number(),
  minutes: z.number(),
  load: z.number(),
  updatedAt: z.string(),
  /** Staff made the last change. */
  isByStaff: z.boolean(),
  /** Only if it came from a file, and has not been changed since. */
  isImported: z.boolean().optional(),
});
export type OwnSession = z.infer<typeof ownSessionSchema>;

/** `session` is null once it has been removed. */
export const ownSessionAnswer = z.object({
  applied: z.boolean(),
  session: ownSessionSchema.nullable(),
});

export const ownSessionsQuery = z
  .object({ from: dateField, to: dateField })
  .refine(({ from, to }) => from <= to && daysBetween(from, to) < MOST_DAYS_LISTED, {
    path: ["to"],
    message: `must be within the ${MOST_DAYS_LISTED} days that start on from`,
  });

/** Newest date first. */
export const ownSessionsAnswer = z.object({ sessions: z.array(ownSessionSchema) });

/** The athlete's sessions from 27 days ago, and the team's to 7 days ahead, so that a phone can prompt offline. */
export const ownLoadsAnswer = z.object({
  loads: z.array(ownLoadSchema),
  ownSessions: z.array(ownSessionSchema).default([]),
});
