import type { Group, NamedGroup } from "@athlete-monitor/domain/api/groups";
import { compareNames } from "@athlete-monitor/domain/names";
import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";

const selectGroups = prepared((db, { teamId }: { teamId: string }) =>
  db.selectFrom("groups").select(["id", "name"]).where("teamId", "=", teamId),
);

/** By name. */
export const readGroupNames = async (db: Db, teamId: string): Promise<NamedGroup[]> =>
  (await selectGroups(db, { teamId })).sort((a, b) => compareNames(a.name, b.name));

/** By name, each with its athletes. Whoever stops being an athlete of the team leaves its groups. */
export const readGroups = async (db: Db, teamId: string): Promise<Group[]> => {
  const groups = await readGroupNames(db, teamId);
  const members = await db
    .selectFrom("groupMembers")
    .select(["groupId", "userId"])
    .where("teamId", "=", teamId)
    .orderBy("userId")
    .execute();
  return groups.map((group) => ({
    ...group,
    athleteIds: members.filter(({ groupId }) => groupId === group.id).map(({ userId }) => userId),
  }));
};

/** A deleted group and another team's are refused alike. */
export const readGroup = async (db: Db, teamId: string, id: string): Promise<Group> => {
  const group = (await readGroups(db, teamId)).find((one) => one.id === id);
  if (!group)
    throw new Refusal("group_gone", "The team has no such group. It may have been deleted");
  return group;
};

/** Their ids, for use within another query. */
export const athletesOfGroup = (db: Db, groupId: string) =>
  db.selectFrom("groupMembers").select("userId").where("groupId", "=", groupId);
