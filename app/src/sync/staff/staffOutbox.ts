import type { Session } from "@athlete-monitor/domain/api/sessions";
import type {
  Delivered,
  Outbox,
  PendingWrite,
  SaveNotice,
  StaffWrite,
} from "../../storage/formats/outbox";

export const isStaffWrite = (write: PendingWrite): write is StaffWrite => "session" in write;

/**
 * Brings the delivered writes of a session into line with it, so that a resend cannot bring back a
 * session, an athlete or a rating that has been taken away. Null is a session that has gone.
 */
export const deliveredAfter = (
  kept: Delivered,
  id: string,
  session: Session | null,
): Delivered[] => {
  const { write } = kept;
  if (!isStaffWrite(write) || write.session.id !== id) return [kept];
  if (!session) return [];
  const { date, type, startTime, plannedMinutes, loads } = session;
  const facts = { date, session: { id, type, startTime } };
  if (write.table === "session") {
    const athletes = loads.map(({ athleteId, displayName }) => ({ athleteId, displayName }));
    return [{ ...kept, write: { ...write, ...facts, plannedMinutes, athletes } }];
  }
  const stands = loads.some((load) => load.id === write.loadId && load.status !== "pending");
  return stands ? [kept] : [];
};

/** After this device has changed or deleted a session. A deletion takes what still waits, too. */
export const withSessionChanged = (outbox: Outbox, id: string, session: Session | null): Outbox => {
  const isMoot = (write: PendingWrite) =>
    !session && isStaffWrite(write) && write.session.id === id;
  return {
    ...outbox,
    pending: outbox.pending.filter((write) => !isMoot(write)),
    delivered: outbox.delivered.flatMap((kept) => deliveredAfter(kept, id, session)),
  };
};

/** Someone who is no longer a team's staff keeps nothing of its athletes, and is told only how much was dropped. */
export const withoutFormerStaffWork = (outbox: Outbox, staffTeamId: string | null): Outbox => {
  const isFormer = (write: PendingWrite) => isStaffWrite(write) && write.teamId !== staffTeamId;
  const isOfFormer = (notice: SaveNotice) =>
    notice.kind === "session" && notice.teamId !== staffTeamId;
  const dropped = [...outbox.pending.filter(isFormer), ...outbox.notices.filter(isOfFormer)];
  const delivered = outbox.delivered.filter(({ write }) => !isFormer(write));
  const [first] = dropped;
  if (!first && delivered.length === outbox.delivered.length) return outbox;
  const told: SaveNotice[] = first
    ? [{ kind: "noLongerStaff", id: first.id, count: dropped.length }]
    : [];
  return {
    ...outbox,
    pending: outbox.pending.filter((write) => !isFormer(write)),
    notices: [...outbox.notices.filter((notice) => !isOfFormer(notice)), ...told],
    delivered,
  };
};
