import { sql, type Kysely } from "kysely";

const DAY_MS = 86_400_000;

const statements = (isSqlite: boolean) => [
  // Fitness and an absence can start on one day, so the status joins the key.
  `create table periods (
    "teamId" text not null, "athleteId" text not null, date text not null, until text,
    status text not null, note text, primary key ("teamId", "athleteId", date, status),
    foreign key ("teamId", "athleteId") references memberships ("teamId", "userId") on delete cascade)`,
  ...(isSqlite ? [] : [`alter table periods alter note set statistics 0`]),
  `insert into periods select "teamId", "athleteId", date, until, status, note from statuses`,
  `drop table statuses`,
  `alter table periods rename to statuses`,
  `alter table memberships add column "fitnessSetAt" bigint`,

  // When the zone changed was not stored, so the former one counts from two days ago.
  `alter table teams add column "formerZones" text not null default '[]'`,
  `update teams set "formerZones" =
    '[{"zone":"' || "formerZone" || '","until":' || ("caughtUpAt" - ${2 * DAY_MS}) || '}]'
    where "formerZone" is not null`,
  `alter table teams drop column "formerZone"`,
];

/** The periods of those who are no longer athletes end on the day on which that changed. */
const endPeriodsOfLeavers = async (db: Kysely<unknown>) => {
  const { rows } = await sql<{
    teamId: string;
    userId: string;
    roleSince: number;
    timezone: string;
  }>`
    select "teamId", "userId", "roleSince", timezone from memberships join teams on id = "teamId"
    where status <> 'active' or role <> 'athlete'`.execute(db);
  for (const { teamId, userId, roleSince, timezone } of rows) {
    // Swedish dates are written as YYYY-MM-DD.
    const leftOn = new Date(roleSince).toLocaleDateString("sv", { timeZone: timezone });
    const theirs = sql`"teamId" = ${teamId} and "athleteId" = ${userId}`;
    await sql`delete from statuses where ${theirs} and date > ${leftOn}`.execute(db);
    await sql`update statuses set until = ${leftOn}
      where ${theirs} and (until is null or until > ${leftOn})`.execute(db);
  }
};

export const absences = (isSqlite: boolean) => ({
  up: async (db: Kysely<unknown>) => {
    for (const statement of statements(isSqlite)) await sql.raw(statement).execute(db);
    await endPeriodsOfLeavers(db);
  },
});
