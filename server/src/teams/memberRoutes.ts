import { ROLES, isStaff } from "@athlete-monitor/domain/roles";
import type { TeamCaller } from "../access/caller";
import { lockActiveAthlete, lockAthlete, lockTeam, lockUser } from "../access/locks";
import type { Routes } from "../access/serveCalls";
import type { Context, RouteContext } from "../context/context";
import { Refusal } from "../http/refusal";
import { DONE } from "../http/route";
import { rememberAsStaff } from "./memberships";
import { renameUser } from "./names";
import { passTeam } from "./ownership";
import { roleStamps } from "./roleStamps";
import { readEveryone } from "./roster";
import { stopBeingAthlete } from "./stopBeingAthlete";

type Change = { role: "staff" | "athlete" } | { status: "removed" };

type Person = Awaited<ReturnType<typeof readEveryone>>[number];

const describeMember = ({ id, displayName, role, joinedAt }: Person) => ({
  userId: id,
  displayName,
  role,
  joinedAt: new Date(joinedAt).toISOString(),
});

export const memberRoutes = ({ db, now, live }: RouteContext) => {
  const changeMember = async (
    transact: Context["transact"],
    { team: { id: teamId, timezone } }: TeamCaller,
    userId: string,
    change: Change,
  ) => {
    await transact(async (trx) => {
      const { role, status } = await lockAthlete(trx, { teamId, athleteId: userId });
      if (role === "owner" || status !== "active") throw new Refusal("forbidden");
      if ("role" in change && change.role === role) return;
      await trx
        .updateTable("memberships")
        .set({ ...change, ...roleStamps(now()) })
        .where((eb) => eb.and({ teamId, userId }))
        .execute();
      // A change of role is either to staff or from it.
      if ("role" in change) await rememberAsStaff(trx, userId);
      await stopBeingAthlete(trx, { teamId, athleteId: userId }, timezone, now());
      // Or someone who has lost their rights could let another account of theirs back in.
      await trx
        .deleteFrom("invites")
        .where((eb) => eb.and({ teamId, createdBy: userId }))
        .execute();
    });
    live.publish({ kind: "access", userId });
    live.publish({ kind: "changed", teamId });
    return DONE;
  };

  return {
    members: async ({ member }) => {
      const members = (await readEveryone(db, member.team.id))
        .filter(({ isFormer }) => !isFormer)
        .map(describeMember);
      return { members: members.sort((a, b) => ROLES.indexOf(a.role) - ROLES.indexOf(b.role)) };
    },

    formerMembers: async ({ member }) => {
      const former = (await readEveryone(db, member.team.id)).filter(({ isFormer }) => isFormer);
      const members = former.map((person) => ({
        ...describeMember(person),
        leftAt: new Date(person.roleSince).toISOString(),
      }));
      return { members };
    },

    changeRole: ({ transact, member, params, body }) =>
      changeMember(transact, member, params.userId, body),

    removeMember: async ({ transact, member, params: { userId } }) => {
      if (!isStaff(member.role) && userId !== member.userId) throw new Refusal("forbidden");
      return changeMember(transact, member, userId, { status: "removed" });
    },

    renameAthlete: async ({ transact, member, params: { userId }, body }) => {
      const { displayName, basedOn } = body;
      const teamId = member.team.id;
      await transact(async (trx) => {
        await lockActiveAthlete(trx, { teamId, athleteId: userId });
        const { displayName: stored } = await lockUser(trx, userId);
        if (basedOn !== undefined && stored !== basedOn && stored !== displayName) {
          throw new Refusal("name_changed", "Someone has changed this name meanwhile");
        }
        await renameUser(trx, userId, displayName);
      });
      // The athlete's own phone reads `/me` again only on this event.
      live.publish({ kind: "team", teamId });
      return DONE;
    },

    handOverTeam: async ({ transact, member, params, body: { userId } }) => {
      const teamId = member.team.id;
      if (params.id !== teamId) throw new Refusal("forbidden");
      await transact(async (trx) => {
        const { members } = await lockTeam(trx, teamId);
        const heir = members.find((other) => other.userId === userId);
        if (!heir) throw new Refusal("forbidden");
        if (heir.role !== "staff" || heir.status !== "active") {
          throw new Refusal("heir_not_staff", "Only a member of staff can take the team over");
        }
        await passTeam(trx, teamId, userId, now());
      });
      live.publish({ kind: "access", userId });
      live.publish({ kind: "access", userId: member.userId });
      live.publish({ kind: "changed", teamId });
      return DONE;
    },
  } satisfies Routes;
};
