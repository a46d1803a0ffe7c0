import { randomUUID } from "node:crypto";
import { MOST_REPLACED_SAVES } from "@athlete-monitor/domain/api/wellness";
import { DAY_MS } from "@athlete-monitor/domain/calendar";
import { NO_CONCERNS } from "@athlete-monitor/domain/concerns";
import { expect, test } from "vitest";
import { NotUnderstood } from "../../src/helpers/failures";
import { SET_ASIDE_PREFIX, isOthersCache, outboxKey } from "../../src/storage/keys";

import { RETRIES_PER_ROUND, retryDelay } from "../../src/sync/backoff";
import { NOTHING_SHOWN } from "../../src/sync/shownVersions";
import { MONDAY, TUESDAY, setUp } from "./setUp";
import { answers } from "./simulatedPhone";

test("after a try and five retries a write is parked, not dropped, and later ones go past it", async () => {
  const { server, phone, save, totals } = await setUp();
  phone.fate = (call) => (call.endsWith(MONDAY) ? "5xx" : "pass");
  await save(3);
  await expect.poll(() => phone.app.outbox().pending[0]?.attempts).toBe(1 + RETRIES_PER_ROUND);
  server.setClock(`${TUESDAY}T07:00:00Z`);
  await save(4);
  // Writes go in order, so a seventh try would have come before this one.
  await expect.poll(totals).toEqual({ [TUESDAY]: 20 });
  expect(phone.count(`PUT /wellness/${MONDAY}`)).toBe(6);

  phone.setNetwork("pass");
  await phone.app.sync.startRound();
  expect(await totals()).toEqual({ [MONDAY]: 15, [TUESDAY]: 20 });
});

test("a write whose answer cannot be understood stays queued, and so does the sign-in", async () => {
  const { server, phone, save, totals, drained } = await setUp();
  // An hour on, the token has expired, so the refresh is not understood either.
  server.setClock(`${MONDAY}T08:30:00Z`);
  phone.setNetwork("newerServer", ["pass"]);
  await save(3);
  await expect.poll(() => phone.app.outbox().pending[0]?.attempts).toBe(1 + RETRIES_PER_ROUND);
  expect(phone.count("POST /auth/refresh")).toBe(1);
  await expect(phone.app.askWhoIAm()).rejects.toThrow(NotUnderstood);
  expect(phone.reports).toEqual([]);

  phone.setNetwork("pass");
  await phone.app.sync.startRound();
  await drained();
  expect(phone.app.outbox().notices).toEqual([]);
  expect(await totals()).toEqual({ [MONDAY]: 15 });
});

test("the wait doubles with each failure, and is never the same on two phones", () => {
  const delays = [1, 2, 3, 4, 5].map(retryDelay);
  delays.forEach((delay, index) => {
    expect(delay).toBeGreaterThanOrEqual(500 * 2 ** index);
    expect(delay).toBeLessThanOrEqual(1000 * 2 ** index);
  });
  expect(retryDelay(1)).not.toBe(delays[0]);
});

test("a save tries at once, even during a backoff", async () => {
  const { server, phone, save, totals } = await setUp();
  phone.retryDelayMs = DAY_MS;
  phone.setNetwork("pass", ["lostRequest"]);
  await save(3);
  await expect.poll(() => phone.app.outbox().pending[0]?.attempts).toBe(1);
  server.setClock(`${TUESDAY}T07:00:00Z`);
  await save(4);
  await expect.poll(totals).toEqual({ [MONDAY]: 15, [TUESDAY]: 20 });
});

test("an edit replaces a queued write, and survives the answer to one in flight", async () => {
  const { phone, save, totals, drained } = await setUp();
  phone.retryDelayMs = DAY_MS;
  phone.setNetwork("lostRequest");
  await save(1);
  await save(2);
  expect(phone.app.outbox().pending).toMatchObject([{ payload: { mood: 2 } }]);

  let edit: Promise<void> | undefined;
  phone.fate = () => {
    edit ??= save(5);
    return "slow";
  };
  await phone.app.sync.startRound();
  await edit;
  await drained();
  expect(await totals()).toEqual({ [MONDAY]: 25 });
  expect(phone.app.outbox().notices).toEqual([]);
});

test("three calls that get 401 together share one refresh", async () => {
  const { server, phone } = await setUp();
  server.setClock(`${MONDAY}T09:00:00Z`);
  const calls = await Promise.all([1, 2, 3].map(phone.app.askWhoIAm));
  expect(calls.map(({ role }) => role)).toEqual(["athlete", "athlete", "athlete"]);
  expect(phone.count("POST /auth/refresh")).toBe(1);
});

test("a refresh whose reply is lost signs nobody out", async () => {
  const { server, phone, save, totals } = await setUp();
  server.setClock(`${MONDAY}T09:00:00Z`);
  phone.setNetwork("pass", ["pass", "lostReply"]);
  await save(3);
  await expect.poll(totals).toEqual({ [MONDAY]: 15 });
  expect(phone.reports).toEqual([]);
});

test.each(["portal", "proxy403", "5xx"] as const)(
  "an answer from a %s is not the server's",
  async (fate) => {
    const { phone, save } = await setUp();
    phone.setNetwork(fate);
    await save(3);
    await expect.poll(() => phone.app.outbox().pending[0]?.attempts).toBe(6);
    expect(phone.app.outbox().notices).toEqual([]);
  },
);

test("the older of two phones' saves loses, and that phone shows the winner and says so", async () => {
  const { server, phone, addPhone, save, totals, drained } = await setUp();
  const other = await addPhone();
  phone.setNetwork("lostRequest");
  await save(2);
  server.setClock(`${MONDAY}T07:05:00Z`);
  await save(4, other);
  await drained(other);

  phone.setNetwork("pass");
  await phone.app.sync.startRound();
  expect(await totals()).toEqual({ [MONDAY]: 20 });
  expect(phone.app.records().entries).toMatchObject([{ total: 20 }]);
  expect(phone.app.outbox().notices).toMatchObject([
    { kind: "superseded", date: MONDAY, answers: { sleep: 2, mood: 2 } },
  ]);
});

const HURT = { ...answers(3, "Dizzy"), painAreas: ["head"], canTrain: "no" };

test("a save whose form did not show a queued one leaves it in the queue, and both add up", async () => {
  const { team, phone, drained } = await setUp();
  phone.setNetwork("lostRequest");
  await phone.app.save(HURT);
  await phone.app.sync.saveCheckIn(team, answers(4), NOTHING_SHOWN);
  const both = [{ total: 20, painAreas: ["head"], canTrain: "no", comment: "Dizzy" }];
  expect(phone.app.outbox().pending).toHaveLength(2);
  expect(phone.app.records().entries).toMatchObject(both);

  phone.setNetwork("pass");
  await phone.app.sync.startRound();
  await drained();
  expect(phone.app.records().entries).toMatchObject(both);
  expect(phone.app.outbox().notices.map(({ kind, ...rest }) => [kind, rest["answers"]])).toEqual([
    ["merged", { painAreas: ["head"], canTrain: "no", comment: "Dizzy" }],
  ]);
});

test("a waiting save's pain is shown beside a newer entry, so an edit cannot blank it unseen", async () => {
  const { server, phone, addPhone, save, drained } = await setUp();
  const other = await addPhone();
  phone.fate = (call) => (call.startsWith("PUT") ? "5xx" : "pass");
  await phone.app.save(HURT);
  server.setClock(`${MONDAY}T07:05:00Z`);
  await save(4, other);
  await drained(other);
  await phone.app.download();
  expect(phone.app.records().entries).toMatchObject([{ total: 20, painAreas: ["head"] }]);
});

test("edits made offline take back what their forms showed, even a save whose reply was lost", async () => {
  const { phone, drained } = await setUp();
  await phone.app.save(HURT);
  await drained();
  const basedOn = phone.app.records().entries[0]!.updatedAt;
  phone.setNetwork("lostRequest", ["lostReply"]);
  await phone.app.save({ ...HURT, ill: true });
  await expect.poll(() => phone.app.outbox().pending[0]?.attempts).toBeGreaterThan(0);
  const replaces = [phone.app.outbox().pending[0]!.updatedAt];
  await phone.app.save(answers(4));
  expect(phone.app.outbox().pending).toMatchObject([{ shown: { basedOn, replaces } }]);

  phone.setNetwork("pass");
  await phone.app.sync.startRound();
  await drained();
  expect(phone.app.records().entries).toMatchObject([answers(4)]);
  expect(phone.app.outbox().notices).toEqual([]);
});

test("more offline edits than the API lets a save name still arrive", async () => {
  const { phone, save, totals } = await setUp();
  phone.setNetwork("lostRequest");
  for (let edit = 0; edit < MOST_REPLACED_SAVES + 2; edit += 1) await save(2);
  await save(4);
  expect(phone.app.outbox().pending).toHaveLength(1);
  phone.setNetwork("pass");
  await phone.app.sync.startRound();
  await expect.poll(totals).toEqual({ [MONDAY]: 20 });
});

test.each([
  { version: 1, pain: { painArea: "Wrist" }, more: {} },
  { version: 2, pain: { ...NO_CONCERNS, painWords: "Wrist" }, more: { sight: NOTHING_SHOWN } },
])("a queue that was stored as version $version arrives whole", async ({ version, pain, more }) => {
  const { team, phone, totals, drained } = await setUp();
  await phone.app.kill();
  const scores = { sleep: 4, fatigue: 4, soreness: 4, stress: 4, mood: 4, sleepHours: 8 };
  const write = {
    id: randomUUID(),
    teamId: team.id,
    table: "wellness",
    date: MONDAY,
    updatedAt: `${MONDAY}T06:00:00.000Z`,
    attempts: 0,
    payload: { ...scores, ...pain, comment: "Fell" },
    ...more,
  };
  const stored = { version, data: { pending: [write], setbacks: [] } };
  await phone.files.write(outboxKey(phone.owner), JSON.stringify(stored));

  await phone.restart();
  await phone.app.sync.startRound();
  await drained();
  expect(await totals()).toEqual({ [MONDAY]: 20 });
  expect(phone.app.records().entries).toMatchObject([{ painWords: "Wrist", comment: "Fell" }]);
  expect(phone.reports).toEqual([]);
});

test("an error that stopped the sending is taken back once the sending goes on", async () => {
  const { phone } = await setUp();
  phone.isDiskClosed = () => true;
  await phone.app.sync.startRound();
  expect(phone).toMatchObject({
    reports: [expect.stringContaining("storage failed")],
    recovered: [],
  });
  phone.isDiskClosed = () => false;
  await phone.app.sync.startRound();
  expect(phone.recovered).toEqual(phone.reports);
});

test("a write that waited too long is shown as not sent, with its answers", async () => {
  const { server, phone, save } = await setUp();
  phone.setNetwork("lostRequest");
  await save(2);
  server.setClock(new Date(server.now() + 29 * DAY_MS).toISOString());
  phone.setNetwork("pass");
  await phone.app.sync.startRound();
  expect(phone.app.outbox()).toMatchObject({
    pending: [],
    notices: [{ kind: "refused", code: "edit_window_closed", write: { payload: answers(2) } }],
  });
});

test("a removed athlete's write is dropped with a message and without its answers", async () => {
  const { coach, athlete, phone, save, drained } = await setUp();
  await coach.ok("DELETE", `/members/${athlete.id}`);
  await save(2);
  await drained();
  expect(phone.app.outbox().notices).toEqual([
    { kind: "dropped", id: expect.any(String), date: MONDAY },
  ]);
});

test("a save that the disk refuses fails, and does not look saved", async () => {
  const { phone, save } = await setUp();
  phone.isDiskFull = true;
  await expect(save(3)).rejects.toThrow("The disk is full");
  expect(phone.app.records().entries).toEqual([]);
  expect(phone.count("PUT")).toBe(0);
});

test("one unreadable write costs only itself: the rest is sent, and the queue's text set aside", async () => {
  const { server, phone, save, totals } = await setUp();
  phone.setNetwork("lostRequest");
  phone.retryDelayMs = DAY_MS;
  await save(3);
  server.setClock(`${TUESDAY}T07:00:00Z`);
  await save(4);
  await phone.app.kill();
  const key = outboxKey(phone.owner);
  const text = (await phone.files.read(key)).replace('"mood":3', '"mood":"three"');
  await phone.files.write(key, text);

  await phone.restart();
  phone.setNetwork("pass");
  await phone.app.sync.startRound();
  expect(await totals()).toEqual({ [TUESDAY]: 20 });
  const setAside = (await phone.files.keys()).filter((name) => name.startsWith(SET_ASIDE_PREFIX));
  expect(await Promise.all(setAside.map(phone.files.read))).toEqual([text]);
  expect(phone.reports).toEqual(["set aside"]);
});

test("answers beyond the API's limits are shown as not sent, and set nothing aside", async () => {
  const { phone, drained } = await setUp();
  const tooLong = answers(3, "x".repeat(1000));
  await phone.app.save(tooLong);
  await drained();
  expect(phone.app.outbox().notices).toMatchObject([{ write: { payload: tooLong } }]);
  expect(phone.reports).toEqual([]);
});

test("a wipe takes other users' caches and their unreadable copies, and never a queue", () => {
  const keys = [
    "cache/a/draft",
    "cache/b/draft",
    "setAside/cache/b/draft/1",
    "outbox/b",
    "setAside/outbox/b/1",
  ];
  expect(keys.filter((key) => !isOthersCache(key, "cache/a/"))).toEqual([
    "cache/a/draft",
    "outbox/b",
    "setAside/outbox/b/1",
  ]);
  expect(keys.filter((key) => !isOthersCache(key, null))).toEqual([
    "outbox/b",
    "setAside/outbox/b/1",
  ]);
});
