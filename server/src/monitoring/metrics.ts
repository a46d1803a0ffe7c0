import type { Metrics } from "@athlete-monitor/domain/api/monitoring";
import { datesBetween, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { describeFlag } from "@athlete-monitor/domain/flags/chips";
import { NO_LOAD } from "@athlete-monitor/domain/load";
import type { AthleteKey, Db } from "../db/tables";
import { flagsBetween } from "../flags/queries";
import { readStatuses } from "../teams/statuses";
import { describeEntry, wholeEntriesOf, withSlide } from "../wellness/entries";

/** An athlete's days, oldest first, and flags, newest first. `to` must not be after today. */
export const readHistory = async (
  db: Db,
  { teamId, athleteId }: AthleteKey,
  from: CalendarDate,
  to: CalendarDate,
): Promise<Pick<Metrics, "days" | "flags" | "statuses">> => {
  const entries = await wholeEntriesOf(db, { teamId, athleteId })
    .where((eb) => eb.between("date", from, to))
    .execute();
  const metrics = await db
    .selectFrom("dailyMetrics")
    .select(["date", "dailyLoad", "acute7", "chronic28Avg", "acwr", "riskBand"])
    .where((eb) => eb.and({ teamId, athleteId }))
    .where((eb) => eb.between("date", from, to))
    .execute();
  const flags = await flagsBetween(db, { teamId, athleteId }, from, to);
  const statusesOf = await readStatuses(db, { teamId, athleteId }, from);
  const slides = flags.filter(({ kind }) => kind === "wellness_slide");
  const entryOn = new Map(entries.map((row) => [row.date, withSlide(describeEntry(row), slides)]));
  const loadOn = new Map(metrics.map((row) => [row.date, row]));
  const days = datesBetween(from, to).map((date) => {
    const entry = entryOn.get(date) ?? null;
    return { date, entry, wellnessTotal: entry?.total ?? null, ...(loadOn.get(date) ?? NO_LOAD) };
  });
  return { days, flags: flags.map(describeFlag), statuses: statusesOf(athleteId) };
};
