import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { tablesHolding } from "../deletion/support";
import { startMailServer } from "../support/mailServer";
import { Person } from "../support/person";
import { openStream } from "../support/stream";
import { startTestServer } from "../support/testServer";
import { useServer } from "../support/useServer";
import { waitUntil } from "../support/waitUntil";

const mail = await startMailServer();
const env = {
  SMTP_URL: mail.url,
  PUBLIC_URL: "https://monitor.example.test/",
  MAIL_FROM: "Club <club@example.test>",
};
const server = useServer("2026-03-09T09:00:00Z", { env });
afterAll(mail.close);

const ask = (email: string, on = server) =>
  on.inject("POST", "/auth/magic-link", { body: { email } });
const redeem = (token: string, as?: Person) =>
  server.inject("POST", "/auth/magic-link/redeem", { body: { token }, token: as?.accessToken });
const logIn = async (email: string, password: string) =>
  (await server.inject("POST", "/auth/login", { body: { email, password } })).status;
const tokenFor = async ({ email }: Person) => {
  const nth = mail.mailsTo(email).length + 1;
  await ask(email);
  return (await mail.waitForMail(email, nth)).token;
};

test("the mail is in the asker's language, and its link is built from PUBLIC_URL alone", async () => {
  const user = await server.signUp("Chosen words");
  await server.inject("POST", "/auth/magic-link", {
    body: { email: ` ${user.email.toUpperCase()} `, language: "pt" },
    headers: { host: "other.example.test", "x-forwarded-host": "other.example.test" },
  });
  const { headers, text, link, token } = await mail.waitForMail(user.email);
  expect(link).toMatch(/^https:\/\/monitor\.example\.test\/app\/#sign-in=[\w-]{43}$/);
  expect(headers).toContain("From: Club <club@example.test>");
  expect(text).toContain("Se você não pediu");
  expect(headers + text).not.toContain("Chosen words");
  expect(await tablesHolding(server, token)).toEqual([]);
});

test("a link signs in once, however many use it together, and not by GET", async () => {
  const user = await server.signUp();
  const token = await tokenFor(user);
  expect((await server.inject("GET", `/auth/magic-link/redeem?token=${token}`)).status).toBe(404);
  const replies = await Promise.all([1, 2, 3, 4].map(() => redeem(token)));
  expect(replies.map(({ body }) => body.error?.code ?? body.user.id).sort()).toEqual(
    [user.id, "invalid_link", "invalid_link", "invalid_link"].sort(),
  );
});

test("a link lasts 15 minutes", async () => {
  const user = await server.signUp();
  const [early, late] = [await tokenFor(user), await tokenFor(user)];
  server.setClock("2026-03-09T09:14:30Z");
  expect((await redeem(early)).status).toBe(200);
  server.setClock("2026-03-09T09:15:30Z");
  expect((await redeem(late)).body.error.code).toBe("invalid_link");
});

test("the first link ends the password and sign-ins of whoever signed up, and later ones do not", async () => {
  const { coach: squatter } = await server.createTeam();
  const bystander = await server.signUp();
  const stream = await openStream(server.url, squatter.accessToken);
  const owner = new Person(server.inject, (await redeem(await tokenFor(squatter), bystander)).body);
  await stream.ended;
  expect((await squatter.call("GET", "/me")).status).toBe(401);
  expect(await logIn(owner.email, squatter.password)).toBe(401);

  await owner.ok("POST", "/me/password", { newPassword: "a new password" });
  const forgetful = new Person(server.inject, (await redeem(await tokenFor(owner))).body);
  expect((await owner.ok("GET", "/me")).canResetPassword).toBe(false);
  expect(await logIn(owner.email, "a new password")).toBe(200);
  await forgetful.ok("POST", "/me/password", { newPassword: "a third password" });
  expect(await logIn(owner.email, "a third password")).toBe(200);
});

test("a first link used while signed in to that account ends nothing", async () => {
  const user = await server.signUp();
  expect((await redeem(await tokenFor(user), user)).status).toBe(200);
  await user.ok("GET", "/me");
  expect(await logIn(user.email, user.password)).toBe(200);
});

test("a closed account's link is void", async () => {
  const user = await server.signUp();
  const token = await tokenFor(user);
  await user.ok("POST", "/deletion-requests", { scope: "my_data", closeAccount: true });
  expect((await redeem(token)).body.error.code).toBe("invalid_link");
});

test("an unknown address gets the same answers, up to the same five an hour, and no mail", async () => {
  const user = await server.signUp();
  const askOften = async (email: string) => {
    const replies = await Promise.all(Array.from({ length: 7 }, () => ask(email)));
    return replies.map(({ status, body }) => `${status} ${body.error?.code ?? body.ok}`).sort();
  };
  const expected = [...Array(5).fill("200 true"), ...Array(2).fill("429 too_many_attempts")];
  expect(await askOften("unknown@example.test")).toEqual(expected);
  expect(await askOften(user.email)).toEqual(expected);
  await mail.waitForMail(user.email, 5);
  server.setClock("2026-03-09T10:01:00Z");
  expect((await redeem(await tokenFor(user))).status).toBe(200);
  expect(mail.mailsTo(user.email)).toHaveLength(6);
  expect(mail.mailsTo("unknown@example.test")).toEqual([]);
});

test("neither the answer nor a stop waits for a mail server that is silent", async () => {
  const onConnect = vi.fn();
  const silent = await startMailServer({ onConnect });
  onTestFinished(silent.close);
  const other = await startTestServer({
    env: { ...env, SMTP_URL: silent.url, LOG_LEVEL: "silent" },
  });
  expect((await ask((await other.signUp()).email, other)).body).toEqual({ ok: true });
  await waitUntil(() => onConnect.mock.calls.length > 0);
  await other.close();
});

test("without SMTP_URL links are off", async () => {
  const other = await startTestServer();
  onTestFinished(other.close);
  expect((await ask("user@example.test", other)).body.error.code).toBe("magic_links_off");
});

test("someone whose links others have used up always has a live one, or can get one", async () => {
  const user = await server.signUp();
  for (let link = 0; link < 5; link++) await tokenFor(user);
  expect((await ask(user.email)).status).toBe(429);
  server.setClock("2026-03-09T09:16:00Z");
  const token = await tokenFor(user);
  expect((await ask(user.email)).status).toBe(429);
  expect((await redeem(token)).status).toBe(200);
});

const signInByLink = async (user: Person, as?: Person) =>
  new Person(server.inject, (await redeem(await tokenFor(user), as)).body);
const resetOf = (user: Person) => user.ok("GET", "/me/password-reset");
const newPassword = "a new password";

test("ten wrong passwords by anyone do not stop a link and a new password", async () => {
  const user = await server.signUp();
  const lockOut = async () => {
    for (let guess = 0; guess < 10; guess++) await logIn(user.email, "a wrong guess");
    expect(await logIn(user.email, "a wrong guess")).toBe(429);
  };
  await lockOut();
  const back = await signInByLink(user);
  await lockOut();
  await back.ok("POST", "/me/password", { newPassword });
  expect(await logIn(user.email, newPassword)).toBe(200);

  await lockOut();
  await signInByLink(user);
  expect(await logIn(user.email, newPassword)).toBe(200);
});

test("an account whose first link erased its password says so until it has a new one", async () => {
  const user = await signInByLink(await server.signUp());
  server.setClock("2026-03-12T09:00:00Z");
  expect(await resetOf(user)).toEqual({ reason: "no_password", madeBy: null });
  await user.ok("POST", "/me/password", { newPassword });
  expect(await resetOf(user)).toEqual({ reason: null, madeBy: null });
});

test("a new password cancels the other link, and the sign-in of a third", async () => {
  const user = await server.signUp();
  const [first, second] = [await signInByLink(user), await signInByLink(user)];
  const unused = await tokenFor(user);
  await first.ok("POST", "/me/password", { newPassword });
  expect((await redeem(unused)).body.error.code).toBe("invalid_link");
  expect((await second.call("POST", "/me/password", { newPassword })).status).toBe(401);
});

test("a link's right to reset lasts 15 minutes, in the sign-in that used it", async () => {
  const user = await server.signUp();
  const again = await signInByLink(user, user);
  server.setClock("2026-03-09T09:14:00Z");
  expect(await resetOf(user)).toEqual({ reason: "link", madeBy: null });
  server.setClock("2026-03-09T09:16:00Z");
  const { status, body } = await again.call("POST", "/me/password", { newPassword });
  expect([status, body.error.field]).toEqual([400, "currentPassword"]);
  await again.ok("POST", "/auth/logout");
  expect((await user.call("GET", "/me")).status).toBe(401);
});

test("a first link cancels the codes of whoever signed up with the address", async () => {
  const { coach, athletes } = await server.createTeam("UTC", ["Athlete 01"]);
  const { code } = await coach.ok("POST", `/members/${athletes[0].id}/sign-in-code`);
  await signInByLink(athletes[0]);
  expect((await redeem(code)).body.error.code).toBe("invalid_link");
});
