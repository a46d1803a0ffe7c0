import { sql } from "kysely";
import { describe, expect, onTestFinished, test } from "vitest";
import { createJobs } from "../../src/jobs/jobs";
import { answers, metricsOf, statusesOf } from "../support/records";
import { openStream } from "../support/stream";
import { POSTGRES_URL } from "../support/testDatabase";
import { startTestServer } from "../support/testServer";
import { emptyDatabase, foundTeam, runCommand, startProcess } from "./command";

/** Two servers that first start at the same moment, and a team of one. */
const startTwo = async () => {
  const env = { ...(await emptyDatabase()), LOG_LEVEL: "silent" };
  const [first, second] = await Promise.all([startProcess(env), startProcess(env)]);
  const { coach, athletes, today } = await foundTeam(first, 1);
  const follow = async (server, { accessToken }) => {
    const stream = await openStream(server.url, accessToken);
    onTestFinished(stream.close);
    return stream;
  };
  return { env, first, second, coach, athlete: athletes[0], today, follow };
};

const openAlongside = async (env, at?: string) => {
  const server = await startTestServer({ env, at });
  onTestFinished(server.close);
  return server;
};

describe.runIf(POSTGRES_URL)("several servers on one PostgreSQL", () => {
  test("a check-in reaches a stream on the other server, and a removal ends one there", async () => {
    const { second, coach, athlete, today, follow } = await startTwo();
    const [coachStream, athleteStream] = [
      await follow(second, coach),
      await follow(second, athlete),
    ];
    await athlete.ok("PUT", `/wellness/${today}`, answers(19));
    await coachStream.waitFor("changed");
    expect((await second.as(coach).ok("GET", "/dashboard")).cards[0].wellnessTotal).toBe(19);

    await coach.ok("DELETE", `/members/${athlete.id}`);
    await athleteStream.ended;
    // Its second heartbeat would have found the removal too.
    expect(athleteStream.events().filter((name) => name === "heartbeat")).toHaveLength(1);
  });

  test("racing edits settle on the newest", async () => {
    const { first, second, athlete, today } = await startTwo();
    const startedAt = Date.now();
    const order = Array.from({ length: 40 }, (_, index) => (index * 17) % 40);
    await Promise.all(
      order.map((number, index) => {
        const updatedAt = new Date(startedAt + number).toISOString();
        const edit = answers(5 + (number % 21), { comment: `Edit ${number}`, updatedAt });
        return [first, second][index % 2].as(athlete).ok("PUT", `/wellness/${today}`, edit);
      }),
    );
    const { days, flags } = await metricsOf(second.as(athlete), athlete, today, today);
    expect(days[0].entry).toMatchObject({ comment: "Edit 39", total: 23 });
    expect(flags.map(({ kind }) => kind)).toEqual(["low_wellness", "low_answer", "comment_left"]);
  });

  test("the limits on guesses and on insights hold across them", async () => {
    const { first, second, coach } = await startTwo();
    const countOf = async (status, call) => {
      const calls = Array.from({ length: 30 }, (_, index) => call([first, second][index % 2]));
      return (await Promise.all(calls)).filter((answer) => answer.status === status).length;
    };
    const body = { email: coach.email, password: "a wrong guess" };
    expect(await countOf(401, ({ inject }) => inject("POST", "/auth/login", { body }))).toBe(10);
    expect(
      await countOf(429, ({ as }) => as(coach).call("POST", "/insights", { team: true })),
    ).toBe(10);
  });

  test("after every connection is dropped, streams are told to fetch again and events cross", async () => {
    const { env, second, coach, athlete, today, follow } = await startTwo();
    const stream = await follow(second, coach);
    const { context } = await openAlongside(env);
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(context.db);
    await stream.waitFor("changed");

    const checkIn = async () =>
      (await athlete.call("PUT", `/wellness/${today}`, answers(19))).status;
    await expect.poll(checkIn).toBe(200);
    const later = await follow(second, athlete);
    await athlete.ok("PUT", `/wellness/${today}`, answers(20));
    await later.waitFor("changed");
    expect((await second.as(coach).ok("GET", "/dashboard")).cards[0].wellnessTotal).toBe(20);
  });

  test("a database from a newer release is refused", async () => {
    const { env, context } = await openAlongside({});
    await sql`insert into kysely_migration values ('999Future', '2999-01-01')`.execute(context.db);
    expect((await runCommand(env)).stderr).toMatch(/^DATABASE_URL: .*newer release/);
  });
});

test("the timer raises noon's flags once, with no request, and clears what has expired", async () => {
  const first = await openAlongside({}, "2026-03-09T09:00:00Z");
  const { athletes } = await first.createTeam("UTC", ["Athlete 01"]);
  const servers = POSTGRES_URL ? [first, await openAlongside(first.env)] : [first];
  const runAt = (at, job) =>
    Promise.all(
      servers.map(({ setClock, context, app }) => {
        setClock(at);
        return createJobs(context, app.log).run(job);
      }),
    );
  const count = async (table) =>
    (await first.context.db.selectFrom(table).selectAll().execute()).length;

  await runAt("2026-03-09T12:00:00Z", "flags");
  expect(await count("flags")).toBe(1);
  expect(await statusesOf(athletes[0], "missing_checkin")).toEqual(["2026-03-09 open"]);

  await runAt("2026-04-01T00:00:00Z", "expiry");
  expect([await count("invites"), await count("signIns")]).toEqual([0, 2]);
  await runAt("2026-07-01T00:00:00Z", "expiry");
  expect([await count("signIns"), await count("tokens")]).toEqual([0, 0]);
});
