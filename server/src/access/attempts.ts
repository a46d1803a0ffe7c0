import { HOUR_MS } from "@athlete-monitor/domain/calendar";
import { countUse } from "./allowance";
import type { Context } from "../context/context";
import type { Db } from "../db/tables";
import { tooManyAttempts, type LimitReason, type Refusal } from "../http/refusal";
import { hashToken } from "./signIns";

const WRONG_GUESSES_PER_HOUR = 10;

/**
 * Runs a guess at a secret, unless ten for the same `subject` were wrong within the hour. The guess
 * is counted first and given back unless it throws `wrong`, so that guesses made at the same
 * time, on any server, cannot pass the limit.
 */
export const limitGuesses = async <T>(
  { transact, now }: Context,
  subject: string,
  wrong: Refusal,
  guess: () => Promise<T>,
  reason: LimitReason = "tries",
): Promise<T> => {
  const startedAt = now();
  await transact(async (trx) => {
    const { count, expiresAt } = await countUse(trx, subject, startedAt, startedAt + HOUR_MS);
    if (count > WRONG_GUESSES_PER_HOUR) throw tooManyAttempts(reason, expiresAt - startedAt);
  });

  let wasWrong = false;
  try {
    return await guess();
  } catch (error) {
    wasWrong = error === wrong;
    throw error;
  } finally {
    if (!wasWrong) {
      await transact((trx) =>
        trx
          .updateTable("attempts")
          .set((eb) => ({ count: eb("count", "-", 1) }))
          .where("key", "=", hashToken(subject))
          // The count may have been cleared meanwhile.
          .where("count", ">", 0)
          .execute(),
      );
    }
  }
};

/** The subject under which wrong passwords for an address are counted. */
export const passwordOf = (email: string): string => `password ${email}`;

/** For someone who has proved who they are, since the wrong guesses may have been anyone's. */
export const clearPasswordGuesses = async (trx: Db, email: string): Promise<void> => {
  await trx
    .deleteFrom("attempts")
    .where("key", "=", hashToken(passwordOf(email)))
    .execute();
};
