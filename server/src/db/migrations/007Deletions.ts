import { sql, type Kysely } from "kysely";

const STATEMENTS = [
  `alter table "deletionRequests" add column "userHash" text`,
  `alter table teams add column "erasedAt" bigint`,
];

export const deletions = {
  up: async (db: Kysely<unknown>) => {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};
