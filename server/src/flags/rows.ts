import { randomUUID } from "node:crypto";
import type { Course, FlagState } from "@athlete-monitor/domain/flags/state";
import type { AthleteKey, Tables } from "../db/tables";

export const STATE_COLUMNS = [
  "flags.date",
  "kind",
  "value",
  "particulars",
  "course",
  "raisedAt",
  "acknowledgedAt",
  "acknowledgedBy",
  "resolvedAt",
] as const;

export const stateOf = (row: Omit<Tables["flags"], "id" | keyof AthleteKey>): FlagState => ({
  date: row.date,
  kind: row.kind,
  value: row.value,
  particulars: JSON.parse(row.particulars) as FlagState["particulars"],
  course: Object.assign({ runs: [] }, JSON.parse(row.course) as Partial<Course>),
  raisedAt: row.raisedAt,
  acknowledgedAt: row.acknowledgedAt,
  acknowledgedBy: row.acknowledgedBy,
  resolvedAt: row.resolvedAt,
});

/** The id is used only if the flag is not stored yet. */
export const rowOf = ({ teamId, athleteId }: AthleteKey, flag: FlagState): Tables["flags"] => ({
  id: randomUUID(),
  teamId,
  athleteId,
  ...flag,
  particulars: JSON.stringify(flag.particulars),
  course: JSON.stringify(flag.course),
});
