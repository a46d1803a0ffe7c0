import { expect, test } from "vitest";
import { SCENE_TIME, createScene, type Scene } from "../access/scene";
import { tablesHolding } from "../deletion/support";
import { PASSWORD, Person } from "../support/person";
import { openStream } from "../support/stream";
import { useServer } from "../support/useServer";

const server = useServer(SCENE_TIME);

const makeCode = (maker: Person, { id }: Person) =>
  maker.call("POST", `/members/${id}/sign-in-code`);
const redeem = (token: string, as?: Person) =>
  server.inject("POST", "/auth/magic-link/redeem", { body: { token }, token: as?.accessToken });
const logIn = async ({ email }: Person, password: string) =>
  (await server.inject("POST", "/auth/login", { body: { email, password } })).status;

const sceneWithCode = async () => {
  const { people } = await createScene(server);
  const { code, expiresAt } = (await makeCode(people.staff, people.athlete)).body;
  return { ...people, code: code as string, expiresAt: expiresAt as string };
};

test("a code lets a locked-out athlete in, ends their other sign-ins and says who made it", async () => {
  const { athlete, code } = await sceneWithCode();
  expect(code).toMatch(/^\w{4}(-\w{4}){3}$/);
  expect(await tablesHolding(server, code.replaceAll("-", ""))).toEqual([]);
  for (let guess = 0; guess < 10; guess++) await logIn(athlete, "a wrong guess");
  const stream = await openStream(server.url, athlete.accessToken);

  const back = new Person(server.inject, (await redeem(code)).body);
  await stream.ended;
  expect((await athlete.call("GET", "/me")).status).toBe(401);
  expect(await back.ok("GET", "/me/password-reset")).toEqual({ reason: "code", madeBy: "Staff" });
  expect(await logIn(athlete, PASSWORD)).toBe(200);
  await back.ok("POST", "/me/password", { newPassword: "a new password" });
  expect(await logIn(athlete, "a new password")).toBe(200);
  expect((await back.ok("GET", "/me")).canResetPassword).toBe(false);
});

test("a code used on the athlete's signed-in device keeps that sign-in", async () => {
  const { athlete, code } = await sceneWithCode();
  await redeem(code, athlete);
  expect((await athlete.ok("GET", "/me")).canResetPassword).toBe(true);
});

test("a code does not stand for proof of the address", async () => {
  const { athlete, code } = await sceneWithCode();
  expect((await redeem(code)).status).toBe(200);
  const users = server.context.db.selectFrom("users").select("emailVerifiedAt");
  expect(await users.where("id", "=", athlete.id).execute()).toEqual([{ emailVerifiedAt: null }]);
});

const fullWidth = (letter: string) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0);

test.for<[string, (code: string) => string]>([
  ["in lower case with spaces", (code) => ` ${code.toLowerCase().replaceAll("-", " ")} `],
  ["with no dashes", (code) => code.replaceAll("-", "")],
  ["with long dashes", (code) => code.replaceAll("-", "–")],
  ["in full width", (code) => code.replace(/./g, fullWidth)],
])("a code is read %s", async ([, type]) => {
  expect((await redeem(type((await sceneWithCode()).code))).status).toBe(200);
});

test("a code works once, and for 15 minutes", async () => {
  const [early, late] = [await sceneWithCode(), await sceneWithCode()];
  server.setClock(new Date(Date.parse(early.expiresAt) - 60_000).toISOString());
  const replies = await Promise.all([1, 2, 3].map(() => redeem(early.code)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  expect(late.expiresAt).toMatch(/^2026-03-09T09:15/);
  server.setClock(late.expiresAt);
  expect((await redeem(late.code)).body.error.code).toBe("invalid_link");
});

test("a code is only for an active athlete of the maker's team", async () => {
  const { owner, staff, teammate, teamless, otherCoach } = (await createScene(server)).people;
  await owner.ok("DELETE", `/members/${teammate.id}`);
  for (const person of [owner, staff, teammate, teamless, otherCoach]) {
    expect((await makeCode(staff, person)).status, person.displayName).toBe(403);
  }
});

type People = Pick<Scene["people"], "owner" | "staff" | "athlete">;
const setRoles = async (owner: Person, { id }: Person, ...roles: string[]) => {
  for (const role of roles) await owner.ok("PATCH", `/members/${id}`, { role });
};
const CLOSURE = { scope: "my_data", closeAccount: true };
const NEW_PASSWORD = { currentPassword: PASSWORD, newPassword: "a new password" };

test.for<[string, (people: People) => Promise<unknown>]>([
  ["its maker is removed", ({ owner, staff }) => owner.ok("DELETE", `/members/${staff.id}`)],
  ["its maker is demoted", ({ owner, staff }) => setRoles(owner, staff, "athlete")],
  [
    "its maker is demoted and restored",
    ({ owner, staff }) => setRoles(owner, staff, "athlete", "staff"),
  ],
  ["its maker's account is closed", ({ staff }) => staff.ok("POST", "/deletion-requests", CLOSURE)],
  ["the athlete is removed", ({ owner, athlete }) => owner.ok("DELETE", `/members/${athlete.id}`)],
  ["the athlete is made staff", ({ owner, athlete }) => setRoles(owner, athlete, "staff")],
  [
    "the athlete was staff meanwhile",
    ({ owner, athlete }) => setRoles(owner, athlete, "staff", "athlete"),
  ],
  [
    "the athlete sets a password",
    ({ athlete }) => athlete.ok("POST", "/me/password", NEW_PASSWORD),
  ],
])("a code dies when %s", async ([, change]) => {
  const { code, ...people } = await sceneWithCode();
  await change(people);
  expect((await redeem(code)).body.error.code).toBe("invalid_link");
});
