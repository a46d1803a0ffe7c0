import type { Database } from "../db/database";

/** The key pair that browsers' subscriptions are tied to. The first server to need it makes it. */
export const vapidKeys = async ({ db, transact }: Database) => {
  const stored = db.selectFrom("pushKeys").select(["publicKey", "privateKey"]);
  const keys = await stored.executeTakeFirst();
  if (keys) return keys;

  const { generateVAPIDKeys } = await import("web-push");
  await transact((trx) =>
    trx
      .insertInto("pushKeys")
      .values({ name: "vapid", ...generateVAPIDKeys() })
      .onConflict((conflict) => conflict.column("name").doNothing())
      .execute(),
  );
  return stored.executeTakeFirstOrThrow();
};
