import {
  INVITE_CODE_LENGTH,
  INVITE_DAYS,
  type Invite,
  type inviteBody,
} from "@athlete-monitor/domain/api/teams";
import { DAY_MS } from "@athlete-monitor/domain/calendar";
import { CLOCK_TOLERANCE_MS } from "@athlete-monitor/domain/stamps";
import type * as z from "zod";
import type { TeamCaller } from "../access/caller";
import { newCode } from "../access/signIns";
import type { Db } from "../db/tables";
import { TEAM_COLUMNS, describeTeam } from "../db/teamRows";
import { addToGroup } from "./groupWrites";
import { readGroup } from "./groups";
import { admit, requireNoTeam } from "./memberships";

export const createInvite = async (
  trx: Db,
  { team, userId }: TeamCaller,
  { role, maxUses, groupId }: z.infer<typeof inviteBody>,
  now: number,
): Promise<Invite> => {
  if (groupId) await readGroup(trx, team.id, groupId);
  const expiresAt = now + INVITE_DAYS * DAY_MS;
  const invite = {
    teamId: team.id,
    role,
    groupId,
    usesLeft: maxUses,
    createdBy: userId,
    createdAt: now,
    expiresAt,
  };
  for (;;) {
    const made = await trx
      .insertInto("invites")
      .values({ code: newCode(INVITE_CODE_LENGTH), ...invite })
      .onConflict((conflict) => conflict.column("code").doNothing())
      .returning("code")
      .executeTakeFirst();
    if (made)
      return { code: made.code, role, maxUses, expiresAt: new Date(expiresAt).toISOString() };
  }
};

/** Undefined for a code that is wrong, expired or used up, or that is older than the user's removal. */
export const redeemInvite = async (trx: Db, userId: string, code: string, now: number) => {
  await requireNoTeam(trx, userId);
  const invite = await trx
    .updateTable("invites")
    .set((eb) => ({ usesLeft: eb("usesLeft", "-", 1) }))
    .where("code", "=", code)
    .where("usesLeft", ">", 0)
    .where("expiresAt", ">", now)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom("memberships")
            .select("userId")
            .whereRef("memberships.teamId", "=", "invites.teamId")
            .where("userId", "=", userId)
            // A code that a wrong clock dated ahead may be older than the removal too.
            .where((member) =>
              member("invites.createdAt", "<", member.ref("roleSince")).or(
                "invites.createdAt",
                ">",
                now + CLOCK_TOLERANCE_MS,
              ),
            ),
        ),
      ),
    )
    .returning(["teamId", "role", "groupId"])
    .executeTakeFirst();
  if (!invite) return undefined;
  await admit(trx, invite.teamId, userId, invite.role, now);
  if (invite.groupId) await addToGroup(trx, invite.teamId, invite.groupId, [userId]);
  const team = await trx
    .selectFrom("teams")
    .select(["id", ...TEAM_COLUMNS])
    .where("id", "=", invite.teamId)
    .executeTakeFirstOrThrow();
  return { team: describeTeam(team), role: invite.role };
};
