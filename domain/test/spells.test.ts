import { expect, test } from "vitest";
import { sleepAxis } from "../src/sleepAxis";
import { spellsBetween } from "../src/spells";

const march = (day: number) => `2026-03-${String(day).padStart(2, "0")}`;
const said = (day: number, concerns = {}) => ({
  date: march(day),
  painAreas: [],
  painWords: null,
  ill: false,
  ...concerns,
});
const period = (status: string, from: number, until?: number, note: string | null = null) => ({
  status,
  from: march(from),
  until: until ? march(until) : null,
  note,
});
const told = (records: object, from = 1, to = 31) =>
  spellsBetween({ entries: [], statuses: [], ...records }, march(from), march(to)).map((spell) =>
    [spell.part ?? spell.kind, +spell.from.slice(8), +spell.to.slice(8), ...spell.notes].join(" "),
  );
const KNEE = { painAreas: ["knee_left"] };

test("each pain and illness has its own spell, which a check-in without it ends and a missed day does not", () => {
  const entries = [
    said(1, KNEE),
    said(2, { painAreas: ["knee_left", "head"], ill: true }),
    said(4, { painWords: "Joelho esquerdo" }),
    said(6),
    said(7, KNEE),
  ];
  expect(told({ entries })).toEqual(["knee_left 7 7", "knee_left 1 4", "head 2 2", "ill 2 2"]);
});

test("a spell crosses seven days without a check-in, and not eight", () => {
  const entries = [said(1, KNEE), said(9, KNEE), said(18, KNEE)];
  expect(told({ entries })).toEqual(["knee_left 18 18", "knee_left 1 9"]);
});

test("periods of one status are one spell with every note, and an absence does not cut it", () => {
  const statuses = [
    period("out", 2, 9, "Scan"),
    period("away", 5, 6),
    period("out", 10, 17, "Bike only"),
    period("modified", 18, 20),
    period("available", 21, 24, "Taped"),
    period("modified", 25, 25),
  ];
  expect(told({ statuses })).toEqual([
    "modified 25 25",
    "modified 18 20",
    "out 2 17 Scan Bike only",
    "away 5 6",
  ]);
});

test("a period inside another splits it", () => {
  const statuses = [period("modified", 1), period("out", 5, 6)];
  expect(told({ statuses }, 1, 9)).toEqual(["modified 7 9", "out 5 6", "modified 1 4"]);
});

test("a spell keeps a first day before the range, and nothing earlier or planned is one", () => {
  const statuses = [period("away", 1, 9), period("out", 3, 30), period("away", 21, 22)];
  const entries = [said(7, { ill: true }), said(8, KNEE), said(10, KNEE)];
  expect(told({ statuses, entries }, 10, 20)).toEqual(["out 3 20", "knee_left 8 10"]);
});

test("the axis for hours slept spans six hours around the athlete's nights, whatever one night was", () => {
  const usually = (hours: number) => Array<number>(20).fill(hours);
  expect(sleepAxis([...usually(8), null, 0, 14])).toEqual({ min: 3, max: 9 });
  expect(sleepAxis(usually(11.5))).toEqual({ min: 7, max: 13 });
  expect(sleepAxis(usually(14))).toEqual({ min: 8, max: 14 });
  expect(sleepAxis(usually(3))).toEqual({ min: 0, max: 6 });
  expect(sleepAxis([null])).toEqual({ min: 4, max: 10 });
});
