import { afterEach, beforeEach, expect, test, vi } from "vitest";
import type { Person } from "./support/person";
import { STREAMS_PER_SIGN_IN } from "../src/live/streamCap";
import { answers, cardOf, planSession } from "./support/records";
import { openStream } from "./support/stream";
import { useServer } from "./support/useServer";

const server = useServer("2026-03-09T09:00:00Z");
let coach: Person;
let athlete: Person;
let teammate: Person;

beforeEach(async () => {
  const team = await server.createTeam("UTC", ["Athlete 01", "Athlete 02"]);
  [coach, athlete, teammate] = [team.coach, team.athletes[0]!, team.athletes[1]!];
});
afterEach(() => {
  vi.useRealTimers();
});

const follow = async ({ accessToken }: Person) => {
  const stream = await openStream(server.url, accessToken);
  await stream.waitFor("heartbeat");
  return stream;
};

test("staff and the athlete hear of a check-in, with no data; nobody else does", async () => {
  const { coach: otherCoach } = await server.createTeam();
  const [staffs, own, ...others] = await Promise.all(
    [coach, athlete, teammate, otherCoach].map(follow),
  );
  await athlete.ok("PUT", "/wellness/2026-03-09", answers(11));
  await Promise.all([staffs!.waitFor("changed"), own!.waitFor("changed")]);
  expect(staffs!.text()).toBe("event: heartbeat\ndata: {}\n\nevent: changed\ndata: {}\n\n");

  // Once a stream has ended, everything that was sent on it has arrived.
  for (const person of [teammate, otherCoach]) await person.ok("POST", "/auth/logout");
  for (const stream of others) {
    await stream.ended;
    expect(stream.events()).toEqual(["heartbeat"]);
  }
  for (const stream of [staffs, own]) stream!.close();
});

test("only staff hear of a deletion, and only they can read when it was", async () => {
  const [staffs, teammates] = await Promise.all([coach, teammate].map(follow));
  const { createdAt } = await athlete.ok("POST", "/deletion-requests", { scope: "my_data" });
  await staffs!.waitFor("erased");
  expect((await coach.ok("GET", "/me")).teamErasedAt).toBe(createdAt);
  expect((await teammate.ok("GET", "/me")).teamErasedAt).toBeNull();
  await teammate.ok("POST", "/auth/logout");
  await teammates!.ended;
  expect(teammates!.events()).toEqual(["heartbeat"]);
  staffs!.close();
});

test("on request, an event names the athlete when only their records changed", async () => {
  const stream = await openStream(server.url, coach.accessToken, "?naming=athletes");
  await stream.waitFor("heartbeat");
  await athlete.ok("PUT", "/wellness/2026-03-09", answers(11));
  await stream.waitFor("changed");
  await planSession(coach, "2026-03-09", [athlete]);
  await stream.waitFor("changed", 2);
  expect(stream.text().match(/data: .*/g)).toEqual([
    "data: {}",
    `data: {"athleteIds":["${athlete.id}"]}`,
    "data: {}",
  ]);
  stream.close();
});

test("an athlete hears of a session and an acknowledgement, but not of a staff note", async () => {
  await athlete.ok("PUT", "/wellness/2026-03-09", answers(11));
  const stream = await follow(athlete);
  await planSession(coach, "2026-03-09", [athlete]);
  await stream.waitFor("changed");
  await coach.ok("POST", `/flags/${(await cardOf(coach, athlete)).flags[0]!.id}/acknowledge`);
  await stream.waitFor("changed", 2);
  await coach.ok("POST", `/athletes/${athlete.id}/notes`, { text: "For staff" });
  await athlete.ok("POST", "/auth/logout");
  await stream.ended;
  expect(stream.events()).toEqual(["heartbeat", "changed", "changed"]);
});

test.each([
  ["is removed", () => coach.ok("DELETE", `/members/${athlete.id}`)],
  ["changes role", () => coach.ok("PATCH", `/members/${athlete.id}`, { role: "staff" })],
])("a stream closes at once when its member %s", async (_, change) => {
  const stream = await follow(athlete);
  await change();
  await stream.ended;
  expect(stream.events()).toEqual(["heartbeat"]);
});

test("a heartbeat comes every 15 seconds, and finds a sign-in that another process ended", async () => {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  const stream = await follow(coach);
  vi.advanceTimersByTime(15_000);
  await stream.waitFor("heartbeat", 2);
  await server.context.db.deleteFrom("signIns").where("userId", "=", coach.id).execute();
  vi.advanceTimersByTime(15_000);
  await stream.ended;
  expect(stream.events()).not.toContain("changed");
});

test("one more stream than a sign-in may hold ends its oldest, and nobody else's", async () => {
  const { coach, athletes } = await server.createTeam("UTC", ["Athlete 01"]);
  const other = await openStream(server.url, athletes[0].accessToken);
  const streams = [];
  while (streams.length <= STREAMS_PER_SIGN_IN) {
    streams.push(await openStream(server.url, coach.accessToken));
  }
  await streams.shift()!.ended;
  await coach.ok("PUT", `/athletes/${athletes[0].id}/status`, { status: "out" });
  for (const stream of [other, ...streams]) {
    await stream.waitFor("changed");
    stream.close();
  }
});
