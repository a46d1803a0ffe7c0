import * as z from "zod";
import { MINUTES_RANGE, RPE_RANGE } from "../load";
import {
  dateField,
  idField,
  instantField,
  openEnum,
  queuedWriteFields,
  timeField,
  wholeNumber,
} from "./fields";

export const SESSION_TYPES = ["training", "match", "gym", "rehab", "other"] as const;
export type SessionType = (typeof SESSION_TYPES)[number];
export const LOAD_STATUSES = ["pending", "rated", "skipped"] as const;
export type LoadStatus = (typeof LOAD_STATUSES)[number];
export const SESSION_MAX_ATHLETES = 1000;
export const SESSIONS_PAGE_SIZE = 30;

export const sessionBody = z.object({
  date: dateField,
  type: z.enum(SESSION_TYPES),
  /** On the team's clock. */
  startTime: timeField.nullish(),
  plannedMinutes: wholeNumber(MINUTES_RANGE),
  athleteIds: z.array(idField).min(1).max(SESSION_MAX_ATHLETES),
});
/** The caller's `id` makes a second save harmless. */
export const newSessionBody = sessionBody.extend({ id: idField.optional() });

const someAthletes = z.array(idField).max(SESSION_MAX_ATHLETES).optional();
/** Only what is to change, so that a colleague's changes to the rest stay. */
export const sessionChangeBody = sessionBody
  .omit({ athleteIds: true })
  .partial()
  .extend({ addAthleteIds: someAthletes, removeAthleteIds: someAthletes });

const ratingFields = z.object({
  rpe: wholeNumber(RPE_RANGE).optional(),
  minutes: wholeNumber(MINUTES_RANGE).optional(),
  skipped: z.boolean().optional(),
  /** The `updatedAt` that the form showed. If given, a rating that has changed since is a 409. */
  basedOn: instantField.nullish(),
});

/** Either `rpe` and `minutes`, or `skipped: true`. */
export const ratingBody = ratingFields.extend(queuedWriteFields).superRefine((rating, context) => {
  const refuse = (field: string, message: string) =>
    context.addIssue({ code: "custom", path: [field], message });
  if (rating.skipped && rating.rpe !== undefined) refuse("rpe", "a skipped session has no effort");
  if (!rating.skipped && rating.rpe === undefined) refuse("rpe", "is required");
  if (!rating.skipped && rating.minutes === undefined) refuse("minutes", "is required");
});

export const sessionLoadSchema = z.object({
  id: z.string(),
  athleteId: z.string(),
  rpe: z.number().nullable(),
  minutes: z.number(),
  load: z.number(),
  status: openEnum(LOAD_STATUSES),
  /** Null until someone rates or skips it. */
  updatedAt: z.string().nullable(),
  /** Staff entered what stands. */
  isByStaff: z.boolean(),
  /** The athlete's own arrived after staff's, and no staff entry has followed it. */
  isDisputed: z.boolean(),
  /** What the athlete gave, while staff's differing entry stands. A null `rpe` is a skip. */
  overruled: z.object({ rpe: z.number().nullable(), minutes: z.number() }).nullable(),
});
export type SessionLoad = z.infer<typeof sessionLoadSchema>;

export const ratingAnswer = z.object({ applied: z.boolean(), sessionLoad: sessionLoadSchema });

const sessionFacts = {
  date: z.string(),
  type: openEnum(SESSION_TYPES),
  startTime: z.string().nullable(),
  plannedMinutes: z.number(),
};

export const sessionSchema = z.object({
  id: z.string(),
  ...sessionFacts,
  loads: z.array(sessionLoadSchema.extend({ displayName: z.string() })),
});
export type Session = z.infer<typeof sessionSchema>;

const sessionSummarySchema = z.object({
  id: z.string(),
  ...sessionFacts,
  athletes: z.number(),
  unrated: z.number(),
  disputed: z.number(),
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

export const sessionsQuery = z.object({
  offset: z.coerce.number<number>().int().min(0).max(1_000_000).default(0),
});
/** Newest date first. */
export const sessionsAnswer = z.object({
  sessions: z.array(sessionSummarySchema),
  nextOffset: z.number().nullable(),
});

export const ownLoadSchema = sessionLoadSchema.extend(sessionFacts);
export type OwnLoad = z.infer<typeof ownLoadSchema>;
/** The athlete's sessions from 27 days ago to 7 days ahead, so that a phone can prompt offline. */
export const ownLoadsAnswer = z.object({ loads: z.array(ownLoadSchema) });
