import { hashToken } from "./signIns";
import type { Db } from "../db/tables";

/**
 * Counts one more use of `subject`, and returns the count and when it starts again. The row stays
 * locked until the transaction ends, so uses on any server take turns; throw to give this one back.
 */
export const countUse = async (trx: Db, subject: string, now: number, expiresAt: number) => {
  // Hashed, because a subject can be an address that has no account.
  const key = hashToken(subject);
  await trx
    .deleteFrom("attempts")
    .where("key", "=", key)
    .where((eb) => eb("expiresAt", "<=", now).or("count", "=", 0))
    .execute();
  return trx
    .insertInto("attempts")
    .values({ key, count: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet((eb) => ({ count: eb("attempts.count", "+", 1) })),
    )
    .returning(["count", "expiresAt"])
    .executeTakeFirstOrThrow();
};
