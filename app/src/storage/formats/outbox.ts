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

const outboxSchema = z.object({
  pending: z.array(pendingWriteSchema),
  setbacks: z.array(setbackSchema),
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
  }),
  rejoin: (current, setAside) => ({
    pending: eachOnce([...setAside.pending, ...current.pending]),
    setbacks: eachOnce([...setAside.setbacks, ...current.setbacks]),
  }),
  isRefetchable: false,
};
