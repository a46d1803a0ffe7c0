import { addDays } from "@athlete-monitor/domain/calendar";
import { expect, test } from "vitest";
import { answers, logLoad, markCard } from "../support/records";
import { openStream } from "../support/stream";
import { startTestServer } from "../support/testServer";
import { useServer } from "../support/useServer";
import { generate, insightsOf } from "./support";

const TODAY = "2026-03-09";
const server = useServer(`${TODAY}T09:00:00Z`);

test("without a model, rules say what changed, by how much and whom to talk to", async () => {
  server.setClock("2026-03-02T08:00:00Z");
  const { coach, athletes } = await server.createTeam("UTC", ["Athlete 01", "Athlete 02"]);
  const [tired, steady] = athletes;
  for (let daysAgo = 7; daysAgo >= 0; daysAgo--) {
    const date = addDays(TODAY, -daysAgo);
    server.setClock(`${date}T09:00:00Z`);
    const today = { sleep: 1, fatigue: 2, soreness: 2, stress: 3, mood: 3, painArea: "Knee" };
    await tired.ok("PUT", `/wellness/${date}`, answers(20, daysAgo === 0 ? today : {}));
    await steady.ok("PUT", `/wellness/${date}`, answers(19));
  }
  await logLoad(coach, tired, addDays(TODAY, -25), 4800);
  await logLoad(coach, tired, TODAY, 3200);

  expect(await generate(coach, tired)).toMatchObject({
    athleteId: tired.id,
    athleteName: "Athlete 01",
    severity: "act",
    source: "rules",
    status: "ready",
    inputsFrom: "2026-02-09",
    inputsTo: TODAY,
    text:
      "Talk to Athlete 01 before the next session.\n" +
      "Pain reported on 9 March. Wellness 11 of 25 on 9 March, usually 20. " +
      "Sleep quality 1 (usually 4), fatigue 2 (usually 4) on 9 March. " +
      "7-day load is 60% above the 4-week average (3,200 against 2,000).",
  });
  expect((await generate(coach, tired, "pt")).text).toBe(
    "Converse com Athlete 01 antes da próxima sessão.\n" +
      "Dor relatada em 9 de março. Bem-estar 11 de 25 em 9 de março, o habitual é 20. " +
      "Qualidade do sono 1 (habitual: 4), fadiga 2 (habitual: 4) em 9 de março. " +
      "Carga de 7 dias 60% acima da média de 4 semanas (3.200 contra 2.000).",
  );
  expect(await generate(coach, steady)).toMatchObject({
    severity: "info",
    text: expect.stringContaining(
      "No flags for Athlete 02.\nWellness 19 of 25 on 9 March, usually 19.",
    ),
  });
  expect(await generate(coach)).toMatchObject({
    athleteId: null,
    severity: "act",
    text:
      "2 of 2 checked in on 9 March; mean wellness 15 of 25, usually 20.\n\n" +
      "Talk to these athletes first:\n" +
      "• Athlete 01: pain reported on 9 March; wellness 11 of 25 on 9 March, usually 20; " +
      "sleep quality 1 (usually 4), fatigue 2 (usually 4) on 9 March; " +
      "7-day load is 60% above the 4-week average.",
    parts: [{ athleteId: null }, { text: "Athlete 01", athleteId: tired.id }, { athleteId: null }],
  });

  expect((await insightsOf(coach)).map(({ athleteId }) => athleteId)).toEqual([
    null,
    steady.id,
    tired.id,
    tired.id,
  ]);
  expect(await insightsOf(coach, `?athleteId=${steady.id}`)).toHaveLength(1);
});

test("a team summary names athletes in the order of their cards", async () => {
  const names = Array.from({ length: 8 }, (_, index) => `Athlete 0${index + 1}`);
  const { coach, athletes } = await server.createTeam("UTC", names);
  for (const athlete of athletes.slice(0, -1)) {
    await athlete.ok("PUT", `/wellness/${TODAY}`, answers(20, { painArea: "Knee" }));
    await markCard(coach, athlete);
  }
  await athletes[7].ok("PUT", `/wellness/${TODAY}`, answers(20, { mood: 1 }));
  const { parts, figures } = await generate(coach);
  const named = parts.filter(({ athleteId }) => athleteId).map(({ text }) => text);
  expect(named).toEqual([names[7], ...names.slice(0, 5)]);
  expect(figures).toEqual([]);
});

test("a missed check-in is to be watched, until it comes in late", async () => {
  const { coach, athletes } = await server.createTeam("UTC", ["Athlete 01"]);
  server.setClock(`${TODAY}T12:30:00Z`);
  expect(await generate(coach)).toMatchObject({
    severity: "watch",
    text: expect.stringContaining("Athlete 01: no check-in on 9 March."),
  });
  await athletes[0].ok("PUT", `/wellness/${TODAY}`, answers(19));
  expect((await generate(coach)).severity).toBe("info");
});

test("names are put in on display, so a new name shows and stays text", async () => {
  const { coach, athletes } = await server.createTeam("UTC", ["Athlete 01"]);
  const { id } = await generate(coach, athletes[0]);
  const stored = await server.context.db
    .selectFrom("insights")
    .select("text")
    .where("id", "=", id)
    .execute();
  expect(stored[0].text).toContain("No flags for A1.");
  await athletes[0].ok("PATCH", "/me", { displayName: "A1 $& A2" });
  expect((await insightsOf(coach))[0].text).toContain("No flags for A1 $& A2.");
});

test("an insight is about active athletes only", async () => {
  const { coach, athletes } = await server.createTeam("UTC", ["Athlete 01"]);
  await coach.ok("DELETE", `/members/${athletes[0].id}`);
  for (const { id } of [athletes[0], coach]) {
    expect((await coach.call("POST", "/insights", { athleteId: id })).status).toBe(403);
  }
  expect((await generate(coach)).text).toContain("No athletes yet");
});

test("staff hear of an insight, and its athlete does not", async () => {
  const { coach, athletes } = await server.createTeam("UTC", ["Athlete 01"]);
  const staffStream = await openStream(server.url, coach.accessToken);
  const athleteStream = await openStream(server.url, athletes[0].accessToken);
  await generate(coach, athletes[0]);
  await staffStream.waitFor("changed");
  await athletes[0].ok("POST", "/auth/logout");
  await athleteStream.ended;
  expect(athleteStream.events()).not.toContain("changed");
  staffStream.close();
});

test("20 a team day, from two servers at once, and a deletion gives none back", async () => {
  const at = "2026-03-10T03:30:00Z";
  server.setClock(at);
  const { coach, athletes } = await server.createTeam("America/Los_Angeles", ["Athlete 01"]);
  // Two servers share only PostgreSQL.
  const second = server.env.DATABASE_URL ? await startTestServer({ at, env: server.env }) : null;
  const replies = await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      ((index % 2 && second) || server).inject("POST", "/insights", {
        token: coach.accessToken,
        body: { team: true },
      }),
    ),
  );
  await second?.close();
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(20);
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(10);

  await athletes[0].ok("POST", "/deletion-requests", { scope: "my_data" });
  expect(await insightsOf(coach)).toEqual([]);
  server.setClock("2026-03-10T06:59:00Z");
  expect((await coach.call("POST", "/insights", { team: true })).body.error.code).toBe(
    "insight_limit",
  );
  const other = await server.createTeam("America/Los_Angeles");
  await other.coach.ok("POST", "/insights", { team: true });
  server.setClock("2026-03-10T07:00:00Z");
  await coach.ok("POST", "/insights", { team: true });
});
