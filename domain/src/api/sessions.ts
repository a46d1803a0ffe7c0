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
import { groupSchema } from "./groups";
import { statusPeriodSchema } from "./statuses";

export const SESSION_TYPES = ["training", "match", "gym", "rehab", "other"] as const;
export type SessionType = (typeof SESSION_TYPES)[number];
export const LOAD_STATUSES = ["pending", "rated", "skipped"] as const;
export type LoadStatus = (typeof LOAD_STATUSES)[number];
export const SESSION_MAX_ATHLETES = 1000;
export const SESSIONS_PAGE_SIZE = 30;

const planFields = z.object({
  date: dateField,
  type: z.enum(SESSION_TYPES),
  /** On the team's clock. */
  startTime: timeField.nullish(),
  plannedMinutes: wholeNumber(MINUTES_RANGE),
  athleteIds: z.array(idField).min(1).max(SESSION_MAX_ATHLETES),
});
/** The caller's `id` makes a second save harmless. With a `writeId`, it is a queued write. */
export const newSessionBody = planFields.extend({ id: idField.optional(), ...queuedWriteFields });

const someAthletes = z.array(idField).max(SESSION_MAX_ATHLETES).optional();

export const sessionBody = planFields.extend({
  /**
   * Makes the change a postponement, which clears every answer. It lists the athletes whose answers
   * the caller knows of, and is refused if anyone else has answered.
   */
  clearsAnswersOf: someAthletes,
});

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
  /** From staff: the athlete's own rating that the form showed, or null. Any other that differs is then disputed. */
  ownShown: z
    .object({ rpe: wholeNumber(RPE_RANGE).nullable(), minutes: wholeNumber(MINUTES_RANGE) })
    .nullish(),
  /** The session's date as the form showed it. An answer for a day from which it was postponed does not count. */
  sessionDate: dateField.optional(),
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
  /** Staff's entry was made without sight of the athlete's own, and none has followed it. */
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
/** With `to`, newest date first. With only `from`, the soonest is first. */
export const sessionListQuery = sessionsQuery.extend({
  from: dateField.optional(),
  to: dateField.optional(),
});
export const sessionsAnswer = z.object({
  sessions: z.array(sessionSummarySchema),
  nextOffset: z.number().nullable(),
});

export const ownLoadSchema = sessionLoadSchema.extend(sessionFacts);
export type OwnLoad = z.infer<typeof ownLoadSchema>;

/** How many days back and ahead a staff device keeps the team's sessions. */
export const PITCH_SIDE_DAYS = 7;

/** The active athletes by name, with their statuses, and the sessions from `from` to `to`, newest first. */
export const pitchSideAnswer = z.object({
  from: z.string(),
  to: z.string(),
  athletes: z.array(
    z.object({
      athleteId: z.string(),
      displayName: z.string(),
      statuses: z.array(statusPeriodSchema),
    }),
  ),
  groups: z.array(groupSchema),
  sessions: z.array(sessionSchema),
});
export type PitchSide = z.infer<typeof pitchSideAnswer>;
