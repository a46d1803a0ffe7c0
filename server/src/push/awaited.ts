import { isAwaited } from "@athlete-monitor/domain/reminders";
import { DAY_MS, utcDate } from "@athlete-monitor/domain/calendar";
import { groupByAthlete } from "../db/groupByAthlete";
import type { Db } from "../db/tables";
import { calendarIn } from "../db/teamRows";
import { athletesDevices } from "./devices";

/** Those of these devices whose athlete is expected to check in today, and has not. */
export const awaitedDevices = async (trx: Db, signInIds: string[], now: number) => {
  if (signInIds.length === 0) return [];
  const chosen = athletesDevices(trx, now).where("signInId", "in", signInIds);
  const devices = await chosen
    .innerJoin("teams", "teams.id", "memberships.teamId")
    .select(["teams.timezone as teamZone", "calendar"])
    .select((eb) =>
      eb
        .selectFrom("wellnessEntries as entries")
        .select((entries) => entries.fn.max("date").as("date"))
        .whereRef("entries.teamId", "=", "memberships.teamId")
        .whereRef("entries.athleteId", "=", "memberships.userId")
        .as("lastCheckIn"),
    )
    .execute();
  const periods = groupByAthlete(
    await chosen
      .clearSelect()
      .innerJoin("statuses", (join) =>
        join
          .onRef("statuses.teamId", "=", "memberships.teamId")
          .onRef("athleteId", "=", "memberships.userId"),
      )
      .select(["athleteId", "statuses.status", "date as from", "until", "note"])
      .where((eb) => eb("until", "is", null).or("until", ">=", utcDate(now - DAY_MS)))
      .execute(),
  );
  return devices.filter(({ userId, teamZone, calendar, lastCheckIn }) => {
    const team = { timezone: teamZone, ...calendarIn(calendar) };
    const checkedIn = lastCheckIn ? [lastCheckIn] : [];
    return isAwaited({ team, statuses: periods.get(userId) ?? [], checkedIn }, now);
  });
};
