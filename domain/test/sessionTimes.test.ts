import { expect, test } from "vitest";
import { addDays } from "../src/calendar";
import { isFarDate } from "../src/sessionTimes";

test("a date is far from 61 days away, on either side", () => {
  const today = "2026-03-09";
  const areFar = [-61, -60, 60, 61].map((days) => isFarDate(today, addDays(today, days)));
  expect(areFar).toEqual([true, false, false, true]);
});
