import { sql, type Kysely } from "kysely";

const LINGER_MS = 14 * 86_400_000;

// Every flag that a card read until now stays on it. An athlete's next check-in or mark then takes
// off those that a later day stands for.
const STATEMENTS = [
  `alter table flags rename column course to tracking`,
  `alter table flags add column "shownUntil" bigint`,
  `update flags set "shownUntil" = coalesce("resolvedAt" + ${LINGER_MS}, ${Number.MAX_SAFE_INTEGER})
    where kind <> 'missing_checkin' and ("resolvedAt" is null or "acknowledgedAt" is null)`,
  `create index "shownFlags" on flags ("teamId", "athleteId", "shownUntil")
    where "shownUntil" is not null`,
  `drop index "resolvedFlags"`,
  `create index "resolvedFlags" on flags ("teamId", "athleteId", "resolvedAt")
    where "resolvedAt" is not null`,
];

export const shownFlags = {
  up: async (db: Kysely<unknown>) => {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};
