import { DAY_MS, addDays } from "@athlete-monitor/domain/calendar";
import { nextFlagChange } from "@athlete-monitor/domain/flags/deadlines";
import { WHILE_IT_STANDS } from "@athlete-monitor/domain/flags/onCard";
import { CLOCK_TOLERANCE_MS } from "@athlete-monitor/domain/stamps";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { cutOffOn } from "@athlete-monitor/domain/teamWeek";
import type { FastifyBaseLogger } from "fastify";
import { lockTeam } from "../access/locks";
import type { Context } from "../context/context";
import type { Db, Tables } from "../db/tables";
import { describeTeam } from "../db/teamRows";
import { catchUpTeam } from "../flags/catchUp";
import { ratedLoads } from "../load/ratedLoads";
import { planRemindersAgain } from "../push/reminders";

const hasSteppedBack = (caughtUpAt: number, now: number) => caughtUpAt > now + CLOCK_TOLERANCE_MS;

const countDatedAhead = async (trx: Db, teamId: string, today: string, now: number) => {
  const count = trx.fn.countAll<number>().as("count");
  const [checkIns, ratings, deletions] = [
    trx.selectFrom("wellnessEntries").select(count).where("date", ">", today),
    ratedLoads(trx).select(count).where("date", ">", today),
    trx.selectFrom("memberships").select(count).where("dataDeletedAt", ">", now),
  ];
  return {
    checkIns: (await checkIns.where("teamId", "=", teamId).executeTakeFirstOrThrow()).count,
    ratings: (await ratings.where("teamId", "=", teamId).executeTakeFirstOrThrow()).count,
    deletions: (await deletions.where("teamId", "=", teamId).executeTakeFirstOrThrow()).count,
  };
};

/**
 * Undoes only what time alone did, all of which happens again when its time really comes. Nobody
 * can tell whether the clock was ahead or is now behind, so what people entered is never touched.
 */
const goOnFromNow = async (trx: Db, teamId: string, clock: () => number) => {
  const { team: row } = await lockTeam(trx, teamId);
  const now = clock();
  if (!row || !hasSteppedBack(row.caughtUpAt, now)) return undefined;
  const team = describeTeam(row);
  const today = dateIn(team.timezone, now);
  const nextCutOffDay = now < cutOffOn(team, today) ? today : addDays(today, 1);

  const flags = trx.deleteFrom("flags").where("teamId", "=", teamId);
  await flags.where("kind", "=", "missing_checkin").where("date", ">=", nextCutOffDay).execute();
  await flags.where("kind", "=", "high_acwr").where("date", ">", today).execute();
  // The latest high ratios may have been resolved by the end of a day that is not over.
  await trx
    .updateTable("flags")
    .set({ resolvedAt: null, shownUntil: WHILE_IT_STANDS })
    .where((eb) => eb.and({ teamId, kind: "high_acwr" }))
    .where("date", ">=", addDays(today, -1))
    .where("resolvedAt", ">", now)
    .execute();
  await trx
    .updateTable("teams")
    .set({ caughtUpAt: now, catchUpDueAt: nextFlagChange(team, now) })
    .where("id", "=", teamId)
    .execute();

  // Reminders, the pause between notifications and lock-outs would wait for the time that was left.
  await planRemindersAgain(trx, team, now);
  await trx
    .updateTable("notices")
    .set({ sentAt: null })
    .where("teamId", "=", teamId)
    .where("sentAt", ">", now)
    .execute();
  await trx
    .deleteFrom("attempts")
    .where("expiresAt", ">", now + DAY_MS)
    .execute();
  return countDatedAhead(trx, teamId, today, now);
};

/** Brings the flags that time alone raises in line with the clock, whichever way it has moved. */
export const followClock = async (
  context: Context,
  log: FastifyBaseLogger,
  {
    id: teamId,
    caughtUpAt,
    catchUpDueAt,
  }: Pick<Tables["teams"], "id" | "caughtUpAt" | "catchUpDueAt">,
  signal?: AbortSignal,
): Promise<void> => {
  const now = context.now();
  if (catchUpDueAt <= now) return catchUpTeam(context, teamId, signal);
  if (!hasSteppedBack(caughtUpAt, now)) return;
  const datedAhead = await context.transact((trx) => goOnFromNow(trx, teamId, context.now));
  if (!datedAhead) return;
  const [from, to] = [caughtUpAt, now].map((instant) => new Date(instant).toISOString());
  log.warn({ teamId, from, to, datedAhead }, "the clock has stepped back");
  context.live.publish({ kind: "team", teamId });
};
