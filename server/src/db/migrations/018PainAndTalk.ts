import { sql, type Kysely } from "kysely";

const STATEMENTS = [
  `alter table "wellnessEntries" add column "painChanges" text`,
  `alter table "wellnessEntries" add column "talkedAt" bigint`,
  `alter table "wellnessEntries" add column "talkedBy" text references users (id) on delete set null`,
  // Closing an account looks for the rows that name it.
  `create index "talksByStaff" on "wellnessEntries" ("talkedBy") where "talkedBy" is not null`,
];

/** PostgreSQL's planner would keep samples of these answers, which would outlive a deletion. */
const WITHOUT_SAMPLES = `alter table "wellnessEntries" alter "painChanges" set statistics 0`;

export const painAndTalk = (isSqlite: boolean) => ({
  up: async (db: Kysely<unknown>) => {
    for (const statement of [...STATEMENTS, ...(isSqlite ? [] : [WITHOUT_SAMPLES])]) {
      await sql.raw(statement).execute(db);
    }
  },
});
