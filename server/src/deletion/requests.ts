import { randomUUID } from "node:crypto";
import type { deletionBody } from "@athlete-monitor/domain/api/privacy";
import { confirmsTeamName } from "@athlete-monitor/domain/api/teams";
import type * as z from "zod";
import { endSignIns, hashToken } from "../access/signIns";
import { lockTeam, lockUser } from "../access/locks";
import type { Db, Tables } from "../db/tables";
import { Refusal, invalidField } from "../http/refusal";
import type { LiveEvent } from "../context/liveEvents";
import { roleStamps } from "../teams/roleStamps";
import { ATHLETE_TABLES } from "../db/athleteTables";

// A request's own transaction does all that anyone could see, so no later write can meet a
// half-finished deletion. What is slow is left to `processDeletions`.

const membershipsOf = (trx: Db, userId: string) =>
  trx
    .selectFrom("memberships")
    .select(["teamId", "role", "status", "dataDeletedAt"])
    .where("userId", "=", userId)
    .orderBy("teamId")
    .execute();

const eraseRecords = async (trx: Db, athleteId: string, now: number) => {
  const memberships = await membershipsOf(trx, athleteId);
  const teamIds = memberships.map(({ teamId }) => teamId);
  // Even with no row left, the files can hold a note that staff deleted earlier.
  let hasErased = memberships.some(({ dataDeletedAt }) => dataDeletedAt === null);
  await trx
    .updateTable("memberships")
    .set((eb) => ({
      dataDeletedAt: now,
      markedAt: null,
      markedBy: null,
      fitnessSetAt: null,
      cardRevision: eb("cardRevision", "+", 1),
    }))
    .where("userId", "=", athleteId)
    .execute();
  for (const teamId of teamIds) {
    await trx.updateTable("teams").set({ erasedAt: now }).where("id", "=", teamId).execute();
    for (const table of ATHLETE_TABLES) {
      const { numDeletedRows } = await trx
        .deleteFrom(table)
        .where((eb) => eb.and({ teamId, athleteId }))
        .executeTakeFirstOrThrow();
      hasErased ||= numDeletedRows > 0;
    }
  }
  const covering = trx
    .selectFrom("insightAthletes")
    .select("insightId")
    .where("athleteId", "=", athleteId);
  const insights = await trx
    .deleteFrom("insights")
    .where("id", "in", covering)
    .executeTakeFirstOrThrow();
  const events = teamIds.flatMap((teamId): LiveEvent[] => [
    { kind: "changed", teamId, athleteId },
    { kind: "erased", teamId },
  ]);
  return { events, hasErased: hasErased || insights.numDeletedRows > 0 };
};

const removeMembers = (trx: Db, now: number) =>
  trx
    .updateTable("memberships")
    .set({ status: "removed", ...roleStamps(now) })
    .where("status", "=", "active")
    .returning("userId");

const confirmTeamName = async (trx: Db, teamId: string, confirmName: string | undefined) => {
  if (confirmName === undefined) throw invalidField("confirmName", "is required");
  const { name } = await trx
    .selectFrom("teams")
    .select("name")
    .where("id", "=", teamId)
    .executeTakeFirstOrThrow();
  if (!confirmsTeamName(confirmName, name)) {
    throw new Refusal("name_mismatch", "confirmName: is not the team's name", "confirmName");
  }
};

/** Puts a team out of everyone's reach. */
const disbandTeam = async (trx: Db, teamId: string, now: number) => {
  await trx.deleteFrom("invites").where("teamId", "=", teamId).execute();
  const members = await removeMembers(trx, now).where("teamId", "=", teamId).execute();
  return members.map((member): LiveEvent => ({ kind: "access", ...member }));
};

/** Leaves a row that names nobody and that nobody can sign in to. The address is free again. */
const closeAccountOf = async (trx: Db, userId: string, now: number) => {
  await endSignIns(trx, userId);
  await trx.deleteFrom("magicLinks").where("userId", "=", userId).execute();
  await trx.deleteFrom("invites").where("createdBy", "=", userId).execute();
  await removeMembers(trx, now).where("userId", "=", userId).execute();
  await trx
    .updateTable("memberships")
    .set({ knownAs: null })
    .where("userId", "=", userId)
    .execute();
  await trx
    .updateTable("users")
    .set({ email: userId, displayName: "", passwordHash: null })
    .where("id", "=", userId)
    .execute();
};

/** Stores a request that is allowed, and returns the events to publish once it is committed. */
export const enterRequest = async (
  trx: Db,
  request: Omit<Tables["deletionRequests"], "status" | "hasErased">,
): Promise<LiveEvent[]> => {
  const { userId, teamId, scope, closeAccount, createdAt } = request;
  const events = teamId ? await disbandTeam(trx, teamId, createdAt) : [];
  let hasErased = Boolean(teamId ?? closeAccount);
  if (userId && (scope === "my_data" || closeAccount)) {
    const erased = await eraseRecords(trx, userId, createdAt);
    events.push(...erased.events);
    hasErased ||= erased.hasErased;
  }
  if (userId && closeAccount) {
    await closeAccountOf(trx, userId, createdAt);
    events.push({ kind: "access", userId });
  }
  await trx
    .insertInto("deletionRequests")
    .values({ ...request, status: "received", hasErased: hasErased ? 1 : 0 })
    .execute();
  return events;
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
  for (const { teamId } of memberships) await lockTeam(trx, teamId);
  const owned = memberships.find(({ role, status }) => role === "owner" && status === "active");
  if (scope === "team") {
    if (!owned) throw new Refusal("forbidden");
    await confirmTeamName(trx, owned.teamId, confirmName);
  } else if (closeAccount && owned) {
    throw new Refusal(
      "owner_must_delete_team",
      "Hand the team over or delete it before closing your account",
    );
  }

  const received = { id: randomUUID(), scope, status: "received" as const, createdAt: clock() };
  const events = await enterRequest(trx, {
    ...received,
    userId,
    userHash: hashToken(userId),
    teamId: scope === "team" && owned ? owned.teamId : null,
    closeAccount: closeAccount ? 1 : 0,
  });
  return { received, events };
};
