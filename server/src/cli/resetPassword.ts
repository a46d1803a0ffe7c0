import { randomBytes } from "node:crypto";
import { hashPassword } from "../auth/passwords";
import { setPassword } from "../auth/setPassword";
import { takeTurn } from "../access/locks";
import { openDatabase } from "../db/database";
import type { Settings } from "../settings/settings";
import { existingSqliteFile } from "./databaseFiles";

/** Makes the password itself, so that none is left in a shell's history. */
export const resetPassword = async (settings: Settings, typedEmail: string): Promise<void> => {
  const email = typedEmail.trim().toLowerCase();
  const password = Array.from({ length: 4 }, () => randomBytes(2).toString("hex")).join("-");
  const passwordHash = await hashPassword(password);

  if (!settings.DATABASE_URL) existingSqliteFile(settings.DATA_DIR);
  const { db, transact } = await openDatabase(settings);
  await transact(async (trx) => {
    const { id } = await trx
      .selectFrom("users")
      .select("id")
      .where("email", "=", email)
      .executeTakeFirstOrThrow(() => new Error(`No account has the address ${email}`));
    await takeTurn(trx, id);
    await setPassword(trx, id, passwordHash);
  }).finally(() => db.destroy());
  console.log(`The password of ${email} is now ${password}`);
  console.log("They are signed out everywhere, and can change it in Settings.");
};
