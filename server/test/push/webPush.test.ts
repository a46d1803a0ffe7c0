import { once } from "node:events";
import { createServer } from "node:net";
import { expect, onTestFinished, test, vi } from "vitest";
import { isAllowedEndpoint } from "../../src/push/pushHosts";
import { SEND_DEADLINE_MS } from "../../src/push/sender";
import { answers, planSession } from "../support/records";
import { POSTGRES_URL } from "../support/testDatabase";
import { waitUntil } from "../support/waitUntil";
import { registerDevice, startClub, startPushServer } from "./club";
import { startWebPushService } from "./standIns";

// A pure function: these addresses never reach a server.
test.each([
  ["https://fcm.googleapis.com/fcm/send/a", true],
  ["https://updates.push.services.mozilla.com/wpush/v2/a", true],
  ["https://web.push.apple.com/a", true],
  ["https://wns2-db5p.notify.windows.com/w/?token=a", true],
  ["https://push.example.test:8443/a", true],
  ["https://push.example.test/a", false],
  ["http://fcm.googleapis.com/a", false],
  ["https://fcm.googleapis.com:8443/a", false],
  ["https://fcm.googleapis.com.example.test/a", false],
  ["https://fcm.googleapis.com@example.test/a", false],
  ["https://example.test\\@fcm.googleapis.com/a", false],
  ["https://example.test/.push.apple.com", false],
  ["https://notpush.apple.com/a", false],
  ["https://[", false],
])("%s is allowed: %s", (endpoint, isAllowed) => {
  expect(isAllowedEndpoint(endpoint, ["push.example.test:8443"])).toBe(isAllowed);
});

test("a service that is not listed is never contacted, even through a redirect", async () => {
  const { server, athlete, teammate, subscribe } = await startClub();
  const unlisted = await startWebPushService();
  const { address } = unlisted.subscribe("");
  const { status, body } = await registerDevice(athlete, address);
  expect([status, body.error.field]).toEqual([400, "address"]);

  const { refusals } = await subscribe(teammate);
  refusals.push({ location: address.endpoint });
  await server.pushAt("2026-03-09T08:00:00Z");
  expect(refusals).toEqual([]);
  expect(unlisted.connections()).toBe(0);
});

test("a host taken off the list gets nothing more", async () => {
  const { server, service, athlete, subscribe } = await startClub();
  await subscribe(athlete);
  const restarted = await startPushServer("2026-03-09T07:00:00Z", {
    ...server.env,
    PUSH_HOSTS: "",
  });
  await restarted.pushAt("2026-03-09T08:00:00Z");
  expect(service.connections()).toBe(0);
  expect(await server.countDevices()).toBe(0);
});

test("keys that are no subscription's are refused", async () => {
  const { service, athlete } = await startClub();
  const { address } = service.subscribe("");
  const offTheCurve = Buffer.alloc(65, 4).toString("base64url");
  for (const wrong of [
    { p256dh: offTheCurve },
    { p256dh: address.auth },
    { auth: "a".repeat(16) },
  ]) {
    const { status, body } = await registerDevice(athlete, { ...address, ...wrong });
    expect([status, body.error.field]).toEqual([400, "address"]);
  }
});

test("servers that first need the key together share one", async () => {
  const { server, athlete } = await startClub();
  const other = POSTGRES_URL ? await startPushServer("2026-03-09T06:00:00Z", server.env) : server;
  const ask = ({ inject }) => inject("GET", "/push-key", { token: athlete.accessToken });
  const bodies = (await Promise.all([server, other, server, other].map(ask))).map(
    ({ body }) => body,
  );
  expect(bodies[0]).toEqual({ publicKey: expect.stringMatching(/^[\w-]{87}$/) });
  expect(bodies).toEqual(Array(4).fill(bodies[0]));
});

test.each([
  [404, { received: 0, devices: 0 }],
  [410, { received: 0, devices: 0 }],
  [400, { received: 0, devices: 1 }],
  [429, { received: 1, devices: 1 }],
  [503, { received: 1, devices: 1 }],
  ["lose the answer", { received: 1, devices: 1 }],
])("after %s from the service: %o", async (refusal, expected) => {
  const { server, athlete, subscribe } = await startClub();
  const { inbox, refusals } = await subscribe(athlete);
  refusals.push(refusal);
  for (const at of ["08:00", "08:10", "08:20"]) await server.pushAt(`2026-03-09T${at}:00Z`);
  expect({ received: inbox.length, devices: await server.countDevices() }).toEqual(expected);
});

test("when the service is back, those who have still not checked in are reminded", async () => {
  const { server, service, athlete, teammate, subscribe } = await startClub();
  const [waiting, done] = [await subscribe(athlete), await subscribe(teammate)];
  await service.stop();
  await server.pushAt("2026-03-09T08:00:00Z");
  await service.resume();
  await teammate.ok("PUT", "/wellness/2026-03-09", answers(19));
  await server.pushAt("2026-03-09T08:10:00Z");
  expect([waiting.inbox.length, done.inbox.length]).toEqual([1, 0]);
});

test("a connection that breaks in its handshake has sent nothing, and is tried again", async () => {
  const { server, service, athlete, subscribe } = await startClub();
  const { inbox } = await subscribe(athlete);
  await service.stop();
  const broken = createServer((socket) => socket.once("data", () => socket.destroy()));
  await once(broken.listen(Number(service.host.split(":")[1]), "127.0.0.1"), "listening");
  await server.pushAt("2026-03-09T08:00:00Z");
  await once(broken.close(), "close");
  await service.resume();
  await server.pushAt("2026-03-09T08:10:00Z");
  expect(inbox).toHaveLength(1);
});

test("an answer that is cut off neither stops the job nor sends the message again", async () => {
  const { server, athlete, subscribe } = await startClub();
  const { inbox, refusals } = await subscribe(athlete);
  refusals.push("cut the answer off");
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => void vi.useRealTimers());
  const job = server.pushAt("2026-03-09T08:00:00Z");
  await waitUntil(() => inbox.length > 0);
  vi.advanceTimersByTime(SEND_DEADLINE_MS);
  vi.useRealTimers();
  await job;
  await server.pushAt("2026-03-09T08:10:00Z");
  expect(inbox).toHaveLength(1);
});

test("messages to one service share a signature", async () => {
  const { server, service, athlete, teammate, subscribe } = await startClub();
  const browsers = [await subscribe(athlete), await subscribe(teammate)];
  await server.pushAt("2026-03-09T08:00:00Z");
  expect(browsers.map(({ inbox }) => inbox.length)).toEqual([1, 1]);
  expect(service.signatures.size).toBe(1);
});

test("a browser without stored keys gets nothing until it registers again", async () => {
  const { server, coach, athlete, subscribe } = await startClub();
  const { inbox, address } = await subscribe(athlete);
  await server.context.db.updateTable("devices").set({ p256dh: null, auth: null }).execute();
  await server.pushAt("2026-03-09T08:00:00Z");
  expect(inbox).toEqual([]);
  await registerDevice(athlete, address);
  await planSession(coach, "2026-03-09", [athlete]);
  await server.pushAt("2026-03-09T08:10:00Z");
  expect(inbox).toMatchObject([{ message: { kind: "rating" } }]);
});
