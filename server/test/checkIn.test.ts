import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import type { Person } from "./support/person";
import { answers, metricsOf, flagsOf, statusesOf } from "./support/records";
import { useServer } from "./support/useServer";

const server = useServer("2026-03-09T07:00:00Z");
const MONDAY = "/wellness/2026-03-09";
let athlete: Person;
let teamId: string;

beforeEach(async () => {
  const { athletes, team } = await server.createTeam("Europe/London", ["Athlete 01"]);
  [athlete, teamId] = [athletes[0]!, team.id];
});

const save = (total: number, rest?: object) => athlete.call("PUT", MONDAY, answers(total, rest));
const savedTotal = async () =>
  (await metricsOf(athlete, athlete, "2026-03-09", "2026-03-09")).days[0]!.wellnessTotal;

describe("the answers", () => {
  test("the server derives the total, whatever the caller says", async () => {
    const body = {
      sleep: 4,
      fatigue: 3,
      soreness: 3,
      stress: 4,
      mood: 5,
      sleepHours: 7.256,
      total: 25,
    };
    expect(await athlete.ok("PUT", MONDAY, body)).toMatchObject({
      applied: true,
      entry: { date: "2026-03-09", total: 19, sleepHours: 7.26, syncedLate: false },
    });
  });

  test("a blank pain area is no pain", async () => {
    expect((await save(19, { painArea: "  " })).body.entry.painArea).toBeNull();
    expect(await statusesOf(athlete, "pain_reported")).toEqual([]);
  });

  test("texts are measured in code points, and come back as they were sent", async () => {
    await save(19, { comment: "😀".repeat(280) });
    const { days } = await metricsOf(athlete, athlete, "2026-03-09", "2026-03-09");
    expect(days[0]!.entry!.comment).toBe("😀".repeat(280));
  });

  test.each([
    ["mood", { mood: 6 }],
    ["sleep", { sleep: undefined }],
    ["sleepHours", { sleepHours: 14.5 }],
    ["comment", { comment: "😀".repeat(281) }],
    ["painArea", { painArea: "x".repeat(121) }],
    ["updatedAt", { updatedAt: "yesterday" }],
  ])("a bad %s is refused by name", async (field, fault) => {
    const { status, body } = await save(19, fault);
    expect(status).toBe(400);
    expect(body.error).toEqual({
      code: "invalid_request",
      field,
      message: expect.stringContaining(field),
    });
  });
});

describe("the edit window", () => {
  const lateEvening = { updatedAt: "2026-03-09T23:50:00Z" };

  test("a save at 23:50 that arrives at 07:00 lands on its own day, marked as synced late", async () => {
    server.setClock("2026-03-10T07:00:00Z");
    expect((await save(19, lateEvening)).body.entry).toMatchObject({
      date: "2026-03-09",
      syncedLate: true,
    });
  });

  test.each([
    ["after its day", "2026-03-10T07:00:00Z", "2026-03-10T00:00:00Z"],
    ["after its day, with no stamp", "2026-03-10T00:00:00Z", undefined],
    ["before its day", "2026-03-09T07:00:00Z", "2026-03-08T23:59:59Z"],
    ["29 days before it arrives", "2026-04-06T23:00:00Z", lateEvening.updatedAt],
  ])("a check-in saved %s is refused", async (_, clock, updatedAt) => {
    server.setClock(clock);
    const { status, body } = await save(19, { updatedAt });
    expect([status, body.error.code]).toEqual([422, "edit_window_closed"]);
    expect(await savedTotal()).toBeNull();
  });

  test("a check-in that arrives on the 28th day is taken", async () => {
    server.setClock("2026-04-06T22:59:00Z");
    expect((await save(19, lateEvening)).body.applied).toBe(true);
  });
});

describe("competing writes", () => {
  test("the newest stamp wins, a tie keeps the stored one, and the loser gets the winner", async () => {
    await save(19, { updatedAt: "2026-03-09T06:30:00Z" });
    for (const updatedAt of ["2026-03-09T06:00:00Z", "2026-03-09T07:30:00+01:00"]) {
      expect((await save(10, { updatedAt })).body).toMatchObject({
        applied: false,
        entry: { total: 19 },
      });
    }
    // The earlier save was true when it was made, as it would be had it arrived first.
    expect(await flagsOf(athlete, "low_wellness")).toMatchObject([{ editedTo: 19 }]);
    expect((await save(21, { updatedAt: "2026-03-09T06:30:00.001Z" })).body.applied).toBe(true);
  });

  test("racing edits settle on the newest", async () => {
    const totals = [20, 14, 25, 17, 23, 13, 19, 16];
    await Promise.all(
      totals.map((total) => save(total, { updatedAt: `2026-03-09T06:${total}:00Z` })),
    );
    expect(await savedTotal()).toBe(25);
  });

  test("a stamp more than five minutes ahead is taken as now, so a later edit still wins", async () => {
    const { entry } = (await save(19, { updatedAt: "2031-01-01T00:00:00Z" })).body;
    expect(entry.updatedAt).toMatch(/^2026-03-09T07:0/);
    server.setClock("2026-03-09T07:10:00Z");
    expect((await save(21)).body.applied).toBe(true);
  });

  test("a resend changes nothing after a later edit, even once the day has closed", async () => {
    const fromFastClock = { updatedAt: "2031-01-01T00:00:00Z", writeId: randomUUID() };
    await save(19, fromFastClock);
    server.setClock("2026-03-09T08:00:00Z");
    await save(21);
    for (const clock of ["2026-03-09T09:00:00Z", "2026-04-06T22:00:00Z"]) {
      server.setClock(clock);
      expect((await save(19, fromFastClock)).body).toMatchObject({
        applied: false,
        entry: { total: 21 },
      });
    }
  });

  test("a write that lost cannot win by being sent again", async () => {
    await save(21, { updatedAt: "2026-03-09T07:04:00Z" });
    const loser = { updatedAt: "2031-01-01T00:00:00Z", writeId: randomUUID() };
    expect((await save(10, loser)).body.applied).toBe(false);
    server.setClock("2026-03-09T09:00:00Z");
    expect((await save(10, loser)).body.applied).toBe(false);
  });

  test("one write sent four times at once is applied once", async () => {
    const write = { writeId: randomUUID() };
    const sent = await Promise.all([1, 2, 3, 4].map(() => save(19, write)));
    expect(sent.map(({ body }) => body.applied).sort()).toEqual([false, false, false, true]);
  });

  test("a write queued for another team is refused", async () => {
    expect((await save(19, { teamId: randomUUID() })).status).toBe(403);
    expect((await save(19, { teamId })).status).toBe(200);
  });
});

test("after a deletion request, older writes are refused and no check-in is due until the next day", async () => {
  await server.context.db
    .updateTable("memberships")
    .set({ dataDeletedAt: Date.parse("2026-03-09T06:30:00Z") })
    .where("userId", "=", athlete.id)
    .execute();
  const { status, body } = await save(19, { updatedAt: "2026-03-09T06:00:00Z" });
  expect([status, body.error.code]).toEqual([403, "data_deleted"]);
  server.setClock("2026-03-10T13:00:00Z");
  expect(await statusesOf(athlete, "missing_checkin")).toEqual(["2026-03-10 open"]);
});
