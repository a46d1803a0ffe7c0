import { answersIn, type WellnessBody } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { zonesInUse } from "@athlete-monitor/domain/formerZones";
import { isInEditWindow } from "@athlete-monitor/domain/stamps";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import type { TeamCaller } from "../access/caller";
import { beginQueuedWrite } from "../access/queuedWrites";
import type { Db } from "../db/tables";
import { flagCheckIn } from "../flags/flagCheckIn";
import { Refusal, invalidField } from "../http/refusal";
import { planNotices } from "../push/notices";
import { withSlide } from "./entries";
import { readEntry, storeCheckIn } from "./storeCheckIn";

const CLOSED = "date: a check-in must be saved on its own day, and arrive within 28 days";

const stampsShown = ({ basedOn, replaces = [] }: WellnessBody) =>
  basedOn === undefined ? undefined : [...(basedOn ? [basedOn] : []), ...replaces].map(Date.parse);

/**
 * Stores an athlete's check-in, flags it and notifies staff. It is `applied` if it is the newest
 * save of its day. A repeat saves nothing, and gets the entry as it stands.
 */
export const saveCheckIn = async (
  trx: Db,
  { team, formerZones, userId }: TeamCaller,
  date: CalendarDate,
  body: WellnessBody,
  clock: () => number,
) => {
  const athlete = { teamId: team.id, athleteId: userId };
  const day = { date, ...athlete };
  const answerUnchanged = async () => {
    const entry = await readEntry(trx, day);
    if (!entry) throw invalidField("writeId", "was used for a record that is not there");
    return { applied: false, entry };
  };

  const { now, savedAt, isRepeat } = await beginQueuedWrite(trx, athlete, body, clock);
  if (isRepeat) return answerUnchanged();
  const zones = zonesInUse(team.timezone, formerZones, now);
  if (!zones.some((zone) => isInEditWindow(zone, date, savedAt, now))) {
    throw new Refusal("edit_window_closed", CLOSED, "date");
  }

  const save = { answers: answersIn(body), savedAt, shownVersions: stampsShown(body) };
  const stored = await storeCheckIn(trx, day, save, { isLate: dateIn(team.timezone, now) > date });
  if (!stored) return answerUnchanged();
  const { isPressing, flags } = await flagCheckIn(trx, team, day, stored.change, now);
  if (isPressing) await planNotices(trx, team.id, [userId], "attention", now);
  return { applied: stored.isNewest, entry: withSlide(stored.entry, flags) };
};
