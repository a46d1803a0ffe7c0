import type { OwnSession } from "@athlete-monitor/domain/api/ownSessions";
import type { SessionType } from "@athlete-monitor/domain/api/sessions";
import { sessionLoad } from "@athlete-monitor/domain/load";
import { hasValues } from "../../helpers/hasValues";
import type { Outbox, PendingOwnSession, SaveNotice } from "../../storage/formats/outbox";
import type { Records } from "../../storage/formats/records";
import { queueFields, type WriteKind } from "./writeKind";

const find = ({ ownSessions }: Records, id: string) => ownSessions.find((one) => one.id === id);

/** Keeps the server's order: the newest date first, and then by id. */
const withOwnSession = (records: Records, id: string, session: OwnSession | null): Records => ({
  ...records,
  ownSessions: [
    ...records.ownSessions.filter((one) => one.id !== id),
    ...(session ? [session] : []),
  ].sort((a, b) => ((a.date === b.date ? a.id < b.id : a.date > b.date) ? -1 : 1)),
});

const withQueued = (records: Records, write: PendingOwnSession): Records => {
  const { sessionId: id, date, payload, updatedAt } = write;
  if (write.isRemoval) return withOwnSession(records, id, null);
  const stored = find(records, id);
  const missedCorrection = stored?.isByStaff && stored.updatedAt !== write.basedOn;
  if (missedCorrection || (stored && stored.updatedAt >= updatedAt)) return records;
  const load = sessionLoad(payload.rpe, payload.minutes);
  return withOwnSession(records, id, { id, date, ...payload, load, updatedAt, isByStaff: false });
};

/** A slow reply must not bring back a version that a download has since replaced. */
const withAnswered = (records: Records, id: string, session: OwnSession | null): Records => {
  const known = find(records, id);
  return known && session && known.updatedAt > session.updatedAt
    ? records
    : withOwnSession(records, id, session);
};

const noticeFor = (write: PendingOwnSession, session: OwnSession | null): SaveNotice | null => {
  const { id, date, payload: ownSession } = write;
  if (!session) return { kind: "ownRemoved", id, date, ownSession };
  if (hasValues(session, { date, ...ownSession })) return null;
  return { kind: session.isByStaff ? "ownCorrected" : "superseded", id, date, ownSession };
};

/**
 * The server's version behind what a form showed. A form that showed one of this device's saves
 * follows whatever that save followed, since the new save may be sent in its place.
 */
export const versionBehind = (outbox: Outbox, sessionId: string, shown: string | null) => {
  for (const write of [...outbox.pending, ...outbox.delivered.map((kept) => kept.write)]) {
    if (write.table !== "ownSession" || write.sessionId !== sessionId) continue;
    if (write.updatedAt === shown) return write.basedOn;
  }
  return shown;
};

// A removal is for good, so no save takes its place.
const outdates = (write: PendingOwnSession, other: PendingOwnSession) =>
  write.sessionId === other.sessionId &&
  !other.isRemoval &&
  (write.isRemoval || write.updatedAt >= other.updatedAt);

export const ownSessionKind: WriteKind<PendingOwnSession> = {
  editedStamp: (records, { sessionId }) => find(records, sessionId)?.updatedAt,
  replacesPending: outdates,
  replacesDelivered: outdates,
  applyPending: (records, writes) => writes.reduce(withQueued, records),

  send: async (client, write) => {
    const { sessionId: id, date, payload, basedOn } = write;
    if (write.isRemoval) {
      await client.call("removeOwnSession", { params: { id }, body: queueFields(write) });
      return { notice: null, remember: (records) => withOwnSession(records, id, null) };
    }
    const { session } = await client.call("saveOwnSession", {
      params: { id },
      body: { date, ...payload, type: payload.type as SessionType, basedOn, ...queueFields(write) },
    });
    return {
      notice: noticeFor(write, session),
      remember: (records) => withAnswered(records, id, session),
    };
  },

  listed: ({ payload, isRemoval }) => ({ ownSession: payload, isRemoval }),
};
