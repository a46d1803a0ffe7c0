import { sql } from "kysely";
import { expect, test } from "vitest";
import { answers, statusesOf } from "../support/records";
import { POSTGRES_URL } from "../support/testDatabase";
import { useServer } from "../support/useServer";

const server = useServer("2026-03-09T11:45:00Z", { env: { LOG_LEVEL: "silent" } });

const run = (statement: string) => sql.raw(statement).execute(server.context.db);

/** SQLite may not grow. PostgreSQL gives its own error for a full disk to every new row. */
const fillDisk = async () => {
  if (!POSTGRES_URL) {
    await run("vacuum");
    return run("pragma max_page_count = 1");
  }
  await run(`create function no_room() returns trigger language plpgsql
    as 'begin raise disk_full; end'`);
  for (const { name } of await server.context.db.introspection.getTables()) {
    await run(`create trigger no_room before insert on "${name}" execute function no_room()`);
  }
};

const makeRoom = () =>
  run(POSTGRES_URL ? "drop function no_room cascade" : "pragma max_page_count = 1000000");

test("on a full disk reads go on past the cut-off, and /health says 503 until there is room", async () => {
  const names = Array.from({ length: 50 }, (_, index) => `Athlete ${index}`);
  const { coach, athletes } = await server.createTeam("UTC", names);
  await athletes[0].ok("PUT", "/wellness/2026-03-09", answers(18));
  const health = async () => (await server.inject("GET", "/health")).status;
  const checkIn = async () =>
    (await athletes[1].call("PUT", "/wellness/2026-03-09", answers(18))).status;
  expect(await health()).toBe(200);

  await fillDisk();
  await expect.poll(health).toBe(503);
  server.setClock("2026-03-09T12:05:00Z");
  expect(await coach.ok("GET", "/dashboard")).toMatchObject({ checkedIn: 1, expected: 50 });
  expect(await statusesOf(athletes[2], "missing_checkin")).toEqual([]);
  expect(await checkIn()).toBe(500);

  await makeRoom();
  await expect.poll(health).toBe(200);
  expect(await statusesOf(athletes[2], "missing_checkin")).toEqual(["2026-03-09 open"]);
  expect(await checkIn()).toBe(200);
});
