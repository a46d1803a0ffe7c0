import { EventEmitter } from "node:events";
import type { Peers } from "../db/database";

/** Events carry ids and never data, and are published after their transaction has committed. */
export type LiveEvent =
  /** Something to fetch again. The team's staff hear of it, and the one athlete if named. */
  | { kind: "changed"; teamId: string; athleteId?: string }
  /** A user's sign-ins or membership changed, so their streams check whether they may go on. */
  | { kind: "access"; userId: string };

type Topic = `${"staff" | "athlete" | "access"} ${string}`;

const topicsOf = (event: LiveEvent): Topic[] => {
  if (event.kind === "access") return [`access ${event.userId}`];
  const staff = `staff ${event.teamId}` as const;
  return event.athleteId ? [staff, `athlete ${event.teamId} ${event.athleteId}`] : [staff];
};

/** Passes events to the streams that this server holds, and to the other servers for theirs. */
export class LiveEvents {
  readonly #topics = new EventEmitter().setMaxListeners(0);
  readonly #peers: Peers | undefined;

  constructor(peers?: Peers) {
    this.#peers = peers;
    // After a gap nobody knows what was missed, so every client fetches again.
    peers?.onMessage((topic) => this.#emit(topic === null ? this.#topics.eventNames() : [topic]));
  }

  publish(event: LiveEvent): void {
    const topics = topicsOf(event);
    this.#emit(topics);
    for (const topic of topics) this.#peers?.tell(topic);
  }

  /** Returns what ends the subscription. */
  subscribe(topic: Topic, listener: () => void): () => void {
    this.#topics.on(topic, listener);
    return () => this.#topics.off(topic, listener);
  }

  #emit(topics: (string | symbol)[]) {
    for (const topic of topics) this.#topics.emit(topic);
  }
}
