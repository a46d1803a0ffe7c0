import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { afterAll, expect, test } from "vitest";
import { sqliteFile } from "../../src/db/dataDir";
import { processDeletions } from "../../src/deletion/process";
import { generate } from "../insights/support";
import { startModelServer } from "../support/modelServer";
import { answers, cardOf, logLoad } from "../support/records";
import { POSTGRES_URL } from "../support/testDatabase";
import { useServer } from "../support/useServer";
import { allDone, bytesOnDisk, filesHold, tablesHolding } from "./support";

const TODAY = "2026-03-09";
const model = await startModelServer();
const server = useServer(`${TODAY}T09:00:00Z`, { env: { AI_URL: model.url } });
afterAll(model.close);

test("no marker reaches the model, and none of the athlete's outlives their account", async () => {
  const coach = await server.signUp("marker-coach", "marker-coach@example.test");
  const team = await coach.ok("POST", "/teams", {
    name: "marker-team",
    sport: "marker-sport",
    timezone: "UTC",
  });
  const athlete = await server.signUp("marker-own-name", "marker-own-mail@example.test");
  await athlete.ok("POST", "/join", await coach.ok("POST", "/invites", { role: "athlete" }));
  await athlete.ok(
    "PUT",
    `/wellness/${TODAY}`,
    answers(12, { painArea: "marker-own-earlier-pain" }),
  );
  server.setClock(`${TODAY}T09:05:00Z`);
  await athlete.ok(
    "PUT",
    `/wellness/${TODAY}`,
    answers(11, {
      painArea: "marker-own-pain",
      painAreas: ["hamstring_left"],
      painChanges: { hamstring_left: "worse", words: "better" },
      ill: true,
      wantsToTalk: true,
      comment: "marker-own-comment",
    }),
  );
  await logLoad(coach, athlete, TODAY, 600);
  await coach.ok("POST", `/athletes/${athlete.id}/notes`, { text: "marker-own-note ".repeat(120) });
  await coach.ok("PUT", `/athletes/${athlete.id}/status`, {
    status: "modified",
    note: "marker-own-status",
  });
  const { version } = await cardOf(coach, athlete);
  await coach.ok("POST", `/athletes/${athlete.id}/seen`, { version, reply: "marker-own-reply" });
  await coach.ok("POST", `/athletes/${athlete.id}/talked`, { version });

  for (const about of [athlete, undefined]) {
    expect((await generate(coach, about)).text).toContain("marker-own-name");
  }
  expect(model.requests).toHaveLength(2);
  const sent = JSON.stringify(model.requests);
  expect(sent).toContain("ill1 pain1");
  for (const hidden of ["marker", "hamstring", "worse", "modified", athlete.id, coach.id, team.id])
    expect(sent).not.toContain(hidden);

  const exported = async () => {
    const files = ["days", "sessions"].map((kind) => coach.call("GET", `/export.csv?kind=${kind}`));
    return (await Promise.all(files)).map(({ text }) => text).join();
  };
  expect(await exported()).toContain("marker-own-comment");
  expect(await exported()).toContain(
    `Left hamstring: worse / marker-own-pain: better,${TODAY},marker-coach`,
  );
  expect(await tablesHolding(server, "marker-own")).toEqual([
    "flags",
    "notes",
    "statuses",
    "users",
    "wellnessEntries",
  ]);

  // The planner's samples are one more place for text.
  if (POSTGRES_URL) await sql`analyze`.execute(server.context.db);
  expect(await filesHold(server, "marker-own-comment")).toBe(true);

  await athlete.ok("POST", "/deletion-requests", { scope: "my_data", closeAccount: true });
  await allDone(server);
  for (const gone of ["marker-own", "hamstring_left", athlete.id]) {
    expect(await tablesHolding(server, gone)).toEqual([]);
    expect(await exported()).not.toContain(gone);
    expect(bytesOnDisk(server).includes(gone)).toBe(false);
  }
  expect(await filesHold(server, "marker-own")).toBe(false);
  expect(await filesHold(server, "hamstring_left")).toBe(false);
  expect(await filesHold(server, "marker-team")).toBe(true);
});

test.skipIf(POSTGRES_URL)("a stale copy in a page's free space is cleared too", async () => {
  const { db } = server.context;
  const { coach, athletes } = await server.createTeam("UTC", ["Athlete 01", "Athlete 02"]);
  const note = await coach.ok("POST", `/athletes/${athletes[0].id}/notes`, {
    text: "marker-stale",
  });
  await coach.ok("POST", `/athletes/${athletes[1].id}/notes`, { text: "Kept" });
  // Rebalancing leaves such copies only now and then, so this one is made on purpose.
  await sql`pragma secure_delete = off`.execute(db);
  await coach.ok("DELETE", `/notes/${note.id}`);
  await sql`pragma secure_delete = on`.execute(db);
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
  expect(bytesOnDisk(server).includes("marker-stale")).toBe(true);

  await athletes[0].ok("POST", "/deletion-requests", { scope: "my_data" });
  await allDone(server);
  expect(bytesOnDisk(server).includes("marker-stale")).toBe(false);
});

test.skipIf(POSTGRES_URL)(
  "a request is not done while a backup still reads the old pages",
  async () => {
    const { athletes } = await server.createTeam("UTC", ["Athlete 01"]);
    const [athlete] = athletes;
    await athlete.ok("PUT", `/wellness/${TODAY}`, answers(15, { comment: "marker-held" }));
    const reader = new Sqlite(sqliteFile(server.env.DATA_DIR), { readonly: true });
    reader.exec("begin; select count(*) from users");

    await athlete.ok("POST", "/deletion-requests", { scope: "my_data" });
    await processDeletions(server.context);
    expect((await athlete.ok("GET", "/deletion-requests")).requests[0].status).toBe("received");
    reader.close();
    await processDeletions(server.context);
    expect((await athlete.ok("GET", "/deletion-requests")).requests[0].status).toBe("done");
    expect(bytesOnDisk(server).includes("marker-held")).toBe(false);
  },
);
