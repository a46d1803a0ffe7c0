import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { countSameAnswers } from "@athlete-monitor/domain/sameAnswers";
import { WELLNESS_ITEMS, type WellnessScores } from "@athlete-monitor/domain/wellness";
import { prepared } from "../db/prepared";
import type { AthleteKey, Db } from "../db/tables";
import { entriesOf } from "./entries";

type Day = AthleteKey & { date: CalendarDate };

/** The check-in before a day, and any after it. */
const selectNeighbours = prepared((trx, { date, ...athlete }: Day) => {
  const previousDate = trx
    .selectFrom("wellnessEntries as earlier")
    .select((eb) => eb.fn.coalesce(eb.fn.max("earlier.date"), eb.val(date)).as("date"))
    .where((eb) => eb.and(athlete))
    .where("earlier.date", "<", date);
  return entriesOf(trx, athlete)
    .select(["date", "sameAnswers", ...WELLNESS_ITEMS])
    .where("date", ">=", previousDate)
    .where("date", "<>", date)
    .orderBy("date");
});

/**
 * Gives the `sameAnswers` of a day that is about to have these scores, and corrects that of any
 * later day. Each entry stores its count, so that no card walks back through a long run.
 */
export const recountSameAnswers = async (trx: Db, day: Day, scores: WellnessScores) => {
  const neighbours = await selectNeighbours(trx, day);
  const sameAnswers = countSameAnswers(
    scores,
    neighbours.find(({ date }) => date < day.date),
  );
  let previous = { ...scores, sameAnswers };
  for (const later of neighbours.filter(({ date }) => date > day.date)) {
    previous = { ...later, sameAnswers: countSameAnswers(later, previous) };
    if (previous.sameAnswers === later.sameAnswers) break;
    await trx
      .updateTable("wellnessEntries")
      .set({ sameAnswers: previous.sameAnswers })
      .where((eb) => eb.and({ ...day, date: later.date }))
      .execute();
  }
  return sameAnswers;
};
