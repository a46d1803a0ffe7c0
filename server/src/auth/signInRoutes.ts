import { randomUUID } from "node:crypto";
import { limitGuesses, passwordOf } from "../access/attempts";
import { lockUser } from "../access/locks";
import type { Routes } from "../access/serveCalls";
import { idOfSignIn, refreshSignIn, startSignIn } from "../access/signIns";
import type { RouteContext } from "../context/context";
import { Refusal } from "../http/refusal";
import { DONE } from "../http/route";
import { invalidCode, previewInvite } from "../teams/invitePreview";
import { redeemInvite } from "../teams/invites";
import { hashPassword, isRightPassword } from "./passwords";
import { emailTaken } from "./setEmail";
import { storedEmail } from "./storedEmail";

export const signInRoutes = (context: RouteContext) => {
  const { db, now, live, settings } = context;
  return {
    previewInvite: ({ body }, { request }) =>
      previewInvite(context.asServer, request.ip, body.code),

    signUp: async ({ transact, body: { email, password, displayName, code } }, { request }) => {
      if (code === undefined && settings.NEW_TEAMS === "off") throw new Refusal("invite_required");
      // First, so that a guess at a code is counted, costs no hash and learns of no address.
      const invite =
        code === undefined ? undefined : await previewInvite(context.asServer, request.ip, code);
      const passwordHash = await hashPassword(password);
      const signIn = await transact(async (trx) => {
        const user = await trx
          .insertInto("users")
          .values({ id: randomUUID(), email, displayName, passwordHash, createdAt: now() })
          .onConflict((conflict) => conflict.column("email").doNothing())
          .returning(["id", "email", "displayName"])
          .executeTakeFirstOrThrow(emailTaken);
        // The code may have been used up or cancelled since, and then no account is made.
        if (code !== undefined && !(await redeemInvite(trx, user.id, code, now()))) {
          throw invalidCode();
        }
        return startSignIn(trx, user, now());
      }, idOfSignIn);
      if (invite) live.publish({ kind: "changed", teamId: invite.team.id });
      return signIn;
    },

    logIn: async ({ transact, body: { email: typed, password } }) => {
      const email = await storedEmail(db, typed);
      const wrong = new Refusal("wrong_credentials", "Wrong e-mail or password");
      const tryPassword = async () => {
        const found = await db
          .selectFrom("users")
          .select(["id", "passwordHash"])
          .where("email", "=", email)
          .executeTakeFirst();
        if (!(await isRightPassword(found?.passwordHash, password)) || !found) throw wrong;
        return transact(async (trx) => {
          const user = await lockUser(trx, found.id);
          // The password may have been changed while it was being checked.
          if (user.passwordHash !== found.passwordHash) throw wrong;
          return startSignIn(trx, user, now());
        }, idOfSignIn);
      };
      return limitGuesses(context.asServer, passwordOf(email), wrong, tryPassword, "passwords");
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
