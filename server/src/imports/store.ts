import { randomUUID } from "node:crypto";
import { LAST_DATE, type CalendarDate } from "@athlete-monitor/domain/calendar";
import type { ReadRows } from "@athlete-monitor/domain/import/readRows";
import { sessionLoad } from "@athlete-monitor/domain/load";
import { hourIn } from "@athlete-monitor/domain/teamDay";
import { wellnessTotal } from "@athlete-monitor/domain/wellness";
import type { TeamCaller } from "../access/caller";
import { lockTeam } from "../access/locks";
import { insertMany } from "../db/insertMany";
import type { Db } from "../db/tables";
import { recomputeHistory } from "../load/recomputeHistory";
import { recountHistory } from "../wellness/recountHistory";
import { planImport } from "./plan";

/** Adds what is new of a file's rows. It runs in one transaction, so all of it is stored or none. */
export const storeImport = async (
  trx: Db,
  { team, userId }: TeamCaller,
  read: ReadRows,
  clock: () => number,
) => {
  const teamId = team.id;
  await lockTeam(trx, teamId);
  const now = clock();
  const plan = await planImport(trx, team, read);
  const importId = randomUUID();

  // An imported row is stamped at the start of its day, so that anything saved in the app is newer.
  const starts = new Map<CalendarDate, number>();
  const startOf = (date: CalendarDate) => {
    const start = starts.get(date) ?? hourIn(team.timezone, date, 0);
    starts.set(date, start);
    return start;
  };

  for (const { athleteId, checkIns, loads } of plan.additions) {
    if (checkIns.length > 0) {
      const counts = await recountHistory(trx, { teamId, athleteId }, checkIns);
      const entries = checkIns.map(({ row: _, ...answers }) => ({
        teamId,
        importId,
        total: wellnessTotal(answers),
        sameAnswers: counts.get(answers.date) ?? 1,
        firstSavedAt: startOf(answers.date),
        updatedAt: startOf(answers.date),
        painAreas: "[]",
        ill: 0 as const,
        wantsToTalk: 0 as const,
        syncedLate: 0 as const,
        ...answers,
      }));
      await insertMany(trx, "wellnessEntries", entries);
    }
    if (loads.length > 0) {
      const sessions = loads.map(({ row: _, ...session }) => ({
        teamId,
        importId,
        id: randomUUID(),
        load: sessionLoad(session.rpe, session.minutes),
        isByStaff: 0 as const,
        updatedAt: startOf(session.date),
        ...session,
      }));
      await insertMany(trx, "ownSessions", sessions);
      const from = loads.reduce((first, { date }) => (date < first ? date : first), LAST_DATE);
      await recomputeHistory(trx, team, athleteId, from, now);
    }
  }

  await trx
    .insertInto("imports")
    .values({
      id: importId,
      teamId,
      authorId: userId,
      createdAt: now,
      ...plan.counts,
      firstDate: plan.dates.from,
      lastDate: plan.dates.to,
      isUndone: 0,
    })
    .execute();
  return { id: importId, plan };
};
