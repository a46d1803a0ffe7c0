import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createStore } from "jotai/vanilla";
import { isReachableAtom } from "../../src/api/connectionStatus";
import { createTransport } from "../../src/api/transport";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("a newer trial stops an older one but never an import, which may take minutes", async () => {
  const store = createStore();
  const signals: AbortSignal[] = [];
  const { call } = createTransport({
    serverUrl: "http://127.0.0.1",
    phoneNow: Date.now,
    status: { store },
    fetch: (_, { signal }) => {
      signals.push(signal);
      return new Promise((_, reject) => signal.addEventListener("abort", reject));
    },
  });
  const outcomes = Promise.allSettled([
    call("importHistory", { body: { file: "" } }),
    call("inspectImport", { body: { file: "" } }),
    call("importHistory", { body: { file: "", dryRun: true } }),
  ]);
  await vi.advanceTimersByTimeAsync(120_000);
  expect(signals.map(({ aborted }) => aborted)).toEqual([false, true, false]);
  expect(store.get(isReachableAtom)).toBe(true);

  await vi.runAllTimersAsync();
  await outcomes;
  expect(store.get(isReachableAtom)).toBe(false);
});
