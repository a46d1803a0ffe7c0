import type { SessionType } from "@athlete-monitor/domain/api/sessions";
import type { PendingSession } from "../../storage/formats/outbox";
import { withHeardSession } from "../staff/heard";
import { refusedNotice, sessionNotice } from "../staff/sessionNotices";
import { queueFields, type WriteKind } from "./writeKind";

/** A new session of the team's. A change to one needs the server. */
export const sessionKind: WriteKind<PendingSession> = {
  replacesPending: (write, earlier) => write.session.id === earlier.session.id,
  replacesDelivered: () => false,

  send: async (client, write) => {
    const { date, plannedMinutes, athletes } = write;
    const session = await client.call("createSession", {
      body: {
        ...write.session,
        type: write.session.type as SessionType,
        date,
        plannedMinutes,
        athleteIds: athletes.map(({ athleteId }) => athleteId),
        ...queueFields(write),
      },
    });
    const present = new Set(session.loads.map(({ athleteId }) => athleteId));
    const leftOut = athletes.filter(({ athleteId }) => !present.has(athleteId));
    return {
      notice: leftOut.length > 0 ? sessionNotice(write, "athleteGone", leftOut) : null,
      remember: (records) => withHeardSession(records, session.id, session),
    };
  },

  explainRefusal: (_client, write, refusal) =>
    Promise.resolve(
      refusal.status === 403 ? sessionNotice(write, "sessionGone") : refusedNotice(write, refusal),
    ),
};
