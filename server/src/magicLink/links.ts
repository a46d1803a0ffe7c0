import { HOUR_MS, MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { LINK_MINUTES } from "@athlete-monitor/domain/signInCodes";
import { countUse } from "../access/allowance";
import { hashToken, newToken } from "../access/signIns";
import { locking } from "../db/dialect";
import type { Db } from "../db/tables";
import { tooManyAttempts } from "../http/refusal";

const LINKS_PER_HOUR = 5;

/**
 * Counts every address alike, so that the limit does not show who has an account. Anyone can use up
 * an address's links, so past the limit one more goes whenever the last may have expired.
 */
export const limitLinks = async (trx: Db, email: string, now: number) => {
  const hour = await countUse(trx, `link ${email}`, now, now + HOUR_MS);
  const live = await countUse(trx, `live link ${email}`, now, now + LINK_MINUTES * MINUTE_MS);
  if (hour.count <= LINKS_PER_HOUR || live.count === 1) return;
  throw tooManyAttempts("links", Math.min(hour.expiresAt, live.expiresAt) - now);
};

/** The new link's token, or undefined when the address has no account. */
export const issueLink = async (trx: Db, email: string, now: number) => {
  const user = await trx
    .selectFrom("users")
    .select("id")
    .where("email", "=", email)
    // Takes turns with a change of address, which cancels the links to the old one.
    .$call(locking(trx))
    .executeTakeFirst();
  if (!user) return undefined;
  const token = newToken();
  const expiresAt = now + LINK_MINUTES * MINUTE_MS;
  await trx
    .insertInto("magicLinks")
    .values({ tokenHash: hashToken(token), userId: user.id, expiresAt })
    .execute();
  return token;
};
