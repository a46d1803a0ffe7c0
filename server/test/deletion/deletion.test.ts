import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { receiveRequest } from "../../src/deletion/requests";
import { generate, insightsOf } from "../insights/support";
import { answers, cardOf, logLoad, metricsOf, statusesOf } from "../support/records";
import { openStream } from "../support/stream";
import { startTestServer } from "../support/testServer";
import { useServer } from "../support/useServer";
import { allDone, tablesHolding } from "./support";

const AT = "2026-03-09T09:00:00Z";
const TODAY = "2026-03-09";
const MY_DATA = { scope: "my_data" };
const server = useServer(AT);

/** A team whose two athletes each have a record of every kind. */
const createSquad = async () => {
  const squad = await server.createTeam("UTC", ["Athlete 01", "Athlete 02"]);
  const { coach, athletes } = squad;
  for (const athlete of athletes) {
    await athlete.ok(
      "PUT",
      `/wellness/${TODAY}`,
      answers(11, { painArea: "Knee", writeId: randomUUID() }),
    );
    await logLoad(coach, athlete, TODAY, 600);
    const own = { date: TODAY, type: "gym", rpe: 5, minutes: 40 };
    await athlete.ok("PUT", `/me/sessions/${randomUUID()}`, own);
    await athlete.ok("DELETE", `/me/sessions/${randomUUID()}`);
    await coach.ok("POST", `/athletes/${athlete.id}/notes`, { text: "Rest" });
    await coach.ok("PUT", `/athletes/${athlete.id}/status`, { status: "out", note: "Knee" });
    const { version } = await cardOf(coach, athlete);
    await coach.ok("POST", `/athletes/${athlete.id}/seen`, { version, reply: "Rest" });
    await generate(coach, athlete);
  }
  await generate(coach);
  return { ...squad, athlete: athletes[0], teammate: athletes[1] };
};

test("acceptance check 11, deletion request: received, then staff see no records", async () => {
  const { coach, athlete, teammate } = await createSquad();
  const teammateBefore = await metricsOf(coach, teammate);
  // So a table that is added later fails here until the squad has a row in it.
  const tables = await server.context.db.introspection.getTables();
  const ofAthletes = tables.filter(({ columns }) =>
    columns.some(({ name }) => name === "athleteId"),
  );
  expect(await tablesHolding(server, athlete.id)).toEqual(
    expect.arrayContaining(ofAthletes.map(({ name }) => name)),
  );
  const { id, status } = await athlete.ok("POST", "/deletion-requests", MY_DATA);
  expect(status).toBe("received");
  await allDone(server);

  expect((await athlete.ok("GET", "/deletion-requests")).requests).toMatchObject([
    { id, status: "done" },
  ]);
  expect((await teammate.ok("GET", "/deletion-requests")).requests).toEqual([]);
  expect(await cardOf(coach, athlete)).toMatchObject({
    wellnessTotal: null,
    flags: [],
    unrated: 0,
  });
  expect(await tablesHolding(server, athlete.id)).toEqual([
    "deletionRequests",
    "memberships",
    "signIns",
    "users",
  ]);
  expect(await insightsOf(coach)).toMatchObject([{ athleteId: teammate.id }]);
  expect(await metricsOf(coach, teammate)).toEqual(teammateBefore);
});

test("it reaches every team that they were in, also when they are in none", async () => {
  const { coach, athlete } = await createSquad();
  await coach.ok("DELETE", `/members/${athlete.id}`);
  const next = await server.createTeam("UTC");
  await athlete.ok("POST", "/join", await next.coach.ok("POST", "/invites", { role: "athlete" }));
  await athlete.ok("PUT", `/wellness/${TODAY}`, answers(11));
  await next.coach.ok("DELETE", `/members/${athlete.id}`);

  await athlete.ok("POST", "/deletion-requests", MY_DATA);
  expect(await tablesHolding(server, athlete.id)).toEqual([
    "deletionRequests",
    "memberships",
    "signIns",
    "users",
  ]);
});

test("nothing comes back, and missing check-ins start again the next day", async () => {
  const { athlete } = await createSquad();
  const sent = answers(12, {
    writeId: randomUUID(),
    updatedAt: new Date(server.now()).toISOString(),
  });
  await athlete.ok("PUT", `/wellness/${TODAY}`, sent);
  await athlete.ok("POST", "/deletion-requests", MY_DATA);

  const queued = await athlete.call(
    "PUT",
    `/wellness/${TODAY}`,
    answers(15, { updatedAt: `${TODAY}T08:00:00Z` }),
  );
  expect([queued.status, queued.body.error.code]).toEqual([403, "data_deleted"]);
  server.setClock(`${TODAY}T10:00:00Z`);
  expect((await athlete.call("PUT", `/wellness/${TODAY}`, sent)).status).toBe(403);
  server.setClock("2026-03-10T12:01:00Z");
  expect(await statusesOf(athlete, "missing_checkin")).toEqual(["2026-03-10 open"]);
});

test("a check-in that races the request is kept whole or gone whole", async () => {
  const { coach, athletes } = await server.createTeam("UTC", ["1", "2", "3", "4", "5", "6"]);
  await generate(coach);
  await Promise.all(
    athletes.map(async (athlete, index) => {
      const calls = [
        () => athlete.call("PUT", `/wellness/${TODAY}`, answers(11)),
        () => athlete.call("POST", "/deletion-requests", MY_DATA),
      ];
      const replies = await Promise.all(
        (index % 2 ? calls.reverse() : calls).map((call) => call()),
      );
      for (const { status } of replies) expect([200, 403]).toContain(status);
    }),
  );
  await allDone(server);
  for (const athlete of athletes) {
    const { wellnessTotal, flags } = await cardOf(coach, athlete);
    expect(flags).toHaveLength(wellnessTotal === null ? 0 : 1);
  }
});

test("work that a stop cut short is finished at the next start, and spares newer records", async () => {
  const [first, second] = [await createSquad(), await createSquad()];
  await allDone(server);
  await server.context.transact(async (trx) => {
    await receiveRequest(trx, first.athlete.id, { scope: "my_data" }, server.now);
    await receiveRequest(
      trx,
      first.teammate.id,
      { scope: "my_data", closeAccount: true },
      server.now,
    );
    await receiveRequest(
      trx,
      second.coach.id,
      { scope: "team", confirmName: "U18 Squad" },
      server.now,
    );
  });
  server.setClock(`${TODAY}T09:10:00Z`);
  await first.athlete.ok("PUT", `/wellness/${TODAY}`, answers(10));

  const restarted = await startTestServer({ at: AT, env: server.env });
  await allDone(server);
  await restarted.close();
  expect(await tablesHolding(server, first.teammate.id)).toEqual([]);
  expect(await tablesHolding(server, second.team.id)).toEqual(["deletionRequests"]);
  expect(await cardOf(first.coach, first.athlete)).toMatchObject({
    wellnessTotal: 10,
    flags: [{ kind: "low_wellness" }],
  });
});

test("closing an account ends its sign-ins at once, and frees its address", async () => {
  const { coach, athlete } = await createSquad();
  const stream = await openStream(server.url, athlete.accessToken);
  await athlete.ok("POST", "/deletion-requests", { ...MY_DATA, closeAccount: true });

  expect((await athlete.call("GET", "/me")).status).toBe(401);
  await stream.ended;
  const { email, password } = athlete;
  expect((await server.inject("POST", "/auth/login", { body: { email, password } })).status).toBe(
    401,
  );
  expect((await coach.ok("GET", "/dashboard")).rosterSize).toBe(1);
  expect((await server.signUp("Again", email)).id).not.toBe(athlete.id);
});

test("a member of staff who leaves takes none of the team's records along", async () => {
  const { coach, athlete } = await createSquad();
  const staff = await server.join(coach, "Staff", "staff");
  await logLoad(staff, athlete, "2026-03-08", 300);
  await staff.ok("POST", `/athletes/${athlete.id}/notes`, { text: "Kept" });
  await staff.ok("POST", "/deletion-requests", { ...MY_DATA, closeAccount: true });
  await allDone(server);

  expect(await tablesHolding(server, staff.id)).toEqual([]);
  expect((await cardOf(coach, athlete)).yesterdayLoad).toBe(300);
  expect((await coach.ok("GET", `/athletes/${athlete.id}/notes`)).notes[0]).toMatchObject({
    text: "Kept",
    authorName: null,
  });
});

test("only the owner deletes the team, by its name, and before closing their account", async () => {
  const { coach, team, athlete } = await createSquad();
  const staff = await server.join(coach, "Staff", "staff");
  const refusals = [
    [staff, { scope: "team", confirmName: team.name }, "forbidden"],
    [athlete, { scope: "team", confirmName: team.name, closeAccount: true }, "forbidden"],
    [coach, { scope: "team" }, "invalid_request"],
    [coach, { scope: "team", confirmName: "U19 Squad" }, "name_mismatch"],
    [coach, { ...MY_DATA, closeAccount: true }, "owner_must_delete_team"],
  ] as const;
  for (const [who, body, code] of refusals) {
    expect((await who.call("POST", "/deletion-requests", body)).body.error.code).toBe(code);
  }
  const mistyped = await coach.call("DELETE", `/teams/${team.id}`, { confirmName: "U18" });
  expect(mistyped.body.error).toMatchObject({ code: "name_mismatch", field: "confirmName" });
  expect((await cardOf(coach, athlete)).wellnessTotal).toBe(11);
});

test("a deleted team is out of reach at once, and its members keep their accounts", async () => {
  const [{ coach, team, athlete }, other] = [await createSquad(), await createSquad()];
  const invite = await coach.ok("POST", "/invites", { role: "athlete" });
  const stream = await openStream(server.url, athlete.accessToken);
  await coach.ok("DELETE", `/teams/${team.id}`, { confirmName: " u18  SQUAD " });

  expect(await athlete.ok("GET", "/me")).toMatchObject({ team: null, role: null });
  expect((await athlete.call("POST", "/join", invite)).body.error.code).toBe("invalid_code");
  await stream.ended;
  await coach.ok("POST", "/teams", { name: "Next", sport: "Rowing", timezone: "UTC" });
  await allDone(server);
  expect(await tablesHolding(server, team.id)).toEqual(["deletionRequests"]);
  expect(await tablesHolding(server, athlete.id)).toEqual(["signIns", "users"]);
  expect((await coach.ok("GET", "/me")).team.name).toBe("Next");
  expect(await insightsOf(other.coach)).toHaveLength(3);
});

test("an owner can delete the team and close their account in one request", async () => {
  const { coach, team } = await createSquad();
  await coach.ok("POST", "/deletion-requests", {
    scope: "team",
    confirmName: team.name,
    closeAccount: true,
  });
  await allDone(server);
  expect(await tablesHolding(server, coach.id)).toEqual([]);
});
