import * as z from "zod";
import type { Format } from "../format";
import {
  answerFields,
  answersFromVersion1,
  shownFromVersion2,
  shownVersionsSchema,
} from "./answers";
import { givenSchema } from "./sessions";

const common = {
  /** Made on the device. The server knows the write by it, and so applies it only once. */
  id: z.string(),
  teamId: z.string(),
  /** The day that it is about, as its author saw it. */
  date: z.string(),
  /** When the user saved, on the server's clock. */
  updatedAt: z.string(),
  attempts: z.number(),
  /** The server received it once, and a restore from a backup has since lost it. */
  isResend: z.boolean().optional(),
};

const ratingSchema = z.union([
  z.object({ rpe: z.number(), minutes: z.number() }),
  z.object({ skipped: z.literal(true) }),
]);
export type RatingPayload = z.infer<typeof ratingSchema>;

const ownSessionSchema = z.object({ type: z.string(), rpe: z.number(), minutes: z.number() });
export type OwnSessionPayload = z.infer<typeof ownSessionSchema>;

// Staff's writes name their session and athletes, because a notice may outlast both.
const namedSession = z.object({
  id: z.string(),
  type: z.string(),
  startTime: z.string().nullable(),
});
const namedAthlete = z.object({ athleteId: z.string(), displayName: z.string() });

/** Each kind of write has its stored shape here, and its behaviour in `sync/writeKinds/`. */
const pendingWriteSchema = z.discriminatedUnion("table", [
  z.object({
    ...common,
    table: z.literal("wellness"),
    payload: z.object(answerFields),
    /** A write stored by version 1 lacks this, and replaces the whole entry. */
    shown: shownVersionsSchema.optional(),
  }),
  z.object({ ...common, table: z.literal("rating"), loadId: z.string(), payload: ratingSchema }),
  z.object({
    ...common,
    table: z.literal("ownSession"),
    sessionId: z.string(),
    /** For a removal, what is removed. */
    payload: ownSessionSchema,
    basedOn: z.string().nullable(),
    isRemoval: z.boolean(),
  }),
  z.object({
    ...common,
    table: z.literal("session"),
    session: namedSession,
    plannedMinutes: z.number(),
    athletes: z.array(namedAthlete),
  }),
  z.object({
    ...common,
    table: z.literal("staffRating"),
    session: namedSession,
    loadId: z.string(),
    athlete: namedAthlete,
    payload: ratingSchema,
    ownShown: givenSchema.nullable(),
  }),
]);
export type PendingWrite = z.infer<typeof pendingWriteSchema>;
export type PendingCheckIn = Extract<PendingWrite, { table: "wellness" }>;
export type PendingRating = Extract<PendingWrite, { table: "rating" }>;
export type PendingOwnSession = Extract<PendingWrite, { table: "ownSession" }>;
export type PendingSession = Extract<PendingWrite, { table: "session" }>;
export type PendingStaffRating = Extract<PendingWrite, { table: "staffRating" }>;
export type StaffWrite = PendingSession | PendingStaffRating;

const noticeFields = { id: z.string(), date: z.string() };
const someAnswers = z.object(answerFields).partial();

/** Tells the user that a save did not become the server's copy as it was, until it is dismissed. */
const saveNoticeSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("refused"),
    id: z.string(),
    code: z.string(),
    message: z.string(),
    write: pendingWriteSchema,
  }),
  // The answers of a write that the user may no longer make are not kept.
  z.object({ ...noticeFields, kind: z.literal("dropped") }),
  // A rating of a session that has since moved to a later day.
  z.object({ ...noticeFields, kind: z.literal("postponed") }),
  // A rating that the server lost together with its session.
  z.object({ ...noticeFields, kind: z.literal("lost"), rating: ratingSchema }),
  // A later save won. It lists what was not kept, unless version 1 stored it.
  z.object({
    ...noticeFields,
    kind: z.literal("superseded"),
    answers: someAnswers.optional(),
    rating: ratingSchema.optional(),
    ownSession: ownSessionSchema.optional(),
  }),
  // It lists what the server kept from another save, which this one's form did not show.
  z.object({ ...noticeFields, kind: z.literal("merged"), answers: someAnswers }),
  // A save of an own session that staff had corrected, or that had been removed.
  z.object({
    ...noticeFields,
    kind: z.enum(["ownCorrected", "ownRemoved"]),
    ownSession: ownSessionSchema,
  }),
  // What became of one of staff's writes. Those of one session are shown together.
  z.object({
    ...noticeFields,
    kind: z.literal("session"),
    teamId: z.string(),
    table: z.enum(["session", "staffRating"]),
    updatedAt: z.string(),
    session: namedSession,
    reason: z.enum([
      "athleteRatedLater",
      "staffRatedLater",
      "postponed",
      "sessionGone",
      "athleteGone",
      "refused",
    ]),
    refusal: z.object({ code: z.string(), message: z.string() }).optional(),
    /** A rating is left out if its athlete may have deleted their data. */
    athletes: z.array(namedAthlete.extend({ rating: ratingSchema.optional() })),
  }),
  z.object({ kind: z.literal("noLongerStaff"), id: z.string(), count: z.number() }),
]);
export type SaveNotice = z.infer<typeof saveNoticeSchema>;
export type SessionNotice = Extract<SaveNotice, { kind: "session" }>;

const deliveredSchema = z.object({ write: pendingWriteSchema, at: z.string() });
export type Delivered = z.infer<typeof deliveredSchema>;

const outboxSchema = z.object({
  pending: z.array(pendingWriteSchema),
  notices: z.array(saveNoticeSchema),
  /** What the server has received, kept in case the server is restored from a backup. */
  delivered: z.array(deliveredSchema).default([]),
  /** The days whose saves were resent after a restore, until the athlete dismisses that news. */
  resentDates: z.array(z.string()).default([]),
  /** The user's last deletion request, which a restored server may have forgotten. */
  dataDeletedAt: z.string().nullable().default(null),
  /** For staff: the last deletion of a member's data that this device has dealt with. */
  teamErasedAt: z.string().nullable(),
});
export type Outbox = z.infer<typeof outboxSchema>;

const readableItems = <Item>(schema: z.ZodType<Item>) =>
  z
    .array(z.unknown())
    .catch([])
    .transform((items) => items.flatMap((item) => schema.safeParse(item).data ?? []));

// A step must pass on a write that it does not recognise, so that `salvage` can keep the others.
const eachThatFits = (step: z.ZodType) => z.array(step.or(z.unknown())).or(z.unknown());
const writeFromVersion1 = z.looseObject({ payload: answersFromVersion1 });

export const outboxFormat: Format<Outbox> = {
  version: 4,
  migrations: {
    1: z.object({
      pending: eachThatFits(writeFromVersion1).optional(),
      setbacks: eachThatFits(z.looseObject({ write: writeFromVersion1 })).optional(),
    }),
    2: z
      .looseObject({
        pending: eachThatFits(shownFromVersion2).optional(),
        setbacks: eachThatFits(z.looseObject({ write: shownFromVersion2 })).optional(),
        delivered: eachThatFits(z.looseObject({ write: shownFromVersion2 })).optional(),
      })
      .transform(({ setbacks: notices, putBack: resentDates, ...rest }) => ({
        ...rest,
        notices,
        resentDates,
      })),
    3: z.looseObject({}).transform((outbox) => ({ ...outbox, teamErasedAt: null })),
  },
  schema: outboxSchema,
  salvage: z.object({
    pending: readableItems(pendingWriteSchema),
    notices: readableItems(saveNoticeSchema),
    delivered: readableItems(deliveredSchema),
    resentDates: readableItems(z.string()),
    dataDeletedAt: z.string().nullable().catch(null),
    teamErasedAt: z.string().nullable().catch(null),
  }),
  isRefetchable: false,
};
