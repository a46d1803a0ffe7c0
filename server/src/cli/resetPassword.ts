import { randomBytes } from "node:crypto";
import { readEmail } from "@athlete-monitor/domain/emails";
import { hashPassword } from "../auth/passwords";
import { setPassword } from "../auth/setPassword";
import { storedEmail } from "../auth/storedEmail";
import { takeTurn } from "../access/locks";
import { requireMigrated } from "../db/migrate";
import { openDatabase } from "../db/openDatabase";
import type { Settings } from "../settings/settings";
import { usingClub } from "./usingClub";

/** Makes the password itself, so that none is left in a shell's history. */
export const resetPassword = async (settings: Settings, typedEmail: string): Promise<void> => {
  const password = Array.from({ length: 4 }, () => randomBytes(2).toString("hex")).join("-");
  const passwordHash = await hashPassword(password);

  const { transact, close } = await usingClub(settings, async (db) => {
    await requireMigrated(db);
    return openDatabase(settings);
  });
  const address = await transact(async (trx) => {
    const email = await storedEmail(trx, readEmail(typedEmail) ?? typedEmail);
    const { id } = await trx
      .selectFrom("users")
      .select("id")
      .where("email", "=", email)
      .executeTakeFirstOrThrow(() => new Error(`No account has the address ${email}`));
    await takeTurn(trx, id);
    await setPassword(trx, id, passwordHash);
    return email;
  }).finally(close);
  console.log(`The password of ${address} is now ${password}`);
  console.log("They are signed out everywhere, and can change it in Settings.");
};
