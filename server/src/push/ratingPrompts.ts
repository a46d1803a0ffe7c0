import type { Session } from "@athlete-monitor/domain/api/sessions";
import { DAY_MS } from "@athlete-monitor/domain/calendar";
import { endOfDay } from "@athlete-monitor/domain/teamDay";
import { ratingPromptWindow } from "@athlete-monitor/domain/sessionTimes";
import type { Context } from "../context/context";
import { inBatches } from "../db/batches";
import { lockingIfFree } from "../db/dialect";
import type { Db } from "../db/tables";
import { athletesDevices } from "./devices";
import { PUSH_BATCH, RETRY_MS, worthRetrying, type Sender } from "./sender";

/** Call it in the transaction that saves a session. A prompt that has gone is sent again only for a new date, or an end that is still to come. */
export const planRatingPrompts = async (
  trx: Db,
  teamZone: string,
  session: Session,
  now: number,
): Promise<void> => {
  const window = ratingPromptWindow(teamZone, session, now);
  const dayEnd = endOfDay(teamZone, session.date);
  for (const batch of inBatches(session.loads.map(({ id }) => id))) {
    await (
      window.expiresAt <= now
        ? trx.deleteFrom("ratingPrompts").where("loadId", "in", batch)
        : trx
            .insertInto("ratingPrompts")
            .values(batch.map((loadId) => ({ loadId, ...window })))
            .onConflict((conflict) =>
              conflict
                .column("loadId")
                .doUpdateSet(window)
                .where((eb) => {
                  // A session that ends late keeps its prompt into the next morning.
                  const isOtherDay = eb.not(
                    eb.between("ratingPrompts.expiresAt", dayEnd, dayEnd + DAY_MS / 2),
                  );
                  if (session.startTime === null) return isOtherDay;
                  return window.dueAt > now
                    ? eb.lit(true)
                    : isOtherDay.or("ratingPrompts.dueAt", ">", now);
                }),
            )
    ).execute();
  }
};

const setDue = (trx: Db, loadIds: string[], dueAt: number | null) =>
  trx.updateTable("ratingPrompts").set({ dueAt }).where("loadId", "in", loadIds).execute();

/** Marks a batch of due prompts as taken, which makes them this server's to send. */
const takeDue = ({ transact, now: clock }: Context) =>
  transact(async (trx) => {
    const now = clock();
    const due = await trx
      .selectFrom("ratingPrompts")
      .select("loadId")
      .where("dueAt", "<=", now)
      .orderBy("dueAt")
      .limit(PUSH_BATCH)
      .$call(lockingIfFree(trx))
      .execute();
    if (due.length === 0) return { devices: [], hasMore: false };

    const loadIds = due.map(({ loadId }) => loadId);
    await setDue(trx, loadIds, null);
    const devices = await athletesDevices(trx, now)
      .innerJoin("sessionLoads as loads", (join) =>
        join
          .onRef("loads.teamId", "=", "memberships.teamId")
          .onRef("loads.athleteId", "=", "memberships.userId"),
      )
      .innerJoin("ratingPrompts", "ratingPrompts.loadId", "loads.id")
      .select(["loadId", "ratingPrompts.expiresAt"])
      .where("loadId", "in", loadIds)
      .where("loads.status", "=", "pending")
      .where("ratingPrompts.expiresAt", ">", now)
      .execute();
    return { devices, hasMore: due.length === PUSH_BATCH };
  });

/** Sends one batch of rating prompts, and says whether more are due. */
export const sendRatingPrompts = async (context: Context, sender: Sender): Promise<boolean> => {
  const { devices, hasMore } = await takeDue(context);
  const tried = await sender.send(
    devices.map(({ loadId, expiresAt, ...device }) => ({
      device,
      kind: "rating" as const,
      expiresAt,
      loadId,
    })),
  );
  const again = worthRetrying(tried, ({ loadId }) => loadId);
  if (again.length > 0) {
    await context.transact((trx) => setDue(trx, again, context.now() + RETRY_MS));
  }
  return hasMore;
};
