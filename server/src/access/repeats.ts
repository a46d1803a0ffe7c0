import { REPEAT_KEY_HEADER, idField } from "@athlete-monitor/domain/api/fields";
import { DAY_MS } from "@athlete-monitor/domain/calendar";
import type { FastifyRequest } from "fastify";
import type { Context } from "../context/context";
import type { Db, Tables } from "../db/tables";
import { Refusal, invalidField } from "../http/refusal";
import { hashToken } from "./signIns";

// A write's key is recorded in the write's own transaction, so the two are stored together or not
// at all. No answer is stored: a repeat is answered from the records as they then are.

const REMEMBERED_MS = DAY_MS;

export type UsedKey = Pick<Tables["usedKeys"], "requestHash" | "madeId">;

/**
 * The one transaction in which a request makes its write. If the write makes a record, `idOf` names
 * it, so that a repeat can be answered with that record.
 */
export type Transact = <T>(work: (trx: Db) => Promise<T>, idOf?: (made: T) => string) => Promise<T>;

const keyOf = ({ method, headers }: FastifyRequest) => {
  const given = ["GET", "HEAD"].includes(method) ? undefined : headers[REPEAT_KEY_HEADER];
  if (given === undefined) return undefined;
  const { data: key } = idField.safeParse(given);
  if (!key) throw invalidField(REPEAT_KEY_HEADER, "must be a UUID");
  return key;
};

/** The key is part of it and is not stored, so the hash gives away no password or note. */
const hashOf = (key: string, { method, url, body }: FastifyRequest) =>
  hashToken(JSON.stringify([key, method, url, body]));

/** The record of the earlier write with this request's key, if there was one. */
export const findUsedKey = async (
  db: Db,
  request: FastifyRequest,
): Promise<UsedKey | undefined> => {
  const key = keyOf(request);
  if (!key) return undefined;
  return db
    .selectFrom("usedKeys")
    .select(["requestHash", "madeId"])
    .where("keyHash", "=", hashToken(key))
    .executeTakeFirst();
};

/** Makes a write and answers it or, if its key has been used, only answers it. */
export const writeOnce = async (
  { db, transact, now }: Pick<Context, "db" | "transact" | "now">,
  request: FastifyRequest,
  write: (transact: Transact) => Promise<unknown>,
  answerRepeat: (madeId: string) => Promise<unknown>,
): Promise<unknown> => {
  const key = keyOf(request);
  if (!key) return write(transact);
  const requestHash = hashOf(key, request);
  const keyIsTaken = () => invalidField(REPEAT_KEY_HEADER, "was used for another request");
  const answerAgain = (used: UsedKey) => {
    if (used.requestHash !== requestHash) throw keyIsTaken();
    return answerRepeat(used.madeId ?? "");
  };
  if (request.usedKey) return answerAgain(request.usedKey);

  const transactWithKey: Transact = (work, idOf) =>
    transact(async (trx) => {
      const made = await work(trx);
      const used = { requestHash, madeId: idOf?.(made), expiresAt: now() + REMEMBERED_MS };
      await trx
        .insertInto("usedKeys")
        .values({ keyHash: hashToken(key), ...used })
        .onConflict((conflict) => conflict.doNothing())
        .returning("keyHash")
        .executeTakeFirstOrThrow(keyIsTaken);
      return made;
    });
  return write(transactWithKey).catch(async (error: unknown) => {
    // When two tries run at once, the slower is refused because of what the faster has just done.
    const used = error instanceof Refusal && (await findUsedKey(db, request));
    if (!used) throw error;
    return answerAgain(used);
  });
};
