import { randomUUID } from "node:crypto";
import {
  loginBody,
  refreshBody,
  signInAnswer,
  signUpBody,
} from "@athlete-monitor/domain/api/accounts";
import { doneAnswer } from "@athlete-monitor/domain/api/fields";
import { lockUser } from "../db/locks";
import { Refusal } from "../http/refusal";
import { DONE, answers, type Routes } from "../http/route";
import { callerOf } from "./access";
import { limitGuesses } from "./attempts";
import { hashPassword, isRightPassword } from "./passwords";
import { refreshSignIn, startSignIn } from "./signIns";

export const signInRoutes: Routes = (app, context) => {
  const { db, transact, now, live } = context;
  const response = answers(signInAnswer);

  app.post(
    "/auth/signup",
    {
      config: { access: "public" },
      schema: { summary: "Create an account", body: signUpBody, response },
    },
    async ({ body: { email, password, displayName } }) => {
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
  );

  app.post(
    "/auth/login",
    { config: { access: "public" }, schema: { summary: "Sign in", body: loginBody, response } },
    ({ body: { email, password } }) => {
      const wrong = new Refusal("wrong_credentials", "Wrong e-mail or password");
      return limitGuesses(context, `password ${email}`, wrong, async () => {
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
  );

  app.post(
    "/auth/refresh",
    {
      config: { access: "public" },
      schema: { summary: "Get new tokens", body: refreshBody, response },
    },
    ({ body }) => transact((trx) => refreshSignIn(trx, body.refreshToken, now())),
  );

  app.post(
    "/auth/logout",
    {
      config: { access: "signedIn" },
      schema: { summary: "End this sign-in", response: answers(doneAnswer) },
    },
    async (request) => {
      const { signInId, user } = callerOf(request);
      await transact((trx) => trx.deleteFrom("signIns").where("id", "=", signInId).execute());
      live.publish({ kind: "access", userId: user.id });
      return DONE;
    },
  );
};
