import type { Team } from "@athlete-monitor/domain/api/teams";
import { beforeEach, describe, expect, test } from "vitest";
import { processDeletions } from "../src/deletion/process";
import type { Person } from "./support/person";
import { answers, metricsOf, planSession } from "./support/records";
import { useServer } from "./support/useServer";

const TODAY = "2026-03-09";
const server = useServer(`${TODAY}T09:00:00Z`);
let coach: Person, staff: Person, athlete: Person, team: Team;

beforeEach(async () => {
  ({ coach, team } = await server.createTeam("UTC"));
  staff = await server.join(coach, "Staff", "staff");
  athlete = await server.join(coach, "Athlete 01");
});

const invite = async (maxUses = 1, by = coach): Promise<string> =>
  (await by.ok("POST", "/invites", { role: "athlete", maxUses })).code;
const joinWith = async (code: string) =>
  (await (await server.signUp()).call("POST", "/join", { code })).status;
const leave = (person: Person) => person.call("DELETE", `/members/${person.id}`);
const roleOf = async (person: Person) => (await person.ok("GET", "/me")).role;
const namesIn = (people: { displayName: string }[]) => people.map(({ displayName }) => displayName);

describe("live codes", () => {
  test("are listed newest first, without those that are used up or expired", async () => {
    await invite();
    server.setClock("2026-03-12T09:00:00Z");
    const squad = await invite(3);
    await joinWith(squad);
    server.setClock("2026-03-16T10:00:00Z");
    const single = await invite(1, staff);
    expect((await coach.ok("GET", "/invites")).invites).toMatchObject([
      { code: single, role: "athlete", usesLeft: 1, authorName: "Staff" },
      { code: squad, usesLeft: 2, expiresAt: expect.stringMatching(/^2026-03-19T/) },
    ]);
  });

  test("stop when any staff cancel them, which two may do", async () => {
    const [leaked, other] = [await invite(200), await invite()];
    await staff.ok("DELETE", `/invites/${leaked.toLowerCase()}`);
    await coach.ok("DELETE", `/invites/${leaked}`);
    expect(await joinWith(leaked)).toBe(400);
    expect((await coach.ok("GET", "/invites")).invites).toMatchObject([{ code: other }]);
    expect((await coach.call("DELETE", "/invites/OOOOOO")).status).toBe(403);
  });
});

describe("names", () => {
  const rename = (by: Person, whom: Person, displayName: string, basedOn?: string) =>
    by.call("PUT", `/members/${whom.id}/name`, { displayName, basedOn });

  test("staff rename an active athlete, and nobody else", async () => {
    expect((await rename(staff, athlete, " Athlete 99 ")).status).toBe(200);
    expect((await athlete.ok("GET", "/me")).user.displayName).toBe("Athlete 99");
    expect((await rename(staff, athlete, " ")).body.error.field).toBe("displayName");
    await leave(athlete);
    for (const whom of [coach, staff, athlete]) {
      expect((await rename(coach, whom, "Other")).status).toBe(403);
    }
  });

  test("of two renames at once one stops, and the other can be repeated", async () => {
    const names = ["Athlete 98", "Athlete 99"];
    const results = await Promise.all(
      [coach, staff].map((by, index) => rename(by, athlete, names[index]!, "Athlete 01")),
    );
    const winner = results.findIndex(({ status }) => status === 200);
    expect(results[1 - winner]!.body.error.code).toBe("name_changed");
    expect((await athlete.ok("GET", "/me")).user.displayName).toBe(names[winner]);
    expect((await rename(coach, athlete, names[winner]!, "Athlete 01")).status).toBe(200);
  });

  test("namesakes have the same tags wherever staff read them, and none for themselves", async () => {
    const namesake = await server.join(coach, "Athlete 01");
    const tagged = (person: Person) => `Athlete 01 #${person.id.slice(0, 4).toUpperCase()}`;
    const both = [athlete, namesake].map(tagged).sort();
    for (const person of [athlete, namesake]) {
      await person.ok("PUT", `/wellness/${TODAY}`, answers(9));
    }
    expect(namesIn((await coach.ok("GET", "/dashboard")).cards).sort()).toEqual(both);
    expect(namesIn((await coach.ok("GET", "/members")).members.slice(2)).sort()).toEqual(both);
    expect(namesIn((await planSession(coach, TODAY, [athlete])).loads)).toEqual([tagged(athlete)]);
    expect((await metricsOf(coach, athlete, TODAY, TODAY)).displayName).toBe(tagged(athlete));
    expect((await metricsOf(athlete, athlete, TODAY, TODAY)).displayName).toBe("Athlete 01");
    await coach.ok("POST", "/insights", { team: true });
    for (const path of ["/export.csv", "/insights"]) {
      const { text } = await coach.call("GET", path);
      for (const name of both) expect(text, path).toContain(name);
    }

    await leave(athlete);
    expect(namesIn((await coach.ok("GET", "/dashboard")).cards)).toEqual(["Athlete 01"]);
    expect(namesIn((await coach.ok("GET", "/former-members")).members)).toEqual([tagged(athlete)]);
  });
});

describe("leaving", () => {
  test("anyone but the owner leaves, with their records kept and their codes ended", async () => {
    await athlete.ok("PUT", `/wellness/${TODAY}`, answers(15));
    const code = await invite(5, staff);
    server.setClock("2026-03-10T09:00:00Z");
    for (const person of [athlete, staff]) expect((await leave(person)).status).toBe(200);
    expect((await leave(coach)).status).toBe(403);
    expect([await roleOf(athlete), await joinWith(code)]).toEqual([null, 400]);
    expect((await coach.ok("GET", "/former-members")).members).toMatchObject([
      { userId: athlete.id, role: "athlete", leftAt: expect.stringMatching(/^2026-03-10T/) },
      { userId: staff.id, role: "staff" },
    ]);
    expect((await metricsOf(coach, athlete, TODAY, TODAY)).days[0].wellnessTotal).toBe(15);
  });

  test("a closed account is not among the former members", async () => {
    await athlete.ok("POST", "/deletion-requests", { scope: "my_data", closeAccount: true });
    expect(await coach.ok("GET", "/former-members")).toEqual({ members: [] });
  });
});

describe("handing over", () => {
  const handTo = (heir: Person) =>
    coach.call("PUT", `/teams/${team.id}/owner`, { userId: heir.id });

  test("lets the former owner leave and close their account, and the team lives on", async () => {
    const code = await invite(5);
    expect((await handTo(staff)).status).toBe(200);
    expect([await roleOf(coach), await roleOf(staff)]).toEqual(["staff", "owner"]);
    expect(await joinWith(code)).toBe(200);
    expect((await leave(staff)).status).toBe(403);
    expect((await leave(coach)).status).toBe(200);
    await coach.ok("POST", "/deletion-requests", { scope: "my_data", closeAccount: true });
    await processDeletions(server.context);
    expect((await staff.ok("GET", "/dashboard")).rosterSize).toBe(2);
    const users = server.context.db.selectFrom("users").select("id");
    expect(await users.where("id", "=", coach.id).execute()).toEqual([]);
  });

  test("goes only to present staff of the team", async () => {
    await leave(staff);
    for (const heir of [athlete, staff, coach]) {
      expect((await handTo(heir)).body.error.code).toBe("heir_not_staff");
    }
    expect((await handTo((await server.createTeam("UTC")).coach)).status).toBe(403);
    expect(await roleOf(coach)).toBe("owner");
  });

  test("twice at once makes one owner", async () => {
    const other = await server.join(coach, "Staff 02", "staff");
    const results = await Promise.all([handTo(staff), handTo(other)]);
    expect(results.map(({ status }) => status).sort()).toEqual([200, 403]);
    const roles = await Promise.all([coach, staff, other].map(roleOf));
    expect(roles.sort()).toEqual(["owner", "staff", "staff"]);
  });

  test.each([
    ["is demoted", (by: Person) => by.call("PATCH", `/members/${staff.id}`, { role: "athlete" })],
    ["leaves", () => leave(staff)],
  ])("while the heir %s lets only one of the two happen", async (_, change) => {
    const other = await server.join(coach, "Staff 02", "staff");
    const [handed, changed] = await Promise.all([handTo(staff), change(other)]);
    expect([
      [200, 403],
      [409, 200],
    ]).toContainEqual([handed.status, changed.status]);
    expect(await roleOf(handed.status === 200 ? staff : coach)).toBe("owner");
  });
});
