import type { MarkBody } from "@athlete-monitor/domain/api/flags";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type { TeamCaller } from "../access/caller";
import type { Db } from "../db/tables";
import { Refusal, invalidField } from "../http/refusal";
import { planNotices } from "../push/notices";
import { entriesOf } from "./entries";

const OFFERED = 5;
const LOOKED_AT = 100;

/** Puts a reply on the last answered check-in up to `date`, in place of any other. Needs the athlete's lock. */
export const saveReply = async (
  trx: Db,
  { team, userId }: TeamCaller,
  { athleteId, date }: { athleteId: string; date: CalendarDate },
  { reply, basedOn }: MarkBody,
  now: number,
): Promise<void> => {
  const athlete = { teamId: team.id, athleteId };
  const entry = await entriesOf(trx, athlete)
    .select(["date", "reply", "repliedAt"])
    .where("date", "<=", date)
    .where("importId", "is", null)
    .orderBy("date", "desc")
    .limit(1)
    .executeTakeFirstOrThrow(() => invalidField("reply", "there is no check-in to reply to"));
  if (entry.reply === reply) return;
  if (basedOn !== undefined && (basedOn && Date.parse(basedOn)) !== entry.repliedAt) {
    throw new Refusal("card_changed", "There is a newer reply. Read it first");
  }
  await trx
    .updateTable("wellnessEntries")
    .set({ reply, repliedAt: now, repliedBy: userId })
    .where((eb) => eb.and({ ...athlete, date: entry.date }))
    .execute();
  await planNotices(trx, team.id, [athleteId], "reply", now);
};

export const recentReplies = async (db: Db, { team, userId }: TeamCaller): Promise<string[]> => {
  const rows = await db
    .selectFrom("wellnessEntries")
    .select(["teamId", "reply"])
    .where("repliedBy", "=", userId)
    .orderBy("repliedAt", "desc")
    .limit(LOOKED_AT)
    .execute();
  // Naming the team in the query would lead SQLite through all its entries.
  const texts = rows.flatMap(({ teamId, reply }) => (teamId === team.id && reply ? reply : []));
  return [...new Set(texts)].slice(0, OFFERED);
};
