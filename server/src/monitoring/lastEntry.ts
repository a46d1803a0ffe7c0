import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import { IS_ACTIVE_ATHLETE, type Scope } from "../teams/memberships";
import { nameInTeam } from "../teams/names";

interface Day {
  scope: Scope;
  date: CalendarDate;
}

/** The active athletes, each beside their last `entry` up to a date, if they have one. */
export const withLastEntry = (db: Db, { scope, date }: Day, which: "any" | "answered") => {
  const { teamId } = scope;
  const roster = db
    .selectFrom("memberships")
    // SQLite keeps a left join's order. Left to choose, it reads every entry that the team has had.
    .leftJoin("wellnessEntries as entry", (join) =>
      join
        .on("entry.teamId", "=", teamId)
        .onRef("entry.athleteId", "=", "userId")
        .on("entry.date", "=", (eb) => {
          const last = eb
            .selectFrom("wellnessEntries as earlier")
            .select((earlier) => earlier.fn.max("earlier.date").as("date"))
            .where("earlier.teamId", "=", teamId)
            .whereRef("earlier.athleteId", "=", "memberships.userId")
            .where("earlier.date", "<=", date);
          return which === "answered" ? last.where("earlier.importId", "is", null) : last;
        }),
    )
    .where("memberships.teamId", "=", teamId)
    .where(IS_ACTIVE_ATHLETE);
  return "athleteId" in scope ? roster.where("userId", "=", scope.athleteId) : roster;
};

const select = prepared((db, day: Day) =>
  withLastEntry(db, day, "answered")
    .select(["userId", "date", "ill", "canTrain", "updatedAt", "reply", "repliedAt"])
    .select(nameInTeam(day.scope.teamId, "entry.repliedBy").as("replierName")),
);

/** By athlete, the last check-in up to a date that was answered in the app. With none, its columns are null. */
export const readLastAnswered = async (db: Db, scope: Scope, date: CalendarDate) =>
  new Map((await select(db, { scope, date })).map((row) => [row.userId, row]));
