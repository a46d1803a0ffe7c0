import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, openSync } from "node:fs";
import { request } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { freePort } from "../../../scripts/lib/freePort.js";
import { answers, metricsOf } from "../support/records";
import { openStream } from "../support/stream";
import { POSTGRES_URL } from "../support/testDatabase";
import { startTestServer } from "../support/testServer";
import { waitUntil } from "../support/waitUntil";
import { COMMAND, emptyDatabase, foundTeam, startProcess } from "./command";
import { expectKept, keepWriting } from "./writers";

const KILLS = Number(process.env.KILLS ?? 3);

test(
  `${KILLS} kills during writes lose no acknowledged check-in`,
  { timeout: KILLS * 20_000 },
  async () => {
    const env = await emptyDatabase();
    let server = await startProcess(env);
    const team = await foundTeam(server, 8);
    for (let kill = 0; kill < KILLS; kill++) {
      const { acknowledged, stop } = keepWriting(server, team);
      await waitUntil(() => acknowledged.size === 8);
      await sleep((kill * 37) % 200);
      await server.stop("SIGKILL");
      await stop();
      server = await startProcess(env);
      await expectKept(server, team, acknowledged);
    }
  },
);

test.skipIf(process.platform === "win32")(
  "SIGTERM finishes a request in flight, ends streams and exits",
  async () => {
    const server = await startProcess(await emptyDatabase());
    const { coach, athletes, today } = await foundTeam(server, 1);
    const stream = await openStream(server.url, coach.accessToken);
    const streamEnded = stream.ended.catch((error) => error);
    const slowCheckIn = request(`${server.url}/wellness/${today}`, {
      method: "PUT",
      headers: {
        authorization: `Bearer ${athletes[0].accessToken}`,
        "content-type": "application/json",
        expect: "100-continue",
      },
    });
    await once(slowCheckIn, "continue");

    const ended = server.stop("SIGTERM");
    await expect.poll(async () => (await server.inject("GET", "/health")).status).toBe(503);
    const [response] = await once(slowCheckIn.end(JSON.stringify(answers(19))), "response");
    expect(response.statusCode).toBe(200);
    await streamEnded;
    expect(await ended).toMatchObject({ code: 0, stderr: "" });
  },
);

test.skipIf(POSTGRES_URL)(
  "a full disk gives 500, and the same write succeeds once there is room",
  async () => {
    const server = await startTestServer({
      at: "2026-03-01T09:00:00Z",
      env: { LOG_LEVEL: "silent" },
    });
    onTestFinished(server.close);
    const [athlete] = (await server.createTeam("UTC", ["Athlete 01"])).athletes;
    const allowPages = (count) =>
      sql.raw(`pragma max_page_count = ${count}`).execute(server.context.db);
    const checkIn = (date) =>
      athlete.call("PUT", `/wellness/${date}`, answers(19, { comment: "€".repeat(280) }));

    // SQLite takes this as its present size, and then fails as it does on a full disk.
    await allowPages(1);
    const saved = [];
    let date, answer;
    do {
      date = `2026-03-${String(saved.length + 1).padStart(2, "0")}`;
      server.setClock(`${date}T09:00:00Z`);
      answer = await checkIn(date);
    } while (answer.status === 200 && saved.push(date));
    expect([answer.status, answer.body.error.code]).toEqual([500, "server_error"]);

    await allowPages(1_000_000);
    expect((await checkIn(date)).body.applied).toBe(true);
    const { days } = await metricsOf(athlete, athlete, "2026-03-01", date);
    expect(days.filter(({ entry }) => entry).map((day) => day.date)).toEqual([...saved, date]);
  },
);

test.runIf(existsSync("/dev/full"))("a log on a full disk does not stop the server", async () => {
  const PORT = String(await freePort());
  const env = { ...(await emptyDatabase()), PORT, LOG_LEVEL: "info" };
  const child = spawn(process.execPath, [COMMAND], {
    env,
    stdio: ["ignore", openSync("/dev/full", "w"), "inherit"],
  });
  onTestFinished(() => void child.kill("SIGKILL"));
  const health = async () => (await fetch(`http://127.0.0.1:${PORT}/health`)).status;
  await expect.poll(health).toBe(200);
  expect([await health(), await health()]).toEqual([200, 200]);
});
