import { MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { LINK_MINUTES, readSignInCode } from "@athlete-monitor/domain/signInCodes";
import { clearPasswordGuesses } from "../access/attempts";
import { findStanding, type Caller } from "../access/caller";
import { lockUser, takeTurn } from "../access/locks";
import { addTokens, endSignIns, hashToken, startSignIn } from "../access/signIns";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import { rolesHaveHeld } from "./codes";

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
  if (link.madeBy && !(await rolesHaveHeld(trx, link))) throw invalid();
  return link;
};

/** Someone else may have signed up with this address, and would keep their ways in. */
const takeOver = async (trx: Db, userId: string) => {
  await trx
    .updateTable("users")
    .set((eb) => ({ passwordHash: null, passwordChanges: eb("passwordChanges", "+", 1) }))
    .where("id", "=", userId)
    .execute();
  await endSignIns(trx, userId);
  await trx
    .deleteFrom("magicLinks")
    .where("userId", "=", userId)
    .where("madeBy", "is not", null)
    .execute();
};

/** Spends a mailed link or a sign-in code. `caller` is whoever was signed in when they used it. */
export const redeemLink = async (trx: Db, token: string, now: number, caller: Caller | null) => {
  const { userId, madeBy } = await spend(trx, token, now);
  const user = await lockUser(trx, userId);
  const isOwn = caller?.user.id === userId && (await findStanding(trx, caller.signInId, now));
  const ownSignInId = isOwn ? caller.signInId : undefined;

  // A code proves nothing about the address.
  if (madeBy) await endSignIns(trx, userId, ownSignInId);
  else if (user.emailVerifiedAt === null) {
    await trx.updateTable("users").set({ emailVerifiedAt: now }).where("id", "=", userId).execute();
    if (!ownSignInId) await takeOver(trx, userId);
  }
  await clearPasswordGuesses(trx, user.email);

  const reset = { resetUntil: now + LINK_MINUTES * MINUTE_MS, codeMadeBy: madeBy };
  if (!ownSignInId) return startSignIn(trx, user, now, reset);
  // The device's other tabs and its notifications belong to the sign-in that it has.
  await trx.updateTable("signIns").set(reset).where("id", "=", ownSignInId).execute();
  return addTokens(trx, ownSignInId, now);
};
