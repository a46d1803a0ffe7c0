import type { Context } from "../context/context";
import type { Db } from "../db/tables";

// The server that waits for a model keeps renewing a lease on the insight. One whose lease has run
// out has lost its server, which any other server can tell without knowing who is alive.
export const LEASE_MS = 15_000;
export const RENEW_EVERY_MS = LEASE_MS / 3;

/** Only ever updates, so an insight that was deleted meanwhile cannot come back. */
const pendingInsights = (trx: Db) =>
  trx.updateTable("insights").where("leasedUntil", "is not", null);

/** False when the insight has been deleted or given up. */
export const renewLease = async ({ transact, now }: Context, id: string) => {
  const renewed = await transact((trx) =>
    pendingInsights(trx)
      .set({ leasedUntil: now() + LEASE_MS })
      .where("id", "=", id)
      .returning("id")
      .execute(),
  );
  return renewed.length > 0;
};

/** Without a text, the insight has failed. */
export const settleInsight = async ({ transact, live }: Context, id: string, text?: string) => {
  const settled = await transact((trx) =>
    pendingInsights(trx)
      .set({ status: text ? "ready" : "failed", text: text ?? "", leasedUntil: null })
      .where("id", "=", id)
      .returning("teamId")
      .executeTakeFirst(),
  );
  if (settled) live.publish({ kind: "changed", teamId: settled.teamId });
};

/** Fails the insights whose lease runs out by `deadline`. Any number of servers may call it. */
export const failAbandonedInsights = async (context: Context, deadline = context.now()) => {
  const abandoned = await context.db
    .selectFrom("insights")
    .select("id")
    .where("leasedUntil", "<=", deadline)
    .execute();
  for (const { id } of abandoned) await settleInsight(context, id);
};
