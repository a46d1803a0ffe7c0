import { sql, type Kysely } from "kysely";

// Earlier roles were not stored, so former staff are known by what only staff can write.
const STATEMENTS = [
  `alter table users add column "hasBeenStaff" integer not null default 0`,
  `update users set "hasBeenStaff" = 1 where id in (
    select "userId" from memberships where role <> 'athlete'
    union select "markedBy" from memberships
    union select "createdBy" from sessions
    union select "authorId" from notes
    union select "repliedBy" from "wellnessEntries")`,
  `alter table users add column "lastCodeUsedAt" bigint`,
  `alter table users add column "lastCodeMadeBy" text references users (id) on delete set null`,
  `alter table memberships add column "knownAs" text`,
];

/** PostgreSQL's planner would keep samples of these names, which would outlive a deletion. */
const WITHOUT_SAMPLES = `alter table memberships alter "knownAs" set statistics 0`;

export const accounts = (isSqlite: boolean) => ({
  up: async (db: Kysely<unknown>) => {
    for (const statement of [...STATEMENTS, ...(isSqlite ? [] : [WITHOUT_SAMPLES])]) {
      await sql.raw(statement).execute(db);
    }
  },
});
