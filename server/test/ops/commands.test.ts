import { once } from "node:events";
import * as fs from "node:fs";
import { createServer, type AddressInfo } from "node:net";
import { dirname, join } from "node:path";
import Sqlite from "better-sqlite3";
import { describe, expect, onTestFinished, test } from "vitest";
import { sqliteFile } from "../../src/db/dataDir";
import { POSTGRES_URL } from "../support/testDatabase";
import { waitUntil } from "../support/waitUntil";
import {
  countPostgresTables,
  emptyDatabase,
  foundTeam,
  preloading,
  runCommand,
  startProcess,
} from "./command";
import { backUp, restoreInto, serve } from "./inProcess";
import { scratchPath } from "./scratch";
import { expectKept, keepWriting } from "./writers";

const failure = (words: RegExp) => ({ code: 1, stderr: expect.stringMatching(words) });
const isPrivate = (path: string) =>
  process.platform === "win32" || (fs.statSync(path).mode & 0o077) === 0;

test("--help lists the commands, and a mistyped one serves nothing", async () => {
  const { code, stdout } = await runCommand({}, "--help");
  expect(code).toBe(0);
  expect(stdout).toMatch(/serve[^]*backup[^]*restore[^]*reset-password[^]*move-to-postgres/);
  expect(await runCommand({}, "bakup")).toMatchObject(failure(/Did you mean backup/));
});

test("a wrong setting or an unusable folder fails the start by name", async () => {
  const DATA_DIR = join(scratchPath("a file"), "data");
  expect(await runCommand({ PORT: "eighty" })).toMatchObject(failure(/^PORT: .*\n$/));
  expect(await runCommand({ DATA_DIR })).toMatchObject(failure(/^DATA_DIR: .*\n$/));
});

test("a start on a busy port, as beside an older server, migrates nothing", async () => {
  const olderServer = createServer().listen(0, "127.0.0.1");
  await once(olderServer, "listening");
  onTestFinished(() => void olderServer.close());
  const PORT = String((olderServer.address() as AddressInfo).port);
  const env = await emptyDatabase();
  const release = fs.readFileSync(new URL("releases/0.1.0.sqlite", import.meta.url));
  fs.writeFileSync(sqliteFile(env.DATA_DIR), release);

  expect(await runCommand({ ...env, PORT })).toMatchObject(failure(/PORT: .*already in use/));
  expect(fs.readFileSync(sqliteFile(env.DATA_DIR)).equals(release)).toBe(true);
  if (POSTGRES_URL) expect(await countPostgresTables(env)).toBe(0);
});

test("a command beside an older server does not migrate its database", async () => {
  const env = { DATA_DIR: (await emptyDatabase()).DATA_DIR };
  const release = fs.readFileSync(new URL("releases/0.2.0.sqlite", import.meta.url));
  fs.writeFileSync(sqliteFile(env.DATA_DIR), release);
  expect(await runCommand(env, "reset-password", "user01@example.test")).toMatchObject(
    failure(/from an earlier release. Restart the server/),
  );
  expect(fs.readFileSync(sqliteFile(env.DATA_DIR)).equals(release)).toBe(true);
});

test("after a change of Node, the server and its commands say how to rebuild SQLite", async () => {
  const env = preloading(`
    const { dlopen } = process;
    process.dlopen = (module, file, ...flags) => {
      if (file.includes("better_sqlite3")) throw new Error("compiled against a different Node.js");
      return dlopen(module, file, ...flags);
    };`);
  for (const words of [["serve"], ["backup", scratchPath()]]) {
    expect(await runCommand({ ...env, DATA_DIR: scratchPath() }, ...words)).toMatchObject(
      failure(/^SQLite [^]*npm rebuild --global[^]*compiled against a different/),
    );
  }
});

test("a settings file is read, is overruled by the environment, and must exist", async () => {
  const file = scratchPath('# A comment\nPORT=eighty\nLOG_LEVEL="a#b"\n');
  const serveWith = (path: string) => runCommand({ PORT: "0" }, "--settings", path, "serve");
  expect(await serveWith(file)).toMatchObject(failure(/^LOG_LEVEL: .*\n$/));
  expect(await serveWith(scratchPath())).toMatchObject(failure(/no such file/));
});

test("a backup taken under load restores whole", async () => {
  const env = await emptyDatabase();
  const server = await startProcess(env);
  const team = await foundTeam(server, 6);
  const file = scratchPath();
  const { acknowledged, stop } = keepWriting(server, team);
  await waitUntil(() => acknowledged.size === 6);
  const beforeBackup = new Map(acknowledged);
  expect(await runCommand(env, "backup", file)).toMatchObject({ code: 0 });
  await stop();
  expect(acknowledged).not.toEqual(beforeBackup);
  expect(fs.readdirSync(dirname(file))).toEqual(["scratch"]);
  expect(isPrivate(file)).toBe(true);
  expect(await runCommand(env, "backup", file)).toMatchObject(failure(/exists already/));

  const elsewhere = await emptyDatabase();
  expect(await runCommand(elsewhere, "restore", file)).toMatchObject({ code: 0 });
  await expectKept(await startProcess(elsewhere), team, beforeBackup);
});

test("reset-password lets a locked-out user in, and ends their sign-ins", async () => {
  const server = await serve();
  const { env } = server;
  const { coach } = await foundTeam(server, 1);
  const logIn = async (password) =>
    (await server.inject("POST", "/auth/login", { body: { email: coach.email, password } })).status;
  for (let guess = 0; guess < 10; guess++) await logIn("a wrong guess");

  const { stdout } = await runCommand(env, "reset-password", " Coach@Example.test ");
  expect(await logIn(/is now (\S+)/.exec(stdout)[1])).toBe(200);
  expect(await logIn(coach.password)).toBe(401);
  expect((await coach.call("GET", "/me")).status).toBe(401);
  expect(await runCommand(env, "reset-password", "nobody@example.test")).toMatchObject(
    failure(/No account has the address/),
  );
});

describe.skipIf(POSTGRES_URL)("on SQLite", () => {
  /** A running server with one team, and a backup of it. */
  const backedUpClub = async (start: typeof serve | typeof startProcess = serve) => {
    const env = { DATA_DIR: scratchPath() };
    const server = await start(env);
    const { coach } = await foundTeam(server, 1);
    const file = await backUp({ env });
    return { env, server, coach, file };
  };

  test("data files are private", async () => {
    const { DATA_DIR } = (await backedUpClub(startProcess)).env;
    const paths = [DATA_DIR, ...fs.readdirSync(DATA_DIR).map((name) => join(DATA_DIR, name))];
    expect(paths).toContain(`${sqliteFile(DATA_DIR)}-wal`);
    expect(paths.filter((path) => !isPrivate(path))).toEqual([]);
  });

  test("a second server on one folder is refused, until the first has gone", async () => {
    const env = { DATA_DIR: scratchPath() };
    const first = await startProcess(env);
    expect(await runCommand(env)).toMatchObject(failure(/^DATA_DIR: another server is using/));
    await first.stop("SIGKILL");
    expect((await (await startProcess(env)).inject("GET", "/health")).status).toBe(200);
  });

  test("a command in a folder with no database makes none", async () => {
    const env = { DATA_DIR: scratchPath() };
    for (const words of [
      ["backup", scratchPath()],
      ["reset-password", "a@example.test"],
    ]) {
      expect(await runCommand(env, ...words)).toMatchObject(failure(/^DATA_DIR: there is no data/));
    }
    expect(fs.existsSync(env.DATA_DIR)).toBe(false);
  });

  test("restore waits for the server to end, and keeps what it replaces", async () => {
    const { env, server, coach, file } = await backedUpClub(startProcess);
    await coach.ok("PATCH", "/me", { displayName: "Renamed after the backup" });
    expect(await runCommand(env, "restore", file)).toMatchObject(failure(/Stop it first/));
    await server.stop("SIGKILL");

    const { stdout } = await runCommand(env, "restore", file);
    const nameIn = async (DATA_DIR) =>
      (await (await serve({ DATA_DIR })).as(coach).ok("GET", "/me")).user.displayName;
    expect(await nameIn(env.DATA_DIR)).toBe("coach");
    expect(await nameIn(/kept in (.+)\.$/m.exec(stdout)[1])).toBe("Renamed after the backup");
  });

  test("restore refuses a damaged backup, and replaces a damaged database", async () => {
    const { env, server, file } = await backedUpClub();
    await server.stop();
    const database = fs.readFileSync(sqliteFile(env.DATA_DIR));
    const whole = fs.readFileSync(file);
    const withHole = Buffer.from(whole).fill(0, 40_960, 49_152);
    for (const damaged of ["", "not a database", whole.subarray(0, -5000), withHole]) {
      await expect(restoreInto(env, scratchPath(damaged))).rejects.toThrow(/damaged/);
    }
    expect(fs.readFileSync(sqliteFile(env.DATA_DIR)).equals(database)).toBe(true);
    expect(fs.readdirSync(env.DATA_DIR)).toEqual(["athlete-monitor.sqlite", "lock"]);

    fs.writeFileSync(sqliteFile(env.DATA_DIR), "not a database");
    expect((await restoreInto(env, file)).stdout).toMatch(/^Restored /m);
  });

  test("a database from a newer release is refused untouched", async () => {
    const { file } = await backedUpClub();
    new Sqlite(file)
      .exec("insert into kysely_migration values ('999Future', '2999-01-01T00:00:00Z')")
      .close();
    const { DATA_DIR } = await emptyDatabase();
    expect(await runCommand({ DATA_DIR }, "restore", file)).toMatchObject(failure(/newer release/));
    fs.copyFileSync(file, sqliteFile(DATA_DIR));
    expect(await runCommand({ DATA_DIR })).toMatchObject(failure(/^DATA_DIR: .*newer release/));
    expect(fs.readFileSync(sqliteFile(DATA_DIR)).equals(fs.readFileSync(file))).toBe(true);
  });
});
