import { EventEmitter } from "node:events";

/** Events carry ids and never data, and are published after their transaction has committed. */
export type LiveEvent =
  /** Something to fetch again. The team's staff hear of it, and the one athlete if named. */
  | { kind: "changed"; teamId: string; athleteId?: string }
  /** A user's sign-ins or membership changed, so their streams check whether they may go on. */
  | { kind: "access"; userId: string };

type Topic = `${"staff" | "athlete" | "access"} ${string}`;

/** Passes events to the streams that this server holds. */
export class LiveEvents {
  readonly #topics = new EventEmitter().setMaxListeners(0);

  publish(event: LiveEvent): void {
    if (event.kind === "access") {
      this.#emit(`access ${event.userId}`);
      return;
    }
    this.#emit(`staff ${event.teamId}`);
    if (event.athleteId) this.#emit(`athlete ${event.teamId} ${event.athleteId}`);
  }

  /** Returns what ends the subscription. */
  subscribe(topic: Topic, listener: () => void): () => void {
    this.#topics.on(topic, listener);
    return () => this.#topics.off(topic, listener);
  }

  #emit(topic: Topic) {
    this.#topics.emit(topic);
  }
}
