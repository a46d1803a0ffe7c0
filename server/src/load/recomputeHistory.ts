import type { Team } from "@athlete-monitor/domain/api/teams";
import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { lastDayAffectedBy, loadDays } from "@athlete-monitor/domain/load";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { insertMany } from "../db/insertMany";
import type { Db } from "../db/tables";
import { reviseLoadFlags } from "../flags/store";
import { ratedLoads } from "./ratedLoads";

/**
 * Works out every day from `from` again, after an import or its undoing. A flag that has turned out
 * untrue goes, and only a ratio that is high now raises one. Needs the athlete's lock.
 */
export const recomputeHistory = async (
  trx: Db,
  team: Team,
  athleteId: string,
  from: CalendarDate,
  now: number,
): Promise<void> => {
  const athlete = { teamId: team.id, athleteId };
  const loads = await ratedLoads(trx)
    .select(["date", "load"])
    .where((eb) => eb.and(athlete))
    .orderBy("date")
    .execute();
  const today = dateIn(team.timezone, now);
  const lastLoad = loads.at(-1)?.date ?? today;
  const to = lastDayAffectedBy(lastLoad > today ? lastLoad : today);
  const days = loadDays(loads, loads[0]?.date ?? null, from, to);
  await trx
    .deleteFrom("dailyMetrics")
    .where((eb) => eb.and(athlete))
    .where("date", ">=", from)
    .execute();
  const loaded = days.filter(({ chronic28Avg }) => chronic28Avg > 0);
  await insertMany(
    trx,
    "dailyMetrics",
    loaded.map((day) => ({ teamId: team.id, athleteId, ...day })),
  );

  // Until today's training is in, last night's ratio is the one that staff see.
  const hasRatedLoadToday = loads.some(({ date }) => date === today);
  const present = hasRatedLoadToday ? today : addDays(today, -1);
  const judged = days.filter(({ date, riskBand }) => riskBand !== "high" || date >= present);
  const change = { days: judged, from, today, hasRatedLoadToday, cause: "rating" } as const;
  await reviseLoadFlags(trx, athlete, change, now);
};
