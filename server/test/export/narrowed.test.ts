import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import type { Person } from "../support/person";
import { logLoad, makeGroup } from "../support/records";
import { useServer } from "../support/useServer";

const TODAY = "2026-03-09";
const server = useServer(`${TODAY}T09:00:00Z`);

const linesOf = async (coach: Person, query: string) =>
  (await coach.call("GET", `/export.csv?${query}`)).text.trim().split("\r\n");
const rowsOf = async (coach: Person, query: string) => (await linesOf(coach, query)).slice(1);
const columnOf = async (coach: Person, query: string, index: number) =>
  (await rowsOf(coach, query)).map((row) => row.split(",").at(index));

test.each(["days", "sessions"])("%s are limited to a group, an athlete and dates", async (kind) => {
  const { coach, athletes } = await server.createTeam("UTC", ["Ana", "Bia", "Cris"]);
  const [ana, bia] = athletes;
  const dates = ["2026-03-06", "2026-03-07", "2026-03-08", TODAY];
  for (const athlete of athletes) for (const date of dates) await logLoad(coach, athlete, date, 60);
  const group = await makeGroup(coach, "U17", [ana, bia]);
  await makeGroup(coach, "=First team", [ana]);
  const column = (query: string, index: number) => columnOf(coach, `kind=${kind}&${query}`, index);

  const groups = (await linesOf(coach, `kind=${kind}`))[0].split(",").indexOf("Groups");
  expect(await column(`from=${TODAY}`, groups)).toEqual(["'=First team / U17", "U17", ""]);
  expect(await column(`group=${group}&to=${dates[0]}`, 1)).toEqual(["Ana", "Bia"]);
  const between = `athlete=${bia.id}&from=${dates[1]}&to=${dates[2]}`;
  expect(await column(between, 0)).toEqual(dates.slice(1, 3));
  await coach.ok("DELETE", `/members/${bia.id}`);
  expect(await column(between, 1)).toEqual(["Bia", "Bia"]);
  expect(await column(`athlete=${ana.id}&from=2000-01-01&to=2999-12-31`, 0)).toEqual(dates);
});

test("a status that began before the first day shows on the days that it covers", async () => {
  const { coach, team, athletes } = await server.createTeam("UTC", ["Ana"]);
  const period = { teamId: team.id, athleteId: athletes[0].id, date: "2025-01-01" };
  await server.context.transact((trx) =>
    trx
      .insertInto("statuses")
      .values({ ...period, status: "out", until: "2026-03-02" })
      .execute(),
  );
  expect(await columnOf(coach, "from=2026-03-01", 0)).toEqual(["2026-03-01", "2026-03-02"]);
});

test("notes are one athlete's, dated in the team's zone, with none lost between pages", async () => {
  const { coach, team, athletes } = await server.createTeam("America/Sao_Paulo", ["Ana", "Bia"]);
  const [ana, bia] = athletes;
  await coach.ok("POST", `/athletes/${ana.id}/notes`, { text: "=Rang home" });
  await coach.ok("POST", `/athletes/${bia.id}/notes`, { text: "Not Ana's" });
  const createdAt = Date.parse(`${TODAY}T02:59:59Z`);
  const texts = Array.from({ length: 120 }, (_, index) => `Note ${index}`);
  const note = { teamId: team.id, athleteId: ana.id, authorId: null, createdAt };
  await server.context.transact((trx) =>
    trx
      .insertInto("notes")
      .values(texts.map((text) => ({ ...note, id: randomUUID(), text })))
      .execute(),
  );

  const query = `kind=notes&athlete=${ana.id}`;
  expect(await linesOf(coach, `${query}&from=${TODAY}`)).toEqual([
    "Date,Athlete,Note,Written by,Athlete ID",
    `${TODAY},Ana,'=Rang home,Coach,${ana.id}`,
  ]);
  expect((await columnOf(coach, `${query}&to=2026-03-08`, 2)).sort()).toEqual(texts.sort());
});

test("a file's name says what it holds, whatever the athlete is called", async () => {
  const { coach, athletes } = await server.createTeam("UTC", ['../João "J" Sá', "李明"]);
  const nameOf = async (query: string) =>
    (await coach.call("GET", `/export.csv?${query}`)).headers["content-disposition"];
  expect(await nameOf(`athlete=${athletes[0].id}&from=2026-01-05&to=2026-03-01`)).toBe(
    'attachment; filename="days-joao-j-sa-from-2026-01-05-to-2026-03-01.csv"',
  );
  expect(await nameOf(`kind=notes&athlete=${athletes[1].id}`)).toBe(
    `attachment; filename="notes-${athletes[1].id.slice(0, 8)}-${TODAY}.csv"`,
  );
});

test.each([
  ["from=2026-03-02&to=2026-03-01", "to"],
  ["from=2026-02-30", "from"],
  ["kind=notes", "athlete"],
  ["athlete=Ana", "athlete"],
  ["athlete=ID&group=ID", "group"],
])("%s is refused, naming %s", async (query, field) => {
  const { coach } = await server.createTeam("UTC", []);
  const { status, text } = await coach.call(
    "GET",
    `/export.csv?${query.replaceAll("ID", randomUUID())}`,
  );
  expect(status).toBe(400);
  expect(text).toContain(`"field":"${field}"`);
});

test("another team's athlete and group are refused, as is an athlete who asks for their notes", async () => {
  const { coach, athletes } = await server.createTeam("UTC", ["Ana"]);
  const other = await server.createTeam("UTC", []);
  const notes = `kind=notes&athlete=${athletes[0].id}`;
  const group = `group=${await makeGroup(coach, "U17", athletes)}`;
  for (const query of [notes, `athlete=${athletes[0].id}`, group]) {
    for (const reader of [other.coach, athletes[0]]) {
      expect((await reader.call("GET", `/export.csv?${query}`)).status, query).toBe(403);
    }
  }
});
