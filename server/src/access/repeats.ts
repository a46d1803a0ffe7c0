import { REPEAT_KEY_HEADER, idField } from "@athlete-monitor/domain/api/fields";
import { HOUR_MS, MINUTE_MS } from "@athlete-monitor/domain/calendar";
import type { FastifyRequest } from "fastify";
import type { Context } from "../context/context";
import { Refusal, invalidField } from "../http/refusal";
import { seal, unseal } from "./seal";
import { hashToken } from "./signIns";

// An answer can hold tokens or a note, and is kept only sealed with the key and the request. The
// key also stands in for the token, which a closed account or a sign-out no longer has.

const REMEMBERED_MS = HOUR_MS;
/** After this, a write that has no answer is taken to have died with its server. */
const LONGEST_WRITE_MS = MINUTE_MS;

const keyOf = ({ method, headers }: FastifyRequest) => {
  const given = ["GET", "HEAD"].includes(method) ? undefined : headers[REPEAT_KEY_HEADER];
  if (given === undefined) return undefined;
  const { data: key } = idField.safeParse(given);
  if (!key) throw invalidField(REPEAT_KEY_HEADER, "must be a UUID");
  return key;
};

/** The earlier write with this request's key, if there is one. */
export const findEarlier = async ({ db, now }: Context, request: FastifyRequest) => {
  const key = keyOf(request);
  if (!key) return undefined;
  return db
    .selectFrom("answeredWrites")
    .select("answer")
    .where("keyHash", "=", hashToken(key))
    .where("expiresAt", ">", now())
    .executeTakeFirst();
};

/** Runs a write, unless its key has been used: then it gives the answer of that time. */
export const answerOnce = async (
  { transact, now }: Context,
  request: FastifyRequest,
  write: () => Promise<unknown>,
): Promise<unknown> => {
  const key = keyOf(request);
  if (!key) return write();
  const keyHash = hashToken(key);
  const secret = JSON.stringify([key, request.method, request.url, request.body]);
  const stillRunning = () => new Refusal("still_running", "This write is under way. Ask again");

  if (request.earlier) {
    if (request.earlier.answer === null) throw stillRunning();
    const answer = unseal(request.earlier.answer, secret);
    if (answer === undefined) throw invalidField(REPEAT_KEY_HEADER, "was used for another request");
    return JSON.parse(answer);
  }

  const claim = { answer: null, expiresAt: now() + LONGEST_WRITE_MS };
  await transact((trx) =>
    trx
      .insertInto("answeredWrites")
      .values({ keyHash, ...claim })
      .onConflict((conflict) =>
        conflict
          .column("keyHash")
          .doUpdateSet(claim)
          .where("answeredWrites.expiresAt", "<=", now()),
      )
      .returning("keyHash")
      .executeTakeFirstOrThrow(stillRunning),
  );
  const answer = await write().catch(async (error: unknown) => {
    await transact((trx) =>
      trx.deleteFrom("answeredWrites").where("keyHash", "=", keyHash).execute(),
    );
    throw error;
  });
  const kept = { answer: seal(JSON.stringify(answer), secret), expiresAt: now() + REMEMBERED_MS };
  await transact((trx) =>
    trx.updateTable("answeredWrites").set(kept).where("keyHash", "=", keyHash).execute(),
  );
  return answer;
};
