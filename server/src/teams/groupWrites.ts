// A write by staff has the team's turn to itself, so what these read cannot change under them.
import { randomUUID } from "node:crypto";
import {
  MOST_GROUPS,
  type Group,
  type NamedGroup,
  type groupChangeBody,
} from "@athlete-monitor/domain/api/groups";
import { comparableText } from "@athlete-monitor/domain/typed";
import type * as z from "zod";
import { inBatches } from "../db/batches";
import type { AthleteKey, Db } from "../db/tables";
import { Refusal, invalidField } from "../http/refusal";
import { readGroup, readGroupNames } from "./groups";
import { IS_ACTIVE_ATHLETE } from "./memberships";

const refuseTakenName = (groups: NamedGroup[], id: string, name: string) => {
  const others = groups.filter((group) => group.id !== id);
  if (others.some((other) => comparableText(other.name) === comparableText(name))) {
    throw new Refusal("group_name_taken", "The team already has a group of this name", "name");
  }
};

export const createGroup = async (trx: Db, teamId: string, name: string): Promise<Group> => {
  const id = randomUUID();
  const groups = await readGroupNames(trx, teamId);
  refuseTakenName(groups, id, name);
  if (groups.length >= MOST_GROUPS) {
    throw invalidField("name", `a team has at most ${MOST_GROUPS} groups`);
  }
  await trx.insertInto("groups").values({ id, teamId, name }).execute();
  return { id, name, athleteIds: [] };
};

/** It passes over a group that is gone, and anyone who is not an athlete of the team now. */
export const addToGroup = async (
  trx: Db,
  teamId: string,
  groupId: string,
  athleteIds: string[],
): Promise<void> => {
  for (const ids of inBatches(athleteIds)) {
    const athletes = trx
      .selectFrom("memberships")
      .innerJoin("groups", "groups.teamId", "memberships.teamId")
      .select(["groups.teamId", "userId", "groups.id"])
      .where("groups.teamId", "=", teamId)
      .where("groups.id", "=", groupId)
      .where("userId", "in", ids)
      .where(IS_ACTIVE_ATHLETE);
    await trx
      .insertInto("groupMembers")
      .columns(["teamId", "userId", "groupId"])
      .expression(athletes)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
};

export const changeGroup = async (
  trx: Db,
  teamId: string,
  id: string,
  { name, addAthleteIds = [], removeAthleteIds = [] }: z.infer<typeof groupChangeBody>,
): Promise<Group> => {
  await readGroup(trx, teamId, id);
  if (name !== undefined) {
    refuseTakenName(await readGroupNames(trx, teamId), id, name);
    await trx.updateTable("groups").set({ name }).where("id", "=", id).execute();
  }
  await addToGroup(trx, teamId, id, addAthleteIds);
  for (const ids of inBatches(removeAthleteIds)) {
    await trx
      .deleteFrom("groupMembers")
      .where((eb) => eb.and({ teamId, groupId: id }))
      .where("userId", "in", ids)
      .execute();
  }
  return readGroup(trx, teamId, id);
};

/** For someone who is no longer an athlete of the team. */
export const leaveGroups = async (trx: Db, { teamId, athleteId }: AthleteKey): Promise<void> => {
  await trx
    .deleteFrom("groupMembers")
    .where((eb) => eb.and({ teamId, userId: athleteId }))
    .execute();
};
