import { Refusal, SignedOut, isTransient } from "../helpers/failures";
import type { Outbox, PendingWrite, Setback } from "../storage/formats/outbox";
import type { Stored } from "../storage/stored";
import { PARKED_MS, RETRIES_PER_ROUND } from "./backoff";
import { withAnswer, withFailedAttempt } from "./outbox";

interface SenderOptions {
  outbox: Stored<Outbox>;
  /** Resolves with how the server's copy differs from this write, if it does. */
  deliver: (write: PendingWrite) => Promise<Setback | null>;
  /** Keeps other tabs from sending at the same time. */
  exclusive: (work: () => Promise<void>) => Promise<void>;
  retryDelay: (failures: number) => number;
  /** After each try: why it must be made again, or null if it need not be. */
  onTried: (failure: unknown) => void;
  onError: (error: unknown) => void;
}

const setbackFor = (write: PendingWrite, { status, code, message }: Refusal): Setback =>
  status === 403
    ? { kind: "dropped", id: write.id, date: write.date }
    : { kind: "refused", id: write.id, code, message, write };

/** Sends the outbox in order, one write at a time. A write leaves only on the server's own answer. */
export const createSender = ({
  outbox,
  deliver,
  exclusive,
  retryDelay,
  onTried,
  onError,
}: SenderOptions) => {
  /** Failures in this round. A write that has used up its retries is parked until the next. */
  const failures = new Map<string, number>();
  const nextRounds = new Map<string, ReturnType<typeof setTimeout>>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let waitingPass: Promise<void> | undefined;
  /** Set while a new write is on its way to the disk. */
  let adding: Promise<Outbox> | undefined;

  const isParked = ({ id }: PendingWrite) => (failures.get(id) ?? 0) > RETRIES_PER_ROUND;

  // Each on its own timer: were all rounds to start anew, a later write might never get its turn.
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

  const attempt = async (write: PendingWrite) => {
    let setback: Setback | null;
    try {
      setback = await deliver(write);
    } catch (error) {
      if (isTransient(error)) {
        onTried(error);
        return false;
      }
      if (!(error instanceof Refusal)) throw error;
      setback = setbackFor(write, error);
    }
    onTried(null);
    await outbox.update((current) => withAnswer(current, write.id, setback));
    return true;
  };

  // Reading the disk again would put the request behind the drawing of the result.
  const readOutbox = () => adding?.catch(outbox.load) ?? outbox.load();

  /** Ends when nothing is left to try now: all is answered, parked, or behind a backoff. */
  const pass = async () => {
    waitingPass = undefined;
    clearTimeout(retryTimer);
    while (!isStopped) {
      const write = (await readOutbox()).pending.find((waiting) => !isParked(waiting));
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

  /** Tries now, without waiting for a backoff. Never rejects: whatever failed is still queued. */
  const send = (): Promise<void> =>
    (waitingPass ??= exclusive(pass).catch((error: unknown) => {
      if (error instanceof SignedOut) return;
      onError(error);
      // The disk failed, say, and may work again.
      clearTimeout(retryTimer);
      if (!isStopped) retryTimer = setTimeout(() => void send(), PARKED_MS);
    }));

  return {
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
    /** Gives every write, parked ones too, a first try and its retries again. */
    startRound: () => {
      failures.clear();
      cancelNextRounds();
      return send();
    },
    stop: () => {
      isStopped = true;
      cancelNextRounds();
      clearTimeout(retryTimer);
    },
  };
};
