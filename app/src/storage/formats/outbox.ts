import type { Answers } from "@athlete-monitor/domain/api/wellness";
import * as z from "zod";
import type { FieldsOf, Format } from "../format";

const common = {
  /** Also the write's id on the server. */
  id: z.string(),
  teamId: z.string(),
  date: z.string(),
  /** When the athlete saved, on the server's clock. */
  updatedAt: z.string(),
  attempts: z.number(),
};

// No limits: whether answers are acceptable is for the server to say, in a refusal that shows them.
const checkInPayloadSchema = z.object({
  sleep: z.number(),
  fatigue: z.number(),
  soreness: z.number(),
  stress: z.number(),
  mood: z.number(),
  sleepHours: z.number(),
  painArea: z.string().nullable(),
  comment: z.string().nullable(),
} satisfies FieldsOf<Answers>);

const pendingWriteSchema = z.discriminatedUnion("table", [
  z.object({ ...common, table: z.literal("wellness"), payload: checkInPayloadSchema }),
  z.object({
    ...common,
    table: z.literal("rating"),
    loadId: z.string(),
    payload: z.union([
      z.object({ rpe: z.number(), minutes: z.number() }),
      z.object({ skipped: z.literal(true) }),
    ]),
  }),
]);
export type PendingWrite = z.infer<typeof pendingWriteSchema>;
export type RatingPayload = Extract<PendingWrite, { table: "rating" }>["payload"];

/** Writes that did not become the server's copy. Each stays until the athlete dismisses it. */
const setbackSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("refused"),
    id: z.string(),
    code: z.string(),
    message: z.string(),
    write: pendingWriteSchema,
  }),
  // The answers of a write that the user may no longer make are not kept.
  z.object({ kind: z.enum(["dropped", "superseded"]), id: z.string(), date: z.string() }),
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

export const outboxFormat: Format<Outbox> = {
  version: 1,
  // A step must pass on a write that it does not recognise, so that `salvage` can keep the others.
  migrations: {},
  schema: outboxSchema,
  salvage: z.object({
    pending: readableItems(pendingWriteSchema),
    setbacks: readableItems(setbackSchema),
  }),
  isRefetchable: false,
};
