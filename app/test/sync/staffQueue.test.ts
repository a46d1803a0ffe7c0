import { expect, onTestFinished, test, vi } from "vitest";
import { takeSnapshot } from "../../../server/test/support/snapshot";
import { startTestServer } from "../../../server/test/support/testServer";
import { MONDAY, TUESDAY } from "./setUp";
import { createPhone } from "./simulatedPhone";

const setUpStaff = async () => {
  const server = await startTestServer({ at: `${MONDAY}T17:00:00Z` });
  const { coach, team, athletes } = await server.createTeam("Europe/London", ["Ana", "Bia", "Cai"]);
  const helper = await server.join(coach, "Helper", "staff");
  const device = await createPhone(server, team, helper, { isStaff: true });
  onTestFinished(server.close);
  onTestFinished(device.close);
  await device.app.download();
  const shown = () => device.app.pitchSide()!.sessions[0]!;
  const athleteIds = athletes.map(({ id }) => id);
  const settle = async () => {
    device.setNetwork("pass");
    await expect
      .poll(() => device.app.sync.startRound().then(() => device.app.outbox().pending))
      .toEqual([]);
  };
  return {
    ...{ server, coach, helper, athletes, device, shown, settle },
    plan: () =>
      device.app.sync.saveSession(team, {
        date: MONDAY,
        type: "match",
        plannedMinutes: 60,
        athleteIds,
      }),
    rate: async (...indexes: number[]) => {
      for (const index of indexes) {
        const rating = { rpe: index + 5, minutes: 60 };
        await device.app.sync.saveStaffRating(team, shown(), shown().loads[index]!, rating);
      }
    },
    loadsOf: async (id: string) =>
      (await coach.ok("GET", `/sessions/${id}`)).loads.map(({ load }) => load),
    told: () =>
      device.app
        .outbox()
        .notices.map(({ reason, athletes: listed }) => [
          reason,
          ...listed.flatMap(({ displayName, rating }) => [displayName, rating?.rpe]),
        ]),
    hearOfErasure: async () =>
      device.app.sync.forgetErased((await coach.ok("GET", "/me")).teamErasedAt),
  };
};

test("a session made and rated offline survives a kill, and its ratings wait while it is parked", async () => {
  const { device, shown, plan, rate, settle, loadsOf, told } = await setUpStaff();
  const copy = await device.files.read("cache/pitchSide");
  device.setNetwork("lostRequest");
  const id = await plan();
  await rate(0, 1);
  await device.restart();
  expect(shown()).toMatchObject({
    isWaiting: true,
    loads: [
      { displayName: "Ana", load: 300, isWaiting: true },
      { displayName: "Bia", load: 360, isWaiting: true },
      { displayName: "Cai", status: "pending", isWaiting: false },
    ],
  });

  const { attempts } = device.app.outbox().pending[0]!;
  device.fate = (call) => (call === "POST /sessions" ? "5xx" : "pass");
  await device.app.sync.startRound();
  await expect.poll(() => device.app.outbox().pending[0]!.attempts).toBe(attempts + 6);
  await rate(2);
  await device.app.download();
  expect(device.count("PUT")).toBe(0);

  await settle();
  expect([await loadsOf(id), told()]).toEqual([[300, 360, 420], []]);
  expect(shown()).toMatchObject({
    isWaiting: false,
    loads: [{ load: 300 }, { load: 360 }, { load: 420 }],
  });
  expect(await device.files.read("cache/pitchSide"), "no write rewrites the copy").toBe(copy);
});

test("a rating that finds its session lost in a restore has it resent first", async () => {
  const { server, plan, rate, settle, loadsOf, told } = await setUpStaff();
  const restore = await takeSnapshot(server);
  const id = await plan();
  await rate(0);
  await settle();
  await restore();
  await rate(1);
  await settle();
  expect([await loadsOf(id), told()]).toEqual([[300, 360, 0], []]);
});

test("a resend brings back no session or athlete that this device took away", async () => {
  const { server, coach, athletes, device, plan, rate, settle, loadsOf, told } = await setUpStaff();
  const restore = await takeSnapshot(server);
  const [deleted, changed] = [await plan(), await plan()];
  await rate(0, 1);
  await settle();
  await coach.ok("DELETE", `/sessions/${deleted}`);
  await device.app.sync.sessionDeleted(deleted);
  const change = { removeAthleteIds: [athletes[0]!.id] };
  await device.app.sync.sessionChanged(await coach.ok("PATCH", `/sessions/${changed}`, change));
  await restore();
  await device.app.download();
  await settle();
  expect((await coach.ok("GET", "/sessions")).sessions).toHaveLength(1);
  expect([await loadsOf(changed), told()]).toEqual([[360, 0], []]);
});

test("an athlete's later rating stands and is told, and an earlier one that staff never saw is disputed", async () => {
  const { server, coach, athletes, device, shown, plan, rate, settle, told } = await setUpStaff();
  const id = await plan();
  await settle();
  device.setNetwork("lostRequest");
  const rateOwn = (index: number) =>
    athletes[index]!.ok("PUT", `/session-loads/${shown().loads[index]!.id}`, {
      rpe: 9,
      minutes: 60,
    });
  await rateOwn(0);
  server.setClock(`${MONDAY}T17:01:00Z`);
  await device.restart();
  await rate(0, 1);
  server.setClock(`${MONDAY}T17:02:00Z`);
  await rateOwn(1);
  await coach.ok("PATCH", `/sessions/${id}`, { removeAthleteIds: [athletes[2]!.id] });
  await rate(2);
  await settle();
  expect(told()).toEqual([
    ["athleteRatedLater", "Bia", 6],
    ["athleteGone", "Cai", 7],
  ]);
  expect(shown().loads.slice(0, 2)).toMatchObject([{ rpe: 5, isDisputed: true }, { rpe: 9 }]);
});

test.each([
  ["postponed", "PATCH", { date: TUESDAY }],
  ["sessionGone", "DELETE", undefined],
] as const)("ratings that come too late are told as %s", async (reason, method, body) => {
  const { coach, device, plan, rate, settle, told } = await setUpStaff();
  const id = await plan();
  await settle();
  device.setNetwork("lostRequest");
  await rate(0, 1);
  await coach.ok(method, `/sessions/${id}`, body);
  await settle();
  expect(told()).toEqual([
    [reason, "Ana", 5],
    [reason, "Bia", 6],
  ]);
});

test("after an athlete's deletion the device keeps the others' ratings, and none of theirs", async () => {
  const { server, athletes, device, shown, plan, rate, settle, told, hearOfErasure } =
    await setUpStaff();
  await plan();
  await rate(0, 1);
  await settle();
  device.setNetwork("lostRequest");
  await rate(0);
  server.setClock(`${MONDAY}T17:01:00Z`);
  await athletes[0]!.ok("POST", "/deletion-requests", { scope: "my_data" });
  await settle();
  await hearOfErasure();
  expect(told()).toEqual([["athleteGone", "Ana", undefined]]);
  expect(shown().loads.map(({ displayName }) => displayName)).toEqual(["Bia", "Cai"]);
  const stored = (await Promise.all((await device.files.keys()).map(device.files.read))).join();
  expect(stored).not.toContain('"rpe":5');
  expect(device.app.outbox().delivered.at(-1)!.write).toMatchObject({ payload: { rpe: 6 } });

  // A device that cannot ask whose deletion it was keeps no rating from before it.
  server.setClock(`${MONDAY}T17:02:00Z`);
  await athletes[1]!.ok("POST", "/deletion-requests", { scope: "my_data" });
  device.setNetwork("lostRequest");
  await hearOfErasure();
  expect(device.app.outbox().delivered).toMatchObject([{ write: { table: "session" } }]);
  expect(device.app.pitchSide()!.sessions).toEqual([]);
});

test("a rating is sent again if a restore brings its session back just after it was refused", async () => {
  const { server, coach, plan, rate, settle, loadsOf, told } = await setUpStaff();
  const id = await plan();
  await settle();
  const restore = await takeSnapshot(server);
  await coach.ok("DELETE", `/sessions/${id}`);
  const realFetch = fetch;
  const spy = vi.spyOn(globalThis, "fetch").mockImplementationOnce(async (...request) => {
    const refusal = await realFetch(...request);
    await restore();
    return refusal;
  });
  onTestFinished(() => spy.mockRestore());
  await rate(0);
  await settle();
  expect([told(), await loadsOf(id)]).toEqual([[], [300, 0, 0]]);
});

test("someone who is no longer staff is told only how many saves were dropped", async () => {
  const { coach, helper, device, plan, rate, settle } = await setUpStaff();
  await plan();
  await rate(0);
  await settle();
  device.setNetwork("lostRequest");
  await rate(1);
  await coach.ok("DELETE", `/members/${helper.id}`);
  await device.app.sync.startRound();
  await rate(2);
  device.isStaff = false;
  await device.restart();
  expect(device.app.outbox()).toMatchObject({ pending: [], delivered: [] });
  expect(device.app.outbox().notices).toEqual([
    { kind: "noLongerStaff", id: expect.any(String), count: 2 },
  ]);
});
