import type { Team } from "@athlete-monitor/domain/api/teams";
import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import {
  chronicWindowStart,
  lastDayAffectedBy,
  loadDays,
  type LoadDay,
} from "@athlete-monitor/domain/load";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { sql } from "kysely";
import { prepared } from "../db/prepared";
import type { AthleteKey, Db } from "../db/tables";
import { reviseLoadFlags } from "../flags/store";
import { ratedLoads } from "./ratedLoads";

type Span = { athlete: AthleteKey; from: CalendarDate; to: CalendarDate };

const loadsOf = (trx: Db, athlete: AthleteKey) =>
  ratedLoads(trx)
    .where((eb) => eb.and(athlete))
    .orderBy("date");

const selectLoads = prepared((trx, { athlete, from, to }: Span) =>
  loadsOf(trx, athlete)
    .select(["date", "load"])
    .where((eb) => eb.between("date", from, to)),
);

const selectNextLoad = prepared((trx, { athlete, from }: Omit<Span, "to">) =>
  loadsOf(trx, athlete).select("date").where("date", ">", from).limit(sql.lit(1)),
);

const deleteDays = prepared((trx, { athlete, from, to }: Span) =>
  trx
    .deleteFrom("dailyMetrics")
    .where((eb) => eb.and(athlete))
    .where((eb) => eb.between("date", from, to)),
);

const insertDays = prepared((trx, { athlete, days }: { athlete: AthleteKey; days: LoadDay[] }) =>
  trx.insertInto("dailyMetrics").values(days.map((day) => ({ ...athlete, ...day }))),
);

/** Rewrites the 28 days that a load on `from` reaches, and returns them. */
const storeDays = async (
  trx: Db,
  athlete: AthleteKey,
  from: CalendarDate,
  firstLoadDate: CalendarDate | null,
) => {
  const to = lastDayAffectedBy(from);
  const loads = await selectLoads(trx, { athlete, from: chronicWindowStart(from), to });
  const days = loadDays(loads, firstLoadDate, from, to);
  await deleteDays(trx, { athlete, from, to });
  const loaded = days.filter((day) => day.chronic28Avg > 0);
  if (loaded.length > 0) await insertDays(trx, { athlete, days: loaded });
  return days;
};

/** Brings metrics and flags in line after an athlete's rated loads changed on `dates`. Needs their lock. */
export const recomputeLoad = async (
  trx: Db,
  team: Team,
  athleteId: string,
  dates: CalendarDate[],
  now: number,
): Promise<void> => {
  const athlete = { teamId: team.id, athleteId };
  const loadAfter = async (from: CalendarDate) =>
    (await selectNextLoad(trx, { athlete, from }))[0]?.date ?? null;
  const first = await loadAfter("");
  const starts = new Set(dates);
  for (const date of dates.filter((changed) => first !== null && changed <= first)) {
    // A new first load also changes when the ratio starts to exist for the load after it.
    const next = await loadAfter(date);
    if (next) starts.add(next);
  }

  const days = new Map<CalendarDate, LoadDay>();
  for (const start of starts) {
    for (const day of await storeDays(trx, athlete, start, first)) days.set(day.date, day);
  }
  const from = dates.reduce((a, b) => (a < b ? a : b));
  const today = dateIn(team.timezone, now);
  const hasRatedLoadToday = (await loadAfter(addDays(today, -1))) === today;
  await reviseLoadFlags(
    trx,
    athlete,
    { days: [...days.values()], from, today, hasRatedLoadToday, cause: "rating" },
    now,
  );
};
