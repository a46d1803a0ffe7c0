import { copyFileSync, mkdirSync, readdirSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { datesEnding } from "@athlete-monitor/domain/calendar";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { describe, expect, test } from "vitest";
import { sqliteFile } from "../../src/db/dataDir";
import { Person } from "../support/person";
import { cardOf, metricsOf } from "../support/records";
import { POSTGRES_URL } from "../support/testDatabase";
import { emptyDatabase, runCommand, startProcess } from "./command";
import { serve } from "./inProcess";
import { scratchPath } from "./scratch";

const FOLDER = fileURLToPath(new URL("releases/", import.meta.url));
const releases = readdirSync(FOLDER).flatMap((name) => /^(.+)\.sqlite$/.exec(name)?.[1] ?? []);

const HOURS_SLEPT = `select date, total, "sleepHours" from "wellnessEntries" order by date, total`;

const dataDirOf = (release: string) => {
  const folder = scratchPath();
  mkdirSync(folder);
  copyFileSync(`${FOLDER}${release}.sqlite`, sqliteFile(folder));
  return folder;
};

const fixtureOf = (release: string) => JSON.parse(readFileSync(`${FOLDER}${release}.json`, "utf8"));

/** Today's server on a release's folder, moved to PostgreSQL first if the tests run on that. */
const upgrade = async (DATA_DIR: string, at: string) => {
  const env = { ...(await emptyDatabase()), DATA_DIR };
  if (POSTGRES_URL) expect(await runCommand(env, "move-to-postgres")).toMatchObject({ code: 0 });
  return serve(env, at);
};

const withFlagsById = (json: string) =>
  JSON.parse(json, (key, value) =>
    key === "flags" ? value.sort((a, b) => a.id.localeCompare(b.id)) : value,
  );

test.each(releases)("the database of release %s reads back as it did then", async (release) => {
  const { at, users } = fixtureOf(release);
  const DATA_DIR = dataDirOf(release);
  const stored = new Sqlite(sqliteFile(DATA_DIR));
  const storedHours = stored.prepare(HOURS_SLEPT).all();
  stored.close();
  const { inject, context } = await upgrade(DATA_DIR, at);

  expect((await sql.raw(HOURS_SLEPT).execute(context.db)).rows).toEqual(storedHours);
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

test("hours slept keep their last digit when their column becomes optional", async () => {
  const DATA_DIR = dataDirOf("0.2.0");
  const stored = new Sqlite(sqliteFile(DATA_DIR));
  const dates = stored.prepare("select date from wellnessEntries order by date").pluck().all();
  const hours = [0, 0.1 + 0.2, 6.01, 7.15, 7.33, 22 / 3, 8, 13.99, 14];
  const update = stored.prepare("update wellnessEntries set sleepHours = ? where date = ?");
  dates.forEach((date, index) => update.run(hours[index], date));
  stored.close();

  const { context } = await upgrade(DATA_DIR, fixtureOf("0.2.0").at);
  const { rows } = await sql.raw(HOURS_SLEPT).execute(context.db);
  expect(rows).toMatchObject(hours.map((sleepHours) => ({ sleepHours })));
});

test("what was new in 0.3.0 is there, and still has its effect", async () => {
  const { at, users, ids } = fixtureOf("0.3.0");
  const { inject, signUp } = await upgrade(dataDirOf("0.3.0"), at);
  const signIn = async ({ email, password }) =>
    new Person(inject, (await inject("POST", "/auth/login", { body: { email, password } })).body);
  const [coach, athlete, injured] = await Promise.all([users[0], users[1], users[3]].map(signIn));

  const { invites } = await coach.ok("GET", "/invites");
  const joiner = await signUp("Joiner", "joiner@example.test");
  await joiner.ok("POST", "/join", { code: invites.find(({ groupName }) => groupName).code });
  expect((await coach.ok("GET", "/groups")).groups).toMatchObject([
    { name: "U16", athleteIds: expect.arrayContaining([athlete.id, joiner.id]) },
  ]);

  const own = { date: "2026-03-07", type: "rehab", rpe: 3, minutes: 40 };
  const revived = await athlete.ok("PUT", `/me/sessions/${ids.removedSession}`, own);
  expect(revived).toEqual({ applied: false, session: null });
  expect((await athlete.ok("GET", "/session-loads")).ownSessions).toMatchObject([own]);

  const late = { rpe: 4, minutes: 90, sessionDate: "2026-03-08" };
  await injured.call("PUT", `/session-loads/${ids.postponedLoad}`, late);
  expect((await injured.ok("GET", "/session-loads")).loads).toMatchObject([
    { id: ids.postponedLoad, date: "2026-03-09", status: "pending" },
    { load: 300, isByStaff: true, isDisputed: true, overruled: { rpe: 9, minutes: 80 } },
  ]);

  expect(await cardOf(coach, injured)).toMatchObject({
    statuses: [
      { status: "out", note: "Ankle" },
      { status: "away", note: "Exams" },
    ],
    talked: { byName: "Coach" },
    entry: { painChanges: { ankle_right: "worse" } },
  });

  const importedDays = async () =>
    (await metricsOf(coach, injured, "2026-03-02", "2026-03-03")).days;
  expect(await importedDays()).toMatchObject([
    { entry: { total: 20, sleepHours: 7.33, isImported: true }, dailyLoad: 360 },
    { entry: { total: 17, sleepHours: null, isImported: true } },
  ]);
  await coach.ok("DELETE", `/imports/${(await coach.ok("GET", "/imports")).imports[0].id}`);
  expect(await importedDays()).toMatchObject([{ entry: null, dailyLoad: 0 }, { entry: null }]);
});

test("the statuses of 0.2.0 arrive as fitness and absences, and a leaver's end", async () => {
  const { at, users } = fixtureOf("0.2.0");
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
  const { inject } = await upgrade(DATA_DIR, at);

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
  const { at, users } = fixtureOf("0.2.0");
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
  const { inject } = await upgrade(DATA_DIR, at);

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
