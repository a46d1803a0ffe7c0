import { randomBytes, randomUUID } from "node:crypto";
import type { FastifyBaseLogger } from "fastify";
import type { Context } from "../context/context";
import { loggable } from "../http/errors";

/** More than a check-in writes, so that it cannot fit where one does not. */
const TRIAL_BYTES = 32 * 1024;
/** Anyone may ask, with no limit, and each trial costs a sync of the disk. */
const REUSED_MS = 1000;

const tryWriting = ({ transact }: Context) =>
  transact(async (trx) => {
    const [keyHash, filler] = [randomUUID(), randomBytes(TRIAL_BYTES / 2).toString("hex")];
    await trx
      .insertInto("usedKeys")
      .values({ keyHash, requestHash: filler, expiresAt: 0 })
      .execute();
    await trx.deleteFrom("usedKeys").where("keyHash", "=", keyHash).execute();
  });

/** Returns what tells whether the database takes writes. It leaves no row behind. */
export const healthCheck = (context: Context, log: FastifyBaseLogger) => {
  let trial = Promise.resolve(true);
  let reusedUntil = 0;
  const fail = (error: unknown) => {
    log.error(loggable(error), "the database takes no writes");
    return false;
  };
  return (): Promise<boolean> => {
    if (performance.now() >= reusedUntil) {
      reusedUntil = Infinity;
      trial = tryWriting(context)
        .then(() => true, fail)
        .finally(() => (reusedUntil = performance.now() + REUSED_MS));
    }
    return trial;
  };
};
