import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { DAY_MS, datesEnding } from "../src/calendar";
import { deadlinesBetween, missedCheckIns, nextFlagChange } from "../src/flags/deadlines";
import { reviewEntry } from "../src/flags/reviewEntry";
import { reviewLoad } from "../src/flags/reviewLoad";
import type { FlagState } from "../src/flags/state";
import { NO_CONCERNS } from "../src/concerns";
import { dateIn } from "../src/teamDay";
import { SEEDED, anyInstant, awkwardZone, usualTeam } from "./arbitraries";

const entry = (date: string, total: number, painWords: string | null = null) => ({
  ...NO_CONCERNS,
  ...{ sleep: 3, fatigue: 3, soreness: 3, stress: 3, mood: 3, sleepHours: 8 },
  ...{ date, total, painWords },
});
type Entry = ReturnType<typeof entry>;
const history = (totals: number[]) =>
  datesEnding("2026-03-08", totals.length).map((date, index) => entry(date, totals[index]!));
const arrive = (flags: FlagState[], saved: Entry, others: Entry[]) =>
  reviewEntry(
    flags,
    { save: { ...saved, savedAt: 1 }, entry: saved, stamps: [1], isWorse: false, others },
    7,
  );
const kindsRaised = (total: number, totals: number[]) =>
  arrive([], entry("2026-03-09", total), history(totals)).map(({ kind }) => kind);

describe("an entry", () => {
  test.each([
    [13, 0, []],
    [12, 0, ["low_wellness"]],
    [17, 7, []],
    [16, 7, ["wellness_drop"]],
    [16, 6, []],
    [12, 7, ["low_wellness", "wellness_drop"]],
  ])("of %i after %i days of 20 raises %j", (total, days, kinds) => {
    expect(kindsRaised(total, Array(days).fill(20))).toEqual(kinds);
  });

  test("is a drop exactly when it is at most four fifths of the mean", () => {
    const total = fc.integer({ min: 5, max: 25 });
    const property = fc.property(
      total,
      fc.array(total, { minLength: 7, maxLength: 28 }),
      (today, totals) => {
        const sum = totals.reduce((a, b) => a + b);
        expect(kindsRaised(today, totals).includes("wellness_drop")).toBe(
          5 * today * totals.length <= 4 * sum,
        );
      },
    );
    fc.assert(property, SEEDED);
  });

  test("that comes late is cleared, kind by kind, by a later day without that condition", () => {
    const later = entry("2026-03-10", 19, "Neck");
    expect(arrive(arrive([], later, []), entry("2026-03-09", 11, "Neck"), [later])).toMatchObject([
      { date: "2026-03-09", kind: "pain_reported", resolvedAt: null, tracking: { isNews: true } },
      { date: "2026-03-09", kind: "low_wellness", resolvedAt: 7 },
      {
        date: "2026-03-10",
        kind: "pain_reported",
        tracking: { isNews: false, runs: [{ days: 2 }] },
      },
    ]);
  });
});

test("a calm day that is over resolves the high days before it, and not the run that ends today", () => {
  const days = ["05", "08", "09"].map((day) => ({
    date: `2026-03-${day}`,
    acwr: 2,
    riskBand: "high" as const,
  }));
  const resolvedOn = (today: string) =>
    reviewLoad([], { days, from: "2026-03-01", today, cause: "rating" }, 7).map(
      ({ resolvedAt }) => resolvedAt,
    );
  expect(resolvedOn("2026-03-09")).toEqual([7, null, null]);
  expect(resolvedOn("2026-03-10")).toEqual([7, null, null]);
  expect(resolvedOn("2026-03-11")).toEqual([7, 7, 7]);
});

describe("deadlines", () => {
  test("are each met once, however the time between catch-ups is cut", () => {
    const span = fc.nat(4 * DAY_MS);
    const property = fc.property(
      awkwardZone,
      anyInstant,
      span,
      span,
      (zone, start, first, second) => {
        const [middle, end] = [start + first, start + first + second];
        expect([
          ...deadlinesBetween(usualTeam(zone), start, middle),
          ...deadlinesBetween(usualTeam(zone), middle, end),
        ]).toEqual(deadlinesBetween(usualTeam(zone), start, end));
      },
    );
    fc.assert(property, SEEDED);
  });

  test("nothing falls due before the next flag change, and something does then", () => {
    const property = fc.property(awkwardZone, anyInstant, (zone, now) => {
      const isDue = (at: number) =>
        deadlinesBetween(usualTeam(zone), now, at).length > 0 ||
        dateIn(zone, at) !== dateIn(zone, now);
      const next = nextFlagChange(usualTeam(zone), now);
      expect([isDue(next - 1), isDue(next)]).toEqual([false, true]);
    });
    fc.assert(property, SEEDED);
  });

  test("are missed by those who were there before noon and had not saved by then", () => {
    const at = (time: string) => Date.parse(`2026-03-${time}Z`);
    const deadlines = deadlinesBetween(usualTeam("UTC"), at("01T00:00"), at("05T12:00"));
    const entries = [
      { date: "2026-03-03", firstSavedAt: at("03T11:59") },
      { date: "2026-03-04", firstSavedAt: at("04T12:00") },
    ];
    const missed = (dataDeletedAt: number | null) =>
      missedCheckIns(
        usualTeam("UTC"),
        deadlines,
        { roleSince: at("01T12:00"), dataDeletedAt, statuses: [], entries },
        0,
      ).map(({ date }) => date);
    expect(missed(null)).toEqual(["2026-03-02", "2026-03-04", "2026-03-05"]);
    expect(missed(at("04T06:00"))).toEqual(["2026-03-05"]);
  });
});
