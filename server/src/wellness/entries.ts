import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { AthleteKey, Db, Tables } from "../db/tables";

export const entriesOf = (db: Db, { teamId, athleteId }: AthleteKey) =>
  db.selectFrom("wellnessEntries").where("teamId", "=", teamId).where("athleteId", "=", athleteId);

export const describeEntry = (row: Tables["wellnessEntries"]): Entry => ({
  date: row.date,
  sleep: row.sleep,
  fatigue: row.fatigue,
  soreness: row.soreness,
  stress: row.stress,
  mood: row.mood,
  sleepHours: row.sleepHours,
  painArea: row.painArea,
  comment: row.comment,
  total: row.total,
  updatedAt: new Date(row.updatedAt).toISOString(),
  syncedLate: row.syncedLate === 1,
});
