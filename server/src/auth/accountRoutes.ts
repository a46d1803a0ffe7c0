import type { Me } from "@athlete-monitor/domain/api/accounts";
import { isStaff } from "@athlete-monitor/domain/roles";
import { limitGuesses } from "../access/attempts";
import type { Caller } from "../access/caller";
import { heldWrites } from "../access/queuedWrites";
import type { Routes } from "../access/serveCalls";
import { endSignInByHash } from "../access/signIns";
import type { RouteContext } from "../context/context";
import type { Db } from "../db/tables";
import { Refusal, invalidField } from "../http/refusal";
import { DONE } from "../http/route";
import { renameUser } from "../teams/names";
import { readStaffNames } from "../teams/roster";
import { findLastCode, findPasswordReset } from "./passwordReset";
import { hashPassword, isRightPassword } from "./passwords";
import { limitEmailChanges, setEmail } from "./setEmail";
import { setPassword } from "./setPassword";

const describeInstant = (instant: number | null | undefined) =>
  instant ? new Date(instant).toISOString() : null;

export const describeCaller = async (
  db: Db,
  { user, member, canResetPassword }: Caller,
): Promise<Me> => ({
  user,
  team: member?.team ?? null,
  role: member?.role ?? null,
  canResetPassword,
  dataDeletedAt: describeInstant(member?.dataDeletedAt),
  teamErasedAt: member && isStaff(member.role) ? describeInstant(member.teamErasedAt) : null,
  staffNames: member ? await readStaffNames(db, member.team.id) : [],
});

const passwordRequired = () => invalidField("currentPassword", "is required");

export const accountRoutes = (context: RouteContext) => {
  const { db, now, live } = context;

  const confirmPassword = async ({ user, signInId }: Caller, password: string | undefined) => {
    if (password === undefined) throw passwordRequired();
    const wrong = new Refusal("wrong_password", "currentPassword: is wrong", "currentPassword");
    // A count of its own, which nobody outside this sign-in can use up.
    await limitGuesses(context.asServer, `sign-in ${signInId}`, wrong, async () => {
      const stored = await db
        .selectFrom("users")
        .select("passwordHash")
        .where("id", "=", user.id)
        .executeTakeFirst();
      if (!(await isRightPassword(stored?.passwordHash, password))) throw wrong;
    });
  };

  return {
    me: async ({ caller }) => describeCaller(db, caller),

    heldWrites: async ({ member: { team, userId } }) => {
      const held = await heldWrites(db, { teamId: team.id, athleteId: userId });
      return { ...held, dataDeletedAt: describeInstant(held.dataDeletedAt) };
    },

    changeName: async ({ transact, caller, body: { displayName } }) => {
      const { user, member } = caller;
      await transact((trx) => renameUser(trx, user.id, displayName));
      if (member) live.publish({ kind: "changed", teamId: member.team.id, athleteId: user.id });
      return describeCaller(db, { ...caller, user: { ...user, displayName } });
    },

    changeEmail: async ({ transact, caller, body }, { request }) => {
      await confirmPassword(caller, body.currentPassword);
      await context.asServer.transact((trx) => limitEmailChanges(trx, request.ip, now()));
      await transact((trx) => setEmail(trx, caller.user.id, body.email, now()));
      live.publish({ kind: "access", userId: caller.user.id });
      return DONE;
    },

    passwordReset: async ({ caller }) => ({
      ...(await findPasswordReset(db, caller.signInId, now())),
      lastCode: await findLastCode(db, caller.user.id),
    }),

    changePassword: async ({ transact, caller, body }) => {
      const { user, signInId, canResetPassword } = caller;
      if (!canResetPassword) await confirmPassword(caller, body.currentPassword);
      const passwordHash = await hashPassword(body.newPassword);
      await transact(async (trx) => {
        // The right may have run out, or been used, since the request began.
        if (canResetPassword && !(await findPasswordReset(trx, signInId, now())).reason) {
          throw passwordRequired();
        }
        await setPassword(trx, user.id, passwordHash, signInId);
      });
      live.publish({ kind: "access", userId: user.id });
      return DONE;
    },

    endSignIn: async ({ transact, body }) => {
      const userId = await transact((trx) => endSignInByHash(trx, body.refreshTokenHash));
      if (userId) live.publish({ kind: "access", userId });
      return DONE;
    },
  } satisfies Routes;
};
