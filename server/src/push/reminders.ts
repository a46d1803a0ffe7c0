import type { Team } from "@athlete-monitor/domain/api/teams";
import { REMINDER_LIFE_MS, nextReminder } from "@athlete-monitor/domain/reminders";
import type { Context } from "../context/context";
import { lockingIfFree } from "../db/dialect";
import type { Db } from "../db/tables";
import { calendarIn } from "../db/teamRows";
import { awaitedDevices } from "./awaited";
import type { Push } from "./channel";
import { membersDevices } from "./devices";
import { PUSH_BATCH, RETRY_MS, type Sender } from "./sender";

const setReminder = (trx: Db, signInIds: string[], remindAt: number) =>
  trx
    .updateTable("devices")
    .set({ remindAt })
    .where("signInId", "in", signInIds)
    .where("remindAt", "is not", null)
    .execute();

/** After a change of the team's time. A reminder that is due, or about to be tried again, stays. */
export const planRemindersAgain = async (trx: Db, team: Team, now: number): Promise<void> => {
  const devices = await membersDevices(trx, now)
    .where("memberships.teamId", "=", team.id)
    .where("remindAt", ">", now + RETRY_MS)
    .execute();
  for (const { signInId, timezone } of devices) {
    await setReminder(trx, [signInId], nextReminder(team, timezone, now));
  }
};

/** Moves a batch of due reminders on to their next day, which makes them this server's to send. */
const takeDue = ({ transact, now: clock }: Context) =>
  transact(async (trx) => {
    const now = clock();
    const due = await trx
      .selectFrom("devices")
      .select(["signInId", "timezone"])
      .select((eb) =>
        eb
          .selectFrom("signIns")
          .innerJoin("memberships", "memberships.userId", "signIns.userId")
          .innerJoin("teams", "teams.id", "memberships.teamId")
          .select("calendar")
          .whereRef("signIns.id", "=", "devices.signInId")
          .where("memberships.status", "=", "active")
          .as("calendar"),
      )
      .where("remindAt", "<=", now)
      .orderBy("remindAt")
      .limit(PUSH_BATCH)
      .$call(lockingIfFree(trx))
      .execute();

    // Devices of one zone and one week share their times.
    const groups = new Map<string, typeof due>();
    for (const device of due) {
      const key = device.timezone + device.calendar;
      groups.set(key, [...(groups.get(key) ?? []), device]);
    }
    const pushes: Push[] = [];
    for (const [first, ...others] of groups.values()) {
      if (!first) continue;
      const ids = [first, ...others].map(({ signInId }) => signInId);
      const after = (instant: number) =>
        nextReminder(calendarIn(first.calendar), first.timezone, instant);
      await setReminder(trx, ids, after(now));
      const remindAt = after(now - REMINDER_LIFE_MS);
      // This morning has passed, as after a long stop.
      if (remindAt > now) continue;
      for (const device of await awaitedDevices(trx, ids, now)) {
        pushes.push({ device, kind: "reminder", expiresAt: remindAt + REMINDER_LIFE_MS });
      }
    }
    return { pushes, hasMore: due.length === PUSH_BATCH };
  });

/** Sends one batch of daily reminders, and says whether more are due. */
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
