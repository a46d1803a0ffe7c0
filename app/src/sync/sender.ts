import { atom } from "jotai/vanilla";
import { Refusal, SignedOut, isForbidden, isTransient } from "../helpers/failures";
import type { Outbox, PendingWrite, SaveNotice } from "../storage/formats/outbox";
import { outboxKey } from "../storage/keys";
import { PARKED_MS, RETRIES_PER_ROUND } from "./backoff";
import { isDeletedUpTo } from "./deleted";
import { withDelivered } from "./delivered";
import { withAnswer, withFailedAttempt } from "./outbox";
import { requeueLost } from "./resend";
import type { SyncContext } from "./syncContext";
import { kindOf, needsAny } from "./writeKinds/writeKinds";

const noticeOfRefusal = (write: PendingWrite, { status, code, message }: Refusal): SaveNotice =>
  status === 403
    ? { kind: "dropped", id: write.id, date: write.date }
    : { kind: "refused", id: write.id, code, message, write };

/**
 * Sends the outbox in order, one write at a time. A write leaves the queue only when the server
 * itself has answered it. A round is a first try and its retries. A write that fails a whole round
 * is parked for a while, so that later writes can go past it, except those that need it.
 */
export const createSender = (context: SyncContext, retryDelay: (failures: number) => number) => {
  const { storage, client, owner, outbox, records, now } = context;
  /** Why the latest try must be made again, or null if it need not be. */
  const failureAtom = atom<unknown>(null);
  /** An error that stopped the sending and was shown to the user, such as a full disk's. */
  let reported: unknown;
  let keepsDelivered = true;
  /** How often each write has failed in its current round. */
  const failures = new Map<string, number>();
  const nextRounds = new Map<string, ReturnType<typeof setTimeout>>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let waitingPass: Promise<void> | undefined;
  /** Set while a new write is on its way to the disk. */
  let adding: Promise<Outbox> | undefined;

  const isParked = ({ id }: PendingWrite) => (failures.get(id) ?? 0) > RETRIES_PER_ROUND;

  // Each write has its own timer. If all rounds started together, a later write might never be tried.
  const park = ({ id }: PendingWrite) => {
    const nextRound = () => {
      nextRounds.delete(id);
      failures.delete(id);
      void send();
    };
    nextRounds.set(id, setTimeout(nextRound, PARKED_MS));
  };

  const cancelNextRounds = () => {
    for (const timer of nextRounds.values()) clearTimeout(timer);
    nextRounds.clear();
  };

  const deliver = async (write: PendingWrite) => {
    const { notice, remember } = await kindOf(write).send(client, write);
    if (isDeletedUpTo(outbox.get(), write.updatedAt)) return null;
    // The records get the row before the write leaves the queue, so the screen never lacks both.
    await records.update((current) => ({ ...remember(current), revision: current.revision + 1 }));
    await outbox.update((current) =>
      keepsDelivered ? withDelivered(current, write, now()) : current,
    );
    return notice;
  };

  /** A restore may have lost a write that this one needs. If so, that one is queued again first. */
  const waitsForResend = async (write: PendingWrite) => {
    const delivered = outbox.get().delivered.map((kept) => kept.write);
    if (needsAny(write, delivered)) {
      await requeueLost(context).catch((error: unknown) => {
        if (!isForbidden(error)) throw error;
      });
    }
    return needsAny(write, outbox.get().pending);
  };

  const answerTo = async (write: PendingWrite): Promise<SaveNotice | null | "heldBack"> => {
    try {
      return await deliver(write);
    } catch (error) {
      if (!(error instanceof Refusal) || isTransient(error)) throw error;
      const explained = await kindOf(write).explainRefusal?.(client, write, error);
      // This is asked last, so that a restore cannot come between it and the explanation.
      if (isForbidden(error) && (await waitsForResend(write))) return "heldBack";
      return explained ?? noticeOfRefusal(write, error);
    }
  };

  /** Resolves with whether the server has answered, so that the queue can go on at once. */
  const attempt = async (write: PendingWrite) => {
    let notice: Awaited<ReturnType<typeof answerTo>>;
    try {
      notice = await answerTo(write);
    } catch (error) {
      if (!isTransient(error)) throw error;
      storage.store.set(failureAtom, error);
      return false;
    }
    storage.store.set(failureAtom, null);
    if (notice === "heldBack") return true;
    await outbox.update((current) => withAnswer(current, write.id, notice));
    return true;
  };

  // A new write is sent without reading the disk again, or it would wait for the screen to be drawn.
  const readOutbox = () => adding?.catch(outbox.load) ?? outbox.load();

  /** Ends when nothing is left to try now: all is answered, parked, or behind a backoff. */
  const pass = async () => {
    waitingPass = undefined;
    clearTimeout(retryTimer);
    while (!isStopped) {
      const { pending } = await readOutbox();
      const write = pending.find((waiting) => !isParked(waiting) && !needsAny(waiting, pending));
      if (!write || isStopped) return;
      if (await attempt(write)) continue;
      const count = (failures.get(write.id) ?? 0) + 1;
      failures.set(write.id, count);
      if (isParked(write) && !isStopped) park(write);
      await outbox.update((current) => withFailedAttempt(current, write.id));
      if (isParked(write) || isStopped) continue;
      retryTimer = setTimeout(() => void send(), retryDelay(count));
      return;
    }
  };

  // The lock keeps other tabs from sending at the same time.
  const inTurn = (work: () => Promise<void>) =>
    storage.disk.exclusive(`send/${outboxKey(owner)}`, work);

  const passAlone = async () => {
    await inTurn(pass);
    if (reported) storage.onRecovered(reported);
    reported = undefined;
  };

  /** Tries now, without waiting for a backoff. Never rejects: whatever failed is still queued. */
  const send = (): Promise<void> =>
    (waitingPass ??= passAlone().catch((error: unknown) => {
      if (error instanceof SignedOut) return;
      reported = error;
      storage.onError(error);
      // The disk failed, say, and may work again.
      clearTimeout(retryTimer);
      if (!isStopped) retryTimer = setTimeout(() => void send(), PARKED_MS);
    }));

  return {
    failureAtom,
    send,
    /** Resolves once the change is on the disk, and sends from that moment. */
    add: async (change: (current: Outbox) => Outbox) => {
      const added = outbox.update(change).finally(() => {
        if (adding === added) adding = undefined;
      });
      adding = added;
      void send();
      await added;
    },
    /** Resolves once whatever was on its way has been answered, or has failed. */
    finishSending: () => inTurn(() => Promise.resolve()),
    /** Gives every write, parked ones too, a first try and its retries again. */
    startRound: () => {
      failures.clear();
      cancelNextRounds();
      return send();
    },
    /** For a sign-out, after which not even a write that is still in flight may leave a copy. */
    stopKeepingDelivered: () => {
      keepsDelivered = false;
    },
    stop: () => {
      isStopped = true;
      cancelNextRounds();
      clearTimeout(retryTimer);
    },
  };
};

export type Sender = ReturnType<typeof createSender>;
