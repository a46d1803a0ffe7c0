import { randomUUID } from "node:crypto";
import type { Tracking } from "@athlete-monitor/domain/flags/finding";
import type { FlagState } from "@athlete-monitor/domain/flags/state";
import type { AthleteKey, Tables } from "../db/tables";

export const STATE_COLUMNS = [
  "flags.date",
  "kind",
  "value",
  "particulars",
  "tracking",
  "raisedAt",
  "acknowledgedAt",
  "acknowledgedBy",
  "resolvedAt",
  "shownUntil",
] as const;

export const parseTracking = (json: string): Tracking =>
  Object.assign({ runs: [] }, JSON.parse(json) as Partial<Tracking>);

export const stateOf = (row: Omit<Tables["flags"], "id" | keyof AthleteKey>): FlagState => ({
  date: row.date,
  kind: row.kind,
  value: row.value,
  particulars: JSON.parse(row.particulars) as FlagState["particulars"],
  tracking: parseTracking(row.tracking),
  raisedAt: row.raisedAt,
  acknowledgedAt: row.acknowledgedAt,
  acknowledgedBy: row.acknowledgedBy,
  resolvedAt: row.resolvedAt,
  shownUntil: row.shownUntil,
});

/** The id is used only if the flag is not stored yet. */
export const rowOf = ({ teamId, athleteId }: AthleteKey, flag: FlagState): Tables["flags"] => ({
  id: randomUUID(),
  teamId,
  athleteId,
  ...flag,
  particulars: JSON.stringify(flag.particulars),
  tracking: JSON.stringify(flag.tracking),
});
