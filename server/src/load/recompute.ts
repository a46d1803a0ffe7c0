import type { Team } from "@athlete-monitor/domain/api/teams";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { highRatioFindings, lastCalmDate } from "@athlete-monitor/domain/flags";
import {
  chronicWindowStart,
  lastDayAffectedBy,
  loadDays,
  type LoadDay,
} from "@athlete-monitor/domain/load";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import type { AthleteKey, Db } from "../db/tables";
import { raiseFlags, resolveFlags, withdrawFlags } from "../flags/store";

const ratedLoads = (trx: Db, athlete: AthleteKey) =>
  trx
    .selectFrom("sessionLoads")
    .select(["date", "load"])
    .where((eb) => eb.and({ ...athlete, status: "rated" }))
    .orderBy("date");

/** Rewrites the 28 days that a load on `from` reaches, and returns them. */
const storeDays = async (
  trx: Db,
  athlete: AthleteKey,
  from: CalendarDate,
  firstLoadDate: CalendarDate | null,
) => {
  const to = lastDayAffectedBy(from);
  const loads = await ratedLoads(trx, athlete)
    .where((eb) => eb.between("date", chronicWindowStart(from), to))
    .execute();
  const days = loadDays(loads, firstLoadDate, from, to);
  await trx
    .deleteFrom("dailyMetrics")
    .where((eb) => eb.and(athlete))
    .where((eb) => eb.between("date", from, to))
    .execute();
  const rows = days.filter((day) => day.chronic28Avg > 0).map((day) => ({ ...athlete, ...day }));
  if (rows.length > 0) await trx.insertInto("dailyMetrics").values(rows).execute();
  return days;
};

/** Makes the high_acwr flags agree with `days`, which start on `from`. */
const reviewRatios = async (
  trx: Db,
  athlete: AthleteKey,
  days: LoadDay[],
  { from, today, now }: { from: CalendarDate; today: CalendarDate; now: number },
) => {
  const pastDays = days.filter(({ date }) => date <= today);
  const calmDates = pastDays.filter(({ riskBand }) => riskBand !== "high").map(({ date }) => date);
  await withdrawFlags(trx, athlete, "high_acwr", calmDates);
  await raiseFlags(
    trx,
    highRatioFindings(pastDays).map((finding) => ({ ...athlete, ...finding })),
    now,
  );

  const flagged = await trx
    .selectFrom("flags")
    .select("date")
    .where((eb) => eb.and({ ...athlete, kind: "high_acwr" }))
    .where("date", ">=", from)
    .execute();
  const calm = lastCalmDate(
    flagged.map(({ date }) => date),
    from,
    today,
  );
  if (calm) await resolveFlags(trx, athlete, new Map([["high_acwr", calm]]), now);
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
  const first = (await ratedLoads(trx, athlete).limit(1).executeTakeFirst())?.date ?? null;
  const starts = new Set(dates);
  for (const date of dates.filter((changed) => first !== null && changed <= first)) {
    // A new first load also changes when the ratio starts to exist for the load after it.
    const next = await ratedLoads(trx, athlete)
      .where("date", ">", date)
      .limit(1)
      .executeTakeFirst();
    if (next) starts.add(next.date);
  }

  const days = new Map<CalendarDate, LoadDay>();
  for (const start of starts) {
    for (const day of await storeDays(trx, athlete, start, first)) days.set(day.date, day);
  }
  const from = dates.reduce((a, b) => (a < b ? a : b));
  await reviewRatios(trx, athlete, [...days.values()], {
    from,
    today: dateIn(team.timezone, now),
    now,
  });
};
