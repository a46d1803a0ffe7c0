import { datesBetween } from "@athlete-monitor/domain/calendar";
import { expect, test } from "vitest";
import { storeImportedDays } from "./support/importedDays";
import { useMarch } from "./support/march";
import { flagsOf, metricsOf, statusesOf } from "./support/records";

const { server, team, goTo, sync, checkIn, card, chips } = useMarch();

const importDays = (from: string, to: string, total: number, rest?: object) =>
  storeImportedDays(server, team.athlete, datesBetween(`2026-${from}`, `2026-${to}`), total, rest);
const cardOn = async (day: string) =>
  (await team.coach.ok("GET", `/dashboard?date=2026-03-${day}`)).cards[0];
const KNEE = { painAreas: ["knee_left"] };

test("imported days give the first check-in its usual, but none for hours that they lack", async () => {
  await importDays("02-19", "02-28", 20);
  await checkIn("01T07:00", 15, { sleepHours: 4 });
  expect(await card()).toMatchObject({ usual: 20, week: [20, 20, 20, 20, 20, 20, 15] });
  expect(await flagsOf(team.athlete, "wellness_drop")).toHaveLength(1);
  const [{ lowAnswers }] = await flagsOf(team.athlete, "low_answer");
  expect(lowAnswers).toEqual([{ item: "sleepHours", score: 4, usual: null }]);
});

test("a late check-in raises no flag on later imported days, and they resolve none of its own", async () => {
  await importDays("02-19", "02-28", 20);
  await importDays("03-02", "03-04", 8);
  goTo("05T07:00");
  await sync("01T07:00", 20, KNEE);
  const { flags } = await metricsOf(team.coach, team.athlete);
  expect(flags.filter(({ kind }) => kind !== "missing_checkin")).toMatchObject([
    { date: "2026-03-01", kind: "pain_reported", status: "open" },
  ]);
});

test("a pain goes on across imported days, and the next check-in without it resolves all its days", async () => {
  await checkIn("01T07:00", 20, KNEE);
  await checkIn("02T07:00", 20, KNEE);
  await importDays("03-03", "03-04", 20);
  await checkIn("05T07:00", 20, KNEE);
  expect((await chips()).find(({ kind }) => kind === "pain_reported")).toMatchObject({ days: 3 });
  for (const from of ["01", "04"]) {
    const path = `/athletes/${team.athlete.id}/metrics?include=spells&from=2026-03-${from}&to=2026-03-05`;
    const { spells } = await team.coach.ok("GET", path);
    expect(spells).toMatchObject([{ kind: "pain", from: "2026-03-01", to: "2026-03-05" }]);
  }

  await importDays("03-06", "03-06", 20);
  await checkIn("08T07:00", 20);
  await checkIn("09T07:00", 20, KNEE);
  expect(await statusesOf(team.athlete, "pain_reported")).toEqual([
    ...["01", "02", "05"].map((day) => `2026-03-${day} resolved`),
    "2026-03-09 open",
  ]);
  const back = (await chips()).find(({ date }) => date === "2026-03-09");
  expect(back?.parts).toMatchObject([{ backAfterDays: 1 }]);
});

test("an imported day leaves a missed check-in missed, until the athlete checks in", async () => {
  await checkIn("01T07:00", 20);
  goTo("05T07:00");
  await card();
  await importDays("03-02", "03-04", 20);
  expect(await chips()).toMatchObject([{ kind: "missing_checkin", days: 3, checkedInLate: false }]);
  await checkIn("05T07:10", 20);
  expect(await statusesOf(team.athlete, "missing_checkin")).toEqual(
    ["02", "03", "04"].map((day) => `2026-03-${day} resolved`),
  );
});

test("the last word, a reply and a mark stay with the last check-in that was answered", async () => {
  const { coach, athlete } = team;
  await checkIn("01T07:00", 20, { ill: true });
  await importDays("03-02", "03-02", 20);
  goTo("03T07:00");
  const lastWord = { awaitsAssessment: true, lastCheckIn: { date: "2026-03-01" } };
  expect(await card()).toMatchObject(lastWord);
  const past = await cardOn("02");
  expect(past).toMatchObject({ ...lastWord, checkedInAt: null, entry: { isImported: true } });

  await coach.ok("POST", `/athletes/${athlete.id}/seen`, { version: past.version, reply: "Rest" });
  const { days } = await metricsOf(coach, athlete, "2026-03-01", "2026-03-02");
  expect(days.map(({ entry }) => entry)).toMatchObject([
    { reply: { text: "Rest" } },
    { reply: null, seen: false },
  ]);
  expect((await card()).lastCheckIn).toMatchObject({ reply: { text: "Rest" } });
});

test("an athlete with only imported days has no check-in to reply to", async () => {
  await importDays("02-27", "02-28", 20);
  const { lastCheckIn, version } = await card();
  expect(lastCheckIn).toBeNull();
  const path = `/athletes/${team.athlete.id}/seen`;
  const { text } = await team.coach.call("POST", path, { version, reply: "Hello" });
  expect(text).toContain("there is no check-in to reply to");
});

test("a check-in that arrives late replaces an imported day whole, whatever the stamps", async () => {
  await importDays("03-01", "03-01", 20, { updatedAt: Date.parse("2026-03-01T23:00:00Z") });
  goTo("02T07:00");
  const { applied, entry } = await sync("01T07:00", 10, { basedOn: null });
  expect([applied, entry.total, entry.sleepHours]).toEqual([true, 10, 8]);
  const past = await cardOn("01");
  expect(past.entry).not.toHaveProperty("isImported");
  expect(past.checkedInAt).toBe("2026-03-01T07:00:00.000Z");
  expect(await statusesOf(team.athlete, "low_wellness")).toEqual(["2026-03-01 open"]);
});

test("both sheets end on whether a row was imported, and missing hours are an empty cell", async () => {
  const teamId = await importDays("02-28", "02-28", 20);
  await checkIn("01T07:00", 20);
  const session = { teamId, athleteId: team.athlete.id, type: "gym", rpe: 5, minutes: 60 } as const;
  const stored = { ...session, load: 300, isByStaff: 0, updatedAt: 0 } as const;
  await server.context.db
    .insertInto("ownSessions")
    .values([
      { ...stored, id: "a", date: "2026-02-28", importId: "an import" },
      { ...stored, id: "b", date: "2026-03-01", importId: null },
    ])
    .execute();
  const sheet = async (kind: string) =>
    (await team.coach.call("GET", `/export.csv?kind=${kind}`)).text
      .trim()
      .split("\r\n")
      .map((line) => line.split(","));
  const [days, sessions] = [await sheet("days"), await sheet("sessions")];
  expect(days.map((cells) => cells[8])).toEqual(["Sleep hours", "", "8"]);
  for (const rows of [days, sessions]) {
    expect(rows.map((cells) => cells.at(-1))).toEqual(["Imported", "yes", "no"]);
  }
  // The file did not say whether they were ill.
  expect(days.map((cells) => cells[days[0].indexOf("Feels ill")])).toEqual(["Feels ill", "", "no"]);
});
