import { DAY_MS, utcDate, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { LINGER_DAYS } from "@athlete-monitor/domain/flags/chips";
import { isAbsence, isFromEntry } from "@athlete-monitor/domain/flags/kinds";
import { marked, unmarked } from "@athlete-monitor/domain/flags/marks";
import type { FlagState } from "@athlete-monitor/domain/flags/state";
import type { TeamCaller } from "../access/caller";
import { lockAthlete } from "../access/locks";
import type { AthleteKey, Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import { readVersion } from "./cardVersion";
import { findFlag } from "./queries";
import { reviseFlags } from "./store";

const membershipOf = (trx: Db, { teamId, athleteId }: AthleteKey) =>
  trx.updateTable("memberships").where("teamId", "=", teamId).where("userId", "=", athleteId);

const entriesOf = (trx: Db, athlete: AthleteKey) =>
  trx.updateTable("wellnessEntries").where((eb) => eb.and(athlete));

const isOnCard = ({ resolvedAt }: FlagState, now: number) =>
  resolvedAt === null || resolvedAt > now - LINGER_DAYS * DAY_MS;

/** Marks the flags that `isMeant`, the entries that raised them, and the entry of `date`. */
const mark = async (
  trx: Db,
  athlete: AthleteKey,
  {
    date,
    hasSeenEntry,
    isMeant,
  }: { date: CalendarDate; hasSeenEntry: boolean; isMeant: (flag: FlagState) => boolean },
  { userId, now }: { userId: string; now: number },
) => {
  const oldestOnCard = utcDate(now - LINGER_DAYS * DAY_MS);
  const fresh: FlagState[] = [];
  await reviseFlags(trx, athlete, date < oldestOnCard ? date : oldestOnCard, (flags) => {
    fresh.push(...flags.filter((flag) => flag.acknowledgedAt === null && isMeant(flag)));
    return flags.map((flag) => (fresh.includes(flag) ? marked(flag, userId, now) : flag));
  });
  const dates = new Set(fresh.filter(({ kind }) => isFromEntry(kind)).map((flag) => flag.date));
  if (hasSeenEntry) dates.add(date);
  const seen =
    dates.size === 0
      ? []
      : await entriesOf(trx, athlete)
          .set({ seenAt: now })
          .where("date", "in", [...dates])
          .where("seenAt", "is", null)
          .returning("date")
          .execute();
  // A repeated mark leaves the first one standing, with its author.
  if (fresh.length === 0 && seen.length === 0) return;
  await membershipOf(trx, athlete).set({ markedAt: now, markedBy: userId }).execute();
};

/** Marks all that one version of a card showed, or nothing. Gives the card's date. */
export const markCard = async (
  trx: Db,
  { team, userId }: TeamCaller,
  athleteId: string,
  version: string,
  clock: () => number,
): Promise<CalendarDate> => {
  const athlete = { teamId: team.id, athleteId };
  const { cardRevision } = await lockAthlete(trx, athlete);
  const shown = readVersion(version);
  if (shown?.revision !== cardRevision) {
    throw new Refusal("card_changed", "The card has changed since this version. Read it again");
  }
  const now = clock();
  const isMeant = (flag: FlagState) =>
    !isAbsence(flag.kind) && (shown.isPast ? flag.date === shown.date : isOnCard(flag, now));
  await mark(trx, athlete, { date: shown.date, hasSeenEntry: true, isMeant }, { userId, now });
  return shown.date;
};

/** Marks one flag and, `withEarlier`, the earlier ones of its kind that are on the card. */
export const acknowledgeFlag = async (
  trx: Db,
  { team, userId }: TeamCaller,
  { id, withEarlier }: { id: string; withEarlier: boolean },
  clock: () => number,
) => {
  const { athleteId, date, kind } = await findFlag(trx, team.id, id);
  const athlete = { teamId: team.id, athleteId };
  await lockAthlete(trx, athlete);
  const now = clock();
  const isMeant = (flag: FlagState) =>
    flag.kind === kind &&
    (flag.date === date || (withEarlier && flag.date < date && isOnCard(flag, now)));
  await mark(trx, athlete, { date, hasSeenEntry: false, isMeant }, { userId, now });
  return findFlag(trx, team.id, id);
};

/** Takes back what the mark of that instant still covers. A second time, that is nothing. */
export const undoMark = async (trx: Db, athlete: AthleteKey, markedAt: number): Promise<void> => {
  await lockAthlete(trx, athlete);
  const oldest = await trx
    .selectFrom("flags")
    .select("date")
    .where((eb) => eb.and({ ...athlete, acknowledgedAt: markedAt }))
    .orderBy("date")
    .executeTakeFirst();
  if (oldest) {
    await reviseFlags(trx, athlete, oldest.date, (flags) =>
      flags.map((flag) => (flag.acknowledgedAt === markedAt ? unmarked(flag) : flag)),
    );
  }
  await entriesOf(trx, athlete).set({ seenAt: null }).where("seenAt", "=", markedAt).execute();
  await membershipOf(trx, athlete)
    .set({ markedAt: null, markedBy: null })
    .where("markedAt", "=", markedAt)
    .execute();
};
