import { cpSync, mkdirSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { checkDatabase } from "../../src/cli/databaseFiles";
import { openDatabase } from "../../src/db/openDatabase";
import { readSettings } from "../../src/settings/settings";
import { POSTGRES_URL } from "../support/testDatabase";
import { emptyDatabase, foundTeam, preloading, runCommand, startProcess } from "./command";
import { backUp, serve } from "./inProcess";
import { scratchFolder, scratchPath } from "./scratch";

/** Settings with which a command is killed just before its `step`th change to a folder. */
const killedAt = (step: number) => {
  const hook = `
    import fs from "node:fs";
    import { syncBuiltinESMExports } from "node:module";
    let steps = 0;
    for (const name of ["mkdtemp", "copyFile", "writeFile", "rename", "rm"]) {
      const change = fs[name + "Sync"];
      fs[name + "Sync"] = (...given) => {
        if (++steps === ${step}) process.kill(process.pid, "SIGKILL");
        return change(...given);
      };
    }
    syncBuiltinESMExports();`;
  return preloading(hook);
};

/** Runs `attempt` with a kill at each step in turn, until its command gets to the end. */
const atEveryStep = async (attempt: (kill: Record<string, string>) => Promise<number | null>) => {
  let step = 1;
  for (let code; (code = await attempt(killedAt(step))) !== 0; step++) expect(code).toBeNull();
  expect(step).toBeGreaterThan(2);
};

const clubIn = async (env: Record<string, string>) => {
  const { db, close } = await openDatabase(readSettings(env));
  const rows = await db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "userId")
    .select(["displayName", "status"])
    .orderBy("displayName")
    .execute();
  await close();
  return rows.map(({ displayName, status }) => `${displayName} ${status}`).join(", ");
};

const LATEST = "athlete0 removed, renamed active";

/** The server is killed too, so on SQLite its last commits are only in the write-ahead log. */
const changedSinceBackup = async (env: Record<string, string>) => {
  const server = await startProcess(env);
  const { coach, athletes } = await foundTeam(server, 1);
  const file = await backUp({ env });
  await coach.ok("PATCH", "/me", { displayName: "renamed" });
  await coach.ok("DELETE", `/members/${athletes[0].id}`);
  await server.stop("SIGKILL");
  const copyOfFolder = () => {
    const DATA_DIR = scratchPath();
    cpSync(env.DATA_DIR, DATA_DIR, { recursive: true });
    return DATA_DIR;
  };
  return { file, copyOfFolder };
};

test("a killed backup leaves no broken file, and the next one clears its copy", async () => {
  const { env, signUp } = await serve();
  await signUp();
  const folder = scratchFolder();
  mkdirSync(join(folder, "download.partial-abcdef", "another program's"), { recursive: true });
  const seen = new Set<string>();
  await atEveryStep(async (kill) => {
    const { code } = await runCommand({ ...env, ...kill }, "backup", folder);
    for (const name of readdirSync(folder)) {
      seen.add(name);
      if (name.endsWith(".sqlite")) await checkDatabase(join(folder, name), name);
    }
    return code;
  });
  expect([...seen].join()).toContain(".sqlite.partial-");
  expect(readdirSync(folder).filter((name) => !name.endsWith(".sqlite"))).toEqual([
    "download.partial-abcdef",
  ]);
});

test.skipIf(POSTGRES_URL)("a killed restore leaves the old club or the restored one", async () => {
  const { file, copyOfFolder } = await changedSinceBackup(await emptyDatabase());
  const outcomes = new Set<string>();
  await atEveryStep(async (kill) => {
    const DATA_DIR = copyOfFolder();
    const { code } = await runCommand({ DATA_DIR, ...kill }, "restore", file);
    const clubs = [await clubIn({ DATA_DIR })];
    for (const name of readdirSync(DATA_DIR)) {
      expect(name).not.toMatch(/^restor/);
      if (name.startsWith("replaced-"))
        clubs.push(await clubIn({ DATA_DIR: join(DATA_DIR, name) }));
    }
    outcomes.add(clubs.join(" in place of "));
    return code;
  });
  expect([...outcomes]).toEqual([LATEST, `athlete0 removed, coach active in place of ${LATEST}`]);
});

test.runIf(POSTGRES_URL)("a killed restore fills PostgreSQL whole or not at all", async () => {
  const { file } = await changedSinceBackup(await emptyDatabase());
  const outcomes = new Set<string>();
  await atEveryStep(async (kill) => {
    const env = await emptyDatabase();
    const { code } = await runCommand({ ...env, ...kill }, "restore", file);
    await (await startProcess(env)).stop();
    expect(readdirSync(env.DATA_DIR).join()).not.toContain("restoring-");
    outcomes.add(await clubIn(env));
    return code;
  });
  expect([...outcomes]).toEqual(["", "athlete0 active, coach active"]);
});

test.runIf(POSTGRES_URL)("a killed move leaves the club in one database only", async () => {
  const { copyOfFolder } = await changedSinceBackup({ DATA_DIR: scratchPath() });
  await atEveryStep(async (kill) => {
    const env = { ...(await emptyDatabase()), DATA_DIR: copyOfFolder() };
    const { code } = await runCommand({ ...env, ...kill }, "move-to-postgres");
    const onSqlite = await clubIn({ DATA_DIR: env.DATA_DIR, DATABASE_URL: "" }).catch(String);
    expect([onSqlite, await clubIn(env)]).toEqual(
      onSqlite === LATEST ? [LATEST, ""] : [expect.stringMatching(/moved to PostgreSQL/), LATEST],
    );
    return code;
  });
});
