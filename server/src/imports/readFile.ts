import type { ImportChoices, Inspection } from "@athlete-monitor/domain/api/imports";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type { Roster } from "@athlete-monitor/domain/import/athletes";
import { isOwnExport } from "@athlete-monitor/domain/import/headerWords";
import { planReading } from "@athlete-monitor/domain/import/plan";
import { readRows, type ReadRows } from "@athlete-monitor/domain/import/readRows";
import { listNames } from "./listNames";
import { parseTable } from "./parseTable";
import { refusalFor } from "./refusalFor";

/** What a file seems to hold. Whatever is wrong with it is in `problem`, and is never thrown. */
export const inspectFile = (bytes: Buffer, choices: ImportChoices, roster: Roster): Inspection => {
  const table = parseTable(bytes);
  if ("kind" in table) {
    const nothing = { headers: [], columns: {}, rows: 0, names: [] };
    return { ...nothing, isOwnExport: false, ambiguousDate: null, problem: table };
  }
  const plan = planReading(table, choices, roster);
  return {
    headers: table.columns.map(({ header, examples }) => ({ header, examples })),
    columns: Object.fromEntries(
      Object.entries(plan.columns).map(([field, { header }]) => [field, header]),
    ),
    rows: table.rows.length,
    isOwnExport: isOwnExport(table.columns.map(({ title }) => title)),
    names: listNames(plan, roster),
    ambiguousDate: plan.ambiguousDate,
    problem: plan.problem,
  };
};

/** A file's check-ins and loads from before today. The team's zone dates timestamps in UTC. */
export const readFile = (
  bytes: Buffer,
  choices: ImportChoices,
  roster: Roster,
  today: CalendarDate,
  timezone: string,
): ReadRows => {
  const table = parseTable(bytes);
  if ("kind" in table) throw refusalFor(table);
  const plan = planReading(table, choices, roster);
  if (plan.problem) throw refusalFor(plan.problem);
  return readRows(plan, today, timezone);
};
