import { expect, test } from "vitest";
import { answers, logLoad, makeGroup } from "./support/records";
import { useServer } from "./support/useServer";

const server = useServer("2026-03-16T07:00:00Z");

const startClub = async () => {
  const club = await server.createTeam("Europe/Oslo", ["Athlete 01", "Athlete 02"]);
  const athlete = club.athletes[0]!;
  const checkInAt = (instant: string, date: string, total: number) => {
    server.setClock(instant);
    return athlete.ok("PUT", `/wellness/${date}`, answers(total));
  };
  const weeks = async (query = "") => (await club.coach.ok("GET", `/weeks?${query}`)).rows[0].weeks;
  return { ...club, athlete, checkInAt, weeks };
};

test("a week is the team's Monday to Sunday, on the night that its clocks change too", async () => {
  const { coach, athlete, checkInAt, weeks } = await startClub();
  await checkInAt("2026-03-22T23:10:00Z", "2026-03-23", 20);
  await checkInAt("2026-03-29T21:50:00Z", "2026-03-29", 15);
  await checkInAt("2026-03-29T22:10:00Z", "2026-03-30", 9);
  for (const date of ["2026-03-22", "2026-03-23", "2026-03-29", "2026-03-29", "2026-03-30"]) {
    await logLoad(coach, athlete, date, 300);
  }
  expect(await weeks("count=3")).toMatchObject([
    { from: "2026-03-16", load: 300, wellnessMean: null, checkIns: 0, expected: 7 },
    { from: "2026-03-23", load: 900, wellnessMean: 17.5, checkIns: 2, expected: 7 },
    { from: "2026-03-30", load: 300, wellnessMean: 9, checkIns: 1, expected: 1 },
  ]);
  expect(await weeks("count=1&to=2026-03-24")).toMatchObject([{ from: "2026-03-23", load: 900 }]);
  expect(await weeks("to=2027-01-01")).toEqual(await weeks());
});

test("free days and days before joining are not expected, and only days that have come count as out", async () => {
  const { coach, team, athlete, checkInAt, weeks } = await startClub();
  const setStatus = (body: object) => coach.ok("PUT", `/athletes/${athlete.id}/status`, body);
  await coach.ok("PATCH", `/teams/${team.id}`, { daysOff: [6, 7] });
  await setStatus({ status: "modified", until: "2026-03-17" });
  await setStatus({ status: "out", from: "2026-03-19", until: "2026-04-30" });
  await setStatus({ status: "away", from: "2026-03-20", until: "2026-03-20" });
  await checkInAt("2026-03-22T07:00:00Z", "2026-03-22", 20);
  server.setClock("2026-03-24T07:00:00Z");
  expect(await weeks("count=3")).toMatchObject([
    { expected: 0, daysOut: 0, daysModified: 0 },
    { checkIns: 1, expected: 5, daysOut: 4, daysModified: 2 },
    { checkIns: 0, expected: 1, daysOut: 2, daysModified: 0 },
  ]);
});

test("an old week keeps the days off that it had, however often they have changed since", async () => {
  const { coach, team, weeks } = await startClub();
  for (const [day, daysOff] of [
    ["03-16", [7]],
    ["04-10", [5, 6, 7]],
    ["07-01", []],
  ] as const) {
    server.setClock(`2026-${day}T08:00:00Z`);
    await coach.ok("PATCH", `/teams/${team.id}`, { daysOff });
  }
  expect(await weeks("count=1&to=2026-03-23")).toMatchObject([{ expected: 6 }]);
});

test("it has a row for each present athlete of the team, or of a group", async () => {
  const { coach, athletes } = await startClub();
  const names = async (query = "") =>
    (await coach.ok("GET", `/weeks?${query}`)).rows.map(({ displayName }) => displayName);
  expect(await names()).toEqual(["Athlete 01", "Athlete 02"]);
  const group = await makeGroup(coach, "Keepers", [athletes[1]!]);
  expect(await names(`group=${group}`)).toEqual(["Athlete 02"]);
  await coach.ok("DELETE", `/members/${athletes[1]!.id}`);
  expect(await names()).toEqual(["Athlete 01"]);
});
