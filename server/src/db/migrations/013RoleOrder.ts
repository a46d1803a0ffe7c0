import { sql, type Kysely } from "kysely";

const STATEMENTS = [
  `alter table memberships add column "roleOrder" bigint not null default 0`,
  `update memberships set "roleOrder" = "roleSince"`,
];

export const roleOrder = {
  up: async (db: Kysely<unknown>) => {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};
