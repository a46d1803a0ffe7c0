import type { wellnessBody } from "@athlete-monitor/domain/api/wellness";
import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { reviewEntry } from "@athlete-monitor/domain/flags";
import { isInEditWindow, supersedes } from "@athlete-monitor/domain/stamps";
import { checkInDeadline, dateIn } from "@athlete-monitor/domain/teamDay";
import { BASELINE_DAYS, wellnessTotal } from "@athlete-monitor/domain/wellness";
import type * as z from "zod";
import type { Member } from "../auth/caller";
import type { AthleteKey, Db } from "../db/tables";
import { raiseFlags, resolveFlags, withdrawFlags } from "../flags/store";
import { Refusal, invalidField } from "../http/refusal";
import { beginQueuedWrite } from "../queuedWrites";
import { describeEntry, entriesOf } from "./entries";

const CLOSED = "date: a check-in must be saved on its own day, and arrive within 28 days";

const findEntry = (trx: Db, athlete: AthleteKey, date: CalendarDate) =>
  entriesOf(trx, athlete).selectAll().where("date", "=", date).executeTakeFirst();

/** Stores a check-in and its flags, unless the stored one is newer or this one was seen before. */
export const saveCheckIn = async (
  trx: Db,
  { team, userId }: Pick<Member, "team" | "userId">,
  date: CalendarDate,
  { updatedAt, writeId, teamId, ...answers }: z.infer<typeof wellnessBody>,
  clock: () => number,
) => {
  const athlete = { teamId: team.id, athleteId: userId };
  const write = { updatedAt, writeId, teamId };
  const { now, savedAt, isResend } = await beginQueuedWrite(trx, athlete, write, clock);
  const stored = await findEntry(trx, athlete, date);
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
  const entry = { ...athlete, date, ...values };
  await trx
    .insertInto("wellnessEntries")
    .values(entry)
    .onConflict((conflict) => conflict.columns(["teamId", "athleteId", "date"]).doUpdateSet(values))
    .execute();

  const deadline = checkInDeadline(team.timezone, date);
  if (savedAt < deadline && deadline <= now) {
    await withdrawFlags(trx, athlete, "missing_checkin", [date]);
  }
  if (applied) {
    const others = await entriesOf(trx, athlete)
      .select(["date", "total", "painArea"])
      .where("date", ">=", addDays(date, -BASELINE_DAYS))
      .where("date", "<>", date)
      .orderBy("date")
      .execute();
    const { raised, clearOn } = reviewEntry(entry, others);
    await raiseFlags(
      trx,
      raised.map((finding) => ({ ...athlete, ...finding })),
      now,
    );
    await resolveFlags(trx, athlete, clearOn, now);
  }
  return { applied, entry: describeEntry(entry) };
};
