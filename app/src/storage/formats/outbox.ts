import * as z from "zod";
import type { Format } from "../format";
import { answerFields, answersFromVersion1, sightSchema } from "./answers";

const common = {
  /** Also the write's id on the server. */
  id: z.string(),
  teamId: z.string(),
  date: z.string(),
  /** When the athlete saved, on the server's clock. */
  updatedAt: z.string(),
  attempts: z.number(),
  /** The server took it once, and has since lost it. */
  isResend: z.boolean().optional(),
};

const ratingSchema = z.union([
  z.object({ rpe: z.number(), minutes: z.number() }),
  z.object({ skipped: z.literal(true) }),
]);
export type RatingPayload = z.infer<typeof ratingSchema>;

const pendingWriteSchema = z.discriminatedUnion("table", [
  z.object({
    ...common,
    table: z.literal("wellness"),
    payload: z.object(answerFields),
    /** Version 1 did not record it. Such a write replaces the entry whole, as it always would have. */
    sight: sightSchema.optional(),
  }),
  z.object({ ...common, table: z.literal("rating"), loadId: z.string(), payload: ratingSchema }),
]);
export type PendingWrite = z.infer<typeof pendingWriteSchema>;
export type PendingCheckIn = Extract<PendingWrite, { table: "wellness" }>;
export type PendingRating = Extract<PendingWrite, { table: "rating" }>;

const notice = { id: z.string(), date: z.string() };
const someAnswers = z.object(answerFields).partial();

/** Writes that did not become the server's copy as they were. Each stays until it is dismissed. */
const setbackSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("refused"),
    id: z.string(),
    code: z.string(),
    message: z.string(),
    write: pendingWriteSchema,
  }),
  // The answers of a write that the user may no longer make are not kept.
  z.object({ ...notice, kind: z.literal("dropped") }),
  // A rating of a session that has since moved to a later day.
  z.object({ ...notice, kind: z.literal("postponed") }),
  // A rating that the server lost together with its session.
  z.object({ ...notice, kind: z.literal("lost"), rating: ratingSchema }),
  // With what was not kept, which version 1 did not record.
  z.object({
    ...notice,
    kind: z.literal("superseded"),
    answers: someAnswers.optional(),
    rating: ratingSchema.optional(),
  }),
  // With what the server kept from a save that this one's form did not show.
  z.object({ ...notice, kind: z.literal("merged"), answers: someAnswers }),
]);
export type Setback = z.infer<typeof setbackSchema>;

const deliveredSchema = z.object({ write: pendingWriteSchema, at: z.string() });
export type Delivered = z.infer<typeof deliveredSchema>;

const outboxSchema = z.object({
  pending: z.array(pendingWriteSchema),
  setbacks: z.array(setbackSchema),
  /** What the server has taken, kept in case it is restored from a backup. */
  delivered: z.array(deliveredSchema).default([]),
  /** The days whose saves were put back after a restore, until the athlete has read that. */
  putBack: z.array(z.string()).default([]),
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

const eachOnce = <Item extends { id: string }>(items: Item[]) => [
  ...new Map(items.map((item) => [item.id, item])).values(),
];

export const outboxFormat: Format<Outbox> = {
  version: 2,
  migrations: {
    1: z.object({
      pending: eachThatFits(writeFromVersion1).optional(),
      setbacks: eachThatFits(z.looseObject({ write: writeFromVersion1 })).optional(),
    }),
  },
  schema: outboxSchema,
  salvage: z.object({
    pending: readableItems(pendingWriteSchema),
    setbacks: readableItems(setbackSchema),
    delivered: readableItems(deliveredSchema),
    putBack: readableItems(z.string()),
    dataDeletedAt: z.string().nullable().catch(null),
  }),
  rejoin: (current, setAside) => ({
    pending: eachOnce([...setAside.pending, ...current.pending]),
    setbacks: eachOnce([...setAside.setbacks, ...current.setbacks]),
    delivered: [...setAside.delivered, ...current.delivered],
    putBack: [...new Set([...setAside.putBack, ...current.putBack])],
    dataDeletedAt: current.dataDeletedAt ?? setAside.dataDeletedAt,
  }),
  isRefetchable: false,
};
