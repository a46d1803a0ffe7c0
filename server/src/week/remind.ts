import type { Team } from "@athlete-monitor/domain/api/teams";
import { HOUR_MS, MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { isMissing } from "@athlete-monitor/domain/flags/cards";
import { countUse } from "../access/allowance";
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
) => {
  const { cards } = await readDashboard(db, team, now);
  const devices = await membersDevices(db, now).where("memberships.teamId", "=", team.id).execute();
  const reachable = new Set(
    devices.filter((device) => canSendTo(settings, device)).map(({ userId }) => userId),
  );
  const missing = cards.filter(isMissing).map(({ athleteId }) => athleteId);
  const reminded = missing.filter((athleteId) => reachable.has(athleteId));
  const counts = {
    missing: missing.length,
    withoutNotifications: missing.length - reminded.length,
  };
  return { reminded, counts };
};

/** Notifies today's missing athletes. The team's hour is used only if somebody can be reached. */
export const remindMissing = (
  { transact, now: clock, settings }: Pick<Context, "transact" | "now" | "settings">,
  team: Team,
) =>
  transact(async (trx) => {
    await lockTeam(trx, team.id);
    const now = clock();
    const { reminded, counts } = await findMissing(trx, settings, team, now);

    if (reminded.length > 0) {
      const { count, expiresAt } = await countUse(trx, `remind ${team.id}`, now, now + HOUR_MS);
      if (count > 1) {
        const minutes = Math.ceil((expiresAt - now) / MINUTE_MS);
        throw new Refusal(
          "reminded_recently",
          `They were reminded within the hour. Try again in ${minutes} min`,
        );
      }
      await planNotices(trx, team.id, reminded, "reminder", now);
    }
    return counts;
  });
