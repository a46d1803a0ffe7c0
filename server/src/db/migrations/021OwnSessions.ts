import { sql, type Kysely } from "kysely";

const OF_ATHLETE = `foreign key ("teamId", "athleteId") references memberships ("teamId", "userId") on delete cascade`;

const STATEMENTS = [
  `create table "ownSessions" (
    "teamId" text not null, "athleteId" text not null, id text not null, date text not null,
    type text not null, rpe integer not null, minutes integer not null, load integer not null,
    "isByStaff" integer not null, "updatedAt" bigint not null,
    primary key ("teamId", "athleteId", id), ${OF_ATHLETE})`,
  `create index "ownSessionsByDate" on "ownSessions" ("teamId", "athleteId", date)`,
  `create table "removedSessions" (
    "teamId" text not null, "athleteId" text not null, id text not null,
    primary key ("teamId", "athleteId", id), ${OF_ATHLETE})`,
  `alter table sessions add column "postponedFrom" text`,
];

export const ownSessions = {
  up: async (db: Kysely<unknown>) => {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};
