import { randomUUID } from "node:crypto";
import { datesEnding } from "@athlete-monitor/domain/calendar";
import { beforeEach, describe, expect, test } from "vitest";
import type { Person } from "./support/person";
import { cardOf, metricsOf, planSession } from "./support/records";
import { useServer } from "./support/useServer";

const [YESTERDAY, TODAY, TOMORROW] = ["2026-03-08", "2026-03-09", "2026-03-10"];
const server = useServer(`${TODAY}T09:00:00Z`);
let coach: Person;
let first: Person;
let second: Person;

beforeEach(async () => {
  const team = await server.createTeam("UTC", ["Athlete 01", "Athlete 02"]);
  [coach, first, second] = [team.coach, team.athletes[0]!, team.athletes[1]!];
});

const plan = (date: string, athletes: Person[], plannedMinutes = 90) => ({
  date,
  type: "match",
  plannedMinutes,
  athleteIds: athletes.map(({ id }) => id),
});
const dailyLoads = async (athlete: Person) =>
  (await metricsOf(coach, athlete, YESTERDAY, TODAY)).days.map(({ dailyLoad }) => dailyLoad);
const loadPath = (session: { loads: { id: string }[] }, index = 0) =>
  `/session-loads/${session.loads[index]!.id}`;

describe("rating", () => {
  test("effort 7 for 90 minutes is 630; a pending or skipped session is 0", async () => {
    const session = await planSession(coach, YESTERDAY, [first, second]);
    expect(await cardOf(coach, first)).toMatchObject({ unrated: 1, yesterdayLoad: 0 });
    expect(await first.ok("PUT", loadPath(session), { rpe: 7, minutes: 90 })).toMatchObject({
      applied: true,
      sessionLoad: { load: 630, status: "rated" },
    });
    await second.ok("PUT", loadPath(session, 1), { skipped: true });
    expect(await cardOf(coach, first)).toMatchObject({ unrated: 0, yesterdayLoad: 630 });
    expect(await cardOf(coach, second)).toMatchObject({ unrated: 0, yesterdayLoad: 0 });

    await first.ok("PUT", loadPath(session), { skipped: true, updatedAt: `${TODAY}T09:04:00Z` });
    expect(await dailyLoads(first)).toEqual([0, 0]);
  });

  test("a coming session is listed, but cannot be rated and is not yet unrated", async () => {
    const session = await planSession(coach, TOMORROW, [first]);
    const { status, body } = await first.call("PUT", loadPath(session), { rpe: 5, minutes: 60 });
    expect([status, body.error.code]).toEqual([422, "session_in_future"]);
    expect((await first.ok("GET", "/session-loads")).loads).toMatchObject([
      { date: TOMORROW, status: "pending", minutes: 90 },
    ]);
    expect((await cardOf(coach, first)).unrated).toBe(0);
  });

  test("an older queued rating and a resend both lose to the staff's correction", async () => {
    const path = loadPath(await planSession(coach, TODAY, [first]));
    const resent = { rpe: 3, minutes: 30, writeId: randomUUID() };
    await first.ok("PUT", path, resent);
    server.setClock(`${TODAY}T09:30:00Z`);
    await coach.ok("PUT", path, { rpe: 8, minutes: 50 });
    for (const write of [resent, { rpe: 1, minutes: 10, updatedAt: `${TODAY}T09:15:00Z` }]) {
      expect(await first.ok("PUT", path, write)).toMatchObject({
        applied: false,
        sessionLoad: { load: 400 },
      });
    }
  });

  test("an unknown rating is refused like another athlete's", async () => {
    expect(
      (await first.call("PUT", `/session-loads/${randomUUID()}`, { skipped: true })).status,
    ).toBe(403);
  });
});

describe("a session", () => {
  test("saved twice, even at once, is one session", async () => {
    const body = { id: randomUUID(), ...plan(TODAY, [first, first, second]) };
    const [once, twice] = await Promise.all([1, 2].map(() => coach.ok("POST", "/sessions", body)));
    expect(twice).toEqual(once);
    expect((await coach.ok("GET", "/sessions")).sessions).toMatchObject([
      { athletes: 2, unrated: 2 },
    ]);
  });

  test("cannot take another team's id, or anyone who is not an athlete of this one", async () => {
    const { id } = await planSession(coach, TODAY, [first]);
    const other = await server.createTeam("UTC", ["Athlete 03"]);
    expect(
      (await other.coach.call("POST", "/sessions", { id, ...plan(TODAY, other.athletes) })).status,
    ).toBe(403);
    expect((await coach.call("POST", "/sessions", plan(TODAY, [first, coach]))).status).toBe(403);
    expect((await coach.ok("GET", "/sessions")).sessions).toHaveLength(1);
  });

  test("corrected, takes its ratings to the new date and drops those of athletes taken out", async () => {
    const session = await planSession(coach, TODAY, [first, second]);
    for (const index of [0, 1])
      await coach.ok("PUT", loadPath(session, index), { rpe: 5, minutes: 80 });
    const third = await server.join(coach, "Athlete 03");

    const corrected = await coach.ok(
      "PUT",
      `/sessions/${session.id}`,
      plan(YESTERDAY, [first, third], 45),
    );
    expect(corrected).toMatchObject({
      type: "match",
      loads: [
        { athleteId: first.id, status: "rated", minutes: 80 },
        { athleteId: third.id, status: "pending", minutes: 45 },
      ],
    });
    expect([await dailyLoads(first), await dailyLoads(second)]).toEqual([
      [400, 0],
      [0, 0],
    ]);
    expect(
      (await coach.call("PUT", `/sessions/${session.id}`, plan(TOMORROW, [first]))).status,
    ).toBe(422);
  });

  test("can be corrected after one of its athletes has left, and keeps their rating", async () => {
    const session = await planSession(coach, TODAY, [first]);
    await first.ok("PUT", loadPath(session), { rpe: 5, minutes: 80 });
    await coach.ok("DELETE", `/members/${first.id}`);
    await coach.ok("PUT", `/sessions/${session.id}`, plan(YESTERDAY, [first]));
    expect(await dailyLoads(first)).toEqual([400, 0]);
  });

  test("is listed by date, newest first, 30 to a page", async () => {
    const dates = datesEnding(TODAY, 31);
    await Promise.all(dates.map((date) => planSession(coach, date, [first])));
    const page = await coach.ok("GET", "/sessions");
    expect(page.sessions.map(({ date }: { date: string }) => date)).toEqual(
      dates.slice(1).reverse(),
    );
    expect(await coach.ok("GET", `/sessions?offset=${page.nextOffset}`)).toMatchObject({
      sessions: [{ date: dates[0] }],
      nextOffset: null,
    });
  });
});

test("staff notes are listed newest first with their author, and can be deleted", async () => {
  const path = `/athletes/${first.id}/notes`;
  const older = await coach.ok("POST", path, { text: "  Rest on Tuesday " });
  server.setClock(`${TODAY}T09:30:00Z`);
  const newer = await coach.ok("POST", path, { text: "<b>Back</b> on Friday" });
  expect(older).toMatchObject({ text: "Rest on Tuesday", authorName: "Coach" });
  expect((await coach.ok("GET", path)).notes).toEqual([newer, older]);
  await coach.ok("DELETE", `/notes/${older.id}`);
  expect((await coach.ok("GET", path)).notes).toEqual([newer]);
});
