import type { Outbox, PendingWrite, SaveNotice } from "../storage/formats/outbox";
import { withoutErased } from "./staff/sessionNotices";
import { kindOf, replaces } from "./writeKinds/writeKinds";

export const EMPTY_OUTBOX: Outbox = {
  pending: [],
  notices: [],
  delivered: [],
  resentDates: [],
  dataDeletedAt: null,
  teamErasedAt: null,
};

/**
 * A newer edit takes the place of a waiting one. It has an id of its own, so a request that is
 * already in flight runs to its end and cannot take the newer edit out with it.
 */
export const withWrite = (outbox: Outbox, write: PendingWrite): Outbox => ({
  ...outbox,
  pending: [...outbox.pending.filter((other) => !replaces("replacesPending", write, other)), write],
});

export const withFailedAttempt = (outbox: Outbox, id: string): Outbox => ({
  ...outbox,
  pending: outbox.pending.map((write) =>
    write.id === id ? { ...write, attempts: write.attempts + 1 } : write,
  ),
});

/** An athlete whom the server no longer has in a session may be the one who deleted their data. */
const asKept = (notice: SaveNotice, { teamErasedAt }: Outbox): SaveNotice =>
  notice.kind === "session" && (notice.reason === "athleteGone" || notice.reason === "sessionGone")
    ? withoutErased(notice, teamErasedAt)
    : notice;

const withNotice = (outbox: Outbox, notice: SaveNotice): Outbox => ({
  ...outbox,
  notices: [...withoutNotices(outbox, [notice.id]).notices, asKept(notice, outbox)],
});

/** If a later save won, the athlete was told when the write first arrived. Only a refusal is news. */
const withResendAnswer = (
  outbox: Outbox,
  write: PendingWrite,
  notice: SaveNotice | null,
): Outbox => {
  if (!notice || notice.kind === "superseded" || notice.kind === "merged") {
    return { ...outbox, resentDates: [...new Set([...outbox.resentDates, write.date])] };
  }
  const ownNotice = notice.kind === "dropped" ? kindOf(write).forbiddenResendNotice?.(write) : null;
  return withNotice(outbox, ownNotice ?? notice);
};

/** The server has answered. A write that was replaced meanwhile needs no report. */
export const withAnswer = (outbox: Outbox, id: string, notice: SaveNotice | null): Outbox => {
  const write = outbox.pending.find((waiting) => waiting.id === id);
  if (!write) return outbox;
  const rest = { ...outbox, pending: outbox.pending.filter((other) => other !== write) };
  if (write.isResend) return withResendAnswer(rest, write, notice);
  return notice ? withNotice(rest, notice) : rest;
};

/** How many saves the server has not taken: those that wait, and those that it refused. */
export const countUnsent = ({ pending, notices }: Outbox): number =>
  pending.length +
  notices.filter((notice) => notice.kind === "refused" || "refusal" in notice).length;

export const withoutNotices = (outbox: Outbox, ids: string[]): Outbox => ({
  ...outbox,
  notices: outbox.notices.filter(({ id }) => !ids.includes(id)),
});
