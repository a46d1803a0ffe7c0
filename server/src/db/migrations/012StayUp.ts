import { sql, type Kysely } from "kysely";

const STATEMENTS = [
  `create table clock (
    id integer primary key, "seenAt" bigint not null, "leaptFrom" bigint not null,
    "leaptAt" bigint not null, leeway bigint not null, "leewayEndsAt" bigint not null)`,
  `alter table "deletionRequests" add column "hasErased" integer not null default 1`,
];

/** What people type, of which PostgreSQL's planner would keep samples that outlive a deletion. */
const TYPED_COLUMNS = {
  users: ["email", "displayName", "passwordHash"],
  teams: ["name", "sport", "contact"],
  wellnessEntries: ["painWords", "painAreas", "comment", "saves", "reply"],
  flags: ["particulars", "course"],
  notes: ["text"],
  statuses: ["note"],
  insights: ["text"],
};

// Restating a column's type rewrites no row, and drops the samples that it has.
const WITHOUT_SAMPLES = Object.entries(TYPED_COLUMNS).flatMap(([table, columns]) =>
  columns.map(
    (column) =>
      `alter table "${table}" alter "${column}" type text, alter "${column}" set statistics 0`,
  ),
);

export const stayUp = (isSqlite: boolean) => ({
  up: async (db: Kysely<unknown>) => {
    for (const statement of [...STATEMENTS, ...(isSqlite ? [] : WITHOUT_SAMPLES)]) {
      await sql.raw(statement).execute(db);
    }
  },
});
