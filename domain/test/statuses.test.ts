import { expect, test } from "vitest";
import { datesBetween } from "../src/calendar";
import { isAbsence, periodOn, withPeriod, type StatusPeriod } from "../src/statuses";

const day = (number: number) => `2026-03-0${number}`;

/** Each step is "status from until today". The answer has a letter for each of nine days. */
test.each([
  [["out 2 - 2"], ".oooooooo"],
  [["out 2 4 2"], ".ooo....."],
  [["out 2 - 2", "modified 4 5 4"], ".oomm...."],
  [["out 2 - 2", "available 4 - 4"], ".oo......"],
  [["out 2 - 2", "away 5 6 3"], ".oooaaooo"],
  [["out 4 - 4", "away 1 2 5"], "aa.oooooo"],
  [["out 2 - 2", "away 1 3 5"], "aaaoooooo"],
  [["away 7 8 2", "modified 3 - 3"], "..mmmmaam"],
  [["out 2 8 2", "away 3 3 3"], ".oaooooo."],
  [["out 3 8 3", "away 3 3 3"], "..aooooo."],
  [["away 2 6 2", "out 3 8 3"], ".aaaaaoo."],
  [["away 2 8 2", "away 2 4 5"], ".aaa....."],
  [["away 5 8 2", "away 6 8 2"], ".....aaa."],
  [["away 3 4 1", "away 6 7 1", "away 4 6 1"], "...aaa..."],
  [["out 4 9 1", "modified 6 7 1", "available 3 5 1"], ".....mm.."],
  [["away 3 8 3", "away 3 4 3"], "..aa....."],
])("%j gives %s", (steps, letters) => {
  const periods = steps.reduce<StatusPeriod[]>((before, step) => {
    const [status, from, until, today] = step.split(" ");
    const added = {
      status,
      from: day(+from),
      until: until === "-" ? null : day(+until),
      note: null,
    };
    return withPeriod(before, added, day(+today));
  }, []);
  const statuses = datesBetween(day(1), day(9)).map(
    (date) => periodOn(periods, date)?.status ?? "available",
  );
  expect(statuses.map((status) => (status === "available" ? "." : status[0])).join("")).toBe(
    letters,
  );
  expect(new Set(periods.map((period) => period.from + isAbsence(period))).size).toBe(
    periods.length,
  );
});
