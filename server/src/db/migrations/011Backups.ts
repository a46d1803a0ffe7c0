import { sql, type Kysely } from "kysely";

const STATEMENTS = [
  `create table "lastBackup" (id integer primary key, "madeAt" bigint not null)`,
  `alter table users add column "passwordChanges" integer not null default 0`,
];

export const backups = {
  up: async (db: Kysely<unknown>) => {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};
