import { randomUUID } from "node:crypto";
import { addDays, datesEnding } from "@athlete-monitor/domain/calendar";
import { expect, onTestFinished, test, vi } from "vitest";
import { SHEETS } from "../../src/export/sheets";
import type { Person } from "../support/person";
import { answers, cardOf, logLoad, planSession } from "../support/records";
import { useServer } from "../support/useServer";

const TODAY = "2026-03-09";
const server = useServer(`${TODAY}T09:00:00Z`, { env: { LOG_LEVEL: "silent" } });

const download = async (coach: Person, query = "") =>
  (await coach.call("GET", `/export.csv${query}`)).text;
const rowsOf = async (coach: Person, query = "") =>
  (await download(coach, query)).split("\r\n").slice(1, -1);

test("days open in Excel in English and in Portuguese", async () => {
  const { coach, athletes } = await server.createTeam("UTC", ["Athlete 01"]);
  const [athlete] = athletes;
  await athlete.ok(
    "PUT",
    `/wellness/${TODAY}`,
    answers(11, {
      sleepHours: 7.5,
      painAreas: ["head"],
      painWords: "Pé",
      ill: true,
      canTrain: "limited",
      comment: "Slept 7.5",
    }),
  );
  await logLoad(coach, athlete, addDays(TODAY, -21), 1000);
  await logLoad(coach, athlete, TODAY, 630);

  const { headers, text } = await coach.call("GET", "/export.csv");
  expect(headers["content-type"]).toBe("text/csv; charset=utf-8");
  expect(headers["content-disposition"]).toBe(`attachment; filename="days-${TODAY}.csv"`);
  expect(text).toMatch(/^\uFEFFDate,Athlete,Sleep quality,/);
  const rows = await rowsOf(coach);
  expect(rows).toHaveLength(22);
  expect(rows[0]).toBe(
    `2026-02-16,Athlete 01,,,,,,,,,,1000,1000,250,,insufficient,,${athlete.id},,,,,,,,,,,,`,
  );
  expect(rows[21]).toBe(
    `${TODAY},Athlete 01,2,2,2,2,3,11,7.5,"Head; Pé",Slept 7.5,630,630,407.5,1.55,high,pain / low wellness / illness / high load / comment,${athlete.id},yes,no,with limits,,,,,,,,,no`,
  );

  expect(await download(coach, "?language=pt")).toMatch(/^\uFEFFData;Atleta;Qualidade do sono;/);
  expect((await rowsOf(coach, "?language=pt"))[21]).toBe(
    `${TODAY};Athlete 01;2;2;2;2;3;11;7,5;"Cabeça; Pé";Slept 7.5;630;630;407,5;1,55;alta;dor / bem-estar baixo / doença / carga alta / comentário;${athlete.id};sim;não;com limites;;;;;;;;;não`,
  );
});

test("a day's row tells how each pain changed, and who talked with the athlete", async () => {
  const { coach, athletes } = await server.createTeam("UTC", ["Athlete 01"]);
  const [athlete] = athletes;
  const pain = { painAreas: ["shin_left"], painWords: "toe" };
  const painChanges = { shin_left: "worse", words: "better" };
  await athlete.ok(
    "PUT",
    `/wellness/${TODAY}`,
    answers(20, { ...pain, painChanges, wantsToTalk: true }),
  );
  const { version } = await cardOf(coach, athlete);
  await coach.ok("POST", `/athletes/${athlete.id}/talked`, { version });

  const [header, row] = (await download(coach))
    .split("\r\n")
    .map((line) => line.split(",").slice(-5, -2));
  expect(header).toEqual(["Pain change", "Talked on", "Talked with"]);
  expect(row).toEqual(["Left shin: worse / toe: better", TODAY, "Coach"]);
});

test.each([
  ["=1+1", "'=1+1"],
  ["+1", "'+1"],
  ["-1", "'-1"],
  ["  @SUM(A1)", "'@SUM(A1)"],
  ['=HYPERLINK("a","b")', `"'=HYPERLINK(""a"",""b"")"`],
  ["one\n=2", '"one\n=2"'],
  ["one\r=2", '"one\r=2"'],
  ["a,=1", '"a,=1"'],
  ["a;=1", '"a;=1"'],
])("%j stays text in a name, a pain area and a comment", async (typed, cell) => {
  const { coach, athletes } = await server.createTeam("UTC", [typed]);
  await athletes[0].ok(
    "PUT",
    `/wellness/${TODAY}`,
    answers(15, { painArea: typed, comment: typed }),
  );
  for (const [language, delimiter] of [
    ["en", ","],
    ["pt", ";"],
  ]) {
    const start = [TODAY, cell, 3, 3, 3, 3, 3, 15, 8, cell, cell, 0].join(delimiter);
    expect(await download(coach, `?language=${language}`)).toContain(`\r\n${start}`);
  }
});

test("sessions have a row a rating, and no load until they are rated", async () => {
  const { coach, athletes } = await server.createTeam("UTC", [
    "Athlete 10",
    "Athlete 9",
    "Athlete 11",
  ]);
  const { id, loads } = await planSession(coach, TODAY, athletes);
  await coach.ok("PUT", `/session-loads/${loads[0].id}`, { rpe: 0, minutes: 80 });
  await coach.ok("PUT", `/session-loads/${loads[1].id}`, { skipped: true });
  expect(await rowsOf(coach, "?kind=sessions")).toEqual([
    `${TODAY},Athlete 9,training,90,rated,0,80,0,${athletes[1].id},${id},,no,no`,
    `${TODAY},Athlete 10,training,90,skipped,,,,${athletes[0].id},${id},,no,no`,
    `${TODAY},Athlete 11,training,90,pending,,,,${athletes[2].id},${id},,no,no`,
  ]);
});

test("records of those who were removed or made staff are there until deleted", async () => {
  const { coach, athletes } = await server.createTeam("UTC", ["Athlete 01", "Athlete 02"]);
  for (const athlete of athletes) await athlete.ok("PUT", `/wellness/${TODAY}`, answers(15));
  await coach.ok("DELETE", `/members/${athletes[0].id}`);
  await coach.ok("PATCH", `/members/${athletes[1].id}`, { role: "staff" });
  expect(await rowsOf(coach)).toHaveLength(2);
  await athletes[0].ok("POST", "/deletion-requests", { scope: "my_data" });
  expect(await rowsOf(coach)).toEqual([expect.stringContaining("Athlete 02")]);
});

test("no row is lost or doubled between pages", async () => {
  const { coach, team, athletes } = await server.createTeam("UTC", ["Athlete 01"]);
  const athlete = { teamId: team.id, athleteId: athletes[0].id };
  const dates = ["2020-02-29", ...datesEnding(TODAY, 400)];
  const sessionIds: string[] = [];
  await server.context.transact(async (trx) => {
    for (const date of dates) {
      const entry = { ...athlete, ...answers(15), date, total: 15, firstSavedAt: 0, updatedAt: 0 };
      await trx
        .insertInto("wellnessEntries")
        .values({ ...entry, syncedLate: 0 })
        .execute();
      // Three a day, so that a page ends within a day.
      for (const id of [randomUUID(), randomUUID(), randomUUID()]) {
        sessionIds.push(id);
        await trx
          .insertInto("sessions")
          .values({ id, teamId: team.id, date, type: "gym", plannedMinutes: 60, createdAt: 0 })
          .execute();
        await trx
          .insertInto("sessionLoads")
          .values({ ...athlete, id, sessionId: id, date, minutes: 60, load: 0, status: "pending" })
          .execute();
      }
    }
  });
  expect((await rowsOf(coach)).map((row) => row.slice(0, 10))).toEqual(dates);
  expect((await rowsOf(coach, "?kind=sessions")).map((row) => row.split(",")[9]).sort()).toEqual(
    sessionIds.sort(),
  );
});

/** Downloads over a real connection, with `midway` happening once the answer has begun. */
const downloadDuring = async (reader: Person, midway: () => Promise<unknown>) => {
  const answer = fetch(`${server.url}/export.csv`, {
    headers: { authorization: `Bearer ${reader.accessToken}` },
  });
  const pages = vi.spyOn(SHEETS.days, "pages").mockImplementationOnce(async function* () {
    yield [[TODAY]];
    await answer;
    await midway();
  });
  onTestFinished(() => pages.mockRestore());
  return answer;
};

test("a failure midway does not look like a whole file", async () => {
  const { coach } = await server.createTeam("UTC", ["Athlete 01"]);
  const response = await downloadDuring(coach, () =>
    Promise.reject(new Error("Lost the database")),
  );
  expect(response.status).toBe(200);
  await expect(response.text()).rejects.toThrow("terminated");
});

test("a download ends when its reader is removed", async () => {
  const { coach } = await server.createTeam("UTC", ["Athlete 01"]);
  const staff = await server.join(coach, "Staff", "staff");
  const response = await downloadDuring(staff, () => coach.ok("DELETE", `/members/${staff.id}`));
  await expect(response.text()).rejects.toThrow("terminated");
});
