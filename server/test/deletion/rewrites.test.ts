import { watch } from "node:fs";
import { sql } from "kysely";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { processDeletions } from "../../src/deletion/process";
import type { Person } from "../support/person";
import { answers } from "../support/records";
import { POSTGRES_URL } from "../support/testDatabase";
import { useServer } from "../support/useServer";
import { allDone, filesHold } from "./support";

const server = useServer("2026-03-09T09:00:00Z");

const deleteData = async (person: Person) => {
  await person.ok("POST", "/deletion-requests", { scope: "my_data" });
  await allDone(server);
};

/** Changes with each rewrite. */
const generation = async () => {
  const query = POSTGRES_URL
    ? sql`select pg_relation_filenode('users')`
    : sql`pragma schema_version`;
  return JSON.stringify((await query.execute(server.context.db)).rows);
};

test("the files are rewritten only when something was erased", async () => {
  const [athlete] = (await server.createTeam("UTC", ["Athlete 01"])).athletes;
  await deleteData(athlete);
  const before = await generation();

  const stranger = await server.signUp();
  for (const person of [stranger, stranger, athlete]) await deleteData(person);
  expect(await generation()).toBe(before);

  server.setClock("2026-03-09T09:05:00Z");
  await athlete.ok("PUT", "/wellness/2026-03-09", answers(15));
  await deleteData(athlete);
  expect(await generation()).not.toBe(before);
});

test.skipIf(POSTGRES_URL)("the rewrite's copy is made inside DATA_DIR", async () => {
  const { coach, athletes } = await server.createTeam("UTC", ["Athlete 01", "Athlete 02"]);
  for (let count = 0; count < 30; count++) {
    await coach.ok("POST", `/athletes/${athletes[1].id}/notes`, { text: "Kept ".repeat(300) });
  }
  // A copy that fits the cache never reaches the disk.
  await sql`pragma cache_size = 1`.execute(server.context.db);
  const names: string[] = [];
  const watcher = watch(server.env.DATA_DIR, (_, name) => names.push(String(name)));
  onTestFinished(() => watcher.close());
  await deleteData(athletes[0]);
  await expect.poll(() => names).toContainEqual(expect.stringMatching(/^etilqs_/));
});

test.runIf(POSTGRES_URL)("a request is not done while a backup still sees its rows", async () => {
  const [athlete] = (await server.createTeam("UTC", ["Athlete 01"])).athletes;
  await athlete.ok("PUT", "/wellness/2026-03-09", answers(15, { comment: "marker-held" }));
  const reader = new pg.Client(server.env.DATABASE_URL);
  await reader.connect();
  await reader.query("begin isolation level repeatable read; select 1");

  await athlete.ok("POST", "/deletion-requests", { scope: "my_data" });
  await processDeletions(server.context);
  expect((await athlete.ok("GET", "/deletion-requests")).requests[0].status).toBe("received");
  await reader.end();
  await processDeletions(server.context);
  expect((await athlete.ok("GET", "/deletion-requests")).requests[0].status).toBe("done");
  expect(await filesHold(server, "marker-held")).toBe(false);
});
