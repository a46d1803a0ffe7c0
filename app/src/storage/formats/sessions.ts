import type { OwnSession } from "@athlete-monitor/domain/api/ownSessions";
import type { Session, SessionLoad } from "@athlete-monitor/domain/api/sessions";
import * as z from "zod";
import type { FieldsOf } from "../format";

/** A rating as the server describes it. A null `rpe` is "did not take part". */
export const givenSchema = z.object({ rpe: z.number().nullable(), minutes: z.number() });

export const sessionFacts = {
  date: z.string(),
  type: z.string(),
  startTime: z.string().nullable(),
  plannedMinutes: z.number(),
};

export const loadSchema = z.object({
  id: z.string(),
  athleteId: z.string(),
  rpe: z.number().nullable(),
  minutes: z.number(),
  load: z.number(),
  status: z.string(),
  updatedAt: z.string().nullable(),
  isByStaff: z.boolean(),
  isDisputed: z.boolean(),
  overruled: givenSchema.nullable(),
} satisfies FieldsOf<SessionLoad>);

export const sessionSchema = z.object({
  id: z.string(),
  ...sessionFacts,
  loads: z.array(loadSchema.extend({ displayName: z.string() })),
} satisfies FieldsOf<Session>);

export const ownSessionSchema = z.object({
  id: z.string(),
  date: z.string(),
  type: z.string(),
  rpe: z.number(),
  minutes: z.number(),
  load: z.number(),
  updatedAt: z.string(),
  isByStaff: z.boolean(),
  isImported: z.boolean().optional(),
} satisfies FieldsOf<OwnSession>);
