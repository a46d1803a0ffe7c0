// An athlete's figures of many days travel as one text, such as "2026-03-08=19,2026-03-09=7",
// because a row for each day would take several times as long to read.
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { sql } from "kysely";
import type { Tables } from "../db/tables";

const DATE_LENGTH = "2026-03-08".length;

/** A column for a query of memberships, with one figure of each of the member's days in a span. */
export const figuresByDate = <Table extends "wellnessEntries" | "dailyMetrics">(
  table: Table,
  column: keyof Tables[Table] & string,
  teamId: string,
  { from, to }: { from: CalendarDate; to: CalendarDate },
) => sql<string | null>`(
  select string_agg(days.date || '=' || ${sql.id("days", column)}, ',') from ${sql.id(table)} as days
  where days."teamId" = ${teamId} and days."athleteId" = memberships."userId"
    and days.date >= ${from} and days.date <= ${to})`;

export const figuresIn = (text: string | null): Map<CalendarDate, number> => {
  const figures = new Map<CalendarDate, number>();
  for (const day of text?.split(",") ?? []) {
    figures.set(day.slice(0, DATE_LENGTH), Number(day.slice(DATE_LENGTH + 1)));
  }
  return figures;
};
