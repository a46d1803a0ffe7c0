import { expect, test } from "vitest";
import { addDays } from "../src/calendar";
import { slideOn } from "../src/slide";

const TODAY = "2026-03-09";

/** One total a day, ending `daysAgo` days before today. */
const days = (daysAgo: number, totals: number[]) =>
  totals.map((total, index) => ({
    date: addDays(TODAY, index + 1 - totals.length - daysAgo),
    total,
  }));
const usual = (count: number, daysAgo = 7) => days(daysAgo, Array(count).fill(20));
const slideAt = (total: number, ...entries: ReturnType<typeof days>[]) =>
  slideOn({ date: TODAY, total }, entries.flat());

test("four days of seven at exactly 10% below make a slide, whatever today is", () => {
  expect(slideAt(18, usual(14), days(1, [18, 18, 18]))).toEqual({ lowDays: 4, usual: 20 });
  expect(slideAt(19, usual(14), days(1, [18, 18, 18]))).toBeNull();
  expect(slideAt(25, usual(14), days(3, [18, 18, 18, 18]))).toEqual({ lowDays: 4, usual: 20 });
  expect(slideAt(25, usual(14, 8), days(4, [10, 10, 10, 10]))).toBeNull();
});

test("the mean needs 14 entries from 62 to 7 days ago", () => {
  const week = days(1, [10, 10, 10]);
  expect(slideAt(10, usual(13), week)).toBeNull();
  expect(slideAt(10, usual(14, 49), week)).toEqual({ lowDays: 4, usual: 20 });
  expect(slideAt(10, usual(14, 50), week)).toBeNull();
});
