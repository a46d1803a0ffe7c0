import { expect, test } from "vitest";
import { allParticulars, type FlagChip } from "../src/api/flags";
import type { Entry } from "../src/api/wellness";
import { NO_CONCERNS } from "../src/concerns";
import { lowsOf } from "../src/flags/lows";

const date = "2026-03-09";
const usual = { sleep: 4, fatigue: 4, soreness: 4, stress: 4, mood: 4, sleepHours: 8, total: 20 };
const drop = { kind: "wellness_drop", total: 15 };
const sore = { kind: "low_answer", lowAnswers: [{ item: "soreness", score: 2, usual: 4 }] };

test.each([
  [{}, [], [], null],
  [{ mood: 1, sleepHours: 5 }, [], ["mood", "sleepHours"], null],
  [{ total: 12 }, [{ ...drop, total: 12 }], [], "low_wellness"],
  [{ total: 15, soreness: 2 }, [drop, sore], ["soreness"], "wellness_drop"],
  [{ total: 15, soreness: 2 }, [{ ...drop, date: "2026-03-08" }], [], null],
  // Edited since the flags were raised.
  [{}, [{ kind: "low_wellness", total: 11 }, drop, sore], [], null],
])("in an entry with %j and the flags %j, %j and %s stand out", (given, flags, answers, total) => {
  const card = {
    entry: { date, ...NO_CONCERNS, ...usual, ...given } as Entry,
    flags: flags.map((flag) => ({ date, ...allParticulars({}), ...flag }) as FlagChip),
  };
  expect(lowsOf(card)).toEqual({ answers, total });
});
