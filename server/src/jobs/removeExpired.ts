import type { Context } from "../context/context";

const TABLES = [
  "signIns",
  "invites",
  "attempts",
  "usedKeys",
  "magicLinks",
  "ratingPrompts",
  "notices",
] as const;

/** Only frees the space: every reader checks for expiry itself. */
export const removeExpired = async ({ transact, now }: Context): Promise<void> => {
  const passed = now();
  for (const table of TABLES) {
    await transact((trx) => trx.deleteFrom(table).where("expiresAt", "<=", passed).execute());
  }
  await transact((trx) =>
    trx.deleteFrom("tokens").where("refreshExpiresAt", "<=", passed).execute(),
  );
};
