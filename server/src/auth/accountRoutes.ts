import { meAnswer, passwordBody, profileBody, type Me } from "@athlete-monitor/domain/api/accounts";
import { doneAnswer } from "@athlete-monitor/domain/api/fields";
import { Refusal, invalidField } from "../http/refusal";
import { DONE, answers, type Routes } from "../http/route";
import { callerOf } from "./access";
import { limitGuesses } from "./attempts";
import type { Caller } from "./caller";
import { hashPassword, isRightPassword } from "./passwords";
import { endSignIns } from "./signIns";

const describeCaller = ({ user, member, canResetPassword }: Caller): Me => ({
  user,
  team: member?.team ?? null,
  role: member?.role ?? null,
  canResetPassword,
});

export const accountRoutes: Routes = (app, context) => {
  const { db, transact, live } = context;
  const config = { access: "signedIn" } as const;

  const confirmPassword = async ({ id, email }: Caller["user"], password: string | undefined) => {
    if (password === undefined) throw invalidField("currentPassword", "is required");
    const wrong = new Refusal("wrong_password", "currentPassword: is wrong", "currentPassword");
    await limitGuesses(context, `password ${email}`, wrong, async () => {
      const user = await db
        .selectFrom("users")
        .select("passwordHash")
        .where("id", "=", id)
        .executeTakeFirst();
      return (await isRightPassword(user?.passwordHash, password)) || undefined;
    });
  };

  app.get(
    "/me",
    {
      config,
      schema: { summary: "The caller, their team and their role", response: answers(meAnswer) },
    },
    async (request) => describeCaller(callerOf(request)),
  );

  app.patch(
    "/me",
    {
      config,
      schema: {
        summary: "Change the display name",
        body: profileBody,
        response: answers(meAnswer),
      },
    },
    async (request) => {
      const caller = callerOf(request);
      const { user, member } = caller;
      const { displayName } = request.body;
      await transact((trx) =>
        trx.updateTable("users").set({ displayName }).where("id", "=", user.id).execute(),
      );
      if (member) live.publish({ kind: "changed", teamId: member.team.id, athleteId: user.id });
      return describeCaller({ ...caller, user: { ...user, displayName } });
    },
  );

  app.post(
    "/me/password",
    {
      config,
      schema: {
        summary: "Set the password and end the other sign-ins",
        body: passwordBody,
        response: answers(doneAnswer),
      },
    },
    async (request) => {
      const { user, signInId, canResetPassword } = callerOf(request);
      if (!canResetPassword) await confirmPassword(user, request.body.currentPassword);
      const passwordHash = await hashPassword(request.body.newPassword);
      await transact(async (trx) => {
        await trx.updateTable("users").set({ passwordHash }).where("id", "=", user.id).execute();
        // A magic link is good for one reset, and only while its sign-in stands.
        await trx
          .updateTable("signIns")
          .set({ canResetPassword: 0 })
          .where("id", "=", signInId)
          .returning("id")
          .executeTakeFirstOrThrow(() => new Refusal("unauthorized"));
        await endSignIns(trx, user.id, signInId);
      });
      live.publish({ kind: "access", userId: user.id });
      return DONE;
    },
  );
};
