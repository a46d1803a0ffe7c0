import type { SessionLoad } from "@athlete-monitor/domain/api/sessions";
import type { PendingStaffRating } from "../../storage/formats/outbox";
import { holdsRating } from "../holdsRating";
import { readSession, withHeardLoad } from "../staff/heard";
import { refusedNotice, sessionNotice } from "../staff/sessionNotices";
import { queueFields, type WriteKind } from "./writeKind";

const noticeFor = (write: PendingStaffRating, load: SessionLoad) => {
  if (holdsRating(load, write.payload)) return null;
  if (load.status === "pending") return sessionNotice(write, "postponed");
  // If a later rating won, its author was told when the write first arrived.
  if (write.isResend) return null;
  return sessionNotice(write, load.isByStaff ? "staffRatedLater" : "athleteRatedLater");
};

/** What staff enter for an athlete. */
export const staffRatingKind: WriteKind<PendingStaffRating> = {
  replacesPending: (write, earlier) => write.loadId === earlier.loadId,
  replacesDelivered: (write, other) =>
    write.loadId === other.loadId && write.updatedAt >= other.updatedAt,
  needs: (write, other) => other.table === "session" && other.session.id === write.session.id,

  send: async (client, write) => {
    const { loadId: id, payload, ownShown, date: sessionDate } = write;
    const { sessionLoad: load } = await client.call("saveRating", {
      params: { id },
      body: { ...payload, ownShown, sessionDate, ...queueFields(write) },
    });
    return { notice: noticeFor(write, load), remember: (records) => withHeardLoad(records, load) };
  },

  // The server forbids a rating in the same words whether the session or only the athlete has gone.
  explainRefusal: async (client, write, refusal) => {
    if (refusal.status !== 403) return refusedNotice(write, refusal);
    const session = await readSession(client, write.session.id);
    // A restore can bring both back between the refusal and this question.
    const isBack =
      refusal.code === "forbidden" && session?.loads.some(({ id }) => id === write.loadId);
    if (isBack) return "heldBack";
    return sessionNotice(write, session ? "athleteGone" : "sessionGone");
  },
};
