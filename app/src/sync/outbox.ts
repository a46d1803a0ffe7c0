import { answersSchema } from "@athlete-monitor/domain/api/wellness";
import * as z from "zod";

const common = {
  /** Also the write's id on the server. */
  id: z.string(),
  teamId: z.string(),
  date: z.string(),
  /** When the athlete saved, on the server's clock. */
  updatedAt: z.string(),
  attempts: z.number(),
};

const pendingWriteSchema = z.discriminatedUnion("table", [
  z.object({ ...common, table: z.literal("wellness"), payload: answersSchema }),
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

export const outboxSchema = z.object({
  pending: z.array(pendingWriteSchema),
  setbacks: z.array(setbackSchema),
});
export type Outbox = z.infer<typeof outboxSchema>;

export const EMPTY_OUTBOX: Outbox = { pending: [], setbacks: [] };

const rowOf = (write: PendingWrite) =>
  write.table === "wellness" ? `${write.teamId}/${write.date}` : write.loadId;

/**
 * A newer edit takes the place of a waiting one. It has an id of its own, so a request that is
 * already in flight runs to its end and cannot take the newer edit out with it.
 */
export const withWrite = (outbox: Outbox, write: PendingWrite): Outbox => ({
  ...outbox,
  pending: [...outbox.pending.filter((other) => rowOf(other) !== rowOf(write)), write],
});

export const withFailedAttempt = (outbox: Outbox, id: string): Outbox => ({
  ...outbox,
  pending: outbox.pending.map((write) =>
    write.id === id ? { ...write, attempts: write.attempts + 1 } : write,
  ),
});

/** The server has answered. A write that was replaced meanwhile needs no report. */
export const withAnswer = (outbox: Outbox, id: string, setback: Setback | null): Outbox => {
  if (!outbox.pending.some((write) => write.id === id)) return outbox;
  return {
    pending: outbox.pending.filter((write) => write.id !== id),
    setbacks: setback ? [...outbox.setbacks, setback] : outbox.setbacks,
  };
};

export const withoutSetback = (outbox: Outbox, id: string): Outbox => ({
  ...outbox,
  setbacks: outbox.setbacks.filter((setback) => setback.id !== id),
});
