import { describe, expect, test } from "vitest";
import { useMarch } from "./support/march";
import { answers, metricsOf, statusesOf } from "./support/records";

// 1 March 2026 is a Sunday.
const { server, team, goTo, sync, checkIn, card } = useMarch();
const teamPath = async () => `/teams/${(await team.coach.ok("GET", "/me")).team.id}`;
const change = async (body: object) => team.coach.ok("PATCH", await teamPath(), body);
const setStatus = (body: object) =>
  team.coach.call("PUT", `/athletes/${team.athlete.id}/status`, body);
const missedDays = async () =>
  (await statusesOf(team.athlete, "missing_checkin")).map((flag) => Number(flag.slice(8, 10)));
const reply = async (text: string, rest = {}, by = team.coach) =>
  by.call("POST", `/athletes/${team.athlete.id}/seen`, {
    version: (await card()).version,
    reply: text,
    ...rest,
  });

describe("the team's week", () => {
  test("a change starts tomorrow, and never judges a past day again", async () => {
    await change({ reminderTime: "6h30", cutOffTime: "7.30", daysOff: [7, 3, 7] });
    goTo("01T11:59");
    expect(await missedDays()).toEqual([]);
    goTo("02T07:29");
    expect(await missedDays()).toEqual([1]);
    goTo("02T07:30");
    expect(await missedDays()).toEqual([1, 2]);
    await change({ cutOffTime: "12:00", daysOff: [1, 2] });
    await sync("02T07:30", 20);
    goTo("05T11:00");
    expect(await missedDays()).toEqual([1, 2, 4]);
  });

  test("nobody is missing on a free day, though anyone may check in, and the count follows", async () => {
    const teammate = await server.join(team.coach);
    await change({ daysOff: [1] });
    await checkIn("02T13:00", 20, {}, teammate);
    expect(await team.coach.ok("GET", "/dashboard")).toMatchObject({
      ...{ checkedIn: 1, expected: 1, rosterSize: 2 },
      cards: [{ freeDay: "dayOff" }, { freeDay: "dayOff", flags: [{ days: 1 }] }],
    });
    await team.coach.ok("POST", "/insights", { team: true });
    expect((await team.coach.ok("GET", "/insights")).insights[0].text).toMatch(
      /^1 of 1 checked in/,
    );
  });

  test("a break or an absence that is entered late withdraws its missing flags", async () => {
    goTo("08T13:00");
    await change({ addBreak: { from: "2026-03-02", to: "2026-03-03" } });
    await setStatus({ status: "away", from: "2026-03-05", until: "2026-03-06" });
    await setStatus({ status: "out" });
    expect(await missedDays()).toEqual([1, 4, 7, 8]);
    expect(await card()).toMatchObject({ status: "out", freeDay: null, flags: [{ days: 4 }] });
  });

  test("a change leaves alone what it does not name", async () => {
    const [easter, summer] = [
      { from: "2026-04-03", to: "2026-04-06" },
      { from: "2026-07-01", to: "2026-07-31" },
    ];
    await change({ contact: " Ask for the welfare officer ", breaks: [summer], daysOff: [7, 1] });
    await Promise.all([
      change({ addBreak: easter, addDaysOff: [3] }),
      change({ removeDaysOff: [1] }),
    ]);
    const changed = await change({ addBreak: easter, removeBreak: summer, name: "U19" });
    expect(changed).toMatchObject({
      name: "U19",
      sport: "Football",
      contact: "Ask for the welfare officer",
      daysOff: [3, 7],
      breaks: [easter],
    });
    expect((await team.athlete.ok("GET", "/me")).team).toEqual(changed);
    expect((await change({ contact: " " })).contact).toBeNull();
  });

  test.each([
    [{ reminderTime: "12:30" }, "reminderTime"],
    [{ cutOffTime: "7:00" }, "cutOffTime"],
    [{ cutOffTime: "25:00" }, "cutOffTime"],
    [{ daysOff: [0] }, "daysOff"],
    [{ breaks: [{ from: "2026-03-09", to: "2026-03-08" }] }, "breaks"],
  ])("%j is refused, naming %s", async (body, field) => {
    const refused = await team.coach.call("PATCH", await teamPath(), body);
    expect([refused.status, refused.body.error.field]).toEqual([400, field]);
  });

  test("a new zone moves no stored date, and takes a check-in that was saved in the old one", async () => {
    await checkIn("01T07:00", 20);
    goTo("02T23:00");
    await change({ timezone: "Asia/Tokyo" });
    await sync("02T22:00", 19);
    await team.athlete.ok("PUT", "/wellness/2026-03-03", answers(18));
    const { days } = await metricsOf(team.coach, team.athlete, "2026-03-01");
    expect(days.map(({ wellnessTotal }) => wellnessTotal)).toEqual([20, 19, 18]);
  });
});

describe("a status", () => {
  test("shows to staff and the athlete, and ends after its last day", async () => {
    const away = { status: "away", until: "2026-03-02", note: "Exams" };
    expect((await setStatus(away)).body.card).toMatchObject({
      status: "away",
      freeDay: "away",
      statuses: [away],
    });
    goTo("03T13:00");
    expect(await card()).toMatchObject({ status: "available", statuses: [] });
    expect((await metricsOf(team.athlete, team.athlete)).statuses).toMatchObject([away]);
    expect(await missedDays()).toEqual([3]);
  });

  test("is refused when it ends before it starts, or a colleague has changed it", async () => {
    expect((await setStatus({ status: "out", until: "2026-02-28" })).body.error.field).toBe(
      "until",
    );
    const { statusVersion } = await card();
    expect((await setStatus({ status: "out", basedOn: statusVersion })).status).toBe(200);
    expect((await setStatus({ status: "modified", basedOn: statusVersion })).status).toBe(409);
  });
});

describe("a reply", () => {
  test("marks the card, reaches the athlete with its author, and outlives their edit", async () => {
    await checkIn("01T07:00", 11);
    const { body } = await reply(" See the physio at 08:30 ");
    const given = { text: "See the physio at 08:30", authorName: "Coach" };
    expect(body.card).toMatchObject({ isNew: false, entry: { seen: true, reply: given } });
    expect((await reply(given.text)).body).toEqual(body);
    expect((await checkIn("01T08:00", 12)).entry).toMatchObject({ seen: false, reply: given });
  });

  test("goes to the last check-in, never over a colleague's unseen one, and is offered again", async () => {
    const colleague = await server.join(team.coach, "Physio", "staff");
    expect((await reply("Hello")).body.error.field).toBe("reply");
    await checkIn("01T07:00", 11);
    goTo("03T07:00");
    await reply("Rest today", { basedOn: null }, colleague);
    expect((await reply("Train", { basedOn: null })).status).toBe(409);
    expect((await card()).lastCheckIn).toMatchObject({
      date: "2026-03-01",
      reply: { authorName: "Physio" },
    });
    expect(await colleague.ok("GET", "/replies")).toEqual({ replies: ["Rest today"] });
    expect(await team.coach.ok("GET", "/replies")).toEqual({ replies: [] });
  });

  test("and a status are in the export", async () => {
    await checkIn("01T07:00", 20);
    await reply("=Well done");
    await setStatus({ status: "away", from: "2026-03-02", until: "2026-03-02", note: "Exams" });
    goTo("02T13:00");
    const rows = (await team.coach.call("GET", "/export.csv")).text.trim().split("\r\n");
    expect(rows.map((row) => row.split(",").slice(-9, -5).join())).toEqual([
      "Status,Status note,Reply,Reply by",
      ",,'=Well done,Coach",
      "away,Exams,,",
    ]);
  });
});
