import { spawn } from "node:child_process";
import { once } from "node:events";
import { chmodSync, writeFileSync } from "node:fs";
import { delimiter, dirname } from "node:path";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { freePort } from "../../../scripts/lib/freePort.js";
import { emptyDatabase } from "../ops/command";
import { scratchPath } from "../ops/scratch";
import { Person } from "../support/person";
import { answers } from "../support/records";
import { openStream } from "../support/stream";
import { POSTGRES_URL } from "../support/testDatabase";
import { startTestServer } from "../support/testServer";
import { waitUntil } from "../support/waitUntil";
import { allDone } from "../deletion/support";

/** A real PgBouncer with its own defaults, which are session mode and no start-up parameter ignored. */
const startPgBouncer = async (databaseUrl: string) => {
  const { hostname, port, username, password } = new URL(databaseUrl);
  const ownPort = await freePort();
  const settings = scratchPath();
  writeFileSync(`${settings}.users`, `"${username}" "${decodeURIComponent(password)}"\n`);
  writeFileSync(
    settings,
    `[databases]
* = host=${hostname} port=${port || 5432}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${ownPort}
unix_socket_dir =
auth_type = scram-sha-256
auth_file = ${settings}.users
`,
  );
  // It refuses to run as root.
  const isRoot = process.getuid?.() === 0;
  if (isRoot) chmodSync(dirname(settings), 0o755);
  const child = spawn("pgbouncer", [...(isRoot ? ["--user=nobody"] : []), settings], {
    env: { PATH: `${process.env.PATH}${delimiter}/usr/sbin` },
  });
  await once(child, "spawn");
  onTestFinished(() => void child.kill("SIGKILL"));
  let log = "";
  child.stderr.on("data", (text) => (log += text));
  await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(log);
    return log.includes("process up");
  });
  return Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${ownPort}` }).href;
};

test.runIf(POSTGRES_URL)("two servers work through PgBouncer in session mode", async () => {
  const DATABASE_URL = await startPgBouncer((await emptyDatabase()).DATABASE_URL);
  const start = async () => {
    const server = await startTestServer({ at: "2026-03-09T09:00:00Z", env: { DATABASE_URL } });
    onTestFinished(server.close);
    return server;
  };
  const [first, second] = [await start(), await start()];
  const { coach, athletes } = await first.createTeam("UTC", ["Athlete 01", "Athlete 02"]);

  const stream = await openStream(second.url, coach.accessToken);
  onTestFinished(stream.close);
  await Promise.all(athletes.map((one) => one.ok("PUT", "/wellness/2026-03-09", answers(10))));
  await stream.waitFor("changed");
  const onSecond = new Person(second.inject, { ...coach, user: coach });
  expect((await onSecond.ok("GET", "/dashboard")).checkedIn).toBe(2);

  const { rows } =
    await sql`select current_setting('idle_in_transaction_session_timeout') as timeout`.execute(
      first.context.db,
    );
  expect(rows).toEqual([{ timeout: "1min" }]);
  await athletes[0].ok("POST", "/deletion-requests", { scope: "my_data" });
  await allDone(first);
});
