import { expect, test } from "vitest";
import { addDays } from "../src/calendar";
import { compareWeeks, weeksOfGroup } from "../src/weekComparisons";

const MONDAY = "2026-03-09";
const ABSENT = { load: 0, wellnessMean: null, checkIns: 0, expected: 0 };

/** Five weeks, of which the last starts on MONDAY. */
const weeksOf = (weeks: object[]) =>
  weeks.map((week, index) => ({
    from: addDays(MONDAY, (index - 4) * 7),
    ...{ load: 1000, wellnessMean: 20, checkIns: 6, expected: 7, daysOut: 0, daysModified: 0 },
    ...week,
  }));
const loads = (...figures: (number | null)[]) =>
  weeksOf(figures.map((load) => (load === null ? ABSENT : { load })));
const standings = ({ weeks }) => weeks.map(({ standing }) => standing);

test("a week is compared with nothing until its Sunday has passed", () => {
  const weeks = loads(1000, 1000, 1000, 1500, 300);
  for (const today of [MONDAY, "2026-03-15"]) {
    const { load } = compareWeeks(weeks, today);
    expect(standings(load)).toEqual([null, null, null, "above", null]);
    expect(load).toMatchObject({ change: 0.5, standing: "above" });
  }
  expect(compareWeeks(weeks, "2026-03-16").load).toMatchObject({ change: -0.8, standing: "below" });
});

test.each([
  [[1000, 1000, 1000, 1300], "above", 0.3],
  [[1000, 1000, 1000, 1290], null, 0.29],
  [[1000, 1000, 1000, 700], "below", -0.3],
  [[1000, 1000, 4000, 1000], null, -0.75],
  [[1000, 1000, 0, 1000], null, Infinity],
  [[0, 0, 0, 0], null, 0],
  [[null, null, 500, 1000], null, 1],
  [[null, null, null, 1000], null, null],
])("after loads of %j the last week stands %s, and changed by %s", (figures, standing, change) => {
  expect(compareWeeks(loads(...figures, 0), MONDAY).load).toMatchObject({ standing, change });
});

test("wellness stands out from two points, and a week with no check-in has no change", () => {
  const wellness = (...means: (number | null)[]) =>
    compareWeeks(weeksOf([...means, 5].map((wellnessMean) => ({ wellnessMean }))), MONDAY).wellness;
  expect(wellness(21, 19.5, 18, 16.5)).toMatchObject({ standing: "below", change: -1.5 });
  expect(wellness(20, 20, 20, 18.04)).toMatchObject({ standing: "below", change: -2 });
  expect(wellness(20, 20, 20, 18.1).standing).toBeNull();
  expect(wellness(12, 12, 12, 12).standing).toBeNull();
  expect(wellness(20, 20, null, 20).change).toBeNull();
});

test("a group's week averages those who took part, and every check-in counts alike", () => {
  const rows = [
    { load: 900, wellnessMean: 20, checkIns: 6, daysModified: 2 },
    { load: 0, wellnessMean: 12, checkIns: 2, daysOut: 7 },
    ABSENT,
  ].map((week) => ({ weeks: weeksOf([week, ABSENT, week]) }));
  const weeks = weeksOfGroup(rows);
  expect(weeks[0]).toMatchObject({ load: 450, wellnessMean: 18, checkIns: 8, expected: 14 });
  expect(weeks[1]).toMatchObject(ABSENT);
  const sums = { checkIns: 16, expected: 28, daysOut: 14, daysModified: 4 };
  expect(compareWeeks(weeks, MONDAY)).toMatchObject(sums);
  expect(weeksOfGroup([])).toEqual([]);
});
