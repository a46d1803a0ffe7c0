import { asChromiumSpells } from "@athlete-monitor/domain/emails";
import type { Db } from "../db/tables";

/**
 * The address under which a password is looked for, since some accounts were made in Chromium's
 * spelling. That is another domain, so this is never where a link is mailed.
 */
export const storedEmail = async (db: Db, email: string): Promise<string> => {
  const respelt = asChromiumSpells(email);
  if (respelt === email) return email;
  const own = await db
    .selectFrom("users")
    .select("id")
    .where("email", "=", email)
    .executeTakeFirst();
  return own ? email : respelt;
};
