import { isAnswered } from "@athlete-monitor/domain/answered";
import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { isPartOfSpell, spellsBetween } from "@athlete-monitor/domain/spells";
import type { AthleteKey, Db } from "../db/tables";
import { readStatuses } from "../teams/statuses";
import { describeEntry, wholeEntriesOf } from "../wellness/entries";

const EARLIER_ENTRIES_AT_ONCE = 28;

/** Adds earlier entries until the first has no pain or illness, so that each spell has its first day. */
const withStartOfSpells = async (
  db: Db,
  athlete: AthleteKey,
  entries: Entry[],
): Promise<Entry[]> => {
  const first = entries.find(isAnswered);
  if (!first || !isPartOfSpell(first)) return entries;
  const earlier = await wholeEntriesOf(db, athlete)
    .where("date", "<", first.date)
    .where("importId", "is", null)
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

/** `entries` are those between the dates. A pain that began long before them is read to its start. */
export const readSpells = async (
  db: Db,
  athlete: AthleteKey,
  entries: Entry[],
  { from, to }: { from: CalendarDate; to: CalendarDate },
) => {
  // All of them, since a spell may be made of periods that ended before `from`.
  const statuses = (await readStatuses(db, athlete, ""))(athlete.athleteId);
  const sinceStart = await withStartOfSpells(db, athlete, entries);
  return spellsBetween({ entries: sinceStart, statuses }, from, to);
};
