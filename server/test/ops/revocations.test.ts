import { copyFileSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { DAY_MS } from "@athlete-monitor/domain/calendar";
import Sqlite from "better-sqlite3";
import { expect, test } from "vitest";
import { backupName } from "../../src/cli/datedCopies";
import { sqliteFile } from "../../src/db/dataDir";
import { PASSWORD, Person } from "../support/person";
import { POSTGRES_URL } from "../support/testDatabase";
import { emptyDatabase } from "./command";
import { backUp, restoreInto, serve } from "./inProcess";
import { scratchFolder, scratchPath } from "./scratch";

const NEW_PASSWORD = "another long password";

/** On SQLite `later` is the database that is replaced. PostgreSQL is restored into an empty one. */
const restoreOver = async (later: string, file: string, at?: string) => {
  const env = await emptyDatabase();
  if (!POSTGRES_URL) copyFileSync(later, sqliteFile(env.DATA_DIR));
  const { stdout, stderr } = await restoreInto(env, file, POSTGRES_URL ? later : undefined);
  expect(stderr).toBe("");
  const server = await serve(env, at);
  const post = async (path: string, body: unknown) =>
    (await server.inject("POST", path, { body })).status;
  return {
    ...server,
    stdout,
    post,
    logIn: ({ email }: { email: string }, password: string) =>
      post("/auth/login", { email, password }),
  };
};

const changePassword = (person: Person) =>
  person.ok("POST", "/me/password", { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });

test("removals, leavings, demotions and hand-overs hold after a restore", async () => {
  const server = await serve();
  const { coach, team, athletes } = await server.createTeam("UTC", ["Removed", "Left", "Stays"]);
  const [removed, left, stays] = athletes;
  const demoted = await server.join(coach, "Demoted", "staff");
  const heir = await server.join(coach, "Heir", "staff");
  const passedThrough = await server.signUp();
  const { code } = await coach.ok("POST", "/invites", { role: "athlete", maxUses: 20 });
  const file = await backUp(server);

  await passedThrough.ok("POST", "/join", { code });
  for (const { id } of [removed, passedThrough]) await coach.ok("DELETE", `/members/${id}`);
  await left.ok("DELETE", `/members/${left.id}`);
  await coach.ok("PATCH", `/members/${demoted.id}`, { role: "athlete" });
  await coach.ok("PUT", `/teams/${team.id}/owner`, { userId: heir.id });
  const later = await backUp(server);

  // The other way round too: an older database must not undo what the backup knows.
  for (const restored of [await restoreOver(later, file), await restoreOver(file, later)]) {
    const roles = [];
    for (const person of [removed, left, stays, demoted, coach, heir]) {
      roles.push((await restored.as(person).ok("GET", "/me")).role);
    }
    expect(roles).toEqual([null, null, "athlete", "athlete", "staff", "owner"]);
    for (const person of [removed, passedThrough]) {
      expect((await restored.as(person).call("POST", "/join", { code })).status).toBe(400);
    }
  }
});

test("old passwords, ended sign-ins and spent tokens stay out, and other sign-ins go on", async () => {
  const server = await serve();
  const { coach, athletes } = await server.createTeam("UTC", ["Changed", "Signed out", "Renewed"]);
  const [changed, signedOut, renewed] = athletes;
  const credentials = { email: changed.email, password: PASSWORD };
  const otherDevice = (await server.inject("POST", "/auth/login", { body: credentials })).body;
  const signInCode = await coach.ok("POST", `/members/${changed.id}/sign-in-code`);
  const file = await backUp(server);

  await changePassword(changed);
  await signedOut.ok("POST", "/auth/logout");
  let { refreshToken } = renewed;
  for (let time = 0; time < 2; time++) {
    ({ refreshToken } = (
      await server.inject("POST", "/auth/refresh", { body: { refreshToken } })
    ).body);
  }
  const later = await backUp(server);

  const forward = await restoreOver(later, file);
  expect(forward.stdout).toContain("Changes of password: 1.");
  for (const { post, logIn } of [forward, await restoreOver(file, later)]) {
    expect(await logIn(changed, PASSWORD)).toBe(401);
    expect(await logIn(changed, NEW_PASSWORD)).toBe(200);
    expect(await post("/auth/magic-link/redeem", { token: signInCode.code })).toBe(400);
    const statuses = [];
    for (const holder of [otherDevice, signedOut, renewed, { refreshToken }, changed, coach]) {
      statuses.push(await post("/auth/refresh", { refreshToken: holder.refreshToken }));
    }
    expect(statuses).toEqual([401, 401, 401, 200, 200, 200]);
  }
});

test.each([
  ["a year ahead", 365],
  ["ahead by days that have since passed", 3],
])("a backup from a clock %s brings back nothing that was taken away", async (_, days) => {
  const startedAt = Date.now() - 5 * DAY_MS;
  const server = await serve({ LOG_LEVEL: "silent" }, new Date(startedAt).toISOString());
  const goTo = (instant: number) => server.setClock(new Date(instant).toISOString());
  const { coach: founder, team } = await server.createTeam("UTC");

  goTo(startedAt + days * DAY_MS);
  const credentials = { email: founder.email, password: PASSWORD };
  const signIn = await server.inject("POST", "/auth/login", { body: credentials });
  const coach = new Person(server.inject, signIn.body);
  const removed = await server.join(coach, "Removed");
  const demoted = await server.join(coach, "Demoted", "staff");
  const standIn = await server.join(coach, "Stand-in", "staff");
  await coach.ok("PUT", `/teams/${team.id}/owner`, { userId: standIn.id });
  const file = await backUp(server);

  goTo(startedAt + 60_000);
  await standIn.ok("PUT", `/teams/${team.id}/owner`, { userId: coach.id });
  await coach.ok("DELETE", `/members/${removed.id}`);
  await coach.ok("PATCH", `/members/${demoted.id}`, { role: "athlete" });
  const spent = { refreshToken: coach.refreshToken };
  for (let time = 0; time < 2; time++) {
    const body = { refreshToken: coach.refreshToken };
    coach.refreshToken = (await server.inject("POST", "/auth/refresh", { body })).body.refreshToken;
  }
  const later = await backUp(server);

  for (const restored of [await restoreOver(later, file), await restoreOver(file, later)]) {
    expect.soft(await restored.post("/auth/refresh", spent)).toBe(401);
    const roles = [];
    for (const person of [removed, demoted, standIn, coach]) {
      roles.push((await restored.as(person).ok("GET", "/me")).role);
    }
    expect.soft(roles).toEqual([null, "athlete", "staff", "owner"]);
  }
});

test("codes that were cancelled, used or made by someone since removed admit nobody", async () => {
  const server = await serve();
  const { coach } = await server.createTeam("UTC");
  const removed = await server.join(coach, "Removed", "staff");
  const invites = [];
  for (const maker of [coach, coach, removed, coach]) {
    invites.push(await maker.ok("POST", "/invites", { role: "staff" }));
  }
  const stranger = await server.signUp();
  const file = await backUp(server);
  await coach.ok("DELETE", `/invites/${invites[0].code}`);
  await (await server.signUp()).ok("POST", "/join", { code: invites[1].code });
  await coach.ok("DELETE", `/members/${removed.id}`);

  const restored = await restoreOver(await backUp(server), file);
  const statuses = [];
  for (const { code } of invites) {
    statuses.push((await restored.as(stranger).call("POST", "/join", { code })).status);
  }
  expect(statuses).toEqual([400, 400, 400, 200]);
});

test("what was taken away is read from a database of release 0.1.0 too", async () => {
  const fixture = (ending: string) =>
    readFileSync(new URL(`releases/0.1.0.${ending}`, import.meta.url));
  const { at, users } = JSON.parse(String(fixture("json")));
  const [file, later] = [scratchPath(fixture("sqlite")), scratchPath(fixture("sqlite"))];
  const sqlite = new Sqlite(later);
  const athlete = sqlite
    .prepare<[string], { id: string; email: string }>(
      `select id, email from users join memberships on id = "userId"
        where role = 'athlete' and status = 'active' and email in (select value from json_each(?))`,
    )
    .get(JSON.stringify(users.map(({ email }) => email)));
  sqlite
    .exec(
      `update memberships set status = 'removed', "roleSince" = "roleSince" + 1
         where "userId" = '${athlete.id}';
       update users set "passwordHash" = null where id = '${athlete.id}';
       delete from "signIns" where "userId" = '${athlete.id}'`,
    )
    .close();

  const { stdout, logIn, post } = await restoreOver(later, file, at);
  expect(stdout).toContain("Removals and changes of role: 1. Changes of password: 1.");
  for (const { email, password, refreshToken } of users) {
    const status = email === athlete.email ? 401 : 200;
    expect(await logIn({ email }, password)).toBe(status);
    expect(await post("/auth/refresh", { refreshToken })).toBe(status);
  }
});

test("where the database is lost, the folder's last backup says what was taken away", async () => {
  const server = await serve();
  const { coach, athletes } = await server.createTeam("UTC", ["Removed"]);
  const folder = scratchFolder();
  const first = await backUp(server, folder);
  await coach.ok("DELETE", `/members/${athletes[0].id}`);
  const last = await backUp(server, folder);

  const env = await emptyDatabase();
  // As a server that has found its database gone leaves it.
  await (await serve(env)).stop();
  const { stderr } = await restoreInto(env, first);
  expect(stderr).toMatch(POSTGRES_URL ? /^No database was here/ : /it is empty or another club's/);
  expect(stderr).toContain(`What was taken away after ${last} is back`);
  const { inject } = await serve(env);
  const me = async ({ accessToken }: Person) =>
    (await inject("GET", "/me", { token: accessToken })).body.role;
  expect([await me(coach), await me(athletes[0])]).toEqual(["owner", null]);
});

test("a backup that is dated ahead hides no later one in its folder", async () => {
  const server = await serve();
  const { coach, athletes } = await server.createTeam("UTC", ["Removed"]);
  const folder = scratchFolder();
  const backUpAt = async (days: number) => {
    const file = join(folder, backupName(Date.now() + days * DAY_MS));
    copyFileSync(await backUp(server), file);
    return file;
  };
  const [first, ahead] = [await backUpAt(-2), await backUpAt(365)];
  await coach.ok("DELETE", `/members/${athletes[0].id}`);
  const last = await backUpAt(-1);

  for (const file of [first, ahead]) {
    const env = await emptyDatabase();
    const { stderr } = await restoreInto(env, file);
    const me = await (await serve(env)).inject("GET", "/me", { token: athletes[0].accessToken });
    expect(me.body.role).toBeNull();
    expect(stderr).toContain(`What was taken away after ${last} is back`);
  }
});

test("changed addresses, and what a sign-in code did, hold after a restore", async () => {
  const server = await serve();
  const { coach, athletes } = await server.createTeam("UTC", ["One", "Two", "Opened", "Promoted"]);
  const [one, two, opened, promoted] = athletes;
  await server.context.db.updateTable("users").set({ emailVerifiedAt: 1 }).execute();
  const file = await backUp(server);

  const move = (person: Person, email: string) =>
    person.ok("PUT", "/me/email", { email, currentPassword: PASSWORD });
  await move(one, "between@example.test");
  await move(two, one.email);
  await move(one, two.email);
  const newcomer = await server.join(coach, "Newcomer", "staff");
  const { code } = await newcomer.ok("POST", `/members/${opened.id}/sign-in-code`);
  await server.inject("POST", "/auth/magic-link/redeem", { body: { token: code } });
  for (const role of ["staff", "athlete"]) {
    await coach.ok("PATCH", `/members/${promoted.id}`, { role });
  }
  const later = await backUp(server);

  for (const restored of [await restoreOver(later, file), await restoreOver(file, later)]) {
    const users = await restored.context.db.selectFrom("users").selectAll().execute();
    expect(athletes.map(({ id }) => users.find((user) => user.id === id))).toMatchObject([
      { email: two.email, emailVerifiedAt: null },
      { email: one.email, emailVerifiedAt: null },
      { passwordHash: null, emailVerifiedAt: null, lastCodeUsedAt: expect.any(Number) },
      { hasBeenStaff: 1, emailVerifiedAt: 1 },
    ]);
  }
});
