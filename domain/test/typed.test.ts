import { expect, test } from "vitest";
import { confirmsTeamName } from "../src/api/teams";
import { ratingPromptWindow } from "../src/sessionTimes";
import { parseSleepHours } from "../src/sleepHours";
import { matchesSearch, parseMinutes, parseTimeOfDay } from "../src/typed";

test.each([
  ["٧", 7],
  ["٧٫٥", 7.5],
  ["७:३०", 7.5],
  ["７，５", 7.5],
  ["\u200f۸", 8],
  ["𝟕", 7],
])("%j is %d hours", (typed, hours) => expect(parseSleepHours(typed)).toBe(hours));

test.each([
  [" 90 ", 90],
  ["90 min", 90],
  ["90,0", 90],
  ["٩٠", 90],
  ["1,000", 1000],
  ["1.000", 1000],
  ["7,5", 7.5],
  ["0x10", NaN],
  ["1e2", NaN],
  ["", NaN],
  ["9 0", NaN],
])("%j is %d minutes", (typed, minutes) => expect(parseMinutes(typed)).toBe(minutes));

test.each([
  ["7:30", "07:30"],
  ["7.30", "07:30"],
  ["7h30", "07:30"],
  [" 0730", "07:30"],
  ["730", "07:30"],
  ["7", "07:00"],
  ["19h", "19:00"],
  ["7:30 PM", "19:30"],
  ["12 a.m.", "00:00"],
  ["٧:٣٠", "07:30"],
  ["24:00", null],
  ["7.5", null],
  ["7:60", null],
  ["13pm", null],
  ["", null],
])("%j is the time %j", (typed, time) => expect(parseTimeOfDay(typed)).toBe(time));

test("a team's name is confirmed however the keyboard draws its marks", () => {
  expect(confirmsTeamName(" st mary's  u-18", "St Mary’s U–18")).toBe(true);
  expect(confirmsTeamName("St Marys U-18", "St Mary’s U–18")).toBe(false);
});

test.each([
  ["09:30", "08T12:00", "09T11:00", "10T00:00"],
  ["09:30", "09T15:00", "09T15:00", "10T00:00"],
  ["23:00", "09T15:00", "10T00:30", "10T02:30"],
  [null, "08T12:00", "09T20:00", "10T00:00"],
])("90 minutes from %j, saved at %s, prompt at %s until %s", (startTime, saved, due, expires) => {
  const at = (time: string) => Date.parse(`2026-03-${time}Z`);
  const session = { date: "2026-03-09", startTime, plannedMinutes: 90 };
  expect(ratingPromptWindow("UTC", session, at(saved))).toEqual({
    dueAt: at(due),
    expiresAt: at(expires),
  });
});

test.each([
  ["João Conceição", "JOAO", true],
  ["Joao Conceicao", " conceição  joão ", true],
  ["Łukasz Søren Weiß", "lukasz soren weiss", true],
  ["İpek Yıldız", "ipek yildiz", true],
  ["Seán O’Neill", "o'n", true],
  ["李明", "明", true],
  ["João", "joana", false],
  ["João", ".*", false],
])("%s is found by %j: %s", (name, search, isFound) => {
  expect(matchesSearch(name, search)).toBe(isFound);
});
