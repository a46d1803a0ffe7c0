import type { Team } from "@athlete-monitor/domain/api/teams";
import { MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { isMissing } from "@athlete-monitor/domain/flags/cards";
import { lockTeam } from "../access/locks";
import type { Context } from "../context/context";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import { readDashboard } from "../monitoring/dashboard";
import { membersDevices } from "../push/devices";
import { planNotices } from "../push/notices";
import { canSendTo } from "../push/sender";

/** Today's missing athletes, and which of them a notification can reach. */
export const findMissing = async (
  db: Db,
  settings: Context["settings"],
  team: Team,
  now: number,
  group?: string,
) => {
  const { cards } = await readDashboard(db, team, now, { group });
  const devices = await membersDevices(db, now).where("memberships.teamId", "=", team.id).execute();
  const withDevice = new Set(
    devices.filter((device) => canSendTo(settings, device)).map(({ userId }) => userId),
  );
  const missing = cards.filter(isMissing).map(({ athleteId }) => athleteId);
  const reachable = missing.filter((athleteId) => withDevice.has(athleteId));
  const counts = {
    missing: missing.length,
    withoutNotifications: missing.length - reachable.length,
  };
  return { reachable, counts };
};

/**
 * Notifies today's missing athletes, of the team or of one group. The hour is each athlete's own, so
 * one group does not block another, and someone who is in both is notified once.
 */
export const remindMissing = (
  { transact, now: clock, settings }: Pick<Context, "transact" | "now" | "settings">,
  team: Team,
  group?: string,
) =>
  transact(async (trx) => {
    await lockTeam(trx, team.id);
    const now = clock();
    const { reachable, counts } = await findMissing(trx, settings, team, now, group);
    const recent = await trx
      .selectFrom("notices")
      .select(["athleteId", "expiresAt"])
      .where((eb) => eb.and({ teamId: team.id, kind: "reminder" }))
      .where("expiresAt", ">", now)
      .execute();
    const freeAt = new Map(recent.map(({ athleteId, expiresAt }) => [athleteId, expiresAt]));
    const due = reachable.filter((athleteId) => !freeAt.has(athleteId));

    if (reachable.length > 0 && due.length === 0) {
      const soonest = Math.min(...reachable.map((athleteId) => freeAt.get(athleteId) ?? now));
      const minutes = Math.ceil((soonest - now) / MINUTE_MS);
      throw new Refusal(
        "reminded_recently",
        `They were reminded within the hour. Try again in ${minutes} min`,
      );
    }
    await planNotices(trx, team.id, due, "reminder", now);
    return counts;
  });
