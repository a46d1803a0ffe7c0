import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { createJobs } from "../src/jobs/jobs";
import { allDone } from "./deletion/support";
import { startClub } from "./push/club";
import { Person } from "./support/person";
import {
  answers,
  cardOf,
  logLoad,
  markCard,
  metricsOf,
  planSession,
  statusesOf,
} from "./support/records";

const TRUE_TIME = "2026-03-09T06:00:00Z";
const BACK = "2026-03-09T06:00:30Z";
const A_YEAR_AHEAD = "2027-03-09T06:00:00Z";

const start = async () => {
  const club = await startClub({ at: TRUE_TIME, env: { LOG_LEVEL: "silent" } });
  const { server } = club;
  const log = { warn: vi.fn(), error: vi.fn() };
  const startJobs = () => {
    const jobs = createJobs(server.context, { ...server.app.log, ...log });
    onTestFinished(jobs.stop);
    return jobs;
  };
  let jobs = startJobs();
  /** Moves the clock, and runs the jobs with the one that watches it last. */
  const goTo = async (instant: string) => {
    server.setClock(instant);
    for (const job of ["flags", "push", "expiry", "clock"] as const) await jobs.run(job);
  };
  const later = (ms: number) => new Date(server.now() + ms).toISOString();
  const stepBy = (ms: number) => goTo(later(ms));
  /** A new process finds the clock so much further on. */
  const stopFor = (ms: number) => {
    jobs = startJobs();
    return stepBy(ms);
  };
  /** Leaves the record as a look at each of those minutes would. */
  const runFor = async (ms: number) => {
    await server.context.db
      .updateTable("clock")
      .set({ seenAt: server.now() + ms })
      .execute();
    await stepBy(ms);
  };
  const logIn = async ({ email, password }: Person) =>
    new Person(
      server.inject,
      (await server.inject("POST", "/auth/login", { body: { email, password } })).body,
    );
  const everyRow = async () => {
    const { db } = server.context;
    const rows = [];
    for (const { name } of await db.introspection.getTables()) {
      const table = await sql<object>`select * from ${sql.table(name)}`.execute(db);
      if (name !== "clock") rows.push(...table.rows.map((row) => ({ table: name, ...row })));
    }
    return rows;
  };
  await goTo(TRUE_TIME);
  return { ...club, log, startJobs, goTo, stepBy, stopFor, runFor, logIn, everyRow };
};

test("a year ahead for six seconds leaves no flag, and real ones follow", async () => {
  const { goTo, log, coach, athlete } = await start();
  await logLoad(coach, athlete, "2026-02-10", 100);
  await logLoad(coach, athlete, "2026-03-09", 900);
  await goTo(A_YEAR_AHEAD);
  await goTo(BACK);
  expect(log.warn).toHaveBeenCalledExactlyOnceWith(
    { from: expect.stringContaining("2027-03-09"), to: expect.stringContaining("2026-03-09") },
    expect.stringContaining("the clock was ahead"),
  );
  expect(await statusesOf(athlete, "missing_checkin")).toEqual([]);
  expect((await statusesOf(athlete, "high_acwr")).at(-1)).toBe("2026-03-09 open");

  await goTo("2026-03-09T12:01:00Z");
  expect(await statusesOf(athlete, "missing_checkin")).toEqual(["2026-03-09 open"]);
  expect(log.warn).toHaveBeenCalledOnce();
});

test("it signs nobody out, and forgets no write, invite, reminder or prompt", async () => {
  const { server, goTo, coach, athlete, teammate, subscribe } = await start();
  const writeId = randomUUID();
  await athlete.ok("PUT", "/wellness/2026-03-09", answers(20, { writeId }));
  await coach.ok("POST", "/invites", { role: "athlete" });
  await planSession(coach, "2026-03-10", [teammate]);
  await subscribe(teammate);
  const { db } = server.context;
  const planned = async () => [
    await db.selectFrom("devices").select("remindAt").execute(),
    await db.selectFrom("ratingPrompts").selectAll().execute(),
  ];
  const before = await planned();

  await goTo(A_YEAR_AHEAD);
  await goTo(A_YEAR_AHEAD);
  const refresh = { body: { refreshToken: athlete.refreshToken } };
  expect((await server.inject("POST", "/auth/refresh", refresh)).status).toBe(503);
  await goTo(BACK);
  expect((await server.inject("POST", "/auth/refresh", refresh)).status).toBe(200);
  expect((await athlete.ok("GET", "/me/writes")).writeIds).toEqual([writeId]);
  expect((await coach.ok("GET", "/invites")).invites).toHaveLength(1);
  expect(await planned()).toEqual(before);
});

test("what people did meanwhile moves back to when they did it", async () => {
  const { server, goTo, logIn, everyRow, ...club } = await start();
  await club.athlete.ok("PUT", "/wellness/2026-03-09", answers(20, { painArea: "Knee" }));
  await goTo(A_YEAR_AHEAD);
  const [coach, athlete] = [await logIn(club.coach), await logIn(club.athlete)];
  await athlete.ok("PUT", "/wellness/2027-03-09", answers(19, { comment: "Tired" }));
  await logLoad(coach, athlete, "2027-03-09", 300);
  await markCard(coach, athlete);
  await coach.ok("POST", `/athletes/${athlete.id}/notes`, { text: "Spoke" });
  await coach.ok("POST", "/insights", { team: true });
  await coach.ok("PATCH", `/teams/${(await coach.ok("GET", "/me")).team.id}`, {
    cutOffTime: "11:00",
  });
  const newcomer = await server.join(coach);
  const guess = { body: { email: coach.email, password: "wrong" } };
  for (let count = 0; count < 10; count++) await server.inject("POST", "/auth/login", guess);

  await goTo(BACK);
  const card = await cardOf(coach, athlete);
  expect(card.entry).toMatchObject({
    date: "2026-03-09",
    total: 19,
    painArea: "Knee",
    comment: "Tired",
  });
  expect(await statusesOf(athlete, "pain_reported")).toEqual([
    expect.not.stringContaining("resolved"),
  ]);
  const { days } = await metricsOf(coach, athlete);
  expect(days.filter((day) => day.dailyLoad > 0)).toMatchObject([
    { date: "2026-03-09", dailyLoad: 300 },
  ]);
  expect((await athlete.ok("PUT", "/wellness/2026-03-09", answers(21))).applied).toBe(true);

  // Any column of any table, so that a new one is not forgotten. Sign-ins reach the furthest.
  const isAhead = (value: unknown) =>
    typeof value === "number"
      ? value > server.now() + 91 * DAY_MS
      : /2027-\d\d-\d\d/.test(String(value));
  // `roleOrder` only ranks changes, and must never go back.
  const rows = (await everyRow()).map((row) => ({ ...row, roleOrder: 0 }));
  expect(rows.filter((row) => Object.values(row).some(isAhead))).toEqual([]);

  await goTo("2026-03-09T12:01:00Z");
  expect(await statusesOf(newcomer, "missing_checkin")).toEqual(["2026-03-09 open"]);
  expect((await logIn(coach)).id).toBe(coach.id);
});

test("a deletion that was asked for meanwhile refuses what came before it, and nothing later", async () => {
  const { server, goTo, logIn, athlete } = await start();
  await goTo(A_YEAR_AHEAD);
  await (await logIn(athlete)).ok("POST", "/deletion-requests", { scope: "my_data" });
  await allDone(server);
  await goTo(BACK);
  expect((await athlete.ok("GET", "/me")).dataDeletedAt).toMatch(/^2026-03-09T06:0/);

  server.setClock("2026-03-09T06:10:00Z");
  const save = (updatedAt: string) =>
    athlete.call("PUT", "/wellness/2026-03-09", answers(20, { updatedAt }));
  expect((await save(TRUE_TIME)).body.error.code).toBe("data_deleted");
  expect((await save("2026-03-09T06:09:00Z")).status).toBe(200);
});

test("a leap that no timer saw is healed too, also by the next server", async () => {
  const { server, startJobs, logIn, coach, athlete } = await start();
  server.setClock(A_YEAR_AHEAD);
  await (await logIn(coach)).ok("GET", "/dashboard");
  server.setClock(BACK);
  server.context.takeLatestReading();
  await startJobs().run("clock");
  expect(await statusesOf(athlete, "missing_checkin")).toEqual([]);
});

test.each([
  ["a step of a few seconds", "2026-03-09T12:00:01Z", 0],
  ["a clock that falls a year behind", "2025-03-09T12:00:00Z", 1],
])("%s changes nothing", async (_, instant, errors) => {
  const { goTo, log, everyRow, athlete } = await start();
  await athlete.ok("PUT", "/wellness/2026-03-09", answers(10));
  await goTo("2026-03-09T12:00:09Z");
  const before = await everyRow();
  for (const step of [instant, instant, "2026-03-09T12:00:20Z"]) await goTo(step);
  expect(await everyRow()).toEqual(before);
  expect(log.warn).not.toHaveBeenCalled();
  expect(log.error).toHaveBeenCalledTimes(errors);
});

type Scene = Awaited<ReturnType<typeof start>>;
type Leap = "stopFor" | "stepBy";

const checkInToday = async ({ server, logIn, athlete }: Scene) => {
  const today = new Date(server.now()).toISOString().slice(0, 10);
  await (await logIn(athlete)).ok("PUT", `/wellness/${today}`, answers(20));
};

test.each<[string, Leap, number, number]>([
  ["two days, two weeks after a stop", "stopFor", 14 * DAY_MS, 2 * DAY_MS],
  ["two days, a day after a stop", "stopFor", DAY_MS, 2 * DAY_MS],
  ["three days, two weeks after a stop", "stopFor", 14 * DAY_MS, 3 * DAY_MS],
  ["two days, a day after a suspension", "stepBy", DAY_MS, 2 * DAY_MS],
])("a clock that falls behind by %s of three days, changes nothing", async (_, leap, run, fall) => {
  const scene = await start();
  const { log, stepBy, runFor, everyRow } = scene;
  await scene[leap](3 * DAY_MS);
  await runFor(run);
  await checkInToday(scene);
  const before = await everyRow();
  await stepBy(-fall);
  expect(await everyRow()).toEqual(before);
  expect(log.warn).not.toHaveBeenCalled();
  expect(log.error).toHaveBeenCalledExactlyOnceWith(
    expect.anything(),
    expect.stringContaining("the clock is behind"),
  );
});

test("a clock that is behind does not pass for one that was ahead as it runs on", async () => {
  const { log, stepBy, stopFor, runFor } = await start();
  await stopFor(3 * DAY_MS);
  await runFor(DAY_MS);
  await stepBy(-3 * DAY_MS - HOUR_MS);
  for (let look = 0; look < 8; look++) await stepBy(9 * MINUTE_MS);
  expect(log.warn).not.toHaveBeenCalled();
  expect(log.error).toHaveBeenCalledOnce();
});

test.each<[string, (scene: Scene) => Promise<void>]>([
  [
    "a year ahead at a start, for a week with a stop in it",
    async ({ stopFor, runFor, stepBy }) => {
      await stopFor(365 * DAY_MS + HOUR_MS);
      await runFor(7 * DAY_MS);
      await stopFor(8 * HOUR_MS);
      await runFor(2 * HOUR_MS);
      await stepBy(-365 * DAY_MS);
    },
  ],
  [
    "a day ahead after a holiday, for some minutes",
    async ({ stopFor, runFor, stepBy }) => {
      await stopFor(4 * DAY_MS);
      await runFor(20 * MINUTE_MS);
      await stepBy(-DAY_MS);
    },
  ],
  [
    "a day ahead while running, for two weeks",
    async ({ runFor, stepBy }) => {
      await stepBy(DAY_MS);
      await runFor(14 * DAY_MS);
      await stepBy(-DAY_MS);
    },
  ],
  [
    "a day ahead for some hours, soon after a longer stop",
    async ({ stopFor, runFor, stepBy }) => {
      await stopFor(3 * DAY_MS);
      await runFor(2 * HOUR_MS);
      await stepBy(DAY_MS);
      await runFor(5 * HOUR_MS);
      await stepBy(-DAY_MS);
    },
  ],
  [
    "a year ahead, and then set far behind by mistake",
    async ({ runFor, stepBy }) => {
      await stepBy(365 * DAY_MS);
      await runFor(DAY_MS);
      await stepBy(-730 * DAY_MS);
      await stepBy(365 * DAY_MS);
    },
  ],
])("a clock that was %s, is healed", async (_, goWrongAndComeBack) => {
  const scene = await start();
  await goWrongAndComeBack(scene);
  expect(scene.log.warn).toHaveBeenCalledExactlyOnceWith(
    expect.anything(),
    expect.stringContaining("the clock was ahead"),
  );
});

test("a leap that holds for an hour is believed, and what has expired goes", async () => {
  const { server, goTo, athlete } = await start();
  for (let minute = 0; minute <= 72; minute += 9) {
    await goTo(new Date(Date.parse(A_YEAR_AHEAD) + minute * 60_000).toISOString());
  }
  expect((await athlete.call("GET", "/me")).status).toBe(401);
  expect(await server.context.db.selectFrom("signIns").selectAll().execute()).toEqual([]);
});
