import { forgetDeleted } from "./deleted";
import { withLostRequeued, withoutExpired } from "./delivered";
import type { Sender } from "./sender";
import type { SyncContext } from "./syncContext";

/**
 * Queues again the delivered writes that a restore from a backup has lost. They are found by id.
 * Stamps cannot tell, as a newer entry may lack this phone's pain, and staff can remove a rating.
 */
export const resendLost = async (context: SyncContext, sender: Sender): Promise<void> => {
  const { client, outbox, teamId, now } = context;
  // The outbox is read first, because a write delivered later may be missing from the answer.
  const { delivered } = await outbox.load();
  const { writeIds, dataDeletedAt } = await client.call("heldWrites");
  await forgetDeleted(context, dataDeletedAt);
  const lostIds = delivered.flatMap(({ write }) =>
    write.teamId === teamId && !writeIds.includes(write.id) ? write.id : [],
  );
  await outbox.update((current) => withLostRequeued(withoutExpired(current, now()), lostIds));
  if (lostIds.length > 0) void sender.send();
};
