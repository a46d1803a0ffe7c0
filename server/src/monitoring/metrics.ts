import type { Metrics } from "@athlete-monitor/domain/api/monitoring";
import type { Entry } from "@athlete-monitor/domain/api/wellness";
import { datesBetween, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { describeFlag } from "@athlete-monitor/domain/flags/chips";
import { NO_LOAD } from "@athlete-monitor/domain/load";
import { isPartOfSpell, spellsBetween } from "@athlete-monitor/domain/spells";
import type { AthleteKey, Db } from "../db/tables";
import { flagsBetween } from "../flags/queries";
import { readStatuses } from "../teams/statuses";
import { describeEntry, wholeEntriesOf, withSlide } from "../wellness/entries";

const EARLIER_ENTRIES_AT_ONCE = 28;

/** Adds earlier entries until the first has no pain or illness, so that each spell has its first day. */
const withStartOfSpells = async (
  db: Db,
  athlete: AthleteKey,
  entries: Entry[],
): Promise<Entry[]> => {
  const [first] = entries;
  if (!first || !isPartOfSpell(first)) return entries;
  const earlier = await wholeEntriesOf(db, athlete)
    .where("date", "<", first.date)
    .clearOrderBy()
    .orderBy("date", "desc")
    .limit(EARLIER_ENTRIES_AT_ONCE)
    .execute();
  if (earlier.length === 0) return entries;
  return withStartOfSpells(db, athlete, [
    ...earlier.reverse().map((row) => describeEntry(row)),
    ...entries,
  ]);
};

/** An athlete's days, oldest first, and flags, newest first. `to` must not be after today. */
export const readHistory = async (
  db: Db,
  { teamId, athleteId }: AthleteKey,
  from: CalendarDate,
  to: CalendarDate,
): Promise<Pick<Metrics, "days" | "flags" | "statuses" | "spells">> => {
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
  // All of them, since a spell may be made of periods that ended before `from`.
  const periods = (await readStatuses(db, { teamId, athleteId }, ""))(athleteId);
  const slides = flags.filter(({ kind }) => kind === "wellness_slide");
  const entryOn = new Map(entries.map((row) => [row.date, withSlide(describeEntry(row), slides)]));
  const loadOn = new Map(metrics.map((row) => [row.date, row]));
  const days = datesBetween(from, to).map((date) => {
    const entry = entryOn.get(date) ?? null;
    return { date, entry, wellnessTotal: entry?.total ?? null, ...(loadOn.get(date) ?? NO_LOAD) };
  });
  const checkIns = days.flatMap(({ entry }) => entry ?? []);
  const sinceStart = await withStartOfSpells(db, { teamId, athleteId }, checkIns);
  return {
    days,
    flags: flags.map(describeFlag),
    statuses: periods.filter(({ until }) => (until ?? from) >= from),
    spells: spellsBetween({ entries: sinceStart, statuses: periods }, from, to),
  };
};
