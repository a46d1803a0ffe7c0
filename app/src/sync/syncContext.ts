import type { PitchSide } from "@athlete-monitor/domain/api/sessions";
import type { Client } from "../api/client";
import type { Draft } from "../storage/formats/draft";
import type { Outbox } from "../storage/formats/outbox";
import type { Records } from "../storage/formats/records";
import type { Owner } from "../storage/keys";
import type { Storage, Stored } from "../storage/stored";

/** One user's stored data and their way to the server, which all parts of the sync work on. */
export interface SyncContext {
  storage: Storage;
  client: Client;
  owner: Owner;
  /** Null without a team. What is queued is then still sent, and the server decides. */
  teamId: string | null;
  outbox: Stored<Outbox>;
  records: Stored<Records>;
  /** Null for an athlete, and for staff until the first download. */
  pitchSide: Stored<PitchSide | null>;
  draft: Stored<Draft | null>;
  /** The server's time. */
  now: () => number;
}
