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
