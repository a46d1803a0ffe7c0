import { describe, expect, test } from "vitest";
import { useMarch } from "./support/march";
import { metricsOf, planSession, statusesOf } from "./support/records";

const { server, team, goTo, sync, checkIn, card } = useMarch();
const path = (rest: string) => `/athletes/${team.athlete.id}/${rest}`;
const setStatus = async (body: object) => (await team.coach.ok("PUT", path("status"), body)).card;
const away = (from: string, until: string, rest = {}) =>
  setStatus({ status: "away", from: `2026-03-${from}`, until: `2026-03-${until}`, ...rest });
const periods = async () =>
  (await metricsOf(team.coach, team.athlete)).statuses.map(
    ({ status, from, until }) => `${status} ${from.slice(8)}-${until?.slice(8) ?? ""}`,
  );

describe("fitness and absence", () => {
  test("an injured athlete who travels comes home injured, and sees both meanwhile", async () => {
    await setStatus({ status: "out", until: "2026-03-31", note: "Knee" });
    expect(await away("01", "01", { note: "Exams" })).toMatchObject({
      status: "away",
      statuses: [{ note: "Knee" }, { note: "Exams" }],
    });
    expect((await metricsOf(team.athlete, team.athlete)).statuses).toHaveLength(2);
    goTo("02T07:00");
    expect(await card()).toMatchObject({ status: "out", statuses: [{ note: "Knee" }] });
  });

  test("an absence can be shortened, moved and removed", async () => {
    await away("02", "10");
    goTo("06T07:00");
    await away("02", "04");
    expect(await periods()).toEqual(["away 02-04"]);
    await away("12", "14");
    await away("20", "21", { corrects: "2026-03-12" });
    expect(await periods()).toEqual(["away 02-04", "away 20-21"]);
    const remove = (body?: object) => team.coach.call("DELETE", path("absences/2026-03-20"), body);
    expect((await remove({ basedOn: "stale" })).status).toBe(409);
    expect([(await remove()).status, (await remove()).status]).toEqual([200, 200]);
    expect(await periods()).toEqual(["away 02-04"]);
  });

  test("an absence that is saved with no first day keeps the days already away", async () => {
    await away("01", "10");
    goTo("04T07:00");
    await setStatus({ status: "away", until: "2026-03-05" });
    expect(await periods()).toEqual(["away 01-05"]);
  });

  test("available ends whatever is in force, unless it is told to keep the absence", async () => {
    await setStatus({ status: "out" });
    await away("01", "10");
    goTo("04T07:00");
    expect((await setStatus({ status: "available", keepsAbsence: true })).status).toBe("away");
    expect((await setStatus({ status: "available" })).status).toBe("available");
    expect(await periods()).toEqual(["out 01-03", "away 01-03", "available 04-"]);
  });

  test("both end when the athlete leaves, so the export gains no more rows", async () => {
    await setStatus({ status: "out" });
    await away("05", "08");
    goTo("02T07:00");
    await team.coach.ok("DELETE", `/members/${team.athlete.id}`);
    goTo("09T07:00");
    const { text } = await team.coach.call("GET", "/export.csv");
    expect(text.match(/^2026-03-\d\d/gm)).toEqual(["2026-03-01", "2026-03-02"]);
  });

  test("who last said ill or cannot train awaits assessment until staff set their fitness", async () => {
    await checkIn("01T07:00", 20, { ill: true });
    goTo("03T07:00");
    expect((await away("10", "11")).awaitsAssessment).toBe(true);
    expect((await setStatus({ status: "available" })).awaitsAssessment).toBe(false);
    await checkIn("03T08:00", 20, { painAreas: ["head"], canTrain: "no" });
    expect((await card()).awaitsAssessment).toBe(true);
    await checkIn("04T07:00", 20);
    expect((await card()).awaitsAssessment).toBe(false);
  });
});

test("an earlier day does not expect those who had not joined", async () => {
  goTo("03T07:00");
  await server.join(team.coach, "Newcomer");
  const dashboard = await team.coach.ok("GET", "/dashboard?date=2026-03-02");
  expect(dashboard).toMatchObject({
    expected: 1,
    cards: [{ freeDay: null }, { freeDay: "notExpected" }],
  });
});

describe("a change of zone", () => {
  const moveTo = async (timezone: string) =>
    team.coach.ok("PATCH", `/teams/${(await team.coach.ok("GET", "/me")).team.id}`, { timezone });

  test("makes nobody missing that day, and the next day is judged in the new zone", async () => {
    await checkIn("01T08:30", 20);
    const silent = await server.join(team.coach, "Silent");
    goTo("02T07:00");
    await checkIn("02T08:30", 20);
    goTo("02T10:00");
    await moveTo("Asia/Dubai");
    goTo("03T08:01");
    expect(await statusesOf(team.athlete, "missing_checkin")).toEqual(["2026-03-03 open"]);
    expect(await statusesOf(silent, "missing_checkin")).toEqual([
      "2026-03-01 open",
      "2026-03-03 open",
    ]);
  });

  test("takes a check-in from any zone of the last 28 days, and from none before", async () => {
    goTo("02T07:00");
    await moveTo("Asia/Tokyo");
    await moveTo("Asia/Dubai");
    goTo("03T07:00");
    // 22:00 in the first zone is the next day in both of the others.
    expect((await sync("01T22:00", 20, { painAreas: ["head"] })).applied).toBe(true);
    goTo("31T07:00");
    await expect(sync("30T22:00", 20)).rejects.toThrow(/edit_window_closed/);
  });

  test("moves the prompts that have not gone", async () => {
    const { id } = await planSession(team.coach, "2026-03-05", [team.athlete]);
    await team.coach.ok("PATCH", `/sessions/${id}`, { startTime: "17:00" });
    await moveTo("Asia/Dubai");
    const { dueAt } = await server.context.db
      .selectFrom("ratingPrompts")
      .innerJoin("sessionLoads", "id", "loadId")
      .select("dueAt")
      .where("sessionId", "=", id)
      .executeTakeFirstOrThrow();
    expect(new Date(dueAt!).toISOString()).toBe("2026-03-05T14:30:00.000Z");
  });
});
