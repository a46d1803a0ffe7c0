import { expect, test } from "vitest";
import { issueLink } from "../../src/magicLink/links";
import { SCENE_DATE, SCENE_TIME, createScene, type Scene } from "../access/scene";
import { tablesHolding } from "../deletion/support";
import { PASSWORD, Person } from "../support/person";
import { answers } from "../support/records";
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

test("a code lets a locked-out athlete in, ends their other ways in and says who made it", async () => {
  const { athlete, code } = await sceneWithCode();
  expect(code).toMatch(/^\w{4}(-\w{4}){3}$/);
  expect(await tablesHolding(server, code.replaceAll("-", ""))).toEqual([]);
  for (let guess = 0; guess < 10; guess++) await logIn(athlete, "a wrong guess");
  const stream = await openStream(server.url, athlete.accessToken);

  const back = new Person(server.inject, (await redeem(code)).body);
  await stream.ended;
  expect((await athlete.call("GET", "/me")).status).toBe(401);
  expect(await back.ok("GET", "/me/password-reset")).toMatchObject({
    reason: "code",
    madeBy: "Staff",
  });
  expect(await logIn(athlete, PASSWORD)).toBe(401);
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

const useMailedLink = async ({ email }: Person, as?: Person) => {
  const token = await server.context.transact((trx) => issueLink(trx, email, server.now()));
  return new Person(server.inject, (await redeem(token, as)).body);
};

const STOLEN = "the coach's choice";
const moveAway = (person: Person) =>
  person.call("PUT", "/me/email", { email: `${person.id}@other.test`, currentPassword: STOLEN });

test("staff who use a code cannot hide it or move the address, and a mailed link puts them out", async () => {
  const { athlete, code } = await sceneWithCode();
  await useMailedLink(athlete, athlete);
  const intruder = new Person(server.inject, (await redeem(code)).body);
  await intruder.ok("POST", "/me/password", { newPassword: STOLEN });
  expect((await moveAway(intruder)).body.error.code).toBe("email_held");

  const back = await useMailedLink(athlete);
  expect((await intruder.call("GET", "/me")).status).toBe(401);
  expect(await logIn(athlete, STOLEN)).toBe(401);
  expect(await back.ok("GET", "/me/password-reset")).toMatchObject({
    reason: "no_password",
    lastCode: { madeBy: "Staff", usedAt: expect.stringMatching(/^2026-03-09T09:00/) },
  });
  await back.ok("POST", "/me/password", { newPassword: STOLEN });
  expect((await moveAway(back)).status).toBe(200);
});

test("an address that gets no mail can be corrected 30 days after a code", async () => {
  const back = new Person(server.inject, (await redeem((await sceneWithCode()).code)).body);
  await back.ok("POST", "/me/password", { newPassword: STOLEN });
  server.setClock("2026-04-08T08:00:00Z");
  expect((await moveAway(back)).status).toBe(409);
  server.setClock("2026-04-08T10:00:00Z");
  expect((await moveAway(back)).status).toBe(200);
});

test("a new code replaces the last, and staff can list and cancel it", async () => {
  const { owner, staff, athlete, otherCoach, code } = await sceneWithCode();
  const next = (await makeCode(owner, athlete)).body;
  const listed = async (reader: Person) => (await reader.ok("GET", "/sign-in-codes")).codes;
  expect((await redeem(code)).status).toBe(400);
  expect(await listed(staff)).toEqual([
    { userId: athlete.id, madeBy: "Coach", expiresAt: next.expiresAt },
  ]);
  expect(await listed(otherCoach)).toEqual([]);

  await staff.ok("DELETE", `/members/${athlete.id}/sign-in-code`);
  expect(await listed(staff)).toEqual([]);
  expect((await redeem(next.code)).status).toBe(400);

  await makeCode(staff, athlete);
  await owner.ok("DELETE", `/members/${staff.id}`);
  expect(await listed(owner)).toEqual([]);
});

test("no code opens an account that has been staff, or has records in another team", async () => {
  const { people } = await createScene(server);
  const { owner, staff, athlete, teammate, removed, otherCoach } = people;
  const refusal = async (maker: Person, person: Person) =>
    (await makeCode(maker, person)).body.error?.code;
  await setRoles(owner, staff, "athlete");
  expect(await refusal(owner, staff)).toBe("no_code_for_account");

  await teammate.ok("PUT", `/wellness/${SCENE_DATE}`, answers(20));
  await teammate.ok("POST", "/deletion-requests", { scope: "my_data" });
  for (const { id } of [athlete, teammate]) await owner.ok("DELETE", `/members/${id}`);
  const invite = await otherCoach.ok("POST", "/invites", { role: "athlete", maxUses: 3 });
  for (const person of [athlete, teammate, removed]) await person.ok("POST", "/join", invite);
  expect(await refusal(otherCoach, removed)).toBe("no_code_for_account");
  expect(await refusal(otherCoach, athlete)).toBe("no_code_for_account");
  expect(await refusal(otherCoach, teammate)).toBeUndefined();
});
