import type { Team } from "@athlete-monitor/domain/api/teams";
import { answersOf } from "@athlete-monitor/domain/concerns";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import type { Db, Tables } from "../db/tables";
import { describeEntry } from "../wellness/entries";
import { applyCheckIn, readDay } from "../wellness/saveCheckIn";
import { horizonOf, type StepBack } from "./stamps";

/** A log of saves whose stamps lie ahead would outrank every real edit. */
export const forgetLaterSaves = async (trx: Db, teamId: string, step: StepBack): Promise<void> => {
  await trx
    .updateTable("wellnessEntries")
    .set({ saves: null })
    .where("teamId", "=", teamId)
    .where("updatedAt", ">", horizonOf(step))
    .execute();
};

const keepReply = (trx: Db, { teamId, athleteId, date, ...entry }: Tables["wellnessEntries"]) =>
  trx
    .updateTable("wellnessEntries")
    .set({ reply: entry.reply, repliedAt: entry.repliedAt, repliedBy: entry.repliedBy })
    .where((eb) => eb.and({ teamId, athleteId, date }))
    .execute();

/**
 * Saves each check-in of a day that has not come again, on the day when it was made. It blanks
 * nothing that this day's entry says. Call it once the stamps are true.
 */
export const moveEntriesBack = async (trx: Db, team: Team, now: number): Promise<void> => {
  const misdated = await trx
    .deleteFrom("wellnessEntries")
    .where("teamId", "=", team.id)
    .where("date", ">", dateIn(team.timezone, now))
    .returningAll()
    .execute();
  for (const entry of misdated.sort((a, b) => a.date.localeCompare(b.date))) {
    const savedAt = Math.min(now, entry.updatedAt);
    const date = dateIn(team.timezone, savedAt);
    const answers = answersOf(describeEntry({ ...entry, replierName: null }));
    const day = { teamId: team.id, athleteId: entry.athleteId, date };
    await applyCheckIn(trx, team, await readDay(trx, day), { answers, savedAt, saw: [] }, now);
    if (entry.reply !== null) await keepReply(trx, { ...entry, date });
  }
};
