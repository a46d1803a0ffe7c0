import { sql, type Kysely } from "kysely";

// With these columns in the index, a dashboard reads no row of a flag that has been marked.
const STATEMENTS = [
  `drop index "resolvedFlags"`,
  `create index "resolvedFlags" on flags
    ("teamId", "athleteId", "resolvedAt", "acknowledgedAt", kind) where "resolvedAt" is not null`,
];

export const lingering = {
  up: async (db: Kysely<unknown>) => {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};
