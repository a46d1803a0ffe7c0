import { hash } from "node:crypto";
import { describe, expect, test } from "vitest";
import { PASSWORD } from "./support/person";
import { useServer } from "./support/useServer";

const server = useServer("2026-03-09T09:00:00Z");
const post = (url: string, body: object) => server.inject("POST", url, { body });
const login = (email: string, password = PASSWORD) => post("/auth/login", { email, password });
const refresh = (refreshToken: string) => post("/auth/refresh", { refreshToken });
const statusOfMe = async (token: string) => (await server.inject("GET", "/me", { token })).status;

describe("signing up and in", () => {
  test("addresses match whatever their case or surrounding spaces", async () => {
    const { id } = await server.signUp("Athlete 01", " Athlete01@Example.Test ");
    expect((await login("ATHLETE01@example.test  ")).body.user).toEqual({
      id,
      email: "athlete01@example.test",
      displayName: "Athlete 01",
    });
    const again = await post("/auth/signup", {
      email: "athlete01@example.test",
      password: PASSWORD,
      displayName: "Twin",
    });
    expect([again.status, again.body.error.field]).toEqual([409, "email"]);
  });

  test("a wrong password and an unknown address get the same answer", async () => {
    const { email } = await server.signUp();
    const [wrong, unknown] = [
      await login(email, "not this one"),
      await login("nobody@example.test"),
    ];
    expect(wrong.status).toBe(401);
    expect(unknown.text).toBe(wrong.text);
  });

  test("ten wrong passwords, even at once, close that account's sign-in for the hour", async () => {
    const [target, neighbour] = [await server.signUp(), await server.signUp()];
    const guesses = await Promise.all(
      Array.from({ length: 14 }, () => login(target.email, "a guess")),
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect((await login(target.email)).body.error.code).toBe("too_many_attempts");
    expect((await login(neighbour.email)).status).toBe(200);
    server.setClock("2026-03-09T10:05:00Z");
    expect((await login(target.email)).status).toBe(200);
  });

  test("right passwords do not count against the limit", async () => {
    const { email } = await server.signUp();
    for (let count = 0; count < 12; count++) expect((await login(email)).status).toBe(200);
  });

  test("tokens and passwords are stored only as hashes", async () => {
    const { accessToken, refreshToken } = await server.signUp();
    const { db } = server.context;
    const stored = JSON.stringify([
      await db.selectFrom("tokens").selectAll().execute(),
      await db.selectFrom("users").selectAll().execute(),
    ]);
    for (const secret of [accessToken, refreshToken, PASSWORD])
      expect(stored).not.toContain(secret);
    expect(stored).toContain("$argon2id$");
  });
});

describe("tokens", () => {
  test("an access token lasts an hour, and a refresh token 90 days from its last use", async () => {
    const { accessToken, refreshToken } = await server.signUp();
    server.setClock("2026-03-09T09:59:00Z");
    expect(await statusOfMe(accessToken)).toBe(200);
    server.setClock("2026-03-09T10:01:00Z");
    expect(await statusOfMe(accessToken)).toBe(401);
    for (const [clock, status] of [
      ["2026-06-06", 200],
      ["2026-09-03", 200],
      ["2026-12-03", 401],
    ] as const) {
      server.setClock(`${clock}T09:00:00Z`);
      expect((await refresh(refreshToken)).status, clock).toBe(status);
    }
  });

  test("a refresh token stays valid until its successor is used", async () => {
    const { refreshToken } = await server.signUp();
    await refresh(refreshToken);
    const successor = (await refresh(refreshToken)).body;
    expect(await statusOfMe(successor.accessToken)).toBe(200);
    expect((await refresh(successor.refreshToken)).status).toBe(200);
    expect((await refresh(refreshToken)).status).toBe(401);
  });

  test("signing out ends that sign-in and no other", async () => {
    const person = await server.signUp();
    const otherPhone = (await login(person.email)).body;
    expect(await person.ok("POST", "/auth/logout")).toEqual({ ok: true });
    expect(await statusOfMe(person.accessToken)).toBe(401);
    expect((await refresh(person.refreshToken)).status).toBe(401);
    expect(await statusOfMe(otherPhone.accessToken)).toBe(200);
  });

  test("a refresh token's hash ends its sign-in, however late, and does nothing else", async () => {
    const person = await server.signUp();
    const otherPhone = (await login(person.email)).body;
    const refreshTokenHash = hash("sha256", person.refreshToken);
    expect(await statusOfMe(refreshTokenHash)).toBe(401);
    expect((await refresh(refreshTokenHash)).status).toBe(401);

    server.setClock("2026-04-09T09:00:00Z");
    const end = () => server.inject("POST", "/auth/end-sign-in", { body: { refreshTokenHash } });
    expect([(await end()).status, (await end()).status]).toEqual([200, 200]);
    expect((await refresh(person.refreshToken)).status).toBe(401);
    expect((await refresh(otherPhone.refreshToken)).status).toBe(200);
  });
});

describe("the profile", () => {
  test("a new name is kept", async () => {
    const person = await server.signUp();
    const changed = await person.ok("PATCH", "/me", { displayName: " Athlete 07 " });
    expect(changed).toMatchObject({
      user: { displayName: "Athlete 07" },
      team: null,
      role: null,
      canResetPassword: false,
    });
    expect(await person.ok("GET", "/me")).toEqual(changed);
  });

  test("others' wrong guesses do not stop a change of password, which clears them", async () => {
    const person = await server.signUp();
    const otherPhone = (await login(person.email)).body;
    const newPassword = "another long password";
    const guess = () =>
      server.inject("POST", "/me/password", {
        token: otherPhone.accessToken,
        body: { currentPassword: "a guess", newPassword },
      });
    for (let tries = 0; tries < 10; tries++)
      await Promise.all([login(person.email, "a guess"), guess()]);
    expect([(await login(person.email)).status, (await guess()).status]).toEqual([429, 429]);
    await person.ok("POST", "/me/password", { currentPassword: PASSWORD, newPassword });
    expect((await login(person.email, newPassword)).status).toBe(200);
  });

  test("a new password needs the current one, and ends the other sign-ins", async () => {
    const person = await server.signUp();
    const otherPhone = (await login(person.email)).body;
    const newPassword = "senha nova e longa é";
    for (const currentPassword of [undefined, "a guess"]) {
      const { status, body } = await person.call("POST", "/me/password", {
        currentPassword,
        newPassword,
      });
      expect([status, body.error.field]).toEqual([400, "currentPassword"]);
    }
    await person.ok("POST", "/me/password", { currentPassword: PASSWORD, newPassword });
    expect([
      await statusOfMe(person.accessToken),
      await statusOfMe(otherPhone.accessToken),
    ]).toEqual([200, 401]);
    expect((await login(person.email)).status).toBe(401);
    expect((await login(person.email, newPassword.normalize("NFD"))).status).toBe(200);
  });
});
