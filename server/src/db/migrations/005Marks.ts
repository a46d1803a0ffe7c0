import { sql, type Kysely } from "kysely";

const STATEMENTS = [
  `alter table "wellnessEntries" rename column "painArea" to "painWords"`,
  `alter table "wellnessEntries" add column "painAreas" text not null default '[]'`,
  `alter table "wellnessEntries" add column ill integer not null default 0`,
  `alter table "wellnessEntries" add column "wantsToTalk" integer not null default 0`,
  `alter table "wellnessEntries" add column "canTrain" text`,
  `alter table "wellnessEntries" add column saves text`,
  `alter table "wellnessEntries" add column "seenAt" bigint`,
  `update "wellnessEntries" as entry set "seenAt" = seen.at from (
    select "teamId", "athleteId", date, max("acknowledgedAt") as at from flags
      where kind in ('pain_reported', 'low_wellness', 'wellness_drop')
      group by "teamId", "athleteId", date) as seen
    where entry."teamId" = seen."teamId" and entry."athleteId" = seen."athleteId"
      and entry.date = seen.date and seen.at >= entry."updatedAt"`,
  `alter table memberships add column "cardRevision" integer not null default 0`,
  `alter table memberships add column "markedAt" bigint`,
  `alter table memberships add column "markedBy" text references users (id) on delete set null`,
  `update flags set particulars = replace(particulars, '{"painArea"', '{"painWords"')
    where kind = 'pain_reported'`,
];

const DAY_MS = 86_400_000;

interface Flag {
  id: string;
  series: string;
  date: string;
  kind: string;
  value: number;
  particulars: string;
  course: string;
  acknowledgedAt: number | null;
  resolvedAt: number | null;
}

/** Gives its run of days to each flag that is on a card, or whose run may yet go on. */
const traceRuns = async (db: Kysely<unknown>) => {
  const { rows } = await sql<Flag>`
    select id, "teamId" || "athleteId" || kind as series, date, kind, value, particulars, course,
      "acknowledgedAt", "resolvedAt"
    from flags where kind <> 'missing_checkin' and ("resolvedAt" is null
      or "resolvedAt" > (select max("resolvedAt") from flags) - ${sql.lit(14 * DAY_MS)})
    order by series, date`.execute(db);
  let last: (Flag & { run: { part: string; since: string; days: number } }) | undefined;
  for (const flag of rows) {
    const { painWords: part = "" } = JSON.parse(flag.particulars) as { painWords?: string };
    const isRatio = flag.kind === "high_acwr";
    const isNext = isRatio
      ? Date.parse(flag.date) - Date.parse(last?.date ?? "") === DAY_MS
      : flag.resolvedAt === last?.resolvedAt && part === last.run.part;
    const before = isNext && flag.series === last?.series ? last.run : undefined;
    const run = { part, since: before?.since ?? flag.date, days: (before?.days ?? 0) + 1 };
    const course = JSON.stringify({
      ...(JSON.parse(flag.course) as object),
      runs: [run],
      isNews: !before || !(isRatio || part),
      markedValue: flag.acknowledgedAt === null ? undefined : flag.value,
    });
    await sql`update flags set course = ${course} where id = ${flag.id}`.execute(db);
    last = { ...flag, run };
  }
};

export const marks = {
  up: async (db: Kysely<unknown>) => {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
    await traceRuns(db);
  },
};
