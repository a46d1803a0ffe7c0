import type { DeviceBody } from "@athlete-monitor/domain/api/devices";
import { movedReminder, nextReminder } from "@athlete-monitor/domain/reminders";
import type { Team } from "@athlete-monitor/domain/api/teams";
import { locking } from "../db/dialect";
import type { Db, Tables } from "../db/tables";
import { Refusal, invalidField } from "../http/refusal";
import { IS_ACTIVE_ATHLETE } from "../teams/memberships";
import { isAllowedEndpoint } from "./pushHosts";

export type Device = Tables["devices"];
type Reach = Pick<Device, "channel" | "address" | "contact" | "p256dh" | "auth">;

/** How to reach a device. Refuses an address that nothing could be sent to. */
export const reachOf = async (
  { address }: DeviceBody,
  contact: string,
  listedHosts: string[],
): Promise<Reach> => {
  if (address.channel === "apns") {
    return { channel: "apns", address: address.token, contact: null, p256dh: null, auth: null };
  }
  if (!isAllowedEndpoint(address.endpoint, listedHosts)) {
    throw invalidField("address", "is not at a known push service or one in PUSH_HOSTS");
  }
  const { endpoint, p256dh, auth } = address;
  const { encrypt } = await import("web-push");
  try {
    encrypt(p256dh, auth, "a trial", "aes128gcm");
  } catch {
    throw invalidField("address", "does not hold the keys of a push subscription");
  }
  return { channel: "web", address: endpoint, contact, p256dh, auth };
};

const firstReminder = (team: Team, timezone: string, now: number, known?: Device) => {
  if (!known?.remindAt) return nextReminder(team, timezone, now);
  return known.timezone === timezone
    ? known.remindAt
    : movedReminder(team, timezone, known.remindAt, now);
};

/** A sign-in has one device, and an address belongs to the last sign-in that gave it. */
export const saveDevice = async (
  trx: Db,
  { signInId, team }: { signInId: string; team: Team },
  { timezone, language, schedulesLocally }: DeviceBody,
  reach: Reach,
  now: number,
): Promise<void> => {
  // Takes turns with a sign-out, and with this sign-in's other tabs.
  await trx
    .selectFrom("signIns")
    .select("id")
    .where("id", "=", signInId)
    .$call(locking(trx))
    .executeTakeFirstOrThrow(() => new Refusal("unauthorized"));
  const known = await trx
    .deleteFrom("devices")
    .where("signInId", "=", signInId)
    .returningAll()
    .executeTakeFirst();
  const remindAt = schedulesLocally ? null : firstReminder(team, timezone, now, known);
  const device = { signInId, ...reach, timezone, language, remindAt };
  await trx
    .insertInto("devices")
    .values(device)
    .onConflict((conflict) => conflict.column("address").doUpdateSet(device))
    .execute();
};

/** The devices whose user is still signed in and in a team. */
export const membersDevices = (db: Db, now: number) =>
  db
    .selectFrom("devices")
    .innerJoin("signIns", "signIns.id", "devices.signInId")
    .innerJoin("memberships", "memberships.userId", "signIns.userId")
    .where("signIns.expiresAt", ">", now)
    .where("memberships.status", "=", "active")
    .selectAll("devices")
    .select(["memberships.teamId", "memberships.userId", "memberships.role"]);

export const athletesDevices = (db: Db, now: number) =>
  membersDevices(db, now).where(IS_ACTIVE_ATHLETE);
