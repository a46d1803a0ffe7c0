import { expect, test } from "vitest";
import { attendanceOf, firstExpectedDay, outcomeOn } from "../src/attendance";
import { addDays, datesEnding } from "../src/calendar";
import { USUAL_WEEK } from "../src/teamWeek";
import { movedAnswerOf, sleepChangeOf } from "../src/trends";
import { lowAnswersOf } from "../src/wellness";

const TODAY = "2026-03-23";
const USUAL = { sleep: 4, fatigue: 4, soreness: 4, stress: 3, mood: 3, sleepHours: 8, total: 18 };
const day = (daysAgo: number, answers = {}) => ({
  ...USUAL,
  date: addDays(TODAY, -daysAgo),
  ...answers,
});
const week = [1, 2, 3, 4, 5, 6, 7].map((daysAgo) => day(daysAgo));

test.each([
  [{}, null],
  [
    { soreness: 2, mood: 4 },
    { item: "soreness", score: 2, usual: 4 },
  ],
  [
    { soreness: 3, mood: 5 },
    { item: "mood", score: 5, usual: 3 },
  ],
  [
    { sleep: 5, mood: 2 },
    { item: "mood", score: 2, usual: 3 },
  ],
])("against a steady week, %o moves %o", (answers, moved) => {
  expect(movedAnswerOf(day(0, answers), week)).toEqual(moved);
});

test("no answer has moved with six earlier days, or by less than a point", () => {
  expect(movedAnswerOf(day(0, { mood: 1 }), week.slice(1))).toBeNull();
  expect(movedAnswerOf(day(0, { mood: 4 }), [...week, day(8, { mood: 4 })])).toBeNull();
});

test.each([
  [[7, 6, 6], [8, 8, 8], { thisWeek: 6.3, lastWeek: 8 }],
  [[8.5, 8.5, 8.5], [8, 8, 8], { thisWeek: 8.5, lastWeek: 8 }],
  [[8, 8, 7], [8, 8, 8], null],
  [[5, 5], [8, 8, 8], null],
  [[5, 5, 5], [8, 8], null],
])("nights of %o after %o give %o", (thisWeek, lastWeek, change) => {
  const nights = (hours: number[], from: number) =>
    hours.map((sleepHours, index) => day(from + 3 * index, { sleepHours }));
  const entries = [...nights(thisWeek, 0), ...nights(lastWeek, 7), day(14, { sleepHours: 0 })];
  expect(sleepChangeOf(TODAY, entries)).toEqual(change);
});

test.each([
  ["2026-03-09T11:59Z", null, "2026-03-09"],
  ["2026-03-09T12:00Z", null, "2026-03-10"],
  ["2026-03-09T07:00Z", "2026-03-12T07:00Z", "2026-03-13"],
  ["2026-03-09T07:00Z", "2026-03-02T07:00Z", "2026-03-09"],
])("joining at %s, with a deletion at %s, counts from %s", (joined, deleted, since) => {
  const team = { timezone: "Europe/London", weeks: [], breaks: [] };
  const deletedAt = deleted === null ? null : Date.parse(deleted);
  expect(firstExpectedDay(team, Date.parse(joined), deletedAt)).toBe(since);
});

test("days count from joining, and neither a free day nor today is missed", () => {
  const athlete = {
    team: {
      timezone: "Europe/London",
      weeks: [{ ...USUAL_WEEK, from: "2026-03-01", daysOff: [7] }],
      breaks: [{ from: "2026-03-19", to: "2026-03-20" }],
    },
    statuses: [{ status: "away", from: "2026-03-21", until: "2026-03-21", note: null }],
    checkedIn: ["2026-03-17", "2026-03-20"],
    since: "2026-03-17",
  };
  const outcomes = datesEnding(TODAY, 9).map((date) => outcomeOn(athlete, date, TODAY));
  expect(outcomes).toEqual([
    null,
    null,
    "checkedIn",
    "missed",
    "break",
    "checkedIn",
    "away",
    "dayOff",
    null,
  ]);
  expect(attendanceOf(outcomes)).toEqual({ checkedIn: 2, expected: 3 });
});

test("a day without hours is no short night, and no part of a mean", () => {
  const nights = (sleepHours: number | null, ...daysAgo: number[]) =>
    daysAgo.map((one) => day(one, { sleepHours }));
  const entries = [...nights(6, 1, 2, 3), ...nights(null, 4, 5, 7), ...nights(8, 8, 9, 10, 11)];
  expect(sleepChangeOf(TODAY, entries)).toEqual({ thisWeek: 6, lastWeek: 8 });
  expect(lowAnswersOf(day(0, { sleepHours: null }), entries)).toEqual([]);
  expect(lowAnswersOf(day(0, { sleepHours: 4 }), entries)).toMatchObject([{ usual: 7 }]);
});
