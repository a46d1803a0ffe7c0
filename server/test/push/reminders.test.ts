import { expect, test } from "vitest";
import { startSignIn } from "../../src/access/signIns";
import { PUSH_BATCH } from "../../src/push/sender";
import { Person } from "../support/person";
import { answers, planSession } from "../support/records";
import { POSTGRES_URL } from "../support/testDatabase";
import { registerDevice, startClub, startPushServer } from "./club";

test("the reminder comes once at 08:00, only to those who have not checked in", async () => {
  const { server, athlete, teammate, subscribe } = await startClub();
  const [waiting, early] = [
    await subscribe(athlete),
    await subscribe(teammate, { language: "pt" }),
  ];
  await teammate.ok("PUT", "/wellness/2026-03-09", answers(19));

  await server.pushAt("2026-03-09T07:59:00Z");
  expect(waiting.inbox).toEqual([]);
  await server.pushAt("2026-03-09T08:00:00Z");
  await server.pushAt("2026-03-09T08:30:00Z");
  expect(waiting.inbox).toEqual([
    {
      message: {
        kind: "reminder",
        title: "Time to check in",
        body: "How are you today? It takes seven taps.",
      },
      ttl: expect.closeTo(4 * 3600, -2),
      from: "https://monitor.example.org",
    },
  ]);
  expect(early.inbox).toEqual([]);

  await server.pushAt("2026-03-10T08:00:00Z");
  expect(waiting.inbox).toHaveLength(2);
  expect(early.inbox.map(({ message }) => message.title)).toEqual(["Hora do check-in"]);
});

test("in London on 24 and 25 October 2026 it comes at 07:00Z, then 08:00Z", async () => {
  const { server, athlete, subscribe } = await startClub({ at: "2026-10-24T05:00:00Z" });
  const { inbox } = await subscribe(athlete);
  const counts = [];
  for (const at of ["24T06:59", "24T07:00", "25T07:59", "25T08:00"]) {
    await server.pushAt(`2026-10-${at}:00Z`);
    counts.push(inbox.length);
  }
  expect(counts).toEqual([0, 1, 1, 2]);
});

test("08:00 is the device's, and the check-in that counts is of the team's day", async () => {
  const { server, athlete, teammate, subscribe } = await startClub();
  const tokyo = { timezone: "Asia/Tokyo" };
  const [done, waiting] = [await subscribe(athlete, tokyo), await subscribe(teammate, tokyo)];
  await athlete.ok("PUT", "/wellness/2026-03-09", answers(19));
  await server.pushAt("2026-03-09T08:00:00Z");
  expect(waiting.inbox).toHaveLength(0);
  await server.pushAt("2026-03-09T23:00:00Z");
  expect([done.inbox.length, waiting.inbox.length]).toEqual([0, 1]);
});

test("a flight west moves the reminder without a second one that day", async () => {
  const { server, athlete, subscribe } = await startClub();
  const { address, inbox } = await subscribe(athlete);
  await server.pushAt("2026-03-09T08:00:00Z");
  await registerDevice(athlete, address, { timezone: "America/New_York" });
  await server.pushAt("2026-03-09T12:00:00Z");
  await server.pushAt("2026-03-10T08:00:00Z");
  expect(inbox).toHaveLength(1);
  await server.pushAt("2026-03-10T12:00:00Z");
  expect(inbox).toHaveLength(2);
});

test("a device that schedules its own reminder gets none from the server", async () => {
  const { server, athlete, subscribe } = await startClub();
  const { inbox } = await subscribe(athlete, { schedulesLocally: true });
  await server.pushAt("2026-03-09T08:00:00Z");
  expect(inbox).toEqual([]);
});

test("after a stop, this morning's reminder is sent and older ones are not", async () => {
  const { server, athlete, subscribe } = await startClub();
  const { inbox } = await subscribe(athlete);
  await server.pushAt("2026-03-12T09:30:00Z");
  expect(inbox).toHaveLength(1);
  await server.pushAt("2026-03-13T15:00:00Z");
  expect(inbox).toHaveLength(1);
});

test("three servers at once, and one started later, send each reminder once", async () => {
  const { server, athlete, subscribe } = await startClub();
  const start = () => startPushServer("2026-03-09T06:00:00Z", server.env);
  const browsers = [];
  const user = { id: athlete.id, email: athlete.email, displayName: athlete.displayName };
  for (let count = 0; count <= PUSH_BATCH; count++) {
    const signIn = await server.context.transact((trx) => startSignIn(trx, user, server.now()));
    browsers.push(await subscribe(new Person(server.inject, signIn)));
  }
  // SQLite has one server at a time.
  const servers = POSTGRES_URL ? [server, await start(), await start()] : [server];

  await Promise.all(servers.map(({ pushAt }) => pushAt("2026-03-09T08:00:00Z")));
  expect(new Set(browsers.map(({ inbox }) => inbox.length))).toEqual(new Set([1]));
  await (await start()).pushAt("2026-03-09T08:01:00Z");
  expect(new Set(browsers.map(({ inbox }) => inbox.length))).toEqual(new Set([1]));
});

test.each([
  ["signs out", ({ athlete }) => athlete.ok("POST", "/auth/logout")],
  ["is removed", ({ coach, athlete }) => coach.ok("DELETE", `/members/${athlete.id}`)],
  [
    "becomes staff",
    ({ coach, athlete }) => coach.ok("PATCH", `/members/${athlete.id}`, { role: "staff" }),
  ],
])("nothing comes once the athlete %s", async (_, leave) => {
  const club = await startClub();
  const { inbox } = await club.subscribe(club.athlete);
  await planSession(club.coach, "2026-03-09", [club.athlete]);
  await leave(club);
  await club.server.pushAt("2026-03-09T08:00:00Z");
  expect(inbox).toEqual([]);
});

test("a browser belongs to whoever registered it last, and sign-out removes it", async () => {
  const { server, athlete, teammate, subscribe } = await startClub();
  const { address, inbox } = await subscribe(athlete);
  await registerDevice(teammate, address);
  await teammate.ok("PUT", "/wellness/2026-03-09", answers(19));
  await server.pushAt("2026-03-09T08:00:00Z");
  expect(inbox).toEqual([]);
  expect(await server.countDevices()).toBe(1);
  await teammate.ok("POST", "/auth/logout");
  expect(await server.countDevices()).toBe(0);
});
