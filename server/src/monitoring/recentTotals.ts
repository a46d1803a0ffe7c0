// A card's usual and week. The database sums them up, so that a card stays one row.
import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import {
  BASELINE_DAYS,
  BASELINE_MIN_ENTRIES,
  SPARKLINE_DAYS,
} from "@athlete-monitor/domain/wellness";
import { sql } from "kysely";

export const recentDays = (date: CalendarDate) => ({
  date,
  usualFrom: addDays(date, -BASELINE_DAYS),
  weekFrom: addDays(date, 1 - SPARKLINE_DAYS),
});
export type RecentDays = ReturnType<typeof recentDays>;

/** Columns for a query of memberships. `weekTotals` is such as "2026-03-08=19,2026-03-09=7". */
export const recentTotals = (teamId: string, { date, usualFrom, weekFrom }: RecentDays) => {
  const entries = sql`"wellnessEntries" as recent
    where recent."teamId" = ${teamId} and recent."athleteId" = memberships."userId"`;
  return [
    sql<number | null>`(
      select cast(avg(recent.total) as double precision) from ${entries}
        and recent.date >= ${usualFrom} and recent.date < ${date}
      having count(*) >= ${sql.lit(BASELINE_MIN_ENTRIES)})`.as("meanTotal"),
    sql<string | null>`(
      select string_agg(recent.date || '=' || recent.total, ',') from ${entries}
        and recent.date >= ${weekFrom} and recent.date <= ${date})`.as("weekTotals"),
  ] as const;
};

/** The total of each of `dates`, or null for a day without a check-in. */
export const weekOf = (weekTotals: string | null, dates: readonly CalendarDate[]) =>
  dates.map((date) => {
    const at = weekTotals?.indexOf(date) ?? -1;
    return weekTotals && at >= 0 ? parseInt(weekTotals.slice(at + date.length + 1)) : null;
  });
