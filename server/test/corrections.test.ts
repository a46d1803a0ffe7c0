import { randomUUID } from "node:crypto";
import { loadIdIn } from "@athlete-monitor/domain/sessionAnswers";
import { expect, test } from "vitest";
import type { Person } from "./support/person";
import { planSession } from "./support/records";
import { useServer } from "./support/useServer";

const [FRIDAY, SATURDAY, SUNDAY] = ["2026-03-13", "2026-03-14", "2026-03-15"];
const server = useServer(`${SATURDAY}T09:00:00Z`);
const at = (time: string) => `${SATURDAY}T${time}:00Z`;

const startMatch = async (date = FRIDAY) => {
  const { coach, athletes } = await server.createTeam("UTC", ["Athlete 01", "Athlete 02"]);
  const [athlete, teammate] = athletes as [Person, Person];
  const { id, loads } = await planSession(coach, date, athletes);
  const path = `/sessions/${id}`;
  return {
    ...{ coach, athlete, teammate, path },
    rate: (as: Person, body: object) => as.ok("PUT", `/session-loads/${loads[0].id}`, body),
    stored: async () => (await coach.ok("GET", path)).loads[0],
    loadOn: async (day: string) =>
      (await coach.ok("GET", `/athletes/${athlete.id}/metrics?from=${day}&to=${day}`)).days[0]
        .dailyLoad,
  };
};

test("a skip that was queued for Friday does not count once the match is postponed to Saturday", async () => {
  const { coach, athlete, path, rate, stored } = await startMatch();
  await coach.ok("PATCH", path, { date: SATURDAY, clearsAnswersOf: [] });
  expect((await rate(athlete, { skipped: true, sessionDate: FRIDAY })).applied).toBe(false);
  expect((await stored()).status).toBe("pending");
  expect((await rate(athlete, { skipped: true, sessionDate: SATURDAY })).applied).toBe(true);
});

test("a corrected date keeps every answer, the athlete's under staff's and a queued one too", async () => {
  const { coach, athlete, path, rate, stored } = await startMatch();
  await rate(athlete, { rpe: 6, minutes: 20, updatedAt: at("08:00") });
  await rate(coach, { skipped: true, updatedAt: at("08:10") });
  await coach.ok("PATCH", path, { date: SATURDAY });
  expect(await stored()).toMatchObject({ status: "skipped", overruled: { rpe: 6, minutes: 20 } });
  expect((await rate(athlete, { rpe: 7, minutes: 20, sessionDate: FRIDAY })).applied).toBe(true);
});

test("a postponement clears only the answers that its author was told of", async () => {
  const { coach, athlete, path, rate, stored, loadOn } = await startMatch(SATURDAY);
  await rate(athlete, { rpe: 6, minutes: 20 });
  const blind = await coach.call("PATCH", path, { date: SUNDAY, clearsAnswersOf: [] });
  expect([blind.body.error.code, await loadOn(SATURDAY)]).toEqual(["session_answered", 120]);
  await coach.ok("PATCH", path, { date: SUNDAY, clearsAnswersOf: [athlete.id] });
  expect(await stored()).toMatchObject({ status: "pending", rpe: null, minutes: 90, load: 0 });
  expect(await loadOn(SATURDAY)).toBe(0);
});

test("of an athlete's two ratings under staff's, the later stays in dispute", async () => {
  const { coach, athlete, rate, stored } = await startMatch();
  await rate(coach, { rpe: 3, minutes: 60 });
  await rate(athlete, { rpe: 9, minutes: 60, updatedAt: at("08:30") });
  await rate(athlete, { rpe: 3, minutes: 60, updatedAt: at("08:00") });
  expect(await stored()).toMatchObject({ rpe: 3, overruled: { rpe: 9 }, isDisputed: true });
});

test("a rating that is saved again from the same form is a success, and another value is not", async () => {
  const { coach, rate } = await startMatch();
  const rating = { rpe: 4, minutes: 60, basedOn: null };
  await rate(coach, rating);
  expect((await rate(coach, rating)).sessionLoad.load).toBe(240);
  await expect(rate(coach, { ...rating, rpe: 5 })).rejects.toThrow("rating_changed");
});

test("staff's queued rating disputes an athlete's own that their form did not show", async () => {
  const { coach, athlete, rate, stored } = await startMatch();
  await rate(athlete, { rpe: 9, minutes: 60, updatedAt: at("08:00") });
  await rate(coach, { rpe: 4, minutes: 60, ownShown: null, updatedAt: at("08:10") });
  expect(await stored()).toMatchObject({ rpe: 4, overruled: { rpe: 9 }, isDisputed: true });
  await rate(coach, { rpe: 4, minutes: 60, ownShown: { rpe: 9, minutes: 60 } });
  expect((await stored()).isDisputed).toBe(false);
});

test("a queued session passes over who has left, has ids that its device knows, and is not made twice", async () => {
  const { coach, athlete, teammate } = await startMatch();
  await coach.ok("DELETE", `/members/${teammate.id}`);
  const [id, writeId] = [randomUUID(), randomUUID()];
  const athleteIds = [athlete.id, teammate.id];
  const body = { id, writeId, date: SATURDAY, type: "gym", plannedMinutes: 30, athleteIds };
  expect((await coach.ok("POST", "/sessions", body)).loads).toMatchObject([
    { id: loadIdIn(id, athlete.id) },
  ]);
  expect((await coach.ok("GET", "/me/writes")).writeIds).toEqual([writeId]);
  await coach.ok("DELETE", `/sessions/${id}`);
  expect((await coach.call("POST", "/sessions", body)).status).toBe(403);
  expect((await coach.call("GET", `/sessions/${id}`)).status).toBe(403);
});

test("the list can end today or start tomorrow, and has no session that lost its last athlete", async () => {
  const { coach, athlete, teammate } = await startMatch();
  for (const date of [SUNDAY, "2026-03-22"]) await planSession(coach, date, [athlete]);
  await planSession(coach, "2026-03-16", [teammate]);
  await coach.ok("DELETE", `/members/${teammate.id}`);
  const dates = async (path: string) =>
    (await coach.ok("GET", path)).sessions.map(({ date }) => date);
  expect(await dates(`/sessions?to=${SATURDAY}`)).toEqual([FRIDAY]);
  expect(await dates(`/sessions?from=${SUNDAY}`)).toEqual([SUNDAY, "2026-03-22"]);
  expect(await dates("/pitch-side")).toEqual([SUNDAY, FRIDAY]);
});
