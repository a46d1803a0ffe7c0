import type { wellnessBody } from "@athlete-monitor/domain/api/wellness";
import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { withoutFalseAbsence } from "@athlete-monitor/domain/flags/deadlines";
import { reviewEntry } from "@athlete-monitor/domain/flags/reviewEntry";
import { isInEditWindow, supersedes } from "@athlete-monitor/domain/stamps";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { BASELINE_DAYS, wellnessTotal } from "@athlete-monitor/domain/wellness";
import type * as z from "zod";
import type { TeamCaller } from "../access/caller";
import { prepared } from "../db/prepared";
import type { AthleteKey, Db, Tables } from "../db/tables";
import { reviseFlags } from "../flags/store";
import { Refusal, invalidField } from "../http/refusal";
import { beginQueuedWrite } from "../access/queuedWrites";
import { describeEntry, entriesOf } from "./entries";

const CLOSED = "date: a check-in must be saved on its own day, and arrive within 28 days";

type Day = AthleteKey & { date: CalendarDate };

const selectEntry = prepared((trx, day: Day) =>
  entriesOf(trx, day).selectAll().where("date", "=", day.date),
);

const selectOthers = prepared((trx, day: Day & { from: CalendarDate }) =>
  entriesOf(trx, day)
    .select(["date", "total", "painArea"])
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
      conflict.columns(["teamId", "athleteId", "date"]).doUpdateSet(values),
    );
});

/** Stores a check-in and its flags, unless the stored one is newer or this one was seen before. */
export const saveCheckIn = async (
  trx: Db,
  { team, userId }: Pick<TeamCaller, "team" | "userId">,
  date: CalendarDate,
  { updatedAt, writeId, teamId, ...answers }: z.infer<typeof wellnessBody>,
  clock: () => number,
) => {
  const athlete = { teamId: team.id, athleteId: userId };
  const write = { updatedAt, writeId, teamId };
  const { now, savedAt, isResend } = await beginQueuedWrite(trx, athlete, write, clock);
  const day = { ...athlete, date };
  const [stored] = await selectEntry(trx, day);
  if (isResend) {
    if (!stored) throw invalidField("writeId", "was used for a record that is not there");
    return { applied: false, entry: describeEntry(stored) };
  }
  if (!isInEditWindow(team.timezone, date, savedAt, now)) {
    throw new Refusal("edit_window_closed", CLOSED, "date");
  }

  const applied = supersedes(savedAt, stored?.updatedAt);
  const syncedLate = dateIn(team.timezone, now) > date ? (1 as const) : (0 as const);
  const values = {
    ...(applied || !stored
      ? { ...answers, total: wellnessTotal(answers), updatedAt: savedAt, syncedLate }
      : stored),
    // Even a save that loses to a later edit shows that the athlete met the deadline.
    firstSavedAt: Math.min(savedAt, stored?.firstSavedAt ?? savedAt),
  };
  const entry = { ...day, ...values };
  await storeEntry(trx, entry);

  const others = await selectOthers(trx, { ...day, from: addDays(date, -BASELINE_DAYS) });
  await reviseFlags(trx, athlete, date, (flags) =>
    withoutFalseAbsence(
      applied ? reviewEntry(flags, entry, others, now) : flags,
      team.timezone,
      entry,
    ),
  );
  return { applied, entry: describeEntry(entry) };
};
