import { randomUUID } from "node:crypto";
import type { deletionBody } from "@athlete-monitor/domain/api/privacy";
import { confirmsTeamName } from "@athlete-monitor/domain/api/teams";
import type * as z from "zod";
import { endSignIns } from "../access/signIns";
import { lockTeam, lockUser } from "../access/locks";
import type { Db } from "../db/tables";
import { Refusal, invalidField } from "../http/refusal";
import type { LiveEvent } from "../context/liveEvents";
import { ATHLETE_TABLES } from "./athleteTables";

// A request's own transaction does all that anyone could see, so no later write can meet a
// half-finished deletion. What is slow is left to `processDeletions`.

const membershipsOf = (trx: Db, userId: string) =>
  trx
    .selectFrom("memberships")
    .select(["teamId", "role", "status"])
    .where("userId", "=", userId)
    .orderBy("teamId")
    .execute();

const eraseRecords = async (trx: Db, athleteId: string, teamIds: string[], now: number) => {
  await trx
    .updateTable("memberships")
    .set((eb) => ({
      dataDeletedAt: now,
      markedAt: null,
      markedBy: null,
      cardRevision: eb("cardRevision", "+", 1),
    }))
    .where("userId", "=", athleteId)
    .execute();
  for (const teamId of teamIds) {
    for (const table of ATHLETE_TABLES) {
      await trx
        .deleteFrom(table)
        .where((eb) => eb.and({ teamId, athleteId }))
        .execute();
    }
  }
  const covering = trx
    .selectFrom("insightAthletes")
    .select("insightId")
    .where("athleteId", "=", athleteId);
  await trx.deleteFrom("insights").where("id", "in", covering).execute();
};

const removeMembers = (trx: Db, now: number) =>
  trx
    .updateTable("memberships")
    .set({ status: "removed", roleSince: now })
    .where("status", "=", "active")
    .returning("userId");

/** Puts a team out of everyone's reach, and returns who was in it. */
const disbandTeam = async (
  trx: Db,
  teamId: string,
  confirmName: string | undefined,
  now: number,
) => {
  if (confirmName === undefined) throw invalidField("confirmName", "is required");
  const { name } = await trx
    .selectFrom("teams")
    .select("name")
    .where("id", "=", teamId)
    .executeTakeFirstOrThrow();
  if (!confirmsTeamName(confirmName, name)) {
    throw new Refusal("name_mismatch", "confirmName: is not the team's name", "confirmName");
  }
  await trx.deleteFrom("invites").where("teamId", "=", teamId).execute();
  return removeMembers(trx, now).where("teamId", "=", teamId).execute();
};

/** Leaves a row that names nobody and that nobody can sign in to. The address is free again. */
const closeAccountOf = async (trx: Db, userId: string, now: number) => {
  await endSignIns(trx, userId);
  await trx.deleteFrom("magicLinks").where("userId", "=", userId).execute();
  await trx.deleteFrom("invites").where("createdBy", "=", userId).execute();
  await removeMembers(trx, now).where("userId", "=", userId).execute();
  await trx
    .updateTable("users")
    .set({ email: userId, displayName: "", passwordHash: null })
    .where("id", "=", userId)
    .execute();
};

/** Returns the request, and the events to publish once it is committed. */
export const receiveRequest = async (
  trx: Db,
  userId: string,
  { scope, closeAccount = false, confirmName }: z.infer<typeof deletionBody>,
  clock: () => number,
) => {
  await lockUser(trx, userId);
  const memberships = await membershipsOf(trx, userId);
  const teamIds = memberships.map(({ teamId }) => teamId);
  for (const teamId of teamIds) await lockTeam(trx, teamId);
  const now = clock();
  const owned = memberships.find(({ role, status }) => role === "owner" && status === "active");
  const events = teamIds.map((teamId): LiveEvent => ({
    kind: "changed",
    teamId,
    athleteId: userId,
  }));

  if (scope === "team") {
    if (!owned) throw new Refusal("forbidden");
    const members = await disbandTeam(trx, owned.teamId, confirmName, now);
    events.push(...members.map((member) => ({ kind: "access" as const, ...member })));
  } else if (closeAccount && owned) {
    throw new Refusal("owner_must_delete_team", "Delete the team before closing your account");
  }
  if (scope === "my_data" || closeAccount) await eraseRecords(trx, userId, teamIds, now);
  if (closeAccount) {
    await closeAccountOf(trx, userId, now);
    events.push({ kind: "access", userId });
  }

  const received = await trx
    .insertInto("deletionRequests")
    .values({
      id: randomUUID(),
      userId,
      teamId: scope === "team" ? owned?.teamId : null,
      scope,
      closeAccount: closeAccount ? 1 : 0,
      status: "received",
      createdAt: now,
    })
    .returning(["id", "scope", "status", "createdAt"])
    .executeTakeFirstOrThrow();
  return { received, events };
};
