import type { PushKind } from "@athlete-monitor/domain/pushMessages";
import type { Device } from "./devices";

export interface Push {
  device: Device;
  kind: PushKind;
  /** The push service drops it, undelivered, at this instant. */
  expiresAt: number;
}

export interface Outcome {
  /**
   * `later`: certainly not taken, so it can be sent again. `failed`: refused for good, or perhaps
   * taken with no answer. `gone`: the device will never be reached at this address.
   */
  result: "sent" | "gone" | "later" | "failed";
  /** For the log, so it names neither the device nor its user. */
  reason: string;
}

export interface Channel {
  send: (push: Push) => Promise<Outcome>;
  close: () => void;
}

export const resultOfStatus = (status: number): Outcome["result"] => {
  if (status >= 200 && status < 300) return "sent";
  if (status === 410) return "gone";
  return status === 429 || status >= 500 ? "later" : "failed";
};
