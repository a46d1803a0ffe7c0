import type { Team } from "@athlete-monitor/domain/api/teams";
import { addDays } from "@athlete-monitor/domain/calendar";
import { labelAthletes, type InsightFacts } from "@athlete-monitor/domain/insights";
import { BASELINE_DAYS, WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import type { Db } from "../db/tables";
import { groupByAthlete } from "../db/groupByAthlete";
import { Refusal } from "../http/refusal";
import { readDashboard } from "../monitoring/dashboard";
import { everyoneIn } from "../teams/memberships";

/** The numbers behind an insight on one active athlete or, without one, on a group or the team. */
export const gatherFacts = async (
  db: Db,
  team: Team,
  now: number,
  { athleteId, groupId }: { athleteId?: string; groupId?: string } = {},
) => {
  const { date, cards } = await readDashboard(db, team, now, { group: groupId });
  const from = addDays(date, -BASELINE_DAYS);
  const entries = await db
    .selectFrom("wellnessEntries")
    .select(["athleteId", "date", "total", "sleepHours", ...WELLNESS_ITEMS])
    .where("teamId", "=", team.id)
    .where("athleteId", "in", athleteId ? [athleteId] : everyoneIn(db, team.id))
    .where((eb) => eb.between("date", from, date))
    .orderBy("date")
    .execute();
  const chosen = cards.filter((card) => !athleteId || card.athleteId === athleteId);
  const covered = labelAthletes(chosen, groupByAthlete(entries), date);
  const athletes = covered.map(({ facts }) => facts);
  if (!athleteId) {
    return { from, covered, facts: { about: "team", date, athletes } satisfies InsightFacts };
  }

  const [athlete] = athletes;
  if (!athlete) throw new Refusal("forbidden");
  const loads = await db
    .selectFrom("dailyMetrics")
    .select(["date", "dailyLoad", "acute7", "chronic28Avg", "acwr", "riskBand"])
    .where((eb) => eb.and({ teamId: team.id, athleteId }))
    .where((eb) => eb.between("date", from, chosen[0]?.ratioDate ?? date))
    .orderBy("date")
    .execute();
  const facts = { about: "athlete", date, athlete, entries, loads } satisfies InsightFacts;
  return { from, covered, facts };
};
