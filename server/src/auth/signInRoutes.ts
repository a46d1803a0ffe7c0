import { randomUUID } from "node:crypto";
import { limitGuesses } from "../access/attempts";
import { lockUser } from "../access/locks";
import type { Routes } from "../access/serveCalls";
import { refreshSignIn, startSignIn } from "../access/signIns";
import type { RouteContext } from "../context/context";
import { Refusal } from "../http/refusal";
import { DONE } from "../http/route";
import { hashPassword, isRightPassword } from "./passwords";

export const signInRoutes = (context: RouteContext) => {
  const { db, now, live } = context;
  return {
    signUp: async ({ transact, body: { email, password, displayName } }) => {
      const passwordHash = await hashPassword(password);
      return transact(async (trx) => {
        const user = await trx
          .insertInto("users")
          .values({ id: randomUUID(), email, displayName, passwordHash, createdAt: now() })
          .onConflict((conflict) => conflict.column("email").doNothing())
          .returning(["id", "email", "displayName"])
          .executeTakeFirstOrThrow(
            () => new Refusal("email_taken", "email: already has an account", "email"),
          );
        return startSignIn(trx, user, now());
      });
    },

    logIn: ({ transact, body: { email, password } }) => {
      const wrong = new Refusal("wrong_credentials", "Wrong e-mail or password");
      return limitGuesses(context.asServer, `password ${email}`, wrong, async () => {
        const found = await db
          .selectFrom("users")
          .select(["id", "passwordHash"])
          .where("email", "=", email)
          .executeTakeFirst();
        if (!(await isRightPassword(found?.passwordHash, password)) || !found) return undefined;
        return transact(async (trx) => {
          const user = await lockUser(trx, found.id);
          // The password may have been changed while it was being checked.
          return user.passwordHash === found.passwordHash
            ? startSignIn(trx, user, now())
            : undefined;
        });
      });
    },

    refresh: ({ transact, body }) =>
      transact((trx) => refreshSignIn(trx, body.refreshToken, now())),

    logOut: async ({ transact, caller: { signInId, user } }) => {
      await transact((trx) => trx.deleteFrom("signIns").where("id", "=", signInId).execute());
      live.publish({ kind: "access", userId: user.id });
      return DONE;
    },
  } satisfies Routes;
};
