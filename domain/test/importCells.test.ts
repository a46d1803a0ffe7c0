import { describe, expect, it } from "vitest";
import { IMPORT_FIELDS } from "../src/api/imports";
import { readHours, readMinutes, readScore, readType } from "../src/import/cells";
import { timestampReader } from "../src/import/dates";
import { rankOf } from "../src/import/headerWords";

describe("a cell of an imported file", () => {
  // prettier-ignore
  it.each([
    ["4", 4], ["4,0", 4], ["4 - Good", 4], ["4 (Bom)", 4], ["Good (4)", 4], ["5.75", 5.75],
    ["", null], ["NA", null], ["#N/A", null], ["Rest", null],
    ["3-4", NaN], ["4/10", NaN], ["4 or 5", NaN], ["injured", NaN],
  ])("reads the score %j as %s", (cell, score) => expect(readScore(cell)).toBe(score));

  // prettier-ignore
  it.each([
    ["7,5", 7.5], ["7:30", 7.5], ["7h30", 7.5], ["07:30:00", 7.5], ["7:30:00 AM", 7.5],
    ["7.30", 7.5], ["0.3125", NaN], ["11:00 PM", NaN], ["7-8", NaN], ["NA", null],
  ])("reads the hours %j as %s", (cell, hours) => expect(readHours(cell, false)).toBe(hours));

  // prettier-ignore
  it.each([
    ["90", 90], ["90 min", 90], ["90'", 90], ["1:30", 90], ["01:30:00", 90], ["1h30", 90],
    ["1,5 h", 90], ["62,5", 62.5], ["1.234", 1234], ["60-90", NaN],
  ])("reads the duration %j as %s", (cell, minutes) => expect(readMinutes(cell)).toBe(minutes));

  // prettier-ignore
  it.each([
    ["", "training"], ["Game", "match"], ["Strength training", "gym"], ["REABILITACAO", "rehab"],
    ["Yoga", "other"],
  ])("reads the type %j as %s", (cell, type) => expect(readType(cell)).toBe(type));
});

describe("a date in an imported file", () => {
  const dayFirst = timestampReader("dmy", "Australia/Sydney");

  // prettier-ignore
  it.each([
    "2025-03-01", "2025/3/1", "20250301", "1/3/25", "01.03.2025", "1-Mar-25", "March 1st, 2025",
    "Sat 1 March 2025", "sábado, 1º de março de 2025", "01/03/2025 23:59:10",
    "2025/03/01 7:05:09 PM GMT-3", "2025-03-01T23:30:00-03:00", "2025-02-28T20:00:00.000Z",
    "2025-03-01T00:00:00Z",
  ])("reads %j", (cell) => expect(dayFirst(cell)?.date).toBe("2025-03-01"));

  it.each(["", "1/3", "30/02/2025", "03/13/2025", "45717", "01/03/1925", "March 2025"])(
    "does not read %j",
    (cell) => expect(dayFirst(cell)).toBeNull(),
  );
});

describe("a header of an imported file", () => {
  // prettier-ignore
  it.each([
    ["SleepQuality", "sleep"], ["Sleep (hours)", "sleepHours"], ["HORAS_DE_SONO", "sleepHours"],
    ["How did you sleep?", "sleep"], ["How many hours did you sleep?", "sleepHours"],
    ["Nível de estresse (1 a 5)", "stress"], ["Duração (min)", "minutes"],
    ["Carimbo de data/hora", "date"], ["Sleep Hours Score", ""], ["Duration (hours)", ""],
    ["Planned minutes", ""], ["Soreness location", ""], ["Date of birth", ""],
  ])("takes %j for %j", (header, field) => {
    expect(IMPORT_FIELDS.filter((each) => rankOf(each, header) !== null).join()).toBe(field);
  });
});
