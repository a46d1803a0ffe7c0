import { sql, type Kysely } from "kysely";

const statements = (toJson: (pairs: string) => string) => [
  `alter table flags add column particulars text not null default '{}'`,
  `alter table flags add column course text not null default '{}'`,
  `update flags set particulars = ${toJson(`'total', total, 'usual', usual`)}
    where total is not null`,
  `update flags set particulars = ${toJson(`'painArea', "painArea"`)} where "painArea" is not null`,
  `update flags set course = '{"isTakenBack":true}' where kind = 'pain_reported' and exists (
    select 1 from "wellnessEntries" entry where entry."teamId" = flags."teamId"
      and entry."athleteId" = flags."athleteId" and entry.date = flags.date
      and entry."painArea" is null)`,
  `alter table flags drop column total`,
  `alter table flags drop column usual`,
  `alter table flags drop column "painArea"`,
  `drop index "recentFlags"`,
  `create index "resolvedFlags" on flags ("teamId", "athleteId", "resolvedAt")
    where "resolvedAt" is not null`,
];

export const flags = (isSqlite: boolean) => ({
  up: async (db: Kysely<unknown>) => {
    const toJson = (pairs: string) =>
      isSqlite ? `json_object(${pairs})` : `json_build_object(${pairs})::text`;
    for (const statement of statements(toJson)) await sql.raw(statement).execute(db);
  },
});
