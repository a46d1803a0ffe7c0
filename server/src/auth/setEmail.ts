import { DAY_MS, HOUR_MS } from "@athlete-monitor/domain/calendar";
import { EMAIL_HOLD_DAYS } from "@athlete-monitor/domain/signInCodes";
import { normalizeIP } from "@fastify/rate-limit";
import { countUse } from "../access/allowance";
import { lockUser } from "../access/locks";
import type { Db } from "../db/tables";
import { Refusal, tooManyAttempts } from "../http/refusal";

export const EMAIL_CHANGES_PER_HOUR = 30;

export const emailTaken = () =>
  new Refusal("email_taken", "email: already has an account", "email");

/**
 * Each try tells whether an address has an account. Tries are counted by network, as sign-ups are,
 * because anyone can make more accounts.
 */
export const limitEmailChanges = async (trx: Db, ip: string, now: number): Promise<void> => {
  const subject = `addresses from ${normalizeIP(ip)}`;
  const { count, expiresAt } = await countUse(trx, subject, now, now + HOUR_MS);
  if (count > EMAIL_CHANGES_PER_HOUR) throw tooManyAttempts("tries", expiresAt - now);
};

/** The new address is as unproved as one given at sign-up, so its first link takes the account over. */
export const setEmail = async (trx: Db, userId: string, email: string, now: number) => {
  const { email: former, emailVerifiedAt, lastCodeUsedAt } = await lockUser(trx, userId);
  if (email === former) return;
  const isHeld = lastCodeUsedAt !== null && now < lastCodeUsedAt + EMAIL_HOLD_DAYS * DAY_MS;
  if (isHeld && emailVerifiedAt === null) {
    throw new Refusal(
      "email_held",
      `For ${EMAIL_HOLD_DAYS} days after a sign-in code, this needs a sign-in by a mailed link first`,
    );
  }
  const holder = trx.selectFrom("users").select("id").where("email", "=", email);
  if (await holder.executeTakeFirst()) throw emailTaken();
  await trx
    .updateTable("users")
    .set((eb) => ({ email, emailVerifiedAt: null, passwordChanges: eb("passwordChanges", "+", 1) }))
    .where("id", "=", userId)
    .execute();
  // A link that went to the former address must neither open the account nor prove the new one.
  await trx.deleteFrom("magicLinks").where("userId", "=", userId).execute();
};
