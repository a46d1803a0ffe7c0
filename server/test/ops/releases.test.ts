import { copyFileSync, mkdirSync, readdirSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { datesEnding } from "@athlete-monitor/domain/calendar";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { describe, expect, test } from "vitest";
import { sqliteFile } from "../../src/db/dataDir";
import { POSTGRES_URL } from "../support/testDatabase";
import { emptyDatabase, runCommand, startProcess } from "./command";
import { serve } from "./inProcess";
import { scratchPath } from "./scratch";

const FOLDER = fileURLToPath(new URL("releases/", import.meta.url));
const releases = readdirSync(FOLDER).flatMap((name) => /^(.+)\.sqlite$/.exec(name)?.[1] ?? []);

const dataDirOf = (release: string) => {
  const folder = scratchPath();
  mkdirSync(folder);
  copyFileSync(`${FOLDER}${release}.sqlite`, sqliteFile(folder));
  return folder;
};

const withFlagsById = (json: string) =>
  JSON.parse(json, (key, value) =>
    key === "flags" ? value.sort((a, b) => a.id.localeCompare(b.id)) : value,
  );

test.each(releases)("the database of release %s reads back as it did then", async (release) => {
  const { at, users } = JSON.parse(readFileSync(`${FOLDER}${release}.json`, "utf8"));
  const env = { ...(await emptyDatabase()), DATA_DIR: dataDirOf(release) };
  if (POSTGRES_URL) expect(await runCommand(env, "move-to-postgres")).toMatchObject({ code: 0 });
  const { inject } = await serve(env, at);

  for (const { email, password, refreshToken, read } of users) {
    expect((await inject("POST", "/auth/login", { body: { email, password } })).status).toBe(200);
    const { accessToken } = (await inject("POST", "/auth/refresh", { body: { refreshToken } }))
      .body;
    for (const [path, answer] of Object.entries(read)) {
      const { text } = await inject("GET", path, { token: accessToken });
      // A later release may add fields, and rank the kinds of flag anew.
      expect(withFlagsById(text), path).toMatchObject(withFlagsById(JSON.stringify(answer)));
    }
  }
});

test("the statuses of 0.2.0 arrive as fitness and absences, and a leaver's end", async () => {
  const { at, users } = JSON.parse(readFileSync(`${FOLDER}0.2.0.json`, "utf8"));
  const DATA_DIR = dataDirOf("0.2.0");
  const [athlete, leaver] = ["Athlete 01", "Athlete 02"].map(
    (name) => users[0].read["/members"].members.find((one) => one.displayName === name).userId,
  );
  const stored = new Sqlite(sqliteFile(DATA_DIR));
  stored.exec(`delete from statuses; update teams set formerZone = 'Asia/Tokyo';
    update memberships set status = 'removed' where userId = '${leaver}'`);
  const insert = stored.prepare("insert into statuses select id, ?, ?, ?, ?, ? from teams");
  insert.run(athlete, "2026-03-01", "2026-03-31", "out", "Knee");
  insert.run(athlete, "2026-03-08", "2026-03-10", "away", "Exams");
  insert.run(leaver, "2026-03-01", null, "out", null);
  stored.close();
  const env = { ...(await emptyDatabase()), DATA_DIR };
  if (POSTGRES_URL) expect(await runCommand(env, "move-to-postgres")).toMatchObject({ code: 0 });
  const { inject } = await serve(env, at);

  const { email, password } = users[0];
  const token = (await inject("POST", "/auth/login", { body: { email, password } })).body
    .accessToken;
  const read = async (path: string) => (await inject("GET", `/athletes/${path}`, { token })).body;
  expect((await read(`${athlete}/card`)).card).toMatchObject({
    status: "away",
    statuses: [
      { status: "out", from: "2026-03-01", until: "2026-03-31", note: "Knee" },
      { status: "away", from: "2026-03-08", until: "2026-03-10", note: "Exams" },
    ],
  });
  const { statuses } = await read(`${leaver}/metrics?from=2026-03-01&to=2026-03-09`);
  expect(statuses).toMatchObject([{ status: "out", until: "2026-03-09" }]);
});

test("0.2.0's days get their runs of same answers and no slide, and its marked requests stay resolved", async () => {
  const { at, users } = JSON.parse(readFileSync(`${FOLDER}0.2.0.json`, "utf8"));
  const DATA_DIR = dataDirOf("0.2.0");
  const { userId } = users[0].read["/members"].members.find(
    ({ displayName }) => displayName === "Athlete 01",
  );
  const today = at.slice(0, 10);
  const stored = new Sqlite(sqliteFile(DATA_DIR));
  stored.exec("delete from flags; delete from wellnessEntries");
  const insert = stored.prepare(`insert into wellnessEntries (teamId, athleteId, date, sleep,
    fatigue, soreness, stress, mood, total, sleepHours, firstSavedAt, updatedAt, syncedLate)
    select id, @userId, @date, @score, @score, @score, @score, @score, 5 * @score, 8, 0, 0, 0 from teams`);
  const scores = [3, ...Array(20).fill(4), ...Array(5).fill(3)];
  datesEnding(today, scores.length).forEach((date, day) =>
    insert.run({ userId, date, score: scores[day] }),
  );
  stored.exec(`insert into flags (id, teamId, athleteId, date, kind, value, course, raisedAt,
    acknowledgedAt, resolvedAt) select 'request', id, '${userId}', '${today}', 'wants_to_talk', 1,
    '{"isNews":true}', 0, ${Date.parse(at)}, ${Date.parse(at)} from teams`);
  stored.close();
  const env = { ...(await emptyDatabase()), DATA_DIR };
  if (POSTGRES_URL) expect(await runCommand(env, "move-to-postgres")).toMatchObject({ code: 0 });
  const { inject } = await serve(env, at);

  const { email, password } = users[0];
  const token = (await inject("POST", "/auth/login", { body: { email, password } })).body
    .accessToken;
  const path = `/athletes/${userId}`;
  const { card } = (await inject("GET", `${path}/card`, { token })).body;
  expect(card).toMatchObject({ sameAnswers: 5, flags: [], talked: null });
  for (const action of ["seen", "talked"]) {
    const { body } = await inject("POST", `${path}/${action}`, { token, body: card });
    expect(body.card).toMatchObject({ flags: [], talked: null });
  }
});

describe.runIf(POSTGRES_URL)("move-to-postgres", () => {
  const prepare = async () => ({
    ...(await emptyDatabase()),
    DATA_DIR: dataDirOf(releases.at(-1)),
  });

  const everyRowIn = (file: string) => {
    const database = new Sqlite(file);
    const tables = database
      .prepare("select name from sqlite_master where type = 'table' and name not like 'kysely%'")
      .pluck()
      .all();
    const rows = tables.flatMap((table) =>
      database
        .prepare(`select * from "${table}"`)
        .all()
        .map((row) => JSON.stringify([table, row])),
    );
    database.close();
    return rows.sort();
  };

  test("copies every row unchanged, and the old folder serves again only after a restore", async () => {
    const env = await prepare();
    const { stdout } = await runCommand(env, "move-to-postgres");
    const rows = everyRowIn(sqliteFile(/kept in (.+)\.$/m.exec(stdout)[1]));
    expect(stdout).toContain(`Copied ${rows.length} rows`);
    const { DATA_DIR } = env;
    for (const words of [[], ["backup", scratchPath()], ["reset-password", "a@example.test"]]) {
      expect((await runCommand({ DATA_DIR }, ...words)).stderr).toMatch(/has moved to PostgreSQL/);
    }
    expect((await runCommand(env, "move-to-postgres")).stderr).toMatch(/has moved to PostgreSQL/);

    const backup = scratchPath();
    await runCommand(env, "backup", backup);
    expect(everyRowIn(backup)).toEqual(rows);
    expect((await runCommand(env, "restore", backup)).stderr).toMatch(/holds data already/);
    await runCommand({ DATA_DIR }, "restore", backup);
    expect((await (await startProcess({ DATA_DIR })).stop()).stdout).toMatch(
      /SQLite.* Teams: [1-9]/,
    );
  });

  test("copies nothing when a late row fails, or while a server uses the folder", async () => {
    const env = await prepare();
    const { db } = (await serve(env)).context;
    await sql`alter table devices add check (false)`.execute(db);
    expect(await runCommand(env, "move-to-postgres")).toMatchObject({ code: 1 });
    expect(await db.selectFrom("users").selectAll().execute()).toEqual([]);
    await startProcess({ DATA_DIR: env.DATA_DIR });
    expect((await runCommand(env, "move-to-postgres")).stderr).toMatch(/Stop it first/);
  });
});
