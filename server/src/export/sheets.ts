import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { displayRatio } from "@athlete-monitor/domain/load";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import type { AthleteKey, Db } from "../db/tables";
import { readHistory } from "../monitoring/metrics";
import type { ExportWords } from "./words";

const PAGE_DAYS = 184;
const PAGE_RATINGS = 250;

type Column = keyof ExportWords["headers"];
type Row = Partial<Record<Column, string | number | null>>;

export interface Sheet {
  columns: Column[];
  /** One athlete's rows, oldest first, in pages of bounded size. */
  pages: (
    db: Db,
    athlete: AthleteKey,
    words: ExportWords,
    today: CalendarDate,
  ) => AsyncGenerator<Row[]>;
}

/** The first date from `from` on that has a check-in, a flag or a load in its 28 days. */
const nextRecordedDate = async (db: Db, athlete: AthleteKey, from: CalendarDate) => {
  const firsts = await Promise.all(
    (["wellnessEntries", "dailyMetrics", "flags"] as const).map((table) =>
      db
        .selectFrom(table)
        .select("date")
        .where((eb) => eb.and(athlete))
        .where("date", ">=", from)
        .orderBy("date")
        .limit(1)
        .executeTakeFirst(),
    ),
  );
  return firsts.flatMap((first) => first?.date ?? []).sort()[0];
};

const days: Sheet = {
  columns: [
    ...(["date", "athlete", ...WELLNESS_ITEMS, "total", "sleepHours", "painArea"] as const),
    ...(["comment", "dailyLoad", "acute7", "chronic28Avg", "acwr", "riskBand", "flags"] as const),
    "athleteId",
  ],
  async *pages(db, athlete, words, today) {
    let from = await nextRecordedDate(db, athlete, "");
    while (from && from <= today) {
      const next = addDays(from, PAGE_DAYS);
      const history = await readHistory(
        db,
        athlete,
        from,
        next > today ? today : addDays(next, -1),
      );
      const flagsOn = new Map<CalendarDate, string[]>();
      for (const { date, kind } of history.flags) {
        flagsOn.set(date, [...(flagsOn.get(date) ?? []), words.flags[kind]]);
      }
      yield history.days
        .filter(({ date, entry, chronic28Avg }) => entry || chronic28Avg > 0 || flagsOn.has(date))
        .map(({ date, entry, dailyLoad, acute7, chronic28Avg, acwr, riskBand }) => ({
          date,
          dailyLoad,
          acute7,
          chronic28Avg,
          acwr: acwr === null ? null : displayRatio(acwr),
          riskBand: words.bands[riskBand],
          flags: flagsOn.get(date)?.join(" / "),
          ...entry,
        }));
      from = await nextRecordedDate(db, athlete, next);
    }
  },
};

const sessions: Sheet = {
  columns: [
    ...(["date", "athlete", "type", "plannedMinutes", "status", "rpe", "minutes", "load"] as const),
    ...(["athleteId", "sessionId"] as const),
  ],
  async *pages(db, { teamId, athleteId }, words) {
    const pageAfter = ({ date, id }: { date: CalendarDate; id: string }) =>
      db
        .selectFrom("sessionLoads as rating")
        .innerJoin("sessions", "sessions.id", "sessionId")
        .select(["rating.id", "rating.date", "sessionId", "type", "plannedMinutes"])
        .select(["status", "rpe", "minutes", "load"])
        .where("rating.teamId", "=", teamId)
        .where("athleteId", "=", athleteId)
        .where("rating.date", ">=", date)
        .where((eb) => eb("rating.date", ">", date).or("rating.id", ">", id))
        .orderBy("rating.date")
        .orderBy("rating.id")
        .limit(PAGE_RATINGS)
        .execute();
    let rows = await pageAfter({ date: "", id: "" });
    while (rows.length > 0) {
      yield rows.map((row) => ({
        ...row,
        type: words.types[row.type],
        status: words.statuses[row.status],
        // Until it is rated, a row holds the planned minutes and a load of 0.
        ...(row.status !== "rated" && { minutes: null, load: null }),
      }));
      const last = rows[PAGE_RATINGS - 1];
      rows = last ? await pageAfter(last) : [];
    }
  },
};

export const SHEETS = { days, sessions };
