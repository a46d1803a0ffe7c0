import { EventEmitter } from "node:events";
import type { Peers } from "../db/database";

/** Events carry ids and never data, and are published after their transaction has committed. */
export type LiveEvent =
  /** Something to fetch again. The team's staff hear of it, and the one athlete if named. */
  | { kind: "changed"; teamId: string; athleteId?: string }
  /** The team itself changed. All its members hear of it. */
  | { kind: "team"; teamId: string }
  /** A member's records were deleted, so the copies that the team's staff hold must go too. */
  | { kind: "erased"; teamId: string }
  /** A user's sign-ins or membership changed, so their streams check whether they may go on. */
  | { kind: "access"; userId: string };

type Topic = `${"staff" | "athlete" | "team" | "erased" | "access"} ${string}`;

/** A topic, and after a slash the athlete whom the event is about. */
const messagesOf = (event: LiveEvent): string[] => {
  if (event.kind === "access") return [`access ${event.userId}`];
  if (event.kind === "team") return [`team ${event.teamId}`, `staff ${event.teamId}`];
  if (event.kind === "erased") return [`erased ${event.teamId}`];
  const { teamId, athleteId } = event;
  return athleteId
    ? [`staff ${teamId}/${athleteId}`, `athlete ${teamId} ${athleteId}`]
    : [`staff ${teamId}`];
};

/** Passes events to the streams that this server holds, and to the other servers for theirs. */
export class LiveEvents {
  readonly #topics = new EventEmitter().setMaxListeners(0);
  readonly #peers: Peers | undefined;

  constructor(peers?: Peers) {
    this.#peers = peers;
    // After a gap nobody knows what was missed, so every client fetches again.
    peers?.onMessage((message) =>
      this.#emit(message === null ? this.#topics.eventNames().map(String) : [message]),
    );
  }

  publish(event: LiveEvent): void {
    const messages = messagesOf(event);
    this.#emit(messages);
    for (const message of messages) this.#peers?.tell(message);
  }

  /** Returns what ends the subscription. */
  subscribe(topic: Topic, listener: (athleteId?: string) => void): () => void {
    this.#topics.on(topic, listener);
    return () => this.#topics.off(topic, listener);
  }

  #emit(messages: string[]) {
    for (const message of messages) {
      const [topic = "", athleteId] = message.split("/");
      this.#topics.emit(topic, athleteId);
    }
  }
}
