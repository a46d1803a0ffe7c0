import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createRepeater } from "../../src/api/repeats";
import { createUnconfirmedWrites } from "../../src/api/unconfirmedWrites";
import { Refusal, Unreachable } from "../../src/helpers/failures";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const LOST = new Unreachable();
const refusal = (status: number, code: string) => new Refusal(status, { code, message: code });
const makeRole = (role: string) => ["changeRole", { params: { userId: "1" }, body: { role } }];
const NOTE = ["addNote", { params: { id: "1" }, body: { text: "Rest" } }];
const MARK = ["markCard", { params: { id: "2" }, body: { version: "1" } }];
const QUEUED = ["saveCheckIn", { params: { date: "2026-03-09" }, body: { writeId: "1" } }];

/** Gives a way to make a call whose every try ends in `failure`, which tells what was sent. */
const start = () => {
  const unconfirmed = createUnconfirmedWrites();
  return async ([name, request]: unknown[], failure?: Error, takesMs = 0) => {
    const tries: { key?: string; request: unknown }[] = [];
    const { call } = createRepeater(unconfirmed, (key) => async (_, sent) => {
      tries.push({ key, request: sent });
      vi.advanceTimersByTime(takesMs);
      if (failure) throw failure;
      return "answer";
    });
    const outcome = call(name, request).catch((error: unknown) => error);
    await vi.runAllTimersAsync();
    expect(await outcome).toBe(failure ?? "answer");
    expect(new Set(tries.map(({ key }) => key)).size).toBe(1);
    return { ...tries[0], count: tries.length };
  };
};

test("only a write that got no answer is tried again, and not for long", async () => {
  const make = start();
  expect(await make(NOTE, LOST)).toMatchObject({ count: 3, key: expect.any(String) });
  expect(await make(NOTE, LOST, 10_000)).toMatchObject({ count: 2 });
  expect(await make(NOTE, refusal(429, "insight_limit"))).toMatchObject({ count: 1 });
  expect(await make(["me"], LOST)).toMatchObject({ count: 1, key: undefined });
  expect(await make(QUEUED, LOST)).toMatchObject({ count: 1, key: undefined });
});

test("a request keeps its key until it is answered, whatever is done elsewhere meanwhile", async () => {
  const make = start();
  const { key } = await make(NOTE, LOST);
  await make(QUEUED, LOST);
  await make(MARK);
  expect((await make(NOTE, refusal(429, "rate_limited"))).key).toBe(key);
  expect((await make(NOTE)).key).toBe(key);
  expect((await make(NOTE)).key).not.toBe(key);
});

test("a trial of an import is sent once with no key, and leaves a lost import its key", async () => {
  const make = start();
  const IMPORT = ["importHistory", { body: { file: "YQ==" } }];
  const PREVIEW = ["importHistory", { body: { file: "YQ==", dryRun: true } }];
  const { key } = await make(IMPORT, LOST);
  for (const trial of [PREVIEW, ["inspectImport", { body: { file: "YQ==" } }]]) {
    expect(await make(trial, LOST)).toMatchObject({ count: 1, key: undefined });
    await make(trial);
  }
  expect((await make(IMPORT)).key).toBe(key);
});

test.for([
  { first: makeRole("staff"), between: makeRole("athlete") },
  { first: makeRole("staff"), between: makeRole("athlete"), failure: LOST },
  { first: NOTE, between: ["deleteNote", { params: { id: "3" } }] },
  { first: ["requestDeletion", { body: { scope: "my_data" } }], between: QUEUED },
])("$first.0 acts again after $between.0", async ({ first, between, failure }) => {
  const make = start();
  const { key } = await make(first, LOST);
  await make(between, failure);
  expect((await make(first)).key).not.toBe(key);
});

test("a key outlasts an outage, but not five minutes back in touch", async () => {
  const make = start();
  const { key } = await make(NOTE, LOST);
  vi.advanceTimersByTime(30 * 60_000);
  expect((await make(NOTE, LOST)).key).toBe(key);
  await make(["me"]);
  vi.advanceTimersByTime(5 * 60_000);
  expect((await make(NOTE)).key).not.toBe(key);
});

test("a repeat with a fresh stamp sends the first request", async () => {
  const make = start();
  const rate = (updatedAt: string) => [
    "saveRating",
    { params: { id: "1" }, body: { rpe: 7, updatedAt } },
  ];
  const { key, request } = await make(rate("07:00"), LOST);
  expect(await make(rate("07:01"))).toMatchObject({ key, request });
});
