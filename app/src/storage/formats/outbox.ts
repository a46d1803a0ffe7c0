import * as z from "zod";
import type { Format } from "../format";
import {
  answerFields,
  answersFromVersion1,
  shownFromVersion2,
  shownVersionsSchema,
} from "./answers";

const common = {
  /** Made on the device. The server knows the write by it, and so applies it only once. */
  id: z.string(),
  teamId: z.string(),
  date: z.string(),
  /** When the athlete saved, on the server's clock. */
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
]);
export type PendingWrite = z.infer<typeof pendingWriteSchema>;
export type PendingCheckIn = Extract<PendingWrite, { table: "wellness" }>;
export type PendingRating = Extract<PendingWrite, { table: "rating" }>;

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
  }),
  // It lists what the server kept from another save, which this one's form did not show.
  z.object({ ...noticeFields, kind: z.literal("merged"), answers: someAnswers }),
]);
export type SaveNotice = z.infer<typeof saveNoticeSchema>;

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
  version: 3,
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
  },
  schema: outboxSchema,
  salvage: z.object({
    pending: readableItems(pendingWriteSchema),
    notices: readableItems(saveNoticeSchema),
    delivered: readableItems(deliveredSchema),
    resentDates: readableItems(z.string()),
    dataDeletedAt: z.string().nullable().catch(null),
  }),
  isRefetchable: false,
};
