import { expect, test } from "vitest";
import type { AthleteCard } from "../src/api/monitoring";
import { chipsOf, describeFlag, inReadingOrder, type FlagRecord } from "../src/flags/cards";
import { newFlag } from "../src/flags/state";

const record = (facts: Partial<FlagRecord>): FlagRecord => ({
  ...newFlag("2026-03-09", "low_wellness", { value: 11, particulars: {} }, 0),
  id: "flag",
  entry: null,
  ...facts,
});
const entry = { total: 19, syncedLate: false };
const late = { total: 19, syncedLate: true };

test.each<[Partial<FlagRecord>, object]>([
  [
    { particulars: { total: 19 }, entry },
    { editedTo: null, status: "open" },
  ],
  [
    { particulars: { total: 11 }, entry, acknowledgedAt: 0 },
    { editedTo: 19, status: "acknowledged" },
  ],
  [
    { kind: "pain_reported", entry: late },
    { editedTo: null, syncedLate: true },
  ],
  [
    {
      kind: "pain_reported",
      entry,
      course: { isTakenBack: true },
      acknowledgedAt: 0,
      resolvedAt: 0,
    },
    { editedTo: 19, status: "resolved" },
  ],
  [
    { kind: "missing_checkin", entry },
    { editedTo: null, checkedInLate: true },
  ],
  [
    { kind: "high_acwr", entry: late },
    { editedTo: null, syncedLate: false },
  ],
])("%j is described as %j", (facts, described) => {
  expect(describeFlag(record(facts))).toMatchObject(described);
});

test("chips come most pressing first, and one with an unseen day is open", () => {
  const records = [
    record({ kind: "missing_checkin", acknowledgedAt: 0, days: 7 }),
    record({ kind: "pain_reported", acknowledgedAt: 0 }),
    record({ kind: "pain_reported", date: "2026-03-08" }),
  ];
  expect(chipsOf(records)).toMatchObject([
    { kind: "pain_reported", status: "open", acknowledgedAt: null, days: 2 },
    { kind: "missing_checkin", status: "acknowledged", days: 7 },
  ]);
});

test("cards are read in this order: unseen flags, seen flags, late check-ins, the rest by name", () => {
  const card = (displayName: string, ...flags: Partial<FlagRecord>[]) =>
    ({ displayName, flags: chipsOf(flags.map(record)) }) as AthleteCard;
  const ordered = [
    card("Z", { kind: "pain_reported" }),
    card("Y", { kind: "missing_checkin" }),
    card("X", { kind: "pain_reported", acknowledgedAt: 0 }),
    card("W", { kind: "missing_checkin", entry }),
    card("athlete 2"),
    card("Athlete 10"),
    card("É"),
    card("F"),
  ];
  expect(inReadingOrder([...ordered].reverse())).toEqual(ordered);
});
