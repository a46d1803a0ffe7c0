import type { PasswordReset } from "@athlete-monitor/domain/api/accounts";
import { canResetPassword } from "../access/caller";
import type { Db } from "../db/tables";

const NOT_ALLOWED: PasswordReset = { reason: null, madeBy: null };

/** Why a sign-in may set a password without the current one, as things are at this moment. */
export const findPasswordReset = async (
  db: Db,
  signInId: string,
  now: number,
): Promise<PasswordReset> => {
  const row = await db
    .selectFrom("signIns")
    .innerJoin("users", "users.id", "signIns.userId")
    .leftJoin("users as makers", "makers.id", "codeMadeBy")
    .select(["resetUntil", "users.passwordHash", "makers.displayName as madeBy"])
    .where("signIns.id", "=", signInId)
    .executeTakeFirst();
  if (!row || !canResetPassword(row, now)) return NOT_ALLOWED;
  if (row.madeBy) return { reason: "code", madeBy: row.madeBy };
  return { reason: row.passwordHash === null ? "no_password" : "link", madeBy: null };
};

/** The last sign-in code that opened an account. Nobody who is signed in to it can clear this. */
export const findLastCode = async (db: Db, userId: string): Promise<PasswordReset["lastCode"]> => {
  const row = await db
    .selectFrom("users")
    .leftJoin("users as makers", "makers.id", "users.lastCodeMadeBy")
    .select(["users.lastCodeUsedAt", "makers.displayName"])
    .where("users.id", "=", userId)
    .executeTakeFirst();
  if (!row?.lastCodeUsedAt) return undefined;
  return { madeBy: row.displayName || null, usedAt: new Date(row.lastCodeUsedAt).toISOString() };
};
