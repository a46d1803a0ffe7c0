import { byDisplayName, tellApart } from "@athlete-monitor/domain/names";
import { ROLES, isStaff } from "@athlete-monitor/domain/roles";
import type { Db } from "../db/tables";
import { nameInTeam } from "./names";

/** Everyone who is or was in a team, in the order of the names that staff are shown. */
export const readEveryone = async (db: Db, teamId: string) => {
  const rows = await db
    .selectFrom("memberships")
    .select(["userId as id", "role", "status", "joinedAt", "roleSince"])
    .select(nameInTeam(teamId, "memberships.userId").$notNull().as("displayName"))
    .where("teamId", "=", teamId)
    .orderBy("userId")
    .execute();
  const people = rows
    // A closed account, whose row is about to go, has no name.
    .filter(({ displayName }) => displayName !== "")
    .map(({ status, ...row }) => ({ ...row, isFormer: status !== "active" }));
  const names = tellApart(people);
  return people
    .map((person) => ({ ...person, displayName: names.get(person.id) ?? person.displayName }))
    .sort(byDisplayName);
};

/** The active athletes, in the same order. */
export const readAthletes = async (db: Db, teamId: string) =>
  (await readEveryone(db, teamId))
    .filter(({ role, isFormer }) => role === "athlete" && !isFormer)
    .map(({ id, displayName }) => ({ athleteId: id, displayName }));

/** Gives what finds the name that staff are shown for someone who is or was in the team. */
export const readNames = async (db: Db, teamId: string) => {
  const people = await readEveryone(db, teamId);
  const names = new Map(people.map(({ id, displayName }) => [id, displayName]));
  return (userId: string): string => names.get(userId) ?? "";
};

/** The owner's first, and then in the order in which they joined. */
export const readStaffNames = async (db: Db, teamId: string): Promise<string[]> => {
  const staff = await db
    .selectFrom("memberships")
    .select(nameInTeam(teamId, "memberships.userId").$notNull().as("displayName"))
    .where((eb) => eb.and({ teamId, status: "active" }))
    .where("role", "in", ROLES.filter(isStaff))
    .orderBy("role")
    .orderBy("joinedAt")
    .execute();
  return staff.map(({ displayName }) => displayName);
};
