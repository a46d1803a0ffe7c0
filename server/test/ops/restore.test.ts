import { writeFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { sqliteFile } from "../../src/db/dataDir";
import { answers, cardOf } from "../support/records";
import { POSTGRES_URL } from "../support/testDatabase";
import { waitUntil } from "../support/waitUntil";
import { emptyDatabase, foundTeam, runCommand } from "./command";
import { backUp, restoreInto, serve, type Server } from "./inProcess";
import { scratchPath } from "./scratch";

/** Three athletes check in. After the backup one deletes their data, and one closes their account. */
const deletedSinceBackup = async () => {
  const env = await emptyDatabase();
  const server = await serve(env);
  const { coach, athletes, today } = await foundTeam(server, 3);
  for (const athlete of athletes) await athlete.ok("PUT", `/wellness/${today}`, answers(15));
  const file = await backUp(server);
  const [deleted, closed, other] = athletes;
  const deletion = { scope: "my_data" };
  await closed!.ok("POST", "/deletion-requests", { ...deletion, closeAccount: true });
  const { createdAt } = await deleted!.ok("POST", "/deletion-requests", deletion);
  const allDone = (on: Server) =>
    waitUntil(async () => {
      const { requests } = await on.as(deleted!).ok("GET", "/deletion-requests");
      return requests[0].status === "done";
    });
  await allDone(server);

  const expectReapplied = async (restored: Server) => {
    await allDone(restored);
    const { cards } = await restored.as(coach).ok("GET", "/dashboard");
    expect(Object.fromEntries(cards.map((card) => [card.athleteId, card.wellnessTotal]))).toEqual({
      [deleted!.id]: null,
      [other!.id]: 15,
    });
    expect((await restored.as(closed!).call("GET", "/me")).status).toBe(401);
    expect(await restored.as(deleted!).ok("GET", "/me/writes")).toEqual({
      writeIds: [],
      dataDeletedAt: createdAt,
    });
    const older = { ...answers(15), updatedAt: createdAt };
    const resent = await restored.as(deleted!).call("PUT", `/wellness/${today}`, older);
    expect(resent.body.error.code).toBe("data_deleted");
  };
  return { env, server, coach, other: other!, file, expectReapplied };
};

test("a restore into an empty database says that it reapplies no deletion, unless given a later backup", async () => {
  const { env, file, expectReapplied } = await deletedSinceBackup();
  const later = await backUp({ env });
  expect(await restoreInto(await emptyDatabase(), file)).toMatchObject({
    stderr: expect.stringMatching(/^No database was here[^]*is back: deleted data/),
  });

  const elsewhere = await emptyDatabase();
  const restoreWith = (from: string) =>
    runCommand(elsewhere, "restore", file, "--deletions-from", from);
  expect(await restoreWith(scratchPath("not a database"))).toMatchObject({ code: 1 });
  expect(await restoreWith(later)).toMatchObject({ code: 0, stderr: "" });
  await expectReapplied(await serve(elsewhere));
});

test("a talk and a pain's change come back with a backup, and the talk can still be undone", async () => {
  const server = await serve(await emptyDatabase());
  const { coach, athletes, today } = await foundTeam(server, 1);
  const [athlete] = athletes;
  const said = { wantsToTalk: true, painAreas: ["shin_left"], painChanges: { shin_left: "worse" } };
  await athlete.ok("PUT", `/wellness/${today}`, answers(20, said));
  const path = `/athletes/${athlete.id}/talked`;
  const { card } = await coach.ok("POST", path, await cardOf(coach, athlete));
  expect(card).toMatchObject({ entry: said, talked: { at: card.entry.talked.at } });

  const elsewhere = await emptyDatabase();
  await restoreInto(elsewhere, await backUp(server));
  const restored = (await serve(elsewhere)).as(coach);
  expect(await cardOf(restored, athlete)).toEqual(card);
  expect((await restored.ok("DELETE", path, { talkedAt: card.talked.at })).card).toMatchObject({
    talked: null,
    flags: [{ kind: "wants_to_talk" }, { parts: [{ changes: ["worse"] }] }],
  });
});

describe.skipIf(POSTGRES_URL)("on SQLite", () => {
  test("a restore reapplies the deletions of the database that it replaces, time after time", async () => {
    const { env, server, file, expectReapplied } = await deletedSinceBackup();
    let running = server;
    for (let time = 0; time < 2; time += 1) {
      await running.stop();
      const { stdout, stderr } = await restoreInto(env, file);
      expect({ stdout, stderr }).toEqual({
        stdout: expect.stringContaining("reapplied: 2"),
        stderr: "",
      });
      running = await serve(env);
      await expectReapplied(running);
    }
  });

  test("a deleted team stays deleted", async () => {
    const { env, server, coach, other, file } = await deletedSinceBackup();
    await coach.ok("POST", "/deletion-requests", { scope: "team", confirmName: "U18 Squad" });
    await server.stop();
    expect(await restoreInto(env, file)).toMatchObject({ stderr: "" });
    expect((await (await serve(env)).as(other).ok("GET", "/me")).team).toBeNull();
  });

  test("a restore over a damaged database says that what was deleted is back", async () => {
    const { env, server, file } = await deletedSinceBackup();
    await server.stop();
    writeFileSync(sqliteFile(env.DATA_DIR!), "not a database");
    expect(await restoreInto(env, file)).toMatchObject({
      stderr: expect.stringMatching(/cannot be read[^]*is back: deleted data/),
    });
  });
});
