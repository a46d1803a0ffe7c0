import { MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { LINK_MINUTES, readSignInCode } from "@athlete-monitor/domain/signInCodes";
import { clearPasswordGuesses } from "../access/attempts";
import { findStanding, type Caller } from "../access/caller";
import { lockUser, takeTurn } from "../access/locks";
import { addTokens, endSignIns, hashToken, startSignIn } from "../access/signIns";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import { cancelCode, isStillGood } from "./codes";

const invalid = () =>
  new Refusal("invalid_link", "This link or code is wrong, has expired or was already used");

const spend = async (trx: Db, token: string, now: number) => {
  const tokenHash = hashToken(readSignInCode(token) ?? token);
  const { userId, teamId } = await trx
    .selectFrom("magicLinks")
    .leftJoin("memberships", (join) =>
      join.onRef("memberships.userId", "=", "magicLinks.userId").on("status", "=", "active"),
    )
    .select(["magicLinks.userId", "teamId"])
    .where("tokenHash", "=", tokenHash)
    .where("expiresAt", ">", now)
    .executeTakeFirstOrThrow(invalid);
  await takeTurn(trx, userId, teamId ?? undefined);
  const link = await trx
    .deleteFrom("magicLinks")
    .where("tokenHash", "=", tokenHash)
    .returningAll()
    .executeTakeFirstOrThrow(invalid);
  if (link.madeBy && !(await isStillGood(trx, link))) throw invalid();
  return link;
};

/** Erases the password, and ends the other sign-ins and any sign-in code. */
const takeOver = async (trx: Db, userId: string, keptSignInId?: string) => {
  await trx
    .updateTable("users")
    .set((eb) => ({ passwordHash: null, passwordChanges: eb("passwordChanges", "+", 1) }))
    .where("id", "=", userId)
    .execute();
  await endSignIns(trx, userId, keptSignInId);
  await cancelCode(trx, userId);
};

/** Spends a mailed link or a sign-in code. `caller` is whoever was signed in when they used it. */
export const redeemLink = async (trx: Db, token: string, now: number, caller: Caller | null) => {
  const { userId, madeBy } = await spend(trx, token, now);
  const user = await lockUser(trx, userId);
  const isOwn = caller?.user.id === userId && (await findStanding(trx, caller.signInId, now));
  const ownSignInId = isOwn ? caller.signInId : undefined;

  const account = trx.updateTable("users").where("id", "=", userId);
  if (madeBy) {
    // Its maker may be the one using it. The athlete notices, because none of their ways in works any
    // more, and the next mailed link takes the account back.
    await account
      .set({ emailVerifiedAt: null, lastCodeUsedAt: now, lastCodeMadeBy: madeBy })
      .execute();
    await takeOver(trx, userId, ownSignInId);
  } else if (user.emailVerifiedAt === null) {
    await account.set({ emailVerifiedAt: now }).execute();
    // Someone else may have signed up with this address, or have come in by a code.
    if (!ownSignInId) await takeOver(trx, userId);
  }
  await clearPasswordGuesses(trx, user.email);

  const reset = { resetUntil: now + LINK_MINUTES * MINUTE_MS, codeMadeBy: madeBy };
  if (!ownSignInId) return startSignIn(trx, user, now, reset);
  // The device's other tabs and its notifications belong to the sign-in that it has.
  await trx.updateTable("signIns").set(reset).where("id", "=", ownSignInId).execute();
  return addTokens(trx, ownSignInId, now);
};
