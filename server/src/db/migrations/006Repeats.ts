import { sql, type Kysely } from "kysely";

const STATEMENTS = [
  `create table "answeredWrites" ("keyHash" text primary key, answer text, "expiresAt" bigint not null)`,
  `alter table sessions add column "startTime" text`,
  `alter table "sessionLoads" add column overruled text`,
  `alter table "sessionLoads" add column "isDisputed" integer not null default 0`,
];

export const repeats = {
  up: async (db: Kysely<unknown>) => {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};
