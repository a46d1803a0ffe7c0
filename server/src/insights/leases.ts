import type { Context } from "../context/context";
import type { Db } from "../db/tables";

// The server that waits for a model keeps renewing a lease on the insight. One whose lease has run
// out has lost its server and reads as failed, with no job and no need to know who is alive.
export const LEASE_MS = 15_000;
export const RENEW_EVERY_MS = LEASE_MS / 3;

/** This only updates, and only within the lease, so a deleted or failed insight never comes back. */
const pendingInsights = (trx: Db, now: number) =>
  trx.updateTable("insights").where("leasedUntil", ">", now);

/** False when the insight has been deleted or given up. */
export const renewLease = async ({ transact, now }: Context, id: string) => {
  const renewed = await transact((trx) =>
    pendingInsights(trx, now())
      .set({ leasedUntil: now() + LEASE_MS })
      .where("id", "=", id)
      .returning("id")
      .execute(),
  );
  return renewed.length > 0;
};

/** Without a text, the insight has failed. */
export const settleInsight = async (
  { transact, live, now }: Context,
  id: string,
  text?: string,
) => {
  const settled = await transact((trx) =>
    pendingInsights(trx, now())
      .set({ status: text ? "ready" : "failed", text: text ?? "", leasedUntil: null })
      .where("id", "=", id)
      .returning("teamId")
      .executeTakeFirst(),
  );
  if (settled) live.publish({ kind: "changed", teamId: settled.teamId });
};
