import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { datesEnding } from "../src/calendar";
import { parseSleepHours, writeSleepHours } from "../src/sleepHours";
import { isInEditWindow, nextStamp, supersedes, trustedStamp } from "../src/stamps";
import { baselineBefore, usualTotal, wellnessTotal } from "../src/wellness";
import { SEEDED, anyInstant } from "./arbitraries";

test("the total adds the items that are answered", () => {
  expect(wellnessTotal({ sleep: 4, fatigue: 3, soreness: 3, stress: 4, mood: 5 })).toBe(19);
  expect(wellnessTotal({ mood: 2 })).toBe(2);
});

describe("the baseline", () => {
  const daily = (last: string, count: number, total: number) =>
    datesEnding(last, count).map((date) => ({ date, total }));

  test("takes the 28 days before a date, and not the date itself", () => {
    expect(baselineBefore("2026-03-30", daily("2026-03-31", 40, 18))).toEqual({
      sum: 28 * 18,
      count: 28,
    });
  });

  test("needs seven entries", () => {
    expect(baselineBefore("2026-03-30", daily("2026-03-29", 6, 18))).toBeNull();
    expect(baselineBefore("2026-03-30", daily("2026-03-29", 7, 18))?.count).toBe(7);
  });

  test("is told as a whole number", () => {
    expect(usualTotal({ sum: 123, count: 7 })).toBe(18);
  });
});

describe("typed sleep hours", () => {
  test.each(["7,5", "7.5", "7:30", "7h30", " 7 H 30 ", "7,5 horas", "7h30min"])(
    "%s is 7.5",
    (typed) => {
      expect(parseSleepHours(typed)).toBe(7.5);
    },
  );

  test.each(["", "seven", "7:75", "-1", "7,5,5", "7 5", "1e1"])(
    "%s is not a number of hours",
    (typed) => {
      expect(parseSleepHours(typed)).toBeNull();
    },
  );

  test.each([
    ["7.30", 7.5],
    ["7,30", 7.5],
    ["7.30 h", 7.5],
    ["7.15", 7.25],
    ["7.45", 7.75],
    ["7.20", 7.33],
    ["7.50", 7.5],
    ["7.25", 7.25],
    ["7.75", 7.75],
    ["7.3", 7.3],
  ])("%s is %d hours", (typed, hours) => expect(parseSleepHours(typed)).toBe(hours));

  test("are written as decimals, unless those would be read as minutes", () => {
    const written = [7.3, 7.25, 7.15].map((hours) => writeSleepHours(hours, ","));
    expect(written).toEqual(["7,3", "7,25", "7:09"]);
  });

  test("read back as they are written, to two decimals and with either separator", () => {
    expect(parseSleepHours("7:20")).toBe(7.33);
    const property = fc.property(
      fc.integer({ min: 0, max: 1400 }),
      fc.constantFrom(".", ","),
      (hundredths, mark) => {
        expect(parseSleepHours(writeSleepHours(hundredths / 100, mark))).toBe(hundredths / 100);
      },
    );
    fc.assert(property, SEEDED);
  });
});

describe("stamps", () => {
  const now = Date.parse("2026-03-09T09:00:00Z");

  test("a new stamp always beats the version that it edits", () => {
    const property = fc.property(anyInstant, anyInstant, (clock, edited) => {
      const stamp = Date.parse(nextStamp(clock, new Date(edited).toISOString()));
      expect([supersedes(stamp, edited), stamp >= clock]).toEqual([true, true]);
    });
    fc.assert(property, SEEDED);
  });

  test("a tie keeps what is stored", () => {
    expect([supersedes(now, now), supersedes(now, null)]).toEqual([false, true]);
  });

  test("more than five minutes ahead is now", () => {
    expect(trustedStamp("2026-03-09T09:05:00.000Z", now)).toBe(now + 300_000);
    expect(trustedStamp("2026-03-09T09:05:00.001Z", now)).toBe(now);
    expect(trustedStamp(undefined, now)).toBe(now);
  });

  test.each([
    ["2026-03-09T18:14Z", "2026-03-10T01:15Z", true],
    ["2026-03-09T18:15Z", "2026-03-10T01:15Z", false],
    ["2026-03-09T18:14Z", "2026-04-06T18:14Z", true],
    ["2026-03-09T18:14Z", "2026-04-06T18:15Z", false],
  ])("in Kathmandu, 9 March saved at %s and arriving at %s: %s", (saved, arrived, isOpen) => {
    expect(
      isInEditWindow("Asia/Kathmandu", "2026-03-09", Date.parse(saved), Date.parse(arrived)),
    ).toBe(isOpen);
  });
});
