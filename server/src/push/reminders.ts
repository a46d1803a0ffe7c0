import { REMINDER_LIFE_MS, nextReminder } from "@athlete-monitor/domain/push";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import type { Context } from "../context/context";
import type { Db } from "../db/tables";
import type { Push } from "./channel";
import { athletesDevices } from "./devices";
import { PUSH_BATCH, RETRY_MS, type Sender } from "./sender";

const setReminder = (trx: Db, signInIds: string[], remindAt: number) =>
  trx
    .updateTable("devices")
    .set({ remindAt })
    .where("signInId", "in", signInIds)
    .where("remindAt", "is not", null)
    .execute();

/** Those of these devices whose athlete has no check-in on the team's day. */
const notCheckedIn = async (trx: Db, signInIds: string[], now: number) => {
  const devices = await athletesDevices(trx, now)
    .innerJoin("teams", "teams.id", "memberships.teamId")
    .select("teams.timezone as teamZone")
    .select((eb) =>
      eb
        .selectFrom("wellnessEntries as entries")
        .select((entries) => entries.fn.max("date").as("date"))
        .whereRef("entries.teamId", "=", "memberships.teamId")
        .whereRef("entries.athleteId", "=", "memberships.userId")
        .as("lastCheckIn"),
    )
    .where("signInId", "in", signInIds)
    .execute();
  return devices.filter(({ lastCheckIn, teamZone }) => lastCheckIn !== dateIn(teamZone, now));
};

/** Moves a batch of due reminders on to their next day, which makes them this server's to send. */
const takeDue = ({ transact, now: clock, settings }: Context) =>
  transact(async (trx) => {
    const now = clock();
    const due = await trx
      .selectFrom("devices")
      .select(["signInId", "timezone"])
      .where("remindAt", "<=", now)
      .orderBy("remindAt")
      .limit(PUSH_BATCH)
      // SQLite has one writer at a time, and no such clause.
      .$if(Boolean(settings.DATABASE_URL), (query) => query.forUpdate().skipLocked())
      .execute();

    const pushes: Push[] = [];
    for (const zone of new Set(due.map(({ timezone }) => timezone))) {
      const ids = due.filter(({ timezone }) => timezone === zone).map(({ signInId }) => signInId);
      await setReminder(trx, ids, nextReminder(zone, now));
      const remindAt = nextReminder(zone, now - REMINDER_LIFE_MS);
      // This morning has passed, as after a long stop.
      if (remindAt > now) continue;
      for (const device of await notCheckedIn(trx, ids, now)) {
        pushes.push({ device, kind: "reminder", expiresAt: remindAt + REMINDER_LIFE_MS });
      }
    }
    return { pushes, hasMore: due.length === PUSH_BATCH };
  });

/** Sends one batch of 08:00 reminders, and says whether more are due. */
export const sendReminders = async (context: Context, sender: Sender): Promise<boolean> => {
  const { pushes, hasMore } = await takeDue(context);
  const again = (await sender.send(pushes))
    .filter(({ result }) => result === "later")
    .map(({ device }) => device.signInId);
  if (again.length > 0) {
    await context.transact((trx) => setReminder(trx, again, context.now() + RETRY_MS));
  }
  return hasMore;
};
