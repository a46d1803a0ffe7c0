import { utcDate, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { isRequestToTalk } from "@athlete-monitor/domain/flags/kinds";
import { talkedAbout, untalked } from "@athlete-monitor/domain/flags/marks";
import type { TeamCaller } from "../access/caller";
import { lockAthlete } from "../access/locks";
import type { AthleteKey, Db } from "../db/tables";
import { changeFlags, lockCardAsShown, updateEntriesOf } from "./marks";
import { outdateCard } from "./store";

/**
 * Resolves every open request to talk up to the date of the card that was shown. With none open it
 * does nothing, so the talk that came first keeps its author.
 */
export const markTalked = async (
  trx: Db,
  { team, userId }: TeamCaller,
  athleteId: string,
  version: string,
  clock: () => number,
): Promise<void> => {
  const athlete = { teamId: team.id, athleteId };
  const shown = await lockCardAsShown(trx, athlete, version);
  const now = clock();
  const dates: CalendarDate[] = [];
  await changeFlags(trx, athlete, { from: utcDate(now), now }, (flag) => {
    if (!isRequestToTalk(flag.kind) || flag.resolvedAt !== null || flag.date > shown.date) {
      return flag;
    }
    dates.push(flag.date);
    return talkedAbout(flag, now);
  });
  if (dates.length === 0) return;
  await updateEntriesOf(trx, athlete)
    .set({ talkedAt: now, talkedBy: userId })
    .where("date", "in", dates)
    .execute();
};

/** Opens the requests that the talk of that instant resolved. A second time, there are none. */
export const undoTalked = async (
  trx: Db,
  athlete: AthleteKey,
  talkedAt: number,
  now: number,
): Promise<void> => {
  await lockAthlete(trx, athlete);
  const dates: CalendarDate[] = [];
  const { changed } = await changeFlags(trx, athlete, { from: utcDate(talkedAt), now }, (flag) => {
    if (!flag.tracking.isTalkedAbout || flag.resolvedAt !== talkedAt) return flag;
    dates.push(flag.date);
    return untalked(flag);
  });
  if (dates.length === 0) return;
  await updateEntriesOf(trx, athlete)
    .set({ talkedAt: null, talkedBy: null })
    .where("date", "in", dates)
    .execute();
  // A colleague's card does not show these requests, so their mark must not cover them.
  const isAnyUnmarked = changed.some(
    ({ kind, date, acknowledgedAt }) =>
      isRequestToTalk(kind) && dates.includes(date) && acknowledgedAt === null,
  );
  if (isAnyUnmarked) await outdateCard(trx, athlete);
};
