import { settledTime } from "../access/settledTime";
import type { Context } from "../context/context";

const TABLES = [
  "signIns",
  "invites",
  "attempts",
  "answeredWrites",
  "magicLinks",
  "ratingPrompts",
  "notices",
] as const;

/** Only frees the space: every reader checks for expiry itself. */
export const removeExpired = async ({ db, transact, now }: Context): Promise<void> => {
  const passed = await settledTime(db, now());
  for (const table of TABLES) {
    await transact((trx) => trx.deleteFrom(table).where("expiresAt", "<=", passed).execute());
  }
  await transact((trx) =>
    trx.deleteFrom("tokens").where("refreshExpiresAt", "<=", passed).execute(),
  );
};
