import { vi } from "vitest";
import { WAIT_LIMIT_MS } from "./waitLimit";

/** `vi.waitUntil`, whose 1 s default no setting can change. */
export const waitUntil = <Value>(condition: () => Value | Promise<Value>) =>
  vi.waitUntil(condition, { timeout: WAIT_LIMIT_MS, interval: 10 });
