import { sql, type Kysely } from "kysely";

/** SQLite cannot drop a constraint, so there the column is made anew. */
const optionalHours = (isSqlite: boolean) =>
  isSqlite
    ? [
        `alter table "wellnessEntries" add column hours double precision`,
        `update "wellnessEntries" set hours = "sleepHours"`,
        `alter table "wellnessEntries" drop column "sleepHours"`,
        `alter table "wellnessEntries" rename column hours to "sleepHours"`,
      ]
    : [`alter table "wellnessEntries" alter "sleepHours" drop not null`];

const STATEMENTS = [
  `create table imports (
    id text primary key, "teamId" text not null references teams (id) on delete cascade,
    "authorId" text references users (id) on delete set null, "createdAt" bigint not null,
    "checkIns" integer not null, ratings integer not null, "alreadyThere" integer not null,
    "firstDate" text, "lastDate" text, "isUndone" integer not null)`,
  `create index "importsByTeam" on imports ("teamId", "createdAt")`,
  // A backup copies tables in the order of their creation, so an older one cannot refer to a newer.
  `alter table "wellnessEntries" add column "importId" text`,
  `alter table "ownSessions" add column "importId" text`,
];

export const imports = (isSqlite: boolean) => ({
  up: async (db: Kysely<unknown>) => {
    for (const statement of [...optionalHours(isSqlite), ...STATEMENTS]) {
      await sql.raw(statement).execute(db);
    }
  },
});
