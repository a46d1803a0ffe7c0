import type { ReadCheckIn, ReadLoad, Skipped } from "@athlete-monitor/domain/api/imports";
import type { Team } from "@athlete-monitor/domain/api/teams";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type { ReadRows } from "@athlete-monitor/domain/import/readRows";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { groupByAthlete } from "../db/groupByAthlete";
import type { Db } from "../db/tables";
import { ratedLoads } from "../load/ratedLoads";
import { IS_ACTIVE_ATHLETE } from "../teams/memberships";
import { entriesOf } from "../wellness/entries";

/** What an import adds to one athlete. */
interface Addition extends Omit<ReadRows, "skipped"> {
  athleteId: string;
}

const datesOf = (rows: { date: CalendarDate }[]) => new Set(rows.map(({ date }) => date));

/** Sorts a file's rows into those to add, those that are already there, and those to skip. */
export const planImport = async (db: Db, team: Team, read: ReadRows) => {
  const athletes = await db
    .selectFrom("memberships")
    .select(["userId", "dataDeletedAt"])
    .where("teamId", "=", team.id)
    .where(IS_ACTIVE_ATHLETE)
    .execute();
  const deletions = new Map(athletes.map(({ userId, dataDeletedAt }) => [userId, dataDeletedAt]));
  const [checkInsOf, loadsOf] = [groupByAthlete(read.checkIns), groupByAthlete(read.loads)];
  const additions: Addition[] = [];
  // By row, since one that holds a check-in and a load is skipped here for one reason.
  const barred = new Map<number, Skipped>();
  let alreadyThere = 0;

  for (const athleteId of new Set([...checkInsOf.keys(), ...loadsOf.keys()])) {
    const athlete = { teamId: team.id, athleteId };
    const deletedAt = deletions.get(athleteId);
    const deletedOn = deletedAt ? dateIn(team.timezone, deletedAt) : "";
    const newOf = <Row extends ReadCheckIn | ReadLoad>(rows: Row[] = [], taken: Set<string>) =>
      rows.filter(({ row, date }) => {
        // The athlete may have left while the file was being read.
        if (deletedAt === undefined) barred.set(row, { row, reason: "unknownAthlete" });
        else if (date <= deletedOn) barred.set(row, { row, reason: "beforeDeletion" });
        else if (taken.has(date)) alreadyThere += 1;
        else return true;
        return false;
      });
    const answered = await entriesOf(db, athlete).select("date").execute();
    const trained = await ratedLoads(db)
      .select("date")
      .where((eb) => eb.and(athlete))
      .execute();
    const checkIns = newOf(checkInsOf.get(athleteId), datesOf(answered));
    const loads = newOf(loadsOf.get(athleteId), datesOf(trained));
    if (checkIns.length + loads.length > 0) additions.push({ athleteId, checkIns, loads });
  }

  const checkIns = additions.flatMap((addition) => addition.checkIns);
  const loads = additions.flatMap((addition) => addition.loads);
  const dates = [...datesOf([...checkIns, ...loads])].sort();
  return {
    additions,
    counts: { checkIns: checkIns.length, ratings: loads.length, alreadyThere },
    dates: { from: dates[0] ?? null, to: dates.at(-1) ?? null },
    skipped: [...read.skipped, ...barred.values()].sort((a, b) => a.row - b.row),
  };
};

export type ImportPlan = Awaited<ReturnType<typeof planImport>>;
