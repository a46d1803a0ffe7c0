import { isAnswered } from "@athlete-monitor/domain/answered";
import { isOneOf } from "@athlete-monitor/domain/api/fields";
import type { Entry } from "@athlete-monitor/domain/api/wellness";
import { CAN_TRAIN } from "@athlete-monitor/domain/concerns";
import { addDays, datesBetween, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { FLAG_WORDS } from "@athlete-monitor/domain/flags/words";
import { NO_LOAD, displayRatio } from "@athlete-monitor/domain/load";
import { areaName, painText } from "@athlete-monitor/domain/pain";
import { OWN_WORDS, PAIN_CHANGES } from "@athlete-monitor/domain/painChanges";
import { STATUSES, periodOn } from "@athlete-monitor/domain/statuses";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import type { AthleteKey, Db } from "../db/tables";
import { readStatuses } from "../teams/statuses";
import { describeEntry, wholeEntriesOf } from "../wellness/entries";
import type { Sheet } from "./sheet";
import type { ExportWords } from "@athlete-monitor/domain/exportWords";

const PAGE_DAYS = 60;

const DAY_TABLES = ["wellnessEntries", "dailyMetrics", "flags", "statuses"] as const;
type DayTable = (typeof DAY_TABLES)[number];
const FIGURES = [...WELLNESS_ITEMS, "total", "sleepHours"] as const;
const LOADS = ["dailyLoad", "acute7", "chronic28Avg", "acwr", "riskBand"] as const;

const recordsBetween = (
  db: Db,
  table: DayTable,
  { teamId, athleteId }: AthleteKey,
  from: CalendarDate,
  to: CalendarDate,
) =>
  db
    .selectFrom(table)
    .where("teamId", "=", teamId)
    .where("athleteId", "=", athleteId)
    .where("date", ">=", from)
    .where("date", "<=", to);

/** The first date in a range that starts a status, or has a check-in, a flag or a load in its 28 days. */
const firstRecordedDate = async (db: Db, athlete: AthleteKey, from: string, to: CalendarDate) => {
  const firsts = await Promise.all(
    DAY_TABLES.map((table) =>
      recordsBetween(db, table, athlete, from, to)
        .select("date")
        .orderBy("date")
        .limit(1)
        .execute(),
    ),
  );
  return firsts
    .flat()
    .map(({ date }) => date)
    .sort()[0];
};

const byDate = <Row extends { date: CalendarDate }>(rows: Row[]) =>
  new Map(rows.map((row) => [row.date, row]));

/** "Left knee: worse / since the match: better" */
const painChangesText = ({ painChanges = {}, painWords }: Entry, words: ExportWords) =>
  Object.entries(painChanges)
    .map(([key, change]) => {
      const pain = key === OWN_WORDS ? painWords : areaName(key, words.language);
      return `${pain}: ${isOneOf(PAIN_CHANGES, change) ? words.painChanges[change] : change}`;
    })
    .join(" / ");

export const days: Sheet = {
  columns: [
    "date",
    "athlete",
    ...FIGURES,
    "painArea",
    "comment",
    ...LOADS,
    "flags",
    "athleteId",
    "ill",
    "wantsToTalk",
    "canTrain",
    "availability",
    "statusNote",
    "reply",
    "replyAuthor",
    "painChanges",
    "talkedAt",
    "talkedBy",
    "groups",
    "isImported",
  ],
  async *pages(db, athlete, words, { from: first, to: last, today, timezone }) {
    const { teamId, athleteId } = athlete;
    const periods = (await readStatuses(db, { teamId, athleteId }, first ?? ""))(athleteId);
    const readPage = async (from: CalendarDate, to: CalendarDate) => {
      const read = (table: DayTable) => recordsBetween(db, table, athlete, from, to);
      const rows = await wholeEntriesOf(db, athlete)
        .where((eb) => eb.between("date", from, to))
        .execute();
      const entries = byDate(rows.map(describeEntry));
      const loads = byDate(
        await read("dailyMetrics")
          .select(["date", ...LOADS])
          .execute(),
      );
      const flags = new Map<CalendarDate, string[]>();
      const flagged = await read("flags")
        .select(["date", "kind"])
        .orderBy("kind", "desc")
        .execute();
      for (const { date, kind } of flagged) {
        flags.set(date, [...(flags.get(date) ?? []), FLAG_WORDS[kind].name[words.language]]);
      }
      const notAvailable = datesBetween(from, to).filter(
        (date) => (periodOn(periods, date)?.status ?? "available") !== "available",
      );
      const dates = new Set([...entries.keys(), ...loads.keys(), ...flags.keys(), ...notAvailable]);
      return [...dates].sort().map((date) => {
        const entry = entries.get(date);
        const said = entry && isAnswered(entry) ? entry : undefined;
        const period = periodOn(periods, date);
        const { dailyLoad, acute7, chronic28Avg, acwr, riskBand } = loads.get(date) ?? NO_LOAD;
        return [
          date,
          athlete.displayName,
          ...FIGURES.map((figure) => entry?.[figure]),
          entry && painText(entry, words.language),
          entry?.comment,
          dailyLoad,
          acute7,
          chronic28Avg,
          acwr === null ? null : displayRatio(acwr),
          words.bands[riskBand],
          flags.get(date)?.join(" / "),
          athlete.athleteId,
          said && words.answers[said.ill ? "yes" : "no"],
          said && words.answers[said.wantsToTalk ? "yes" : "no"],
          entry?.canTrain && isOneOf(CAN_TRAIN, entry.canTrain)
            ? words.answers[entry.canTrain]
            : null,
          period && isOneOf(STATUSES, period.status) ? words.availability[period.status] : null,
          period?.note,
          entry?.reply?.text,
          entry?.reply?.authorName,
          entry && painChangesText(entry, words),
          entry?.talked && dateIn(timezone, Date.parse(entry.talked.at)),
          entry?.talked?.byName,
          athlete.groups,
          entry && words.answers[entry.isImported ? "yes" : "no"],
        ];
      });
    };

    const end = last && last < today ? last : today;
    // A given first day is always read, since a status that began earlier may cover it.
    let from = first ?? (await firstRecordedDate(db, athlete, "", end));
    while (from && from <= end) {
      const next = addDays(from, PAGE_DAYS);
      const page = await readPage(from, next > end ? end : addDays(next, -1));
      yield page;
      from = page.length > 0 ? next : await firstRecordedDate(db, athlete, next, end);
    }
  },
};
