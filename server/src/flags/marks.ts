import { utcDate, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { isMissedCheckIn, isFromEntry } from "@athlete-monitor/domain/flags/kinds";
import { marked, unmarked } from "@athlete-monitor/domain/flags/marks";
import {
  LINGER_MS,
  datesNotShown,
  isCoveredByCard,
  placeOnCard,
  withoutEarlierCount,
  withoutEarlierNews,
} from "@athlete-monitor/domain/flags/onCard";
import type { FlagState } from "@athlete-monitor/domain/flags/state";
import type { TeamCaller } from "../access/caller";
import { lockAthlete } from "../access/locks";
import type { AthleteKey, Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import { readVersion } from "./cardVersion";
import { findFlag } from "./queries";
import { outdateCard, readFlags, revisionOf, storeRevision } from "./store";

const membershipOf = (trx: Db, { teamId, athleteId }: AthleteKey) =>
  trx.updateTable("memberships").where("teamId", "=", teamId).where("userId", "=", athleteId);

/** An imported day has nothing for staff to mark. */
export const updateEntriesOf = (trx: Db, athlete: AthleteKey) =>
  trx
    .updateTable("wellnessEntries")
    .where((eb) => eb.and(athlete))
    .where("importId", "is", null);

/** Changes flags dated `from` or later, or still on the card. Gives all that it read, as changed. */
export const changeFlags = async (
  trx: Db,
  athlete: AthleteKey,
  { from, now }: { from: CalendarDate; now: number },
  change: (flag: FlagState) => FlagState,
) => {
  const oldestOnCard = utcDate(now - LINGER_MS);
  const before = await readFlags(trx, athlete, from < oldestOnCard ? from : oldestOnCard);
  const changed = before.map(change);
  const placed = placeOnCard(changed.map(withoutEarlierCount).map(withoutEarlierNews), now);
  await storeRevision(trx, athlete, revisionOf(before, placed));
  return { changed, placed };
};

interface Marking {
  date: CalendarDate;
  /** The entry of `date` was itself shown, whether or not it has a flag. */
  isEntryShown: boolean;
  isMeant: (flag: FlagState) => boolean;
}

/** Marks the flags that are meant. Their entries become seen, unless one says more than was shown. */
const mark = async (
  trx: Db,
  athlete: AthleteKey,
  { date, isEntryShown, isMeant }: Marking,
  { userId, now }: { userId: string; now: number },
) => {
  const fresh: FlagState[] = [];
  const { changed } = await changeFlags(trx, athlete, { from: date, now }, (flag) => {
    if (flag.acknowledgedAt !== null || !isMeant(flag)) return flag;
    fresh.push(flag);
    return marked(flag, userId, now);
  });
  const dates = new Set(fresh.filter(({ kind }) => isFromEntry(kind)).map((flag) => flag.date));
  for (const notShown of datesNotShown(changed, now)) dates.delete(notShown);
  if (isEntryShown) dates.add(date);
  const seen =
    dates.size === 0
      ? []
      : await updateEntriesOf(trx, athlete)
          .set({ seenAt: now })
          .where("date", "in", [...dates])
          .where("seenAt", "is", null)
          .returning("date")
          .execute();
  // A repeated mark leaves the first one standing, with its author.
  if (fresh.length === 0 && seen.length === 0) return;
  await membershipOf(trx, athlete).set({ markedAt: now, markedBy: userId }).execute();
};

/** Locks an athlete, and refuses unless their card still says what it did in `version`. */
export const lockCardAsShown = async (trx: Db, athlete: AthleteKey, version: string) => {
  const { cardRevision } = await lockAthlete(trx, athlete);
  const shown = readVersion(version);
  if (shown?.revision !== cardRevision) {
    throw new Refusal("card_changed", "The card has changed since this version. Read it again");
  }
  return shown;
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
  const shown = await lockCardAsShown(trx, athlete, version);
  const now = clock();
  const isMeant = (flag: FlagState) =>
    !isMissedCheckIn(flag.kind) &&
    (shown.isPast ? flag.date === shown.date : isCoveredByCard(flag, now, shown.oldestShown));
  await mark(trx, athlete, { date: shown.date, isEntryShown: true, isMeant }, { userId, now });
  return shown.date;
};

/** Marks one flag and, `withEarlier`, the earlier ones of its kind that are still current. */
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
    (flag.date === date || (withEarlier && flag.date < date && isCoveredByCard(flag, now)));
  await mark(trx, athlete, { date, isEntryShown: false, isMeant }, { userId, now });
  return findFlag(trx, team.id, id);
};

/** Takes back what the mark of that instant still covers. A second time, that is nothing. */
export const undoMark = async (
  trx: Db,
  athlete: AthleteKey,
  markedAt: number,
  now: number,
): Promise<void> => {
  await lockAthlete(trx, athlete);
  const oldest = await trx
    .selectFrom("flags")
    .select("date")
    .where((eb) => eb.and({ ...athlete, acknowledgedAt: markedAt }))
    .orderBy("date")
    .executeTakeFirst();
  if (oldest) {
    const { placed } = await changeFlags(trx, athlete, { from: oldest.date, now }, (flag) =>
      flag.acknowledgedAt === markedAt ? unmarked(flag) : flag,
    );
    // A colleague's card may show the older messages that came up after the mark, and not these.
    if (placed.some(({ tracking }) => tracking.earlierCount)) await outdateCard(trx, athlete);
  }
  await updateEntriesOf(trx, athlete)
    .set({ seenAt: null })
    .where("seenAt", "=", markedAt)
    .execute();
  await membershipOf(trx, athlete)
    .set({ markedAt: null, markedBy: null })
    .where("markedAt", "=", markedAt)
    .execute();
};
