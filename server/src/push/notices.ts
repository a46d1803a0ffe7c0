import { HOUR_MS } from "@athlete-monitor/domain/calendar";
import { cannotWait } from "@athlete-monitor/domain/flags/cards";
import { chipsOf } from "@athlete-monitor/domain/flags/chips";
import { isStaff } from "@athlete-monitor/domain/roles";
import type { Context } from "../context/context";
import { inBatches } from "../db/batches";
import { lockingIfFree } from "../db/dialect";
import type { Db, Tables } from "../db/tables";
import { flagsOnCards } from "../flags/queries";
import { awaitedDevices } from "./awaited";
import { membersDevices } from "./devices";
import { RETRY_MS, worthRetrying, type Sender } from "./sender";

type Notice = Tables["notices"];

/** How long each kind is worth showing. Staff cannot remind an athlete again in that time. */
const LIFE_MS: Record<Notice["kind"], number> = {
  reminder: HOUR_MS,
  reply: 24 * HOUR_MS,
  attention: 24 * HOUR_MS,
};
/** Staff hear of one athlete this often at most. What comes sooner waits. */
const ATTENTION_GAP_MS = HOUR_MS;
/** Each is a few queries in one transaction, so fewer than a batch of reminders. */
const NOTICES_AT_ONCE = 25;

/** Call it in the transaction that gives the reason. `attention` goes to staff, the rest to the athlete. */
export const planNotices = async (
  trx: Db,
  teamId: string,
  athleteIds: string[],
  kind: Notice["kind"],
  now: number,
): Promise<void> => {
  const due = { dueAt: now, expiresAt: now + LIFE_MS[kind] };
  for (const batch of inBatches(athleteIds)) {
    await trx
      .insertInto("notices")
      .values(batch.map((athleteId) => ({ teamId, athleteId, kind, ...due })))
      .onConflict((conflict) => conflict.columns(["teamId", "athleteId", "kind"]).doUpdateSet(due))
      .execute();
  }
};

const setTimes = (
  trx: Db,
  { teamId, athleteId, kind }: Notice,
  times: Partial<Pick<Notice, "dueAt" | "sentAt">>,
) =>
  trx
    .updateTable("notices")
    .set(times)
    .where((eb) => eb.and({ teamId, athleteId, kind }))
    .execute();

/** Nobody, once its reason has passed: staff have marked the card, or the athlete has checked in. */
const devicesFor = async (trx: Db, { teamId, athleteId, kind }: Notice, now: number) => {
  const inTeam = membersDevices(trx, now).where("memberships.teamId", "=", teamId);
  if (kind === "attention") {
    const chips = chipsOf(await flagsOnCards(trx, { teamId, athleteId }, now));
    return chips.some(cannotWait)
      ? (await inTeam.execute()).filter(({ role }) => isStaff(role))
      : [];
  }
  const own = await inTeam.where("memberships.userId", "=", athleteId).execute();
  return kind === "reply"
    ? own
    : awaitedDevices(
        trx,
        own.map(({ signInId }) => signInId),
        now,
      );
};

/** Marks a batch of due notices as taken, which makes them this server's to send. */
const takeDue = ({ transact, now: clock }: Context) =>
  transact(async (trx) => {
    const now = clock();
    const due = await trx
      .selectFrom("notices")
      .selectAll()
      .where("dueAt", "<=", now)
      .where("expiresAt", ">", now)
      .orderBy("dueAt")
      .limit(NOTICES_AT_ONCE)
      .$call(lockingIfFree(trx))
      .execute();
    const pushes = [];
    for (const notice of due) {
      const { kind, sentAt, expiresAt } = notice;
      const freeAt = kind === "attention" && sentAt !== null ? sentAt + ATTENTION_GAP_MS : now;
      if (freeAt > now) {
        await setTimes(trx, notice, { dueAt: freeAt });
        continue;
      }
      const devices = await devicesFor(trx, notice, now);
      await setTimes(trx, notice, { dueAt: null, sentAt: devices.length > 0 ? now : sentAt });
      pushes.push(...devices.map((device) => ({ device, kind, expiresAt, notice })));
    }
    return { pushes, hasMore: due.length === NOTICES_AT_ONCE };
  });

/** Sends one batch of notices, and says whether more are due. */
export const sendNotices = async (context: Context, sender: Sender): Promise<boolean> => {
  const { pushes, hasMore } = await takeDue(context);
  for (const notice of worthRetrying(await sender.send(pushes), (tried) => tried.notice)) {
    const again = { dueAt: context.now() + RETRY_MS, sentAt: notice.sentAt };
    await context.transact((trx) => setTimes(trx, notice, again));
  }
  return hasMore;
};
