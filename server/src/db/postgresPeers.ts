import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { setTimeout as pause } from "node:timers/promises";
import pg from "pg";
import type { Peers } from "./database";

const CHANNEL = "athlete_monitor";
const RECONNECT_MS = 1000;
/** A link that died without a word is found by asking it something this often. */
const PING_MS = 5000;
/** After one statement has told something, the next gathers messages for this long. */
const GATHER_MS = 10;
/** Tells the others that some of this server's messages may never have reached them. */
const GAP = "";

/** LISTEN and NOTIFY share one connection, so that one recovery covers what was lost either way. */
export class PostgresPeers implements Peers {
  readonly #config: pg.ClientConfig;
  readonly #sender = `${randomUUID()} `;
  readonly #events = new EventEmitter<{ message: [string | null] }>();
  readonly #unsent = new Set<string>();
  #client: pg.Client | undefined;
  #timer: NodeJS.Timeout | undefined;
  #isLinked = true;
  #isBusy = false;
  #isClosed = false;
  #work: Promise<void> = Promise.resolve();

  constructor(config: pg.ClientConfig) {
    this.#config = config;
  }

  async start(): Promise<void> {
    await this.#connect();
    this.#wake();
  }

  tell(message: string): void {
    // While the link is down nothing is kept, since the gap that follows stands for it all.
    if (!this.#client) return;
    this.#unsent.add(message);
    this.#wake();
  }

  onMessage(listener: (message: string | null) => void): void {
    this.#events.on("message", listener);
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    clearTimeout(this.#timer);
    await this.#work;
    await this.#client?.end();
  }

  async #connect() {
    const client = new pg.Client(this.#config);
    this.#client = client;
    // The next query fails as well, and that starts the recovery.
    client.on("error", () => this.#wake());
    client.on("notification", ({ payload = "" }) => {
      if (payload.startsWith(this.#sender)) return;
      const message = payload.slice(this.#sender.length);
      this.#events.emit("message", message === GAP ? null : message);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    return client;
  }

  #wake() {
    if (this.#isBusy || this.#isClosed) return;
    clearTimeout(this.#timer);
    this.#work = this.#sendAll();
  }

  /** One statement carries all that waits. With nothing waiting, it is the ping. */
  async #sendAll() {
    this.#isBusy = true;
    try {
      const client = this.#client ?? (await this.#recover());
      do {
        const payloads = [...this.#unsent].map((message) => this.#sender + message);
        this.#unsent.clear();
        await client.query("select pg_notify($1, payload) from unnest($2::text[]) payload", [
          CHANNEL,
          payloads,
        ]);
        if (payloads.length > 0) await pause(GATHER_MS);
      } while (this.#unsent.size > 0);
    } catch (error) {
      if (this.#isLinked) console.warn(`Lost the link to PostgreSQL: ${String(error)}`);
      this.#isLinked = false;
      void this.#client?.end();
      this.#client = undefined;
    }
    this.#isBusy = false;
    if (this.#isClosed) return;
    this.#timer = setTimeout(() => this.#wake(), this.#client ? PING_MS : RECONNECT_MS);
  }

  async #recover() {
    const client = await this.#connect();
    this.#isLinked = true;
    this.#unsent.add(GAP);
    this.#events.emit("message", null);
    return client;
  }
}
