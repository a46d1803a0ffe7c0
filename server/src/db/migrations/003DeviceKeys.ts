import { sql, type Kysely } from "kysely";

// The keys cannot be recovered from the encrypted messages. A browser gives them at its next launch.
const STATEMENTS = [
  `alter table devices add column p256dh text`,
  `alter table devices add column auth text`,
  `alter table devices drop column "sealedReminder"`,
  `alter table devices drop column "sealedRating"`,
  // Nothing searches for lapsed leases: a read works them out.
  `drop index "leasedInsights"`,
];

export const deviceKeys = {
  up: async (db: Kysely<unknown>) => {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};
