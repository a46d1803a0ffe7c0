// A card's usual and week. The database sums them up, so that a card stays one row.
import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import {
  BASELINE_DAYS,
  BASELINE_MIN_ENTRIES,
  SPARKLINE_DAYS,
} from "@athlete-monitor/domain/wellness";
import { sql } from "kysely";
import { figuresByDate, figuresIn } from "./figuresByDate";

export const recentDays = (date: CalendarDate) => ({
  date,
  usualFrom: addDays(date, -BASELINE_DAYS),
  weekFrom: addDays(date, 1 - SPARKLINE_DAYS),
});
export type RecentDays = ReturnType<typeof recentDays>;

/** Columns for a query of memberships. */
export const recentTotals = (teamId: string, { date, usualFrom, weekFrom }: RecentDays) =>
  [
    sql<number | null>`(
      select cast(avg(recent.total) as double precision) from "wellnessEntries" as recent
      where recent."teamId" = ${teamId} and recent."athleteId" = memberships."userId"
        and recent.date >= ${usualFrom} and recent.date < ${date}
      having count(*) >= ${sql.lit(BASELINE_MIN_ENTRIES)})`.as("meanTotal"),
    figuresByDate("wellnessEntries", "total", teamId, { from: weekFrom, to: date }).as(
      "weekTotals",
    ),
  ] as const;

/** The total of each of `dates`, or null for a day without a check-in. */
export const weekOf = (weekTotals: string | null, dates: readonly CalendarDate[]) => {
  const totals = figuresIn(weekTotals);
  return dates.map((date) => totals.get(date) ?? null);
};
