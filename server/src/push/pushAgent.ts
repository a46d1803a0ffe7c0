import { Agent } from "node:https";

/** Keeps connections to the push services, and knows which errors came before anything was sent. */
export class PushAgent extends Agent {
  readonly connectionFailures = new WeakSet<Error>();

  constructor() {
    // An idle connection is closed before a service would close it under a message.
    super({ keepAlive: true, timeout: 4000 });
  }

  override createConnection(...args: Parameters<Agent["createConnection"]>) {
    const socket = super.createConnection(...args);
    const remember = (error: Error) => this.connectionFailures.add(error);
    socket?.once("error", remember).once("secureConnect", () => socket.off("error", remember));
    return socket;
  }
}
