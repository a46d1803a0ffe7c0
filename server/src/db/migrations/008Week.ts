import { sql, type Kysely } from "kysely";

const ATHLETE = `"teamId" text not null, "athleteId" text not null`;
const OF_ATHLETE = `foreign key ("teamId", "athleteId")
  references memberships ("teamId", "userId") on delete cascade`;

const STATEMENTS = [
  `alter table teams add column calendar text not null default '{"weeks":[],"breaks":[]}'`,
  `alter table teams add column contact text`,
  `alter table teams add column "formerZone" text`,
  `alter table "wellnessEntries" add column reply text`,
  `alter table "wellnessEntries" add column "repliedAt" bigint`,
  `alter table "wellnessEntries" add column "repliedBy" text
    references users (id) on delete set null`,
  `create index "repliesByAuthor" on "wellnessEntries" ("repliedBy", "repliedAt")
    where "repliedBy" is not null`,
  `create table statuses (
    ${ATHLETE}, date text not null, until text, status text not null, note text,
    primary key ("teamId", "athleteId", date), ${OF_ATHLETE})`,
  `create table notices (
    ${ATHLETE}, kind text not null, "dueAt" bigint, "sentAt" bigint, "expiresAt" bigint not null,
    primary key ("teamId", "athleteId", kind), ${OF_ATHLETE})`,
  `create index "dueNotices" on notices ("dueAt")`,
];

export const week = {
  up: async (db: Kysely<unknown>) => {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};
