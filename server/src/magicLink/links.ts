import { HOUR_MS, MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { LINK_MINUTES } from "@athlete-monitor/domain/signInCodes";
import { countUse } from "../access/allowance";
import { endSignIns, hashToken, newToken, startSignIn } from "../access/signIns";
import { lockUser } from "../access/locks";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";

const LINKS_PER_HOUR = 5;

/** Counts every address alike, so that the limit does not show who has an account. */
export const limitLinks = async (trx: Db, email: string, now: number) => {
  const { count, expiresAt } = await countUse(trx, `link ${email}`, now, now + HOUR_MS);
  if (count <= LINKS_PER_HOUR) return;
  const minutes = Math.ceil((expiresAt - now) / MINUTE_MS);
  throw new Refusal("too_many_attempts", `Too many links. Try again in ${minutes} min`);
};

/** The new link's token, or undefined when the address has no account. */
export const issueLink = async (trx: Db, email: string, now: number) => {
  const user = await trx
    .selectFrom("users")
    .select("id")
    .where("email", "=", email)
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

/** Spends a link. `callerId` is whoever was signed in when they used it. */
export const redeemLink = async (trx: Db, token: string, now: number, callerId?: string) => {
  const invalid = () => new Refusal("invalid_link", "This link has expired or was already used");
  const tokenHash = hashToken(token);
  const { userId } = await trx
    .selectFrom("magicLinks")
    .select("userId")
    .where("tokenHash", "=", tokenHash)
    .where("expiresAt", ">", now)
    .executeTakeFirstOrThrow(invalid);
  // The user before the link, in the order that closing an account takes them.
  const user = await lockUser(trx, userId);
  await trx
    .deleteFrom("magicLinks")
    .where("tokenHash", "=", tokenHash)
    .returning("userId")
    .executeTakeFirstOrThrow(invalid);

  if (user.emailVerifiedAt === null) {
    // Someone else may have signed up with this address, and would keep their way in.
    const isTakenOver = callerId !== userId;
    await trx
      .updateTable("users")
      .set({ emailVerifiedAt: now, passwordHash: isTakenOver ? null : user.passwordHash })
      .where("id", "=", userId)
      .execute();
    if (isTakenOver) await endSignIns(trx, userId);
  }
  return startSignIn(trx, user, now, { canResetPassword: true });
};
