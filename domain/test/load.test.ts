import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { addDays, datesEnding } from "../src/calendar";
import { displayRatio, loadChangePercent, loadDays, workloadOf } from "../src/load";
import { SEEDED } from "./arbitraries";

const TODAY = "2026-03-29";
const sums = fc
  .integer({ min: 1, max: 30_000 })
  .chain((chronic) => fc.tuple(fc.integer({ min: 0, max: chronic }), fc.constant(chronic)));

describe("risk bands", () => {
  test.each([
    [1989, 9950, "low"],
    [1990, 9950, "optimal"],
    [2730, 8400, "optimal"],
    [2731, 8400, "caution"],
    [3780, 10_080, "caution"],
    [3781, 10_080, "high"],
  ])("sums of %i and %i are %s", (acute, chronic, band) => {
    expect(workloadOf(acute, chronic, 27).riskBand).toBe(band);
  });

  test("there is no ratio before 21 days, or without load", () => {
    const bands = [
      workloadOf(100, 400, 20),
      workloadOf(100, 400, null),
      workloadOf(0, 0, 99),
      workloadOf(100, 400, 21),
    ];
    expect(bands.map(({ acwr }) => acwr)).toEqual([null, null, null, 1]);
  });

  test("the shown ratio is always in the band that it is shown beside", () => {
    expect([0.7996, 1.3004, 1.503].map(displayRatio)).toEqual([0.79, 1.31, 1.51]);
    const property = fc.property(sums, ([acute, chronic]) => {
      const { acwr, riskBand } = workloadOf(acute, chronic, 27);
      expect(workloadOf(Math.round(displayRatio(acwr!) * 100), 400, 27).riskBand).toBe(riskBand);
    });
    fc.assert(property, { ...SEEDED, numRuns: 5000 });
  });

  test("the ratio is worded as a change in load", () => {
    expect([1.6, 1, 0.55].map(loadChangePercent)).toEqual([60, 0, -45]);
  });
});

describe("daily figures", () => {
  test("30 a day for 21 days and then 50 for 7 gives 1.43 (Williams et al. 2017)", () => {
    const loads = datesEnding(TODAY, 28).map((date, index) => ({
      date,
      load: index < 21 ? 30 : 50,
    }));
    const [day] = loadDays(loads, loads[0]!.date, TODAY, TODAY);
    expect(day).toMatchObject({
      dailyLoad: 50,
      acute7: 350,
      chronic28Avg: 245,
      riskBand: "caution",
    });
    expect(displayRatio(day!.acwr!)).toBe(1.43);
  });

  test("a load counts on one day, in seven acute sums and in 28 chronic ones", () => {
    const days = loadDays(
      [{ date: TODAY, load: 400 }],
      TODAY,
      addDays(TODAY, -3),
      addDays(TODAY, 40),
    );
    const count = (figure: "dailyLoad" | "acute7" | "chronic28Avg") =>
      days.filter((day) => day[figure] > 0).length;
    expect([count("dailyLoad"), count("acute7"), count("chronic28Avg")]).toEqual([1, 7, 28]);
  });

  test("a day's figures depend neither on the order of the loads nor on the range asked for", () => {
    const load = fc.record({
      date: fc.integer({ min: -40, max: 5 }).map((n) => addDays(TODAY, n)),
      load: fc.nat(6000),
    });
    const property = fc.property(fc.array(load), (loads) => {
      const inRange = loadDays(loads, "2026-01-01", addDays(TODAY, -30), TODAY).at(-1);
      expect(loadDays([...loads].reverse(), "2026-01-01", TODAY, TODAY)).toEqual([inRange]);
    });
    fc.assert(property, SEEDED);
  });
});
