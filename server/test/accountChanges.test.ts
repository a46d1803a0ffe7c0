import { expect, test } from "vitest";
import { EMAIL_CHANGES_PER_HOUR } from "../src/auth/setEmail";
import { issueLink, limitLinks } from "../src/magicLink/links";
import { SCENE_DATE, SCENE_TIME, createScene } from "./access/scene";
import { tablesHolding } from "./deletion/support";
import { PASSWORD, type Person } from "./support/person";
import { useServer } from "./support/useServer";

const server = useServer(SCENE_TIME);

const changeEmail = (person: Person, email: string, currentPassword = PASSWORD) =>
  person.call("PUT", "/me/email", { email, currentPassword });
const logIn = (email: string, password = PASSWORD) =>
  server.inject("POST", "/auth/login", { body: { email, password } });
const linkFor = (email: string) =>
  server.context.transact((trx) => issueLink(trx, email, server.now()));
const redeem = (token: string, as?: Person) =>
  server.inject("POST", "/auth/magic-link/redeem", { body: { token }, token: as?.accessToken });

test("an address is changed with the password, and never to someone else's", async () => {
  const [person, other] = [await server.signUp(), await server.signUp()];
  expect((await changeEmail(person, other.email, "a guess")).body.error.code).toBe(
    "wrong_password",
  );
  expect((await changeEmail(person, other.email)).body.error.code).toBe("email_taken");
  expect((await changeEmail(person, " Right@Example.test ")).status).toBe(200);
  expect((await logIn("right@example.test")).body.user.id).toBe(person.id);
  expect((await logIn(person.email)).status).toBe(401);
});

test("a new address is unproved, and links to the former one stop", async () => {
  const person = await server.signUp();
  await redeem(await linkFor(person.email), person);
  const unused = await linkFor(person.email);
  await changeEmail(person, "victim@example.test");
  expect((await redeem(unused)).status).toBe(400);

  expect((await redeem(await linkFor("victim@example.test"))).status).toBe(200);
  expect((await person.call("GET", "/me")).status).toBe(401);
  expect((await logIn("victim@example.test")).status).toBe(401);
});

test("one network can try only a few addresses an hour, whichever accounts it uses", async () => {
  server.setClock("2026-03-10T09:00:00Z");
  const [one, two] = [await server.signUp(), await server.signUp()];
  for (let tries = 0; tries < EMAIL_CHANGES_PER_HOUR; tries++) await changeEmail(one, two.email);
  expect((await changeEmail(two, one.email)).body.error.code).toBe("too_many_attempts");
});

test("a limit says what ran out, and the true wait", async () => {
  const { email } = await server.signUp();
  for (let guess = 0; guess < 10; guess++) await logIn(email, "a wrong guess");
  server.setClock("2026-03-09T09:40:00Z");
  const { wait } = (await logIn(email)).body.error;
  expect(wait.reason).toBe("passwords");
  expect([20, 21]).toContain(wait.minutes);

  const now = server.now();
  const ask = () => server.context.transact((trx) => limitLinks(trx, email, now));
  for (let link = 0; link < 5; link++) await ask();
  await expect(ask()).rejects.toMatchObject({ wait: { reason: "links", minutes: 15 } });
});

test("someone who left is told that the squad's live code is too old for them", async () => {
  const { people, code } = await createScene(server);
  await people.athlete.ok("DELETE", `/members/${people.athlete.id}`);
  const refusal = async (code: string) =>
    (await people.athlete.call("POST", "/join", { code })).body.error.code;
  expect([await refusal(code), await refusal("000000")]).toEqual([
    "invite_too_old",
    "invalid_code",
  ]);
});

test("a former team keeps the name that it knew, until a return or the account's closing", async () => {
  const { people, sessionId } = await createScene(server);
  const { owner, athlete, otherCoach } = people;
  const move = async (from: Person, to: Person) => {
    await from.ok("DELETE", `/members/${athlete.id}`);
    await athlete.ok("POST", "/join", await to.ok("POST", "/invites", { role: "athlete" }));
  };
  await athlete.ok("PATCH", "/me", { displayName: "First name" });
  await move(owner, otherCoach);
  await otherCoach.ok("PUT", `/members/${athlete.id}/name`, { displayName: "Second name" });
  await athlete.ok("PATCH", "/me", { displayName: "Third name" });
  for (const path of [
    "/former-members",
    `/sessions/${sessionId}`,
    `/athletes/${athlete.id}/metrics?from=${SCENE_DATE}&to=${SCENE_DATE}`,
    `/export.csv?from=${SCENE_DATE}&to=${SCENE_DATE}`,
  ]) {
    expect((await owner.call("GET", path)).text, path).toContain("First name");
  }

  await move(otherCoach, owner);
  await athlete.ok("PATCH", "/me", { displayName: "Fourth name" });
  expect((await owner.call("GET", "/members")).text).toContain("Fourth name");
  expect((await otherCoach.call("GET", "/former-members")).text).toContain("Third name");
  await athlete.ok("POST", "/deletion-requests", { scope: "my_data", closeAccount: true });
  expect(await tablesHolding(server, "Third name")).toEqual([]);
});

test("a former member of staff's notes and replies keep the name that the team knew", async () => {
  const { people, athleteId, version } = await createScene(server);
  const { owner, staff } = people;
  const path = `/athletes/${athleteId}`;
  await staff.ok("POST", `${path}/notes`, { text: "A note" });
  await staff.ok("POST", `${path}/seen`, { version, reply: "A reply" });
  await staff.ok("DELETE", `/members/${staff.id}`);
  await staff.ok("PATCH", "/me", { displayName: "Another name" });
  for (const part of ["notes", "card", `metrics?from=${SCENE_DATE}&to=${SCENE_DATE}`]) {
    const { text } = await owner.call("GET", `${path}/${part}`);
    expect(text, part).toContain('"Staff"');
    expect(text, part).not.toContain("Another name");
  }
});
