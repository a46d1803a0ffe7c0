import { sql, type Kysely } from "kysely";

const STATEMENTS = [
  `create table "pushKeys" (
    name text primary key, "publicKey" text not null, "privateKey" text not null)`,
  `create table devices (
    "signInId" text primary key references "signIns" (id) on delete cascade,
    channel text not null, address text not null unique, timezone text not null,
    language text not null, contact text, "sealedReminder" text, "sealedRating" text,
    "remindAt" bigint)`,
  `create index "dueReminders" on devices ("remindAt")`,
  `create table "ratingPrompts" (
    "loadId" text primary key references "sessionLoads" (id) on delete cascade,
    "dueAt" bigint, "expiresAt" bigint not null)`,
  `create index "duePrompts" on "ratingPrompts" ("dueAt")`,
];

export const push = {
  up: async (db: Kysely<unknown>) => {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};
