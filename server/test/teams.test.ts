import { beforeEach, describe, expect, test } from "vitest";
import type { Person } from "./support/person";
import { answers, logLoad, metricsOf, statusesOf } from "./support/records";
import { useServer } from "./support/useServer";

const server = useServer("2026-03-09T09:00:00Z");
let coach: Person;

beforeEach(async () => {
  ({ coach } = await server.createTeam("UTC"));
});

const invite = async (role = "athlete", maxUses = 1, by = coach): Promise<string> =>
  (await by.ok("POST", "/invites", { role, maxUses })).code;
const join = (person: Person, code: string) => person.call("POST", "/join", { code });

describe("codes", () => {
  test("are read in any letter case, with spaces or dashes, and carry their role", async () => {
    const code = await invite("staff");
    expect(code).toMatch(/^[^0O1IL]{6}$/);
    const typed = ` ${code.slice(0, 3)} - ${code.slice(3)} `.toLowerCase();
    expect((await join(await server.signUp(), typed)).body).toMatchObject({
      role: "staff",
      team: { name: "U18 Squad" },
    });
  });

  test("that are wrong, used up or expired get the same refusal", async () => {
    const [used, expiring] = [await invite(), await invite()];
    await join(await server.signUp(), used);
    const person = await server.signUp();
    const refusals = [await join(person, "OOOOOO"), await join(person, used)];
    server.setClock("2026-03-16T09:05:00Z");
    refusals.push(await join(person, expiring));
    for (const { status, body } of refusals) {
      expect([status, body.error]).toEqual([
        400,
        { code: "invalid_code", message: "Code not valid", field: "code" },
      ]);
    }
  });

  test("admit no more people than they were made for, even at once", async () => {
    const code = await invite("athlete", 3);
    const people = await Promise.all([1, 2, 3, 4, 5, 6].map(() => server.signUp()));
    const joins = await Promise.all(people.map((person) => join(person, code)));
    expect(joins.map(({ status }) => status).sort()).toEqual([200, 200, 200, 400, 400, 400]);
    expect(
      (await coach.call("POST", "/invites", { role: "staff", maxUses: 2 })).body.error.field,
    ).toBe("maxUses");
  });

  test("can be guessed only ten times an hour", async () => {
    const person = await server.signUp();
    for (let guess = 0; guess < 10; guess++)
      expect((await join(person, "OOOOOO")).status).toBe(400);
    expect((await join(person, await invite())).status).toBe(429);
  });

  test("do not let a removed member back in, unless they are made afterwards", async () => {
    const staff = await server.join(coach, "Staff", "staff");
    const [squadCode, theirCode] = [await invite("athlete", 20), await invite("staff", 1, staff)];
    server.setClock("2026-03-09T09:30:00Z");
    await coach.ok("DELETE", `/members/${staff.id}`);
    expect((await join(staff, squadCode)).status).toBe(400);
    expect((await join(await server.signUp(), theirCode)).status).toBe(400);
    expect((await join(staff, await invite())).status).toBe(200);
  });
});

describe("membership", () => {
  test("a user has one team, even when two take them at once", async () => {
    const person = await server.signUp();
    const team = { name: "Own Squad", sport: "Rowing", timezone: "europe/lisbon" };
    const results = await Promise.all([
      join(person, await invite()),
      person.call("POST", "/teams", team),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("nobody removes or demotes the owner", async () => {
    for (const person of [coach, await server.join(coach, "Staff", "staff")]) {
      expect((await person.call("DELETE", `/members/${coach.id}`)).status).toBe(403);
      expect((await person.call("PATCH", `/members/${coach.id}`, { role: "athlete" })).status).toBe(
        403,
      );
    }
    expect((await coach.ok("GET", "/members")).members).toMatchObject([
      { role: "owner" },
      { role: "staff" },
    ]);
  });

  test("a new role holds from the next request, and a new athlete owes no earlier check-ins", async () => {
    const person = await server.join(coach, "Staff", "staff");
    server.setClock("2026-03-11T13:00:00Z");
    await person.ok("GET", "/dashboard");
    await coach.ok("PATCH", `/members/${person.id}`, { role: "athlete" });
    expect((await person.call("GET", "/dashboard")).status).toBe(403);
    server.setClock("2026-03-12T13:00:00Z");
    expect(await statusesOf(person, "missing_checkin")).toEqual(["2026-03-12 open"]);
  });

  test("a transferred athlete's history stays with the old team", async () => {
    const athlete = await server.join(coach);
    await athlete.ok("PUT", "/wellness/2026-03-09", answers(11));
    await logLoad(coach, athlete, "2026-03-09", 300);
    await coach.ok("DELETE", `/members/${athlete.id}`);
    const next = await server.createTeam("UTC");
    await join(athlete, await invite("athlete", 1, next.coach));
    expect(await metricsOf(next.coach, athlete, "2026-03-09", "2026-03-31")).toMatchObject({
      days: [{ entry: null, dailyLoad: 0 }],
      flags: [],
    });

    await athlete.ok("PUT", "/wellness/2026-03-09", answers(25));
    server.setClock("2026-03-10T13:00:00Z");
    expect(await metricsOf(coach, athlete, "2026-03-09", "2026-03-31")).toMatchObject({
      days: [{ wellnessTotal: 11, dailyLoad: 300 }, { entry: null }],
      flags: [{ kind: "low_wellness" }],
    });
    expect((await coach.ok("GET", "/dashboard")).rosterSize).toBe(0);
  });
});
