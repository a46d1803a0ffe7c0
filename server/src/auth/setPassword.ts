import { clearPasswordGuesses } from "../access/attempts";
import { endSignIns } from "../access/signIns";
import type { Db } from "../db/tables";

/**
 * A new password closes every other way in: the other sign-ins, and unused links and codes. Needs
 * the user's turn. Publish an `access` event after the commit.
 */
export const setPassword = async (
  trx: Db,
  userId: string,
  passwordHash: string,
  keptSignInId?: string,
): Promise<void> => {
  const user = await trx
    .updateTable("users")
    .set((eb) => ({ passwordHash, passwordChanges: eb("passwordChanges", "+", 1) }))
    .where("id", "=", userId)
    .returning("email")
    .executeTakeFirstOrThrow();
  await endSignIns(trx, userId, keptSignInId);
  // A link or a code is good for one reset.
  await trx
    .updateTable("signIns")
    .set({ resetUntil: null, codeMadeBy: null })
    .where("userId", "=", userId)
    .execute();
  await trx.deleteFrom("magicLinks").where("userId", "=", userId).execute();
  await clearPasswordGuesses(trx, user.email);
};
