import { spawnSync } from "node:child_process";
import * as fs from "node:fs";
import { join } from "node:path";
import { DAY_MS, HOUR_MS } from "@athlete-monitor/domain/calendar";
import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { backup } from "../../src/cli/backup";
import { sizeOfDatabase } from "../../src/cli/backupRoom";
import { backupName, backupsIn, newestFirstIn } from "../../src/cli/datedCopies";
import { backupWarning } from "../../src/cli/serverNotices";
import { sqliteFile, stampOf, tryLock } from "../../src/db/dataDir";
import { POSTGRES_URL } from "../support/testDatabase";
import { startTestServer } from "../support/testServer";
import { COMMAND, countPostgresTables, emptyDatabase, runCommand, startProcess } from "./command";
import { scratchFolder, scratchPath } from "./scratch";

vi.spyOn(console, "log").mockReturnValue();
vi.spyOn(console, "warn").mockReturnValue();
vi.mock("node:fs", async (original) => {
  const real = await original<typeof fs>();
  return { ...real, statfsSync: vi.fn(real.statfsSync) };
});

const START = Date.parse("2026-03-01T04:15:00Z");
const day = (number: number) => START + number * DAY_MS;

/** A club founded on day 0, and a folder with stand-ins for the backups of `days`. */
const club = async (days: number[] = []) => {
  const server = await startTestServer({ at: new Date(START).toISOString() });
  onTestFinished(server.close);
  await server.signUp();
  const folder = scratchFolder();
  for (const number of days) fs.writeFileSync(join(folder, backupName(day(number))), "");
  const backUpOn = async (number: number, target = folder) => {
    const clock = vi.spyOn(Date, "now").mockReturnValue(day(number));
    await backup(server.context.settings, target).finally(() => clock.mockRestore());
  };
  const kept = () => backupsIn(folder).map(({ madeAt }) => (madeAt - START) / DAY_MS);
  return { ...server, folder, backUpOn, kept };
};

test("a folder keeps four weeks of backups, and whatever else it holds", async () => {
  const { env, folder, backUpOn, kept } = await club([1, 2, 3, 4]);
  const others = ["2020-01-01.sqlite", `${backupName(day(-90))}.gpg`, "athlete-monitor-old.sqlite"];
  for (const name of others) fs.writeFileSync(join(folder, name), "");
  const [old, recent] = [0, 20].map((number) =>
    join(env.DATA_DIR, `replaced-${stampOf(day(number))}`),
  );
  for (const setAside of [old, recent]) fs.mkdirSync(setAside);

  await backUpOn(30, join(folder, "named.sqlite"));
  expect(kept()).toEqual([1, 2, 3, 4]);
  await backUpOn(31);
  expect(kept()).toEqual([3, 4, 31]);
  expect(fs.readdirSync(folder)).toEqual(expect.arrayContaining([...others, "named.sqlite"]));
  expect([fs.existsSync(old), fs.existsSync(recent)]).toEqual([false, true]);
});

test.each([365, -365])("one night with the clock %i days out costs no backup", async (wrong) => {
  const { backUpOn, kept } = await club([1]);
  for (const number of [2, wrong, 3, 4]) await backUpOn(number);
  expect(kept()).toEqual([1, 2, 3, 4]);
});

test("a backup that is dated ahead is not taken for the newest", () => {
  const folder = scratchFolder();
  const [real, ahead] = [Date.now() - DAY_MS, Date.now() + 365 * DAY_MS];
  for (const time of [real, ahead]) fs.writeFileSync(join(folder, backupName(time)), "");
  expect(newestFirstIn(folder)[0].madeAt).toBe(real);
});

test("a backup that fails leaves the last good one, however old", async () => {
  const { context, folder, backUpOn } = await club();
  await backUpOn(1);
  await sql`delete from "lastBackup"`.execute(context.db);
  await sql`alter table "wellnessEntries" rename to lost`.execute(context.db);
  await expect(backUpOn(90)).rejects.toThrow(/wellnessEntries/);
  expect(fs.readdirSync(folder)).toEqual([backupName(day(1))]);
});

test("a disk that others have filled gets no backup, and keeps the last good one", async () => {
  const { context, folder, backUpOn, kept } = await club();
  for (const number of [1, 2, 3]) await backUpOn(number);
  fs.truncateSync(join(folder, backupName(day(3))), 5000);
  const free = { bavail: await sizeOfDatabase(context.db), bsize: 1 };
  const disk = vi.mocked(fs.statfsSync).mockReturnValue(free as fs.StatsFs);
  onTestFinished(() => void disk.mockReset());

  await expect(backUpOn(4, join(folder, "named.sqlite"))).rejects.toThrow(/^No backup was made/);
  expect(kept()).toEqual([1, 2, 3]);
  await expect(backUpOn(4)).rejects.toThrow(/^No backup was made.* MB free.* Free some space/);
  expect(kept()).toEqual([2]);
});

// Linux lets a process mount a small file system that only it can see.
const inOwnMounts = (script: string, env = {}) =>
  spawnSync("unshare", ["--map-root-user", "--mount", "sh", "-euc", script], {
    env: { PATH: process.env.PATH, ...env },
    encoding: "utf8",
  });

test.runIf(!POSTGRES_URL && inOwnMounts("mount -t tmpfs tmpfs /tmp").status === 0).each([
  { room: 3.5, keeps: 1 },
  { room: 4.5, keeps: 2 },
])(
  "a disk with room for $room databases keeps $keeps, and leaves the database its space",
  async ({ room, keeps }) => {
    const { env, context, folder } = await club();
    const size = await sizeOfDatabase(context.db);
    const { stdout, stderr } = inOwnMounts(
      `mount -t tmpfs -o size=${room * size} tmpfs "$folder"
      for night in $(seq ${Math.ceil(room)}); do "$node" "$command" backup "$folder"; done
      echo "Kept" $(ls "$folder")
      echo "Free $(($(stat -f -c '%a * %S' "$folder")))"`,
      { ...env, folder, node: process.execPath, command: COMMAND },
    );
    expect(stderr).toBe("");
    const made = stdout.match(/(?<=^Backed up to .*)athlete-monitor-[^/\s]*\.sqlite/gm);
    expect(stdout).toContain(`Kept ${made.slice(-keeps).join(" ")}\n`);
    expect(Number(/^Free (\d+)/m.exec(stdout)[1])).toBeGreaterThanOrEqual(2 * size);
  },
);

test("a backup leaves alone the copy of one that is still running", async () => {
  const { folder, backUpOn } = await club();
  const scratch = join(folder, "other.partial-abcdef");
  const release = tryLock(scratch, "backup.lock", "alone");
  await backUpOn(1);
  expect(fs.existsSync(scratch)).toBe(true);
  release();
  await backUpOn(2);
  expect(fs.existsSync(scratch)).toBe(false);
});

test("an empty database is not backed up, before or after a server has opened it", async () => {
  const env = await emptyDatabase();
  const folder = scratchFolder();
  const refusal = async () => (await runCommand(env, "backup", folder)).stderr;
  expect(await refusal()).toMatch(POSTGRES_URL ? /^DATABASE_URL: .* is empty/ : /no database/);
  if (POSTGRES_URL) expect(await countPostgresTables(env)).toBe(0);
  const { stdout } = await (await startProcess(env)).stop();
  expect(stdout).toMatch(/\nOpened .*\. It is empty\.\n$/);
  expect(await refusal()).toMatch(/the database is empty/);
  expect(fs.readdirSync(folder)).toEqual([]);
});

test("a backup does not migrate the SQLite database of an earlier release", async () => {
  const DATA_DIR = scratchFolder();
  const release = fs.readFileSync(new URL("releases/0.1.0.sqlite", import.meta.url));
  fs.writeFileSync(sqliteFile(DATA_DIR), release);
  expect(await runCommand({ DATA_DIR }, "backup", scratchPath())).toMatchObject({ code: 0 });
  expect(fs.readFileSync(sqliteFile(DATA_DIR)).equals(release)).toBe(true);
});

test("the server names its database, and warns after two days with no backup", async () => {
  const { env, context, setClock, backUpOn } = await club();
  const warningAt = (instant: number) => {
    setClock(new Date(instant).toISOString());
    return backupWarning(context);
  };
  expect(await warningAt(day(2) - HOUR_MS)).toBeUndefined();
  expect(await warningAt(day(2) + HOUR_MS)).toMatch(/None is on record/);
  await backUpOn(3);
  expect(await warningAt(day(5) - HOUR_MS)).toBeUndefined();

  const { stdout } = await (await startProcess(env)).stop();
  const database = POSTGRES_URL && new URL(env.DATABASE_URL);
  const place = database
    ? `the PostgreSQL database ${database.pathname.slice(1)} at ${database.hostname}:${database.port || 5432}`
    : `the SQLite database in ${env.DATA_DIR}`;
  expect(stdout.split("\n").slice(0, 2)).toEqual([
    expect.stringMatching(/^Athlete Monitor is at http/),
    `Opened ${place}. Teams: 0. Accounts: 1.`,
  ]);
  expect(stdout).toContain("No backup for two days. The last was at 2026-03-04T04:15");
});
