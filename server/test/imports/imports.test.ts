import { randomUUID } from "node:crypto";
import { REPEAT_KEY_HEADER } from "@athlete-monitor/domain/api/fields";
import { IMPORT_LIMITS } from "@athlete-monitor/domain/api/imports";
import { addDays, datesEnding } from "@athlete-monitor/domain/calendar";
import { expect, test } from "vitest";
import { allDone, tablesHolding } from "../deletion/support";
import type { Person } from "../support/person";
import { answers, cardOf, logLoad, metricsOf } from "../support/records";
import { useServer } from "../support/useServer";

const [YESTERDAY, TODAY] = ["2026-03-08", "2026-03-09"];
const FIRST = "2026-01-01";
const server = useServer(`${TODAY}T07:00:00Z`);

const HEADER = "Date,Athlete,Sleep quality,Fatigue,Soreness,Stress,Mood,RPE,Minutes";
const fileOf = (rows: string[]) => Buffer.from([HEADER, ...rows].join("\n")).toString("base64");
const day = (date: string, score: number, minutes = 60, name = "Ana") =>
  [date, name, ...Array(5).fill(score), 5, minutes].join();
const weeks = (count: number) => datesEnding(YESTERDAY, 7 * count);

const start = async () => {
  const { coach, athletes } = await server.createTeam("UTC", ["Ana", "Bia"]);
  const [ana, bia] = athletes as [Person, Person];
  return {
    ...{ coach, ana, bia },
    send: (rows: string[], more = {}) =>
      coach.ok("POST", "/imports", { file: fileOf(rows), ...more }),
    history: () => metricsOf(coach, ana, FIRST, TODAY),
  };
};

test("history gives the first morning its usual, slide and ratio, and raises no flag itself", async () => {
  const { coach, ana, send, history } = await start();
  const rows = weeks(8).map((date, index) =>
    day(date, index === 9 ? 1 : index > 50 ? 3 : 4, index === 25 ? 600 : 60),
  );
  expect(await send(rows)).toMatchObject({ checkIns: 56, ratings: 56, skipped: [] });
  expect((await history()).flags).toEqual([]);
  await ana.ok("PUT", `/wellness/${TODAY}`, answers(14));
  const card = await cardOf(coach, ana);
  expect(card).toMatchObject({ usual: 19, acwr: 1, riskBand: "optimal" });
  expect(card.flags.map(({ kind }) => kind).sort()).toEqual(["wellness_drop", "wellness_slide"]);
});

test("a ratio that is high now is flagged, and Undo withdraws that with everything else", async () => {
  const { coach, ana, send, history } = await start();
  const before = await history();
  const { id } = await send(weeks(4).map((date, index) => day(date, 4, index > 20 ? 200 : 60)));
  expect((await cardOf(coach, ana)).flags).toMatchObject([{ kind: "high_acwr", isNew: true }]);
  expect((await history()).flags.map(({ date }) => date)).toEqual([TODAY, YESTERDAY]);
  await coach.ok("DELETE", `/imports/${id}`);
  await coach.ok("DELETE", `/imports/${id}`);
  expect(await history()).toEqual(before);
  expect((await coach.ok("GET", "/imports")).imports).toMatchObject([
    { id, checkIns: 28, ratings: 28, to: YESTERDAY, authorName: "Coach", isUndone: true },
  ]);
});

test("it replaces nothing, and the same file adds only those who have joined since", async () => {
  const { coach, ana, send, history } = await start();
  await ana.ok(
    "PUT",
    `/wellness/${YESTERDAY}`,
    answers(9, { updatedAt: `${YESTERDAY}T07:00:00Z` }),
  );
  await logLoad(coach, ana, "2026-03-07", 120);
  const rows = [
    day("2026-03-07", 4),
    day(YESTERDAY, 4),
    day(YESTERDAY, 4, 60, "Cai"),
    day(TODAY, 4),
  ];
  const expected = {
    ...{ checkIns: 1, ratings: 1, alreadyThere: 2 },
    skipped: [
      { row: 4, reason: "unknownAthlete" },
      { row: 5, reason: "notBeforeToday" },
    ],
  };
  expect(await send(rows, { dryRun: true })).toMatchObject({ id: null, ...expected });
  expect(await send(rows)).toMatchObject(expected);
  expect((await history()).days.slice(-3)).toMatchObject([
    { wellnessTotal: 20, dailyLoad: 120 },
    { wellnessTotal: 9, dailyLoad: 300 },
    { wellnessTotal: null, dailyLoad: 0 },
  ]);
  await server.join(coach, "Cai");
  expect(await send(rows)).toMatchObject({ checkIns: 1, ratings: 1, alreadyThere: 4 });
});

test("Undo leaves what has been changed in the app, and counts the same answers again", async () => {
  const { coach, ana, send, history } = await start();
  const { id } = await send(weeks(1).map((date) => day(date, 4)));
  await ana.ok(
    "PUT",
    `/wellness/${YESTERDAY}`,
    answers(20, { updatedAt: `${YESTERDAY}T07:00:00Z` }),
  );
  expect((await cardOf(coach, ana)).sameAnswers).toBe(7);
  const [last] = (await ana.ok("GET", "/session-loads")).ownSessions;
  await coach.ok("PATCH", `/athletes/${ana.id}/sessions/${last.id}`, { minutes: 30 });
  await coach.ok("DELETE", `/imports/${id}`);
  const left = (await history()).days.filter(({ entry, dailyLoad }) => entry ?? dailyLoad);
  expect(left).toMatchObject([{ date: YESTERDAY, wellnessTotal: 20, dailyLoad: 150, acute7: 150 }]);
  expect((await cardOf(coach, ana)).sameAnswers).toBe(1);
});

test("a form's timestamp in UTC counts on the team's day", async () => {
  const { coach } = await server.createTeam("Pacific/Auckland", ["Ana"]);
  const file = fileOf([day("2026-03-01T19:00:00Z", 4)]);
  expect((await coach.ok("POST", "/imports", { file })).from).toBe("2026-03-02");
});

test("a lost reply imports once, and its repeat gets the first answer", async () => {
  const { coach } = await start();
  const request = {
    token: coach.accessToken,
    body: { file: fileOf([day(YESTERDAY, 4), day("soon", 4)]) },
    headers: { [REPEAT_KEY_HEADER]: randomUUID() },
  };
  const [first, again] = await Promise.all(
    [1, 2].map(() => server.inject("POST", "/imports", request)),
  );
  expect(first.body).toMatchObject({ checkIns: 1, skipped: [{ row: 3, reason: "badDate" }] });
  expect(again.body).toEqual(first.body);
  expect((await coach.ok("GET", "/imports")).imports).toHaveLength(1);
});

test("nothing of the file is kept, a deletion removes imported rows, and they cannot come back", async () => {
  const { ana, send } = await start();
  const rows = [day(YESTERDAY, 4), day(YESTERDAY, 4, 60, "marker-stranger")];
  await send(rows);
  expect(await tablesHolding(server, "marker-stranger")).toEqual([]);
  await ana.ok("POST", "/deletion-requests", { scope: "my_data" });
  await allDone(server);
  const left = ["deletionRequests", "memberships", "signIns", "users"];
  expect(await tablesHolding(server, ana.id)).toEqual(left);
  expect((await send(rows)).skipped[0]).toEqual({ row: 2, reason: "beforeDeletion" });
});

test.each(["en", "pt"])("an export in %s gives another team the same figures", async (language) => {
  const [source, target] = [await start(), await start()];
  for (const [index, date] of weeks(4).entries()) {
    const more = {
      sleepHours: 7.45,
      comment: '=1+1; "tired",\nlegs',
      updatedAt: `${date}T07:00:00Z`,
    };
    await source.ana.ok("PUT", `/wellness/${date}`, answers(10 + (index % 13), more));
    if (index % 4 < 3) await logLoad(source.coach, source.ana, date, 60 * (1 + (index % 9)));
  }
  const own = { date: addDays(TODAY, -2), type: "gym", rpe: 0, minutes: 35 };
  await source.ana.ok("PUT", `/me/sessions/${randomUUID()}`, own);
  for (const kind of ["days", "sessions"]) {
    const { text } = await source.coach.call(
      "GET",
      `/export.csv?kind=${kind}&language=${language}`,
    );
    await target.coach.ok("POST", "/imports", { file: Buffer.from(text).toString("base64") });
  }
  const figures = async ({ history }: typeof source) =>
    (await history()).days.map(({ entry, ...rest }) => ({ hours: entry?.sleepHours, ...rest }));
  expect(await figures(target)).toEqual(await figures(source));
  expect((await figures(target)).at(-2)).toMatchObject({ hours: 7.45, acwr: expect.any(Number) });
});

test.each([1, IMPORT_LIMITS.bytes])(
  "a file that is %d bytes too large is refused",
  async (excess) => {
    const { coach } = await start();
    const file = Buffer.alloc(IMPORT_LIMITS.bytes + excess, "a").toString("base64");
    expect((await coach.call("POST", "/imports", { file })).body.error.code).toBe("too_large");
  },
);
