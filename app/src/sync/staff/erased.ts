import type { Session } from "@athlete-monitor/domain/api/sessions";
import { isTransient } from "../../helpers/failures";
import type { Outbox } from "../../storage/formats/outbox";
import type { Sender } from "../sender";
import type { SyncContext } from "../syncContext";
import { readSession, withoutHeardUpTo } from "./heard";
import { withoutErased } from "./sessionNotices";
import { deliveredAfter, isStaffWrite } from "./staffOutbox";

/** The sessions that the outbox names from before `erasedAt`, as the server now has them. */
const readNamedSessions = async ({ client }: SyncContext, outbox: Outbox, erasedAt: string) => {
  const named = [
    ...outbox.delivered.map(({ write }) => write).filter(isStaffWrite),
    ...outbox.notices.filter((notice) => notice.kind === "session"),
  ].filter(({ updatedAt }) => updatedAt <= erasedAt);
  const sessions = new Map<string, Session | null>();
  for (const id of new Set(named.map(({ session }) => session.id))) {
    sessions.set(id, await readSession(client, id));
  }
  return sessions;
};

/**
 * After a member's deletion. The server does not say whose it was, so the device keeps only the
 * ratings that the server still has. If it cannot ask, it keeps none from before.
 */
export const forgetErased = async (
  context: SyncContext,
  sender: Sender,
  download: () => Promise<void>,
  erasedAt: string | null,
): Promise<void> => {
  const { outbox, records, pitchSide } = context;
  if (erasedAt === null || erasedAt === outbox.get().teamErasedAt) return;
  // A rating that arrived just before the deletion must be among the delivered when they are judged.
  await sender.finishSending();
  let judged = outbox.get();
  let sessions = new Map<string, Session | null>();
  try {
    // The download first queues what a restore has lost, which must not be taken for deleted.
    await download();
    judged = outbox.get();
    sessions = await readNamedSessions(context, judged, erasedAt);
  } catch (error) {
    if (!isTransient(error)) throw error;
    await pitchSide.update((copy) => copy && { ...copy, sessions: [] });
    await records.update((current) => withoutHeardUpTo(current, current.revision));
  }
  const judgedIds = new Set(judged.delivered.map(({ write }) => write.id));
  // The outbox comes last, because it records that this deletion has been dealt with.
  await outbox.update((current) => ({
    ...current,
    teamErasedAt: erasedAt,
    delivered: current.delivered.flatMap((kept) => {
      const { write } = kept;
      if (!isStaffWrite(write) || !judgedIds.has(write.id) || write.updatedAt > erasedAt)
        return kept;
      const session = sessions.get(write.session.id);
      if (session !== undefined) return deliveredAfter(kept, write.session.id, session);
      if (write.table === "staffRating") return [];
      // A session holds no rating, so it can still be resent. Only the names must go.
      const athletes = write.athletes.map(({ athleteId }) => ({ athleteId, displayName: "" }));
      return { ...kept, write: { ...write, athletes } };
    }),
    notices: current.notices.map((notice) => {
      if (notice.kind !== "session") return notice;
      const present = sessions.get(notice.session.id)?.loads.map(({ athleteId }) => athleteId);
      return withoutErased(notice, erasedAt, present);
    }),
  }));
};
