import { sql, type Kysely } from "kysely";

const STATEMENTS = [
  `alter table "magicLinks" add column "madeBy" text references users (id) on delete cascade`,
  `alter table "magicLinks" add column "createdAt" bigint`,
  `alter table "signIns" drop column "canResetPassword"`,
  `alter table "signIns" add column "resetUntil" bigint`,
  `alter table "signIns" add column "codeMadeBy" text references users (id) on delete set null`,
];

export const signInCodes = {
  up: async (db: Kysely<unknown>) => {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};
