import { sql, type Kysely } from "kysely";

const ATHLETE = `"teamId", "athleteId"`;
const SCORES = "sleep, fatigue, soreness, stress, mood";

// Within one run of the same answers, a check-in's place among all of the athlete's and its place
// among those with these answers are the same distance apart.
const STATEMENTS = [
  `alter table "wellnessEntries" add column "sameAnswers" integer not null default 1`,
  `update "wellnessEntries" set "sameAnswers" = counted.place from (
    select ${ATHLETE}, date,
      row_number() over (partition by ${ATHLETE}, ${SCORES}, run order by date) as place
    from (
      select ${ATHLETE}, date, ${SCORES},
        row_number() over (partition by ${ATHLETE} order by date)
          - row_number() over (partition by ${ATHLETE}, ${SCORES} order by date) as run
      from "wellnessEntries") as runs) as counted
  where counted.place > 1 and counted."teamId" = "wellnessEntries"."teamId"
    and counted."athleteId" = "wellnessEntries"."athleteId"
    and counted.date = "wellnessEntries".date`,
];

export const sameAnswers = {
  up: async (db: Kysely<unknown>) => {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};
