import { forgetDeleted } from "./deleted";
import { withLostRequeued, withoutExpired } from "./delivered";
import type { SyncContext } from "./syncContext";

/**
 * Queues again the delivered writes that a restore from a backup has lost. They are found by id.
 * Stamps cannot tell, as a newer entry may lack this phone's pain, and staff can remove a rating.
 * It resolves with whether there were any.
 */
export const requeueLost = async (context: SyncContext): Promise<boolean> => {
  const { client, outbox, teamId, now } = context;
  // The outbox is read first, because a write delivered later may be missing from the answer.
  const { delivered } = await outbox.load();
  const { writeIds, dataDeletedAt } = await client.call("heldWrites");
  await forgetDeleted(context, dataDeletedAt);
  const held = new Set(writeIds);
  const lostIds = delivered.flatMap(({ write }) =>
    write.teamId === teamId && !held.has(write.id) ? write.id : [],
  );
  await outbox.update((current) => withLostRequeued(withoutExpired(current, now()), lostIds));
  return lostIds.length > 0;
};

export const resendLost = async (
  context: SyncContext,
  sender: { send: () => Promise<void> },
): Promise<void> => {
  if (await requeueLost(context)) void sender.send();
};
