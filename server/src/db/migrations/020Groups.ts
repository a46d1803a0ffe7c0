import { sql, type Kysely } from "kysely";

const STATEMENTS = [
  `create table groups (
    id text primary key, "teamId" text not null references teams (id) on delete cascade,
    name text not null)`,
  `create index "groupsByTeam" on groups ("teamId")`,
  `create table "groupMembers" (
    "teamId" text not null, "userId" text not null,
    "groupId" text not null references groups (id) on delete cascade,
    primary key ("teamId", "userId", "groupId"),
    foreign key ("teamId", "userId") references memberships ("teamId", "userId") on delete cascade)`,
  `create index "membersByGroup" on "groupMembers" ("groupId")`,
  // A backup copies tables in the order of their creation, so an older one cannot refer to a newer.
  `alter table invites add column "groupId" text`,
  `alter table insights add column "groupName" text`,
];

export const groups = {
  up: async (db: Kysely<unknown>) => {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};
