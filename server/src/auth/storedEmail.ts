import punycode from "punycode/punycode.js";
import type { Db } from "../db/tables";

const respell = (label: string) => {
  try {
    return punycode.toASCII(punycode.toUnicode(label).replaceAll("ß", "ss").replaceAll("ς", "σ"));
  } catch (error) {
    // It only looks like punycode.
    if (error instanceof RangeError) return label;
    throw error;
  }
};

/**
 * The address under which a password is looked for. An input of type "email" in Chromium turns a
 * domain's ß into ss and ς into σ, and accounts exist that were made through one. Those are other
 * domains, so this is never where a link is mailed.
 */
export const storedEmail = async (db: Db, email: string): Promise<string> => {
  const respelt = email.replace(/(?<=[@.])xn--[a-z\d-]+(?=[^@]*$)/g, respell);
  if (respelt === email) return email;
  const own = await db
    .selectFrom("users")
    .select("id")
    .where("email", "=", email)
    .executeTakeFirst();
  return own ? email : respelt;
};
