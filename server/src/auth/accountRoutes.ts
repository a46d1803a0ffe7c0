import type { Me } from "@athlete-monitor/domain/api/accounts";
import { isStaff } from "@athlete-monitor/domain/roles";
import { limitGuesses } from "../access/attempts";
import type { Caller } from "../access/caller";
import { heldWrites } from "../access/queuedWrites";
import type { Routes } from "../access/serveCalls";
import { endSignIns } from "../access/signIns";
import type { RouteContext } from "../context/context";
import { Refusal, invalidField } from "../http/refusal";
import { DONE } from "../http/route";
import { hashPassword, isRightPassword } from "./passwords";

const describeInstant = (instant: number | null | undefined) =>
  instant ? new Date(instant).toISOString() : null;

const describeCaller = ({ user, member, canResetPassword }: Caller): Me => ({
  user,
  team: member?.team ?? null,
  role: member?.role ?? null,
  canResetPassword,
  dataDeletedAt: describeInstant(member?.dataDeletedAt),
  teamErasedAt: member && isStaff(member.role) ? describeInstant(member.teamErasedAt) : null,
});

export const accountRoutes = (context: RouteContext) => {
  const { db, live } = context;

  const confirmPassword = async ({ id, email }: Caller["user"], password: string | undefined) => {
    if (password === undefined) throw invalidField("currentPassword", "is required");
    const wrong = new Refusal("wrong_password", "currentPassword: is wrong", "currentPassword");
    await limitGuesses(context.asServer, `password ${email}`, wrong, async () => {
      const user = await db
        .selectFrom("users")
        .select("passwordHash")
        .where("id", "=", id)
        .executeTakeFirst();
      return (await isRightPassword(user?.passwordHash, password)) || undefined;
    });
  };

  return {
    me: async ({ caller }) => describeCaller(caller),

    heldWrites: async ({ member: { team, userId } }) => {
      const held = await heldWrites(db, { teamId: team.id, athleteId: userId });
      return { ...held, dataDeletedAt: describeInstant(held.dataDeletedAt) };
    },

    changeName: async ({ transact, caller, body: { displayName } }) => {
      const { user, member } = caller;
      await transact((trx) =>
        trx.updateTable("users").set({ displayName }).where("id", "=", user.id).execute(),
      );
      if (member) live.publish({ kind: "changed", teamId: member.team.id, athleteId: user.id });
      return describeCaller({ ...caller, user: { ...user, displayName } });
    },

    changePassword: async ({ transact, caller: { user, signInId, canResetPassword }, body }) => {
      if (!canResetPassword) await confirmPassword(user, body.currentPassword);
      const passwordHash = await hashPassword(body.newPassword);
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
  } satisfies Routes;
};
