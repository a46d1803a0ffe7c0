import type { Team } from "@athlete-monitor/domain/api/teams";
import { answersIn, type WellnessBody } from "@athlete-monitor/domain/api/wellness";
import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import {
  addsOrWorsens,
  answersOf,
  isSameAnswers,
  type Answers,
} from "@athlete-monitor/domain/concerns";
import { callsForStaff } from "@athlete-monitor/domain/flags/cards";
import { chipsOf } from "@athlete-monitor/domain/flags/chips";
import type { FlagState } from "@athlete-monitor/domain/flags/state";
import { withoutFalseAbsence } from "@athlete-monitor/domain/flags/deadlines";
import { reviewEntry } from "@athlete-monitor/domain/flags/reviewEntry";
import {
  logOfOne,
  mergeSave,
  type MergedEntry,
  type Save,
  type SaveLog,
} from "@athlete-monitor/domain/mergeSaves";
import { isInEditWindow } from "@athlete-monitor/domain/stamps";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { BASELINE_DAYS, WELLNESS_ITEMS, wellnessTotal } from "@athlete-monitor/domain/wellness";
import type { TeamCaller } from "../access/caller";
import { asInserted } from "../db/asInserted";
import { prepared } from "../db/prepared";
import type { AthleteKey, Db, Tables } from "../db/tables";
import { flagsInPlay, outdateCard, revisionOf, storeRevision } from "../flags/store";
import { Refusal, invalidField } from "../http/refusal";
import { planNotices } from "../push/notices";
import { beginQueuedWrite } from "../access/queuedWrites";
import {
  answerColumns,
  describeEntry,
  entriesOf,
  wholeEntriesOf,
  type ShownEntry,
} from "./entries";

const CLOSED = "date: a check-in must be saved on its own day, and arrive within 28 days";

type Day = AthleteKey & { date: CalendarDate };

const selectEntry = prepared((trx, day: Day) =>
  wholeEntriesOf(trx, day).where("date", "=", day.date),
);

const selectOthers = prepared((trx, day: Day & { from: CalendarDate }) =>
  entriesOf(trx, day)
    .select(["date", "total", "sleepHours", ...WELLNESS_ITEMS])
    .where("date", ">=", day.from)
    .where("date", "<>", day.date)
    .orderBy("date"),
);

const storeEntry = prepared((trx, entry: Tables["wellnessEntries"]) => {
  const { teamId, athleteId, date, ...values } = entry;
  return trx
    .insertInto("wellnessEntries")
    .values(entry)
    .onConflict((conflict) =>
      conflict
        .columns(["teamId", "athleteId", "date"])
        .doUpdateSet(asInserted(Object.keys(values))),
    );
});

const mergedOf = (row: ShownEntry & { saves: string | null }): MergedEntry => {
  const answers = answersOf(describeEntry(row));
  const log = row.saves ? (JSON.parse(row.saves) as SaveLog) : logOfOne(answers, row.updatedAt);
  return { answers, updatedAt: row.updatedAt, log };
};

const stampsShown = ({ basedOn, replaces = [] }: WellnessBody) =>
  basedOn === undefined ? undefined : [...(basedOn ? [basedOn] : []), ...replaces].map(Date.parse);

/** What was taken back is no reason to notify anyone. */
const chipsFor = (flags: FlagState[]) =>
  chipsOf(
    flags
      .filter(({ course }) => !course.isTakenBack)
      .map((flag) => ({ id: "", entry: null, ...flag })),
  );

/** All that a save on one day is judged by. Needs the athlete's lock. */
const readDay = async (trx: Db, day: Day) => {
  const [stored] = await selectEntry(trx, day);
  const others = await selectOthers(trx, { from: addDays(day.date, -BASELINE_DAYS), ...day });
  const flags = await flagsInPlay(trx, day, day.date);
  return { day, stored, others, flags };
};

/** Merges a save into its day's entry and reviews the flags. */
const applyCheckIn = async (
  trx: Db,
  team: Team,
  { day, stored, others, flags }: Awaited<ReturnType<typeof readDay>>,
  save: Save | null,
  now: number,
) => {
  const { date, ...athlete } = day;
  const before = stored && mergedOf(stored);
  const after = save && mergeSave(before, save);
  if (!save || !after) {
    if (!stored) throw invalidField("writeId", "was used for a record that is not there");
    return { applied: false, entry: describeEntry(stored) };
  }

  const { savedAt } = save;
  const isSame = before !== undefined && isSameAnswers(before.answers, after.answers);
  const isLate = dateIn(team.timezone, now) > date;
  const row: Tables["wellnessEntries"] = {
    total: wellnessTotal(after.answers),
    // Even a save that loses to a later edit shows that the athlete met the deadline.
    firstSavedAt: Math.min(savedAt, stored?.firstSavedAt ?? savedAt),
    updatedAt: after.updatedAt,
    syncedLate: stored && isSame ? stored.syncedLate : isLate ? 1 : 0,
    saves: JSON.stringify(after.log),
    seenAt: stored && isSame ? stored.seenAt : null,
    reply: stored?.reply ?? null,
    repliedAt: stored?.repliedAt ?? null,
    repliedBy: stored?.repliedBy ?? null,
    ...day,
    ...answerColumns(after.answers),
  };

  const factsOf = (answers: Answers) => ({ date, total: wellnessTotal(answers), ...answers });
  const arrival = {
    save: { ...factsOf(save.answers), savedAt },
    entry: factsOf(after.answers),
    isWorse: before !== undefined && addsOrWorsens(before.answers, after.answers),
    others,
  };
  const reviewed = withoutFalseAbsence(reviewEntry(flags, arrival, now), team, row);
  const revision = revisionOf(flags, reviewed);
  const isPressing =
    revision.changed.length > 0 && callsForStaff(chipsFor(flags), chipsFor(reviewed));
  await storeEntry(trx, row);
  await storeRevision(trx, athlete, revision);
  if (isPressing) await planNotices(trx, team.id, [athlete.athleteId], "attention", now);
  if (revision.saysOther || !isSame) await outdateCard(trx, athlete);
  return {
    applied: after.isNewest,
    entry: describeEntry({ replierName: stored?.replierName ?? null, ...row }),
  };
};

/** `applied` if it is the newest save of its day. A repeat saves nothing, and gets the entry. */
export const saveCheckIn = async (
  trx: Db,
  { team, formerZone, userId }: TeamCaller,
  date: CalendarDate,
  body: WellnessBody,
  clock: () => number,
) => {
  const athlete = { teamId: team.id, athleteId: userId };
  const { now, savedAt, isRepeat } = await beginQueuedWrite(trx, athlete, body, clock);
  const known = await readDay(trx, { date, ...athlete });
  const zones = [team.timezone, formerZone ?? team.timezone];
  if (!isRepeat && !zones.some((zone) => isInEditWindow(zone, date, savedAt, now))) {
    throw new Refusal("edit_window_closed", CLOSED, "date");
  }
  const save = isRepeat ? null : { answers: answersIn(body), savedAt, saw: stampsShown(body) };
  return applyCheckIn(trx, team, known, save, now);
};
