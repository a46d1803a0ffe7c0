import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { oldestFirst } from "@athlete-monitor/domain/flags/state";
import { countSameAnswers } from "@athlete-monitor/domain/sameAnswers";
import { WELLNESS_ITEMS, type WellnessScores } from "@athlete-monitor/domain/wellness";
import type { AthleteKey, Db } from "../db/tables";
import { entriesOf } from "./entries";

/**
 * Corrects the `sameAnswers` of an athlete's entries after many have gone, or before many are
 * `added`. It gives the count of every day.
 */
export const recountHistory = async (
  trx: Db,
  athlete: AthleteKey,
  added: (WellnessScores & { date: CalendarDate })[] = [],
): Promise<Map<CalendarDate, number>> => {
  const stored = await entriesOf(trx, athlete)
    .select(["date", "sameAnswers", ...WELLNESS_ITEMS])
    .execute();
  const counts = new Map<CalendarDate, number>();
  let previous: Parameters<typeof countSameAnswers>[1];
  for (const day of [...stored, ...added].sort(oldestFirst)) {
    previous = { ...day, sameAnswers: countSameAnswers(day, previous) };
    counts.set(day.date, previous.sameAnswers);
  }
  for (const { date, sameAnswers } of stored) {
    if (counts.get(date) === sameAnswers) continue;
    await trx
      .updateTable("wellnessEntries")
      .set({ sameAnswers: counts.get(date) })
      .where((eb) => eb.and({ ...athlete, date }))
      .execute();
  }
  return counts;
};
